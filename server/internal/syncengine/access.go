package syncengine

import (
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
)

// GetReadable returns the row of type T with id for a route outside /sync. The error is forbidden if the
// actor's role reads no row of the table, and not_found if it does not read this one. Hidden fields are not cleared.
func GetReadable[T model.Row](tx *database.Tx, id string) (row T, err error) {
	grant := policy.GetGrant(tx.Actor.Role, row.TableName())
	if grant.Read == "" {
		return row, apperror.NewForbidden()
	}
	rowID, err := parseRowID(id)
	if err != nil {
		return row, apperror.NewNotFound(row.TableName())
	}
	return getMatching[T](tx, rowID, grant.Read)
}

// RequireReference returns a not_found error for field unless id names a row of table that the actor
// reads or once read. The engine calls it for every x-references field that a change sets.
func RequireReference(tx *database.Tx, table, id, field string) error {
	predicate := policy.GetGrant(tx.Actor.Role, table).KnownRows()
	isKnown, err := hasMatchingRow(tx, table, id, predicate)
	if err == nil && !isKnown {
		return apperror.NewNotFound(table).WithField(field)
	}
	return err
}

// hasMatchingRow loads the whole row if every row matches, since the rules that follow usually read it.
func hasMatchingRow(tx *database.Tx, table, id string, predicate policy.Predicate) (bool, error) {
	if predicate != policy.AllRows {
		return tx.Exists(table, "id = ? AND ?", id, predicate.Bind(tx.Actor))
	}
	row, err := tx.FindRow(table, id)
	return row != nil, err
}

// RequirePermission returns a forbidden error unless predicate matches the stored row.
func RequirePermission(tx *database.Tx, row model.Row, predicate policy.Predicate) error {
	if predicate == policy.AllRows {
		return nil
	}
	for _, alternative := range predicate.ListAlternatives() {
		if isAllowed, err := hasMatchingRow(tx, row.TableName(), row.GetBase().ID, alternative); isAllowed || err != nil {
			return err
		}
	}
	return apperror.NewForbidden()
}

// InsertAuthorizedRow inserts row and checks the actor's Insert predicate at once. The engine checks it only after
// the Insert rule, so a rule calls this ahead of checks whose errors an unauthorized user must not receive.
func InsertAuthorizedRow(tx *database.Tx, row model.Row) error {
	if err := tx.Insert(row); err != nil {
		return err
	}
	return RequirePermission(tx, row, policy.GetGrant(tx.Actor.Role, row.TableName()).Insert)
}

func getMatching[T model.Row](tx *database.Tx, id string, predicate policy.Predicate) (T, error) {
	if predicate == policy.AllRows {
		return database.Get[T](tx, id)
	}
	row, err := database.Find[T](tx, "id = ? AND ?", id, predicate.Bind(tx.Actor))
	if err == nil && model.IsNil(row) {
		return row, apperror.NewNotFound(row.TableName())
	}
	return row, err
}
