package accounting_test

import (
	"maps"
	"math/rand/v2"
	"slices"
	"strconv"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
)

const (
	seedCount           = 6
	changeCountPerPhase = 120
)

// changeGenerator builds random changes that refer to the rows of its earlier accepted changes.
type changeGenerator struct {
	fixture
	random                    *rand.Rand
	itemID, projectID, taskID string
	acceptedRowsByKind        map[string][]row
	remainingKindIndexes      []int
}

func newChangeGenerator(t *testing.T, seed uint64) *changeGenerator {
	f := newFixture(t)
	projectID := f.Company.AddProject()
	return &changeGenerator{
		fixture: f, random: rand.New(rand.NewPCG(seed, 0)), acceptedRowsByKind: map[string][]row{},
		itemID: f.Company.AddItem(), projectID: projectID, taskID: f.Company.AddTask(projectID),
	}
}

// drawKind returns each of kinds once, in random order, before it repeats any.
func (g *changeGenerator) drawKind(kinds []string) string {
	if len(g.remainingKindIndexes) == 0 {
		g.remainingKindIndexes = g.random.Perm(len(kinds))
	}
	index := g.remainingKindIndexes[0]
	g.remainingKindIndexes = g.remainingKindIndexes[1:]
	return kinds[index]
}

// drawRow returns the row of an accepted change of kind. Without one, it returns values that will be rejected.
func (g *changeGenerator) drawRow(kind string) row {
	rows := g.acceptedRowsByKind[kind]
	if len(rows) == 0 {
		return row{"id": "", "invoice_id": "", "amount": ""}
	}
	return rows[g.random.IntN(len(rows))]
}

func (g *changeGenerator) drawID(kind string) string { return g.drawRow(kind)["id"].(string) }

func (g *changeGenerator) drawAmount(maxAmount int64) string {
	return decimal.New(1+g.random.Int64N(maxAmount*100), -2).String()
}

func (g *changeGenerator) buildMoneyChanges(date string) map[string]testkit.Change {
	dated, payment := row{"date": date}, g.drawRow("payment")
	issued := row{"issue_date": date, "status": "issued"}
	return map[string]testkit.Change{
		"draft":           g.buildInvoice(g.drawAmount(1000), row{"issue_date": date}),
		"issue draft":     buildStatusChange(g.drawID("draft"), "issued"),
		"invoice":         g.buildInvoice("1000", issued),
		"opening invoice": g.buildInvoice(g.drawAmount(1000), issued, row{"opening_number": strconv.Itoa(g.random.Int())}),
		"void":            buildStatusChange(g.drawID("issue draft"), "void"),
		"payment":         buildPayment(g.drawID("invoice"), g.drawAmount(1100), dated),
		"delete payment":  testkit.NewDelete("payments", g.drawID("payment")),
		"credit note":     buildCreditNote(payment["invoice_id"].(string), g.drawAmount(1000), dated),
		"refund":          buildRefund(g.drawRow("credit note")["invoice_id"].(string), g.drawAmount(10), dated),
		"reversal":        buildRefund(payment["invoice_id"].(string), payment["amount"].(string), dated, row{"payment_id": payment["id"]}),
		"delete reversal": testkit.NewDelete("refunds", g.drawID("reversal")),
		"expense":         buildExpense(date, row{"amount": g.drawAmount(500), "tax_amount": g.drawAmount(50)}),
		"edit expense":    testkit.NewUpdate("expenses", g.drawID("expense"), row{"amount": g.drawAmount(500), "date": date}),
		"delete expense":  testkit.NewDelete("expenses", g.drawID("expense")),
	}
}

