package model

import (
	"github.com/shopspring/decimal"

	"sunwright/server/api"
)

// ChecklistItem is one step of a task's checklist, with its answer.
type ChecklistItem struct {
	Base
	TaskID     string            `json:"task_id"`
	ProjectID  string            `json:"project_id"`
	SortIndex  int               `json:"sort_index"`
	Label      string            `json:"label"`
	Kind       api.ChecklistKind `json:"kind"`
	Required   bool              `json:"required"`
	Unit       *string           `json:"unit"`
	MinValue   *decimal.Decimal  `json:"min_value"`
	MaxValue   *decimal.Decimal  `json:"max_value"`
	Answer     *string           `json:"answer" gorm:"serializer:encrypted"`
	SkipReason *string           `json:"skip_reason"`
	AnsweredBy *string           `json:"answered_by"`
}

// TableName implements Row.
func (*ChecklistItem) TableName() string { return "checklist_items" }

// PartitionID implements PartitionedRow.
func (c *ChecklistItem) PartitionID() string { return c.ProjectID }

// The answers of check and pass_fail items.
const (
	AnswerChecked = "true"
	AnswerPass    = "pass"
	AnswerFail    = "fail"
)

// IsFailed reports whether the item, which may be nil, is a pass_fail item with the answer fail.
func (c *ChecklistItem) IsFailed() bool {
	return c != nil && c.Kind == api.ChecklistKindPassFail && c.Answer != nil && *c.Answer == AnswerFail
}

// IsRangeInverted reports whether both bounds of a checklist item are set and maxValue is less than minValue.
func IsRangeInverted(minValue, maxValue *decimal.Decimal) bool {
	return minValue != nil && maxValue != nil && maxValue.LessThan(*minValue)
}
