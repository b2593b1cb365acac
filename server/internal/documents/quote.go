package documents

import (
	"cmp"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
	"sunwright/server/internal/quotes"
	"sunwright/server/internal/syncengine"
)

var (
	quoteStatuses   = map[api.QuoteStatus]*status{api.QuoteStatusDraft: draftStatus, api.QuoteStatusLost: lostStatus}
	scheduleColumns = []column{
		{titleKey: "invoice.payment"},
		{titleKey: "quote.due"},
		{titleKey: "quote.before_tax", width: 76, alignment: pdf.AlignRight},
		{titleKey: "quote.with_tax", width: amountWidth, alignment: pdf.AlignRight},
	}
)

type quoteSource struct {
	quote    *model.Quote
	customer *model.Customer
	owner    *model.User
	// project is set for a variation.
	project  *model.Project
	payments []quotes.ScheduledPayment
}

func (s *quoteSource) load(tx *database.Tx, id string) (err error) {
	if s.quote, err = syncengine.GetReadable[*model.Quote](tx, id); err != nil {
		return err
	}
	if s.customer, err = database.Get[*model.Customer](tx, s.quote.CustomerID); err != nil {
		return err
	}
	if s.owner, err = findReference[*model.User](tx, s.quote.OwnerID); err != nil {
		return err
	}
	if s.project, err = findReference[*model.Project](tx, s.quote.ProjectID); err != nil {
		return err
	}
	s.payments, err = quotes.SplitSubtotal(s.quote.Subtotal, s.quote.PaymentSchedule)
	return err
}

func (s *quoteSource) compose(c *composer) content {
	quote := s.quote
	titleKey, site := "quote.title", c.buildField("label.site", "", getValue(cmp.Or(quote.SiteAddress, s.customer.SiteAddress)))
	if s.project != nil {
		titleKey, site = "quote.variation_title", c.buildProjectField(s.project)
	}
	owner := getValue(s.owner)
	return content{
		title: c.getMessage(titleKey), subtitle: getValue(quote.Number), status: quoteStatuses[quote.Status],
		body: pdf.Stack{
			buildOverview(
				c.buildField("quote.prepared_for", s.customer.Name, getValue(s.customer.Phone), getValue(s.customer.Email)),
				site,
				c.buildFact("label.date", c.formatLocalDate(quote.CreatedAt)),
				c.buildFact("quote.valid_until", formatOptional(quote.ValidUntil, c.FormatDate)),
				c.buildFigure("label.total", c.formatAmount(quote.Total)),
			),
			c.buildSection("quote.system", c.buildSystemFields(quote.SystemKwp, quote.PanelCount, quote.InverterModel)...),
			c.buildEstimate(quote, s.customer.MonthlyKwh),
			pdf.Group{c.buildSection("quote.lines", c.buildLineTable(quote.Lines)), buildTotals(
				c.listTotalLines(quote.TaxRate, quote.Subtotal, quote.Tax, quote.Total),
				c.buildField("quote.contact", owner.Name, owner.Email),
			)},
			pdf.Group{c.buildSection("quote.schedule", c.buildSchedule(s.payments, quote.TaxRate))},
			pdf.Group{c.buildSection("quote.acceptance", c.buildAcceptance(quote)...)},
		},
	}
}
