package identity

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base32"
	"encoding/hex"
	"slices"
	"strings"
	"time"

	"sunwright/server/internal/database"
)

const (
	// codeByteCount encodes to 8 base32 characters.
	codeByteCount       = 5
	maxCodeAttemptCount = 5
)

// codePurpose is why a code was mailed. A user holds at most one code of each purpose.
type codePurpose struct {
	name     string
	lifetime time.Duration
}

var (
	invitePurpose = codePurpose{name: "invite", lifetime: 7 * 24 * time.Hour}
	resetPurpose  = codePurpose{name: "reset", lifetime: 30 * time.Minute}
)

var (
	crockfordEncoding = base32.NewEncoding("0123456789ABCDEFGHJKMNPQRSTVWXYZ")
	// codeNormalizer removes separators and maps the letters that Crockford's alphabet reads as digits.
	codeNormalizer = strings.NewReplacer("-", "", " ", "", "O", "0", "I", "1", "L", "1")
)

// issueCode replaces the user's code of purpose and returns the new one as XXXX-XXXX.
func (s *Service) issueCode(tx *database.Tx, userID string, purpose codePurpose) (string, error) {
	randomBytes := make([]byte, codeByteCount)
	rand.Read(randomBytes)
	code := crockfordEncoding.EncodeToString(randomBytes)
	err := tx.Execute(`
		INSERT INTO account_codes (user_id, purpose, company_id, code_hash, expires_at) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (user_id, purpose)
		DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
		userID, purpose.name, tx.Actor.CompanyID, s.hashCode(code), tx.Now.Add(purpose.lifetime))
	return code[:4] + "-" + code[4:], err
}

// hashCode is keyed, because an unkeyed hash of 40 bits could be reversed from a database dump.
func (s *Service) hashCode(code string) string {
	mac := hmac.New(sha256.New, s.options.Secret)
	mac.Write([]byte("code:" + codeNormalizer.Replace(strings.ToUpper(code))))
	return hex.EncodeToString(mac.Sum(nil))
}

// attemptCode counts an attempt on each valid code of the user with email, and reports whether one has codeHash.
func (s *Service) attemptCode(ctx context.Context, email, codeHash string) (bool, error) {
	var validHashes []string
	err := s.store.QueryAllCompanies(ctx).Raw(`
		UPDATE account_codes SET attempt_count = attempt_count + 1
		WHERE user_id = (SELECT id FROM users WHERE `+emailCondition+`) AND attempt_count < ? AND expires_at > ?
		RETURNING code_hash`, email, maxCodeAttemptCount, s.store.Now()).Scan(&validHashes).Error
	return slices.Contains(validHashes, codeHash), err
}

func deleteCodes(tx *database.Tx, userID string) error {
	return tx.Execute("DELETE FROM account_codes WHERE user_id = ?", userID)
}
