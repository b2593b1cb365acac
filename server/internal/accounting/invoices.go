package accounting

import (
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var invoiceRules = syncengine.Rules[*model.Invoice]{
	Insert: insertInvoice,
	Update: updateInvoice,
	Delete: deleteInvoice,
	Preconditions: map[string]*apperror.Error{
		"total": apperror.New(api.ErrorCodeTotalChanged, "The invoice's total differs from base_values.total"),
	},
}

var (
	errNotDraft          = apperror.New(api.ErrorCodeNotEditable, "Only a draft invoice can be edited or deleted")
	errInvalidTransition = apperror.New(api.ErrorCodeInvalidTransition,
		"A draft can only be issued, and an issued invoice can only be voided").WithField("status")
)

// InsertDraftInvoice computes the totals of invoice and stores it as a draft.
// The caller sets CustomerID, Lines and TaxRate, and reads invoice.ID afterwards.
func InsertDraftInvoice(tx *database.Tx, invoice *model.Invoice) error {
	invoice.Status = api.InvoiceStatusDraft
	if err := deriveInvoiceFields(tx, invoice); err != nil {
		return err
	}
	return tx.Insert(invoice)
}

func insertInvoice(tx *database.Tx, invoice *model.Invoice) error {
	if !slices.Contains(tx.Change.Fields, "tax_rate") {
		company, err := tx.GetCompany()
		if err != nil {
			return err
		}
		invoice.TaxRate = company.TaxRate
	}
	if err := deriveInvoiceFields(tx, invoice); err != nil {
		return err
	}
	return tx.Insert(invoice)
}

func updateInvoice(tx *database.Tx, previous, invoice *model.Invoice) error {
	if previous.Status != api.InvoiceStatusDraft {
		return voidInvoice(tx, previous, invoice)
	}
	if err := deriveInvoiceFields(tx, invoice); err != nil {
		return err
	}
	return tx.Update(previous, invoice)
}

func deleteInvoice(tx *database.Tx, invoice *model.Invoice) error {
	if invoice.Status != api.InvoiceStatusDraft {
		return errNotDraft
	}
	return tx.Delete(invoice)
}

// deriveInvoiceFields sets the server-owned fields of a new or draft invoice, and issues it if its status is issued.
func deriveInvoiceFields(tx *database.Tx, invoice *model.Invoice) error {
	invoice.Subtotal, invoice.Tax, invoice.Total = model.CalculateTotals(invoice.Lines, invoice.TaxRate)
	if invoice.Total.IsNegative() {
		return apperror.New(api.ErrorCodeNegativeTotal, "The total cannot be negative").WithField("lines")
	}
	switch invoice.Status {
	case api.InvoiceStatusDraft:
		return nil
	case api.InvoiceStatusIssued:
		return issueInvoice(tx, invoice)
	default:
		return errInvalidTransition
	}
}

// voidInvoice applies the only update that an issued invoice accepts.
func voidInvoice(tx *database.Tx, previous, invoice *model.Invoice) error {
	for _, field := range tx.Change.Fields {
		if field != "status" {
			return errNotDraft.WithField(field)
		}
	}
	switch {
	case invoice.Status != api.InvoiceStatusVoid:
		return errInvalidTransition
	case !invoice.Paid.IsZero():
		return apperror.New(api.ErrorCodeInvoiceHasPayments, "An invoice with payments cannot be voided")
	case !invoice.Credited.IsZero():
		return apperror.New(api.ErrorCodeInvoiceHasCreditNotes, "An invoice with credit notes cannot be voided")
	}
	if err := requireUnlockedDate(tx, "issue_date", *invoice.IssueDate); err != nil {
		return err
	}
	return tx.Update(previous, invoice)
}

func unlinkItem(invoice *model.Invoice, itemID string) { model.UnlinkItem(invoice.Lines, itemID) }
