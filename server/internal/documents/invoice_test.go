package documents_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit/pdftest"
)

// addInvoice inserts an issued invoice of 2 × 500 at 10%.
func (f *fixture) addInvoice(mutations ...func(invoice *model.Invoice)) string {
	return insertRow(f, &model.Invoice{
		CustomerID: f.customerID, ProjectID: &f.projectID, Number: new("INV-0001"), Status: api.InvoiceStatusIssued,
		Lines: []model.SalesLine{buildLine("Panel installation", "2", "500")}, TaxRate: *parseDecimal("10"),
		IssueDate: new(model.Date("2026-07-01")), DueDate: new(model.Date("2026-07-15")),
		BillToName: new("Nora Adams"), BillingAddress: new("9 Old Mill Road\nLyons, CO 80540"),
	}, append(mutations, func(invoice *model.Invoice) {
		invoice.Subtotal, invoice.Tax, invoice.Total = model.CalculateTotals(invoice.Lines, invoice.TaxRate)
	})...)
}

func (f *fixture) addCreditNote(invoiceID string) string {
	return insertRow(f, &model.CreditNote{
		InvoiceID: invoiceID, Number: new("CN-0001"), Date: "2026-08-03", Reason: new("One panel fewer"),
		Subtotal: parseMoney("500"), Tax: parseMoney("50"), Total: parseMoney("550"),
	})
}

// addOverpaidInvoice inserts an invoice that was paid in full, credited by half and partly refunded.
func (f *fixture) addOverpaidInvoice() string {
	id := f.addInvoice()
	insertRow(f, &model.Refund{InvoiceID: id, Amount: parseMoney("500"), Date: "2026-08-10", Method: api.PaymentMethodCard})
	f.addCreditNote(id)
	insertRow(f, &model.Payment{InvoiceID: id, Amount: parseMoney("1100"), Date: "2026-07-09", Method: api.PaymentMethodBank, Reference: new("TX-77")})
	modifyRow(f, id, func(invoice *model.Invoice) {
		invoice.Status = api.InvoiceStatusPaid
		invoice.Paid, invoice.Credited, invoice.Refunded = parseMoney("1100"), parseMoney("550"), parseMoney("500")
	})
	return id
}

func markDraft(invoice *model.Invoice) {
	invoice.Status, invoice.Number, invoice.IssueDate = api.InvoiceStatusDraft, nil, nil
	invoice.BillToName, invoice.BillingAddress = nil, nil
}

func addSixtyLines(invoice *model.Invoice) { invoice.Lines = slices.Repeat(invoice.Lines, 60) }

func TestInvoiceShowsCompanyLinesAndTotals(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderInvoice, f.addInvoice())

	expected := "Ridgeline Solar 2200 Pearl Street Boulder, CO 80302 Tax ID 84-1234567 Invoice INV-0001 " +
		"Bill to Nora Adams 9 Old Mill Road Lyons, CO 80540 Project Whitfield residence 418 Juniper Lane, Boulder " +
		"Issue date Jul 1, 2026 Due date Jul 15, 2026 Balance due $1,100.00 " +
		"Description Qty Unit price Amount Panel installation 2 $500.00 $1,000.00 " +
		"How to pay Flatirons Bank Routing 107000000, account 55501234 Please quote INV-0001 with your payment. " +
		"Subtotal $1,000.00 Tax (10%) $100.00 Total $1,100.00 Ridgeline Solar · Tax ID 84-1234567 Page 1 of 1"
	require.Equal(t, expected, actual)
}

func TestDraftInvoiceShowsTheCurrentBillingAddress(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderInvoice, f.addInvoice(markDraft))

	require.Contains(t, actual, "Bill to Nora Whitfield PO Box 12 Boulder, CO 80306")
}

func TestDraftInvoiceIsMarkedOnEveryPage(t *testing.T) {
	f := newFixture(t)

	pages := pdftest.ReadPages(t, f.renderFile(f.RenderInvoice, f.addInvoice(markDraft, addSixtyLines)).Content)

	require.Greater(t, len(pages), 1)
	for _, page := range pages {
		require.Contains(t, page, "DRAFT")
	}
}

func TestVoidInvoiceAsksForNoPayment(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderInvoice, f.addInvoice(func(invoice *model.Invoice) { invoice.Status = api.InvoiceStatusVoid }))

	require.Contains(t, actual, "VOID This invoice has been voided.")
	require.NotRegexp(t, "Balance due|How to pay", actual)
}

func TestSixtyLinesContinueUnderRepeatedHeaders(t *testing.T) {
	f := newFixture(t)

	pages := pdftest.ReadPages(t, f.renderFile(f.RenderInvoice, f.addInvoice(addSixtyLines)).Content)

	require.Equal(t, 60, strings.Count(strings.Join(pages, " "), "Panel installation"))
	for index, page := range pages {
		require.Regexp(t, fmt.Sprintf("INV-0001.* Description Qty Unit price Amount .* Page %d of 3$", index+1), page)
	}
}

func TestInvoiceListsItsActivityByDate(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderInvoice, f.addOverpaidInvoice())

	require.Contains(t, actual, "Jul 9, 2026 Payment · Bank transfer · TX-77 -$1,100.00 "+
		"Aug 3, 2026 Credit note · CN-0001 -$550.00 Aug 10, 2026 Refund · Card $500.00")
}

func TestNegativeBalanceIsARefundDue(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderInvoice, f.addOverpaidInvoice())

	require.Contains(t, actual, "Total $1,100.00 Credited -$550.00 Paid -$1,100.00 Refunded $500.00 Refund due $50.00")
}

func TestOpeningInvoiceIsNamedByItsOldNumber(t *testing.T) {
	f := newFixture(t)
	id := f.addInvoice(func(invoice *model.Invoice) { invoice.Number, invoice.OpeningNumber = nil, new(`../2025/"17`) })

	require.Equal(t, "Invoice-2025-17.pdf", f.renderFile(f.RenderInvoice, id).Name)
}

func TestLanguageDefaultsToTheUsers(t *testing.T) {
	f := newFixture(t)
	modifyRow(f, f.Admin.ID, func(user *model.User) { user.Language = new(api.LanguageEs) })

	require.Contains(t, f.renderText(f.RenderInvoice, f.addInvoice()), "Factura INV-0001")
}

func TestLocaleOverridesTheUsersLanguage(t *testing.T) {
	f := newFixture(t)
	modifyRow(f, f.Admin.ID, func(user *model.User) { user.Language = new(api.LanguageEs) })
	f.locale = "fr-FR"

	require.Contains(t, f.renderText(f.RenderInvoice, f.addInvoice()), "Échéance 15 juil. 2026 Reste à payer 1 100,00 $US")
}

func TestCreditNoteNamesItsInvoiceAndTotals(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderCreditNote, f.addCreditNote(f.addInvoice()))

	require.Contains(t, actual, "Credit note CN-0001 Customer Nora Adams 9 Old Mill Road")
	require.Contains(t, actual, "Credit on invoice INV-0001 of Jul 1, 2026 One panel fewer $500.00")
	require.Contains(t, actual, "Subtotal $500.00 Tax (10%) $50.00 Total $550.00")
}
