package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestOrdersAreNumberedInSequence(t *testing.T) {
	f := newFixture(t)
	f.addOrder()

	require.Equal(t, "PO-0002", f.store.GetRow("purchase_orders", f.addOrder())["number"])
}

func TestPartialReceiptsAdvanceOrder(t *testing.T) {
	f := newFixture(t)
	orderID := f.addOrder()

	f.addMovement("receive", "6", row{"purchase_order_id": orderID})
	require.Equal(t, []any{"part_received", "6"}, f.getOrderProgress(orderID))

	f.addMovement("receive", "4", row{"purchase_order_id": orderID})
	require.Equal(t, []any{"received", "10"}, f.getOrderProgress(orderID))
}

func TestReceiptDefaultsToCostOfLinesItFills(t *testing.T) {
	f := newFixture(t)
	orderID := f.addOrder(row{"lines": []row{f.buildLine("4", "90"), f.buildLine("6", "80")}})

	f.addMovement("receive", "5", row{"purchase_order_id": orderID})

	require.Equal(t, "440.00", f.sumAllValues().stockValue)
}

func TestMarkingReceivedAddsOnlyOutstandingQuantity(t *testing.T) {
	f := newFixture(t)
	orderID := f.addOrder()
	f.addMovement("receive", "3", row{"purchase_order_id": orderID})

	f.store.Update("purchase_orders", orderID, row{"status": "received"})

	require.Subset(t, f.getItem(), row{"on_hand": "10", "unit_cost": "90"})
	require.Equal(t, []any{"received", "10"}, f.getOrderProgress(orderID))
}

func TestOrderMarkedReceivedOnTwoDevicesIsReceivedOnce(t *testing.T) {
	f := newFixture(t)
	orderID := f.addOrder()

	for _, user := range []*testkit.User{f.store, f.Admin} {
		change := testkit.NewUpdate("purchase_orders", orderID, row{"status": "received"}).WithBase(row{"status": "sent"})
		testkit.RequireAccepted(t, user.Push(change))
	}

	require.Equal(t, "10", f.getItem()["on_hand"])
}

func TestOverReceiptIsRejected(t *testing.T) {
	f := newFixture(t)

	result := f.store.Push(f.buildMovement("receive", "10.001", row{"purchase_order_id": f.addOrder()}))

	testkit.RequireRejected(t, api.ErrorCodeReceiptExceedsOrder, result)
}

func TestSentReceivedQuantityIsIgnored(t *testing.T) {
	f := newFixture(t)
	line := f.buildLine("10", "90")
	line["received_qty"] = "10"

	require.Equal(t, []any{"sent", "0"}, f.getOrderProgress(f.addOrder(row{"lines": []row{line}})))
}

func TestCancellingKeepsReceivedStock(t *testing.T) {
	f := newFixture(t)
	orderID := f.addOrder()
	f.addMovement("receive", "7", row{"purchase_order_id": orderID})

	f.store.Update("purchase_orders", orderID, row{"status": "cancelled"})

	require.Equal(t, "7", f.getItem()["on_hand"])
}

func TestCancelledOrderCannotBeReceived(t *testing.T) {
	f := newFixture(t)
	orderID := f.addOrder(row{"status": "cancelled"})

	results := f.store.PushAll(
		f.buildMovement("receive", "1", row{"purchase_order_id": orderID}),
		testkit.NewUpdate("purchase_orders", orderID, row{"status": "received"}),
	)

	for _, result := range results {
		testkit.RequireRejected(t, api.ErrorCodeOrderNotOpen, result)
	}
}

func TestPartReceivedCannotBeSetDirectly(t *testing.T) {
	f := newFixture(t)

	result := f.store.Push(testkit.NewUpdate("purchase_orders", f.addOrder(), row{"status": "part_received"}))

	testkit.RequireRejected(t, api.ErrorCodeInvalidTransition, result)
}

func TestSentOrderIsNeitherEditedNorDeleted(t *testing.T) {
	f := newFixture(t)
	orderID := f.addOrder()

	results := f.store.PushAll(
		testkit.NewUpdate("purchase_orders", orderID, row{"lines": []row{f.buildLine("12", "90")}}),
		testkit.NewDelete("purchase_orders", orderID),
	)

	for _, result := range results {
		testkit.RequireRejected(t, api.ErrorCodeNotEditable, result)
	}
}

func TestOrderTaxFollowsDraftLines(t *testing.T) {
	f := newFixture(t)
	orderID := f.addOrder(row{"status": "draft", "tax_rate": "10"})

	f.store.Update("purchase_orders", orderID, row{"lines": []row{f.buildLine("12", "90")}})

	require.Equal(t, "108.00", f.store.GetRow("purchase_orders", orderID)["tax_amount"])
}

func TestTaxRateIsFrozenAtFirstReceipt(t *testing.T) {
	f := newFixture(t)
	orderID := f.addOrder(row{"tax_rate": "10"})
	f.addMovement("receive", "1", row{"purchase_order_id": orderID})

	result := f.store.Push(testkit.NewUpdate("purchase_orders", orderID, row{"tax_rate": "20"}))

	testkit.RequireRejected(t, api.ErrorCodeNotEditable, result)
}
