// Package inventory holds the business rules of items, stock movements, purchase orders and project materials.
package inventory

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables:    []syncengine.Table{itemRules, movementRules, orderRules, materialRules, usageRules, correctionRules},
	Observers: []database.Observer{database.NewCascadeObserver[*model.Project, *model.ProjectMaterial]("project_id")},
}
