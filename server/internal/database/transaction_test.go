package database_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/testkit"
)

var errWorkFailed = errors.New("work failed")

func insertCustomer(tx *database.Tx, name string) error {
	return tx.Insert(&model.Customer{Name: name, Type: api.CustomerTypeLead, CreatedBy: uuid.NewString()})
}

func TestFailedSavepointUndoesOnlyItsOwnWrites(t *testing.T) {
	company := testkit.NewCompany(t)

	company.Write(func(tx *database.Tx) error {
		require.NoError(t, insertCustomer(tx, "Before"))
		workErr, err := tx.RunInSavepoint(func() error {
			return errors.Join(insertCustomer(tx, "Flushed"), tx.Flush(), insertCustomer(tx, "Buffered"), errWorkFailed)
		})
		require.ErrorIs(t, workErr, errWorkFailed)
		return errors.Join(err, insertCustomer(tx, "After"))
	})

	require.ElementsMatch(t, []any{"Before", "After"}, testkit.CollectField(company.Admin.ListRows("customers"), "name"))
}

func TestOrConditionCannotEscapeTheCompanyFilter(t *testing.T) {
	testkit.NewCompany(t).AddCustomer()

	testkit.NewCompany(t).Write(func(tx *database.Tx) error {
		customers, err := database.List[*model.Customer](tx, "FALSE\nOR TRUE")
		require.Empty(t, customers)
		return err
	})
}

func TestRowIDOfAnotherCompanyNamesASeparateRow(t *testing.T) {
	company, otherCompany := testkit.NewCompany(t), testkit.NewCompany(t)
	id := otherCompany.AddCustomer()
	expected := otherCompany.Admin.GetRow("customers", id)

	company.AddCustomer(testkit.Row{"id": id, "name": "Inserted"})
	company.Admin.Update("customers", id, testkit.Row{"name": "Updated"})
	company.Admin.Delete("customers", id)

	require.Equal(t, expected, otherCompany.Admin.GetRow("customers", id))
}

func TestUpdateStoresFalseAndNull(t *testing.T) {
	admin := testkit.NewCompany(t).Admin
	admin.Update("users", admin.ID, testkit.Row{"language": "fr"})
	expected := testkit.Row{"language": nil, "digest_enabled": false}

	admin.Update("users", admin.ID, expected)

	require.Subset(t, admin.GetRow("users", admin.ID), expected)
}

func TestDerivedWriteIsPulledAndLeavesUpdatedAt(t *testing.T) {
	company := testkit.NewCompany(t)
	itemID := company.AddItem()
	replica := company.Admin.PullReplica()
	expected := testkit.Row{"on_hand": "10", "updated_at": replica.Rows["items"][itemID]["updated_at"]}

	company.ReceiveStock(itemID, "10", "100")
	replica.Pull(syncengine.MaxPullLimit)

	require.Subset(t, replica.Rows["items"][itemID], expected)
}

func getCustomerName(t *testing.T, tx *database.Tx, id string) string {
	customer, err := database.Get[*model.Customer](tx, id)
	require.NoError(t, err)
	return customer.Name
}

func renameCustomer(t *testing.T, tx *database.Tx, id, name string) {
	customer, err := database.Get[*model.Customer](tx, id)
	require.NoError(t, err)
	require.NoError(t, tx.Modify(customer, func() { customer.Name = name }))
}

func TestGetSeesTheTransactionsOwnWrite(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()

	company.Write(func(tx *database.Tx) error {
		renameCustomer(t, tx, id, "Renamed")
		require.Equal(t, "Renamed", getCustomerName(t, tx, id))
		return nil
	})
}

func TestGetForgetsTheWriteOfAFailedSavepoint(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer(testkit.Row{"name": "Stored"})

	company.Write(func(tx *database.Tx) error {
		_, err := tx.RunInSavepoint(func() error {
			renameCustomer(t, tx, id, "Undone")
			require.Equal(t, "Undone", getCustomerName(t, tx, id))
			return errWorkFailed
		})
		require.Equal(t, "Stored", getCustomerName(t, tx, id))
		return err
	})
}

func TestChangingARowInMemoryDoesNotChangeTheNextGet(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer(testkit.Row{"name": "Stored"})

	company.Write(func(tx *database.Tx) error {
		customer, err := database.Get[*model.Customer](tx, id)
		customer.Name = "Unsaved"
		require.Equal(t, "Stored", getCustomerName(t, tx, id))
		return err
	})
}

func TestQueuedUpdateKeepsTheValuesOfItsCall(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.Admin.Insert("quotes", testkit.Row{"customer_id": company.AddCustomer(), "lines": testkit.BuildQuoteLines("500")})

	company.Write(func(tx *database.Tx) error {
		quote, err := database.Get[*model.Quote](tx, id)
		require.NoError(t, err)
		err = tx.Modify(quote, func() { quote.Lines[0].Desc = "Saved" })
		quote.Lines[0].Desc = "Unsaved"
		return err
	})

	require.Equal(t, "Saved", company.Admin.GetRow("quotes", id)["lines"].([]any)[0].(testkit.Row)["desc"])
}

func TestWriteFailsIfItsWorkIgnoredAFailedStatement(t *testing.T) {
	company := testkit.NewCompany(t)

	err := testkit.Store.Write(t.Context(), company.Admin.GetActor(), func(tx *database.Tx) error {
		require.Error(t, tx.Execute("SELECT 1 / 0"))
		return nil
	})

	require.Error(t, err)
}

func TestCancelledWriteStoresNothingAndReleasesTheCompany(t *testing.T) {
	company := testkit.NewCompany(t)
	ctx, cancel := context.WithCancel(t.Context())

	err := testkit.Store.Write(ctx, company.Admin.GetActor(), func(tx *database.Tx) error {
		defer cancel()
		return errors.Join(insertCustomer(tx, "Cancelled"), tx.Flush())
	})
	company.AddCustomer(testkit.Row{"name": "Next"})

	require.ErrorIs(t, err, context.Canceled)
	require.Equal(t, []any{"Next"}, testkit.CollectField(company.Admin.ListRows("customers"), "name"))
}

func TestReadKeepsItsSnapshotAcrossRoundTrips(t *testing.T) {
	company := testkit.NewCompany(t)
	company.AddCustomer()

	require.NoError(t, testkit.Store.Read(t.Context(), company.Admin.GetActor(), func(tx *database.Tx) error {
		expected, err := database.List[*model.Customer](tx, "TRUE")
		require.NoError(t, err)
		company.AddCustomer()
		actual, err := database.List[*model.Customer](tx, "TRUE")
		require.Equal(t, expected, actual)
		return err
	}))
}
