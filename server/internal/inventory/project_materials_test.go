package inventory_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/inventory"
	"sunwright/server/internal/testkit"
)

func TestAddAllocationAddsToExistingAllocation(t *testing.T) {
	f := newFixture(t)
	f.allocateItem("16")

	f.Write(func(tx *database.Tx) error {
		return inventory.AddAllocation(tx, f.projectID, f.itemID, decimal.NewFromInt(4))
	})

	require.Equal(t, "20", f.getMaterial()["allocated_qty"])
}

func TestAddAllocationIgnoresUnstockedItem(t *testing.T) {
	f := newFixture(t)
	labourID := f.AddItem(row{"is_stocked": false})

	f.Write(func(tx *database.Tx) error {
		return inventory.AddAllocation(tx, f.projectID, labourID, decimal.NewFromInt(8))
	})

	require.Empty(t, f.store.ListRows("project_materials"))
}

func TestDeletingAllocationKeepsIssuedQuantity(t *testing.T) {
	f := newFixture(t)
	materialID := f.allocateItem("16")
	f.addMovement("receive", "20")
	f.addMovement("issue", "10")

	f.Admin.Delete("project_materials", materialID)

	require.Subset(t, f.getMaterial(), row{"allocated_qty": "0", "issued_qty": "10"})
}

func TestDeletingProjectRemovesAllocations(t *testing.T) {
	f := newFixture(t)
	f.allocateItem("16")

	f.Admin.Delete("projects", f.projectID)

	require.Nil(t, f.getMaterial())
}

func TestEarlierOfflineIssueReplacesAutomaticIssue(t *testing.T) {
	f := newFixture(t)
	f.addMovement("receive", "20")
	technician := f.AddUser(api.RoleTechnician)
	usage := f.buildUsage(f.AddTask(f.projectID, row{"assignee_id": technician.ID}), "16")
	issue := f.buildMovement("issue", "16").WithTime(time.Now().Add(-8 * time.Hour))

	testkit.RequireAccepted(t, technician.Push(usage), f.store.Push(issue))

	require.Equal(t, valueTotals{"400.00", "1600.00", "0.00"}, f.sumAllValues())
}

func TestEditingUsageMovesTheDifference(t *testing.T) {
	f := newFixture(t)
	f.addMovement("receive", "20")
	usageID := f.Admin.Insert("material_usages", f.buildUsage(f.AddTask(f.projectID), "16").Row)

	f.Admin.Update("material_usages", usageID, row{"qty": "12"})

	require.Equal(t, "8", f.getItem()["on_hand"])
}

func TestUsageIsAcceptedFromFormerAssignee(t *testing.T) {
	f := newFixture(t)
	technician := f.AddUser(api.RoleTechnician)
	taskID := f.AddTask(f.projectID, row{"assignee_id": technician.ID})
	f.Admin.Update("tasks", taskID, row{"assignee_id": nil})
	f.addMovement("receive", "20")

	testkit.RequireAccepted(t, technician.Push(f.buildUsage(taskID, "16")))
}

func TestUsageSendsTechnicianNoCost(t *testing.T) {
	f := newFixture(t)
	technician := f.AddUser(api.RoleTechnician)
	f.addMovement("receive", "20")

	technician.Insert("material_usages", f.buildUsage(f.AddTask(f.projectID, row{"assignee_id": technician.ID}), "16").Row)

	for _, pulledRow := range []row{technician.ListRows("stock_movements")[0], technician.GetRow("items", f.itemID)} {
		for _, field := range []string{"unit_cost", "value_delta", "sale_price"} {
			require.NotContains(t, pulledRow, field)
		}
	}
}

func TestUsageOnAnotherUsersTaskIsForbiddenWhateverTheStock(t *testing.T) {
	f := newFixture(t)

	result := f.AddUser(api.RoleSales).Push(f.buildUsage(f.AddTask(f.projectID), "16"))

	testkit.RequireRejected(t, api.ErrorCodeForbidden, result)
}
