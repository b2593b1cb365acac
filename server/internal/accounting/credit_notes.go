package accounting

import (
	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// A credit note is numbered when it is inserted, so, like an issued invoice, it is neither edited nor deleted.
var creditNoteRules = syncengine.Rules[*model.CreditNote]{Insert: insertCreditNote}

// creditableAmounts are the parts of an invoice that no credit note has taken yet.
type creditableAmounts struct{ subtotal, tax model.Money }

func insertCreditNote(tx *database.Tx, note *model.CreditNote) error {
	if err := resolvePostingDate(tx, &note.Date); err != nil {
		return err
	}
	invoice, err := getPostedInvoice(tx, note.InvoiceID)
	if err != nil {
		return err
	}
	if note.Date < *invoice.IssueDate {
		return apperror.NewValidation("date", "is before the invoice's issue_date")
	}
	creditable, err := getCreditableAmounts(tx, invoice)
	if err != nil {
		return err
	}
	if creditable.subtotal.Minus(note.Subtotal).IsNegative() {
		return apperror.New(api.ErrorCodeCreditExceedsInvoice, "The credit is more than is left to credit").WithField("subtotal")
	}
	number, err := tx.AllocateDocumentNumber("CN")
	if err != nil {
		return err
	}
	note.Number = &number
	note.Tax = creditable.calculateTax(note.Subtotal, invoice.TaxRate)
	note.Total = note.Subtotal.Plus(note.Tax)
	if err := tx.Insert(note); err != nil {
		return err
	}
	return modifyBalance(tx, invoice, func() { invoice.Credited = invoice.Credited.Plus(note.Total) })
}

func getCreditableAmounts(tx *database.Tx, invoice *model.Invoice) (creditableAmounts, error) {
	notes, err := database.List[*model.CreditNote](tx, "invoice_id = ?", invoice.ID)
	creditable := creditableAmounts{subtotal: invoice.Subtotal, tax: invoice.Tax}
	for _, note := range notes {
		creditable.subtotal, creditable.tax = creditable.subtotal.Minus(note.Subtotal), creditable.tax.Minus(note.Tax)
	}
	return creditable, err
}

// calculateTax returns the tax on a credit of subtotal. Rounding never credits more tax than was charged,
// and the credit that reaches the invoice's subtotal takes all that remains.
func (c creditableAmounts) calculateTax(subtotal model.Money, taxRate decimal.Decimal) model.Money {
	tax := subtotal.TakePercent(taxRate)
	if subtotal.Equal(c.subtotal.Decimal) || tax.GreaterThan(c.tax.Decimal) {
		return c.tax
	}
	return tax
}
