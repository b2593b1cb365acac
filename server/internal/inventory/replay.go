package inventory

import (
	"maps"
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

func sumCosts(posted history) costTotals {
	totals := costTotals{byProjectID: maps.Clone(posted.openingProjectBalances)}
	for _, movement := range posted.movements {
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

// replayResult is the state at the end of a corrected history.
type replayResult struct {
	balance balance
	costs   costTotals
	// isFinal is true if a longer replay would pass through this state and continue as the ledger does. It would not
	// if stock ran short, since those movements then draw on a future receipt, and may not if no stock is left,
	// since it can only infer an edit of the cost.
	isFinal bool
}

// replayHistory values posted again, as if each receipt had been entered with the values of its
// correction. It changes no movement of posted.
func replayHistory(posted history, correctionsByReceiptID map[string]*model.ReceiptCorrection) replayResult {
	current, currentValue := posted.openingBalance, posted.openingBalance.getValue()
	totals := costTotals{byProjectID: maps.Clone(posted.openingProjectBalances)}
	queue := slices.Clone(posted.movements)
	previousUnitCost, hasRunShort := current.unitCost, false
	for len(queue) > 0 {
		index := findNextIndex(queue, current)
		movement := *queue[index]
		correction := correctionsByReceiptID[movement.ID]
		switch {
		case correction != nil:
			movement.Qty, movement.UnitCost = correction.Qty, correction.UnitCost
		case movement.Type == api.MovementTypeReturn:
			movement.UnitCost = totals.byProjectID[*movement.ProjectID].getUnitCost()
		case usesAverageCost(&movement) && current.qty.IsZero() && !movement.UnitCost.Equal(previousUnitCost):
			// The cost was edited while the item was out of stock, which writes no revalue.
			current.unitCost = movement.UnitCost
		}
		if !isDifference(&movement) {
			current = current.applyMovement(&movement)
			nextValue := current.getValue()
			movement.ValueDelta, currentValue = nextValue.Minus(currentValue), nextValue
			totals.addMovement(&movement)
			hasRunShort = hasRunShort || current.qty.IsNegative()
		}
		previousUnitCost = queue[index].UnitCost
		// Remove queue[index] by shifting the elements before it, so that index 0 takes constant time.
		copy(queue[1:], queue[:index])
		queue = queue[1:]
	}
	return replayResult{balance: current, costs: totals, isFinal: !hasRunShort && current.qty.IsPositive()}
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
