package model

import (
	"github.com/shopspring/decimal"

	"sunwright/server/api"
)

// ProjectTemplate is a reusable task list for new projects.
type ProjectTemplate struct {
	Base
	Name  string         `json:"name"`
	Tasks []TemplateTask `json:"tasks" gorm:"serializer:json"`
}

// TableName implements Row.
func (*ProjectTemplate) TableName() string { return "project_templates" }

// TemplateTask is a task in a template.
type TemplateTask struct {
	Title         string                  `json:"title"`
	Stage         api.Stage               `json:"stage"`
	DueOffsetDays int                     `json:"due_offset_days"`
	Checklist     []TemplateChecklistItem `json:"checklist"`
}

// TemplateChecklistItem is a checklist step in a template.
type TemplateChecklistItem struct {
	Label    string            `json:"label"`
	Kind     api.ChecklistKind `json:"kind"`
	Required bool              `json:"required"`
	Unit     *string           `json:"unit"`
	MinValue *decimal.Decimal  `json:"min_value"`
	MaxValue *decimal.Decimal  `json:"max_value"`
}
