package model

// CreditNote is a dated reduction of an issued invoice.
type CreditNote struct {
	Base
	InvoiceID string  `json:"invoice_id"`
	Number    *string `json:"number"`
	Date      Date    `json:"date"`
	Subtotal  Money   `json:"subtotal"`
	Reason    *string `json:"reason"`
	Tax       Money   `json:"tax"`
	Total     Money   `json:"total"`
}

// TableName implements Row.
func (*CreditNote) TableName() string { return "credit_notes" }
