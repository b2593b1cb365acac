package hr_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

type leaveRangeVector struct {
	Name     string
	Existing []struct{ From, To, Status string }
	Range    struct{ From, To string }
	Expected *api.ErrorCode
}

func buildLeaveInsert(employeeID, from, to, status string) testkit.Change {
	return testkit.NewInsert("leave_requests", testkit.Row{"employee_id": employeeID, "from": from, "to": to, "status": status})
}

func TestLeaveRangeVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[[]leaveRangeVector](t, "leave_ranges") {
		t.Run(vector.Name, func(t *testing.T) {
			f := newStaffFixture(t)
			for _, request := range vector.Existing {
				testkit.RequireAccepted(t, f.officer.Push(buildLeaveInsert(f.employeeID, request.From, request.To, request.Status)))
			}
			actual := f.technician.Push(buildLeaveInsert(f.employeeID, vector.Range.From, vector.Range.To, "pending"))
			require.Equal(t, vector.Expected, actual.Code)
		})
	}
}

func TestColleaguesLeaveMayOverlap(t *testing.T) {
	f := newStaffFixture(t)
	f.addApprovedLeave("2027-02-08", "2027-02-12")
	testkit.RequireAccepted(t, f.officer.Push(buildLeaveInsert(f.officer.GetEmployeeID(), "2027-02-08", "2027-02-12", "pending")))
}

func TestRejectedLeaveCannotBeApprovedOverANewerRequest(t *testing.T) {
	f := newStaffFixture(t)
	requestID := f.technician.RequestLeave("2027-02-08", "2027-02-12")
	testkit.RequireAccepted(t, f.officer.Push(buildDecision(requestID, "rejected")))
	f.technician.RequestLeave("2027-02-10", "2027-02-11")
	testkit.RequireRejected(t, api.ErrorCodeLeaveOverlap, f.officer.Push(buildDecision(requestID, "approved")))
}

func TestDecidedLeaveCannotReturnToPending(t *testing.T) {
	f := newStaffFixture(t)
	actual := f.officer.Push(buildDecision(f.addApprovedLeave("2027-02-08", "2027-02-12"), "pending"))
	testkit.RequireRejected(t, api.ErrorCodeInvalidTransition, actual)
}

func TestOfficerCannotDecideTheirOwnLeave(t *testing.T) {
	f := newStaffFixture(t)
	requestID := f.officer.RequestLeave("2027-02-08", "2027-02-12")
	results := f.officer.PushAll(
		buildDecision(requestID, "approved"),
		buildDecision(requestID, "rejected"),
		buildLeaveInsert(f.officer.GetEmployeeID(), "2027-03-08", "2027-03-12", "approved"))
	for _, actual := range results {
		testkit.RequireRejected(t, api.ErrorCodeOwnLeaveDecision, actual)
	}
}

func TestOfficerCannotExtendTheirOwnApprovedLeave(t *testing.T) {
	f := newStaffFixture(t)
	requestID := f.officer.RequestLeave("2027-02-08", "2027-02-12")
	testkit.RequireAccepted(t, f.company.Admin.Push(buildDecision(requestID, "approved")))
	actual := f.officer.Push(testkit.NewUpdate("leave_requests", requestID, testkit.Row{"to": "2027-02-19"}))
	testkit.RequireRejected(t, api.ErrorCodeOwnLeaveDecision, actual)
}

func TestAdminDecidesTheirOwnLeave(t *testing.T) {
	admin := testkit.NewCompany(t).Admin
	testkit.RequireAccepted(t, admin.Push(buildDecision(admin.RequestLeave("2027-02-08", "2027-02-12"), "approved")))
}

func TestTechnicianCannotInsertApprovedLeave(t *testing.T) {
	f := newStaffFixture(t)
	actual := f.technician.Push(buildLeaveInsert(f.employeeID, "2027-02-08", "2027-02-12", "approved"))
	testkit.RequireRejected(t, api.ErrorCodeForbidden, actual)
	require.Empty(t, f.getStatusByDate())
}

func TestRequestForAColleagueDoesNotRevealTheirPendingLeave(t *testing.T) {
	f := newStaffFixture(t)
	f.technician.RequestLeave("2027-02-08", "2027-02-12")
	actual := f.company.AddUser(api.RoleProjectManager).Push(buildLeaveInsert(f.employeeID, "2027-02-08", "2027-02-12", "pending"))
	testkit.RequireRejected(t, api.ErrorCodeForbidden, actual)
}

func TestEmployeeWithdrawsOnlyPendingLeave(t *testing.T) {
	f := newStaffFixture(t)
	f.technician.Delete("leave_requests", f.technician.RequestLeave("2027-02-08", "2027-02-12"))
	actual := f.technician.Push(testkit.NewDelete("leave_requests", f.addApprovedLeave("2027-02-08", "2027-02-12")))
	testkit.RequireRejected(t, api.ErrorCodeForbidden, actual)
}

func TestProjectManagerReadsApprovedDatesWithoutTheReason(t *testing.T) {
	f := newStaffFixture(t)
	f.technician.RequestLeave("2027-03-08", "2027-03-12")
	f.addApprovedLeave("2027-02-08", "2027-02-12")
	actual := f.company.AddUser(api.RoleProjectManager).ListRows("leave_requests")
	require.Len(t, actual, 1)
	require.Equal(t, "2027-02-08", actual[0]["from"])
	require.Nil(t, actual[0]["reason"])
}
