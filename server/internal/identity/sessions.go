package identity

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

const refreshTokenLifetime = 60 * 24 * time.Hour

// ErrUnauthorized refuses a token that is missing, invalid, expired or revoked.
var ErrUnauthorized = apperror.New(api.ErrorCodeUnauthorized, "The token is missing, invalid or expired")

var errAccountDeactivated = apperror.New(api.ErrorCodeAccountDeactivated, "The account is deactivated")

// sessionState is a stored session with its user's current state.
type sessionState struct {
	model.Actor
	SessionID    string
	Active       bool
	LastSyncedAt time.Time
	SyncClock    database.SyncClock
}

// getActiveSession returns the session that matches condition, unless its user is deactivated.
func (s *Service) getActiveSession(ctx context.Context, condition string, arguments ...any) (state sessionState, err error) {
	err = s.store.ScanRow(ctx, `
		SELECT sessions.id, company_id, users.id, role, scope_version, active, synced_at, epoch,
			coalesce((SELECT last_synced_at FROM user_activity WHERE user_id = users.id), 'epoch')
		FROM sessions JOIN users ON users.id = user_id JOIN sync_clocks USING (company_id)
		WHERE `+condition, arguments,
		&state.SessionID, &state.CompanyID, &state.UserID, &state.Role, &state.ScopeVersion, &state.Active,
		&state.SyncClock.SyncedAt, &state.SyncClock.Epoch, &state.LastSyncedAt)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return state, ErrUnauthorized
	case err != nil:
		return state, err
	case !state.Active:
		return state, errAccountDeactivated
	default:
		return state, nil
	}
}

// RefreshSession exchanges refreshToken for new tokens. A token and its successors stay valid
// until one successor is used, so a lost response signs nobody out.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (session api.Session, err error) {
	tokenHash := hashRefreshToken(refreshToken)
	state, err := s.getActiveSession(ctx,
		"sessions.id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1 AND expires_at > $2)", tokenHash, s.store.Now())
	if err != nil {
		return session, err
	}
	err = s.store.Write(ctx, state.Actor, func(tx *database.Tx) error {
		// The lock holds off a sign-out. The token may have been revoked while this transaction waited.
		if err := tx.Execute("SELECT FROM sessions WHERE id = ? FOR UPDATE", state.SessionID); err != nil {
			return err
		}
		isValid, err := tx.Exists("refresh_tokens", "token_hash = ?", tokenHash)
		if err != nil || !isValid {
			return cmp.Or[error](err, ErrUnauthorized)
		}
		err = tx.Execute("DELETE FROM refresh_tokens WHERE session_id = ? AND token_hash <> ? AND parent_hash IS DISTINCT FROM ?",
			state.SessionID, tokenHash, tokenHash)
		if err != nil {
			return err
		}
		session, err = s.issueTokens(tx, state.SessionID, &tokenHash)
		return err
	})
	return session, err
}

// SignOut ends the session of refreshToken, if there is one.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	_, err := s.store.Execute(ctx,
		"DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = ?)", hashRefreshToken(refreshToken))
	return err
}

// startSession signs the actor in.
func (s *Service) startSession(tx *database.Tx) (api.Session, error) {
	sessionID := uuid.NewString()
	if err := tx.Execute("INSERT INTO sessions (id, user_id) VALUES (?, ?)", sessionID, tx.Actor.UserID); err != nil {
		return api.Session{}, err
	}
	return s.issueTokens(tx, sessionID, nil)
}

func (s *Service) issueTokens(tx *database.Tx, sessionID string, parentHash *string) (session api.Session, err error) {
	session.RefreshToken = rand.Text()
	err = tx.Execute("INSERT INTO refresh_tokens (token_hash, company_id, session_id, parent_hash, expires_at) VALUES (?, ?, ?, ?, ?)",
		hashRefreshToken(session.RefreshToken), tx.Actor.CompanyID, sessionID, parentHash, tx.Now.Add(refreshTokenLifetime))
	if err != nil {
		return session, err
	}
	if session.AccessToken, err = s.signAccessToken(tx.Actor, sessionID); err != nil {
		return session, err
	}
	if session.User, err = syncengine.EncodeRow(tx, "users", tx.Actor.UserID); err != nil {
		return session, err
	}
	session.Company, err = syncengine.EncodeRow(tx, "companies", tx.Actor.CompanyID)
	return session, err
}

func hashRefreshToken(refreshToken string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(refreshToken)))
}

func deleteSessions(tx *database.Tx, userID string) error {
	return tx.Execute("DELETE FROM sessions WHERE user_id = ?", userID)
}
