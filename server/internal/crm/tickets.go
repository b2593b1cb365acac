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
		if err := requireNoServiceTask(tx, ticket); err != nil {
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
	if slices.Contains(tx.Change.Fields, "project_id") {
		if err := RequireProjectOfCustomer(tx, ticket.ProjectID, ticket.CustomerID); err != nil {
			return err
		}
	}
	if ticket.AssigneeID != nil && slices.Contains(tx.Change.Fields, "assignee_id") {
		return requireAssignableUser(tx, *ticket.AssigneeID)
	}
	return nil
}

func requireAssignableUser(tx *database.Tx, userID string) error {
	isAssignable, err := tx.Exists("users", "id = ? AND active AND role IN ?", userID, assigneeRoles)
	if err == nil && !isAssignable {
		return apperror.New(api.ErrorCodeInvalidAssignee, "The assignee must be an active admin, sales user or project manager").
			WithField("assignee_id")
	}
	return err
}
