package crm_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func buildSalesDocument(customerID string) testkit.Row {
	return testkit.Row{"customer_id": customerID, "lines": []testkit.Row{{"desc": "Panels", "qty": "2", "price": "500"}}}
}

func TestCustomerNeedsAPhoneOrAnEmail(t *testing.T) {
	actual := testkit.NewCompany(t).Admin.Push(testkit.NewInsert("customers", testkit.Row{"name": "Nora Whitfield"}))
	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, actual)
}

func TestCustomerKeepsTheirLastContact(t *testing.T) {
	company := testkit.NewCompany(t)
	actual := company.Admin.Push(testkit.NewUpdate("customers", company.AddCustomer(), testkit.Row{"phone": nil}))
	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, actual)
}

func TestCustomerRecordsWhoAddedThem(t *testing.T) {
	sales := testkit.NewCompany(t).AddUser(api.RoleSales)
	customerID := sales.Insert("customers", testkit.Row{"name": "Nora Whitfield", "email": "nora@example.com"})
	require.Equal(t, sales.ID, sales.GetRow("customers", customerID)["created_by"])
}

func TestAccountantEditsOnlyTheBillingAddress(t *testing.T) {
	company := testkit.NewCompany(t)
	accountant, customerID := company.AddUser(api.RoleAccountant), company.AddCustomer()
	accountant.Update("customers", customerID, testkit.Row{"billing_address": "PO Box 12, Boulder"})
	actual := accountant.Push(testkit.NewUpdate("customers", customerID, testkit.Row{"name": "N. Whitfield"}))
	testkit.RequireRejected(t, api.ErrorCodeForbidden, actual)
}

func TestCustomerWithAProjectCannotBeDeleted(t *testing.T) {
	company := testkit.NewCompany(t)
	customerID := company.AddCustomer()
	company.AddProject(testkit.Row{"customer_id": customerID})
	testkit.RequireRejected(t, api.ErrorCodeCustomerInUse, company.Admin.Push(testkit.NewDelete("customers", customerID)))
}

func TestCustomerWithAnInvoiceCannotBeDeleted(t *testing.T) {
	company := testkit.NewCompany(t)
	customerID := company.AddCustomer()
	company.Admin.Insert("invoices", buildSalesDocument(customerID))
	testkit.RequireRejected(t, api.ErrorCodeCustomerInUse, company.Admin.Push(testkit.NewDelete("customers", customerID)))
}

func TestDeletingACustomerDeletesOnlyTheirTickets(t *testing.T) {
	company := testkit.NewCompany(t)
	customerID, expectedTicketID := company.AddCustomer(), company.AddTicket()
	company.AddTicket(testkit.Row{"customer_id": customerID})
	company.Admin.Delete("customers", customerID)
	actual := company.Admin.ListRows("tickets")
	require.Len(t, actual, 1)
	require.Equal(t, expectedTicketID, actual[0]["id"])
}

func TestNewProjectPromotesItsLead(t *testing.T) {
	company := testkit.NewCompany(t)
	leadID := company.AddCustomer()
	company.AddUser(api.RoleProjectManager).Insert("projects", testkit.Row{"customer_id": leadID, "system_kwp": "7.04"})
	require.Equal(t, "customer", company.Admin.GetRow("customers", leadID)["type"])
}

func TestMovingAProjectToALeadPromotesThem(t *testing.T) {
	company := testkit.NewCompany(t)
	leadID := company.AddCustomer()
	company.Admin.Update("projects", company.AddProject(), testkit.Row{"customer_id": leadID})
	require.Equal(t, "customer", company.Admin.GetRow("customers", leadID)["type"])
}

func TestOnlyAWonQuotePromotesItsLead(t *testing.T) {
	for status, expectedType := range map[string]string{"won": "customer", "lost": "lead"} {
		t.Run(status, func(t *testing.T) {
			company := testkit.NewCompany(t)
			leadID := company.AddCustomer()
			quoteID := company.Admin.Insert("quotes", buildSalesDocument(leadID))
			company.Admin.Update("quotes", quoteID, testkit.Row{"status": "sent"})
			company.Admin.Update("quotes", quoteID, testkit.Row{"status": status})
			require.Equal(t, expectedType, company.Admin.GetRow("customers", leadID)["type"])
		})
	}
}
