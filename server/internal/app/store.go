package app

import (
	"context"
	"errors"
	"fmt"
	"time"

	"sunwright/server/internal/database"
	"sunwright/server/internal/encryption"
	"sunwright/server/internal/identity"
	"sunwright/server/internal/objectstore"
	"sunwright/server/internal/photos"
	"sunwright/server/internal/rotation"
)

// ErrMissingKey means that the database holds data encrypted with a key that the server was not given.
var ErrMissingKey = errors.New("the encryption keys cannot read this database")

// openStore returns a migrated store whose data encryptionKeys can read.
func openStore(ctx context.Context, encryptionKeys []string, options database.Options) (store *database.Store, err error) {
	if options.Cipher, err = encryption.NewCipher(encryptionKeys); err != nil {
		return nil, err
	}
	options.ApplicationName = rotation.BuildApplicationName(options.Cipher)
	if store, err = database.Open(options); err != nil {
		return nil, err
	}
	if err = store.Migrate(ctx); err == nil {
		err = checkEncryptionKeys(ctx, store)
	}
	if err != nil {
		return nil, errors.Join(err, store.Close())
	}
	return store, nil
}

// checkEncryptionKeys decrypts a sample of every key that has been current, then stores one of the current key.
func checkEncryptionKeys(ctx context.Context, store *database.Store) error {
	var samples []struct{ Ciphertext []byte }
	if err := store.QueryAllCompanies(ctx).Table("encryption_key_checks").Find(&samples).Error; err != nil {
		return err
	}
	for _, sample := range samples {
		if _, err := store.Cipher().Decrypt(sample.Ciphertext); err != nil {
			return fmt.Errorf("%w: %w", ErrMissingKey, err)
		}
	}
	_, err := store.Execute(ctx, "INSERT INTO encryption_key_checks SELECT ?::bytea ON CONFLICT DO NOTHING", store.Cipher().Encrypt(nil))
	return err
}

// ResetSync follows a database restore. It ends all sessions and makes every device pull from the start.
func ResetSync(ctx context.Context, databaseURL string, encryptionKeys []string) error {
	store, err := openStore(ctx, encryptionKeys, database.Options{URL: databaseURL, Now: time.Now})
	if err != nil {
		return err
	}
	defer store.Close()
	if _, err := store.Execute(ctx, "UPDATE sync_clocks SET epoch = gen_random_uuid()"); err != nil {
		return err
	}
	return identity.RevokeAll(ctx, store)
}

// RotateKeys re-encrypts the database and objects with the first of encryptionKeys, after which the others can be removed.
func RotateKeys(ctx context.Context, databaseURL string, encryptionKeys []string, objects objectstore.Store) error {
	store, err := openStore(ctx, encryptionKeys, database.Options{URL: databaseURL, Now: time.Now})
	if err != nil {
		return err
	}
	defer store.Close()
	return rotation.RotateKeys(ctx, store, photos.NewService(store, objects))
}
