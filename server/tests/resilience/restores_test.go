//go:build resilience

package resilience_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func (d *deployment) createDump() {
	d.postgres.runProgram("pg_dump", "--format=custom", "--file=sunwright.dump", "sunwright")
}

func (d *deployment) restoreDump() {
	d.server.shutDown()
	d.postgres.runProgram("dropdb", "--force", "sunwright")
	d.postgres.createDatabase()
	d.postgres.runProgram("pg_restore", "--single-transaction", "--dbname=sunwright", "sunwright.dump")
	runCommand(d.t, d.buildCommand("reset-sync"))
	d.server.start()
}

func (d *deployment) createBaseBackup() {
	d.postgres.runProgram("pg_basebackup", "--checkpoint=fast", "--pgdata=base")
}

func (d *deployment) recoverBaseBackup(targetTime string) {
	d.server.shutDown()
	d.postgres.process.stop(os.Interrupt) // A clean shutdown archives the last WAL segment.
	d.postgres.dataDirectory = "base"
	d.postgres.runProgram("touch", "base/recovery.signal")
	d.postgres.start("--restore_command=cp ../archive/%f %p", "--recovery_target_time="+targetTime, "--recovery_target_action=promote")
	runCommand(d.t, d.buildCommand("reset-sync"))
	d.server.start()
}

func TestRestoredDumpServesItsRowsAndPhotos(t *testing.T) {
	d := startDeployment(t)
	expected := d.admin.DownloadSnapshot()
	d.createDump()
	d.admin.Push(newCustomerInsert("After the dump"))

	d.restoreDump()

	require.Equal(t, expected, d.server.SignIn(adminEmail).DownloadSnapshot())
}

func TestPointInTimeRecoveryKeepsTheWritesUpToItsTarget(t *testing.T) {
	d := startDeployment(t)
	d.createBaseBackup()
	d.admin.Push(newCustomerInsert("Before the target"))
	expected := d.admin.DownloadSnapshot()
	targetTime := testkit.QueryColumn[string](t, d.postgres.openConnection(), "SELECT now()::text")[0]
	d.admin.Push(newCustomerInsert("After the target"))

	d.recoverBaseBackup(targetTime)

	require.Equal(t, expected, d.server.SignIn(adminEmail).DownloadSnapshot())
}

func TestDeviceMustSignInAndPullFromTheStartAfterARestore(t *testing.T) {
	d := startDeployment(t)
	previousScopeKey := d.admin.PullAll().ScopeKey
	d.createDump()

	d.restoreDump()

	d.server.Post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: d.admin.Session.RefreshToken}).
		RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	require.NotEqual(t, previousScopeKey, d.server.SignIn(adminEmail).PullAll().ScopeKey)
}

func TestRestoredServerAcceptsAChangeQueuedAtALaterCursor(t *testing.T) {
	d := startDeployment(t)
	d.createDump()
	d.admin.Push(testkit.NewUpdate("customers", d.job.CustomerID, testkit.Row{"name": "After the dump"}))
	cursor, err := time.Parse(time.RFC3339, d.admin.PullAll().Cursor)
	require.NoError(t, err)
	queued := testkit.NewUpdate("customers", d.job.CustomerID, testkit.Row{"name": "Queued"}).WithBase(testkit.Row{"name": "After the dump"})
	queued.BaseCursor = &cursor
	d.restoreDump()
	admin := d.server.SignIn(adminEmail)

	admin.Push(queued)

	require.Equal(t, []any{"Queued"}, listCustomerNames(admin))
}
