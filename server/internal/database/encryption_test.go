package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

// countPlaintextRows counts the rows of table that hold text in any column, as text or as bytes.
func countPlaintextRows(t *testing.T, table, text string) (rowCount int64) {
	t.Helper()
	require.NoError(t, testkit.Store.QueryAllCompanies(t.Context()).Table(table+" AS stored").
		Where("strpos(stored::text, ?) > 0 OR strpos(stored::text, encode(convert_to(?, 'UTF8'), 'hex')) > 0", text, text).
		Count(&rowCount).Error)
	return rowCount
}

func TestPersonalValuesAreInNoTableAsPlaintext(t *testing.T) {
	const phone, email, address = "303-555-0177", "nora@whitfield.example", "77 Quarry Road"
	const latitude, longitude, reason, signature = "40.014987", "-105.270547", "Knee surgery", "M11 12L93 94"
	company := testkit.NewCompany(t)
	admin := company.Admin
	customerID := company.AddCustomer(testkit.Row{
		"name": "Plaintext Name", "phone": phone, "email": email, "site_address": address, "billing_address": address,
	})
	taskID := company.AddTask(company.AddProject(testkit.Row{"customer_id": customerID}),
		testkit.Row{"assignee_id": company.AddUser(api.RoleTechnician).ID})
	admin.Insert("check_ins", testkit.Row{"task_id": taskID, "lat": latitude, "lng": longitude})
	itemID := admin.Insert("checklist_items", testkit.Row{"task_id": taskID, "label": "Sign-off", "kind": "signature", "sort_index": 0})
	admin.Update("checklist_items", itemID, testkit.Row{"answer": signature})
	admin.Update("quotes", company.AddQuote(testkit.Row{"customer_id": customerID}),
		testkit.Row{"status": "won", "signer_name": "Nora", "signature": signature})
	admin.Insert("invoices", testkit.Row{"customer_id": customerID, "status": "issued", "lines": testkit.BuildQuoteLines("100")})
	admin.Update("companies", company.ID, testkit.Row{"address": address})
	admin.Update("employees", admin.GetEmployeeID(), testkit.Row{"phone": phone})
	company.AddUser(api.RoleSales).RequestLeave("2027-02-08", "2027-02-12", testkit.Row{"reason": reason})
	rejectedUpdate := testkit.NewUpdate("customers", customerID, testkit.Row{"email": address})
	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, admin.Push(rejectedUpdate))
	tables, err := testkit.Store.QueryAllCompanies(t.Context()).Migrator().GetTables()
	require.NoError(t, err)

	require.EqualValues(t, 1, countPlaintextRows(t, "customers", "Plaintext Name"), "the search must find an unencrypted value")
	for _, table := range tables {
		for _, text := range []string{phone, email, address, latitude, longitude, reason, signature} {
			require.Zero(t, countPlaintextRows(t, table, text), "%s holds %q", table, text)
		}
	}
}
