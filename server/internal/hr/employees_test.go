package hr_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
)

func insertInvitedUser(company *testkit.Company) *model.User {
	user := &model.User{
		Name: "Theo Park", Email: uuid.NewString() + "@example.com", Role: api.RoleTechnician, Active: true, InvitePending: true,
	}
	company.Write(func(tx *database.Tx) error { return tx.Insert(user) })
	return user
}

func acceptInvite(company *testkit.Company, user *model.User) {
	company.Write(func(tx *database.Tx) error { return tx.Modify(user, func() { user.InvitePending = false }) })
}

func listLinkedNames(company *testkit.Company, userID string) (names []string) {
	for _, employee := range company.Admin.ListRows("employees") {
		if employee["user_id"] == userID {
			names = append(names, employee["name"].(string))
		}
	}
	return names
}

func TestFirstAdminHasAnEmployeeRecord(t *testing.T) {
	company := testkit.NewCompany(t)
	require.Equal(t, []string{"Test admin"}, listLinkedNames(company, company.Admin.ID))
}

func TestInvitedUserGetsAnEmployeeRecordOnAccepting(t *testing.T) {
	company := testkit.NewCompany(t)
	user := insertInvitedUser(company)
	require.Empty(t, listLinkedNames(company, user.ID))
	acceptInvite(company, user)
	require.Equal(t, []string{"Theo Park"}, listLinkedNames(company, user.ID))
}

func TestAcceptingAnInviteKeepsTheLinkedEmployee(t *testing.T) {
	company := testkit.NewCompany(t)
	user := insertInvitedUser(company)
	company.Admin.Insert("employees", testkit.Row{"name": "Theodore Park", "user_id": user.ID})
	acceptInvite(company, user)
	require.Equal(t, []string{"Theodore Park"}, listLinkedNames(company, user.ID))
}

func TestEditingAUserDoesNotRestoreTheirDeletedEmployee(t *testing.T) {
	f := newStaffFixture(t)
	f.officer.Delete("employees", f.employeeID)
	f.technician.Update("users", f.technician.ID, testkit.Row{"name": "Diego Ramos"})
	require.Empty(t, listLinkedNames(f.company, f.technician.ID))
}

func TestUserIsLinkedToAtMostOneEmployee(t *testing.T) {
	f := newStaffFixture(t)
	values := testkit.Row{"name": "Diego Ramos", "user_id": f.technician.ID}
	results := f.officer.PushAll(
		testkit.NewInsert("employees", values), testkit.NewUpdate("employees", f.officer.GetEmployeeID(), values))
	for _, actual := range results {
		testkit.RequireRejected(t, api.ErrorCodeUserAlreadyLinked, actual)
	}
}

func TestEmployeeWithAttendanceCannotBeDeleted(t *testing.T) {
	f := newStaffFixture(t)
	f.markAttendance("2026-12-01", "present")
	testkit.RequireRejected(t, api.ErrorCodeEmployeeInUse, f.officer.Push(testkit.NewDelete("employees", f.employeeID)))
}

func TestEmployeeWithLeaveCannotBeDeleted(t *testing.T) {
	f := newStaffFixture(t)
	f.technician.RequestLeave("2027-02-08", "2027-02-12")
	testkit.RequireRejected(t, api.ErrorCodeEmployeeInUse, f.officer.Push(testkit.NewDelete("employees", f.employeeID)))
}

func TestDateSurvivesRepeatedSavesWestOfUTC(t *testing.T) {
	f := newStaffFixture(t)
	f.company.Admin.Update("companies", f.company.ID, testkit.Row{"time_zone": "America/Sao_Paulo"})
	const expected = "2027-11-20"
	var actual any = expected
	for range 3 {
		f.officer.Update("employees", f.employeeID, testkit.Row{"join_date": actual})
		actual = f.officer.GetRow("employees", f.employeeID)["join_date"]
	}
	require.Equal(t, expected, actual)
}
