package model

import (
	"time"
)

// Employee is a member of staff, who may be linked to a user.
type Employee struct {
	Base
	UserID     *string    `json:"user_id"`
	Name       string     `json:"name"`
	Position   *string    `json:"position"`
	Phone      *string    `json:"phone" gorm:"serializer:encrypted"`
	JoinDate   *Date      `json:"join_date"`
	ArchivedAt *time.Time `json:"archived_at"`
}

// TableName implements Row.
func (*Employee) TableName() string { return "employees" }
