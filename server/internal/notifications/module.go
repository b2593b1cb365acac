// Package notifications holds the business rules of notifications and the daily digest.
package notifications

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{notificationRules},
	Observers: []database.Observer{
		database.NewObserver(notifyTaskMembers),
		database.NewObserver(notifyProgress),
		database.NewObserver(notifyProjectOverrun),
		database.NewObserver(notifyExpenseOverrun),
		database.NewObserver(notifyFailedStringTest),
		database.NewObserver(notifyFailedInspection),
		database.NewObserver(notifyLowStock),
		database.NewObserver(notifyWonQuote),
		database.NewObserver(notifyDraftedMilestone),
		database.NewObserver(notifyTicketAssignee),
		database.NewObserver(notifyTicketComment),
		database.NewObserver(notifyLeaveStatus),

		database.NewObserver(deleteWithRecord[*model.Task]),
		database.NewObserver(deleteWithRecord[*model.Project]),
		database.NewObserver(deleteWithRecord[*model.Item]),
		database.NewObserver(deleteWithRecord[*model.Quote]),
		database.NewObserver(deleteWithRecord[*model.Invoice]),
		database.NewObserver(deleteWithRecord[*model.Ticket]),
		database.NewObserver(deleteWithRecord[*model.LeaveRequest]),
		database.NewObserver(deleteForFormerMembers),
		database.NewObserver(deleteAfterRoleChange),
	},
}
