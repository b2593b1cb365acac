package identity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func pushCompanyUpdate(company *testkit.Company, values testkit.Row) api.ChangeResult {
	return company.Admin.Push(testkit.NewUpdate("companies", company.ID, values))
}

func createCompanyWithInvoice(t *testing.T, status api.InvoiceStatus) *testkit.Company {
	company := testkit.NewCompany(t)
	invoice := &model.Invoice{CustomerID: company.AddCustomer(), Status: status}
	company.Write(func(tx *database.Tx) error { return tx.Insert(invoice) })
	return company
}

func TestCompanyRefusesAnUnknownTimeZoneOrCurrency(t *testing.T) {
	company := testkit.NewCompany(t)
	for _, values := range []testkit.Row{{"time_zone": "Mars/Olympus"}, {"time_zone": "Local"}, {"time_zone": "localtime"}, {"currency": "ABC"}} {
		testkit.RequireRejected(t, api.ErrorCodeValidationFailed, pushCompanyUpdate(company, values))
	}
}

func TestCurrencyCanChangeWhileInvoicesAreDrafts(t *testing.T) {
	company := createCompanyWithInvoice(t, api.InvoiceStatusDraft)
	testkit.RequireAccepted(t, pushCompanyUpdate(company, testkit.Row{"currency": "EUR"}))
}

func TestCurrencyIsLockedByAnIssuedInvoice(t *testing.T) {
	company := createCompanyWithInvoice(t, api.InvoiceStatusIssued)
	testkit.RequireRejected(t, api.ErrorCodeCurrencyLocked, pushCompanyUpdate(company, testkit.Row{"currency": "EUR"}))
}

func TestNextInvoiceNumberOnlyRises(t *testing.T) {
	company := testkit.NewCompany(t)
	testkit.RequireAccepted(t, pushCompanyUpdate(company, testkit.Row{"next_invoice_number": 500}))
	testkit.RequireRejected(t, api.ErrorCodeInvoiceNumberLowered, pushCompanyUpdate(company, testkit.Row{"next_invoice_number": 499}))
}

func TestBooksLockIsLimitedToTodayInTheCompanysTimeZone(t *testing.T) {
	// Kiritimati (UTC+14) is always at least one calendar day ahead of Pago Pago (UTC-11).
	date := model.NewDate(time.Now().UTC().Add(14 * time.Hour))
	lockBooks := func(timeZone string) api.ChangeResult {
		return pushCompanyUpdate(testkit.NewCompany(t), testkit.Row{"time_zone": timeZone, "books_locked_through": date})
	}
	testkit.RequireAccepted(t, lockBooks("Pacific/Kiritimati"))
	testkit.RequireRejected(t, api.ErrorCodeFutureDate, lockBooks("Pacific/Pago_Pago"))
}

func TestLockingAndUnlockingTheBooksAreAudited(t *testing.T) {
	company := testkit.NewCompany(t)
	for _, values := range []testkit.Row{{"books_locked_through": "2020-03-31"}, {"name": "Ridgeline"}, {"books_locked_through": nil}} {
		testkit.RequireAccepted(t, pushCompanyUpdate(company, values))
	}
	response := apitest.StartServer(t).SignInAs(company.Admin).Get("/audit-logs?action=lock_books")
	require.Len(t, apitest.DecodeBody[api.AuditLogPage](response, http.StatusOK).Rows, 2)
}
