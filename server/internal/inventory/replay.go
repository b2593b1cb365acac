package inventory

import (
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/model"
)

// costTotals are the costs that an item's movements have charged.
type costTotals struct {
	byProjectID map[string]projectBalance
	// stockLoss is the value that adjustments and revalues removed.
	stockLoss model.Money
}

func sumCosts(movements []*model.StockMovement) costTotals {
	totals := costTotals{byProjectID: map[string]projectBalance{}}
	for _, movement := range movements {
		totals.addMovement(movement)
	}
	return totals
}

func (c *costTotals) addMovement(movement *model.StockMovement) {
	switch {
	case movement.ProjectID != nil:
		c.byProjectID[*movement.ProjectID] = c.byProjectID[*movement.ProjectID].applyMovement(movement)
	case movement.Type == api.MovementTypeAdjust || movement.Type == api.MovementTypeRevalue:
		c.stockLoss = c.stockLoss.Minus(movement.ValueDelta)
	}
}

// replayHistory values an item's history again, as if each receipt had been entered with the values of its
// correction. It changes no row of history.
func replayHistory(history []*model.StockMovement, correctionsByReceiptID map[string]*model.ReceiptCorrection) (balance, costTotals) {
	var current balance
	totals := sumCosts(nil)
	queue := slices.Clone(history)
	previous := &model.StockMovement{}
	for len(queue) > 0 {
		index := findNextIndex(queue, current)
		movement := model.Clone(queue[index])
		correction := correctionsByReceiptID[movement.ID]
		switch {
		case correction != nil:
			movement.Qty, movement.UnitCost = correction.Qty, correction.UnitCost
		case movement.Type == api.MovementTypeReturn:
			movement.UnitCost = totals.byProjectID[*movement.ProjectID].getUnitCost()
		case usesAverageCost(movement) && current.qty.IsZero() && !movement.UnitCost.Equal(previous.UnitCost):
			// The cost was edited while the item was out of stock, which writes no revalue.
			current.unitCost = movement.UnitCost
		}
		if !isDifference(movement) {
			next := current.applyMovement(movement)
			movement.ValueDelta, current = next.getValue().Minus(current.getValue()), next
			totals.addMovement(movement)
		}
		previous = queue[index]
		// Remove queue[index] by shifting the elements before it, so that index 0 takes constant time.
		copy(queue[1:], queue[:index])
		queue = queue[1:]
	}
	return current, totals
}

// findNextIndex returns 0, unless a lowered receipt leaves too little stock for the first movement of queue.
// That movement then draws on the next receipt, so that receipt's index is returned.
func findNextIndex(queue []*model.StockMovement, current balance) int {
	if isDifference(queue[0]) || !current.qty.Add(getSignedQty(queue[0])).IsNegative() {
		return 0
	}
	return max(0, slices.IndexFunc(queue, func(movement *model.StockMovement) bool {
		return movement.Type == api.MovementTypeReceive
	}))
}

// isDifference reports whether a receipt correction wrote movement.
func isDifference(movement *model.StockMovement) bool {
	return movement.Type == api.MovementTypeCorrection || (movement.Type == api.MovementTypeRevalue && movement.IsAutomatic)
}
