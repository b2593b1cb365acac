package model

import (
	"time"
)

// CheckIn is a user's arrival at a task's site.
type CheckIn struct {
	Base
	TaskID    string    `json:"task_id"`
	ProjectID string    `json:"project_id"`
	UserID    string    `json:"user_id"`
	At        time.Time `json:"at"`
	Lat       *string   `json:"lat" gorm:"serializer:encrypted"`
	Lng       *string   `json:"lng" gorm:"serializer:encrypted"`
}

// TableName implements Row.
func (*CheckIn) TableName() string { return "check_ins" }
