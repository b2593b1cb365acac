package database_test

import (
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
