package commissioning_test

import (
	"testing"

	"github.com/google/uuid"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
)

func TestMain(m *testing.M) { testkit.RunTests(m) }

// fixture is a project with one open task of a technician, and an item with a warranty of 120 months.
type fixture struct {
	*testkit.Company
	technician        *testkit.User
	item              *model.Item
	projectID, taskID string
}

func newFixture(t *testing.T) *fixture {
	company := testkit.NewCompany(t)
	f := &fixture{Company: company, technician: company.AddUser(api.RoleTechnician), projectID: company.AddProject()}
	f.taskID = company.AddTask(f.projectID, testkit.Row{"assignee_id": f.technician.ID})
	f.item = f.addItem(new(120))
	return f
}

func (f *fixture) addItem(warrantyMonths *int) *model.Item {
	item := &model.Item{SKU: uuid.NewString(), Name: "Inverter", Category: api.ItemCategoryInverter, Unit: "pcs", WarrantyMonths: warrantyMonths}
	f.Write(func(tx *database.Tx) error { return tx.Insert(item) })
	return item
}

func (f *fixture) buildUnit(serialNumber string) testkit.Row {
	return testkit.Row{"project_id": f.projectID, "item_id": f.item.ID, "serial_number": serialNumber}
}

func (f *fixture) addUnit(installedOn string) string {
	return f.Admin.Insert("equipment", f.buildUnit(uuid.NewString()), testkit.Row{"installed_on": installedOn})
}

func (f *fixture) replaceUnit(unitID string, replacementID any) api.ChangeResult {
	return f.Admin.Push(testkit.NewUpdate("equipment", unitID, testkit.Row{"replaced_by_id": replacementID}))
}

func (f *fixture) getWarrantyEnd(unitID string) any {
	return f.Admin.GetRow("equipment", unitID)["warranty_end"]
}

func (f *fixture) buildStringTest() testkit.Row {
	return testkit.Row{"project_id": f.projectID, "label": "String 1", "module_count": 8}
}
