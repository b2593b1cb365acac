package crm

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// requireNoServiceTask keeps a ticket on the project of its service tasks, cancelled ones aside.
func requireNoServiceTask(tx *database.Tx, ticket *model.Ticket) error {
	hasServiceTask, err := tx.Exists("tasks", "ticket_id = ? AND status <> ?", ticket.ID, api.TaskStatusCancelled)
	if err == nil && hasServiceTask {
		return apperror.New(api.ErrorCodeNotEditable, "The project cannot change once a site visit is booked").
			WithField("project_id")
	}
	return err
}

// linkTicketToProject gives a ticket the project of its new service task. A project manager, who books
// site visits, may not edit the ticket.
func linkTicketToProject(tx *database.Tx, previous, task *model.Task) error {
	if previous != nil || task.TicketID == nil {
		return nil
	}
	ticket, err := database.Find[*model.Ticket](tx, "id = ? AND project_id IS NULL", *task.TicketID)
	if err != nil || ticket == nil {
		return err
	}
	return tx.Modify(ticket, func() { ticket.ProjectID = &task.ProjectID })
}
