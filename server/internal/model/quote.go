package model

import (
	"time"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
)

// Quote is a priced offer. A quote with a project_id is a variation of that project.
type Quote struct {
	Base
	CustomerID      string           `json:"customer_id"`
	ProjectID       *string          `json:"project_id"`
	Number          *string          `json:"number"`
	Status          api.QuoteStatus  `json:"status"`
	SiteAddress     *string          `json:"site_address" gorm:"serializer:encrypted"`
	SystemKwp       *decimal.Decimal `json:"system_kwp"`
	PanelCount      *int             `json:"panel_count"`
	InverterModel   *string          `json:"inverter_model"`
	Lines           []SalesLine      `json:"lines" gorm:"serializer:json"`
	TaxRate         decimal.Decimal  `json:"tax_rate"`
	Subtotal        Money            `json:"subtotal"`
	Tax             Money            `json:"tax"`
	Total           Money            `json:"total"`
	SpecificYield   *decimal.Decimal `json:"specific_yield"`
	PricePerKwh     *decimal.Decimal `json:"price_per_kwh"`
	PaymentSchedule []Instalment     `json:"payment_schedule" gorm:"serializer:json"`
	ValidUntil      *Date            `json:"valid_until"`
	FollowUpDate    *Date            `json:"follow_up_date"`
	OwnerID         *string          `json:"owner_id"`
	LostReason      *string          `json:"lost_reason"`
	SignerName      *string          `json:"signer_name"`
	Signature       *string          `json:"signature" gorm:"serializer:encrypted"`
	DecidedAt       *time.Time       `json:"decided_at"`
}

// TableName implements Row.
func (*Quote) TableName() string { return "quotes" }

// Instalment is a step of a quote's payment schedule, with either Percent or Amount.
type Instalment struct {
	Label   string           `json:"label"`
	Percent *decimal.Decimal `json:"percent"`
	Amount  *Money           `json:"amount"`
	Stage   *api.Stage       `json:"stage"`
}

// IsWon reports whether the quote, which may be nil, has the status won.
func (q *Quote) IsWon() bool { return q != nil && q.Status == api.QuoteStatusWon }

// IsNewlyWon reports whether an observed write moved quote to won. Either row may be nil.
func IsNewlyWon(previous, quote *Quote) bool { return quote.IsWon() && !previous.IsWon() }
