package database_test

import (
	"io/fs"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sunwright/server/dev/postgres"
	"sunwright/server/internal/database"
	"sunwright/server/migrations"
)

func openEmptyStore(t *testing.T) *database.Store {
	databaseURL, dropDatabase, err := postgres.CreateTemporaryDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, dropDatabase()) })
	store, err := database.Open(database.Options{URL: databaseURL, Now: time.Now})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, store.Close()) })
	return store
}

func TestInstancesThatStartTogetherRunEachMigrationOnce(t *testing.T) {
	store := openEmptyStore(t)
	expected, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return store.Migrate(t.Context()) })
	}

	require.NoError(t, instances.Wait())
	var actual []string
	require.NoError(t, store.QueryAllCompanies(t.Context()).Table("migrations").Order("id").Pluck("id", &actual).Error)
	require.Equal(t, expected, actual)
}

func TestDatabaseOfANewerReleaseIsRefused(t *testing.T) {
	store := openEmptyStore(t)
	require.NoError(t, store.Migrate(t.Context()))
	_, err := store.Execute(t.Context(), "INSERT INTO migrations (id) VALUES ('9999_future.sql')")
	require.NoError(t, err)

	require.ErrorContains(t, store.Migrate(t.Context()), "does not exist in code")
}
