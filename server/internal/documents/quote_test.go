package documents_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/model"
)

// addQuote inserts a sent quote of 10,000.05 at 10%, split 30/60/10.
func (f *fixture) addQuote(mutations ...func(quote *model.Quote)) string {
	return insertRow(f, &model.Quote{
		CustomerID: f.customerID, Number: new("QUO-0001"), Status: api.QuoteStatusSent, ValidUntil: new(model.Date("2027-02-15")),
		SystemKwp: parseDecimal("7.04"), SpecificYield: parseDecimal("1450"), PricePerKwh: parseDecimal("0.16"),
		Lines: []model.SalesLine{buildLine("Solar system", "1", "10000.05")}, TaxRate: *parseDecimal("10"),
		PaymentSchedule: []model.Instalment{
			{Label: "Deposit", Percent: parseDecimal("30")},
			{Label: "Main payment", Percent: parseDecimal("60"), Stage: new(api.StageInstallation)},
			{Label: "Final payment", Percent: parseDecimal("10"), Stage: new(api.StageCommissioning)},
		},
	}, append(mutations, func(quote *model.Quote) {
		quote.Subtotal, quote.Tax, quote.Total = model.CalculateTotals(quote.Lines, quote.TaxRate)
	})...)
}

func TestQuoteShowsTheEstimateWithItsAssumptions(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderQuote, f.addQuote())

	require.Contains(t, actual, "Production a year 10,208 kWh Saving a year $1,152.00 Simple payback 9.5 years "+
		"Assumes 1,450 kWh a year for each kWp, and electricity at $0.16 per kWh. "+
		"Production counts as a saving up to your use of 600 kWh a month")
}

func TestQuoteOmitsTheEstimateWithoutAnInput(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderQuote, f.addQuote(func(quote *model.Quote) { quote.PricePerKwh = nil }))

	require.NotContains(t, actual, "payback")
}

func TestQuoteShowsThePaymentSchedule(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderQuote, f.addQuote())

	require.Contains(t, actual, "Deposit On acceptance $3,000.02 $3,300.02 "+
		"Main payment After installation $6,000.03 $6,600.03 Final payment After commissioning $1,000.00 $1,100.00")
}

func TestEmptyScheduleIsOneFullPayment(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderQuote, f.addQuote(func(quote *model.Quote) { quote.PaymentSchedule = []model.Instalment{} }))

	require.Contains(t, actual, "Full payment After commissioning $10,000.05 $11,000.06")
}

func TestOpenQuoteAsksForASignature(t *testing.T) {
	f := newFixture(t)

	require.Contains(t, f.renderText(f.RenderQuote, f.addQuote()), "It is valid until Feb 15, 2027. Signature, name and date")
}

func TestSignedQuoteIsDatedInTheCompanysTimeZone(t *testing.T) {
	f := newFixture(t)
	modifyRow(f, f.ID, func(company *model.Company) { company.TimeZone = "America/Denver" })
	id := f.addQuote(func(quote *model.Quote) {
		quote.Status, quote.DecidedAt = api.QuoteStatusWon, new(time.Date(2027, 1, 6, 2, 0, 0, 0, time.UTC))
		quote.SignerName, quote.Signature = new("N. Whitfield"), new("M10 10 L90 40")
	})

	require.Contains(t, f.renderText(f.RenderQuote, id), "N. Whitfield · Jan 5, 2027")
}

func TestLostQuoteHidesItsReason(t *testing.T) {
	f := newFixture(t)
	id := f.addQuote(func(quote *model.Quote) { quote.Status, quote.LostReason = api.QuoteStatusLost, new("Too expensive") })

	actual := f.renderText(f.RenderQuote, id)

	require.Contains(t, actual, "NOT ACCEPTED")
	require.NotContains(t, actual, "Too expensive")
}

func TestVariationNamesItsProject(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderQuote, f.addQuote(func(quote *model.Quote) { quote.ProjectID = &f.projectID }))

	require.Regexp(t, "Variation quote QUO-0001 .* Project Whitfield residence", actual)
}
