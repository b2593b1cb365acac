package tasks

import (
	"slices"
	"time"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

var errInvalidAssignee = apperror.New(api.ErrorCodeInvalidAssignee, "A deactivated or hr user cannot be assigned a task")

// validateNewMembers checks only the users whom the change adds, so that a task stays editable after one
// of its members is deactivated. previous is nil for an insert.
func validateNewMembers(tx *database.Tx, previous, task *model.Task) error {
	addedIDs := model.SubtractMembers(task, previous)
	if len(addedIDs) == 0 {
		return nil
	}
	user, err := database.Find[*model.User](tx, "id IN ? AND (NOT active OR role = ?)", addedIDs, api.RoleHr)
	if err != nil || user == nil {
		return err
	}
	if slices.Contains(task.CrewIDs, user.ID) {
		return errInvalidAssignee.WithField("crew_ids")
	}
	return errInvalidAssignee.WithField("assignee_id")
}

func recordMemberRemovals(previous, task *model.Task, changeTime time.Time) {
	for _, userID := range model.SubtractMembers(previous, task) {
		task.RemovalTimes[userID] = changeTime
	}
	for _, userID := range task.MemberIDs() {
		delete(task.RemovalTimes, userID)
	}
}
