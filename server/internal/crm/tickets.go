package crm

import (
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var ticketRules = syncengine.Rules[*model.Ticket]{
	Insert: insertTicket,
	Update: updateTicket,
	Delete: syncengine.DeleteRow[*model.Ticket],
}

// ticketTransitions move a ticket forward one step at a time, or reopen a resolved or closed one.
var ticketTransitions = map[api.TicketStatus][]api.TicketStatus{
	api.TicketStatusOpen:       {api.TicketStatusInProgress},
	api.TicketStatusInProgress: {api.TicketStatusResolved},
	api.TicketStatusResolved:   {api.TicketStatusOpen, api.TicketStatusClosed},
	api.TicketStatusClosed:     {api.TicketStatusOpen},
}

var assigneeRoles = []api.Role{api.RoleAdmin, api.RoleSales, api.RoleProjectManager}

func insertTicket(tx *database.Tx, ticket *model.Ticket) error {
	if ticket.Status != api.TicketStatusOpen {
		return apperror.New(api.ErrorCodeInvalidTransition, "A new ticket must be open").WithField("status")
	}
	if err := validateTicketReferences(tx, ticket); err != nil {
		return err
	}
	return tx.Insert(ticket)
}

func updateTicket(tx *database.Tx, previous, ticket *model.Ticket) error {
	if ticket.Status != previous.Status && !slices.Contains(ticketTransitions[previous.Status], ticket.Status) {
		return apperror.New(api.ErrorCodeInvalidTransition, "A ticket moves forward one step at a time").WithField("status")
	}
	if !model.HasEqualField(previous, ticket, "project_id") {
		if err := requireNoSiteVisit(tx, ticket); err != nil {
			return err
		}
	}
	if err := validateTicketReferences(tx, ticket); err != nil {
		return err
	}
	return tx.Update(previous, ticket)
}

// validateTicketReferences checks only the references that the change sets, so that a ticket
// stays editable after its assignee is deactivated.
func validateTicketReferences(tx *database.Tx, ticket *model.Ticket) error {
	if ticket.ProjectID != nil && slices.Contains(tx.Change.Fields, "project_id") {
		if err := requireProjectOfCustomer(tx, *ticket.ProjectID, ticket.CustomerID); err != nil {
			return err
		}
	}
	if ticket.AssigneeID != nil && slices.Contains(tx.Change.Fields, "assignee_id") {
		return requireAssignableUser(tx, *ticket.AssigneeID)
	}
	return nil
}

func requireProjectOfCustomer(tx *database.Tx, projectID, customerID string) error {
	isOfCustomer, err := tx.Exists("projects", "id = ? AND customer_id = ?", projectID, customerID)
	if err == nil && !isOfCustomer {
		return apperror.NewValidation("project_id", "must be a project of the ticket's customer")
	}
	return err
}

func requireAssignableUser(tx *database.Tx, userID string) error {
	isAssignable, err := tx.Exists("users", "id = ? AND active AND role IN ?", userID, assigneeRoles)
	if err == nil && !isAssignable {
		return apperror.New(api.ErrorCodeInvalidAssignee, "The assignee must be an active admin, sales user or project manager").
			WithField("assignee_id")
	}
	return err
}

// requireNoSiteVisit keeps a ticket on the project of its service tasks, cancelled ones aside.
func requireNoSiteVisit(tx *database.Tx, ticket *model.Ticket) error {
	hasSiteVisit, err := tx.Exists("tasks", "ticket_id = ? AND status <> ?", ticket.ID, api.TaskStatusCancelled)
	if err == nil && hasSiteVisit {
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

func deleteTicketsOfCustomer(tx *database.Tx, previous, customer *model.Customer) error {
	if customer != nil {
		return nil
	}
	return database.DeleteAll[*model.Ticket](tx, "customer_id = ?", previous.ID)
}
