package commissioning

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var stringTestRules = syncengine.Rules[*model.StringTest]{
	Insert: insertStringTest,
	Update: syncengine.UpdateRow[*model.StringTest],
	Delete: syncengine.DeleteRow[*model.StringTest],
}

func insertStringTest(tx *database.Tx, test *model.StringTest) error {
	if err := requireOpenTask(tx, test.TableName(), test.ProjectID); err != nil {
		return err
	}
	test.UserID = tx.Actor.UserID
	return tx.Insert(test)
}
