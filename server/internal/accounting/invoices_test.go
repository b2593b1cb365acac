package accounting_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestDraftTakesCompanyTaxRate(t *testing.T) {
	f := newFixture(t)
	f.requireInvoice(f.addDraft("1000"), row{"tax_rate": "10", "total": "1100.00", "status": "draft", "number": nil})
}

func TestEditingDraftRecomputesTotals(t *testing.T) {
	f := newFixture(t)
	id := f.addDraft("1000")
	f.Update("invoices", id, row{"lines": buildLines("600"), "tax_rate": "0"})
	f.requireInvoice(id, row{"subtotal": "600.00", "tax": "0.00", "total": "600.00"})
}

func TestNegativeTotalIsRejected(t *testing.T) {
	f := newFixture(t)
	f.requireRejected(api.ErrorCodeNegativeTotal, f.buildInvoice("-0.01"))
}

func TestOverflowingTotalIsRejected(t *testing.T) {
	f := newFixture(t)
	f.requireRejected(api.ErrorCodeValidationFailed, f.buildInvoice("999999999999"))
}

func TestInvoiceHasOneTo200Lines(t *testing.T) {
	f := newFixture(t)
	f.requireRejected(api.ErrorCodeValidationFailed, f.buildInvoice("1", row{"lines": []row{}}))
	f.requireRejected(api.ErrorCodeValidationFailed, f.buildInvoice("1", row{"lines": slices.Repeat(buildLines("1"), 201)}))
	f.requireInvoice(f.addDraft("1", row{"lines": slices.Repeat(buildLines("1"), 200)}), row{"subtotal": "200.00"})
}

func TestIssuingFreezesTaxRate(t *testing.T) {
	f := newFixture(t)
	f.updateCompany(row{"tax_rate": "22"})
	id := f.addIssuedInvoice("1000")
	f.updateCompany(row{"tax_rate": "24"})
	f.applyChange(buildPayment(id, "1220"))
	f.requireInvoice(id, row{"tax": "220.00", "status": "paid"})
}

func TestIssuingFreezesRecipient(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	f.Company.Admin.Update("customers", f.customerID, row{"name": "Nora Lane", "billing_address": "9 New Street"})
	f.requireInvoice(id, row{"bill_to_name": "Nora Whitfield", "billing_address": "PO Box 12, Boulder"})
}

func TestIssueDates(t *testing.T) {
	queuedAt := time.Date(2024, time.August, 1, 2, 0, 0, 0, time.UTC)
	for name, testCase := range map[string]struct{ draft, expected row }{
		"default to the day of the change in the company's time zone": {nil, row{"issue_date": "2024-07-31", "due_date": "2024-08-14"}},
		"keep an earlier issue date":                                  {row{"issue_date": "2024-07-01"}, row{"issue_date": "2024-07-01", "due_date": "2024-07-15"}},
		"replace a later issue date":                                  {row{"issue_date": "2024-09-01"}, row{"issue_date": "2024-07-31"}},
		"keep a due date":                                             {row{"due_date": "2024-10-01"}, row{"due_date": "2024-10-01"}},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.updateCompany(row{"time_zone": "America/Denver"})
			id := f.applyChange(buildStatusChange(f.addDraft("1000", testCase.draft), "issued").WithTime(queuedAt))
			f.requireInvoice(id, testCase.expected)
		})
	}
}

func TestZeroTotalIsPaidWhenIssued(t *testing.T) {
	f := newFixture(t)
	f.requireInvoice(f.addIssuedInvoice("0"), row{"status": "paid"})
}

func TestIssuingStaleTotalIsRejected(t *testing.T) {
	f := newFixture(t)
	id := f.addDraft("1000")
	offlineEdit := testkit.NewUpdate("invoices", id, row{"lines": buildLines("5000")}).WithBase(row{"lines": buildLines("1000")})
	offlineIssue := buildStatusChange(id, "issued").WithBase(row{"status": "draft", "total": "5500.00"})
	f.Company.Admin.Update("invoices", id, row{"lines": buildLines("600")})

	results := f.PushAll(offlineEdit, offlineIssue)

	testkit.RequireRejected(t, api.ErrorCodeTotalChanged, results[1])
	f.requireInvoice(id, row{"status": "draft", "total": "660.00"})
}

func TestIssuedInvoiceRejectsEditOfEveryField(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	edits := row{
		"customer_id": f.Company.AddCustomer(), "project_id": f.Company.AddProject(), "opening_number": "OLD-1",
		"lines": buildLines("1"), "tax_rate": "0", "issue_date": "2024-01-01", "due_date": "2024-01-01",
	}
	var writableFields []string
	for field, property := range api.GetRowSchema("invoices").Properties {
		if !property.Value.ReadOnly && field != "id" && field != "status" {
			writableFields = append(writableFields, field)
		}
	}
	require.ElementsMatch(t, writableFields, slices.Collect(maps.Keys(edits)))

	for field, value := range edits {
		f.requireRejected(api.ErrorCodeNotEditable, testkit.NewUpdate("invoices", id, row{field: value}))
		f.requireRejected(api.ErrorCodeNotEditable, testkit.NewUpdate("invoices", id, row{field: value, "status": "void"}))
	}
}

func TestInvalidStatusChangesAreRejected(t *testing.T) {
	f := newFixture(t)
	voidID := f.applyChange(buildStatusChange(f.addIssuedInvoice("1000"), "void"))
	for id, statuses := range map[string][]string{
		f.addDraft("1000"):         {"part_paid", "paid", "void"},
		f.addIssuedInvoice("1000"): {"draft", "part_paid", "paid"},
		voidID:                     {"draft", "issued", "part_paid", "paid"},
	} {
		for _, status := range statuses {
			f.requireRejected(api.ErrorCodeInvalidTransition, buildStatusChange(id, status))
		}
	}
}

func TestIssuedInvoiceCannotBeDeleted(t *testing.T) {
	f := newFixture(t)
	f.requireRejected(api.ErrorCodeNotEditable, testkit.NewDelete("invoices", f.addIssuedInvoice("1000")))
}

func TestOtherRolesCannotWriteAccountingTables(t *testing.T) {
	f := newFixture(t)
	id := f.addIssuedInvoice("1000")
	for _, role := range []api.Role{api.RoleProjectManager, api.RoleSales, api.RoleStore, api.RoleTechnician, api.RoleHr} {
		results := f.Company.AddUser(role).PushAll(f.buildInvoice("1"), buildStatusChange(id, "void"),
			buildPayment(id, "1"), buildCreditNote(id, "1"), buildRefund(id, "1"), buildExpense("2024-07-01"))
		for _, result := range results {
			testkit.RequireRejected(t, api.ErrorCodeForbidden, result)
		}
	}
}
