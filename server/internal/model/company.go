package model

import (
	"github.com/shopspring/decimal"
)

// Company is a business. Its row ID is the company ID of all its other rows.
type Company struct {
	Base
	Name                string          `json:"name"`
	Currency            string          `json:"currency"`
	TaxRate             decimal.Decimal `json:"tax_rate"`
	TimeZone            string          `json:"time_zone"`
	Address             *string         `json:"address" gorm:"serializer:encrypted"`
	TaxID               *string         `json:"tax_id"`
	PaymentInstructions *string         `json:"payment_instructions"`
	PaymentTermsDays    int             `json:"payment_terms_days"`
	LabourRate          decimal.Decimal `json:"labour_rate"`
	BooksLockedThrough  *Date           `json:"books_locked_through"`
	NextInvoiceNumber   int             `json:"next_invoice_number"`
}

// TableName implements Row.
func (*Company) TableName() string { return "companies" }
