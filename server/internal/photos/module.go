// Package photos holds the business rules of photo rows, and stores their images encrypted.
package photos

import (
	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{photoRules},
	Observers: []database.Observer{
		newOwnerObserver[*model.Task](api.PhotoOwnerTypeTask),
		newOwnerObserver[*model.Ticket](api.PhotoOwnerTypeTicket),
		newOwnerObserver[*model.Project](api.PhotoOwnerTypeProject),
		database.NewUnlinkObserver[*model.ChecklistItem]("checklist_item_id = ?", unlinkChecklistItem),
		database.NewObserver(enqueueObjectDeletion),
	},
}
