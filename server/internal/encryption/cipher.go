// Package encryption encrypts personal fields and photo objects with AES-256-GCM.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
)

const (
	keyLength   = 32
	keyIDLength = 4
)

// keyID is the start of a key's SHA-256 hash.
type keyID [keyIDLength]byte

// Cipher encrypts with its first key and decrypts with any of its keys.
// A ciphertext is the key ID, the nonce, the encrypted data and the tag.
type Cipher struct {
	currentKeyID keyID
	aeads        map[keyID]cipher.AEAD
}

// NewCipher builds a Cipher from base64-encoded 32-byte keys.
func NewCipher(encodedKeys []string) (*Cipher, error) {
	if len(encodedKeys) == 0 {
		return nil, errors.New("at least one encryption key is required")
	}
	result := &Cipher{aeads: map[keyID]cipher.AEAD{}}
	for index, encodedKey := range encodedKeys {
		key, err := base64.StdEncoding.DecodeString(encodedKey)
		if err != nil || len(key) != keyLength {
			return nil, fmt.Errorf("encryption key at index %d is not %d bytes in base64", index, keyLength)
		}
		block, err := aes.NewCipher(key)
		if err != nil {
			return nil, err
		}
		hash := sha256.Sum256(key)
		id := keyID(hash[:keyIDLength])
		if result.aeads[id], err = cipher.NewGCMWithRandomNonce(block); err != nil {
			return nil, err
		}
		if index == 0 {
			result.currentKeyID = id
		}
	}
	return result, nil
}

// GetKeyID returns the ID of the first key, with which each of its ciphertexts starts.
func (c *Cipher) GetKeyID() []byte { return slices.Clone(c.currentKeyID[:]) }

// Encrypt returns the ciphertext of plaintext under the first key.
func (c *Cipher) Encrypt(plaintext []byte) []byte {
	prefix := c.currentKeyID
	return c.aeads[prefix].Seal(prefix[:], nil, plaintext, nil)
}

// Decrypt returns the plaintext of ciphertext, or an error if its key is absent or it was altered.
func (c *Cipher) Decrypt(ciphertext []byte) ([]byte, error) {
	if len(ciphertext) < keyIDLength {
		return nil, errors.New("ciphertext is shorter than its key ID")
	}
	id := keyID(ciphertext[:keyIDLength])
	aead, found := c.aeads[id]
	if !found {
		return nil, fmt.Errorf("no encryption key has ID %x", id)
	}
	return aead.Open(nil, nil, ciphertext[keyIDLength:], nil)
}
