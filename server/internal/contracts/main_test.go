package contracts_test

import (
	"cmp"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

type Row = testkit.Row

func TestMain(m *testing.M) { testkit.RunTests(m) }

// fixture is a company with a won quote of 10,000, split 30/60/10.
type fixture struct {
	*testkit.Company
	manager    *testkit.User
	customerID string
	quoteID    string
	t          *testing.T
}

func newFixture(t *testing.T, quoteOverrides ...Row) fixture {
	company := testkit.NewCompany(t)
	customerID := company.AddCustomer()
	defaults := Row{"customer_id": customerID, "status": "won", "payment_schedule": []Row{
		{"label": "Deposit", "percent": "30"},
		{"label": "Installation", "percent": "60", "stage": "installation"},
		{"label": "Final payment", "percent": "10", "stage": "commissioning"},
	}}
	quoteID := company.AddQuote(append([]Row{defaults}, quoteOverrides...)...)
	return fixture{company, company.AddUser(api.RoleProjectManager), customerID, quoteID, t}
}

func (f fixture) buildConversion() testkit.Change {
	return testkit.NewInsert("projects", Row{"customer_id": f.customerID, "quote_id": f.quoteID, "system_kwp": "7.04"})
}

func (f fixture) convertQuote() (projectID string) {
	conversion := f.buildConversion()
	testkit.RequireAccepted(f.t, f.manager.Push(conversion))
	return conversion.RowID()
}

func (f fixture) setTaskStatuses(taskID string, statuses ...string) {
	for _, status := range statuses {
		f.manager.Update("tasks", taskID, Row{"status": status})
	}
}

func (f fixture) listMilestones() []Row {
	return slices.SortedFunc(slices.Values(f.Admin.ListRows("milestones")), func(first, second Row) int {
		return cmp.Compare(first["sort_index"].(float64), second["sort_index"].(float64))
	})
}

func (f fixture) getMilestoneField(index int, field string) string {
	return f.listMilestones()[index][field].(string)
}

func (f fixture) requireInvoiceSubtotals(expected ...any) {
	f.t.Helper()
	require.ElementsMatch(f.t, expected, testkit.CollectField(f.Admin.ListRows("invoices"), "subtotal"))
}
