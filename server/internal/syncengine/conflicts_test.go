package syncengine_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func newPhoneUpdate(customerID, phone string, age time.Duration) testkit.Change {
	return testkit.NewUpdate("customers", customerID, testkit.Row{"phone": phone}).
		WithBase(testkit.Row{"phone": "303-555-0142"}).WithTime(time.Now().Add(-age))
}

func TestEarlierEditOfTheSameFieldLoses(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()
	company.Admin.Push(newPhoneUpdate(id, "111", time.Minute))

	result := company.AddUser(api.RoleSales).Push(newPhoneUpdate(id, "222", time.Hour))

	require.Equal(t, &api.Conflict{Winner: api.ConflictWinnerServer, Fields: []string{"phone"}}, result.Conflict)
	require.Equal(t, "111", company.Admin.GetRow("customers", id)["phone"])
}

func TestSlowClockEditingTheLatestVersionHasNoConflict(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()

	result := company.Admin.Push(newPhoneUpdate(id, "111", time.Hour))

	require.Nil(t, result.Conflict)
	require.Equal(t, "111", company.Admin.GetRow("customers", id)["phone"])
}
