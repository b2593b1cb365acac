package inventory_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

// newMistypedFixture holds 100 at 100, and a receipt of 100 at a mistyped 1,000, whose ID it returns.
func newMistypedFixture(t *testing.T) (fixture, string) {
	f := newFixture(t)
	f.addMovement("receive", "100")
	return f, f.ReceiveStock(f.itemID, "100", "1000")
}

func (f fixture) correctReceipt(receiptID, qty, unitCost string) {
	f.store.Insert("receipt_corrections", buildCorrection(receiptID, qty, unitCost).Row)
}

func TestCorrectingCostRestatesStockAndProject(t *testing.T) {
	f, receiptID := newMistypedFixture(t)
	f.addMovement("issue", "16")

	f.correctReceipt(receiptID, "100", "100")

	require.Equal(t, valueTotals{"18400.00", "1600.00", "0.00"}, f.sumAllValues())
	require.Equal(t, "1600.00", f.Admin.GetRow("projects", f.projectID)["material_cost"])
}

func TestReturnAfterCorrectionEntersAtCorrectedCost(t *testing.T) {
	f, receiptID := newMistypedFixture(t)
	f.addMovement("issue", "20")
	f.correctReceipt(receiptID, "100", "100")

	f.addMovement("return", "20")

	require.Equal(t, valueTotals{"20000.00", "0.00", "0.00"}, f.sumAllValues())
}

func TestCorrectionRestatesWriteOff(t *testing.T) {
	f, receiptID := newMistypedFixture(t)
	f.addMovement("adjust", "10", row{"direction": "down"})

	f.correctReceipt(receiptID, "100", "100")

	require.Equal(t, valueTotals{"19000.00", "0.00", "1000.00"}, f.sumAllValues())
}

func TestLastCorrectionToArriveHolds(t *testing.T) {
	f, receiptID := newMistypedFixture(t)
	f.correctReceipt(receiptID, "100", "10")
	offlineCorrection := buildCorrection(receiptID, "100", "100").WithTime(time.Now().Add(-time.Hour))
	testkit.RequireAccepted(t, f.store.Push(offlineCorrection))

	f.correctReceipt(f.ReceiveStock(f.itemID, "1", "1"), "1", "100")

	require.Equal(t, "20100.00", f.sumAllValues().stockValue)
}

func TestCorrectionKeepsCostEditedWhileOutOfStock(t *testing.T) {
	f := newFixture(t)
	receiptID := f.ReceiveStock(f.itemID, "1", "1000")
	f.addMovement("issue", "1")
	f.store.Update("items", f.itemID, row{"unit_cost": "70"})
	f.addMovement("adjust", "2", row{"direction": "up"})

	f.correctReceipt(receiptID, "1", "100")

	require.Equal(t, valueTotals{"140.00", "100.00", "-140.00"}, f.sumAllValues())
}

func TestIssueDrawsOnNextReceiptWhenItsOwnIsLowered(t *testing.T) {
	f := newFixture(t)
	receiptID := f.addMovement("receive", "10")
	f.addMovement("issue", "10")
	f.ReceiveStock(f.itemID, "10", "130")

	f.correctReceipt(receiptID, "0", "100")

	require.Equal(t, valueTotals{"0.00", "1300.00", "0.00"}, f.sumAllValues())
}

func TestCorrectionBelowZeroStockIsRejected(t *testing.T) {
	f, receiptID := newMistypedFixture(t)
	f.addMovement("issue", "150")

	testkit.RequireRejected(t, api.ErrorCodeInsufficientStock, f.store.Push(buildCorrection(receiptID, "49", "100")))
}

func TestCorrectingQuantityReopensOrder(t *testing.T) {
	f := newFixture(t)
	orderID := f.addOrder()
	receiptID := f.addMovement("receive", "10", row{"purchase_order_id": orderID})

	f.correctReceipt(receiptID, "8", "90")

	require.Equal(t, []any{"part_received", "8"}, f.getOrderProgress(orderID))
	require.Equal(t, valueTotals{"720.00", "0.00", "0.00"}, f.sumAllValues())
}

func TestCorrectionCannotExceedOrder(t *testing.T) {
	f := newFixture(t)
	receiptID := f.addMovement("receive", "6", row{"purchase_order_id": f.addOrder()})

	testkit.RequireRejected(t, api.ErrorCodeReceiptExceedsOrder, f.store.Push(buildCorrection(receiptID, "11", "90")))
}

func TestCorrectionLeavesLockedMonthUnchanged(t *testing.T) {
	f := newFixture(t)
	receiptID := f.ReceiveStock(f.itemID, "10", "1000", row{"at": "2025-03-05T12:00:00Z"})
	f.addMovement("issue", "4", row{"at": "2025-03-06T12:00:00Z"})
	f.Admin.Update("companies", f.ID, row{"books_locked_through": "2025-03-31"})

	f.correctReceipt(receiptID, "10", "100")

	require.Equal(t, valueTotals{"6000.00", "4000.00", "0.00"}, f.sumValues("2025-03-31"))
}

func TestOnlyReceiptsAreCorrected(t *testing.T) {
	f, _ := newMistypedFixture(t)

	result := f.store.Push(buildCorrection(f.addMovement("issue", "1"), "2", "100"))

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, result)
}

func TestAccountantCorrectsReceiptsButMovesNoStock(t *testing.T) {
	f, receiptID := newMistypedFixture(t)
	accountant := f.AddUser(api.RoleAccountant)

	testkit.RequireAccepted(t, accountant.Push(buildCorrection(receiptID, "100", "100")))
	testkit.RequireRejected(t, api.ErrorCodeForbidden, accountant.Push(f.buildMovement("receive", "1")))
}
