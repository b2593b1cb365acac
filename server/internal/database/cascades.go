package database

import "sunwright/server/internal/model"

// NewCascadeObserver returns an Observer that deletes the Child rows whose column holds the ID of a deleted Parent.
func NewCascadeObserver[Parent, Child model.Row](column string) Observer {
	return NewObserver(func(tx *Tx, previous, current Parent) error {
		if !model.IsNil(current) {
			return nil
		}
		return DeleteAll[Child](tx, column+" = ?", previous.GetBase().ID)
	})
}

// NewUnlinkObserver returns an Observer that applies unlink, as a derived write, to the Child rows that refer to
// a deleted Parent. condition selects them, and takes the parent's ID as its one argument.
func NewUnlinkObserver[Parent, Child model.Row](condition string, unlink func(child Child, parentID string)) Observer {
	return NewObserver(func(tx *Tx, previous, current Parent) error {
		if !model.IsNil(current) {
			return nil
		}
		parentID := previous.GetBase().ID
		children, err := List[Child](tx, condition, parentID)
		if err != nil {
			return err
		}
		for _, child := range children {
			if err := tx.Modify(child, func() { unlink(child, parentID) }); err != nil {
				return err
			}
		}
		return nil
	})
}
