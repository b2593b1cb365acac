package tasks

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/projects"
	"sunwright/server/internal/syncengine"
)

var taskRules = syncengine.Rules[*model.Task]{
	Insert:    insertTask,
	Update:    updateTask,
	Delete:    deleteTask,
	Resolvers: map[string]syncengine.Resolver[*model.Task]{"status": resolveStatus},
}

func insertTask(tx *database.Tx, task *model.Task) error {
	if task.Status != api.TaskStatusTodo {
		return apperror.New(api.ErrorCodeInvalidTransition, "A new task must have the status todo").WithField("status")
	}
	if err := validateNewMembers(tx, nil, task); err != nil {
		return err
	}
	project, err := database.Get[*model.Project](tx, task.ProjectID)
	if err != nil {
		return err
	}
	if err := validateTicket(tx, task, project); err != nil {
		return err
	}
	if task.Site == nil {
		task.Site = project.SiteAddress
	}
	return tx.Insert(task)
}

func updateTask(tx *database.Tx, previous, task *model.Task) error {
	if err := validateNewMembers(tx, previous, task); err != nil {
		return err
	}
	recordMemberRemovals(previous, task, tx.Change.Time)
	if task.Status == previous.Status {
		return tx.Update(previous, task)
	}
	if task.Status == api.TaskStatusDone {
		if err := requireCompleteChecklist(tx, task.ID); err != nil {
			return err
		}
	}
	recordStatusTimes(previous, task, tx.Change.Time)
	return tx.Update(previous, task)
}

func deleteTask(tx *database.Tx, task *model.Task) error {
	isInUse, err := projects.HasFieldWork(tx, "id", task.ID)
	if err != nil {
		return err
	}
	if isInUse {
		return apperror.New(api.ErrorCodeTaskInUse, "The task has field work; cancel it instead")
	}
	return tx.Delete(task)
}

// validateTicket requires a service task to be on its ticket's project or, if the ticket has none,
// on a project of the ticket's customer.
func validateTicket(tx *database.Tx, task *model.Task, project *model.Project) error {
	if task.TicketID == nil {
		return nil
	}
	isMatch, err := tx.Exists("tickets", "id = ? AND (project_id = ? OR project_id IS NULL AND customer_id = ?)",
		*task.TicketID, project.ID, project.CustomerID)
	if err == nil && !isMatch {
		return apperror.NewValidation("ticket_id", "names a ticket of another project or customer")
	}
	return err
}

func getProjectID(tx *database.Tx, taskID string) (projectID string, err error) {
	err = tx.Query("tasks").Select("project_id").Where("id = ?", taskID).Scan(&projectID).Error
	return projectID, err
}
