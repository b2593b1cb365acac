package model

import (
	"sunwright/server/api"
)

// LeaveRequest is a request for leave over an inclusive range of days.
type LeaveRequest struct {
	Base
	EmployeeID string          `json:"employee_id"`
	From       Date            `json:"from"`
	To         Date            `json:"to"`
	Reason     *string         `json:"reason" gorm:"serializer:encrypted"`
	Status     api.LeaveStatus `json:"status"`
}

// TableName implements Row.
func (*LeaveRequest) TableName() string { return "leave_requests" }
