// Package crm holds the business rules of customers and their tickets.
package crm

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{customerRules, ticketRules, commentRules},
	Observers: []database.Observer{
		database.NewObserver(promoteLeadOfWonQuote),
		database.NewObserver(promoteLeadOfProject),
		database.NewObserver(linkTicketToProject),
		database.NewCascadeObserver[*model.Customer, *model.Ticket]("customer_id"),
		database.NewCascadeObserver[*model.Ticket, *model.TicketComment]("ticket_id"),
	},
}
