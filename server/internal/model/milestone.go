package model

import (
	"sunwright/server/api"
)

// Milestone is a part of a project's contract, before tax, that is billed as one invoice.
type Milestone struct {
	Base
	ProjectID  string     `json:"project_id"`
	QuoteID    *string    `json:"quote_id"`
	SortIndex  int        `json:"sort_index"`
	Label      string     `json:"label"`
	Amount     Money      `json:"amount"`
	Stage      *api.Stage `json:"stage"`
	InvoiceID  *string    `json:"invoice_id"`
	WasDrafted bool       `json:"was_drafted"`
}

// TableName implements Row.
func (*Milestone) TableName() string { return "milestones" }
