package model

import "github.com/shopspring/decimal"

// SalesLine is a line of a quote or an invoice.
type SalesLine struct {
	Desc   string          `json:"desc"`
	Qty    decimal.Decimal `json:"qty"`
	Price  decimal.Decimal `json:"price"`
	ItemID *string         `json:"item_id"`
}

// Amount returns qty × price, rounded.
func (l SalesLine) Amount() Money { return NewMoney(l.Qty.Mul(l.Price)) }

// CalculateTotals adds the rounded line amounts and computes tax once, on the subtotal.
func CalculateTotals(lines []SalesLine, taxRate decimal.Decimal) (subtotal, tax, total Money) {
	for _, line := range lines {
		subtotal = subtotal.Plus(line.Amount())
	}
	tax = subtotal.TakePercent(taxRate)
	return subtotal, tax, subtotal.Plus(tax)
}

// HasItemLineCondition is the SQL condition on a quote, invoice or purchase order with a line of one item.
// Its argument is the item's ID.
// The subquery hides the value from the planner, which would test it against the column's statistics at every call.
const HasItemLineCondition = "lines @> (SELECT jsonb_build_array(jsonb_build_object('item_id', ?::text)))"

// UnlinkItem clears ItemID, in place, in the lines that hold itemID.
func UnlinkItem(lines []SalesLine, itemID string) {
	for index, line := range lines {
		if line.ItemID != nil && *line.ItemID == itemID {
			lines[index].ItemID = nil
		}
	}
}
