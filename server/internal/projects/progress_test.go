package projects_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/model"
	"sunwright/server/internal/projects"
	"sunwright/server/internal/testkit"
)

func TestProgressVectors(t *testing.T) {
	type vector struct {
		Name     string
		Tasks    []*model.Task
		Expected json.RawMessage
	}
	for _, vector := range testkit.LoadVectors[[]vector](t, "project_progress") {
		t.Run(vector.Name, func(t *testing.T) {
			testkit.RequireJSON(t, vector.Expected, projects.CalculateProgress(vector.Tasks))
		})
	}
}

func TestTechnicianReceivesProgressOverAllTasks(t *testing.T) {
	f := newFixture(t)
	technician := f.AddUser(api.RoleTechnician)
	f.AddTask(f.projectID, testkit.Row{"assignee_id": technician.ID})
	for range 3 {
		f.Admin.CompleteTask(f.AddTask(f.projectID))
	}
	require.EqualValues(t, 75, technician.GetRow("projects", f.projectID)["progress_pct"])
}

func TestDeletedTaskLeavesTheProgress(t *testing.T) {
	f := newFixture(t)
	f.Admin.CompleteTask(f.AddTask(f.projectID))
	f.Admin.Delete("tasks", f.AddTask(f.projectID))
	require.EqualValues(t, 100, f.getProject()["progress_pct"])
}

func TestMovingATaskChangesTheStage(t *testing.T) {
	f := newFixture(t)
	f.Admin.Update("tasks", f.AddTask(f.projectID), testkit.Row{"stage": "permit"})
	require.Equal(t, "permit", f.getProject()["stage"])
}

func TestNewTaskLeavesTheProjectPlanned(t *testing.T) {
	require.Equal(t, "planned", newFixtureWithOpenTask(t).getProject()["status"])
}

func TestFirstStartedTaskActivatesAPlannedProject(t *testing.T) {
	f := newFixture(t)
	f.Admin.Update("tasks", f.AddTask(f.projectID), testkit.Row{"status": "in_progress"})
	require.Equal(t, "active", f.getProject()["status"])
}

func TestStartedTaskLeavesAProjectOnHold(t *testing.T) {
	f := newFixture(t, testkit.Row{"status": "on_hold"})
	f.Admin.Update("tasks", f.AddTask(f.projectID), testkit.Row{"status": "in_progress"})
	require.Equal(t, "on_hold", f.getProject()["status"])
}
