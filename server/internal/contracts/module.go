// Package contracts holds the business rules of milestones, and what a won quote adds to its project.
package contracts

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{milestoneRules},
	Observers: []database.Observer{
		database.NewObserver(convertQuote),
		database.NewObserver(applyWonVariation),
		database.NewObserver(draftReachedMilestones),
		database.NewObserver(unlinkRemovedInvoice),
		database.NewCascadeObserver[*model.Project, *model.Milestone]("project_id"),
	},
}
