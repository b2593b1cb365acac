package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestSKUIsUniqueIgnoringCase(t *testing.T) {
	f := newFixture(t)
	f.AddItem(row{"sku": "PNL-440"})

	results := f.store.PushAll(
		testkit.NewInsert("items", row{"sku": "pnl-440", "name": "Panel"}),
		testkit.NewUpdate("items", f.itemID, row{"sku": "Pnl-440"}),
	)

	for _, result := range results {
		testkit.RequireRejected(t, api.ErrorCodeDuplicateSku, result)
		require.Equal(t, new("sku"), result.Field)
	}
}

func TestLeadingZerosDistinguishSKUs(t *testing.T) {
	f := newFixture(t)
	f.AddItem(row{"sku": "0017"})

	testkit.RequireAccepted(t, f.store.Push(testkit.NewInsert("items", row{"sku": "17", "name": "Clip"})))
}

func TestEditingCostRevaluesStock(t *testing.T) {
	f := newFixture(t)
	f.addMovement("receive", "10")

	f.store.Update("items", f.itemID, row{"unit_cost": "90"})

	require.Equal(t, valueTotals{"900.00", "0.00", "100.00"}, f.sumAllValues())
	require.Subset(t, f.getItem(), row{"on_hand": "10", "unit_cost": "90"})
}

func TestEditingCostWithoutStockWritesNoMovement(t *testing.T) {
	f := newFixture(t)

	f.store.Update("items", f.itemID, row{"unit_cost": "90"})

	require.Empty(t, f.store.ListRows("stock_movements"))
}

func TestUnusedItemIsDeleted(t *testing.T) {
	f := newFixture(t)

	f.store.Delete("items", f.itemID)

	require.Nil(t, f.getItem())
}

func TestItemInUseIsNeitherDeletedNorUnstocked(t *testing.T) {
	for name, useItem := range map[string]func(fixture){
		"movement":   func(f fixture) { f.addMovement("receive", "1") },
		"allocation": func(f fixture) { f.allocateItem("1") },
		"order line": func(f fixture) { f.addOrder() },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			useItem(f)

			results := f.store.PushAll(testkit.NewDelete("items", f.itemID), testkit.NewUpdate("items", f.itemID, row{"is_stocked": false}))

			for _, result := range results {
				testkit.RequireRejected(t, api.ErrorCodeItemInUse, result)
			}
		})
	}
}

func TestUnstockedItemTakesNoMovementUsageOrOrder(t *testing.T) {
	f := newFixture(t)
	f.store.Update("items", f.itemID, row{"is_stocked": false})

	results := f.Admin.PushAll(
		f.buildMovement("receive", "1"),
		f.buildUsage(f.AddTask(f.projectID), "1"),
		testkit.NewInsert("purchase_orders", row{"supplier": "Front Range Supply", "lines": []row{f.buildLine("1", "1")}}),
	)

	for _, result := range results {
		testkit.RequireRejected(t, api.ErrorCodeItemNotStocked, result)
	}
}

func TestDeletedItemIsUnlinkedFromSalesLines(t *testing.T) {
	for _, table := range []string{"quotes", "invoices"} {
		f := newFixture(t)
		otherLine := row{"desc": "Rail", "qty": "2", "price": "30", "item_id": f.AddItem()}
		id := f.Admin.Insert(table, row{
			"customer_id": f.AddCustomer(),
			"lines":       []row{{"desc": "Panel", "qty": "1", "price": "150", "item_id": f.itemID}, otherLine},
		})

		f.store.Delete("items", f.itemID)

		expected := []any{row{"desc": "Panel", "qty": "1", "price": "150", "item_id": nil}, otherLine}
		require.Equal(t, expected, f.Admin.GetRow(table, id)["lines"])
	}
}
