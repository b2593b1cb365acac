package accounting

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// resolvePostingDate sets an omitted date to the day of the change, and requires it to be unlocked.
func resolvePostingDate(tx *database.Tx, date *model.Date) (err error) {
	if *date == "" {
		if *date, err = tx.GetLocalDate(tx.Change.Time); err != nil {
			return err
		}
	}
	return requireUnlockedDate(tx, "date", *date)
}

// requireUnlockedDate returns a books_locked error for field if date is on or before books_locked_through.
func requireUnlockedDate(tx *database.Tx, field string, date model.Date) error {
	company, err := tx.GetCompany()
	if err == nil && company.BooksLockedThrough != nil && date <= *company.BooksLockedThrough {
		return apperror.New(api.ErrorCodeBooksLocked, "The books are locked for that date").WithField(field)
	}
	return err
}
