package model

// TicketComment is a comment on a ticket.
type TicketComment struct {
	Base
	TicketID string `json:"ticket_id"`
	AuthorID string `json:"author_id"`
	Body     string `json:"body"`
}

// TableName implements Row.
func (*TicketComment) TableName() string { return "ticket_comments" }
