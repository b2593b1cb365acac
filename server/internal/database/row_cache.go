package database

import (
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/model"
)

type rowKey struct{ table, id string }

func getRowKey(row model.Row) rowKey { return rowKey{table: row.TableName(), id: row.GetBase().ID} }

// FindRow returns a copy of the row of table with id, or nil if there is none. The transaction reads a row again
// only after writing it: its snapshot, or the company's lock, excludes every other change.
func (tx *Tx) FindRow(table, id string) (model.Row, error) {
	row, isCached := tx.cachedRows[rowKey{table: table, id: id}]
	if !isCached {
		row = model.NewRowOfTable(table)
		if result := tx.Query(table).Where("id = ?", id).Find(row); result.Error != nil || result.RowsAffected == 0 {
			return nil, result.Error
		}
		tx.cachedRows[getRowKey(row)] = row
	}
	return model.Clone(row), nil
}

// FindByID returns the row of type T with id, or nil if there is none.
func FindByID[T model.Row](tx *Tx, id string) (T, error) {
	row, err := tx.FindRow(model.GetTableName[T](), id)
	typedRow, _ := row.(T)
	return typedRow, err
}

// Get returns the row of type T with id, or a not_found error.
func Get[T model.Row](tx *Tx, id string) (T, error) {
	row, err := FindByID[T](tx, id)
	if err == nil && model.IsNil(row) {
		return row, apperror.NewNotFound(row.TableName())
	}
	return row, err
}
