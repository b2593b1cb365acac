package inventory_test

import (
	"cmp"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sunwright/server/internal/database"
	"sunwright/server/internal/testkit"
)

// stockAction is a change that can be made to any item. Its small values often empty the store or repeat a cost.
type stockAction struct {
	Kind, Qty, UnitCost        string
	ProjectIndex, ReceiptIndex int
}

var stockActionGenerator = rapid.Custom(func(t *rapid.T) stockAction {
	kinds := []string{"receive", "issue", "correct", "return", "receive", "issue", "correct", "up", "down", "revalue", "cancel_receipt"}
	return stockAction{
		Kind:         rapid.SampledFrom(kinds).Draw(t, "kind"),
		Qty:          strconv.Itoa(rapid.IntRange(1, 4).Draw(t, "qty")),
		UnitCost:     rapid.SampledFrom([]string{"100", "33.333333", "0.004", "1000"}).Draw(t, "unit_cost"),
		ProjectIndex: rapid.IntRange(0, 1).Draw(t, "project_index"),
		ReceiptIndex: rapid.IntRange(0, 5).Draw(t, "receipt_index"),
	}
})

// itemHistory applies stockActions to the item of its fixture.
type itemHistory struct {
	fixture
	projectIDs []string
	// receiptIDs start with the latest.
	receiptIDs []string
}

func (h *itemHistory) applyAction(action stockAction) {
	var change testkit.Change
	switch action.Kind {
	case "receive":
		change = h.buildMovement("receive", action.Qty, row{"unit_cost": action.UnitCost})
		h.receiptIDs = slices.Insert(h.receiptIDs, 0, change.RowID())
	case "issue", "return":
		change = h.buildMovement(action.Kind, action.Qty, row{"project_id": h.projectIDs[action.ProjectIndex]})
	case "up", "down":
		change = h.buildMovement("adjust", action.Qty, row{"direction": action.Kind})
	case "revalue":
		change = testkit.NewUpdate("items", h.itemID, row{"unit_cost": action.UnitCost})
	case "correct":
		change = buildCorrection(h.receiptIDs[action.ReceiptIndex%len(h.receiptIDs)], action.Qty, action.UnitCost)
	case "cancel_receipt":
		change = buildCorrection(h.receiptIDs[action.ReceiptIndex%len(h.receiptIDs)], "0", action.UnitCost)
	}
	h.store.Push(change)
}

// forceFullReplay makes the item's next correction start from its first movement.
func (f fixture) forceFullReplay() {
	f.Write(func(tx *database.Tx) error {
		if err := tx.Execute("DELETE FROM replayed_ranges WHERE item_id = ?", f.itemID); err != nil {
			return err
		}
		return tx.Execute("INSERT INTO replayed_ranges (company_id, item_id, start_sequence_number) VALUES (?, ?, 0)", f.ID, f.itemID)
	})
}

// listValuations returns the valued fields of the item's movements, in order, and then of the item.
func (f fixture) listValuations() (valuations [][]any) {
	movements := slices.DeleteFunc(f.store.ListRows("stock_movements"), func(movement row) bool { return movement["item_id"] != f.itemID })
	slices.SortFunc(movements, func(first, second row) int {
		return cmp.Compare(first["sequence_number"].(float64), second["sequence_number"].(float64))
	})
	for _, movement := range movements {
		valuations = append(valuations, []any{
			movement["type"], movement["direction"], movement["project_id"], movement["qty"], movement["unit_cost"], movement["value_delta"],
		})
	}
	item := f.getItem()
	return append(valuations, []any{item["on_hand"], item["unit_cost"]})
}

func TestPartialReplayEqualsFullReplay(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		f := newFixture(t)
		partial := &itemHistory{fixture: f, projectIDs: []string{f.projectID, f.AddProject()}}
		full := *partial
		full.itemID = f.AddItem()
		firstReceipt := stockAction{Kind: "receive", Qty: "3", UnitCost: "100"}

		for _, action := range slices.Insert(rapid.SliceOfN(stockActionGenerator, 15, 40).Draw(t, "actions"), 0, firstReceipt) {
			partial.applyAction(action)
			full.forceFullReplay()
			full.applyAction(action)
		}

		require.Equal(t, full.listValuations(), partial.listValuations())
	})
}

func TestCorrectionDoesNotReplayMovementsBeforeTheLastIssue(t *testing.T) {
	f := newFixture(t)
	firstReceiptID := f.addMovement("receive", "10")
	f.addMovement("issue", "5")
	receiptID := f.ReceiveStock(f.itemID, "5", "1000")
	// A replay that read this receipt would value the stock differently.
	f.Write(func(tx *database.Tx) error {
		return tx.Execute("UPDATE stock_movements SET unit_cost = 1 WHERE id = ?", firstReceiptID)
	})

	f.correctReceipt(receiptID, "5", "200")

	require.Equal(t, valueTotals{"1500.00", "500.00", "0.00"}, f.sumAllValues())
}

func TestCorrectionInsideAnEarlierCorrectionsRangeKeepsThatCorrection(t *testing.T) {
	f := newFixture(t)
	firstReceiptID := f.ReceiveStock(f.itemID, "10", "1000")
	f.addMovement("issue", "5")
	receiptID := f.ReceiveStock(f.itemID, "5", "1000")
	f.correctReceipt(firstReceiptID, "10", "100")

	f.correctReceipt(receiptID, "5", "200")

	require.Equal(t, valueTotals{"1500.00", "500.00", "0.00"}, f.sumAllValues())
}

func TestIssueLeftShortByACorrectionDrawsOnAReceiptThatArrivesLater(t *testing.T) {
	f := newFixture(t)
	firstReceiptID := f.addMovement("receive", "10")
	f.addMovement("issue", "10")
	f.addMovement("adjust", "12", row{"direction": "up"})
	f.correctReceipt(firstReceiptID, "0", "100")
	receiptID := f.ReceiveStock(f.itemID, "10", "1000")

	f.correctReceipt(receiptID, "10", "130")

	require.Equal(t, "1300.00", f.sumAllValues().projectCost)
}
