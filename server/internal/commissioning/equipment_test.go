package commissioning_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/testkit"
)

func TestDuplicateSerialIsRejectedIgnoringCaseAndProject(t *testing.T) {
	f := newFixture(t)
	f.Admin.Insert("equipment", f.buildUnit("sn-001"), testkit.Row{"project_id": f.AddProject()})

	actual := f.technician.Push(testkit.NewInsert("equipment", f.buildUnit("SN-001")))

	testkit.RequireRejected(t, api.ErrorCodeDuplicateSerial, actual)
}

func TestEditToDuplicateSerialIsRejected(t *testing.T) {
	f := newFixture(t)
	f.Admin.Insert("equipment", f.buildUnit("SN-001"))

	actual := f.Admin.Push(testkit.NewUpdate("equipment", f.addUnit("2026-03-05"), testkit.Row{"serial_number": "SN-001"}))

	testkit.RequireRejected(t, api.ErrorCodeDuplicateSerial, actual)
}

func TestAnotherItemMayShareASerial(t *testing.T) {
	f := newFixture(t)
	f.Admin.Insert("equipment", f.buildUnit("SN-001"), testkit.Row{"item_id": f.addItem(nil).ID})

	testkit.RequireAccepted(t, f.Admin.Push(testkit.NewInsert("equipment", f.buildUnit("SN-001"))))
}

func TestInstalledOnDefaultsToTheDayOfTheChange(t *testing.T) {
	f := newFixture(t)
	change := testkit.NewInsert("equipment", f.buildUnit("SN-001")).WithTime(time.Date(2026, 3, 5, 15, 0, 0, 0, time.UTC))

	testkit.RequireAccepted(t, f.technician.Push(change))

	require.Equal(t, "2026-03-05", f.Admin.GetRow("equipment", change.RowID())["installed_on"])
}

func TestUnitCannotReplaceItself(t *testing.T) {
	f := newFixture(t)
	unitID := f.addUnit("2020-06-01")

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.replaceUnit(unitID, unitID))
}

func TestReplacementsCannotFormACycle(t *testing.T) {
	f := newFixture(t)
	firstID, secondID, thirdID := f.addUnit("2020-06-01"), f.addUnit("2022-06-01"), f.addUnit("2024-06-01")
	testkit.RequireAccepted(t, f.replaceUnit(firstID, secondID), f.replaceUnit(secondID, thirdID))

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.replaceUnit(thirdID, firstID))
}

func TestUnitReplacesAtMostOneOther(t *testing.T) {
	f := newFixture(t)
	replacementID := f.addUnit("2024-06-01")
	testkit.RequireAccepted(t, f.replaceUnit(f.addUnit("2020-06-01"), replacementID))

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.replaceUnit(f.addUnit("2020-06-01"), replacementID))
}

func TestReplacementFromAnotherProjectIsRejected(t *testing.T) {
	f := newFixture(t)
	otherUnitID := f.Admin.Insert("equipment", f.buildUnit("SN-002"), testkit.Row{"project_id": f.AddProject()})

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.replaceUnit(f.addUnit("2020-06-01"), otherUnitID))
}

func TestDeletingAReplacementLinksItsNeighbours(t *testing.T) {
	f := newFixture(t)
	firstID, secondID, thirdID := f.addUnit("2020-06-01"), f.addUnit("2022-06-01"), f.addUnit("2024-06-01")
	testkit.RequireAccepted(t, f.replaceUnit(firstID, secondID), f.replaceUnit(secondID, thirdID))

	f.Admin.Delete("equipment", secondID)

	require.Equal(t, thirdID, f.Admin.GetRow("equipment", firstID)["replaced_by_id"])
}

func TestInstalledItemCannotBeDeleted(t *testing.T) {
	f := newFixture(t)
	f.addUnit("2026-03-05")

	err := testkit.Store.Write(t.Context(), f.Admin.GetActor(), func(tx *database.Tx) error { return tx.Delete(f.item) })

	require.EqualError(t, err, "The item has installed equipment")
}
