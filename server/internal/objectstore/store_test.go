package objectstore_test

import (
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"sunwright/server/internal/objectstore"
)

const objectName = "company/photo"

func createS3Store(t *testing.T) objectstore.Store {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("photos"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	for name, value := range map[string]string{
		"AWS_ENDPOINT_URL_S3": server.URL, "AWS_REGION": "us-east-1", "AWS_EC2_METADATA_DISABLED": "true",
		"AWS_ACCESS_KEY_ID": "test", "AWS_SECRET_ACCESS_KEY": "test", "AWS_SESSION_TOKEN": "",
		"AWS_PROFILE": "", "AWS_CONFIG_FILE": os.DevNull, "AWS_SHARED_CREDENTIALS_FILE": os.DevNull,
	} {
		t.Setenv(name, value)
	}
	store, err := objectstore.NewS3Store(t.Context(), "photos")
	require.NoError(t, err)
	return store
}

func runOnEachStore(t *testing.T, test func(t *testing.T, store objectstore.Store)) {
	t.Run("disk", func(t *testing.T) {
		store, err := objectstore.NewDiskStore(t.TempDir())
		require.NoError(t, err)
		test(t, store)
	})
	t.Run("s3", func(t *testing.T) { test(t, createS3Store(t)) })
}

func TestGetReturnsTheStoredContent(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store objectstore.Store) {
		expected := []byte("\x00binary\xff")
		require.NoError(t, store.Put(t.Context(), objectName, expected))
		actual, err := store.Get(t.Context(), objectName)
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}

func TestGetFailsAfterDelete(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store objectstore.Store) {
		require.NoError(t, store.Put(t.Context(), objectName, []byte("content")))
		require.NoError(t, store.Delete(t.Context(), objectName))
		_, err := store.Get(t.Context(), objectName)
		require.Error(t, err)
	})
}

func TestDeletingAMissingObjectSucceeds(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store objectstore.Store) {
		require.NoError(t, store.Delete(t.Context(), objectName))
	})
}

func TestDeleteRemovesTheTemporaryFileOfAnInterruptedPut(t *testing.T) {
	directory := t.TempDir()
	store, err := objectstore.NewDiskStore(directory)
	require.NoError(t, err)
	temporaryPath := filepath.Join(directory, ".partial", "photo-123")
	require.NoError(t, os.WriteFile(temporaryPath, []byte("cont"), 0o600))
	require.NoError(t, store.Delete(t.Context(), objectName))
	require.NoFileExists(t, temporaryPath)
}
