package tasks

import (
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var taskRules = syncengine.Rules[*model.Task]{
	Insert: syncengine.InsertRow[*model.Task],
	Update: syncengine.UpdateRow[*model.Task],
	Delete: syncengine.DeleteRow[*model.Task],
}
