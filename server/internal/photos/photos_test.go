package photos_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
)

func TestProjectComesFromTheOwner(t *testing.T) {
	f := newTaskFixture(t)
	admin := f.company.Admin
	var actual []any
	for _, owner := range []testkit.Row{buildOwner("task", f.taskID), buildOwner("project", f.projectID), buildOwner("ticket", f.insertTicket())} {
		actual = append(actual, admin.GetRow("photos", admin.Insert("photos", owner))["project_id"])
	}
	require.Equal(t, []any{f.projectID, f.projectID, nil}, actual)
}

func TestNewPhotoHasItsAuthorAndIsNotUploaded(t *testing.T) {
	f := newTaskFixture(t)
	actual := f.technician.GetRow("photos", f.technician.Insert("photos", buildOwner("task", f.taskID)))
	require.Subset(t, actual, testkit.Row{"user_id": f.technician.ID, "uploaded": false})
}

func TestOwnerMustBeReadable(t *testing.T) {
	f := newTaskFixture(t)
	for _, owner := range []testkit.Row{
		buildOwner("task", f.company.AddTask(f.projectID)),
		buildOwner("task", newTaskFixture(t).taskID),
		buildOwner("ticket", f.insertTicket()),
		buildOwner("project", f.taskID),
	} {
		testkit.RequireRejected(t, api.ErrorCodeNotFound, f.technician.Push(testkit.NewInsert("photos", owner)))
	}
}

func TestChecklistItemMustBelongToTheOwner(t *testing.T) {
	f := newTaskFixture(t)
	values := buildOwner("task", f.company.AddTask(f.projectID))
	values["checklist_item_id"] = f.insertChecklistItem(f.taskID)
	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.company.Admin.Push(testkit.NewInsert("photos", values)))
}

func TestDeletingAChecklistItemUnlinksItsPhotos(t *testing.T) {
	f := newTaskFixture(t)
	itemID := f.insertChecklistItem(f.taskID)
	photoID := f.technician.Insert("photos", buildOwner("task", f.taskID), testkit.Row{"checklist_item_id": itemID})
	f.company.Write(func(tx *database.Tx) error { return database.DeleteAll[*model.ChecklistItem](tx, "id = ?", itemID) })
	require.Subset(t, f.technician.GetRow("photos", photoID), testkit.Row{"id": photoID, "checklist_item_id": nil})
}

func TestPhotosAreDeletedWithTheirOwner(t *testing.T) {
	f := newTaskFixture(t)
	taskID, ticketID, projectID := f.company.AddTask(f.projectID), f.insertTicket(), f.company.AddProject()
	for ownerType, ownerID := range map[string]string{"task": taskID, "ticket": ticketID, "project": projectID} {
		f.company.Admin.Insert("photos", buildOwner(ownerType, ownerID))
	}
	expectedID := f.company.Admin.Insert("photos", buildOwner("task", f.taskID))
	f.company.Write(func(tx *database.Tx) error {
		return errors.Join(
			database.DeleteAll[*model.Task](tx, "id = ?", taskID),
			database.DeleteAll[*model.Ticket](tx, "id = ?", ticketID),
			database.DeleteAll[*model.Project](tx, "id = ?", projectID))
	})
	actual := f.company.Admin.ListRows("photos")
	require.Len(t, actual, 1)
	require.Equal(t, expectedID, actual[0]["id"])
}
