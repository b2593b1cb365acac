package model

import (
	"sunwright/server/api"
)

// Ticket is a customer's support request.
type Ticket struct {
	Base
	CustomerID  string             `json:"customer_id"`
	ProjectID   *string            `json:"project_id"`
	Subject     string             `json:"subject"`
	Description *string            `json:"description"`
	Priority    api.TicketPriority `json:"priority"`
	Status      api.TicketStatus   `json:"status"`
	AssigneeID  *string            `json:"assignee_id"`
}

// TableName implements Row.
func (*Ticket) TableName() string { return "tickets" }
