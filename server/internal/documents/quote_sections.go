package documents

import (
	"cmp"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
	"sunwright/server/internal/quotes"
)

func (c *composer) buildSystemFields(systemKwp *decimal.Decimal, panelCount *int, inverterModel *string) pdf.Stack {
	return buildGrid(
		c.buildField("label.system_size", c.formatMeasurement(systemKwp, c.getMessage("label.kwp"))),
		c.buildField("label.panels", formatOptional(panelCount, c.formatCount)),
		c.buildField("label.inverter", getValue(inverterModel)),
	)
}

// buildEstimate returns nil if the quote lacks an input of the estimate.
func (c *composer) buildEstimate(quote *model.Quote, monthlyKwh *decimal.Decimal) pdf.Block {
	estimate := quotes.CalculateEstimate(quote, monthlyKwh)
	if estimate == nil {
		return nil
	}
	payback := formatOptional(estimate.PaybackYears, func(years decimal.Decimal) string {
		return c.formatMessage("estimate.years", parameters{"Count": years.String(), "Years": c.FormatQuantity(years)})
	})
	consumption := c.getMessage("estimate.unknown_consumption")
	if monthlyKwh != nil {
		consumption = c.formatMessage("estimate.known_consumption", parameters{"Energy": c.formatMeasurement(monthlyKwh, "kWh")})
	}
	inputs := c.formatMessage("estimate.inputs", parameters{
		"Energy": c.formatMeasurement(quote.SpecificYield, "kWh"), "Price": c.FormatPrice(*quote.PricePerKwh, c.company.Currency),
	})
	return c.buildSection("estimate.title", pdf.Group{
		buildGrid(
			c.buildFigure("estimate.production", c.formatMeasurement(new(estimate.AnnualKwh.Round(0)), "kWh")),
			c.buildFigure("estimate.saving", c.formatAmount(estimate.AnnualSaving)),
			c.buildFigure("estimate.payback", payback),
		),
		blockSpace,
		noteStyle.NewText(joinTexts(" ", inputs, consumption, c.getMessage("estimate.limits"))),
	})
}

func (c *composer) buildSchedule(payments []quotes.ScheduledPayment, taxRate decimal.Decimal) pdf.Block {
	var rows []tableRow
	for _, payment := range payments {
		rows = append(rows, tableRow{
			bodyStyle.NewText(cmp.Or(payment.Label, c.getMessage("quote.full_payment"))),
			bodyStyle.NewText(c.getMessage("quote.due_after." + cmp.Or(string(getValue(payment.Stage)), "acceptance"))),
			numberStyle.NewText(c.formatAmount(payment.Amount)),
			numberStyle.NewText(c.formatAmount(payment.Amount.Plus(payment.Amount.TakePercent(taxRate)))),
		})
	}
	return c.buildTable(scheduleColumns, rows)
}

// buildAcceptance shows the decision on a won quote, a line to sign on an open one, and nothing on a lost one.
func (c *composer) buildAcceptance(quote *model.Quote) pdf.Stack {
	switch quote.Status {
	case api.QuoteStatusLost:
		return nil
	case api.QuoteStatusWon:
		signer := joinTexts(listSeparator, getValue(quote.SignerName), formatOptional(quote.DecidedAt, c.formatLocalDate))
		signature := noteStyle.NewText(signer)
		if quote.Signature != nil {
			signature = buildSignature(*quote.Signature, signer)
		}
		return pdf.Stack{bodyStyle.NewText(c.getMessage("quote.accepted")), blockSpace, signature}
	default:
		validity := formatOptional(quote.ValidUntil, func(date model.Date) string {
			return c.formatMessage("quote.validity", parameters{"Date": c.FormatDate(date)})
		})
		return pdf.Stack{
			bodyStyle.NewText(joinTexts(" ", c.getMessage("quote.invitation"), validity)),
			blockSpace,
			buildSignature("", c.getMessage("quote.signature")),
		}
	}
}
