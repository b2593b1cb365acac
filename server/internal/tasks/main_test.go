package tasks_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

type row = testkit.Row

func TestMain(m *testing.M) { testkit.RunTests(m) }

// workDate is in the past, so that no change time on it is capped at the present.
var workDate = time.Now().UTC().AddDate(0, 0, -2).Format(time.DateOnly)

// fixture is a task with an assignee and one crew member, in a company whose labour_rate is 40.
type fixture struct {
	*testkit.Company
	t                             *testing.T
	manager, assignee, crewMember *testkit.User
	projectID, taskID             string
}

func newFixture(t *testing.T) *fixture {
	company := testkit.NewCompany(t)
	company.Admin.Update("companies", company.ID, row{"labour_rate": "40"})
	f := &fixture{
		Company: company, t: t, projectID: company.AddProject(), manager: company.AddUser(api.RoleProjectManager),
		assignee: company.AddUser(api.RoleTechnician), crewMember: company.AddUser(api.RoleTechnician),
	}
	f.taskID = f.addCrewTask()
	return f
}

func (f *fixture) addCrewTask() string {
	return f.AddTask(f.projectID, row{"assignee_id": f.assignee.ID, "crew_ids": []string{f.crewMember.ID}})
}

func (f *fixture) getTask() row { return f.Admin.GetRow("tasks", f.taskID) }

func (f *fixture) getEntry(change testkit.Change) row {
	return f.Admin.GetRow("time_entries", change.RowID())
}

// pushAccepted pushes changes, all of which must be accepted.
func (f *fixture) pushAccepted(user *testkit.User, changes ...testkit.Change) {
	f.t.Helper()
	testkit.RequireAccepted(f.t, user.PushAll(changes...)...)
}

// formatTime returns timeOfDay ("16:00") on workDate as a pull encodes it.
func formatTime(timeOfDay string) string { return workDate + "T" + timeOfDay + ":00.000000Z" }

func (f *fixture) parseTime(timeOfDay string) time.Time {
	instant, err := time.Parse(time.RFC3339, formatTime(timeOfDay))
	require.NoError(f.t, err)
	return instant
}

func (f *fixture) buildTransition(base, status, timeOfDay string) testkit.Change {
	return f.buildTaskUpdate(row{"status": status}, timeOfDay).WithBase(row{"status": base})
}

func (f *fixture) buildTaskUpdate(values row, timeOfDay string) testkit.Change {
	return testkit.NewUpdate("tasks", f.taskID, values).WithTime(f.parseTime(timeOfDay))
}

func (f *fixture) buildTimerStart(taskID, timeOfDay string) testkit.Change {
	change := testkit.NewInsert("time_entries", row{"task_id": taskID, "started_at": formatTime(timeOfDay)})
	change.DeviceTimeFields = []string{"started_at"}
	return change.WithTime(f.parseTime(timeOfDay))
}

func (f *fixture) buildTimerEnd(start testkit.Change, timeOfDay string) testkit.Change {
	change := testkit.NewUpdate("time_entries", start.RowID(), row{"ended_at": formatTime(timeOfDay)})
	change.DeviceTimeFields = []string{"ended_at"}
	return change.WithBase(row{"ended_at": nil}).WithTime(f.parseTime(timeOfDay))
}

func (f *fixture) buildTypedEntry(startTime, endTime string) testkit.Change {
	return testkit.NewInsert("time_entries", row{
		"task_id": f.taskID, "user_id": f.assignee.ID, "started_at": formatTime(startTime), "ended_at": formatTime(endTime),
	})
}

// runInBothOrders runs test twice. Its syncBoth argument calls the two functions in order, then in reverse.
func runInBothOrders(t *testing.T, test func(t *testing.T, syncBoth func(first, second func()))) {
	t.Run("in order", func(t *testing.T) { test(t, func(first, second func()) { first(); second() }) })
	t.Run("in reverse", func(t *testing.T) { test(t, func(first, second func()) { second(); first() }) })
}
