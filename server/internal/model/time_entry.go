package model

import (
	"time"

	"github.com/shopspring/decimal"
)

// TimeEntry is one user's continuous run of work on a task.
type TimeEntry struct {
	Base
	TaskID         string          `json:"task_id"`
	ProjectID      string          `json:"project_id"`
	UserID         string          `json:"user_id"`
	StartedAt      time.Time       `json:"started_at"`
	EndedAt        *time.Time      `json:"ended_at"`
	LabourCost     Money           `json:"labour_cost"`
	LabourRate     decimal.Decimal `json:"-"`
	IsEndAutomatic bool            `json:"-"`
}

// TableName implements Row.
func (*TimeEntry) TableName() string { return "time_entries" }
