package audit_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func getPage(client *apitest.Client, query string) api.AuditLogPage {
	return apitest.DecodeBody[api.AuditLogPage](client.Get("/audit-logs?"+query), http.StatusOK)
}

func listEntityIDs(page api.AuditLogPage) (ids []string) {
	for _, row := range page.Rows {
		ids = append(ids, row.EntityID)
	}
	return ids
}

func TestPagesRunNewestFirstToTheEnd(t *testing.T) {
	company := testkit.NewCompany(t)
	ids := []string{company.AddCustomer(), company.AddCustomer(), company.AddCustomer(), company.AddCustomer()}
	admin := apitest.StartServer(t).SignInAs(company.Admin)
	firstPage := getPage(admin, "limit=2")
	lastPage := getPage(admin, "limit=2&cursor="+*firstPage.NextCursor)
	require.Equal(t, []string{ids[3], ids[2]}, listEntityIDs(firstPage))
	require.Equal(t, []string{ids[1], ids[0]}, listEntityIDs(lastPage))
	require.Nil(t, lastPage.NextCursor)
}

func TestRowNamesTheChangedFields(t *testing.T) {
	company := testkit.NewCompany(t)
	company.Admin.Update("customers", company.AddCustomer(), testkit.Row{"phone": "303-555-0199"})
	actual := getPage(apitest.StartServer(t).SignInAs(company.Admin), "").Rows[0]
	require.Equal(t, []string{"phone"}, actual.Fields)
}

func TestFiltersSelectMatchingRows(t *testing.T) {
	company := testkit.NewCompany(t)
	user, customerID := company.AddUser(api.RoleSales), company.AddCustomer()
	company.Admin.Delete("customers", customerID)
	user.Update("users", user.ID, testkit.Row{"name": "Ana"})
	admin := apitest.StartServer(t).SignInAs(company.Admin)
	for query, expected := range map[string][]string{
		"entity=customers": {customerID, customerID}, "action=delete": {customerID}, "user_id=" + user.ID: {user.ID},
	} {
		require.Equal(t, expected, listEntityIDs(getPage(admin, query)), query)
	}
}

func TestAnotherCompanysUserMatchesNoRow(t *testing.T) {
	otherCompany := testkit.NewCompany(t)
	otherCompany.AddCustomer()
	admin := apitest.StartServer(t).SignInAs(testkit.NewCompany(t).Admin)
	require.Equal(t, []api.AuditLog{}, getPage(admin, "user_id="+otherCompany.Admin.ID).Rows)
}

func TestOnlyAnAdminReadsTheLog(t *testing.T) {
	accountant := apitest.StartServer(t).SignInAs(testkit.NewCompany(t).AddUser(api.RoleAccountant))
	accountant.Get("/audit-logs").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestInvalidParameterIsNamed(t *testing.T) {
	admin := apitest.StartServer(t).SignInAs(testkit.NewCompany(t).Admin)
	for name, value := range map[string]string{"entity": "sessions", "user_id": "7", "action": "%00", "cursor": "x", "limit": "201"} {
		admin.Get("/audit-logs?" + name + "=" + value).RequireInvalidField(name)
	}
}
