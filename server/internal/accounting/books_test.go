package accounting_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func (f fixture) lockJuly() {
	f.t.Helper()
	f.Update("companies", f.Company.ID, row{"books_locked_through": julyEnd})
}

func TestAugustCreditAndRefundLeaveJulyUnchanged(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("6000", row{"issue_date": julyDate})
	f.applyChange(buildPayment(id, "6600", row{"date": julyDate}))
	f.lockJuly()

	f.applyChange(buildCreditNote(id, "5000", row{"date": augustDate}))
	f.applyChange(buildRefund(id, "5500", row{"date": augustDate}))

	require.Equal(t, figures{revenue: "6000", costs: "0", tax: "600", receivables: "0"}, f.calculateFigures(julyEnd))
	require.Equal(t, figures{revenue: "1000", costs: "0", tax: "100", receivables: "0"}, f.calculateFigures(augustEnd))
}

func TestLockRejectsChangesDatedOnTheLockDate(t *testing.T) {
	f := newFixture(t)
	lockedDate, lockedIssueDate := row{"date": julyEnd}, row{"issue_date": julyEnd}
	unpaidID, paidID := f.addIssuedInvoice("1000", lockedIssueDate), f.addIssuedInvoice("1000", lockedIssueDate)
	paymentID := f.applyChange(buildPayment(paidID, "1100", lockedDate))
	f.applyChange(buildCreditNote(paidID, "500", lockedDate))
	refundID := f.applyChange(buildRefund(paidID, "1", lockedDate))
	lockedExpenseID, openExpenseID := f.applyChange(buildExpense(julyEnd)), f.applyChange(buildExpense(augustDate))
	f.lockJuly()

	for name, change := range map[string]testkit.Change{
		"issue":            buildStatusChange(f.addDraft("1", lockedIssueDate), "issued"),
		"opening invoice":  f.buildInvoice("1", lockedIssueDate, row{"status": "issued", "opening_number": "OLD-1"}),
		"void":             buildStatusChange(unpaidID, "void"),
		"insert payment":   buildPayment(unpaidID, "1", lockedDate),
		"delete payment":   testkit.NewDelete("payments", paymentID),
		"credit note":      buildCreditNote(unpaidID, "1", lockedDate),
		"insert refund":    buildRefund(paidID, "1", lockedDate),
		"delete refund":    testkit.NewDelete("refunds", refundID),
		"insert expense":   buildExpense(julyEnd),
		"edit expense":     testkit.NewUpdate("expenses", lockedExpenseID, row{"amount": "1"}),
		"postdate expense": testkit.NewUpdate("expenses", lockedExpenseID, row{"date": augustDate}),
		"backdate expense": testkit.NewUpdate("expenses", openExpenseID, lockedDate),
		"delete expense":   testkit.NewDelete("expenses", lockedExpenseID),
	} {
		t.Run(name, func(t *testing.T) { testkit.RequireRejected(t, api.ErrorCodeBooksLocked, f.Push(change)) })
	}
}

func TestLockedInvoiceTakesPaymentOnFirstOpenDay(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000", row{"issue_date": julyDate})
	f.lockJuly()
	f.applyChange(buildPayment(id, "1100", row{"date": augustDate}))
	f.requireInvoice(id, row{"status": "paid"})
}

func TestUnlockedExpenseCanBeEdited(t *testing.T) {
	f := newFixture(t)
	f.lockJuly()
	id := f.applyChange(buildExpense(augustDate))
	f.Update("expenses", id, row{"amount": "300", "tax_amount": "30"})
	require.Subset(t, f.GetRow("expenses", id), row{"amount": "300.00", "tax_amount": "30.00"})
}
