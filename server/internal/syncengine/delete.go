package syncengine

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/policy"
)

func (r Rules[T]) applyDelete(tx *database.Tx, grant policy.Grant, change change) error {
	stored, err := tx.FindRow(r.getName(), change.rowID)
	if err != nil {
		return err
	}
	if stored == nil {
		return acceptRepeatedDelete(tx, r.getName(), change.rowID)
	}
	row, err := getMatching[T](tx, change.rowID, grant.KnownRows())
	if err != nil {
		return err
	}
	if err := RequirePermission(tx, row, grant.Delete); err != nil {
		return err
	}
	tx.Audit(r.getName(), change.rowID, api.AuditActionDelete)
	return r.Delete(tx, row)
}

func acceptRepeatedDelete(tx *database.Tx, table, id string) error {
	wasDeleted, err := tx.WasDeleted(table, id)
	if err == nil && !wasDeleted {
		return apperror.NewNotFound(table)
	}
	return err
}
