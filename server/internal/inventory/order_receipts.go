package inventory

import (
	"slices"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// receiveOutstanding posts a receipt for the rest of each line. The caller stores order.
func receiveOutstanding(tx *database.Tx, order *model.PurchaseOrder) error {
	for index, line := range order.Lines {
		if !isOutstanding(line) {
			continue
		}
		receipt := &model.StockMovement{
			Type: api.MovementTypeReceive, Qty: line.Qty.Sub(line.ReceivedQty), UnitCost: line.UnitCost, PurchaseOrderID: &order.ID,
		}
		if err := postMovements(tx, line.ItemID, receipt); err != nil {
			return err
		}
		order.Lines[index].ReceivedQty = line.Qty
	}
	return nil
}

// postOrderReceipt receives part of an order. Unless hasUnitCost, the receipt enters at the ordered cost.
func postOrderReceipt(tx *database.Tx, receipt *model.StockMovement, hasUnitCost bool) error {
	order, err := database.Get[*model.PurchaseOrder](tx, *receipt.PurchaseOrderID)
	if err != nil {
		return err
	}
	if !isOpen(order) {
		return errOrderNotOpen.WithField("purchase_order_id")
	}
	orderedCost, err := addReceivedQty(tx, order, receipt.ItemID, receipt.Qty)
	if err != nil {
		return err
	}
	if !hasUnitCost {
		receipt.UnitCost = orderedCost.DivRound(receipt.Qty, unitCostScale)
	}
	return postMovements(tx, receipt.ItemID, receipt)
}

// addReceivedQty distributes qtyDelta, which a correction can make negative, over the item's lines in order.
// It returns the cost of qtyDelta on those lines.
func addReceivedQty(tx *database.Tx, order *model.PurchaseOrder, itemID string, qtyDelta decimal.Decimal) (decimal.Decimal, error) {
	lines, cost := slices.Clone(order.Lines), decimal.Zero
	for index, line := range lines {
		if line.ItemID != itemID {
			continue
		}
		lines[index].ReceivedQty = decimal.Min(line.Qty, decimal.Max(decimal.Zero, line.ReceivedQty.Add(qtyDelta)))
		lineDelta := lines[index].ReceivedQty.Sub(line.ReceivedQty)
		qtyDelta, cost = qtyDelta.Sub(lineDelta), cost.Add(lineDelta.Mul(line.UnitCost))
	}
	if !qtyDelta.IsZero() {
		return cost, errReceiptExceedsOrder
	}
	return cost, tx.Modify(order, func() {
		order.Lines = lines
		order.Status = deriveStatus(order)
	})
}

func deriveStatus(order *model.PurchaseOrder) api.PurchaseOrderStatus {
	switch {
	case order.Status == api.PurchaseOrderStatusCancelled:
		return order.Status
	case !slices.ContainsFunc(order.Lines, isOutstanding):
		return api.PurchaseOrderStatusReceived
	case slices.ContainsFunc(order.Lines, func(line model.OrderLine) bool { return line.ReceivedQty.IsPositive() }):
		return api.PurchaseOrderStatusPartReceived
	default:
		return api.PurchaseOrderStatusSent
	}
}

func isOutstanding(line model.OrderLine) bool { return line.ReceivedQty.LessThan(line.Qty) }
