// Package projects holds the business rules of projects and their templates.
package projects

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{projectRules, templateRules},
	Observers: []database.Observer{
		database.NewObserver(updateProgress),
		database.NewObserver(updateLabourCost),
		database.NewObserver(updateMaterialCost),
		database.NewObserver(insertBuiltInTemplates),
	},
}
