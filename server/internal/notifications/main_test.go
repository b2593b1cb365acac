package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

type Row = testkit.Row

func TestMain(m *testing.M) { testkit.RunTests(m) }

// fixture is a company with a managed project, whose one task is assigned to a technician.
type fixture struct {
	*testkit.Company
	manager    *testkit.User
	technician *testkit.User
	projectID  string
	taskID     string
}

func newFixture(t *testing.T) fixture {
	company := testkit.NewCompany(t)
	f := fixture{Company: company, manager: company.AddUser(api.RoleProjectManager), technician: company.AddUser(api.RoleTechnician)}
	f.projectID = f.AddProject(Row{"manager_id": f.manager.ID, "budget": "1000"})
	f.taskID = f.AddTask(f.projectID, Row{"assignee_id": f.technician.ID, "due_date": "2024-03-12"})
	return f
}

func (f fixture) completeTask() { f.technician.CompleteTask(f.taskID) }

// requireKinds fails the test unless the user's notifications have exactly the expected kinds.
func requireKinds(t *testing.T, user *testkit.User, expected ...any) {
	t.Helper()
	require.ElementsMatch(t, expected, testkit.CollectField(user.ListRows("notifications"), "kind"))
}
