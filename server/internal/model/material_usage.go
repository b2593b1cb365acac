package model

import (
	"github.com/shopspring/decimal"
)

// MaterialUsage is a quantity of an item used on a task.
type MaterialUsage struct {
	Base
	TaskID    string          `json:"task_id"`
	ProjectID string          `json:"project_id"`
	ItemID    string          `json:"item_id"`
	Qty       decimal.Decimal `json:"qty"`
	UserID    string          `json:"user_id"`
}

// TableName implements Row.
func (*MaterialUsage) TableName() string { return "material_usages" }

// PartitionID implements PartitionedRow.
func (m *MaterialUsage) PartitionID() string { return m.ProjectID }
