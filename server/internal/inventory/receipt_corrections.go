package inventory

import (
	"maps"
	"slices"
	"time"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var correctionRules = syncengine.Rules[*model.ReceiptCorrection]{Insert: insertCorrection}

func insertCorrection(tx *database.Tx, correction *model.ReceiptCorrection) error {
	receipt, err := database.Get[*model.StockMovement](tx, correction.StockMovementID)
	if err != nil {
		return err
	}
	if receipt.Type != api.MovementTypeReceive {
		return apperror.NewValidation("stock_movement_id", "must name a movement of type receive")
	}
	itemLedger, err := openLedger(tx, receipt.ItemID)
	if err != nil {
		return err
	}
	posted, err := loadHistory(itemLedger, receipt)
	if err != nil {
		return err
	}
	corrections, err := loadLatestCorrections(tx, posted.listReceiptIDs())
	if err != nil {
		return err
	}
	// The last correction to arrive holds, even if it was made earlier offline, so created_at must keep that order.
	if latest := corrections[receipt.ID]; latest != nil && !correction.CreatedAt.After(latest.CreatedAt) {
		correction.CreatedAt = latest.CreatedAt.Add(time.Microsecond)
		correction.UpdatedAt = correction.CreatedAt
	}
	corrections[receipt.ID] = correction
	corrected := replayHistory(posted, corrections)
	if corrected.balance.qty.IsNegative() {
		return errInsufficientStock
	}
	var endSequenceNumber *int
	if corrected.isFinal {
		endSequenceNumber = new(itemLedger.latest.SequenceNumber)
	}
	if err := storeReplayedRange(tx, receipt.ItemID, posted.startSequenceNumber, endSequenceNumber); err != nil {
		return err
	}
	if err := postDifferences(itemLedger, receipt, sumCosts(posted), corrected); err != nil {
		return err
	}
	return tx.Insert(correction)
}

// loadLatestCorrections returns the latest correction of each of the receipts that has one, by receipt ID.
func loadLatestCorrections(tx *database.Tx, receiptIDs database.Array[string]) (map[string]*model.ReceiptCorrection, error) {
	corrections, err := database.List[*model.ReceiptCorrection](tx, "stock_movement_id = ANY(?)", receiptIDs)
	byReceiptID := map[string]*model.ReceiptCorrection{}
	for _, correction := range corrections {
		byReceiptID[correction.StockMovementID] = correction
	}
	return byReceiptID, err
}

// postDifferences brings the item, its projects and receipt's order to what the corrected history gives.
func postDifferences(itemLedger *ledger, receipt *model.StockMovement, postedCosts costTotals, corrected replayResult) error {
	costDifferences := buildCostDifferences(postedCosts, corrected.costs)
	receiptDifference := buildReceiptDifference(receipt, itemLedger.balance, corrected.balance, costDifferences)
	if err := correctOrder(itemLedger.tx, receiptDifference); err != nil {
		return err
	}
	for _, movement := range slices.Insert(costDifferences, 0, receiptDifference) {
		if movement.Qty.IsZero() && movement.ValueDelta.IsZero() {
			continue
		}
		movement.At, movement.UnitCost = itemLedger.tx.Now, corrected.balance.unitCost
		if err := itemLedger.appendMovement(movement); err != nil {
			return err
		}
	}
	itemLedger.balance = corrected.balance
	return itemLedger.storeBalance()
}

// buildCostDifferences returns a correction for each project, and a revalue that restates the stock losses
// which were valued at the wrong average.
func buildCostDifferences(posted, corrected costTotals) []*model.StockMovement {
	var differences []*model.StockMovement
	for _, projectID := range slices.Sorted(maps.Keys(posted.byProjectID)) {
		differences = append(differences, &model.StockMovement{
			Type: api.MovementTypeCorrection, ProjectID: &projectID,
			ValueDelta: posted.byProjectID[projectID].cost.Minus(corrected.byProjectID[projectID].cost),
		})
	}
	return append(differences, &model.StockMovement{
		Type: api.MovementTypeRevalue, IsAutomatic: true, ValueDelta: posted.stockLoss.Minus(corrected.stockLoss),
	})
}

// buildReceiptDifference returns the correction of receipt itself: the part of the balance's change
// that costDifferences do not account for.
func buildReceiptDifference(receipt *model.StockMovement, posted, corrected balance, costDifferences []*model.StockMovement) *model.StockMovement {
	qtyDelta := corrected.qty.Sub(posted.qty)
	difference := &model.StockMovement{
		Type: api.MovementTypeCorrection, ItemID: receipt.ItemID, PurchaseOrderID: receipt.PurchaseOrderID,
		Qty: qtyDelta.Abs(), ValueDelta: corrected.getValue().Minus(posted.getValue()),
	}
	for _, costDifference := range costDifferences {
		difference.ValueDelta = difference.ValueDelta.Minus(costDifference.ValueDelta)
	}
	switch {
	case qtyDelta.IsPositive():
		difference.Direction = new(api.DirectionUp)
	case qtyDelta.IsNegative():
		difference.Direction = new(api.DirectionDown)
	}
	return difference
}

func correctOrder(tx *database.Tx, difference *model.StockMovement) error {
	if difference.PurchaseOrderID == nil {
		return nil
	}
	order, err := database.Get[*model.PurchaseOrder](tx, *difference.PurchaseOrderID)
	if err != nil {
		return err
	}
	_, err = addReceivedQty(tx, order, difference.ItemID, getSignedQty(difference))
	return err
}
