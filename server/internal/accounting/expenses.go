package accounting

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var expenseRules = syncengine.Rules[*model.Expense]{
	Insert: insertExpense,
	Update: updateExpense,
	Delete: deleteExpense,
}

func insertExpense(tx *database.Tx, expense *model.Expense) error {
	if err := resolvePostingDate(tx, &expense.Date); err != nil {
		return err
	}
	return tx.Insert(expense)
}

func updateExpense(tx *database.Tx, previous, expense *model.Expense) error {
	if err := requireUnlockedDate(tx, "date", min(previous.Date, expense.Date)); err != nil {
		return err
	}
	return tx.Update(previous, expense)
}

func deleteExpense(tx *database.Tx, expense *model.Expense) error {
	if err := requireUnlockedDate(tx, "date", expense.Date); err != nil {
		return err
	}
	return tx.Delete(expense)
}
