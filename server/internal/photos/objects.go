package photos

import (
	"context"
	"errors"
	"fmt"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/outbox"
)

// thumbnailSuffix turns an image's object name into its thumbnail's.
const thumbnailSuffix = ".thumbnail"

// deletionTopic carries the object name of a deleted photo's image.
const deletionTopic outbox.Topic[string] = "photo_deletion"

var errStoreUnavailable = apperror.New(api.ErrorCodeUnavailable, "The photo store is unavailable")

func buildObjectName(companyID, objectKey string) string { return companyID + "/" + objectKey }

func (s *Service) writeObject(ctx context.Context, name string, content []byte) error {
	if err := s.objects.Put(ctx, name, s.store.Cipher().Encrypt(content)); err != nil {
		return fmt.Errorf("%w: put %s: %w", errStoreUnavailable, name, err)
	}
	return nil
}

func (s *Service) readObject(ctx context.Context, name string) ([]byte, error) {
	ciphertext, err := s.objects.Get(ctx, name)
	if err != nil {
		return nil, fmt.Errorf("%w: get %s: %w", errStoreUnavailable, name, err)
	}
	return s.store.Cipher().Decrypt(ciphertext)
}

// deleteObjects removes the image with name and its thumbnail.
func (s *Service) deleteObjects(ctx context.Context, name string) error {
	return errors.Join(s.objects.Delete(ctx, name), s.objects.Delete(ctx, name+thumbnailSuffix))
}

func enqueueObjectDeletion(tx *database.Tx, previous, photo *model.Photo) error {
	if photo != nil || previous.ObjectKey == nil {
		return nil
	}
	return deletionTopic.Enqueue(tx, buildObjectName(tx.Actor.CompanyID, *previous.ObjectKey))
}

// NewOutboxHandler returns the handler that removes the objects of deleted photos.
func (s *Service) NewOutboxHandler() outbox.Handler { return deletionTopic.NewHandler(s.deleteObjects) }
