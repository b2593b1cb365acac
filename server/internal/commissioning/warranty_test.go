package commissioning_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/database"
	"sunwright/server/internal/testkit"
)

func (f *fixture) setWarrantyMonths(monthCount int) {
	f.Write(func(tx *database.Tx) error {
		return tx.Modify(f.item, func() { f.item.WarrantyMonths = &monthCount })
	})
}

func TestWarrantyEndAddsTheItemsMonths(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, "2036-03-05", f.getWarrantyEnd(f.addUnit("2026-03-05")))
}

func TestWarrantyEndIsClampedToTheMonthsLastDay(t *testing.T) {
	f := newFixture(t)
	f.item = f.addItem(new(18))

	require.Equal(t, "2028-02-29", f.getWarrantyEnd(f.addUnit("2026-08-31")))
}

func TestItemWithoutWarrantyGivesNoWarrantyEnd(t *testing.T) {
	f := newFixture(t)
	f.item = f.addItem(nil)

	require.Nil(t, f.getWarrantyEnd(f.addUnit("2026-03-05")))
}

func TestFirstWarrantyOfAnItemReachesItsInstalledUnits(t *testing.T) {
	f := newFixture(t)
	f.item = f.addItem(nil)
	unitID := f.addUnit("2026-03-05")

	f.setWarrantyMonths(12)

	require.Equal(t, "2027-03-05", f.getWarrantyEnd(unitID))
}

func TestChangedWarrantyOfAnItemLeavesItsInstalledUnits(t *testing.T) {
	f := newFixture(t)
	unitID := f.addUnit("2026-03-05")

	f.setWarrantyMonths(12)
	f.Admin.Update("equipment", unitID, testkit.Row{"serial_number": "SN-002"})

	require.Equal(t, "2036-03-05", f.getWarrantyEnd(unitID))
}

func TestReplacementInheritsTheWarrantyEnd(t *testing.T) {
	f := newFixture(t)
	replacementID := f.addUnit("2026-03-05")

	testkit.RequireAccepted(t, f.replaceUnit(f.addUnit("2020-06-01"), replacementID))

	require.Equal(t, "2030-06-01", f.getWarrantyEnd(replacementID))
}

func TestCorrectedInstallDateReachesEveryReplacement(t *testing.T) {
	f := newFixture(t)
	firstID, secondID, thirdID := f.addUnit("2020-06-01"), f.addUnit("2022-06-01"), f.addUnit("2024-06-01")
	testkit.RequireAccepted(t, f.replaceUnit(firstID, secondID), f.replaceUnit(secondID, thirdID))

	f.Admin.Update("equipment", firstID, testkit.Row{"installed_on": "2019-01-15"})

	require.Equal(t, "2029-01-15", f.getWarrantyEnd(thirdID))
}

func TestUndoneReplacementRestoresItsOwnWarranty(t *testing.T) {
	f := newFixture(t)
	unitID, replacementID := f.addUnit("2020-06-01"), f.addUnit("2026-03-05")

	testkit.RequireAccepted(t, f.replaceUnit(unitID, replacementID), f.replaceUnit(unitID, nil))

	require.Equal(t, "2036-03-05", f.getWarrantyEnd(replacementID))
}
