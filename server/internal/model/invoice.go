package model

import (
	"github.com/shopspring/decimal"

	"sunwright/server/api"
)

// Invoice is a bill to a customer.
type Invoice struct {
	Base
	CustomerID     string            `json:"customer_id"`
	ProjectID      *string           `json:"project_id"`
	Number         *string           `json:"number"`
	OpeningNumber  *string           `json:"opening_number"`
	Status         api.InvoiceStatus `json:"status"`
	Lines          []SalesLine       `json:"lines" gorm:"serializer:json"`
	TaxRate        decimal.Decimal   `json:"tax_rate"`
	IssueDate      *Date             `json:"issue_date"`
	DueDate        *Date             `json:"due_date"`
	BillToName     *string           `json:"bill_to_name"`
	BillingAddress *string           `json:"billing_address" gorm:"serializer:encrypted"`
	Subtotal       Money             `json:"subtotal"`
	Tax            Money             `json:"tax"`
	Total          Money             `json:"total"`
	Paid           Money             `json:"paid"`
	Credited       Money             `json:"credited"`
	Refunded       Money             `json:"refunded"`
}

// TableName implements Row.
func (*Invoice) TableName() string { return "invoices" }

// Balance returns what the customer still owes. It is negative when a refund is due.
func (i *Invoice) Balance() Money { return i.Total.Minus(i.Credited).Minus(i.Paid).Plus(i.Refunded) }
