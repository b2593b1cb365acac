package model

import (
	"time"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
)

// Item is a catalog entry: a stocked part, or labour or a fee.
type Item struct {
	Base
	SKU            string           `json:"sku"`
	Name           string           `json:"name"`
	Category       api.ItemCategory `json:"category"`
	Unit           string           `json:"unit"`
	UnitCost       decimal.Decimal  `json:"unit_cost"`
	SalePrice      *decimal.Decimal `json:"sale_price"`
	OnHand         decimal.Decimal  `json:"on_hand"`
	ReorderLevel   decimal.Decimal  `json:"reorder_level"`
	ReorderQty     decimal.Decimal  `json:"reorder_qty"`
	IsStocked      bool             `json:"is_stocked"`
	Supplier       *string          `json:"supplier"`
	WarrantyMonths *int             `json:"warranty_months"`
	ArchivedAt     *time.Time       `json:"archived_at"`
}

// TableName implements Row.
func (*Item) TableName() string { return "items" }
