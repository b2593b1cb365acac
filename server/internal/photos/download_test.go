package photos_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

// rotatedEXIFSegment is a JPEG APP1 segment with orientation 6, a rotation of 90 degrees.
const rotatedEXIFSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

func getThumbnailSize(t *testing.T, content []byte) image.Point {
	f := newUploadFixture(t)
	thumbnail, err := jpeg.Decode(bytes.NewReader(f.client.Get("/photos/" + f.uploadImage(content) + "?size=thumbnail").Body))
	require.NoError(t, err)
	return thumbnail.Bounds().Size()
}

func TestDownloadReturnsTheUploadedBytesAndType(t *testing.T) {
	f := newUploadFixture(t)
	delete(f.form, "id")
	for expectedType, expectedBody := range map[string][]byte{"image/jpeg": f.image, "image/png": encodePNG(t, 64, 48)} {
		actual := f.client.Get("/photos/" + f.uploadImage(expectedBody))
		require.Equal(t, expectedType, actual.Header.Get("Content-Type"))
		require.Equal(t, expectedBody, actual.Body)
	}
}

func TestThumbnailFits480Pixels(t *testing.T) {
	require.Equal(t, image.Pt(480, 360), getThumbnailSize(t, apitest.EncodeJPEG(t, 1600, 1200)))
}

func TestThumbnailIsNeverEnlarged(t *testing.T) {
	require.Equal(t, image.Pt(64, 48), getThumbnailSize(t, encodePNG(t, 64, 48)))
}

func TestThumbnailOfANarrowImageKeepsOnePixel(t *testing.T) {
	require.Equal(t, image.Pt(480, 1), getThumbnailSize(t, encodePNG(t, 4000, 1)))
}

func TestThumbnailAppliesTheEXIFOrientation(t *testing.T) {
	content := slices.Insert(apitest.EncodeJPEG(t, 64, 48), 2, []byte(rotatedEXIFSegment)...)
	require.Equal(t, image.Pt(48, 64), getThumbnailSize(t, content))
}

func TestDownloadOfATaskPhotoByRole(t *testing.T) {
	f := newUploadFixture(t)
	path := "/photos/" + f.uploadImage(f.image)
	expected := map[api.Role]int{
		api.RoleAdmin: http.StatusOK, api.RoleProjectManager: http.StatusOK, api.RoleSales: http.StatusOK, api.RoleAccountant: http.StatusNotFound,
		api.RoleTechnician: http.StatusNotFound, api.RoleStore: http.StatusNotFound, api.RoleHr: http.StatusNotFound,
	}
	actual := map[api.Role]int{}
	for role := range expected {
		actual[role] = f.server.SignInAs(f.company.AddUser(role)).Get(path).Status
	}
	require.Equal(t, expected, actual)
}

func TestTechnicianCannotDownloadATicketPhotoOfTheirProject(t *testing.T) {
	f := newUploadFixture(t)
	technician := f.client
	f.client = f.server.SignInAs(f.company.AddUser(api.RoleSales))
	f.form = map[string]string{"owner_type": "ticket", "owner_id": f.insertTicket()}
	technician.Get("/photos/"+f.uploadImage(f.image)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPhotoOfAFormerTaskIsNotFound(t *testing.T) {
	f := newUploadFixture(t)
	objectKey := f.uploadImage(f.image)
	f.unassignTechnician()
	f.client.Get("/photos/"+objectKey).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAnotherCompanysPhotoIsNotFound(t *testing.T) {
	f := newUploadFixture(t)
	f.server.SignInAs(testkit.NewCompany(t).Admin).Get("/photos/"+f.uploadImage(f.image)).
		RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestMalformedObjectKeyIsNotFound(t *testing.T) {
	f := newUploadFixture(t)
	for _, objectKey := range []string{"photo.jpg", "%00" + uuid.NewString() + "%ff"} {
		f.client.Get("/photos/"+objectKey).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
