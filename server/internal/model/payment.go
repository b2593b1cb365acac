package model

import (
	"sunwright/server/api"
)

// Payment is money received against an invoice.
type Payment struct {
	Base
	InvoiceID string            `json:"invoice_id"`
	Amount    Money             `json:"amount"`
	Date      Date              `json:"date"`
	Method    api.PaymentMethod `json:"method"`
	Reference *string           `json:"reference"`
}

// TableName implements Row.
func (*Payment) TableName() string { return "payments" }
