package accounting_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

// addOverpaidInvoice returns an invoice of 1100 that is paid in full and credited 550, with its payment.
func (f fixture) addOverpaidInvoice() (invoiceID, paymentID string) {
	invoiceID = f.addIssuedInvoice("1000")
	paymentID = f.applyChange(buildPayment(invoiceID, "1100"))
	f.applyChange(buildCreditNote(invoiceID, "500"))
	return invoiceID, paymentID
}

func TestCreditNotesAreNumberedAcrossInvoices(t *testing.T) {
	f := newFixture(t)
	for _, expected := range []string{"CN-0001", "CN-0002"} {
		noteID := f.applyChange(buildCreditNote(f.addIssuedInvoice("1000"), "100"))
		require.Equal(t, expected, f.GetRow("credit_notes", noteID)["number"])
	}
}

func TestPayingCreditedTotalSettlesInvoice(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1200")
	f.applyChange(buildCreditNote(id, "500"))
	f.applyChange(buildPayment(id, "770"))
	f.requireInvoice(id, row{"credited": "550.00", "status": "paid"})
}

func TestCreditIsLimitedToRemainingSubtotal(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	f.applyChange(buildCreditNote(id, "600"))
	f.requireRejected(api.ErrorCodeCreditExceedsInvoice, buildCreditNote(id, "400.01"))
}

func TestCreditNoteCannotPredateInvoice(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000", row{"issue_date": augustDate})
	f.requireRejected(api.ErrorCodeValidationFailed, buildCreditNote(id, "1", row{"date": julyDate}))
}

func TestCreditNoteIsImmutable(t *testing.T) {
	f := newFixture(t)
	noteID := f.applyChange(buildCreditNote(f.addIssuedInvoice("1000"), "100"))
	f.requireRejected(api.ErrorCodeForbidden, testkit.NewUpdate("credit_notes", noteID, row{"subtotal": "1"}))
	f.requireRejected(api.ErrorCodeForbidden, testkit.NewDelete("credit_notes", noteID))
}

func TestCreditedInvoiceCannotBeVoided(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	f.applyChange(buildCreditNote(id, "100"))
	f.requireRejected(api.ErrorCodeInvoiceHasCreditNotes, buildStatusChange(id, "void"))
}

func TestRefundIsLimitedToOverpayment(t *testing.T) {
	f := newFixture(t)
	id, _ := f.addOverpaidInvoice()
	f.requireRejected(api.ErrorCodeRefundExceedsOverpayment, buildRefund(id, "550.01"))
	f.applyChange(buildRefund(id, "550"))
	f.requireInvoice(id, row{"refunded": "550.00", "status": "paid"})
}

func TestRefundedPaymentIsDeletedOnlyAfterItsRefund(t *testing.T) {
	f := newFixture(t)
	id, paymentID := f.addOverpaidInvoice()
	refundID := f.applyChange(buildRefund(id, "550"))
	f.requireRejected(api.ErrorCodePaymentRefunded, testkit.NewDelete("payments", paymentID))

	f.Delete("refunds", refundID)
	f.Delete("payments", paymentID)

	f.requireInvoice(id, row{"paid": "0.00", "refunded": "0.00", "status": "issued"})
}

func TestBouncedPaymentReopensInvoice(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	paymentID := f.applyChange(buildPayment(id, "1100"))
	f.applyChange(buildRefund(id, "1100", row{"payment_id": paymentID}))
	f.requireInvoice(id, row{"paid": "1100.00", "refunded": "1100.00", "status": "issued"})
}

func TestReversedPaymentIsNeitherReversedAgainNorDeleted(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	f.applyChange(buildPayment(id, "800"))
	paymentID := f.applyChange(buildPayment(id, "300"))
	f.applyChange(buildRefund(id, "300", row{"payment_id": paymentID}))
	f.requireRejected(api.ErrorCodePaymentRefunded, buildRefund(id, "300", row{"payment_id": paymentID}))
	f.requireRejected(api.ErrorCodePaymentRefunded, testkit.NewDelete("payments", paymentID))
}

func TestReversalMustMatchItsPayment(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	reversal := row{"payment_id": f.applyChange(buildPayment(id, "300", row{"date": augustDate}))}
	for _, mismatch := range []row{{"amount": "299"}, {"date": julyDate}, {"invoice_id": f.addIssuedInvoice("1000")}} {
		f.requireRejected(api.ErrorCodeValidationFailed, buildRefund(id, "300", reversal, mismatch))
	}
}
