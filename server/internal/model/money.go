package model

import "github.com/shopspring/decimal"

const moneyScale = 2

// Money is an exact amount that always prints with two decimals.
type Money struct{ decimal.Decimal }

// NewMoney rounds value to two decimals, half away from zero.
func NewMoney(value decimal.Decimal) Money { return Money{value.Round(moneyScale)} }

// Plus returns m + other.
func (m Money) Plus(other Money) Money { return Money{m.Add(other.Decimal)} }

// Minus returns m - other.
func (m Money) Minus(other Money) Money { return Money{m.Sub(other.Decimal)} }

// TakePercent returns percent % of m, rounded.
func (m Money) TakePercent(percent decimal.Decimal) Money { return NewMoney(m.Mul(percent).Shift(-2)) }

func (m Money) String() string { return m.StringFixed(moneyScale) }

// MarshalJSON encodes the amount as a string.
func (m Money) MarshalJSON() ([]byte, error) { return []byte(`"` + m.String() + `"`), nil }
