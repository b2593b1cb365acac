package commissioning

import (
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var equipmentRules = syncengine.Rules[*model.Equipment]{
	Insert: insertEquipment,
	Update: updateEquipment,
	Delete: deleteEquipment,
}

func insertEquipment(tx *database.Tx, unit *model.Equipment) (err error) {
	if !slices.Contains(tx.Change.Fields, "installed_on") {
		if unit.InstalledOn, err = tx.GetLocalDate(tx.Change.Time); err != nil {
			return err
		}
	}
	if err := validateEquipment(tx, unit); err != nil {
		return err
	}
	if unit.WarrantyEnd, err = calculateWarrantyEnd(tx, unit); err != nil {
		return err
	}
	if err := tx.Insert(unit); err != nil {
		return err
	}
	return refreshWarranties(tx, unit.ReplacedByID)
}

func updateEquipment(tx *database.Tx, previous, unit *model.Equipment) error {
	if err := validateEquipment(tx, unit); err != nil {
		return err
	}
	if err := tx.Update(previous, unit); err != nil {
		return err
	}
	if previous.InstalledOn != unit.InstalledOn {
		if err := refreshWarranties(tx, &unit.ID); err != nil {
			return err
		}
	}
	if model.HasEqualField(previous, unit, "replaced_by_id") {
		return nil
	}
	if err := refreshWarranties(tx, previous.ReplacedByID); err != nil {
		return err
	}
	return refreshWarranties(tx, unit.ReplacedByID)
}

// deleteEquipment removes unit from its chain of replacements, and links its neighbours.
func deleteEquipment(tx *database.Tx, unit *model.Equipment) error {
	predecessor, err := findPredecessor(tx, unit.ID)
	if err != nil {
		return err
	}
	if err := tx.Delete(unit); err != nil {
		return err
	}
	if predecessor != nil {
		return tx.Modify(predecessor, func() { predecessor.ReplacedByID = unit.ReplacedByID })
	}
	return refreshWarranties(tx, unit.ReplacedByID)
}

func validateEquipment(tx *database.Tx, unit *model.Equipment) error {
	if err := requireOpenTask(tx, unit.TableName(), unit.ProjectID); err != nil {
		return err
	}
	isDuplicate, err := tx.Exists(unit.TableName(),
		"item_id = ? AND lower(serial_number) = lower(?) AND id <> ?", unit.ItemID, unit.SerialNumber, unit.ID)
	if err != nil {
		return err
	}
	if isDuplicate {
		return apperror.New(api.ErrorCodeDuplicateSerial, "The serial number is already recorded for this item").
			WithField("serial_number")
	}
	return validateReplacement(tx, unit)
}

// validateReplacement keeps each chain of replacements in one project, without branches or cycles.
func validateReplacement(tx *database.Tx, unit *model.Equipment) error {
	if unit.ReplacedByID == nil {
		return nil
	}
	predecessor, err := findPredecessor(tx, *unit.ReplacedByID)
	if err != nil {
		return err
	}
	if predecessor != nil && predecessor.ID != unit.ID {
		return apperror.NewValidation("replaced_by_id", "already replaces another unit")
	}
	for successor := unit; successor.ReplacedByID != nil; {
		if *successor.ReplacedByID == unit.ID {
			return apperror.NewValidation("replaced_by_id", "forms a cycle of replacements")
		}
		if successor, err = database.Get[*model.Equipment](tx, *successor.ReplacedByID); err != nil {
			return err
		}
		if successor.ProjectID != unit.ProjectID {
			return apperror.NewValidation("replaced_by_id", "belongs to another project")
		}
	}
	return nil
}

// findPredecessor returns the unit that unitID replaced, or nil.
func findPredecessor(tx *database.Tx, unitID string) (*model.Equipment, error) {
	return database.Find[*model.Equipment](tx, "replaced_by_id = ?", unitID)
}

func rejectInstalledItemDelete(tx *database.Tx, previous, item *model.Item) error {
	if item != nil {
		return nil
	}
	isInstalled, err := tx.IsReferenced("item_id", previous.ID, "equipment")
	if err == nil && isInstalled {
		return apperror.New(api.ErrorCodeItemInUse, "The item has installed equipment")
	}
	return err
}
