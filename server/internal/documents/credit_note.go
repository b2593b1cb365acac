package documents

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
	"sunwright/server/internal/syncengine"
)

var creditNoteColumns = []column{{titleKey: "label.item"}, amountColumn}

type creditNoteSource struct {
	note    *model.CreditNote
	invoice *model.Invoice
	project *model.Project
}

func (s *creditNoteSource) load(tx *database.Tx, id string) (err error) {
	if s.note, err = syncengine.GetReadable[*model.CreditNote](tx, id); err != nil {
		return err
	}
	if s.invoice, err = database.Get[*model.Invoice](tx, s.note.InvoiceID); err != nil {
		return err
	}
	s.project, err = findReference[*model.Project](tx, s.invoice.ProjectID)
	return err
}

func (s *creditNoteSource) compose(c *composer) content {
	note, invoice := s.note, s.invoice
	description := c.formatMessage("credit_note.line", parameters{
		"Number": getInvoiceNumber(invoice), "Date": formatOptional(invoice.IssueDate, c.FormatDate),
	})
	return content{
		title: c.getMessage("credit_note.title"), subtitle: getValue(note.Number),
		body: pdf.Stack{
			buildOverview(
				c.buildField("label.customer", getValue(invoice.BillToName), getValue(invoice.BillingAddress)),
				c.buildProjectField(s.project),
				c.buildFact("label.date", c.FormatDate(note.Date)),
				c.buildFact("invoice.title", getInvoiceNumber(invoice)),
				c.buildFigure("credit_note.total", c.formatAmount(note.Total)),
			),
			sectionSpace,
			c.buildTable(creditNoteColumns, []tableRow{{
				pdf.Stack{strongStyle.NewText(description), bodyStyle.NewText(getValue(note.Reason))},
				numberStyle.NewText(c.formatAmount(note.Subtotal)),
			}}),
			buildTotals(
				c.listTotalLines(invoice.TaxRate, note.Subtotal, note.Tax, note.Total),
				noteStyle.NewText(c.getMessage("credit_note.explanation")),
			),
		},
	}
}
