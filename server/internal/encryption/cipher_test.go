package encryption_test

import (
	"bytes"
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/encryption"
)

var (
	oldKey    = base64.StdEncoding.EncodeToString(bytes.Repeat([]byte{1}, 32))
	newKey    = base64.StdEncoding.EncodeToString(bytes.Repeat([]byte{2}, 32))
	plaintext = []byte("418 Juniper Lane")
)

func newCipher(t *testing.T, keys ...string) *encryption.Cipher {
	cipher, err := encryption.NewCipher(keys)
	require.NoError(t, err)
	return cipher
}

func TestRotatedCipherReadsOldCiphertext(t *testing.T) {
	actual, err := newCipher(t, newKey, oldKey).Decrypt(newCipher(t, oldKey).Encrypt(plaintext))

	require.NoError(t, err)
	require.Equal(t, plaintext, actual)
}

func TestRotatedCipherWritesWithItsFirstKey(t *testing.T) {
	_, err := newCipher(t, oldKey).Decrypt(newCipher(t, newKey, oldKey).Encrypt(plaintext))

	require.ErrorContains(t, err, "no encryption key has ID")
}

func TestEqualPlaintextsHaveDifferentCiphertexts(t *testing.T) {
	cipher := newCipher(t, newKey)

	require.NotEqual(t, cipher.Encrypt(plaintext), cipher.Encrypt(plaintext))
}

func TestCiphertextWithAnyByteAlteredIsRefused(t *testing.T) {
	cipher := newCipher(t, newKey)
	for index := range cipher.Encrypt(plaintext) {
		ciphertext := cipher.Encrypt(plaintext)
		ciphertext[index] ^= 1

		_, err := cipher.Decrypt(ciphertext)

		require.Error(t, err, "index %d", index)
	}
}

func TestTruncatedCiphertextIsRefused(t *testing.T) {
	cipher := newCipher(t, newKey)
	ciphertext := cipher.Encrypt(plaintext)
	for length := range ciphertext {
		_, err := cipher.Decrypt(ciphertext[:length])

		require.Error(t, err, "length %d", length)
	}
}

func TestInvalidKeysAreRefused(t *testing.T) {
	shortKey := base64.StdEncoding.EncodeToString(make([]byte, 16))
	for name, keys := range map[string][]string{"none": nil, "not base64": {"?"}, "16 bytes": {newKey, shortKey}} {
		_, err := encryption.NewCipher(keys)

		require.Error(t, err, name)
	}
}
