package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
)

func TestLeaveRequestNotifiesOnlyHR(t *testing.T) {
	f := newFixture(t)
	officer := f.AddUser(api.RoleHr)

	f.technician.RequestLeave("2024-03-11", "2024-03-12")

	requireKinds(t, officer, "leave_requested")
	require.Empty(t, f.manager.ListRows("notifications"))
}

func TestLeaveDecisionNotifiesTheEmployeeAndNotHRAgain(t *testing.T) {
	f := newFixture(t)
	officer := f.AddUser(api.RoleHr)

	f.Admin.Update("leave_requests", f.technician.RequestLeave("2024-03-11", "2024-03-12"), Row{"status": "rejected"})

	requireKinds(t, f.technician, "task_assigned", "leave_decided")
	requireKinds(t, officer, "leave_requested")
}

func TestPendingLeaveEnteredForAnEmployeeDoesNotNotifyThem(t *testing.T) {
	f := newFixture(t)

	f.Admin.Insert("leave_requests", Row{"employee_id": f.manager.GetEmployeeID(), "from": "2024-03-11", "to": "2024-03-12"})

	require.Empty(t, f.manager.ListRows("notifications"))
}

func TestOnlyApprovedLeaveOverADueTaskNotifiesItsManager(t *testing.T) {
	cases := []struct {
		to, status string
		expected   []any
	}{
		{"2024-03-12", "approved", []any{"leave_affects_tasks"}},
		{"2024-03-11", "approved", nil},
		{"2024-03-12", "rejected", nil},
	}
	for _, testCase := range cases {
		f := newFixture(t)

		f.Admin.Update("leave_requests", f.technician.RequestLeave("2024-03-10", testCase.to), Row{"status": testCase.status})

		requireKinds(t, f.manager, testCase.expected...)
	}
}

func TestManagerIsNotToldTheLeaveReason(t *testing.T) {
	f := newFixture(t)
	requestID := f.technician.Insert("leave_requests", Row{
		"employee_id": f.technician.GetEmployeeID(), "from": "2024-03-11", "to": "2024-03-12", "reason": "Surgery",
	})

	f.Admin.Update("leave_requests", requestID, Row{"status": "approved"})

	expected := Row{"employee": "Test technician", "from": "2024-03-11", "to": "2024-03-12", "status": "approved"}
	require.Equal(t, expected, f.manager.ListRows("notifications")[0]["parameters"])
}

func TestLeaveRequestOfTheOnlyHRUserNotifiesAdmins(t *testing.T) {
	f := newFixture(t)

	f.AddUser(api.RoleHr).RequestLeave("2024-03-11", "2024-03-12")

	requireKinds(t, f.Admin, "leave_requested")
}
