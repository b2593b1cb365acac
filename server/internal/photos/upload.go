package photos

import (
	"context"
	"errors"
	"log/slog"

	"github.com/google/uuid"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
	"sunwright/server/internal/syncengine"
)

// Upload is the image of a photo row.
type Upload struct {
	// PhotoID names a synced row. If it is empty, the upload creates a row.
	PhotoID   string
	OwnerType api.PhotoOwnerType
	OwnerID   string
	Content   []byte
}

// StoreUpload stores the image with its thumbnail and returns their object key.
// Repeating it with the same PhotoID returns the first upload's key and stores nothing.
func (s *Service) StoreUpload(ctx context.Context, actor model.Actor, upload Upload) (string, error) {
	var photo *model.Photo
	err := s.store.Read(ctx, actor, func(tx *database.Tx) (err error) {
		photo, err = authorizeUpload(tx, upload)
		return err
	})
	if err != nil {
		return "", err
	}
	if photo.Uploaded {
		return *photo.ObjectKey, nil
	}
	// The objects are written outside the company's lock, and before any row refers to them.
	objectKey := uuid.NewString()
	if err := s.writeImage(ctx, buildObjectName(actor.CompanyID, objectKey), upload.Content); err != nil {
		return "", err
	}
	return s.commitUpload(ctx, actor, upload, objectKey)
}

// authorizeUpload returns the stored row that upload names, or a new, unsaved row if it names none.
func authorizeUpload(tx *database.Tx, upload Upload) (*model.Photo, error) {
	grant := policy.GetGrant(tx.Actor.Role, photoTable)
	if !grant.AllowsOperation(api.OperationInsert) {
		return nil, apperror.NewForbidden()
	}
	if err := requireOwner(tx, upload.OwnerType, upload.OwnerID); err != nil {
		return nil, err
	}
	if upload.PhotoID == "" {
		return &model.Photo{OwnerType: upload.OwnerType, OwnerID: upload.OwnerID, TakenAt: tx.Now}, nil
	}
	photo, err := database.Find[*model.Photo](tx, "id = ? AND owner_type = ? AND owner_id = ?",
		upload.PhotoID, upload.OwnerType, upload.OwnerID)
	switch {
	case err != nil:
		return nil, err
	case photo == nil:
		return nil, apperror.NewNotFound(photoTable).WithField("id")
	case photo.UserID != tx.Actor.UserID:
		return nil, apperror.NewForbidden()
	default:
		return photo, nil
	}
}

func (s *Service) writeImage(ctx context.Context, name string, content []byte) error {
	thumbnail, err := s.createThumbnail(ctx, content)
	if err != nil {
		return err
	}
	if _, err := s.store.Execute(ctx, "INSERT INTO unattached_objects (name) VALUES (?)", name); err != nil {
		return err
	}
	if err := s.writeObject(ctx, name+thumbnailSuffix, thumbnail); err != nil {
		return err
	}
	return s.writeObject(ctx, name, content)
}

// commitUpload attaches objectKey to the row and returns the row's key, which differs if a concurrent upload won.
func (s *Service) commitUpload(ctx context.Context, actor model.Actor, upload Upload, objectKey string) (storedKey string, err error) {
	err = s.store.Write(ctx, actor, func(tx *database.Tx) error {
		storedKey, err = attachObject(tx, upload, objectKey)
		return err
	})
	// After any other error the commit may have succeeded, so the objects are left to DeleteUnattachedObjects.
	_, isRefused := errors.AsType[*apperror.Error](err)
	if isRefused || (err == nil && storedKey != objectKey) {
		if err := s.deleteObjects(ctx, buildObjectName(actor.CompanyID, objectKey)); err != nil {
			slog.Warn("unused photo objects were not deleted", "object_key", objectKey, "error", err)
		}
	}
	return storedKey, err
}

func attachObject(tx *database.Tx, upload Upload, objectKey string) (string, error) {
	photo, err := authorizeUpload(tx, upload)
	if err != nil {
		return "", err
	}
	if photo.Uploaded {
		return *photo.ObjectKey, nil
	}
	if upload.PhotoID == "" {
		if err := insertPhoto(tx, photo); err != nil {
			return "", err
		}
		tx.Audit(photoTable, photo.ID, api.AuditActionInsert, "owner_id", "owner_type")
	}
	if err := syncengine.RequirePermission(tx, photo, policy.GetGrant(tx.Actor.Role, photoTable).Insert); err != nil {
		return "", err
	}
	if err := tx.Execute(deleteUnattachedRecord, buildObjectName(tx.Actor.CompanyID, objectKey)); err != nil {
		return "", err
	}
	return objectKey, tx.Modify(photo, func() { photo.ObjectKey, photo.Uploaded = &objectKey, true })
}