func (g *changeGenerator) buildStockChanges() map[string]testkit.Change {
	buildMovement := func(movementType string, maxQty int64, values row) testkit.Change {
		return buildInsert("stock_movements", row{"item_id": g.itemID, "type": movementType, "qty": g.drawAmount(maxQty)}, []row{values})
	}
	buildCorrection := func(kind string) testkit.Change {
		values := row{"stock_movement_id": g.drawID(kind), "qty": g.drawAmount(100), "unit_cost": g.drawAmount(200)}
		return testkit.NewInsert("receipt_corrections", values)
	}
	orderLines := []row{{"item_id": g.itemID, "qty": "500", "received_qty": "0", "unit_cost": g.drawAmount(200)}}
	return map[string]testkit.Change{
		"receive":               buildMovement("receive", 100, row{"unit_cost": g.drawAmount(200)}),
		"issue stock":           buildMovement("issue", 20, row{"project_id": g.projectID}),
		"return":                buildMovement("return", 2, row{"project_id": g.projectID}),
		"write off":             buildMovement("adjust", 5, row{"direction": "down"}),
		"revalue":               testkit.NewUpdate("items", g.itemID, row{"unit_cost": g.drawAmount(200)}),
		"usage":                 testkit.NewInsert("material_usages", row{"task_id": g.taskID, "item_id": g.itemID, "qty": g.drawAmount(20)}),
		"delete usage":          testkit.NewDelete("material_usages", g.drawID("usage")),
		"correct receipt":       buildCorrection("receive"),
		"order":                 testkit.NewInsert("purchase_orders", row{"supplier": "Helios", "lines": orderLines, "tax_rate": "20"}),
		"edit order tax":        testkit.NewUpdate("purchase_orders", g.drawID("order"), row{"tax_rate": g.drawAmount(25)}),
		"receive part of order": buildMovement("receive", 100, row{"purchase_order_id": g.drawID("order")}),
		"receive order":         testkit.NewUpdate("purchase_orders", g.drawID("order"), row{"status": "received"}),
		"correct order receipt": buildCorrection("receive part of order"),
	}
}

// pushRandomChange pushes a change that was queued and dated within dayCount days of July 1.
func (g *changeGenerator) pushRandomChange(dayCount int) (kind string, isAccepted bool) {
	date := model.Date("2024-07-01").AddDays(g.random.IntN(dayCount))
	changes := g.buildMoneyChanges(string(date))
	maps.Copy(changes, g.buildStockChanges())
	kind = g.drawKind(slices.Sorted(maps.Keys(changes)))
	isAccepted = g.Company.Admin.Push(changes[kind].WithTime(date.Time())).Status == api.ChangeStatusAccepted
	if isAccepted {
		g.acceptedRowsByKind[kind] = append(g.acceptedRowsByKind[kind], changes[kind].Row)
	}
	return kind, isAccepted
}

// seedOverpaidInvoice adds a July invoice that can be refunded, which random changes rarely produce.
func (g *changeGenerator) seedOverpaidInvoice() {
	invoiceID := g.addIssuedInvoice("1000", row{"issue_date": julyDate})
	g.applyChange(buildPayment(invoiceID, "1100", row{"date": julyDate}))
	creditNote := buildCreditNote(invoiceID, "500", row{"date": julyDate})
	g.applyChange(creditNote)
	g.acceptedRowsByKind["credit note"] = []row{creditNote.Row}
}

func TestNoAcceptedChangeAltersLockedMonth(t *testing.T) {
	wasAcceptedByKind := map[string]bool{}
	for seed := range uint64(seedCount) {
		generator := newChangeGenerator(t, seed)
		generator.seedOverpaidInvoice()
		for range changeCountPerPhase {
			generator.pushRandomChange(31)
		}
		generator.lockJuly()
		expected := generator.calculateFigures(julyEnd)

		for index := range changeCountPerPhase {
			kind, isAccepted := generator.pushRandomChange(62)
			wasAcceptedByKind[kind] = wasAcceptedByKind[kind] || isAccepted
			require.Equal(t, expected, generator.calculateFigures(julyEnd), "seed %d, change %d: %s", seed, index, kind)
		}
	}
	for kind, wasAccepted := range wasAcceptedByKind {
		require.True(t, wasAccepted, "no change of kind %q was accepted after the lock", kind)
	}
}
