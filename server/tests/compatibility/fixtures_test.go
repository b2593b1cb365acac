// Package compatibility_test starts the current server on the database and photos of each release in testdata.
package compatibility_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sunwright/server/internal/app"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

const (
	adminEmail         = "maya@example.com"
	inviteeEmail       = "diego@example.com"
	dumpFileName       = "database.sql"
	snapshotFileName   = "snapshot.json"
	photoDirectoryName = "photos"
)

const schemaQuery = `
	SELECT concat_ws(' ', table_name, column_name, data_type, numeric_precision, numeric_scale, is_nullable, column_default)
	FROM information_schema.columns WHERE table_schema = 'public'
	UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
	ORDER BY 1`

func TestMain(m *testing.M) { testkit.RunTests(m) }

// fixture is a release's data after the current server has migrated it.
type fixture struct {
	connection *pgx.Conn
	server     *apitest.Server
	admin      *apitest.Client
	expected   apitest.Snapshot
}

func openFixture(t *testing.T, directory string) fixture {
	f := fixture{connection: testkit.ConnectToNewDatabase(t)}
	testkit.ExecuteSQL(t, f.connection, string(readFile(t, directory, dumpFileName)))
	f.server = apitest.StartServer(t, func(options *app.Options) { options.DatabaseURL = f.connection.Config().ConnString() })
	require.NoError(t, os.CopyFS(f.server.PhotoDirectory, os.DirFS(filepath.Join(directory, photoDirectoryName))))
	require.NoError(t, json.Unmarshal(readFile(t, directory, snapshotFileName), &f.expected))
	f.admin = f.server.SignIn(adminEmail)
	return f
}

func readFile(t *testing.T, directory, fileName string) []byte {
	content, err := os.ReadFile(filepath.Join(directory, fileName))
	require.NoError(t, err)
	return content
}

func TestReleaseFixtures(t *testing.T) {
	if *newFixtureName != "" {
		writeFixture(t, filepath.Join("testdata", *newFixtureName))
	}
	directories, err := filepath.Glob("testdata/*")
	require.NoError(t, err)
	require.NotEmpty(t, directories)
	checks := map[string]func(f fixture, t *testing.T){
		"rows keep their values":               fixture.requireRows,
		"photos are readable":                  fixture.requireImages,
		"queued mail is sent":                  fixture.requireQueuedMail,
		"invoice numbers continue":             fixture.requireNextInvoiceNumber,
		"schema equals that of a new database": fixture.requireCurrentSchema,
	}
	for _, directory := range directories {
		for name, check := range checks {
			t.Run(filepath.Base(directory)+"/"+name, func(t *testing.T) { check(openFixture(t, directory), t) })
		}
	}
}

// requireRows allows the fields that later releases add.
func (f fixture) requireRows(t *testing.T) {
	actual := f.admin.DownloadSnapshot()
	for table, rows := range f.expected.Rows {
		for id, expectedRow := range rows {
			require.Subset(t, actual.Rows[table][id], expectedRow, "row %s of %s", id, table)
		}
	}
}

func (f fixture) requireImages(t *testing.T) {
	require.Equal(t, f.expected.Images, f.admin.DownloadSnapshot().Images)
}

func (f fixture) requireQueuedMail(t *testing.T) {
	require.Contains(t, f.server.WaitForMail(inviteeEmail, 1).Text, "Ridgeline Solar")
}

func (f fixture) requireNextInvoiceNumber(t *testing.T) {
	customerID := f.admin.PullAll().Rows["customers"][0]["id"]
	insert := testkit.NewInsert("invoices", testkit.Row{"customer_id": customerID, "lines": testkit.BuildQuoteLines("500")})
	f.admin.Push(insert, testkit.NewUpdate("invoices", insert.RowID(), testkit.Row{"status": "issued"}))
	require.Equal(t, "INV-0002", f.admin.DownloadSnapshot().Rows["invoices"][insert.RowID()]["number"])
}

// requireCurrentSchema fails if a released migration was edited instead of followed by a new one.
func (f fixture) requireCurrentSchema(t *testing.T) {
	expected := testkit.QueryColumn[string](t, testkit.OpenConnection(t, testkit.DatabaseURL), schemaQuery)
	require.Equal(t, expected, testkit.QueryColumn[string](t, f.connection, schemaQuery))
}
