package projects_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
)

func (f *fixture) addInvoice() {
	f.Admin.Insert("invoices", testkit.Row{
		"customer_id": f.getProject()["customer_id"], "project_id": f.projectID,
		"lines": []testkit.Row{{"desc": "Deposit", "qty": "1", "price": "500"}},
	})
}

func TestProjectWithUnansweredChecklistIsDeleted(t *testing.T) {
	f := newFixture(t)
	f.storeRow(&model.ChecklistItem{TaskID: f.AddTask(f.projectID), ProjectID: f.projectID, Kind: api.ChecklistKindCheck})
	f.Admin.Delete("projects", f.projectID)
	require.Nil(t, f.getProject())
}

func TestProjectWithInvoiceIsNotDeleted(t *testing.T) {
	f := newFixture(t)
	f.addInvoice()
	testkit.RequireRejected(t, api.ErrorCodeProjectInUse, f.Admin.Push(testkit.NewDelete("projects", f.projectID)))
}

// buildBlockingRows returns one row of each kind that prevents the deletion of projectID.
func buildBlockingRows(projectID, taskID, userID string) map[string]model.Row {
	otherID := uuid.NewString()
	return map[string]model.Row{
		"check-in":       &model.CheckIn{ProjectID: projectID, TaskID: taskID, UserID: userID},
		"time entry":     &model.TimeEntry{ProjectID: projectID, TaskID: taskID, UserID: userID},
		"note":           &model.TaskNote{ProjectID: projectID, TaskID: taskID, AuthorID: userID},
		"task photo":     &model.Photo{ProjectID: &projectID, OwnerType: api.PhotoOwnerTypeTask, OwnerID: taskID, UserID: userID},
		"answer":         &model.ChecklistItem{ProjectID: projectID, TaskID: taskID, Answer: new("16")},
		"skipped step":   &model.ChecklistItem{ProjectID: projectID, TaskID: taskID, SkipReason: new("No access")},
		"stock movement": &model.StockMovement{ProjectID: &projectID, ItemID: otherID, UserID: userID, PostedOn: "2027-01-04"},
		"expense":        &model.Expense{ProjectID: &projectID, Date: "2027-01-04"},
		"ticket":         &model.Ticket{ProjectID: &projectID, CustomerID: otherID},
		"equipment":      &model.Equipment{ProjectID: projectID, ItemID: otherID, InstalledOn: "2027-01-04"},
	}
}

func TestProjectWithRecordedWorkIsNotDeleted(t *testing.T) {
	for name := range buildBlockingRows("", "", "") {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.storeRow(buildBlockingRows(f.projectID, f.AddTask(f.projectID), f.Admin.ID)[name])
			testkit.RequireRejected(t, api.ErrorCodeProjectInUse, f.Admin.Push(testkit.NewDelete("projects", f.projectID)))
		})
	}
}

func TestWorkOnAnotherProjectDoesNotPreventDeletion(t *testing.T) {
	f := newFixture(t)
	otherProjectID := f.AddProject()
	f.storeRow(&model.TaskNote{ProjectID: otherProjectID, TaskID: f.AddTask(otherProjectID), AuthorID: f.Admin.ID})
	testkit.RequireAccepted(t, f.Admin.Push(testkit.NewDelete("projects", f.projectID)))
}
