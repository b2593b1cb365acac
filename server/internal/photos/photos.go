package photos

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var photoRules = syncengine.Rules[*model.Photo]{
	Insert: insertPhoto,
	Update: syncengine.UpdateRow[*model.Photo],
	Delete: syncengine.DeleteRow[*model.Photo],
}

var ownerTables = map[api.PhotoOwnerType]string{
	api.PhotoOwnerTypeTask:    "tasks",
	api.PhotoOwnerTypeTicket:  "tickets",
	api.PhotoOwnerTypeProject: "projects",
}

func insertPhoto(tx *database.Tx, photo *model.Photo) (err error) {
	if err := requireOwner(tx, photo.OwnerType, photo.OwnerID); err != nil {
		return err
	}
	if err := validateChecklistItem(tx, photo); err != nil {
		return err
	}
	if photo.ProjectID, err = findProjectID(tx, photo); err != nil {
		return err
	}
	photo.UserID = tx.Actor.UserID
	return tx.Insert(photo)
}

func requireOwner(tx *database.Tx, ownerType api.PhotoOwnerType, ownerID string) error {
	return syncengine.RequireReference(tx, ownerTables[ownerType], ownerID, "owner_id")
}

func validateChecklistItem(tx *database.Tx, photo *model.Photo) error {
	if photo.ChecklistItemID == nil {
		return nil
	}
	isOnOwner, err := tx.Exists("checklist_items", "id = ? AND task_id = ?", *photo.ChecklistItemID, photo.OwnerID)
	if err == nil && (!isOnOwner || photo.OwnerType != api.PhotoOwnerTypeTask) {
		return apperror.NewValidation("checklist_item_id", "is not an item of the task that owns the photo")
	}
	return err
}

// findProjectID returns nil for a ticket's photo, which the technicians of the ticket's project must not read.
func findProjectID(tx *database.Tx, photo *model.Photo) (*string, error) {
	switch photo.OwnerType {
	case api.PhotoOwnerTypeProject:
		return new(photo.OwnerID), nil
	case api.PhotoOwnerTypeTask:
		task, err := database.Get[*model.Task](tx, photo.OwnerID)
		if err != nil {
			return nil, err
		}
		return &task.ProjectID, nil
	default:
		return nil, nil
	}
}

// newOwnerObserver returns an observer that deletes the photos of a deleted row of type T.
func newOwnerObserver[T model.Row](ownerType api.PhotoOwnerType) database.Observer {
	return database.NewObserver(func(tx *database.Tx, previous, owner T) error {
		if !model.IsNil(owner) {
			return nil
		}
		return database.DeleteAll[*model.Photo](tx, "owner_type = ? AND owner_id = ?", ownerType, previous.GetBase().ID)
	})
}

// unlinkChecklistItem keeps the photos of a deleted checklist item on their task.
func unlinkChecklistItem(photo *model.Photo, _ string) { photo.ChecklistItemID = nil }
