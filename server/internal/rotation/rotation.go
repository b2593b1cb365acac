// Package rotation re-encrypts all stored data with the current key, while the server runs.
package rotation

import (
	"context"
	"errors"
	"fmt"

	"sunwright/server/internal/database"
	"sunwright/server/internal/encryption"
	"sunwright/server/internal/photos"
)

const applicationNamePrefix = "sunwright key "

// ErrOldKeyInUse means that a running instance would write new ciphertext under a key that is being retired.
var ErrOldKeyInUse = errors.New("a running instance encrypts with another key: restart it with the new key first in ENCRYPTION_KEYS")

// BuildApplicationName returns the PostgreSQL application_name by which RotateKeys finds an instance's current key.
func BuildApplicationName(cipher *encryption.Cipher) string {
	return fmt.Sprintf("%s%x", applicationNamePrefix, cipher.GetKeyID())
}

// RotateKeys re-encrypts whatever is under another key than store's current one, so an interrupted run can be repeated.
// Only a complete run lets the server start without the other keys.
func RotateKeys(ctx context.Context, store *database.Store, photoService *photos.Service) error {
	if err := requireOneCurrentKey(ctx, store); err != nil {
		return err
	}
	if err := reencryptCompanies(ctx, store); err != nil {
		return err
	}
	if err := reencryptOutbox(ctx, store); err != nil {
		return err
	}
	if err := photoService.ReencryptObjects(ctx); err != nil {
		return err
	}
	// An instance may have started with an old key during the run.
	if err := requireOneCurrentKey(ctx, store); err != nil {
		return err
	}
	_, err := store.Execute(ctx, "DELETE FROM encryption_key_checks WHERE "+buildOldKeyCondition("ciphertext"), store.Cipher().GetKeyID())
	return err
}

// requireOneCurrentKey sees every running instance, because each keeps a connection open to poll the outbox.
func requireOneCurrentKey(ctx context.Context, store *database.Store) error {
	var connectionCount int64
	err := store.QueryAllCompanies(ctx).Table("pg_stat_activity").
		Where("datname = current_database() AND starts_with(application_name, ?) AND application_name <> ?",
			applicationNamePrefix, BuildApplicationName(store.Cipher())).
		Count(&connectionCount).Error
	if err == nil && connectionCount > 0 {
		return ErrOldKeyInUse
	}
	return err
}

// buildOldKeyCondition returns an SQL condition whose parameter is the current key's ID.
func buildOldKeyCondition(column string) string {
	return fmt.Sprintf("substring(%s FOR 4) <> ?", column)
}
