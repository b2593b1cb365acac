package model

import (
	"time"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
)

// Customer is a lead or a customer, with one site.
type Customer struct {
	Base
	Type           api.CustomerType `json:"type"`
	Name           string           `json:"name"`
	Phone          *string          `json:"phone" gorm:"serializer:encrypted"`
	Email          *string          `json:"email" gorm:"serializer:encrypted"`
	SiteAddress    *string          `json:"site_address" gorm:"serializer:encrypted"`
	BillingAddress *string          `json:"billing_address" gorm:"serializer:encrypted"`
	RoofType       *string          `json:"roof_type"`
	MonthlyKwh     *decimal.Decimal `json:"monthly_kwh"`
	CreatedBy      string           `json:"created_by"`
	ArchivedAt     *time.Time       `json:"archived_at"`
}

// TableName implements Row.
func (*Customer) TableName() string { return "customers" }
