package model

import (
	"time"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
)

// StockMovement is an append-only change of an item's quantity or value.
type StockMovement struct {
	Base
	ItemID          string           `json:"item_id"`
	Type            api.MovementType `json:"type"`
	Direction       *api.Direction   `json:"direction"`
	Qty             decimal.Decimal  `json:"qty"`
	ProjectID       *string          `json:"project_id"`
	PurchaseOrderID *string          `json:"purchase_order_id"`
	Note            *string          `json:"note"`
	At              time.Time        `json:"at"`
	UnitCost        decimal.Decimal  `json:"unit_cost"`
	ValueDelta      Money            `json:"value_delta"`
	UserID          string           `json:"user_id"`
	PostedOn        Date             `json:"posted_on"`
	IsAutomatic     bool             `json:"is_automatic"`
	SequenceNumber  int              `json:"sequence_number"`
}

// TableName implements Row.
func (*StockMovement) TableName() string { return "stock_movements" }
