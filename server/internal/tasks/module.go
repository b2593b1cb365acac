// Package tasks holds the business rules of tasks and the field work recorded on them.
package tasks

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{taskRules, timeEntryRules, checkInRules, taskNoteRules, checklistItemRules},
	Observers: []database.Observer{
		database.NewObserver(cancelProjectTasks),
		database.NewObserver(deleteProjectTasks),
		database.NewObserver(endTaskTimeEntries),
		database.NewObserver(answerPhotoItem),
		database.NewObserver(replaceDeletedPhotoAnswer),
	},
}
