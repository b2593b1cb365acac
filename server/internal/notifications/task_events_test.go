package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/syncengine"
)

func TestAssignmentNotifiesTheAssignee(t *testing.T) {
	f := newFixture(t)

	expected := Row{
		"kind": "task_assigned", "table_name": "tasks", "row_id": f.taskID,
		"parameters": Row{"task": "Mount panels", "project": "Whitfield residence", "due_date": "2024-03-12"},
	}
	require.Subset(t, f.technician.ListRows("notifications")[0], expected)
}

func TestAddingACrewMemberNotifiesOnlyThatMember(t *testing.T) {
	f := newFixture(t)
	crewMember := f.AddUser(api.RoleTechnician)

	f.manager.Update("tasks", f.taskID, Row{"crew_ids": []string{crewMember.ID}})

	requireKinds(t, crewMember, "task_assigned")
	requireKinds(t, f.technician, "task_assigned")
}

func TestReschedulingNotifiesTheMembers(t *testing.T) {
	f := newFixture(t)

	f.manager.Update("tasks", f.taskID, Row{"due_date": "2024-03-14"})

	requireKinds(t, f.technician, "task_assigned", "task_rescheduled")
}

func TestReschedulingADoneTaskNotifiesNobody(t *testing.T) {
	f := newFixture(t)
	f.completeTask()

	f.manager.Update("tasks", f.taskID, Row{"due_date": "2024-03-14"})

	requireKinds(t, f.technician, "task_assigned")
}

func TestCancellingNotifiesTheMembers(t *testing.T) {
	f := newFixture(t)

	f.manager.Update("tasks", f.taskID, Row{"status": "cancelled"})

	requireKinds(t, f.technician, "task_assigned", "task_cancelled")
}

func TestRenamingACancelledTaskNotifiesNobody(t *testing.T) {
	f := newFixture(t)
	f.manager.Update("tasks", f.taskID, Row{"status": "cancelled"})

	f.manager.Update("tasks", f.taskID, Row{"title": "Mount rails"})

	requireKinds(t, f.technician, "task_assigned", "task_cancelled")
}

func TestFormerMemberLosesTheTaskNotifications(t *testing.T) {
	f := newFixture(t)
	replica := f.technician.PullReplica()

	f.manager.Update("tasks", f.taskID, Row{"assignee_id": nil})

	replica.Pull(syncengine.MaxPullLimit)
	require.Empty(t, replica.Rows["notifications"])
}
