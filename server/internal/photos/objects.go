package photos

import (
	"context"
	"errors"
	"fmt"
	"time"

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

// storeTimeout ends a read or write that the object store does not answer.
const storeTimeout = time.Minute

const deleteUnattachedRecord = "DELETE FROM unattached_objects WHERE name = ?"

var errStoreUnavailable = apperror.New(api.ErrorCodeUnavailable, "The photo store is unavailable")

func buildObjectName(companyID, objectKey string) string { return companyID + "/" + objectKey }

func (s *Service) writeObject(ctx context.Context, name string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	if err := s.objects.Put(ctx, name, s.store.Cipher().Encrypt(content)); err != nil {
		return fmt.Errorf("%w: put %s: %w", errStoreUnavailable, name, err)
	}
	return nil
}

func (s *Service) readCiphertext(ctx context.Context, name string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	ciphertext, err := s.objects.Get(ctx, name)
	if err != nil {
		return nil, fmt.Errorf("%w: get %s: %w", errStoreUnavailable, name, err)
	}
	return ciphertext, nil
}

func (s *Service) readObject(ctx context.Context, name string) ([]byte, error) {
	ciphertext, err := s.readCiphertext(ctx, name)
	if err != nil {
		return nil, err
	}
	return s.store.Cipher().Decrypt(ciphertext)
}

// deleteObjects removes the image with name and its thumbnail.
func (s *Service) deleteObjects(ctx context.Context, name string) error {
	return errors.Join(s.objects.Delete(ctx, name), s.objects.Delete(ctx, name+thumbnailSuffix))
}

// DeleteUnattachedObjects removes the objects of uploads that started over a day ago and never committed.
func (s *Service) DeleteUnattachedObjects(ctx context.Context) error {
	var names []string
	err := s.store.QueryAllCompanies(ctx).Table("unattached_objects").
		Where("created_at < now() - interval '1 day'").Pluck("name", &names).Error
	if err != nil {
		return err
	}
	for _, name := range names {
		if err := s.deleteObjects(ctx, name); err != nil {
			return err
		}
		if _, err := s.store.Execute(ctx, deleteUnattachedRecord, name); err != nil {
			return err
		}
	}
	return nil
}

func enqueueObjectDeletion(tx *database.Tx, previous, photo *model.Photo) error {
	if photo != nil || previous.ObjectKey == nil {
		return nil
	}
	return deletionTopic.Enqueue(tx, buildObjectName(tx.Actor.CompanyID, *previous.ObjectKey))
}

// NewOutboxHandler returns the handler that removes the objects of deleted photos.
func (s *Service) NewOutboxHandler() outbox.Handler { return deletionTopic.NewHandler(s.deleteObjects) }
