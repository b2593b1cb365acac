package rotation_test

import (
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/app"
	"sunwright/server/internal/rotation"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func failThumbnails(name string) error {
	if strings.HasSuffix(name, ".thumbnail") {
		return errors.New("connection reset")
	}
	return nil
}

func TestSampleJobFillsEveryEncryptedColumn(t *testing.T) {
	f := newFixture(t)
	queries := testkit.QueryColumn[string](t, f.connection, `
		SELECT format('SELECT count(%I) FROM %I', column_name, table_name) FROM information_schema.columns
		WHERE table_schema = 'public' AND data_type = 'bytea' AND table_name <> 'outbox'`)

	require.NotEmpty(t, queries)
	for _, query := range queries {
		require.Positive(t, testkit.QueryColumn[int](t, f.connection, query)[0], query)
	}
}

func TestNewKeyAloneReadsEveryRowAndPhotoAfterRotation(t *testing.T) {
	f := newFixture(t)
	expected := f.admin.DownloadSnapshot()
	f.restartServer(newKey, oldKey)

	require.NoError(t, f.rotateKeys(f.objects))

	f.restartServer(newKey)
	require.Equal(t, expected, f.admin.DownloadSnapshot())
}

func TestRotationCoversATableOfSeveralBatches(t *testing.T) {
	f := newFixture(t)
	var inserts []testkit.Change
	for range 450 {
		inserts = append(inserts, testkit.NewInsert("customers", testkit.Row{"name": "Ana Ruiz", "phone": "303-555-0100"}))
	}
	f.admin.Push(inserts...)
	f.stopServer()

	require.NoError(t, f.rotateKeys(f.objects))

	f.restartServer(newKey)
	require.Len(t, f.admin.PullAll().Rows["customers"], len(inserts)+1)
}

func TestRotationKeepsRowsWithTheSameIDInTwoCompaniesApart(t *testing.T) {
	f := newFixture(t)
	otherAdmin := f.server.SetUpCompany("ana@example.com")
	otherAdmin.Push(testkit.NewInsert("customers", testkit.Row{"id": f.job.CustomerID, "name": "Luis Vega", "phone": "915-555-0100"}))
	expected := []apitest.Snapshot{f.admin.DownloadSnapshot(), otherAdmin.DownloadSnapshot()}
	f.restartServer(newKey, oldKey)

	require.NoError(t, f.rotateKeys(f.objects))

	actual := []apitest.Snapshot{f.admin.DownloadSnapshot(), f.server.SignIn("ana@example.com").DownloadSnapshot()}
	require.Equal(t, expected, actual)
}

func TestQueuedMailIsSentWithTheNewKeyAlone(t *testing.T) {
	f := newFixture(t)
	f.server.Redis.SetError("unavailable")
	f.server.Post("/auth/reset-request", api.ResetRequest{Email: adminEmail}).RequireStatus(http.StatusNoContent)
	f.stopServer()

	require.NoError(t, f.rotateKeys(f.objects))

	f.startServer(newKey)
	require.Equal(t, adminEmail, f.server.WaitForMail(adminEmail, 1).To)
}

func TestRotationGivesDevicesNothingToPull(t *testing.T) {
	f := newFixture(t)
	f.restartServer(newKey, oldKey)
	expected := f.admin.PullAll().Cursor

	require.NoError(t, f.rotateKeys(f.objects))

	require.Equal(t, expected, f.admin.PullAll().Cursor)
}

func TestRotationIsRefusedWhileAnInstanceEncryptsWithTheOldKey(t *testing.T) {
	f := newFixture(t)
	require.ErrorIs(t, f.rotateKeys(f.objects), rotation.ErrOldKeyInUse)
}

func TestOldKeyIsStillRequiredAfterAnInterruptedRotation(t *testing.T) {
	f := newFixture(t)
	f.stopServer()
	require.ErrorContains(t, f.rotateKeys(interceptedStore{f.objects, failThumbnails}), "1 of 1 photos")
	options := f.server.Options
	options.EncryptionKeys = []string{newKey}

	_, err := app.New(t.Context(), options)

	require.ErrorIs(t, err, app.ErrMissingKey)
}

func TestResumedRotationWritesOnlyTheRemainingObjects(t *testing.T) {
	f := newFixture(t)
	f.stopServer()
	require.Error(t, f.rotateKeys(interceptedStore{f.objects, failThumbnails}))
	expected := testkit.QueryColumn[string](t, f.connection, "SELECT company_id || '/' || object_key || '.thumbnail' FROM photos WHERE uploaded")
	var actual []string

	require.NoError(t, f.rotateKeys(interceptedStore{f.objects, func(name string) error {
		actual = append(actual, name)
		return nil
	}}))

	require.Equal(t, expected, actual)
}

func TestRotationKeepsAConcurrentEdit(t *testing.T) {
	f := newFixture(t)
	f.restartServer(newKey, oldKey)
	testkit.ExecuteSQL(t, f.connection, "BEGIN; SELECT FROM sync_clocks FOR UPDATE; UPDATE customers SET email = NULL")
	rotationErr := make(chan error, 1)

	go func() { rotationErr <- f.rotateKeys(f.objects) }()
	apitest.WaitUntil(t, func() bool { return f.hasConnection("wait_event_type = 'Lock'") })
	testkit.ExecuteSQL(t, f.connection, "COMMIT")

	require.NoError(t, <-rotationErr)
	require.Nil(t, f.admin.PullAll().Rows["customers"][0]["email"])
}

func TestPhotoDeletedDuringRotationLeavesNoObject(t *testing.T) {
	f := newFixture(t)
	f.restartServer(newKey, oldKey)
	photoID := testkit.QueryColumn[string](t, f.connection, "SELECT id FROM photos WHERE uploaded")[0]
	objectName := testkit.QueryColumn[string](t, f.connection, "SELECT company_id || '/' || object_key FROM photos WHERE uploaded")[0]
	isDeleted := func() bool {
		_, err := f.objects.Get(t.Context(), objectName)
		return err != nil
	}
	deletePhoto := sync.OnceFunc(func() {
		f.admin.Push(testkit.NewDelete("photos", photoID))
		apitest.WaitUntil(t, isDeleted)
	})

	require.NoError(t, f.rotateKeys(interceptedStore{f.objects, func(string) error {
		deletePhoto()
		return nil
	}}))

	require.True(t, isDeleted())
}
