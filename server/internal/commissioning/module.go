// Package commissioning holds the business rules of installed equipment and string tests.
package commissioning

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{equipmentRules, stringTestRules},
	Observers: []database.Observer{
		database.NewCascadeObserver[*model.Project, *model.StringTest]("project_id"),
		database.NewObserver(rejectInstalledItemDelete),
		database.NewObserver(fillMissingWarranties),
	},
}
