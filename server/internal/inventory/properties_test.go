package inventory_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func drawDecimal(t *rapid.T, label string, minUnits, maxUnits int64, scale int32) string {
	return decimal.New(rapid.Int64Range(minUnits, maxUnits).Draw(t, label), -scale).String()
}

// drawChanges returns stock changes of every kind. Some are rejected when they are pushed.
func drawChanges(t *rapid.T, f fixture) []testkit.Change {
	projectIDs := []string{f.projectID, f.AddProject()}
	taskID := f.AddTask(f.projectID)
	changes := []testkit.Change{f.buildMovement("receive", "50"), f.buildUsage(taskID, "1")}
	receiptIDs, usageIDs := []string{changes[0].RowID()}, []string{changes[1].RowID()}
	actions := []string{"receive", "issue", "return", "up", "down", "revalue", "use", "delete_usage", "correct"}
	for _, action := range rapid.SliceOfN(rapid.SampledFrom(actions), 5, 25).Draw(t, "actions") {
		qty, unitCost := drawDecimal(t, "qty", 1, 60_000, 3), drawDecimal(t, "unit_cost", 0, 900_000_000, 6)
		var change testkit.Change
		switch action {
		case "receive":
			change = f.buildMovement(action, qty, row{"unit_cost": unitCost})
			receiptIDs = append(receiptIDs, change.RowID())
		case "issue", "return":
			change = f.buildMovement(action, qty, row{"project_id": projectIDs[rapid.IntRange(0, 1).Draw(t, "project")]})
		case "up", "down":
			change = f.buildMovement("adjust", qty, row{"direction": action})
		case "revalue":
			change = testkit.NewUpdate("items", f.itemID, row{"unit_cost": unitCost})
		case "use":
			change = f.buildUsage(taskID, qty)
			usageIDs = append(usageIDs, change.RowID())
		case "delete_usage":
			change = testkit.NewDelete("material_usages", rapid.SampledFrom(usageIDs).Draw(t, "usage"))
		case "correct":
			change = buildCorrection(rapid.SampledFrom(receiptIDs).Draw(t, "receipt"), qty, unitCost)
		}
		changes = append(changes, change)
	}
	return changes
}

// expectedRejections includes not_found, which answers the delete of a usage whose insert was rejected.
var expectedRejections = []api.ErrorCode{api.ErrorCodeInsufficientStock, api.ErrorCodeReturnExceedsIssued, api.ErrorCodeNotFound}

func TestMovementsAddUpToStock(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		f := newFixture(t)
		for _, result := range f.Admin.PushAll(drawChanges(t, f)...) {
			if result.Code != nil {
				require.Contains(t, expectedRejections, *result.Code, *result.Reason)
			}
		}

		movementsBySequenceNumber := map[float64]row{}
		for _, movement := range f.store.ListRows("stock_movements") {
			movementsBySequenceNumber[movement["sequence_number"].(float64)] = movement
		}
		var onHand decimal.Decimal
		for index := range len(movementsBySequenceNumber) {
			movement := movementsBySequenceNumber[float64(index+1)]
			qty := parseDecimal(movement["qty"])
			if movement["type"] == "issue" || movement["direction"] == "down" {
				qty = qty.Neg()
			}
			onHand = onHand.Add(qty)
			require.False(t, onHand.IsNegative())
		}
		item := f.getItem()
		require.Equal(t, onHand.String(), item["on_hand"])
		require.Equal(t, onHand.Mul(parseDecimal(item["unit_cost"])).StringFixed(2), f.sumAllValues().stockValue)
	})
}

func TestCorrectionToSameValuesPostsNothing(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		f := newFixture(t)
		receiptID := f.ReceiveStock(f.itemID, "2000", "99.99")
		f.Admin.PushAll(drawChanges(t, f)...)
		expectedCount := len(f.store.ListRows("stock_movements"))

		f.correctReceipt(receiptID, "2000", "99.99")

		require.Len(t, f.store.ListRows("stock_movements"), expectedCount)
	})
}
