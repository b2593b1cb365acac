package documents_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/model"
)

func (f *fixture) addPurchaseOrder(mutations ...func(order *model.PurchaseOrder)) string {
	return insertRow(f, &model.PurchaseOrder{
		Number: new("PO-0001"), Supplier: "Front Range Supply", Status: api.PurchaseOrderStatusSent,
		ExpectedDate: new(model.Date("2027-02-01")),
		Lines:        []model.OrderLine{{ItemID: f.addItem("Panel 440 W"), Qty: *parseDecimal("16"), UnitCost: *parseDecimal("112.505")}},
	}, mutations...)
}

func TestPurchaseOrderNamesItsItems(t *testing.T) {
	f := newFixture(t)

	actual := f.renderText(f.RenderPurchaseOrder, f.addPurchaseOrder())

	require.Regexp(t, `Panel 440 W SKU-\w+ 16 pcs \$112.505 \$1,800.08 .* Total before tax \$1,800.08`, actual)
}

func TestPurchaseOrderAddsTaxAtItsRate(t *testing.T) {
	f := newFixture(t)
	id := f.addPurchaseOrder(func(order *model.PurchaseOrder) { order.TaxRate = parseDecimal("20") })

	require.Contains(t, f.renderText(f.RenderPurchaseOrder, id), "Subtotal $1,800.08 Tax (20%) $360.02 Total $2,160.10")
}

func TestCancelledPurchaseOrderIsMarked(t *testing.T) {
	f := newFixture(t)
	id := f.addPurchaseOrder(func(order *model.PurchaseOrder) { order.Status = api.PurchaseOrderStatusCancelled })

	require.Contains(t, f.renderText(f.RenderPurchaseOrder, id), "CANCELLED")
}
