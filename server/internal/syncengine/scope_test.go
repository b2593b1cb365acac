package syncengine_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/testkit"
)

// requireScopeChange runs write, which must change what user reads, and compares an incremental pull with a fresh one.
func requireScopeChange(t *testing.T, user *testkit.User, write func()) {
	t.Helper()
	replica := user.PullReplica()
	write()
	expected := user.PullReplica().Rows
	require.NotEqual(t, expected, replica.Rows)

	replica.Pull(3)

	require.Equal(t, expected, replica.Rows)
}

// fieldWork is a technician's only task, with a row in each table that follows the task or its project.
type fieldWork struct {
	admin, technician *testkit.User
	projectID, taskID string
}

func addFieldWork(t *testing.T) fieldWork {
	company := testkit.NewCompany(t)
	technician, projectID, itemID := company.AddUser(api.RoleTechnician), company.AddProject(), company.AddItem()
	taskID := company.AddTask(projectID, testkit.Row{"assignee_id": technician.ID})
	onTask, inProject := testkit.Row{"task_id": taskID}, testkit.Row{"project_id": projectID}
	company.ReceiveStock(itemID, "10", "100")
	company.Admin.Insert("checklist_items", onTask, testkit.Row{"label": "Clamp torque", "kind": "number", "sort_index": 0})
	technician.Insert("time_entries", onTask, testkit.Row{"user_id": technician.ID})
	technician.Insert("check_ins", onTask)
	technician.Insert("task_notes", onTask, testkit.Row{"body": "Cracked tile"})
	technician.Insert("material_usages", onTask, testkit.Row{"item_id": itemID, "qty": "2"})
	technician.Insert("photos", testkit.Row{"owner_type": "task", "owner_id": taskID})
	technician.Insert("equipment", inProject, testkit.Row{"item_id": itemID, "serial_number": "A1", "installed_on": "2026-03-10"})
	technician.Insert("string_tests", inProject, testkit.Row{
		"label": "String 1", "topology": "microinverter", "module_count": 8, "polarity_correct": true,
	})
	return fieldWork{admin: company.Admin, technician: technician, projectID: projectID, taskID: taskID}
}

func TestAssignmentBringsTheProjectAndCustomerIntoScope(t *testing.T) {
	company := testkit.NewCompany(t)
	technician := company.AddUser(api.RoleTechnician)
	projectID := company.AddProject(testkit.Row{"budget": "13000"})
	replica := technician.PullReplica()

	company.AddTask(projectID, testkit.Row{"assignee_id": technician.ID})
	replica.Pull(syncengine.MaxPullLimit)

	require.Len(t, replica.Rows["tasks"], 1)
	require.Len(t, replica.Rows["customers"], 1)
	require.Equal(t, "7.04", replica.Rows["projects"][projectID]["system_kwp"])
	require.NotContains(t, replica.Rows["projects"][projectID], "budget")
}

func TestReassignmentRemovesTheTaskProjectAndCustomer(t *testing.T) {
	company := testkit.NewCompany(t)
	technician := company.AddUser(api.RoleTechnician)
	taskID := company.AddTask(company.AddProject(), testkit.Row{"assignee_id": technician.ID})
	replica := technician.PullReplica()

	company.Admin.Update("tasks", taskID, testkit.Row{"assignee_id": nil})
	replica.Pull(syncengine.MaxPullLimit)

	require.Empty(t, replica.Rows["tasks"])
	require.Empty(t, replica.Rows["projects"])
	require.Empty(t, replica.Rows["customers"])
}

func TestNewCrewMemberReceivesTheEarlierFieldWork(t *testing.T) {
	for _, role := range []api.Role{api.RoleTechnician, api.RoleSales, api.RoleStore, api.RoleAccountant} {
		t.Run(string(role), func(t *testing.T) {
			work := addFieldWork(t)
			member := work.admin.Company.AddUser(role)

			requireScopeChange(t, member, func() {
				work.admin.Update("tasks", work.taskID, testkit.Row{"crew_ids": []string{member.ID}})
			})
		})
	}
}

func TestFormerAssigneeLosesTheFieldWork(t *testing.T) {
	work := addFieldWork(t)

	requireScopeChange(t, work.technician, func() { work.admin.Update("tasks", work.taskID, testkit.Row{"assignee_id": nil}) })
}

