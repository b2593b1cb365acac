package model

import (
	"github.com/shopspring/decimal"
)

// ProjectMaterial is one item's allocation to one project. Its ID is the UUIDv5 of its natural
// key.
type ProjectMaterial struct {
	Base
	ProjectID    string          `json:"project_id"`
	ItemID       string          `json:"item_id"`
	AllocatedQty decimal.Decimal `json:"allocated_qty"`
	IssuedQty    decimal.Decimal `json:"issued_qty"`
	UsedQty      decimal.Decimal `json:"used_qty"`
	AutomaticQty decimal.Decimal `json:"automatic_qty"`
}

// TableName implements Row.
func (*ProjectMaterial) TableName() string { return "project_materials" }
