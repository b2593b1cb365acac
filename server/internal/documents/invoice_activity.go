package documents

import (
	"cmp"
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
)

var activityColumns = []column{{titleKey: "label.date", width: 80}, {titleKey: "label.item"}, amountColumn}

// invoiceActivity holds the rows that change an invoice's balance.
type invoiceActivity struct {
	payments    []*model.Payment
	creditNotes []*model.CreditNote
	refunds     []*model.Refund
}

type activityEntry struct {
	date                    model.Date
	kindKey, detail, amount string
}

func (a *invoiceActivity) load(tx *database.Tx, invoiceID string) (err error) {
	if a.payments, err = database.List[*model.Payment](tx, "invoice_id = ?", invoiceID); err != nil {
		return err
	}
	if a.creditNotes, err = database.List[*model.CreditNote](tx, "invoice_id = ?", invoiceID); err != nil {
		return err
	}
	a.refunds, err = database.List[*model.Refund](tx, "invoice_id = ?", invoiceID)
	return err
}

func (a *invoiceActivity) buildSection(c *composer) pdf.Block {
	var rows []tableRow
	for _, entry := range a.listEntries(c) {
		rows = append(rows, tableRow{
			bodyStyle.NewText(c.FormatDate(entry.date)),
			bodyStyle.NewText(joinTexts(listSeparator, c.getMessage(entry.kindKey), entry.detail)),
			numberStyle.NewText(entry.amount),
		})
	}
	if len(rows) == 0 {
		return nil
	}
	return c.buildSection("invoice.activity", c.buildTable(activityColumns, rows))
}

// listEntries returns the activity by date, with each amount signed by its effect on the balance.
func (a *invoiceActivity) listEntries(c *composer) (entries []activityEntry) {
	for _, payment := range a.payments {
		detail := joinTexts(listSeparator, c.getMethodLabel(payment.Method), getValue(payment.Reference))
		entries = append(entries, activityEntry{payment.Date, "invoice.payment", detail, c.formatDeduction(payment.Amount)})
	}
	for _, note := range a.creditNotes {
		entries = append(entries, activityEntry{note.Date, "credit_note.title", getValue(note.Number), c.formatDeduction(note.Total)})
	}
	for _, refund := range a.refunds {
		kindKey := "invoice.refund"
		if refund.PaymentID != nil {
			kindKey = "invoice.reversed_payment"
		}
		entries = append(entries, activityEntry{refund.Date, kindKey, c.getMethodLabel(refund.Method), c.formatAmount(refund.Amount)})
	}
	slices.SortStableFunc(entries, func(first, second activityEntry) int { return cmp.Compare(first.date, second.date) })
	return entries
}

func (c *composer) getMethodLabel(method api.PaymentMethod) string {
	return c.getMessage("invoice.method_" + string(method)) // go-i18n reserves the key "other".
}
