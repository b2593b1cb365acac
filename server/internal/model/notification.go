package model

import (
	"time"

	"sunwright/server/api"
)

// Notification is a message to one user about the row that table_name and row_id identify.
type Notification struct {
	Base
	UserID     string               `json:"user_id"`
	Kind       api.NotificationKind `json:"kind"`
	RowTable   api.TableName        `json:"table_name" gorm:"column:table_name"`
	RowID      string               `json:"row_id"`
	Parameters map[string]string    `json:"parameters" gorm:"serializer:json"`
	ReadAt     *time.Time           `json:"read_at"`
	// IdempotencyID identifies the user and the event, if the user is notified of it at most once.
	IdempotencyID *string `json:"-"`
}

// TableName implements Row.
func (*Notification) TableName() string { return "notifications" }
