package hr_test

import (
	"testing"

	"sunwright/server/api"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/testkit"
)

// staffFixture is a company with an HR officer and a technician, whose record is employeeID.
type staffFixture struct {
	company             *testkit.Company
	officer, technician *testkit.User
	employeeID          string
}

func newStaffFixture(t *testing.T) staffFixture {
	company := testkit.NewCompany(t)
	technician := company.AddUser(api.RoleTechnician)
	return staffFixture{company, company.AddUser(api.RoleHr), technician, technician.GetEmployeeID()}
}

func (f staffFixture) markAttendance(date, status string) {
	f.officer.Insert("attendance", testkit.Row{
		"id": syncengine.BuildNaturalID(f.employeeID, date), "employee_id": f.employeeID, "date": date, "status": status,
	})
}

// getStatusByDate returns the attendance that the technician pulls.
func (f staffFixture) getStatusByDate() map[string]string {
	statusByDate := map[string]string{}
	for _, row := range f.technician.ListRows("attendance") {
		statusByDate[row["date"].(string)] = row["status"].(string)
	}
	return statusByDate
}

func (f staffFixture) addApprovedLeave(from, to string) string {
	requestID := f.technician.RequestLeave(from, to, testkit.Row{"reason": "Surgery"})
	f.officer.Update("leave_requests", requestID, testkit.Row{"status": "approved"})
	return requestID
}

func buildDecision(requestID, status string) testkit.Change {
	return testkit.NewUpdate("leave_requests", requestID, testkit.Row{"status": status})
}
