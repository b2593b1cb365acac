package tasks

import (
	"fmt"
	"time"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
)

// resolveStatus validates a transition against the status that its author saw, because crew members
// work offline on the same task, and then decides whether it replaces the stored status.
func resolveStatus(tx *database.Tx, base, stored, proposed *model.Task) (wins bool, err error) {
	kind := classifyTransition(base.Status, proposed.Status)
	if kind == transitionInvalid {
		message := fmt.Sprintf("A task cannot go from %s to %s", base.Status, proposed.Status)
		return false, apperror.New(api.ErrorCodeInvalidTransition, message).WithField("status")
	}
	if kind != transitionWork && policy.GetGrant(tx.Actor.Role, "tasks").Update != policy.AllRows {
		return false, apperror.NewForbidden().WithField("status")
	}
	if isSuperseded(kind, stored, proposed.Status, tx.Change.Time) {
		return false, nil
	}
	return mergeStatus(base.Status, stored.Status, proposed.Status) == proposed.Status, nil
}

// isSuperseded reports whether a transition made at changeTime loses to a later one that is already stored.
func isSuperseded(kind transitionKind, stored *model.Task, proposed api.TaskStatus, changeTime time.Time) bool {
	if stored.ReopenedAt != nil && changeTime.Before(*stored.ReopenedAt) {
		return true
	}
	storedTime, isSetByUser := stored.EditTimes.GetFieldTime("status")
	if !isSetByUser || !changeTime.Before(storedTime) {
		return false
	}
	if kind == transitionReopen {
		return stored.Status == api.TaskStatusDone
	}
	return statusPrecedence[proposed] == statusPrecedence[stored.Status]
}

// recordStatusTimes sets the timestamps of task, whose status differs from previous's.
func recordStatusTimes(previous, task *model.Task, changeTime time.Time) {
	task.CompletedAt, task.CancelledAt = nil, nil
	switch {
	case task.Status == api.TaskStatusDone:
		task.CompletedAt = &changeTime
	case task.Status == api.TaskStatusCancelled:
		task.CancelledAt = &changeTime
	case !previous.IsOpen():
		task.ReopenedAt = &changeTime
	}
	// Done arrives without started_at when its author's Start lost to a cancellation.
	if task.StartedAt == nil && (task.Status == api.TaskStatusInProgress || task.Status == api.TaskStatusDone) {
		task.StartedAt = &changeTime
	}
}
