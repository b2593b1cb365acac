package compatibility_test

import (
	"encoding/json"
	"flag"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

var newFixtureName = flag.String("freeze", "", "write testdata/<name> from the current code before testing; needs pg_dump")

// nonStatementLines matches pg_dump's comments, blank lines, session settings and psql commands.
var nonStatementLines = regexp.MustCompile(`(?m)^(--.*|SET .*|SELECT pg_catalog\.set_config.*|\\.*)?\n`)

// writeFixture stores a company that has a row in every table, with what its admin downloads.
func writeFixture(t *testing.T, directory string) {
	server := apitest.StartServer(t)
	server.Redis.SetError("unavailable") // This keeps the invite's mail in the outbox.
	admin := server.SetUpCompany(adminEmail)
	job := admin.AddSampleJob()
	invite := admin.Post("/users/invite", api.InviteRequest{Name: "Diego Sol", Email: inviteeEmail, Role: api.RoleTechnician})
	admin.Push(testkit.NewUpdate("tasks", job.TaskID, testkit.Row{"assignee_id": apitest.DecodeBody[testkit.Row](invite, http.StatusCreated)["id"]}))
	snapshot, err := json.MarshalIndent(admin.DownloadSnapshot(), "", "  ")
	require.NoError(t, err)
	server.Stop()
	fillRemainingTables(t)
	dump, err := exec.Command("pg_dump", "--inserts", "--no-owner", "--no-privileges", testkit.DatabaseURL).Output()
	require.NoError(t, err)

	require.NoError(t, os.Mkdir(directory, 0o755))
	require.NoError(t, os.WriteFile(filepath.Join(directory, dumpFileName), nonStatementLines.ReplaceAll(dump, nil), 0o644))
	require.NoError(t, os.WriteFile(filepath.Join(directory, snapshotFileName), snapshot, 0o644))
	require.NoError(t, os.CopyFS(filepath.Join(directory, photoDirectoryName), os.DirFS(server.PhotoDirectory)))
}

// fillRemainingTables adds the rows that only a morning job or a crash leaves, and checks that no table is empty.
func fillRemainingTables(t *testing.T) {
	connection := testkit.OpenConnection(t, testkit.DatabaseURL)
	testkit.ExecuteSQL(t, connection, `
		INSERT INTO digest_runs SELECT id, current_date FROM companies;
		INSERT INTO unattached_objects SELECT id || '/' || gen_random_uuid() FROM companies`)
	tables := testkit.QueryColumn[string](t, connection,
		"SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'synced_row_template'")
	for _, table := range tables {
		require.Positive(t, testkit.QueryColumn[int](t, connection, "SELECT count(*) FROM "+table)[0], "table %s is empty", table)
	}
}
