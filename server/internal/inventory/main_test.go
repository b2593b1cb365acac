package inventory_test

import (
	"errors"
	"flag"
	"log"
	"maps"
	"testing"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/testkit"
)

func TestMain(m *testing.M) {
	// These defaults make the property tests repeatable. The command line overrides them.
	if err := errors.Join(flag.Set("rapid.seed", "1"), flag.Set("rapid.checks", "25")); err != nil {
		log.Fatal(err)
	}
	testkit.RunTests(m)
}

type row = testkit.Row

// fixture is a company with a store keeper, one project and one item that costs 100 and is out of stock.
type fixture struct {
	*testkit.Company
	store             *testkit.User
	itemID, projectID string
}

func newFixture(t testkit.T) fixture {
	company := testkit.NewCompany(t)
	return fixture{Company: company, store: company.AddUser(api.RoleStore), itemID: company.AddItem(), projectID: company.AddProject()}
}

func (f fixture) buildMovement(movementType, qty string, overrides ...row) testkit.Change {
	values := row{"item_id": f.itemID, "type": movementType, "qty": qty}
	if movementType == "issue" || movementType == "return" {
		values["project_id"] = f.projectID
	}
	for _, override := range overrides {
		maps.Copy(values, override)
	}
	return testkit.NewInsert("stock_movements", values)
}

func (f fixture) addMovement(movementType, qty string, overrides ...row) string {
	return f.store.Insert("stock_movements", f.buildMovement(movementType, qty, overrides...).Row)
}

func (f fixture) buildUsage(taskID, qty string) testkit.Change {
	return testkit.NewInsert("material_usages", row{"task_id": taskID, "item_id": f.itemID, "qty": qty})
}

func buildCorrection(receiptID, qty, unitCost string) testkit.Change {
	return testkit.NewInsert("receipt_corrections", row{"stock_movement_id": receiptID, "qty": qty, "unit_cost": unitCost})
}

func (f fixture) buildLine(qty, unitCost string) row {
	return row{"item_id": f.itemID, "qty": qty, "unit_cost": unitCost}
}

// addOrder inserts a sent order of 10 at 90.
func (f fixture) addOrder(overrides ...row) string {
	defaults := row{"supplier": "Front Range Supply", "status": "sent", "lines": []row{f.buildLine("10", "90")}}
	return f.store.Insert("purchase_orders", append([]row{defaults}, overrides...)...)
}

func (f fixture) getItem() row { return f.store.GetRow("items", f.itemID) }

func (f fixture) getMaterial() row {
	return f.store.GetRow("project_materials", syncengine.BuildNaturalID(f.projectID, f.itemID))
}

func (f fixture) allocateItem(qty string) string {
	return f.Admin.Insert("project_materials", row{
		"id": syncengine.BuildNaturalID(f.projectID, f.itemID), "project_id": f.projectID, "item_id": f.itemID, "allocated_qty": qty,
	})
}

// getOrderProgress returns an order's status and its first line's received_qty.
func (f fixture) getOrderProgress(orderID string) []any {
	order := f.store.GetRow("purchase_orders", orderID)
	return []any{order["status"], order["lines"].([]any)[0].(row)["received_qty"]}
}

// valueTotals are the figures that reports derive from the movements.
type valueTotals struct{ stockValue, projectCost, stockLoss string }

// sumValues adds the movements posted on or before endDate.
func (f fixture) sumValues(endDate string) valueTotals {
	var stockValue, projectCost, stockLoss decimal.Decimal
	for _, movement := range f.store.ListRows("stock_movements") {
		if movement["posted_on"].(string) > endDate {
			continue
		}
		valueDelta := parseDecimal(movement["value_delta"])
		stockValue = stockValue.Add(valueDelta)
		if movement["project_id"] == f.projectID {
			projectCost = projectCost.Sub(valueDelta)
		}
		if movement["type"] == "adjust" || movement["type"] == "revalue" {
			stockLoss = stockLoss.Sub(valueDelta)
		}
	}
	return valueTotals{stockValue.StringFixed(2), projectCost.StringFixed(2), stockLoss.StringFixed(2)}
}

func (f fixture) sumAllValues() valueTotals { return f.sumValues("9999-12-31") }

func parseDecimal(value any) decimal.Decimal { return decimal.RequireFromString(value.(string)) }
