package accounting

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/identity"
	"sunwright/server/internal/model"
)

// numberInUseCondition repeats the predicate of the invoices_number index.
const numberInUseCondition = "number = ? AND (opening_number IS NULL OR status <> 'void')"

// issueInvoice sets the dates, recipient, number and status that invoice has once it leaves draft.
func issueInvoice(tx *database.Tx, invoice *model.Invoice) error {
	if err := assignDates(tx, invoice); err != nil {
		return err
	}
	customer, err := database.Get[*model.Customer](tx, invoice.CustomerID)
	if err != nil {
		return err
	}
	invoice.BillToName, invoice.BillingAddress = &customer.Name, customer.BillingAddress
	invoice.Status = calculateStatus(invoice)
	if invoice.OpeningNumber != nil {
		return assignOpeningNumber(tx, invoice)
	}
	return assignNextNumber(tx, invoice)
}

func assignDates(tx *database.Tx, invoice *model.Invoice) error {
	company, err := tx.GetCompany()
	if err != nil {
		return err
	}
	changeDate, err := tx.GetLocalDate(tx.Change.Time)
	if err != nil {
		return err
	}
	if invoice.IssueDate == nil || *invoice.IssueDate > changeDate {
		invoice.IssueDate = &changeDate
	}
	if invoice.DueDate == nil {
		invoice.DueDate = new(invoice.IssueDate.AddDays(company.PaymentTermsDays))
	}
	return requireUnlockedDate(tx, "issue_date", *invoice.IssueDate)
}

// assignOpeningNumber allows the number of a voided opening invoice, so that a mistyped one can be entered again.
func assignOpeningNumber(tx *database.Tx, invoice *model.Invoice) error {
	invoice.Number = invoice.OpeningNumber
	isDuplicate, err := tx.Exists("invoices", numberInUseCondition, invoice.Number)
	if err == nil && isDuplicate {
		return apperror.New(api.ErrorCodeDuplicateInvoiceNumber, "Another invoice has this number").WithField("opening_number")
	}
	return err
}

// assignNextNumber skips the numbers that opening invoices already hold.
func assignNextNumber(tx *database.Tx, invoice *model.Invoice) error {
	for {
		sequenceNumber, err := identity.AllocateInvoiceSequenceNumber(tx)
		if err != nil {
			return err
		}
		invoice.Number = new(database.FormatDocumentNumber("INV", sequenceNumber))
		if isDuplicate, err := tx.Exists("invoices", numberInUseCondition, invoice.Number); err != nil || !isDuplicate {
			return err
		}
	}
}
