package syncengine_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

// clockTolerance absorbs the time that a test takes. The clock errors under test are hours.
const clockTolerance = 5 * time.Minute

var year2099 = time.Date(2099, time.January, 1, 0, 0, 0, 0, time.UTC)

func requireTimeNear(t *testing.T, expected time.Time, actual any) {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, actual.(string))
	require.NoError(t, err)
	require.WithinDuration(t, expected, instant, clockTolerance)
}

func TestSlowClockEditingTheLatestVersionHasNoConflict(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()

	result := company.Admin.Push(newPhoneUpdate(id, "111", time.Hour))

	require.Nil(t, result.Conflict)
	require.Equal(t, "111", company.Admin.GetRow("customers", id)["phone"])
}

func TestEditFromAClockIn2099DoesNotBeatLaterEdits(t *testing.T) {
	for name, basePhone := range map[string]string{"after a pull": "111", "without a pull": "303-555-0142"} {
		t.Run(name, func(t *testing.T) {
			company := testkit.NewCompany(t)
			id := company.AddCustomer()
			company.Admin.Push(newPhoneUpdate(id, "111", 0).WithTime(year2099))

			company.AddUser(api.RoleSales).Push(newPhoneUpdate(id, "222", 0).WithBase(testkit.Row{"phone": basePhone}))

			require.Equal(t, "222", company.Admin.GetRow("customers", id)["phone"])
		})
	}
}

func TestEarlierEditFromAFastClockLoses(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()
	company.Admin.Push(newPhoneUpdate(id, "111", time.Hour))

	company.AddUser(api.RoleSales).PushWithClock(&year2099, newPhoneUpdate(id, "222", 0).WithTime(year2099.Add(-2*time.Hour)))

	require.Equal(t, "111", company.Admin.GetRow("customers", id)["phone"])
}

func TestDeviceTimeFieldBecomesTheTimeOfTheChange(t *testing.T) {
	admin := testkit.NewCompany(t).Admin
	insert := newCustomerInsert("A").WithTime(year2099.Add(-2 * time.Hour))
	insert.Row["archived_at"], insert.DeviceTimeFields = insert.QueuedAt, []string{"archived_at"}

	admin.PushWithClock(&year2099, insert)

	requireTimeNear(t, time.Now().Add(-2*time.Hour), admin.GetRow("customers", insert.RowID())["archived_at"])
}

func TestChangeIsNeverDatedBeforeItsBaseCursor(t *testing.T) {
	admin := testkit.NewCompany(t).Admin
	insert := newCustomerInsert("A").WithTime(time.Now().AddDate(-1, 0, 0))
	insert.BaseCursor = admin.PullReplica().Cursor

	admin.PushWithClock(new(time.Now()), insert)

	requireTimeNear(t, *insert.BaseCursor, admin.GetRow("customers", insert.RowID())["created_at"])
}

func TestEarlierEditLeavesUpdatedAt(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()
	expected := testkit.Row{"phone": "111", "updated_at": company.Admin.GetRow("customers", id)["updated_at"]}

	company.Admin.Push(newPhoneUpdate(id, "111", time.Hour))

	require.Subset(t, company.Admin.GetRow("customers", id), expected)
}
