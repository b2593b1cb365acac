package hr

import (
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// The sync engine turns an insert for a day that has a row into an update, by the natural key.
var attendanceRules = syncengine.Rules[*model.Attendance]{
	Insert: syncengine.InsertRow[*model.Attendance],
	Update: syncengine.UpdateRow[*model.Attendance],
	Delete: syncengine.DeleteRow[*model.Attendance],
}

func markPresentAtCheckIn(tx *database.Tx, previous, checkIn *model.CheckIn) error {
	if previous != nil {
		return nil
	}
	employee, err := database.Find[*model.Employee](tx, "user_id = ?", checkIn.UserID)
	if err != nil || employee == nil {
		return err
	}
	date, err := tx.GetLocalDate(checkIn.At)
	if err != nil {
		return err
	}
	return insertMissingAttendance(tx, employee.ID, api.AttendanceStatusPresent, []model.Date{date})
}

// updateLeaveDays marks the days that a write adds to approved leave, and clears the days that it removes.
func updateLeaveDays(tx *database.Tx, previous, request *model.LeaveRequest) error {
	if removedDates := subtractApprovedDates(previous, request); len(removedDates) > 0 {
		err := database.DeleteAll[*model.Attendance](tx,
			"employee_id = ? AND status = ? AND date IN ?", previous.EmployeeID, api.AttendanceStatusLeave, removedDates)
		if err != nil {
			return err
		}
	}
	if addedDates := subtractApprovedDates(request, previous); len(addedDates) > 0 {
		return insertMissingAttendance(tx, request.EmployeeID, api.AttendanceStatusLeave, addedDates)
	}
	return nil
}

// subtractApprovedDates returns the dates that are approved leave in request and not in other. Either may be nil.
func subtractApprovedDates(request, other *model.LeaveRequest) []model.Date {
	if !isApproved(request) {
		return nil
	}
	var dates []model.Date
	for dayIndex := range countLeaveDays(request) {
		date := request.From.AddDays(dayIndex)
		if !isApproved(other) || date < other.From || date > other.To {
			dates = append(dates, date)
		}
	}
	return dates
}

func isApproved(request *model.LeaveRequest) bool {
	return request != nil && request.Status == api.LeaveStatusApproved
}

// insertMissingAttendance gives status to each of dates on which the employee has no row.
func insertMissingAttendance(tx *database.Tx, employeeID string, status api.AttendanceStatus, dates []model.Date) error {
	var recordedDates []model.Date
	err := tx.Query("attendance").Where("employee_id = ? AND date IN ?", employeeID, dates).Pluck("date", &recordedDates).Error
	if err != nil {
		return err
	}
	for _, date := range dates {
		if slices.Contains(recordedDates, date) {
			continue
		}
		err := tx.Insert(&model.Attendance{
			Base:       model.Base{ID: syncengine.BuildNaturalID(employeeID, string(date))},
			EmployeeID: employeeID, Date: date, Status: status,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
