package tasks_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func (f *fixture) buildTaskInsert(field string, value any) testkit.Change {
	return testkit.NewInsert("tasks", row{"project_id": f.projectID, "title": "Survey", "stage": "survey", field: value})
}

func TestSiteDefaultsToProjectSite(t *testing.T) {
	company := testkit.NewCompany(t)
	taskID := company.AddTask(company.AddProject(row{"site_address": "9 Mill Road"}))

	require.Equal(t, "9 Mill Road", company.Admin.GetRow("tasks", taskID)["site"])
}

func TestNewTaskCannotBeDone(t *testing.T) {
	f := newFixture(t)

	testkit.RequireRejected(t, api.ErrorCodeInvalidTransition, f.manager.Push(f.buildTaskInsert("status", "done")))
}

func TestHrUserCannotBeAssigned(t *testing.T) {
	f := newFixture(t)

	result := f.manager.Push(f.buildTaskInsert("assignee_id", f.AddUser(api.RoleHr).ID))

	testkit.RequireRejected(t, api.ErrorCodeInvalidAssignee, result)
	require.Equal(t, "assignee_id", *result.Field)
}

func TestDeactivatedUserCannotJoinCrew(t *testing.T) {
	f := newFixture(t)
	user := f.AddUser(api.RoleTechnician)
	f.Admin.Update("users", user.ID, row{"active": false})

	result := f.manager.Push(testkit.NewUpdate("tasks", f.taskID, row{"crew_ids": []string{user.ID}}))

	testkit.RequireRejected(t, api.ErrorCodeInvalidAssignee, result)
	require.Equal(t, "crew_ids", *result.Field)
}

func TestTaskOfDeactivatedAssigneeStaysEditable(t *testing.T) {
	f := newFixture(t)
	f.Admin.Update("users", f.assignee.ID, row{"active": false})

	f.manager.Update("tasks", f.taskID, row{"crew_ids": []string{}})

	require.Empty(t, f.getTask()["crew_ids"])
}

func TestServiceTaskMustBeOnProjectOfTicket(t *testing.T) {
	f := newFixture(t)
	customerID := f.Admin.GetRow("projects", f.projectID)["customer_id"]
	for name, testCase := range map[string]struct {
		ticket   row
		expected api.ChangeStatus
	}{
		"same project":   {row{"project_id": f.projectID}, api.ChangeStatusAccepted},
		"no project":     {row{}, api.ChangeStatusAccepted},
		"other project":  {row{"project_id": f.AddProject(row{"customer_id": customerID})}, api.ChangeStatusRejected},
		"other customer": {row{"customer_id": f.AddCustomer()}, api.ChangeStatusRejected},
	} {
		ticketID := f.Admin.Insert("tickets", row{"customer_id": customerID, "subject": "No output"}, testCase.ticket)

		require.Equal(t, testCase.expected, f.manager.Push(f.buildTaskInsert("ticket_id", ticketID)).Status, name)
	}
}

func TestDeletingTaskDeletesItsChecklist(t *testing.T) {
	f := newFixture(t)
	f.addChecklistItem(row{})

	f.manager.Delete("tasks", f.taskID)

	require.Empty(t, f.Admin.ListRows("checklist_items"))
}

func TestTaskWithFieldWorkCannotBeDeleted(t *testing.T) {
	f := newFixture(t)
	for table, values := range map[string]row{
		"check_ins":       {},
		"time_entries":    {},
		"task_notes":      {"body": "Loose tile"},
		"checklist_items": {"label": "Harness", "answer": "true"},
		"material_usages": {"item_id": f.addStockedItem(), "qty": "1"},
	} {
		taskID := f.addCrewTask()
		f.manager.Insert(table, values, row{"task_id": taskID})

		testkit.RequireRejected(t, api.ErrorCodeTaskInUse, f.manager.Push(testkit.NewDelete("tasks", taskID)))
	}
}

func TestTaskWithPhotoCannotBeDeleted(t *testing.T) {
	f := newFixture(t)
	f.assignee.Insert("photos", row{"owner_type": "task", "owner_id": f.taskID})

	testkit.RequireRejected(t, api.ErrorCodeTaskInUse, f.manager.Push(testkit.NewDelete("tasks", f.taskID)))
}

func TestWorkOnDeletedTaskIsNotFoundAtTaskID(t *testing.T) {
	f := newFixture(t)
	f.manager.Delete("tasks", f.taskID)

	result := f.assignee.Push(testkit.NewInsert("task_notes", row{"task_id": f.taskID, "body": "Loose tile"}))

	testkit.RequireRejected(t, api.ErrorCodeNotFound, result)
	require.Equal(t, "task_id", *result.Field)
}

func TestCancellingProjectCancelsOnlyOpenTasks(t *testing.T) {
	f := newFixture(t)
	doneTaskID := f.addCrewTask()
	f.assignee.CompleteTask(doneTaskID)

	f.manager.Update("projects", f.projectID, row{"status": "cancelled"})

	require.Equal(t, "cancelled", f.getTask()["status"])
	require.Equal(t, "done", f.Admin.GetRow("tasks", doneTaskID)["status"])
}

func TestDeletingProjectRemovesItsTasksAndCustomerFromTechnician(t *testing.T) {
	f := newFixture(t)
	f.addChecklistItem(row{})
	replica := f.assignee.PullReplica()

	f.manager.Delete("projects", f.projectID)
	replica.Pull(100)

	for _, table := range []string{"customers", "projects", "tasks", "checklist_items"} {
		require.Empty(t, replica.Rows[table], table)
	}
}

func TestCheckInRecordsUserAndProject(t *testing.T) {
	f := newFixture(t)

	checkInID := f.crewMember.Insert("check_ins", row{"task_id": f.taskID, "lat": "40.015", "lng": "-105.2705"})

	expected := row{"user_id": f.crewMember.ID, "project_id": f.projectID, "lat": "40.015", "lng": "-105.2705"}
	require.Subset(t, f.manager.GetRow("check_ins", checkInID), expected)
}

func TestCheckInWithOneCoordinateIsRejected(t *testing.T) {
	f := newFixture(t)

	result := f.assignee.Push(testkit.NewInsert("check_ins", row{"task_id": f.taskID, "lat": "40.015"}))

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, result)
}

func TestNoteRecordsAuthorAndProject(t *testing.T) {
	f := newFixture(t)

	noteID := f.crewMember.Insert("task_notes", row{"task_id": f.taskID, "body": "Loose tile"})

	require.Subset(t, f.assignee.GetRow("task_notes", noteID), row{"author_id": f.crewMember.ID, "project_id": f.projectID})
}
