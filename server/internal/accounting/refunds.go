package accounting

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var refundRules = syncengine.Rules[*model.Refund]{Insert: insertRefund, Delete: deleteRefund}

func insertRefund(tx *database.Tx, refund *model.Refund) error {
	if err := resolvePostingDate(tx, &refund.Date); err != nil {
		return err
	}
	invoice, err := getPostedInvoice(tx, refund.InvoiceID)
	if err != nil {
		return err
	}
	if err := validateRefund(tx, invoice, refund); err != nil {
		return err
	}
	if err := tx.Insert(refund); err != nil {
		return err
	}
	return modifyBalance(tx, invoice, func() { invoice.Refunded = invoice.Refunded.Plus(refund.Amount) })
}

func deleteRefund(tx *database.Tx, refund *model.Refund) error {
	if err := requireUnlockedDate(tx, "date", refund.Date); err != nil {
		return err
	}
	invoice, err := getPostedInvoice(tx, refund.InvoiceID)
	if err != nil {
		return err
	}
	if err := tx.Delete(refund); err != nil {
		return err
	}
	return modifyBalance(tx, invoice, func() { invoice.Refunded = invoice.Refunded.Minus(refund.Amount) })
}

func validateRefund(tx *database.Tx, invoice *model.Invoice, refund *model.Refund) error {
	if refund.PaymentID != nil {
		return validateReversal(tx, refund)
	}
	if invoice.Balance().Plus(refund.Amount).IsPositive() {
		return apperror.New(api.ErrorCodeRefundExceedsOverpayment, "The refund is more than the overpayment").WithField("amount")
	}
	return nil
}

// validateReversal checks a refund that reverses a bounced payment.
func validateReversal(tx *database.Tx, refund *model.Refund) error {
	payment, err := database.Get[*model.Payment](tx, *refund.PaymentID)
	switch {
	case err != nil:
		return err
	case payment.InvoiceID != refund.InvoiceID:
		return apperror.NewValidation("payment_id", "is not a payment of invoice_id")
	case !payment.Amount.Equal(refund.Amount.Decimal):
		return apperror.NewValidation("amount", "must equal the amount of payment_id")
	case refund.Date < payment.Date:
		return apperror.NewValidation("date", "is before the date of payment_id")
	default:
		return requireNoReversal(tx, payment)
	}
}
