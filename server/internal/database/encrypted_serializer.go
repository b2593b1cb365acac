package database

import (
	"context"
	"fmt"
	"reflect"

	"gorm.io/gorm/schema"

	"sunwright/server/internal/encryption"
)

type cipherContextKey struct{}

// encryptedSerializer stores a *string field tagged serializer:encrypted in a bytea column.
type encryptedSerializer struct{}

func init() { schema.RegisterSerializer("encrypted", encryptedSerializer{}) }

func getCipher(ctx context.Context) *encryption.Cipher {
	return ctx.Value(cipherContextKey{}).(*encryption.Cipher)
}

func (encryptedSerializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, stored any) error {
	var text *string
	if ciphertext, isSet := stored.([]byte); isSet {
		plaintext, err := getCipher(ctx).Decrypt(ciphertext)
		if err != nil {
			return fmt.Errorf("decrypt column %s: %w", field.DBName, err)
		}
		text = new(string(plaintext))
	}
	field.ReflectValueOf(ctx, row).Set(reflect.ValueOf(text))
	return nil
}

func (encryptedSerializer) Value(ctx context.Context, _ *schema.Field, _ reflect.Value, value any) (any, error) {
	text := value.(*string)
	if text == nil {
		return nil, nil
	}
	return getCipher(ctx).Encrypt([]byte(*text)), nil
}

// Cipher returns the cipher of the encrypted columns.
func (tx *Tx) Cipher() *encryption.Cipher { return tx.store.Cipher() }
