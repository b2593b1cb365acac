package identity

import (
	"context"

	"sunwright/server/internal/database"
)

// DeleteExpired removes expired codes, and the sessions whose refresh tokens have all expired.
func DeleteExpired(ctx context.Context, store *database.Store) error {
	now := store.Now()
	_, err := store.Execute(ctx, `
		WITH deleted_codes AS (DELETE FROM account_codes WHERE expires_at <= ?)
		DELETE FROM sessions WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = sessions.id AND expires_at > ?)`,
		now, now)
	return err
}

// RevokeAll ends every session and code of every company. A restored backup can hold ones that were since revoked.
func RevokeAll(ctx context.Context, store *database.Store) error {
	_, err := store.Execute(ctx, "WITH deleted_codes AS (DELETE FROM account_codes) DELETE FROM sessions")
	return err
}
