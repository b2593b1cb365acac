package database

import "sunwright/server/internal/model"

// Observer reacts to the writes of one table, inside their transaction. Its error rejects the change.
// It lets a package react to a table that another package owns.
type Observer struct {
	table  string
	notify func(tx *Tx, previous, current model.Row) error
}

// NewObserver returns an Observer that calls handle after every write of a row of type T, derived
// writes included. previous is nil after an insert, and current is nil after a delete.
func NewObserver[T model.Row](handle func(tx *Tx, previous, current T) error) Observer {
	return Observer{
		table: model.GetTableName[T](),
		notify: func(tx *Tx, previous, current model.Row) error {
			previousRow, _ := previous.(T)
			currentRow, _ := current.(T)
			return handle(tx, previousRow, currentRow)
		},
	}
}

// AddObservers registers observers, which run in registration order. Call it before the first write.
func (s *Store) AddObservers(observers ...Observer) {
	for _, observer := range observers {
		s.observers[observer.table] = append(s.observers[observer.table], observer)
	}
}
