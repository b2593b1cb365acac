package model

import (
	"github.com/shopspring/decimal"
)

// ReceiptCorrection is the right quantity and unit cost of a mistyped receipt.
type ReceiptCorrection struct {
	Base
	StockMovementID string          `json:"stock_movement_id"`
	Qty             decimal.Decimal `json:"qty"`
	UnitCost        decimal.Decimal `json:"unit_cost"`
}

// TableName implements Row.
func (*ReceiptCorrection) TableName() string { return "receipt_corrections" }
