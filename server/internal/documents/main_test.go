package documents_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/documents"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/pdftest"
)

func TestMain(m *testing.M) { testkit.RunTests(m) }

type renderFunc = func(context.Context, documents.Request) (documents.File, error)

// fixture is a company with one customer and their project.
type fixture struct {
	*testkit.Company
	*documents.Renderer
	t                     testing.TB
	locale                string
	customerID, projectID string
}

func newFixture(t testing.TB) *fixture {
	f := &fixture{Company: testkit.NewCompany(t), t: t, Renderer: &documents.Renderer{
		Store:     testkit.Store,
		ReadPhoto: func(context.Context, *model.Photo) ([]byte, error) { return pdftest.GenerateNoiseJPEG(64, 48) },
	}}
	modifyRow(f, f.ID, func(company *model.Company) {
		company.Address, company.TaxID = new("2200 Pearl Street\nBoulder, CO 80302"), new("84-1234567")
		company.PaymentInstructions = new("Flatirons Bank\nRouting 107000000, account 55501234")
	})
	f.customerID = f.AddCustomer(testkit.Row{"billing_address": "PO Box 12\nBoulder, CO 80306", "monthly_kwh": "600"})
	f.projectID = f.AddProject(testkit.Row{"customer_id": f.customerID, "site_address": "418 Juniper Lane, Boulder"})
	return f
}

func modifyRow[T model.Row](f *fixture, id string, mutate func(row T)) {
	f.Write(func(tx *database.Tx) error {
		row, err := database.Get[T](tx, id)
		require.NoError(f.t, err)
		return tx.Modify(row, func() { mutate(row) })
	})
}

// insertRow stores row after mutations, without its table's rules, and returns its ID.
func insertRow[T model.Row](f *fixture, row T, mutations ...func(row T)) string {
	for _, mutate := range mutations {
		mutate(row)
	}
	f.Write(func(tx *database.Tx) error { return tx.Insert(row) })
	return row.GetBase().ID
}

func (f *fixture) addItem(name string) string {
	return insertRow(f, &model.Item{
		SKU: "SKU-" + uuid.NewString()[:8], Name: name, Category: api.ItemCategoryPanel, Unit: "pcs", WarrantyMonths: new(120),
	})
}

func (f *fixture) renderFile(render renderFunc, id string) documents.File {
	file, err := render(f.t.Context(), documents.Request{Actor: f.Admin.GetActor(), ID: id, Locale: f.locale})
	require.NoError(f.t, err)
	return file
}

// renderText also fails the test if the document shows a message key or an unset placeholder.
func (f *fixture) renderText(render renderFunc, id string) string {
	text := pdftest.ReadText(f.t, f.renderFile(render, id).Content)
	require.NotRegexp(f.t, `(?i)documents\.\w|<no value>`, text)
	return text
}

func parseDecimal(text string) *decimal.Decimal { return new(decimal.RequireFromString(text)) }

func parseMoney(text string) model.Money { return model.NewMoney(*parseDecimal(text)) }

func buildLine(description, quantity, price string) model.SalesLine {
	return model.SalesLine{Desc: description, Qty: *parseDecimal(quantity), Price: *parseDecimal(price)}
}
