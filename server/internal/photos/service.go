package photos

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/objectstore"
	"sunwright/server/internal/policy"
)

const photoTable = "photos"

// Service stores and reads the images of photo rows.
type Service struct {
	store   *database.Store
	objects objectstore.Store
	// decodedPixels bounds the memory that concurrent uploads use for decoded images.
	decodedPixels *semaphore.Weighted
}

// NewService returns a Service that keeps ciphertext in objects.
func NewService(store *database.Store, objects objectstore.Store) *Service {
	return &Service{store: store, objects: objects, decodedPixels: semaphore.NewWeighted(maxPixelCount)}
}

// GetByObjectKey returns the uploaded photo with objectKey, if actor may read it.
func (s *Service) GetByObjectKey(ctx context.Context, actor model.Actor, objectKey string) (photo *model.Photo, err error) {
	if uuid.Validate(objectKey) != nil {
		return nil, apperror.NewNotFound(photoTable)
	}
	isReadable := policy.GetGrant(actor.Role, photoTable).Read.Bind(actor)
	err = s.store.Read(ctx, actor, func(tx *database.Tx) error {
		photo, err = database.Find[*model.Photo](tx, "object_key = ? AND ?", objectKey, isReadable)
		return err
	})
	if err == nil && photo == nil {
		return nil, apperror.NewNotFound(photoTable)
	}
	return photo, err
}

// ReadImage returns the decrypted JPEG or PNG of photo, which must be uploaded. The caller authorizes the read.
func (s *Service) ReadImage(ctx context.Context, photo *model.Photo) ([]byte, error) {
	return s.readObject(ctx, buildObjectName(photo.CompanyID, *photo.ObjectKey))
}

// ReadThumbnail is like ReadImage, but returns an upright JPEG of at most 480 pixels a side.
func (s *Service) ReadThumbnail(ctx context.Context, photo *model.Photo) ([]byte, error) {
	return s.readObject(ctx, buildObjectName(photo.CompanyID, *photo.ObjectKey)+thumbnailSuffix)
}
