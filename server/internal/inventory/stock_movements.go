package inventory

import (
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var movementRules = syncengine.Rules[*model.StockMovement]{Insert: insertMovement}

func insertMovement(tx *database.Tx, movement *model.StockMovement) error {
	if err := validateMovement(movement); err != nil {
		return err
	}
	hasUnitCost := slices.Contains(tx.Change.Fields, "unit_cost")
	switch {
	case movement.ProjectID != nil:
		return postProjectMovement(tx, movement)
	case movement.PurchaseOrderID != nil:
		return postOrderReceipt(tx, movement, hasUnitCost)
	case movement.Type == api.MovementTypeReceive && !hasUnitCost:
		item, err := database.Get[*model.Item](tx, movement.ItemID)
		if err != nil {
			return err
		}
		movement.UnitCost = item.UnitCost
	}
	return postMovements(tx, movement.ItemID, movement)
}

func validateMovement(movement *model.StockMovement) error {
	needsProject := movement.Type == api.MovementTypeIssue || movement.Type == api.MovementTypeReturn
	switch {
	case movement.Type == api.MovementTypeRevalue || movement.Type == api.MovementTypeCorrection:
		return apperror.NewValidation("type", "must be receive, issue, return or adjust")
	case !movement.Qty.IsPositive():
		return apperror.NewValidation("qty", "must be greater than 0")
	case needsProject != (movement.ProjectID != nil):
		return apperror.NewValidation("project_id", "must be set for an issue or a return, and null otherwise")
	case (movement.Type == api.MovementTypeAdjust) != (movement.Direction != nil):
		return apperror.NewValidation("direction", "must be set for an adjust, and null otherwise")
	case movement.Type != api.MovementTypeReceive && movement.PurchaseOrderID != nil:
		return apperror.NewValidation("purchase_order_id", "must be null unless type is receive")
	default:
		return nil
	}
}
