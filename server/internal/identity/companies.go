package identity

import (
	"regexp"
	"time"

	"github.com/bojanz/currency"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

const booksLockField = "books_locked_through"

// timeZonePattern excludes host-specific files that time.LoadLocation accepts and devices do not, such as "localtime".
var timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

var companyRules = syncengine.Rules[*model.Company]{Update: updateCompany}

func updateCompany(tx *database.Tx, previous, company *model.Company) error {
	if err := validateRegion(company, ""); err != nil {
		return err
	}
	if company.NextInvoiceNumber < previous.NextInvoiceNumber {
		return apperror.New(api.ErrorCodeInvoiceNumberLowered, "The next invoice number can only be raised").
			WithField("next_invoice_number")
	}
	if company.Currency != previous.Currency {
		if err := requireNoIssuedInvoice(tx); err != nil {
			return err
		}
	}
	if err := tx.Update(previous, company); err != nil {
		return err
	}
	if model.HasEqualField(previous, company, booksLockField) {
		return nil
	}
	tx.Audit(company.TableName(), company.ID, api.AuditActionLockBooks, booksLockField)
	// This follows the write, so that it uses a time zone set by the same change.
	return validateBooksLock(tx, company.BooksLockedThrough)
}

// validateRegion checks the currency and the time zone. fieldPrefix starts the field path of its errors.
func validateRegion(company *model.Company, fieldPrefix string) error {
	if !currency.IsValid(company.Currency) {
		return apperror.NewValidation(fieldPrefix+"currency", "is not an ISO 4217 code")
	}
	location, err := time.LoadLocation(company.TimeZone)
	if err != nil || location == time.Local || !timeZonePattern.MatchString(company.TimeZone) {
		return apperror.NewValidation(fieldPrefix+"time_zone", "is not an IANA time zone")
	}
	return nil
}

func requireNoIssuedInvoice(tx *database.Tx) error {
	hasIssuedInvoice, err := tx.Exists("invoices", "status <> ?", api.InvoiceStatusDraft)
	if err == nil && hasIssuedInvoice {
		return apperror.New(api.ErrorCodeCurrencyLocked, "The currency cannot change after an invoice is issued").
			WithField("currency")
	}
	return err
}

func validateBooksLock(tx *database.Tx, lockedThrough *model.Date) error {
	today, err := tx.GetLocalDate(tx.Now)
	if err == nil && lockedThrough != nil && *lockedThrough > today {
		return apperror.New(api.ErrorCodeFutureDate, "The books cannot be locked through a future date").WithField(booksLockField)
	}
	return err
}
