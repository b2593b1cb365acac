package syncengine_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/testkit"
)

func TestPagingReturnsEveryRowOfOnePush(t *testing.T) {
	admin := testkit.NewCompany(t).Admin
	replica := admin.PullReplica()
	admin.PushAll(newCustomerInsert("A"), newCustomerInsert("B"), newCustomerInsert("C"),
		newCustomerInsert("D"), newCustomerInsert("E"))

	replica.Pull(2)

	require.Len(t, replica.Rows["customers"], 5)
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
