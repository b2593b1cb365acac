package syncengine_test

import (
	"slices"
	"testing"

	"sunwright/server/api"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/testkit"
)

func TestRowReinsertedOutsideTheScopeLeavesTheReplica(t *testing.T) {
	for name, changesPerPush := range map[string]int{"separate pushes": 1, "one push": 3} {
		t.Run(name, func(t *testing.T) {
			company := testkit.NewCompany(t)
			technician := company.AddUser(api.RoleTechnician)
			employeeID, date := technician.GetEmployeeID(), "2026-03-10"
			attendanceID := syncengine.BuildNaturalID(employeeID, date)
			attendance := testkit.Row{"id": attendanceID, "employee_id": employeeID, "date": date, "status": "present"}
			company.Admin.Insert("attendance", attendance)
			changes := []testkit.Change{
				testkit.NewDelete("attendance", attendanceID),
				testkit.NewUpdate("employees", employeeID, testkit.Row{"user_id": nil}),
				testkit.NewInsert("attendance", attendance),
			}

			requireScopeChange(t, technician, func() {
				for batch := range slices.Chunk(changes, changesPerPush) {
					testkit.RequireAccepted(t, company.Admin.PushAll(batch...)...)
				}
			})
		})
	}
}
