package commissioning

import (
	"maps"
	"slices"
	"time"

	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
)

// offlineGracePeriod is how long a task counts as open after another user closed it.
// It covers the rest of a working day on a device that has not yet pulled that change.
const offlineGracePeriod = 24 * time.Hour

// requireOpenTask returns a forbidden error if the actor writes table only as a field user and had no open
// task in the project at the change's time. Tasks from which they were removed count too.
func requireOpenTask(tx *database.Tx, table, projectID string) error {
	if policy.GetGrant(tx.Actor.Role, table).Insert == policy.AllRows {
		return nil
	}
	tasks, err := database.List[*model.Task](tx, "id IN (?)",
		tx.Query("task_members").Select("task_id").Where("project_id = ? AND user_id = ?", projectID, tx.Actor.UserID))
	if err != nil || slices.ContainsFunc(tasks, (*model.Task).IsOpen) {
		return err
	}
	project, err := database.Get[*model.Project](tx, projectID)
	if err != nil {
		return err
	}
	for _, task := range tasks {
		deadline := getClosingTime(task, project)
		if !isLastEditor(task, tx.Actor.UserID) {
			deadline = deadline.Add(offlineGracePeriod)
		}
		if !tx.Change.Time.After(deadline) {
			return nil
		}
	}
	return apperror.NewForbidden()
}

// getClosingTime returns when task was completed, cancelled, or cancelled with its project.
func getClosingTime(task *model.Task, project *model.Project) time.Time {
	for _, editTimes := range []model.EditTimes{task.EditTimes, project.EditTimes} {
		if closedAt, isEdited := editTimes.GetFieldTime("status"); isEdited {
			return closedAt
		}
	}
	return task.UpdatedAt
}

// isLastEditor reports whether userID made the latest edit of task. A field user edits only its status.
func isLastEditor(task *model.Task, userID string) bool {
	editedAt, hasEdited := task.EditTimes.ByUser[userID]
	return hasEdited && editedAt == slices.Max(slices.Collect(maps.Values(task.EditTimes.ByUser)))
}
