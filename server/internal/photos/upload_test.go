package photos_test

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/gif"
	"net/http"
	"os"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/app"
	"sunwright/server/internal/objectstore"
	"sunwright/server/internal/photos"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func TestUploadMarksTheRowAsUploaded(t *testing.T) {
	f := newUploadFixture(t)
	expected := testkit.Row{"object_key": f.uploadImage(f.image), "uploaded": true}
	require.Subset(t, f.company.Admin.GetRow("photos", f.form["id"]), expected)
}

func TestUploadWithoutAnIDCreatesTheRow(t *testing.T) {
	f := newUploadFixture(t)
	delete(f.form, "id")
	expected := testkit.Row{"object_key": f.uploadImage(f.image), "uploaded": true, "project_id": f.projectID, "user_id": f.technician.ID}
	require.Subset(t, f.company.Admin.ListRows("photos")[1], expected)
}

func TestUploadAcceptsUpperCaseIDs(t *testing.T) {
	f := newUploadFixture(t)
	photoID := f.form["id"]
	f.form["id"], f.form["owner_id"] = strings.ToUpper(photoID), strings.ToUpper(f.form["owner_id"])
	expected := f.uploadImage(f.image)
	require.Equal(t, expected, f.company.Admin.GetRow("photos", photoID)["object_key"])
}

func TestRepeatedUploadKeepsTheFirstImage(t *testing.T) {
	f := newUploadFixture(t)
	expectedKey := f.uploadImage(f.image)
	require.Equal(t, expectedKey, f.uploadImage(apitest.EncodeJPEG(t, 8, 8)))
	require.Equal(t, f.image, f.client.Get("/photos/"+expectedKey).Body)
}

func TestConcurrentUploadsStoreOneImageAndThumbnail(t *testing.T) {
	f := newUploadFixture(t)
	objectKeys := make([]string, 4)
	var uploads sync.WaitGroup
	for index := range objectKeys {
		uploads.Go(func() { objectKeys[index] = f.uploadImage(f.image) })
	}
	uploads.Wait()
	require.Len(t, slices.Compact(objectKeys), 1)
	require.Len(t, f.listObjectPaths(), 2)
}

func TestUploadIsAcceptedOnAFormerTask(t *testing.T) {
	f := newUploadFixture(t)
	f.unassignTechnician()
	f.form["id"] = f.technician.Insert("photos", buildOwner("task", f.taskID))
	f.client.UploadPhoto(f.form, f.image).RequireStatus(http.StatusCreated)
}

func TestOnlyTheAuthorUploadsARowsImage(t *testing.T) {
	f := newUploadFixture(t)
	f.server.SignInAs(f.company.AddUser(api.RoleProjectManager)).UploadPhoto(f.form, f.image).
		RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestUploadToATaskByRole(t *testing.T) {
	f := newUploadFixture(t)
	delete(f.form, "id")
	expected := map[api.Role]int{
		api.RoleAdmin: http.StatusCreated, api.RoleProjectManager: http.StatusCreated,
		api.RoleTechnician: http.StatusNotFound, api.RoleStore: http.StatusNotFound,
		api.RoleSales: http.StatusForbidden, api.RoleAccountant: http.StatusForbidden, api.RoleHr: http.StatusForbidden,
	}
	actual := map[api.Role]int{}
	for role := range expected {
		actual[role] = f.server.SignInAs(f.company.AddUser(role)).UploadPhoto(f.form, f.image).Status
	}
	require.Equal(t, expected, actual)
}

func TestForbiddenUploadLeavesNoObject(t *testing.T) {
	f := newUploadFixture(t)
	delete(f.form, "id")
	f.server.SignInAs(f.company.AddUser(api.RoleSales)).UploadPhoto(f.form, f.image).RequireStatus(http.StatusForbidden)
	require.Empty(t, f.listObjectPaths())
}

func TestUploadWithAnotherCompanysIDsIsNotFound(t *testing.T) {
	f, other := newUploadFixture(t), newTaskFixture(t)
	otherAdmin := f.server.SignInAs(other.company.Admin)
	for _, form := range []map[string]string{
		f.form,
		{"owner_type": "task", "owner_id": f.taskID},
		{"owner_type": "task", "owner_id": other.taskID, "id": f.form["id"]},
	} {
		otherAdmin.UploadPhoto(form, f.image).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestUploadNamesAnInvalidField(t *testing.T) {
	f := newUploadFixture(t)
	for expectedField, form := range map[string]map[string]string{
		"id":         {"owner_type": "task", "owner_id": f.taskID, "id": "7"},
		"owner_type": {"owner_type": "invoice", "owner_id": f.taskID},
		"owner_id":   {"owner_type": "task"},
	} {
		f.client.UploadPhoto(form, f.image).RequireInvalidField(expectedField)
	}
	f.client.Post("/photos", f.form).RequireInvalidField("file")
}

func TestUploadRefusesAnythingButACompleteJPEGOrPNG(t *testing.T) {
	f := newUploadFixture(t)
	var gifImage bytes.Buffer
	require.NoError(t, gif.Encode(&gifImage, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	for _, content := range [][]byte{nil, []byte("<svg/>"), gifImage.Bytes(), f.image[:len(f.image)-30], encodePNG(t, 64, 48)[:50]} {
		f.client.UploadPhoto(f.form, content).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidImage)
	}
}

func TestUploadIsLimitedTo10MB(t *testing.T) {
	f := newUploadFixture(t)
	paddedImage := make([]byte, photos.MaxImageSize+1)
	copy(paddedImage, f.image)
	f.client.UploadPhoto(f.form, paddedImage).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	f.client.UploadPhoto(f.form, paddedImage[:photos.MaxImageSize]).RequireStatus(http.StatusCreated)
}

func TestUploadIsLimitedTo25Megapixels(t *testing.T) {
	f := newUploadFixture(t)
	f.client.UploadPhoto(f.form, encodePNG(t, 5001, 5000)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

type failingStore struct{ objectstore.Store }

func (failingStore) Put(context.Context, string, []byte) error {
	return errors.New("no space left on device")
}

func TestStoreFailureLeavesTheRowNotUploaded(t *testing.T) {
	f := newUploadFixture(t, func(options *app.Options) { options.ObjectStore = failingStore{options.ObjectStore} })
	f.client.UploadPhoto(f.form, f.image).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	require.Equal(t, false, f.technician.GetRow("photos", f.form["id"])["uploaded"])
}

func TestObjectsAreCiphertextAtRest(t *testing.T) {
	f := newUploadFixture(t)
	f.uploadImage(f.image)
	require.Len(t, f.listObjectPaths(), 2)
	for _, path := range f.listObjectPaths() {
		stored, err := os.ReadFile(path)
		require.NoError(t, err)
		plaintext, err := testkit.Store.Cipher().Decrypt(stored)
		require.NoError(t, err)
		require.False(t, bytes.Contains(stored, plaintext[:16]))
	}
}

func TestDeletingAPhotoRemovesItsObjects(t *testing.T) {
	f := newUploadFixture(t)
	f.uploadImage(f.image)
	f.company.Admin.Delete("photos", f.form["id"])
	apitest.WaitUntil(t, func() bool { return len(f.listObjectPaths()) == 0 })
}
