package database

import (
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sunwright/server/internal/model"
)

// insertBatchSize keeps a multi-row INSERT under PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 500

// Insert adds row to the company. It fills in a missing ID and timestamps.
// Consecutive inserts into one table become one statement. Like every write, it is sent before the next read,
// so a constraint violation can surface at a later call: check uniqueness with Exists first.
func (tx *Tx) Insert(row model.Row) error {
	base := row.GetBase()
	base.CompanyID = tx.Actor.CompanyID
	if base.ID == "" {
		base.ID = uuid.NewString()
	}
	if base.CreatedAt.IsZero() {
		base.CreatedAt, base.UpdatedAt = tx.Change.Time, tx.Change.Time
	}
	if count := len(tx.pendingInserts); count == insertBatchSize || count > 0 && tx.pendingInserts[0].TableName() != row.TableName() {
		if err := tx.queuePendingInserts(); err != nil {
			return err
		}
	}
	tx.pendingInserts = append(tx.pendingInserts, model.Clone(row))
	return tx.recordWrite(nil, row)
}

func (tx *Tx) queuePendingInserts() error {
	if len(tx.pendingInserts) == 0 {
		return nil
	}
	first := tx.pendingInserts[0]
	rows := reflect.MakeSlice(reflect.SliceOf(reflect.TypeOf(first)), 0, len(tx.pendingInserts))
	for _, row := range tx.pendingInserts {
		rows = reflect.Append(rows, reflect.ValueOf(row))
	}
	tx.pendingInserts = nil
	return tx.queueStatement(func(session *gorm.DB) *gorm.DB { return session.Create(rows.Interface()) })
}

// Update stores the columns in which current differs from previous. It is the write of a table's
// Update rule; a write that the server derives goes through Modify.
func (tx *Tx) Update(previous, current model.Row) error {
	columns := model.ListChangedColumns(previous, current)
	if len(columns) == 0 {
		return nil
	}
	// The values are encoded when the batch is sent, and the caller may change current before then.
	values := model.Clone(current)
	err := tx.queueStatement(func(session *gorm.DB) *gorm.DB {
		return session.Model(values).Where("company_id = ? AND id = ?", tx.Actor.CompanyID, previous.GetBase().ID).
			Select(columns).UpdateColumns(values)
	})
	if err != nil {
		return fmt.Errorf("update %s: %w", current.TableName(), err)
	}
	return tx.recordWrite(previous, current)
}

// Modify runs mutate, which changes row in place, and stores the result as a derived write:
// updated_at stays, and the changed fields conflict with no user's edit.
func (tx *Tx) Modify(row model.Row, mutate func()) error {
	previous := model.Clone(row)
	mutate()
	for _, column := range model.ListChangedColumns(previous, row) {
		delete(row.GetBase().EditTimes.ByField, column)
	}
	return tx.Update(previous, row)
}

// Delete removes row.
func (tx *Tx) Delete(row model.Row) error {
	statement := fmt.Sprintf("DELETE FROM %s WHERE company_id = ? AND id = ?", row.TableName())
	err := tx.queueStatement(func(session *gorm.DB) *gorm.DB {
		return session.Exec(statement, tx.Actor.CompanyID, row.GetBase().ID)
	})
	if err != nil {
		return fmt.Errorf("delete from %s: %w", row.TableName(), err)
	}
	return tx.recordWrite(row, nil)
}

// DeleteAll removes the rows of type T that match condition.
func DeleteAll[T model.Row](tx *Tx, condition any, arguments ...any) error {
	rows, err := List[T](tx, condition, arguments...)
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := tx.Delete(row); err != nil {
			return err
		}
	}
	return nil
}

// recordWrite adds the row's sync entry and runs its table's observers.
func (tx *Tx) recordWrite(previous, current model.Row) error {
	row := current
	if row == nil {
		row = previous
	}
	delete(tx.cachedRows, getRowKey(row))
	entry := SyncEntry{Table: row.TableName(), RowID: row.GetBase().ID, UserID: AllUsersID, Deleted: current == nil}
	if partitionedRow, isPartitioned := row.(model.PartitionedRow); isPartitioned {
		entry.PartitionID = partitionedRow.PartitionID()
	}
	tx.AddSyncEntry(entry)
	for _, observer := range tx.store.observers[entry.Table] {
		if err := observer.notify(tx, previous, current); err != nil {
			return err
		}
	}
	return nil
}
