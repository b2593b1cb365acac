package model

import (
	"sunwright/server/api"
)

// Refund is money paid back against an invoice. payment_id names a bounced payment.
type Refund struct {
	Base
	InvoiceID string            `json:"invoice_id"`
	PaymentID *string           `json:"payment_id"`
	Amount    Money             `json:"amount"`
	Date      Date              `json:"date"`
	Method    api.PaymentMethod `json:"method"`
}

// TableName implements Row.
func (*Refund) TableName() string { return "refunds" }
