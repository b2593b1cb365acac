package model

import (
	"sunwright/server/api"
)

// Attendance is one employee's status on one day. Its ID is the UUIDv5 of its natural key.
type Attendance struct {
	Base
	EmployeeID string               `json:"employee_id"`
	Date       Date                 `json:"date"`
	Status     api.AttendanceStatus `json:"status"`
}

// TableName implements Row.
func (*Attendance) TableName() string { return "attendance" }
