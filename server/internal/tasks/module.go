// Package tasks holds the business rules of tasks and the field work recorded on them.
package tasks

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{taskRules, timeEntryRules, checkInRules, taskNoteRules, checklistItemRules},
	Observers: []database.Observer{
		database.NewObserver(cancelProjectTasks),
		database.NewCascadeObserver[*model.Project, *model.Task]("project_id"),
		database.NewCascadeObserver[*model.Task, *model.ChecklistItem]("task_id"),
		database.NewObserver(endTaskTimeEntries),
		database.NewObserver(answerPhotoItem),
		database.NewObserver(replaceDeletedPhotoAnswer),
	},
}
