package inventory

import (
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var materialRules = syncengine.Rules[*model.ProjectMaterial]{
	Insert: insertMaterial,
	Update: syncengine.UpdateRow[*model.ProjectMaterial],
	Delete: deleteMaterial,
}

// AddAllocation adds qty to a project's allocation of an item. It ignores an item that is not stocked or was deleted.
func AddAllocation(tx *database.Tx, projectID, itemID string, qty decimal.Decimal) error {
	isStocked, err := tx.Exists("items", "id = ? AND is_stocked", itemID)
	if err != nil || !isStocked {
		return err
	}
	material, err := getOrInsertMaterial(tx, projectID, itemID)
	if err != nil {
		return err
	}
	return tx.Modify(material, func() { material.AllocatedQty = material.AllocatedQty.Add(qty) })
}

func insertMaterial(tx *database.Tx, material *model.ProjectMaterial) error {
	if _, err := getStockedItem(tx, material.ItemID); err != nil {
		return err
	}
	return tx.Insert(material)
}

// deleteMaterial removes an allocation. A row that counts issued stock stays, with nothing allocated.
func deleteMaterial(tx *database.Tx, material *model.ProjectMaterial) error {
	if material.IssuedQty.IsZero() {
		return tx.Delete(material)
	}
	return tx.Modify(material, func() { material.AllocatedQty = decimal.Zero })
}

func getOrInsertMaterial(tx *database.Tx, projectID, itemID string) (*model.ProjectMaterial, error) {
	id := syncengine.BuildNaturalID(projectID, itemID)
	material, err := database.FindByID[*model.ProjectMaterial](tx, id)
	if err != nil || material != nil {
		return material, err
	}
	material = &model.ProjectMaterial{Base: model.Base{ID: id}, ProjectID: projectID, ItemID: itemID}
	return material, insertMaterial(tx, material)
}

// postProjectMovement posts the store's issue to a project, or a return from it.
func postProjectMovement(tx *database.Tx, movement *model.StockMovement) error {
	material, err := getOrInsertMaterial(tx, *movement.ProjectID, movement.ItemID)
	if err != nil {
		return err
	}
	if movement.Type == api.MovementTypeReturn && movement.Qty.GreaterThan(material.IssuedQty.Sub(material.UsedQty)) {
		return errReturnExceedsIssued
	}
	return reconcileMaterial(tx, material, material.UsedQty, movement)
}

// reconcileMaterial stores usedQty and posts the store's movements. Before them it posts the automatic movement
// that keeps the net automatic issues equal to max(0, usedQty - the store's net issues).
func reconcileMaterial(tx *database.Tx, material *model.ProjectMaterial, usedQty decimal.Decimal, movements ...*model.StockMovement) error {
	manualQty, at := material.IssuedQty.Sub(material.AutomaticQty), tx.Change.Time
	for _, movement := range movements {
		manualQty, at = manualQty.Sub(getSignedQty(movement)), movement.At
	}
	automaticQty := decimal.Max(decimal.Zero, usedQty.Sub(manualQty))
	if qtyDelta := automaticQty.Sub(material.AutomaticQty); !qtyDelta.IsZero() {
		movements = slices.Insert(movements, 0, buildAutomaticMovement(material.ProjectID, qtyDelta, at))
	}
	if err := postMovements(tx, material.ItemID, movements...); err != nil {
		return err
	}
	return tx.Modify(material, func() {
		material.IssuedQty, material.AutomaticQty, material.UsedQty = manualQty.Add(automaticQty), automaticQty, usedQty
	})
}

func buildAutomaticMovement(projectID string, issuedQtyDelta decimal.Decimal, at time.Time) *model.StockMovement {
	movement := &model.StockMovement{
		Type: api.MovementTypeIssue, Qty: issuedQtyDelta.Abs(), ProjectID: &projectID, At: at, IsAutomatic: true,
	}
	if issuedQtyDelta.IsNegative() {
		movement.Type = api.MovementTypeReturn
	}
	return movement
}
