package projects_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/projects"
	"sunwright/server/internal/testkit"
)

func TestDefaultNameVectors(t *testing.T) {
	type vector struct {
		Name, Expected string
		CustomerName   string          `json:"customer_name"`
		SystemKwp      decimal.Decimal `json:"system_kwp"`
	}
	for _, vector := range testkit.LoadVectors[[]vector](t, "project_names") {
		t.Run(vector.Name, func(t *testing.T) {
			require.Equal(t, vector.Expected, projects.BuildDefaultName(vector.CustomerName, vector.SystemKwp))
		})
	}
}

func TestNameDefaultsToCustomerAndSize(t *testing.T) {
	company := testkit.NewCompany(t)
	projectID := company.Admin.Insert("projects", testkit.Row{"customer_id": company.AddCustomer(), "system_kwp": "7.04"})
	require.Equal(t, "Nora Whitfield · 7.04 kWp", company.Admin.GetRow("projects", projectID)["name"])
}

func TestSiteDefaultsToTheCustomers(t *testing.T) {
	require.Equal(t, "418 Juniper Lane, Boulder", newFixture(t).getProject()["site_address"])
}

func TestGivenSiteIsKept(t *testing.T) {
	f := newFixture(t, testkit.Row{"site_address": "9 Mill Road"})
	require.Equal(t, "9 Mill Road", f.getProject()["site_address"])
}

func TestSizeOutsideItsRangeIsRejected(t *testing.T) {
	f := newFixture(t)
	for _, systemKwp := range []string{"0", "10000.001"} {
		testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.Admin.Push(f.buildUpdate(testkit.Row{"system_kwp": systemKwp})))
	}
}

func TestTargetMayEqualStart(t *testing.T) {
	f := newFixture(t, testkit.Row{"start_date": "2027-03-01"})
	testkit.RequireAccepted(t, f.Admin.Push(f.buildUpdate(testkit.Row{"target_date": "2027-03-01"})))
}

func TestStartAfterTargetIsRejected(t *testing.T) {
	f := newFixture(t, testkit.Row{"target_date": "2027-03-01"})
	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.Admin.Push(f.buildUpdate(testkit.Row{"start_date": "2027-03-02"})))
}

func TestTechnicianCannotBeManager(t *testing.T) {
	f := newFixture(t)
	change := f.buildUpdate(testkit.Row{"manager_id": f.AddUser(api.RoleTechnician).ID})
	testkit.RequireRejected(t, api.ErrorCodeInvalidAssignee, f.Admin.Push(change))
}

func TestDeactivatedUserCannotBecomeManager(t *testing.T) {
	f := newFixture(t)
	manager := f.AddUser(api.RoleProjectManager)
	f.Admin.Update("users", manager.ID, testkit.Row{"active": false})
	testkit.RequireRejected(t, api.ErrorCodeInvalidAssignee, f.Admin.Push(f.buildUpdate(testkit.Row{"manager_id": manager.ID})))
}

func TestProjectOfDeactivatedManagerStaysEditable(t *testing.T) {
	f := newFixture(t)
	manager := f.AddUser(api.RoleProjectManager)
	f.Admin.Update("projects", f.projectID, testkit.Row{"manager_id": manager.ID})
	f.Admin.Update("users", manager.ID, testkit.Row{"active": false})
	testkit.RequireAccepted(t, f.Admin.Push(f.buildUpdate(testkit.Row{"panel_count": 18})))
}

func TestCustomerCanBeCorrected(t *testing.T) {
	f := newFixture(t)
	testkit.RequireAccepted(t, f.Admin.Push(f.buildUpdate(testkit.Row{"customer_id": f.AddCustomer()})))
}

func TestCustomerOfInvoicedProjectCannotChange(t *testing.T) {
	f := newFixture(t)
	f.addInvoice()
	testkit.RequireRejected(t, api.ErrorCodeProjectInUse, f.Admin.Push(f.buildUpdate(testkit.Row{"customer_id": f.AddCustomer()})))
}
