package commissioning_test

import (
	"testing"
	"time"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

var closedAt = time.Now().Add(-72 * time.Hour)

func (f *fixture) completeTask(t *testing.T, user *testkit.User) {
	testkit.RequireAccepted(t, user.PushAll(
		testkit.NewUpdate("tasks", f.taskID, testkit.Row{"status": "in_progress"}).WithTime(closedAt.Add(-time.Hour)),
		testkit.NewUpdate("tasks", f.taskID, testkit.Row{"status": "done"}).WithTime(closedAt),
	)...)
}

func (f *fixture) addCrewMember() *testkit.User {
	member := f.AddUser(api.RoleTechnician)
	f.Admin.Update("tasks", f.taskID, testkit.Row{"crew_ids": []string{member.ID}})
	return member
}

func (f *fixture) pushSerial(queuedAt time.Time) api.ChangeResult {
	return f.technician.Push(testkit.NewInsert("equipment", f.buildUnit("SN-001")).WithTime(queuedAt))
}

func TestTechnicianRemovedFromTheTaskStillWrites(t *testing.T) {
	f := newFixture(t)
	f.Admin.Update("tasks", f.taskID, testkit.Row{"assignee_id": nil})

	testkit.RequireAccepted(t, f.pushSerial(time.Now()))
}

func TestWorkBeforeOwnCompletionIsAcceptedLater(t *testing.T) {
	f := newFixture(t)
	f.completeTask(t, f.technician)

	testkit.RequireAccepted(t, f.pushSerial(closedAt.Add(-time.Minute)))
}

func TestWorkAfterOwnCompletionIsForbidden(t *testing.T) {
	f := newFixture(t)
	f.completeTask(t, f.technician)

	testkit.RequireRejected(t, api.ErrorCodeForbidden, f.pushSerial(closedAt.Add(time.Minute)))
}

func TestWorkHoursAfterACrewMembersCompletionIsAccepted(t *testing.T) {
	f := newFixture(t)
	f.completeTask(t, f.addCrewMember())

	testkit.RequireAccepted(t, f.pushSerial(closedAt.Add(6*time.Hour)))
}

func TestWorkDaysAfterACrewMembersCompletionIsForbidden(t *testing.T) {
	f := newFixture(t)
	f.completeTask(t, f.addCrewMember())

	testkit.RequireRejected(t, api.ErrorCodeForbidden, f.pushSerial(closedAt.Add(48*time.Hour)))
}

func TestWorkJustAfterTheProjectsCancellationIsAccepted(t *testing.T) {
	f := newFixture(t)
	f.Admin.Update("projects", f.projectID, testkit.Row{"status": "cancelled"})

	testkit.RequireAccepted(t, f.pushSerial(time.Now()))
}

func TestEquipmentEditNeedsAnOpenTask(t *testing.T) {
	f := newFixture(t)
	f.completeTask(t, f.technician)

	actual := f.technician.Push(testkit.NewUpdate("equipment", f.addUnit("2026-03-05"), testkit.Row{"serial_number": "SN-002"}))

	testkit.RequireRejected(t, api.ErrorCodeForbidden, actual)
}

func TestStringTestNeedsAnOpenTask(t *testing.T) {
	f := newFixture(t)
	f.completeTask(t, f.technician)

	testkit.RequireRejected(t, api.ErrorCodeForbidden, f.technician.Push(testkit.NewInsert("string_tests", f.buildStringTest())))
}

func TestSalesUserWithoutATaskCannotWrite(t *testing.T) {
	f := newFixture(t)

	actual := f.AddUser(api.RoleSales).Push(testkit.NewInsert("equipment", f.buildUnit("SN-001")))

	testkit.RequireRejected(t, api.ErrorCodeForbidden, actual)
}

func TestProjectManagerNeedsNoTask(t *testing.T) {
	f := newFixture(t)

	testkit.RequireAccepted(t, f.AddUser(api.RoleProjectManager).Push(testkit.NewInsert("string_tests", f.buildStringTest())))
}