func TestAnotherTaskKeepsTheProjectInScope(t *testing.T) {
	work := addFieldWork(t)
	work.admin.Company.AddTask(work.projectID, testkit.Row{"assignee_id": work.technician.ID})

	requireScopeChange(t, work.technician, func() { work.admin.Update("tasks", work.taskID, testkit.Row{"assignee_id": nil}) })
}

func TestRemovedRowOfAPartitionedTableNamesItsPartition(t *testing.T) {
	work := addFieldWork(t)
	noteID, cursor := work.technician.ListRows("task_notes")[0]["id"].(string), work.technician.PullReplica().Cursor

	work.admin.Update("tasks", work.taskID, testkit.Row{"assignee_id": nil})

	partitionIDs := *work.technician.PullPage(cursor, syncengine.MaxPullLimit).RemovedPartitions
	require.Equal(t, work.projectID, partitionIDs[noteID])
}

func TestNewCustomerOfAProjectReplacesTheOldOneInScope(t *testing.T) {
	work := addFieldWork(t)
	customerID := work.admin.Company.AddCustomer()

	requireScopeChange(t, work.technician, func() {
		work.admin.Update("projects", work.projectID, testkit.Row{"customer_id": customerID})
	})
}

func TestDeleteTakesTheCustomerOutOfScope(t *testing.T) {
	for _, table := range []string{"tasks", "projects"} {
		t.Run(table, func(t *testing.T) {
			company := testkit.NewCompany(t)
			technician := company.AddUser(api.RoleTechnician)
			ids := map[string]string{"projects": company.AddProject()}
			ids["tasks"] = company.AddTask(ids["projects"], testkit.Row{"assignee_id": technician.ID})

			requireScopeChange(t, technician, func() { company.Admin.Delete(table, ids[table]) })
		})
	}
}

func TestExpenseWithoutAProjectLeavesTheManagersScope(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.Admin.Insert("expenses", testkit.Row{
		"project_id": company.AddProject(), "category": "Permits", "amount": "250", "date": "2026-03-10",
	})

	requireScopeChange(t, company.AddUser(api.RoleProjectManager), func() {
		company.Admin.Update("expenses", id, testkit.Row{"project_id": nil})
	})
}

func TestApprovedLeaveEntersTheManagersScope(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddUser(api.RoleTechnician).RequestLeave("2027-02-08", "2027-02-12")

	requireScopeChange(t, company.AddUser(api.RoleProjectManager), func() {
		company.Admin.Update("leave_requests", id, testkit.Row{"status": "approved"})
	})
}

func TestLeaveRejectedAfterApprovalLeavesTheManagersScope(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddUser(api.RoleTechnician).RequestLeave("2027-02-08", "2027-02-12")
	company.Admin.Update("leave_requests", id, testkit.Row{"status": "approved"})

	requireScopeChange(t, company.AddUser(api.RoleProjectManager), func() {
		company.Admin.Update("leave_requests", id, testkit.Row{"status": "rejected"})
	})
}

func TestExpenseGivenAProjectEntersTheManagersScope(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.Admin.Insert("expenses", testkit.Row{"category": "Permits", "amount": "250", "date": "2026-03-10"})
	projectID := company.AddProject()

	requireScopeChange(t, company.AddUser(api.RoleProjectManager), func() {
		company.Admin.Update("expenses", id, testkit.Row{"project_id": projectID})
	})
}

func TestUnlinkedEmployeeLeavesTheUsersScopeWithItsLeave(t *testing.T) {
	company := testkit.NewCompany(t)
	technician := company.AddUser(api.RoleTechnician)
	technician.RequestLeave("2027-02-08", "2027-02-12")

	requireScopeChange(t, technician, func() {
		company.Admin.Update("employees", technician.GetEmployeeID(), testkit.Row{"user_id": nil})
	})
}

func TestAccountantWhoBecomesATechnicianKeepsNoInvoiceOrCost(t *testing.T) {
	company := testkit.NewCompany(t)
	accountant, itemID := company.AddUser(api.RoleAccountant), company.AddItem()
	addDraftInvoice(company)
	replica := accountant.PullReplica()

	company.Admin.Update("users", accountant.ID, testkit.Row{"role": "technician"})
	replica.Pull(syncengine.MaxPullLimit)

	require.Empty(t, replica.Rows["invoices"])
	require.Contains(t, replica.Rows["items"][itemID], "name")
	require.NotContains(t, replica.Rows["items"][itemID], "unit_cost")
}
