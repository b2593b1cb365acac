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
	corrections, err := loadLatestCorrections(tx, receipt.ItemID)
	if err != nil {
		return err
	}
	// The last correction to arrive holds, even if it was made earlier offline, so created_at must keep that order.
	if latest := corrections[receipt.ID]; latest != nil && !correction.CreatedAt.After(latest.CreatedAt) {
		correction.CreatedAt = latest.CreatedAt.Add(time.Microsecond)
		correction.UpdatedAt = correction.CreatedAt
	}
	corrections[receipt.ID] = correction
	if err := postDifferences(tx, receipt, corrections); err != nil {
		return err
	}
	return tx.Insert(correction)
}

// loadLatestCorrections returns the latest correction of each corrected receipt of an item, by receipt ID.
func loadLatestCorrections(tx *database.Tx, itemID string) (map[string]*model.ReceiptCorrection, error) {
	corrections, err := database.List[*model.ReceiptCorrection](tx, "stock_movement_id IN (?)",
		tx.Query("stock_movements").Select("id").Where("item_id = ?", itemID))
	byReceiptID := map[string]*model.ReceiptCorrection{}
	for _, correction := range corrections {
		byReceiptID[correction.StockMovementID] = correction
	}
	return byReceiptID, err
}

// postDifferences brings the item, its projects and receipt's order to what the corrected history gives.
func postDifferences(tx *database.Tx, receipt *model.StockMovement, corrections map[string]*model.ReceiptCorrection) error {
	itemLedger, err := openLedger(tx, receipt.ItemID)
	if err != nil {
		return err
	}
	var history []*model.StockMovement
	err = tx.Query("stock_movements").Where("item_id = ?", receipt.ItemID).Order("sequence_number").Find(&history).Error
	if err != nil {
		return err
	}
	corrected, correctedCosts := replayHistory(history, corrections)
	if corrected.qty.IsNegative() {
		return errInsufficientStock
	}
	costDifferences := buildCostDifferences(sumCosts(history), correctedCosts)
	receiptDifference := buildReceiptDifference(receipt, itemLedger.balance, corrected, costDifferences)
	if err := correctOrder(tx, receiptDifference); err != nil {
		return err
	}
	for _, movement := range slices.Insert(costDifferences, 0, receiptDifference) {
		if movement.Qty.IsZero() && movement.ValueDelta.IsZero() {
			continue
		}
		movement.At, movement.UnitCost = tx.Now, corrected.unitCost
		if err := itemLedger.appendMovement(movement); err != nil {
			return err
		}
	}
	itemLedger.balance = corrected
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
