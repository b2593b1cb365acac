package commissioning

import (
	"time"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// calculateWarrantyEnd returns the warranty end of unit's predecessor, or without one, that of its own installation.
func calculateWarrantyEnd(tx *database.Tx, unit *model.Equipment) (*model.Date, error) {
	predecessor, err := findPredecessor(tx, unit.ID)
	if err != nil {
		return nil, err
	}
	if predecessor != nil {
		return predecessor.WarrantyEnd, nil
	}
	item, err := database.Get[*model.Item](tx, unit.ItemID)
	if err != nil || item.WarrantyMonths == nil {
		return nil, err
	}
	return new(addMonths(unit.InstalledOn, *item.WarrantyMonths)), nil
}

// addMonths returns the date monthCount months later, clamped to that month's last day.
func addMonths(date model.Date, monthCount int) model.Date {
	year, month, day := date.Time().Date()
	firstDay := time.Date(year, month+time.Month(monthCount), 1, 0, 0, 0, 0, time.UTC)
	dayCount := firstDay.AddDate(0, 1, -1).Day()
	return model.NewDate(firstDay.AddDate(0, 0, min(day, dayCount)-1))
}

// refreshWarranties recalculates warranty_end of the unit with unitID, which may be nil, and of its successors.
func refreshWarranties(tx *database.Tx, unitID *string) error {
	for unitID != nil {
		unit, err := database.Get[*model.Equipment](tx, *unitID)
		if err != nil {
			return err
		}
		warrantyEnd, err := calculateWarrantyEnd(tx, unit)
		if err != nil {
			return err
		}
		if err := tx.Modify(unit, func() { unit.WarrantyEnd = warrantyEnd }); err != nil {
			return err
		}
		unitID = unit.ReplacedByID
	}
	return nil
}

// fillMissingWarranties dates the units that were recorded before their item had warranty_months.
// A later change of warranty_months leaves installed units on the terms under which they were sold.
func fillMissingWarranties(tx *database.Tx, previous, item *model.Item) error {
	if previous == nil || item == nil || previous.WarrantyMonths != nil || item.WarrantyMonths == nil {
		return nil
	}
	units, err := database.List[*model.Equipment](tx, "item_id = ? AND warranty_end IS NULL AND id NOT IN (?)",
		item.ID, tx.Query("equipment").Select("replaced_by_id").Where("replaced_by_id IS NOT NULL"))
	if err != nil {
		return err
	}
	for _, unit := range units {
		warrantyEnd := addMonths(unit.InstalledOn, *item.WarrantyMonths)
		if err := tx.Modify(unit, func() { unit.WarrantyEnd = &warrantyEnd }); err != nil {
			return err
		}
		if err := refreshWarranties(tx, unit.ReplacedByID); err != nil {
			return err
		}
	}
	return nil
}
