package projects

import (
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var projectRules = syncengine.Rules[*model.Project]{
	Insert: syncengine.InsertRow[*model.Project],
	Update: syncengine.UpdateRow[*model.Project],
	Delete: syncengine.DeleteRow[*model.Project],
}
