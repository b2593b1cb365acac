package inventory

import (
	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var itemRules = syncengine.Rules[*model.Item]{Insert: insertItem, Update: updateItem, Delete: deleteItem}

func insertItem(tx *database.Tx, item *model.Item) error {
	if err := requireUniqueSKU(tx, item); err != nil {
		return err
	}
	return tx.Insert(item)
}

func updateItem(tx *database.Tx, previous, item *model.Item) error {
	if item.SKU != previous.SKU {
		if err := requireUniqueSKU(tx, item); err != nil {
			return err
		}
	}
	if previous.IsStocked && !item.IsStocked {
		if err := requireUnused(tx, item, errItemInUse.WithField("is_stocked")); err != nil {
			return err
		}
	}
	if item.OnHand.IsPositive() && !item.UnitCost.Equal(previous.UnitCost) {
		revalue := &model.StockMovement{Type: api.MovementTypeRevalue, UnitCost: item.UnitCost}
		if err := postMovements(tx, item.ID, revalue); err != nil {
			return err
		}
	}
	return tx.Update(previous, item)
}

func deleteItem(tx *database.Tx, item *model.Item) error {
	if err := requireUnused(tx, item, errItemInUse); err != nil {
		return err
	}
	return tx.Delete(item)
}

func requireUniqueSKU(tx *database.Tx, item *model.Item) error {
	isDuplicate, err := tx.Exists("items", "lower(sku) = lower(?) AND id <> ?", item.SKU, item.ID)
	if isDuplicate {
		return errDuplicateSKU
	}
	return err
}

// requireUnused returns inUseErr if item has movements, allocations or order lines.
func requireUnused(tx *database.Tx, item *model.Item, inUseErr error) error {
	isInUse, err := tx.IsReferenced("item_id", item.ID, "stock_movements", "project_materials")
	if err == nil && !isInUse {
		var orderCount int64 // With a LIMIT, the planner would scan every order in the hope of an early match.
		err = tx.Query("purchase_orders").Where(model.HasItemLineCondition, item.ID).Count(&orderCount).Error
		isInUse = orderCount > 0
	}
	if isInUse {
		return inUseErr
	}
	return err
}

func getStockedItem(tx *database.Tx, itemID string) (*model.Item, error) {
	item, err := database.Get[*model.Item](tx, itemID)
	if err == nil && !item.IsStocked {
		return nil, errItemNotStocked
	}
	return item, err
}
