package quotes_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestQuoteTakesTheCompanyTaxRate(t *testing.T) {
	company := testkit.NewCompany(t)

	actual := company.Admin.GetRow("quotes", company.AddQuote())

	require.Subset(t, actual, Row{"subtotal": "10000.00", "tax": "1000.00", "total": "11000.00"})
}

func TestQuoteKeepsAnExplicitZeroTaxRate(t *testing.T) {
	company := testkit.NewCompany(t)

	actual := company.Admin.GetRow("quotes", company.AddQuote(Row{"tax_rate": "0"}))

	require.Equal(t, "10000.00", actual["total"])
}

func TestQuoteDefaultsToItsAuthorAndTheCustomerSite(t *testing.T) {
	company := testkit.NewCompany(t)

	actual := company.Admin.GetRow("quotes", company.AddQuote())

	require.Subset(t, actual, Row{"owner_id": company.Admin.ID, "site_address": "418 Juniper Lane, Boulder"})
}

func TestEditingADraftRecalculatesItsTotal(t *testing.T) {
	company := testkit.NewCompany(t)
	quoteID := company.AddQuote()

	company.Admin.Update("quotes", quoteID, Row{"lines": testkit.BuildQuoteLines("500")})

	require.Equal(t, "550.00", company.Admin.GetRow("quotes", quoteID)["total"])
}

func TestInvalidDraftIsRejected(t *testing.T) {
	balance := Row{"label": "Balance", "percent": "50"}
	cases := map[string]struct {
		values   Row
		expected api.ErrorCode
	}{
		"negative total": {Row{"lines": testkit.BuildQuoteLines("-1")}, api.ErrorCodeNegativeTotal},
		"deposit above the subtotal": {
			Row{"payment_schedule": []Row{{"label": "Deposit", "amount": "10000.01"}, balance}}, api.ErrorCodeScheduleExceedsTotal,
		},
		"instalment with percent and amount": {
			Row{"payment_schedule": []Row{{"label": "Deposit", "amount": "5", "percent": "5"}, balance}}, api.ErrorCodeValidationFailed,
		},
		"instalment with no value": {Row{"payment_schedule": []Row{{"label": "Deposit"}, balance}}, api.ErrorCodeValidationFailed},
		"signature":                {Row{"signature": "M0 0L5 5"}, api.ErrorCodeValidationFailed},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			company := testkit.NewCompany(t)

			actual := company.Admin.Push(testkit.NewUpdate("quotes", company.AddQuote(), testCase.values))

			testkit.RequireRejected(t, testCase.expected, actual)
		})
	}
}

func TestVariationOfAnotherCustomersProjectIsRejected(t *testing.T) {
	company := testkit.NewCompany(t)

	actual := company.Admin.Push(testkit.NewInsert("quotes", Row{
		"customer_id": company.AddCustomer(), "project_id": company.AddProject(), "lines": testkit.BuildQuoteLines("500"),
	}))

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, actual)
}

func TestWonQuoteCannotBeDeleted(t *testing.T) {
	company := testkit.NewCompany(t)

	actual := company.Admin.Push(testkit.NewDelete("quotes", company.AddQuote(Row{"status": "won"})))

	testkit.RequireRejected(t, api.ErrorCodeNotEditable, actual)
}

func TestDeletingACustomerDeletesOnlyItsQuotes(t *testing.T) {
	company := testkit.NewCompany(t)
	customerID := company.AddCustomer()
	company.AddQuote(Row{"customer_id": customerID, "status": "won"})
	expected := []any{company.AddQuote()}

	company.Admin.Delete("customers", customerID)

	require.Equal(t, expected, testkit.CollectField(company.Admin.ListRows("quotes"), "id"))
}

func TestDeletingAProjectDeletesItsVariations(t *testing.T) {
	company := testkit.NewCompany(t)
	customer := Row{"customer_id": company.AddCustomer()}
	projectID := company.AddProject(customer)
	company.AddQuote(customer, Row{"project_id": projectID})

	company.Admin.Delete("projects", projectID)

	require.Empty(t, company.Admin.ListRows("quotes"))
}
