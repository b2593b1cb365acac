package tasks

import (
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var checkInRules = syncengine.Rules[*model.CheckIn]{Insert: insertCheckIn}

func insertCheckIn(tx *database.Tx, checkIn *model.CheckIn) (err error) {
	if (checkIn.Lat == nil) != (checkIn.Lng == nil) {
		return apperror.NewValidation("lat", "and lng must both be set or both be null")
	}
	if checkIn.ProjectID, err = getProjectID(tx, checkIn.TaskID); err != nil {
		return err
	}
	checkIn.UserID = tx.Actor.UserID
	return tx.Insert(checkIn)
}
