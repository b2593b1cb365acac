package accounting_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/accounting"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
)

type totalsVector struct {
	Name     string
	Lines    []row
	TaxRate  string `json:"tax_rate"`
	Expected row
}

func TestInvoiceTotalsMatchVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[[]totalsVector](t, "invoice_totals") {
		t.Run(vector.Name, func(t *testing.T) {
			f := newFixture(t)
			for _, line := range vector.Lines {
				line["desc"] = "Panels"
			}
			f.requireInvoice(f.addDraft("0", row{"lines": vector.Lines, "tax_rate": vector.TaxRate}), vector.Expected)
		})
	}
}

type creditVector struct {
	Name            string
	InvoiceSubtotal string `json:"invoice_subtotal"`
	TaxRate         string `json:"tax_rate"`
	Expected        []row
}

func TestCreditNoteTotalsMatchVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[[]creditVector](t, "credit_notes") {
		t.Run(vector.Name, func(t *testing.T) {
			f := newFixture(t)
			invoiceID := f.addIssuedInvoice(vector.InvoiceSubtotal, row{"tax_rate": vector.TaxRate})
			for _, expected := range vector.Expected {
				noteID := f.applyChange(buildCreditNote(invoiceID, expected["subtotal"].(string)))
				require.Subset(t, f.GetRow("credit_notes", noteID), expected)
			}
		})
	}
}

type statusVector struct {
	Name     string
	Invoice  *model.Invoice
	Expected json.RawMessage
}

func TestBalanceAndStatusMatchVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[[]statusVector](t, "invoice_statuses") {
		t.Run(vector.Name, func(t *testing.T) {
			actual := row{"balance": vector.Invoice.Balance(), "status": accounting.CalculateStatus(vector.Invoice)}
			testkit.RequireJSON(t, vector.Expected, actual)
		})
	}
}
