package syncengine_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/testkit"
)

func TestPagingReturnsEveryRowOfOnePush(t *testing.T) {
	admin := testkit.NewCompany(t).Admin
	replica := admin.PullReplica()
	admin.PushAll(newCustomerInsert("A"), newCustomerInsert("B"), newCustomerInsert("C"),
		newCustomerInsert("D"), newCustomerInsert("E"))

	replica.Pull(2)

	require.Len(t, replica.Rows["customers"], 5)
}

func TestPullDuringASlowCommitMissesNeitherWrite(t *testing.T) {
	company := testkit.NewCompany(t)
	replica := company.Admin.PullReplica()
	var laterWrite sync.WaitGroup

	company.Write(func(tx *database.Tx) error {
		require.NoError(t, tx.Insert(&model.Customer{Name: "Slow", Type: api.CustomerTypeLead, CreatedBy: company.Admin.ID}))
		laterWrite.Go(func() { company.AddCustomer() })
		waitForBlockedTransaction(t)
		replica.Pull(syncengine.MaxPullLimit)
		return nil
	})
	laterWrite.Wait()
	replica.Pull(syncengine.MaxPullLimit)

	require.Len(t, replica.Rows["customers"], 2)
}

func waitForBlockedTransaction(t *testing.T) {
	t.Helper()
	require.Eventually(t, func() bool {
		var blockedCount int64
		err := testkit.Store.QueryAllCompanies(t.Context()).Table("pg_stat_activity").
			Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount).Error
		return err == nil && blockedCount > 0
	}, time.Minute, 10*time.Millisecond)
}

func TestWriteAfterTheServerClockWentBackIsPulled(t *testing.T) {
	company := testkit.NewCompany(t)
	_, err := testkit.Store.Execute(t.Context(),
		"UPDATE sync_clocks SET synced_at = synced_at + interval '1 hour' WHERE company_id = ?", company.ID)
	require.NoError(t, err)
	replica := company.Admin.PullReplica()

	id := company.AddCustomer()
	replica.Pull(syncengine.MaxPullLimit)

	require.Contains(t, replica.Rows["customers"], id)
}

func TestPullWithNothingNewIsEmpty(t *testing.T) {
	company := testkit.NewCompany(t)
	cursor := company.Admin.PullReplica().Cursor
	testkit.NewCompany(t).AddCustomer()

	page := company.Admin.PullPage(cursor, syncengine.MaxPullLimit)

	require.Empty(t, page.Rows)
	require.False(t, page.HasMore)
}

func TestPagingPassesOverRowsThatTheUserCannotRead(t *testing.T) {
	company := testkit.NewCompany(t)
	technician := company.AddUser(api.RoleTechnician)
	replica := technician.PullReplica()
	company.Admin.PushAll(newCustomerInsert("A"), newCustomerInsert("B"), newCustomerInsert("C"))
	itemID := company.AddItem()

	replica.Pull(2)

	require.Empty(t, replica.Rows["customers"])
	require.Contains(t, replica.Rows["items"], itemID)
}
