package accounting

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var paymentRules = syncengine.Rules[*model.Payment]{Insert: insertPayment, Delete: deletePayment}

var errPaymentRefunded = apperror.New(api.ErrorCodePaymentRefunded, "The payment has been refunded")

func insertPayment(tx *database.Tx, payment *model.Payment) error {
	if err := resolvePostingDate(tx, &payment.Date); err != nil {
		return err
	}
	invoice, err := getPostedInvoice(tx, payment.InvoiceID)
	if err != nil {
		return err
	}
	if invoice.Balance().Minus(payment.Amount).IsNegative() {
		return apperror.New(api.ErrorCodePaymentExceedsBalance, "The payment is more than the balance").WithField("amount")
	}
	if err := tx.Insert(payment); err != nil {
		return err
	}
	return modifyBalance(tx, invoice, func() { invoice.Paid = invoice.Paid.Plus(payment.Amount) })
}

func deletePayment(tx *database.Tx, payment *model.Payment) error {
	if err := requireUnlockedDate(tx, "date", payment.Date); err != nil {
		return err
	}
	if err := requireNoReversal(tx, payment); err != nil {
		return err
	}
	invoice, err := getPostedInvoice(tx, payment.InvoiceID)
	if err != nil {
		return err
	}
	remainingPaid := invoice.Paid.Minus(payment.Amount)
	if remainingPaid.Minus(invoice.Refunded).IsNegative() {
		return errPaymentRefunded
	}
	if err := tx.Delete(payment); err != nil {
		return err
	}
	return modifyBalance(tx, invoice, func() { invoice.Paid = remainingPaid })
}

func requireNoReversal(tx *database.Tx, payment *model.Payment) error {
	isReversed, err := tx.IsReferenced("payment_id", payment.ID, "refunds")
	if err == nil && isReversed {
		return errPaymentRefunded
	}
	return err
}
