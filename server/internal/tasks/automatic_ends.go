package tasks

import (
	"time"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// endTaskTimeEntries ends the timers that a task's completion, cancellation or change of members leaves running.
func endTaskTimeEntries(tx *database.Tx, previous, task *model.Task) error {
	if previous == nil || task == nil || task.IsOpen() && len(task.RemovalTimes) == 0 {
		return nil
	}
	entries, err := database.List[*model.TimeEntry](tx, "task_id = ? AND (ended_at IS NULL OR is_end_automatic)", task.ID)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		endedAt := findEarliest(entry.EndedAt, findCutoffTime(task, entry.UserID))
		if endedAt == nil {
			continue
		}
		if err := tx.Modify(entry, func() { setAutomaticEnd(entry, *endedAt) }); err != nil {
			return err
		}
	}
	return nil
}

// constrainOpenEntry ends an entry that arrives open after its task's cutoff or the user's next entry is stored.
func constrainOpenEntry(tx *database.Tx, entry *model.TimeEntry, nextStart *time.Time) error {
	task, err := database.Get[*model.Task](tx, entry.TaskID)
	if err != nil {
		return err
	}
	entry.LabourCost = model.Money{}
	if endedAt := findEarliest(nextStart, findCutoffTime(task, entry.UserID)); endedAt != nil {
		setAutomaticEnd(entry, *endedAt)
	}
	return nil
}

// findCutoffTime returns when task was completed, cancelled or taken from the user, or nil if they can still work on it.
func findCutoffTime(task *model.Task, userID string) *time.Time {
	closedAt := findEarliest(task.CompletedAt, task.CancelledAt)
	if removedAt, wasRemoved := task.RemovalTimes[userID]; wasRemoved {
		return findEarliest(closedAt, &removedAt)
	}
	return closedAt
}

// setAutomaticEnd sets an end that the user's own end replaces without a conflict.
func setAutomaticEnd(entry *model.TimeEntry, endedAt time.Time) {
	setEnd(entry, endedAt)
	entry.IsEndAutomatic = true
	delete(entry.EditTimes.ByField, "ended_at")
}
