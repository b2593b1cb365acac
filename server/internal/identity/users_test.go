package identity_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestLastAdminCannotBeDemotedOrDeactivated(t *testing.T) {
	admin := testkit.NewCompany(t).Admin
	for _, values := range []testkit.Row{{"role": "sales"}, {"active": false}} {
		testkit.RequireRejected(t, api.ErrorCodeLastAdmin, admin.Push(testkit.NewUpdate("users", admin.ID, values)))
	}
}

func TestAdminCanBeDemotedWhenAnotherIsActive(t *testing.T) {
	admin := testkit.NewCompany(t).AddUser(api.RoleAdmin)
	testkit.RequireAccepted(t, admin.Push(testkit.NewUpdate("users", admin.ID, testkit.Row{"role": "sales"})))
}

func TestInvitedAndDeactivatedAdminsDoNotReplaceTheLastAdmin(t *testing.T) {
	f := newInviteFixture(t)
	f.request.Role = api.RoleAdmin
	f.inviteUser()
	admin := f.company.Admin
	admin.Update("users", f.company.AddUser(api.RoleAdmin).ID, testkit.Row{"active": false})
	testkit.RequireRejected(t, api.ErrorCodeLastAdmin, admin.Push(testkit.NewUpdate("users", admin.ID, testkit.Row{"role": "sales"})))
}

func TestScopeVersionRisesOnlyWithRoleOrActive(t *testing.T) {
	company := testkit.NewCompany(t)
	user := company.AddUser(api.RoleAccountant)
	var actual []int
	for _, values := range []testkit.Row{{"name": "Ana"}, {"role": "technician"}, {"active": false}, {"active": true}} {
		company.Admin.Update("users", user.ID, values)
		actual = append(actual, user.GetActor().ScopeVersion)
	}
	require.Equal(t, []int{0, 1, 2, 3}, actual)
}

func TestUserCannotChangeTheirOwnRole(t *testing.T) {
	user := testkit.NewCompany(t).AddUser(api.RoleSales)
	testkit.RequireRejected(t, api.ErrorCodeForbidden, user.Push(testkit.NewUpdate("users", user.ID, testkit.Row{"role": "admin"})))
}

func TestSyncNeitherInsertsNorDeletesUsersAndCompanies(t *testing.T) {
	company := testkit.NewCompany(t)
	for _, change := range []testkit.Change{
		testkit.NewInsert("users", testkit.Row{"name": "Ana", "role": "sales"}),
		testkit.NewDelete("users", company.AddUser(api.RoleSales).ID),
		testkit.NewInsert("companies", testkit.Row{"name": "Other", "currency": "USD", "tax_rate": "0"}),
		testkit.NewDelete("companies", company.ID),
	} {
		testkit.RequireRejected(t, api.ErrorCodeForbidden, company.Admin.Push(change))
	}
}
