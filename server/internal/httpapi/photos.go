package httpapi

import (
	"bytes"
	"cmp"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/photos"
)

// maxUploadBodySize leaves room for the form's other parts. It is below Gin's MaxMultipartMemory,
// so no plaintext image is written to a temporary file.
const maxUploadBodySize = photos.MaxImageSize + 16<<10

func (h *handlers) UploadPhoto(c *gin.Context) {
	upload, err := decodeUpload(c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	objectKey, err := h.Photos.StoreUpload(c.Request.Context(), getActor(c), upload)
	writeResult(c, http.StatusCreated, api.PhotoUploadResponse{ObjectKey: objectKey}, err)
}

func decodeUpload(c *gin.Context) (photos.Upload, error) {
	content, err := readFormFile(c)
	if err != nil {
		return photos.Upload{}, err
	}
	upload := photos.Upload{
		PhotoID: c.PostForm("id"), OwnerType: api.PhotoOwnerType(c.PostForm("owner_type")), OwnerID: c.PostForm("owner_id"),
		Content: content,
	}
	if upload.PhotoID != "" {
		err = normalizeParameter("id", "Id", &upload.PhotoID)
	}
	err = cmp.Or(err,
		normalizeParameter("owner_type", "PhotoOwnerType", &upload.OwnerType),
		normalizeParameter("owner_id", "Id", &upload.OwnerID))
	return upload, err
}

// readFormFile reads the whole body before it parses the form, to tell an interrupted transfer from a malformed one.
func readFormFile(c *gin.Context) ([]byte, error) {
	body, err := readBody(c, maxUploadBodySize)
	if err != nil {
		return nil, err
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	header, err := c.FormFile("file")
	if err != nil {
		return nil, apperror.NewValidation("file", "must be a file part of a multipart form")
	}
	file, err := header.Open()
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(file)
}

func (h *handlers) GetPhoto(c *gin.Context, key string, params api.GetPhotoParams) {
	image, err := h.readPhoto(c, key, params.Size)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Data(http.StatusOK, http.DetectContentType(image), image)
}

func (h *handlers) readPhoto(c *gin.Context, objectKey string, size *api.PhotoSize) ([]byte, error) {
	if err := normalizeParameter("size", "PhotoSize", size); err != nil {
		return nil, err
	}
	photo, err := h.Photos.GetByObjectKey(c.Request.Context(), getActor(c), objectKey)
	if err != nil {
		return nil, err
	}
	if size != nil {
		return h.Photos.ReadThumbnail(c.Request.Context(), photo)
	}
	return h.Photos.ReadImage(c.Request.Context(), photo)
}
