package inventory

import (
	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/model"
)

const unitCostScale = 6

// balance is an item's quantity in the store, at its moving-average unit cost.
type balance struct{ qty, unitCost decimal.Decimal }

func (b balance) getValue() model.Money { return model.NewMoney(b.qty.Mul(b.unitCost)) }

// applyMovement returns the balance after movement. A receive or a return enters at its own UnitCost,
// a revalue sets the average to it, and the other types move at the average.
func (b balance) applyMovement(movement *model.StockMovement) balance {
	result := balance{qty: b.qty.Add(getSignedQty(movement)), unitCost: movement.UnitCost}
	if usesAverageCost(movement) {
		result.unitCost = b.unitCost
	} else if movement.Type != api.MovementTypeRevalue && b.qty.IsPositive() {
		totalCost := b.qty.Mul(b.unitCost).Add(movement.Qty.Mul(movement.UnitCost))
		result.unitCost = totalCost.DivRound(result.qty, unitCostScale)
	}
	return result
}

func usesAverageCost(movement *model.StockMovement) bool {
	return movement.Type == api.MovementTypeIssue || movement.Type == api.MovementTypeAdjust
}

// getSignedQty returns movement's effect on on_hand.
func getSignedQty(movement *model.StockMovement) decimal.Decimal {
	if movement.Type == api.MovementTypeIssue || (movement.Direction != nil && *movement.Direction == api.DirectionDown) {
		return movement.Qty.Neg()
	}
	return movement.Qty
}

// projectBalance is the net quantity of an item that was issued to a project, and what it cost the project.
type projectBalance struct {
	qty  decimal.Decimal
	cost model.Money
}

func (p projectBalance) applyMovement(movement *model.StockMovement) projectBalance {
	return projectBalance{qty: p.qty.Sub(getSignedQty(movement)), cost: p.cost.Minus(movement.ValueDelta)}
}

// getUnitCost returns the cost at which a return enters the store. The return limit keeps qty above zero.
func (p projectBalance) getUnitCost() decimal.Decimal {
	// Rounding to cents can leave the cost of a very cheap item just below zero.
	return decimal.Max(decimal.Zero, p.cost.DivRound(p.qty, unitCostScale))
}
