package accounting_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestPaymentsMoveStatusToPaid(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	f.applyChange(buildPayment(id, "600"))
	f.requireInvoice(id, row{"paid": "600.00", "status": "part_paid"})
	f.applyChange(buildPayment(id, "500"))
	f.requireInvoice(id, row{"paid": "1100.00", "status": "paid"})
	f.requireRejected(api.ErrorCodePaymentExceedsBalance, buildPayment(id, "0.01"))
}

func TestSecondOfflinePaymentOverBalanceIsRejected(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	offlinePayment := buildPayment(id, "600")
	testkit.RequireAccepted(t, f.Company.Admin.Push(buildPayment(id, "600")))
	f.requireRejected(api.ErrorCodePaymentExceedsBalance, offlinePayment)
	f.requireInvoice(id, row{"paid": "600.00"})
}

func TestReplayedPaymentCountsOnce(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	payment := buildPayment(id, "300")
	testkit.RequireAccepted(t, f.Push(payment), f.Push(payment))
	f.requireInvoice(id, row{"paid": "300.00"})
}

func TestPaymentDateDefaultsToDayOfChange(t *testing.T) {
	f := newFixture(t)
	queuedAt := time.Date(2024, time.July, 9, 12, 0, 0, 0, time.UTC)
	paymentID := f.applyChange(buildPayment(f.addIssuedInvoice("1000"), "1").WithTime(queuedAt))
	require.Equal(t, "2024-07-09", f.GetRow("payments", paymentID)["date"])
}

func TestDraftAndVoidInvoicesRejectBalanceChanges(t *testing.T) {
	f := newFixture(t)
	voidID := f.applyChange(buildStatusChange(f.addIssuedInvoice("1000"), "void"))
	for _, id := range []string{f.addDraft("1000"), voidID} {
		for _, change := range []testkit.Change{buildPayment(id, "1"), buildCreditNote(id, "1"), buildRefund(id, "1")} {
			f.requireRejected(api.ErrorCodeInvoiceNotOpen, change)
		}
	}
}

func TestPaymentCannotBeEdited(t *testing.T) {
	f := newFixture(t)
	paymentID := f.applyChange(buildPayment(f.addIssuedInvoice("1000"), "600"))
	f.requireRejected(api.ErrorCodeForbidden, testkit.NewUpdate("payments", paymentID, row{"amount": "1"}))
}

func TestDeletingPaymentRecomputesStatus(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	f.applyChange(buildPayment(id, "600"))
	f.Delete("payments", f.applyChange(buildPayment(id, "500")))
	f.requireInvoice(id, row{"paid": "600.00", "status": "part_paid"})
}

func TestInvoiceIsVoidedOnlyWithoutPayments(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000", row{"issue_date": julyDate})
	paymentID := f.applyChange(buildPayment(id, "600"))
	f.requireRejected(api.ErrorCodeInvoiceHasPayments, buildStatusChange(id, "void"))

	f.Delete("payments", paymentID)
	f.applyChange(buildStatusChange(id, "void"))

	require.Equal(t, figures{revenue: "0", costs: "0", tax: "0", receivables: "0"}, f.calculateFigures(julyEnd))
}
