package projects_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/testkit"
)

// addTimeEntry records the admin's hours on a new task, at a labour rate of 40.
func (f *fixture) addTimeEntry(startTime, endTime string) string {
	f.Admin.Update("companies", f.ID, testkit.Row{"labour_rate": "40"})
	return f.Admin.Insert("time_entries", testkit.Row{
		"task_id":    f.AddTask(f.projectID),
		"started_at": "2026-01-05T" + startTime + ":00Z", "ended_at": "2026-01-05T" + endTime + ":00Z",
	})
}

func TestLabourCostIsTheSumOfTimeEntries(t *testing.T) {
	f := newFixture(t)
	f.addTimeEntry("08:00", "10:00")
	f.addTimeEntry("11:00", "11:30")
	require.Equal(t, "100.00", f.getProject()["labour_cost"])
}

func TestDeletedTimeEntryLeavesTheLabourCost(t *testing.T) {
	f := newFixture(t)
	f.addTimeEntry("08:00", "10:00")
	f.Admin.Delete("time_entries", f.addTimeEntry("11:00", "11:30"))
	require.Equal(t, "80.00", f.getProject()["labour_cost"])
}

func TestMaterialCostIsIssuedLessReturnedValue(t *testing.T) {
	f := newFixture(t)
	item := testkit.Row{"item_id": f.Admin.Insert("items", testkit.Row{"sku": "PV-440", "name": "Panel", "category": "panel", "unit": "pcs"})}
	f.Admin.Insert("stock_movements", item, testkit.Row{"type": "receive", "qty": "10", "unit_cost": "100"})
	f.Admin.Insert("stock_movements", item, testkit.Row{"type": "issue", "qty": "4", "project_id": f.projectID})
	f.Admin.Insert("stock_movements", item, testkit.Row{"type": "issue", "qty": "2", "project_id": f.AddProject()})
	f.Admin.Insert("stock_movements", item, testkit.Row{"type": "return", "qty": "1", "project_id": f.projectID})
	require.Equal(t, "300.00", f.getProject()["material_cost"])
}
