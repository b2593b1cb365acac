package quotes

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/model"
)

// ScheduledPayment is an instalment with its amount before tax.
type ScheduledPayment struct {
	Label  string      `json:"label"`
	Stage  *api.Stage  `json:"stage"`
	Amount model.Money `json:"amount"`
}

// SplitSubtotal divides subtotal by schedule. The last payment takes the remainder, so the amounts add up to
// subtotal; a negative remainder is a schedule_exceeds_total error. An empty schedule gives one payment at
// commissioning, whose Label is empty.
func SplitSubtotal(subtotal model.Money, schedule []model.Instalment) ([]ScheduledPayment, error) {
	if len(schedule) == 0 {
		schedule = []model.Instalment{{Stage: new(api.StageCommissioning)}}
	}
	payments := make([]ScheduledPayment, len(schedule))
	remainder := subtotal
	for index, instalment := range schedule {
		var amount model.Money
		switch {
		case index == len(schedule)-1:
			amount = remainder
		case instalment.Percent != nil:
			amount = subtotal.TakePercent(*instalment.Percent)
		case instalment.Amount != nil:
			amount = *instalment.Amount
		}
		payments[index] = ScheduledPayment{Label: instalment.Label, Stage: instalment.Stage, Amount: amount}
		remainder = remainder.Minus(amount)
	}
	if payments[len(payments)-1].Amount.IsNegative() {
		return nil, apperror.New(api.ErrorCodeScheduleExceedsTotal, "The payment schedule exceeds the subtotal").
			WithField("payment_schedule")
	}
	return payments, nil
}
