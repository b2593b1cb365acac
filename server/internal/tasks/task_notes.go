package tasks

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var taskNoteRules = syncengine.Rules[*model.TaskNote]{Insert: insertTaskNote}

func insertTaskNote(tx *database.Tx, note *model.TaskNote) (err error) {
	if note.ProjectID, err = getProjectID(tx, note.TaskID); err != nil {
		return err
	}
	note.AuthorID = tx.Actor.UserID
	return tx.Insert(note)
}
