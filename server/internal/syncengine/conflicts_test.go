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

func TestLaterEditOfTheSameFieldWins(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()
	company.Admin.Push(newPhoneUpdate(id, "111", time.Hour))

	result := company.AddUser(api.RoleSales).Push(newPhoneUpdate(id, "222", time.Minute))

	require.Equal(t, &api.Conflict{Winner: api.ConflictWinnerClient, Fields: []string{"phone"}}, result.Conflict)
	require.Equal(t, "222", company.Admin.GetRow("customers", id)["phone"])
}

func TestEditsOfDifferentFieldsAreMerged(t *testing.T) {
	company := testkit.NewCompany(t)
	sales, id := company.AddUser(api.RoleSales), company.AddCustomer()
	update := newPhoneUpdate(id, "111", 0)
	update.BaseCursor = sales.PullReplica().Cursor
	company.Admin.Update("customers", id, testkit.Row{"name": "Nora Reyes"})

	result := sales.Push(update)

	require.Equal(t, api.ChangeResult{ID: update.ID, Status: api.ChangeStatusAccepted, Merged: new(true)}, result)
	require.Subset(t, sales.GetRow("customers", id), testkit.Row{"name": "Nora Reyes", "phone": "111"})
}

func TestConsecutiveEditsOfOneUserAreNeitherConflictNorMerge(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()
	second := newPhoneUpdate(id, "222", 0).WithBase(testkit.Row{"phone": "111"})
	second.BaseCursor = company.Admin.PullReplica().Cursor

	results := company.Admin.PushAll(newPhoneUpdate(id, "111", 0), second)

	require.Equal(t, api.ChangeResult{ID: second.ID, Status: api.ChangeStatusAccepted}, results[1])
}

func TestConflictListsOnlyTheLostFieldsAndAppliesTheOthers(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()
	company.Admin.PushAll(
		testkit.NewUpdate("customers", id, testkit.Row{"roof_type": "Tile"}).WithTime(time.Now().Add(-2*time.Hour)),
		newPhoneUpdate(id, "111", 0),
	)
	update := testkit.NewUpdate("customers", id, testkit.Row{"phone": "222", "roof_type": "Slate"}).
		WithBase(testkit.Row{"phone": "303-555-0142", "roof_type": nil}).WithTime(time.Now().Add(-time.Hour))

	result := company.AddUser(api.RoleSales).Push(update)

	require.Equal(t, &api.Conflict{Winner: api.ConflictWinnerServer, Fields: []string{"phone"}}, result.Conflict)
	require.Subset(t, company.Admin.GetRow("customers", id), testkit.Row{"phone": "111", "roof_type": "Slate"})
}

func TestEqualEditsDoNotConflict(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()
	company.Admin.Push(newPhoneUpdate(id, "111", 0))

	result := company.AddUser(api.RoleSales).Push(newPhoneUpdate(id, "111", time.Hour))

	testkit.RequireAccepted(t, result)
	require.Nil(t, result.Conflict)
}

func TestEditWithoutBaseValuesLosesToALaterOne(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()

	result := company.Admin.Push(newPhoneUpdate(id, "111", time.Hour).WithBase(nil))

	require.Equal(t, &api.Conflict{Winner: api.ConflictWinnerServer, Fields: []string{"phone"}}, result.Conflict)
}

func TestDerivedWriteDoesNotConflict(t *testing.T) {
	company := testkit.NewCompany(t)
	itemID := company.AddItem(testkit.Row{"unit_cost": "100"})
	company.ReceiveStock(itemID, "10", "130")
	update := testkit.NewUpdate("items", itemID, testkit.Row{"unit_cost": "90"}).
		WithBase(testkit.Row{"unit_cost": "100"}).WithTime(time.Now().Add(-time.Hour))

	require.Nil(t, company.Admin.Push(update).Conflict)
	require.Equal(t, "90", company.Admin.GetRow("items", itemID)["unit_cost"])
}

func TestEditAfterARejectedEditOfTheSameFieldIsApplied(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()

	company.Admin.PushAll(newPhoneUpdate(id, "1\x00", 0), newPhoneUpdate(id, "222", 0).WithBase(testkit.Row{"phone": "1\x00"}))

	require.Equal(t, "222", company.Admin.GetRow("customers", id)["phone"])
}

func TestIssueAfterARejectedOverflowingEditIsRejected(t *testing.T) {
	company := testkit.NewCompany(t)
	invoiceID := addDraftInvoice(company)
	issue := testkit.NewUpdate("invoices", invoiceID, testkit.Row{"status": "issued"}).
		WithBase(testkit.Row{"total": "9899999999990.10"})

	results := company.Admin.PushAll(testkit.NewUpdate("invoices", invoiceID, testkit.Row{"lines": overflowingLines}), issue)

	testkit.RequireRejected(t, api.ErrorCodeTotalChanged, results[1])
}

func TestUpdateOfADeletedRowIsNotFound(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()
	company.Admin.Delete("customers", id)

	testkit.RequireRejected(t, api.ErrorCodeNotFound, company.Admin.Push(newPhoneUpdate(id, "111", 0)))
}

func TestSecondDeleteIsAccepted(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()
	company.Admin.Delete("customers", id)

	testkit.RequireAccepted(t, company.AddUser(api.RoleSales).Push(testkit.NewDelete("customers", id)))
}
