package photos_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/app"
	"sunwright/server/internal/objectstore"
	"sunwright/server/internal/photos"
	"sunwright/server/internal/testkit"
)

// lostResponseStore stores each object and then reports a failure.
type lostResponseStore struct{ objectstore.Store }

func (s lostResponseStore) Put(ctx context.Context, name string, content []byte) error {
	return errors.Join(s.Store.Put(ctx, name, content), errors.New("connection reset"))
}

func newInterruptedUpload(t *testing.T) uploadFixture {
	f := newUploadFixture(t, func(options *app.Options) { options.ObjectStore = lostResponseStore{options.ObjectStore} })
	f.client.UploadPhoto(f.form, f.image).RequireStatus(http.StatusServiceUnavailable)
	return f
}

func (f uploadFixture) runCleanupAfter(hourCount int) {
	_, err := testkit.Store.Execute(f.t.Context(), "UPDATE unattached_objects SET created_at = now() - make_interval(hours => ?)", hourCount)
	require.NoError(f.t, err)
	require.NoError(f.t, photos.NewService(testkit.Store, f.server.Options.ObjectStore).DeleteUnattachedObjects(f.t.Context()))
}

func TestCleanupRemovesTheObjectOfAnInterruptedUploadAfterADay(t *testing.T) {
	f := newInterruptedUpload(t)
	f.runCleanupAfter(25)
	require.Empty(t, f.listObjectPaths())
}

func TestCleanupKeepsTheObjectOfAnUploadThatMayStillCommit(t *testing.T) {
	f := newInterruptedUpload(t)
	f.runCleanupAfter(1)
	require.Len(t, f.listObjectPaths(), 1)
}

func TestCleanupKeepsTheObjectsOfACommittedUpload(t *testing.T) {
	f := newUploadFixture(t)
	f.uploadImage(f.image)
	f.runCleanupAfter(25)
	require.Len(t, f.listObjectPaths(), 2)
}
