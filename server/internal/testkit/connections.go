package testkit

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sunwright/server/dev/postgres"
)

// OpenConnection returns a connection to databaseURL that closes when the test ends.
func OpenConnection(t *testing.T, databaseURL string) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close(context.Background()) })
	return connection
}

// ConnectToNewDatabase creates an empty database that is dropped when the test ends.
func ConnectToNewDatabase(t *testing.T) *pgx.Conn {
	t.Helper()
	databaseURL, dropDatabase, err := postgres.CreateTemporaryDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, dropDatabase()) })
	return OpenConnection(t, databaseURL)
}

// QueryColumn returns the rows of a query that selects one column.
func QueryColumn[V any](t T, connection *pgx.Conn, query string) []V {
	t.Helper()
	rows, err := connection.Query(t.Context(), query)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[V])
	require.NoError(t, err)
	return values
}

// ExecuteSQL runs statements, which must succeed.
func ExecuteSQL(t T, connection *pgx.Conn, statements string, arguments ...any) {
	t.Helper()
	_, err := connection.Exec(t.Context(), statements, arguments...)
	require.NoError(t, err)
}
