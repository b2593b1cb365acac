package notifications

import (
	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

func notifyTicketAssignee(tx *database.Tx, previous, ticket *model.Ticket) error {
	if ticket == nil || ticket.AssigneeID == nil || (previous != nil && model.HasEqualField(previous, ticket, "assignee_id")) {
		return nil
	}
	customer, err := database.Get[*model.Customer](tx, ticket.CustomerID)
	if err != nil {
		return err
	}
	return notifyUsers(tx, []string{*ticket.AssigneeID}, event{
		kind: api.NotificationKindTicketAssigned, record: ticket,
		parameters: parameters{"subject": ticket.Subject, "customer": customer.Name},
	})
}

func notifyTicketComment(tx *database.Tx, previous, comment *model.TicketComment) error {
	if previous != nil {
		return nil
	}
	ticket, err := database.Get[*model.Ticket](tx, comment.TicketID)
	if err != nil || ticket.AssigneeID == nil {
		return err
	}
	author, err := database.Get[*model.User](tx, comment.AuthorID)
	if err != nil {
		return err
	}
	return notifyUsers(tx, []string{*ticket.AssigneeID}, event{
		kind: api.NotificationKindTicketCommented, record: ticket,
		parameters: parameters{"subject": ticket.Subject, "author": author.Name},
	})
}
