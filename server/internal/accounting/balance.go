package accounting

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// getPostedInvoice returns the invoice with id, or an invoice_not_open error if it is a draft or void.
func getPostedInvoice(tx *database.Tx, id string) (*model.Invoice, error) {
	invoice, err := database.Get[*model.Invoice](tx, id)
	if err == nil && (invoice.Status == api.InvoiceStatusDraft || invoice.Status == api.InvoiceStatusVoid) {
		return nil, apperror.New(api.ErrorCodeInvoiceNotOpen, "The invoice is a draft or void").WithField("invoice_id")
	}
	return invoice, err
}

// modifyBalance runs mutate, which changes invoice's paid, credited or refunded amount, and stores the resulting status.
func modifyBalance(tx *database.Tx, invoice *model.Invoice, mutate func()) error {
	return tx.Modify(invoice, func() {
		mutate()
		invoice.Status = calculateStatus(invoice)
	})
}

// calculateStatus returns the status of an invoice that is neither a draft nor void.
func calculateStatus(invoice *model.Invoice) api.InvoiceStatus {
	switch {
	case !invoice.Balance().IsPositive():
		return api.InvoiceStatusPaid
	case invoice.Paid.Minus(invoice.Refunded).IsPositive():
		return api.InvoiceStatusPartPaid
	default:
		return api.InvoiceStatusIssued
	}
}
