package quotes

import (
	"github.com/shopspring/decimal"

	"sunwright/server/internal/model"
)

var monthsPerYear = decimal.NewFromInt(12)

// Estimate is the yearly production and saving of a quoted system.
type Estimate struct {
	AnnualKwh    decimal.Decimal `json:"annual_kwh"`
	AnnualSaving model.Money     `json:"annual_saving"`
	// PaybackYears has one decimal. It is nil when AnnualSaving is zero.
	PaybackYears *decimal.Decimal `json:"payback_years"`
}

// CalculateEstimate returns the estimate of quote, or nil if the quote lacks system_kwp, specific_yield or
// price_per_kwh. monthlyKwh, the customer's consumption, limits the energy that counts as saved; it may be nil.
func CalculateEstimate(quote *model.Quote, monthlyKwh *decimal.Decimal) *Estimate {
	if quote.SystemKwp == nil || quote.SpecificYield == nil || quote.PricePerKwh == nil {
		return nil
	}
	annualKwh := quote.SystemKwp.Mul(*quote.SpecificYield)
	savedKwh := annualKwh
	if monthlyKwh != nil {
		savedKwh = decimal.Min(annualKwh, monthlyKwh.Mul(monthsPerYear))
	}
	estimate := &Estimate{AnnualKwh: annualKwh, AnnualSaving: model.NewMoney(savedKwh.Mul(*quote.PricePerKwh))}
	if estimate.AnnualSaving.IsPositive() {
		estimate.PaybackYears = new(quote.Total.DivRound(estimate.AnnualSaving.Decimal, 1))
	}
	return estimate
}
