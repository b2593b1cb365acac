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
