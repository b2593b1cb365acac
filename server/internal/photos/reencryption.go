package photos

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
)

const reencryptionBatchSize = 500

// storedImage identifies the objects of an uploaded photo.
type storedImage struct {
	CompanyID string
	ObjectKey string
}

// ReencryptObjects rewrites the images and thumbnails that are under another key than the current one.
// It logs each photo that fails and continues, then returns an error if any did.
func (s *Service) ReencryptObjects(ctx context.Context) error {
	var photoCount, failureCount int
	last := storedImage{CompanyID: uuid.Nil.String()}
	for hasMore := true; hasMore; {
		batch, err := s.listImagesAfter(ctx, last)
		if err != nil {
			return err
		}
		for _, image := range batch {
			if err := s.reencryptImage(ctx, image); ctx.Err() != nil {
				return ctx.Err()
			} else if err != nil {
				slog.Error("photo was not re-encrypted", "company_id", image.CompanyID, "object_key", image.ObjectKey, "error", err)
				failureCount++
			}
			last = image
		}
		photoCount += len(batch)
		slog.Info("photos checked", "photo_count", photoCount)
		hasMore = len(batch) == reencryptionBatchSize
	}
	if failureCount > 0 {
		return fmt.Errorf("%d of %d photos were not re-encrypted", failureCount, photoCount)
	}
	return nil
}

func (s *Service) listImagesAfter(ctx context.Context, last storedImage) (batch []storedImage, err error) {
	err = s.store.QueryAllCompanies(ctx).Table(photoTable).Select("company_id, object_key").
		Where("uploaded AND (object_key, company_id) > (?, ?)", last.ObjectKey, last.CompanyID).
		Order("object_key, company_id").Limit(reencryptionBatchSize).Scan(&batch).Error
	return batch, err
}

func (s *Service) reencryptImage(ctx context.Context, image storedImage) error {
	name := buildObjectName(image.CompanyID, image.ObjectKey)
	reencryptErr := errors.Join(s.reencryptObject(ctx, name), s.reencryptObject(ctx, name+thumbnailSuffix))
	var rowCount int64
	err := s.store.QueryAllCompanies(ctx).Table(photoTable).
		Where("company_id = ? AND object_key = ?", image.CompanyID, image.ObjectKey).Count(&rowCount).Error
	if err == nil && rowCount == 0 {
		// The photo was deleted meanwhile, and the writes above may have recreated its objects.
		return s.deleteObjects(ctx, name)
	}
	return errors.Join(reencryptErr, err)
}

func (s *Service) reencryptObject(ctx context.Context, name string) error {
	ciphertext, err := s.readCiphertext(ctx, name)
	if err != nil || bytes.HasPrefix(ciphertext, s.store.Cipher().GetKeyID()) {
		return err
	}
	content, err := s.store.Cipher().Decrypt(ciphertext)
	if err != nil {
		return err
	}
	return s.writeObject(ctx, name, content)
}
