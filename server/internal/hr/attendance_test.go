package hr_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/testkit"
)

func (f staffFixture) insertCheckIn(at string) {
	taskID := f.company.AddTask(f.company.AddProject(), testkit.Row{"assignee_id": f.technician.ID})
	f.technician.Insert("check_ins", testkit.Row{"task_id": taskID, "at": at})
}

func TestInsertForARecordedDayUpdatesIt(t *testing.T) {
	f := newStaffFixture(t)
	f.markAttendance("2026-12-16", "present")
	f.markAttendance("2026-12-16", "absent")
	require.Equal(t, map[string]string{"2026-12-16": "absent"}, f.getStatusByDate())
}

func TestCheckInMarksPresentOnTheCompanysDay(t *testing.T) {
	for timeZone, expectedDate := range map[string]string{"America/Sao_Paulo": "2026-11-20", "Europe/Paris": "2026-11-21"} {
		t.Run(timeZone, func(t *testing.T) {
			f := newStaffFixture(t)
			f.company.Admin.Update("companies", f.company.ID, testkit.Row{"time_zone": timeZone})
			f.insertCheckIn("2026-11-21T01:00:00Z")
			require.Equal(t, map[string]string{expectedDate: "present"}, f.getStatusByDate())
		})
	}
}

func TestCheckInKeepsARecordedDay(t *testing.T) {
	f := newStaffFixture(t)
	f.markAttendance("2026-12-16", "absent")
	f.insertCheckIn("2026-12-16T08:00:00Z")
	require.Equal(t, map[string]string{"2026-12-16": "absent"}, f.getStatusByDate())
}

func TestCheckInNeedsNoEmployeeRecord(t *testing.T) {
	f := newStaffFixture(t)
	f.officer.Delete("employees", f.employeeID)
	f.insertCheckIn("2026-12-16T08:00:00Z")
	require.Empty(t, f.officer.ListRows("attendance"))
}

func TestPendingLeaveMarksNoDay(t *testing.T) {
	f := newStaffFixture(t)
	f.technician.RequestLeave("2026-12-15", "2026-12-17")
	require.Empty(t, f.getStatusByDate())
}

func TestApprovalMarksOnlyUnrecordedDaysAsLeave(t *testing.T) {
	f := newStaffFixture(t)
	f.markAttendance("2026-12-16", "present")
	f.addApprovedLeave("2026-12-15", "2026-12-17")
	expected := map[string]string{"2026-12-15": "leave", "2026-12-16": "present", "2026-12-17": "leave"}
	require.Equal(t, expected, f.getStatusByDate())
}

func TestRejectingApprovedLeaveClearsOnlyItsLeaveDays(t *testing.T) {
	f := newStaffFixture(t)
	f.markAttendance("2026-12-16", "present")
	testkit.RequireAccepted(t, f.officer.Push(buildDecision(f.addApprovedLeave("2026-12-15", "2026-12-17"), "rejected")))
	require.Equal(t, map[string]string{"2026-12-16": "present"}, f.getStatusByDate())
}

func TestDeletingApprovedLeaveClearsItsDays(t *testing.T) {
	f := newStaffFixture(t)
	f.officer.Delete("leave_requests", f.addApprovedLeave("2026-12-15", "2026-12-17"))
	require.Empty(t, f.getStatusByDate())
}

func TestMovingApprovedLeaveMovesItsDays(t *testing.T) {
	f := newStaffFixture(t)
	requestID := f.addApprovedLeave("2026-12-15", "2026-12-16")
	f.officer.Update("leave_requests", requestID, testkit.Row{"from": "2026-12-16", "to": "2026-12-17"})
	require.Equal(t, map[string]string{"2026-12-16": "leave", "2026-12-17": "leave"}, f.getStatusByDate())
}
