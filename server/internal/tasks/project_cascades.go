package tasks

import (
	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

func cancelProjectTasks(tx *database.Tx, previous, project *model.Project) error {
	if previous == nil || project == nil || previous.Status == project.Status || project.Status != api.ProjectStatusCancelled {
		return nil
	}
	openTasks, err := database.List[*model.Task](tx, "project_id = ? AND "+model.IsOpenTaskCondition, project.ID)
	if err != nil {
		return err
	}
	for _, task := range openTasks {
		err := tx.Modify(task, func() { task.Status, task.CancelledAt = api.TaskStatusCancelled, new(tx.Change.Time) })
		if err != nil {
			return err
		}
	}
	return nil
}
