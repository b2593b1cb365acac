package syncengine

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
)

// Table is the Rules of any row type.
type Table interface {
	getName() string
	applyChange(tx *database.Tx, change change) error
}

// Rules are a table's business rules. Each performs its own write, and a nil rule forbids its operation.
// Before a rule runs, the engine has checked the role, the schema and the references, and merged conflicts.
// tx.Change describes the edit.
type Rules[T model.Row] struct {
	Insert func(tx *database.Tx, row T) error
	// Update runs only if a field changes.
	Update func(tx *database.Tx, previous, row T) error
	Delete func(tx *database.Tx, row T) error
	// Resolvers replace the later-change-wins rule for single fields.
	Resolvers map[string]Resolver[T]
	// Preconditions are server-owned fields that a change may put in base_values.
	// A stored value that differs rejects the change with the mapped error.
	Preconditions map[string]*apperror.Error
}

// Resolver decides whether proposed's value of a field replaces stored's; they differ. base is the row as the
// user saw it: stored, with the change's base_values. A value that loses is reported as a conflict.
type Resolver[T model.Row] func(tx *database.Tx, base, stored, proposed T) (wins bool, err error)

// InsertRow is an Insert rule with no checks of its own.
func InsertRow[T model.Row](tx *database.Tx, row T) error { return tx.Insert(row) }

// UpdateRow is an Update rule with no checks of its own.
func UpdateRow[T model.Row](tx *database.Tx, previous, row T) error { return tx.Update(previous, row) }

// DeleteRow is a Delete rule with no checks of its own.
func DeleteRow[T model.Row](tx *database.Tx, row T) error { return tx.Delete(row) }

func (Rules[T]) getName() string { return model.GetTableName[T]() }

func (r Rules[T]) applyChange(tx *database.Tx, change change) error {
	grant := policy.GetGrant(tx.Actor.Role, r.getName())
	if !grant.AllowsOperation(change.Op) {
		return apperror.NewForbidden()
	}
	switch {
	case change.Op == api.OperationInsert && r.Insert != nil:
		return r.applyInsert(tx, grant, change)
	case change.Op == api.OperationUpdate && r.Update != nil:
		return r.applyUpdate(tx, grant, change)
	case change.Op == api.OperationDelete && r.Delete != nil:
		return r.applyDelete(tx, grant, change)
	default:
		return apperror.NewForbidden()
	}
}
