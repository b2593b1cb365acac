package inventory

import (
	"github.com/shopspring/decimal"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var usageRules = syncengine.Rules[*model.MaterialUsage]{Insert: insertUsage, Update: updateUsage, Delete: deleteUsage}

func insertUsage(tx *database.Tx, usage *model.MaterialUsage) error {
	task, err := database.Get[*model.Task](tx, usage.TaskID)
	if err != nil {
		return err
	}
	usage.ProjectID, usage.UserID = task.ProjectID, tx.Actor.UserID
	if err := syncengine.InsertAuthorizedRow(tx, usage); err != nil {
		return err
	}
	return addUsedQty(tx, usage, usage.Qty)
}

func updateUsage(tx *database.Tx, previous, usage *model.MaterialUsage) error {
	if err := addUsedQty(tx, usage, usage.Qty.Sub(previous.Qty)); err != nil {
		return err
	}
	return tx.Update(previous, usage)
}

func deleteUsage(tx *database.Tx, usage *model.MaterialUsage) error {
	if err := addUsedQty(tx, usage, usage.Qty.Neg()); err != nil {
		return err
	}
	return tx.Delete(usage)
}

func addUsedQty(tx *database.Tx, usage *model.MaterialUsage, qtyDelta decimal.Decimal) error {
	material, err := getOrInsertMaterial(tx, usage.ProjectID, usage.ItemID)
	if err != nil {
		return err
	}
	return reconcileMaterial(tx, material, material.UsedQty.Add(qtyDelta))
}
