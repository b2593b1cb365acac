package model

import (
	"github.com/shopspring/decimal"

	"sunwright/server/api"
)

// PurchaseOrder is an order of items from one supplier.
type PurchaseOrder struct {
	Base
	Number       *string                 `json:"number"`
	Supplier     string                  `json:"supplier"`
	Status       api.PurchaseOrderStatus `json:"status"`
	Lines        []OrderLine             `json:"lines" gorm:"serializer:json"`
	ExpectedDate *Date                   `json:"expected_date"`
	TaxRate      *decimal.Decimal        `json:"tax_rate"`
	TaxAmount    *Money                  `json:"tax_amount"`
}

// TableName implements Row.
func (*PurchaseOrder) TableName() string { return "purchase_orders" }

// OrderLine is a line of a purchase order.
type OrderLine struct {
	ItemID      string          `json:"item_id"`
	Qty         decimal.Decimal `json:"qty"`
	UnitCost    decimal.Decimal `json:"unit_cost"`
	ReceivedQty decimal.Decimal `json:"received_qty"`
}

// ConvertToSalesLines returns the order's lines as SalesLines without Desc, so that CalculateTotals applies to them.
func (o *PurchaseOrder) ConvertToSalesLines() []SalesLine {
	lines := make([]SalesLine, len(o.Lines))
	for index, line := range o.Lines {
		lines[index] = SalesLine{Qty: line.Qty, Price: line.UnitCost, ItemID: &line.ItemID}
	}
	return lines
}
