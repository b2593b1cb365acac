package accounting_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestMain(m *testing.M) { testkit.RunTests(m) }

type row = testkit.Row

// fixture is the accountant of a company with one customer.
type fixture struct {
	*testkit.User
	t          *testing.T
	customerID string
}

func newFixture(t *testing.T) fixture {
	company := testkit.NewCompany(t)
	customerID := company.AddCustomer(row{"billing_address": "PO Box 12, Boulder"})
	return fixture{User: company.AddUser(api.RoleAccountant), t: t, customerID: customerID}
}

func buildInsert(table string, values row, overrides []row) testkit.Change {
	for _, override := range overrides {
		maps.Copy(values, override)
	}
	return testkit.NewInsert(table, values)
}

func buildLines(price string) []row { return []row{{"desc": "Deposit", "qty": "1", "price": price}} }

func (f fixture) buildInvoice(subtotal string, overrides ...row) testkit.Change {
	return buildInsert("invoices", row{"customer_id": f.customerID, "lines": buildLines(subtotal)}, overrides)
}

func buildStatusChange(invoiceID, status string) testkit.Change {
	return testkit.NewUpdate("invoices", invoiceID, row{"status": status})
}

func buildPayment(invoiceID, amount string, overrides ...row) testkit.Change {
	return buildInsert("payments", row{"invoice_id": invoiceID, "amount": amount}, overrides)
}

func buildCreditNote(invoiceID, subtotal string, overrides ...row) testkit.Change {
	return buildInsert("credit_notes", row{"invoice_id": invoiceID, "subtotal": subtotal}, overrides)
}

func buildRefund(invoiceID, amount string, overrides ...row) testkit.Change {
	return buildInsert("refunds", row{"invoice_id": invoiceID, "amount": amount}, overrides)
}

func buildExpense(date string, overrides ...row) testkit.Change {
	return buildInsert("expenses", row{"category": "Permits", "amount": "250", "date": date}, overrides)
}

// applyChange pushes a change that must be accepted, and returns its row's ID.
func (f fixture) applyChange(change testkit.Change) string {
	f.t.Helper()
	testkit.RequireAccepted(f.t, f.Push(change))
	return change.RowID()
}

func (f fixture) requireRejected(expectedCode api.ErrorCode, change testkit.Change) {
	f.t.Helper()
	testkit.RequireRejected(f.t, expectedCode, f.Push(change))
}

func (f fixture) addDraft(subtotal string, overrides ...row) string {
	f.t.Helper()
	return f.applyChange(f.buildInvoice(subtotal, overrides...))
}

func (f fixture) addIssuedInvoice(subtotal string, overrides ...row) string {
	f.t.Helper()
	return f.applyChange(buildStatusChange(f.addDraft(subtotal, overrides...), "issued"))
}

func (f fixture) updateCompany(values row) {
	f.t.Helper()
	f.Company.Admin.Update("companies", f.Company.ID, values)
}

func (f fixture) requireInvoice(id string, expected row) {
	f.t.Helper()
	require.Subset(f.t, f.GetRow("invoices", id), expected)
}
