package identity

import (
	"cmp"
	"context"

	"golang.org/x/crypto/bcrypt"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// maxPasswordByteCount is bcrypt's limit. Its comparison ignores any excess.
const maxPasswordByteCount = 72

var errInvalidCredentials = apperror.New(api.ErrorCodeInvalidCredentials, "Wrong email or password")

type credentials struct {
	model.Actor
	Active       bool
	PasswordHash string
}

// SignIn starts a session for the user with request's email and password.
func (s *Service) SignIn(ctx context.Context, request api.SignInRequest, clientIP string) (session api.Session, err error) {
	account, err := s.verifyPassword(ctx, request, clientIP)
	if err != nil {
		return session, err
	}
	if !account.Active {
		return session, errAccountDeactivated
	}
	err = s.store.Write(ctx, account.Actor, func(tx *database.Tx) error {
		// A reset may have committed during the comparison.
		isCurrent, err := tx.Exists("credentials", "user_id = ? AND password_hash = ?", account.UserID, account.PasswordHash)
		if err != nil || !isCurrent {
			return cmp.Or[error](err, errInvalidCredentials)
		}
		session, err = s.startSession(tx)
		return err
	})
	return session, err
}

func (s *Service) verifyPassword(ctx context.Context, request api.SignInRequest, clientIP string) (account credentials, err error) {
	addressFailures, accountFailures := s.getAddressFailureCounter(clientIP), s.getAccountFailureCounter(request.Email)
	if err := addressFailures.Check(ctx); err != nil {
		return account, err
	}
	// The attempt is counted before the comparison, so concurrent attempts cannot exceed the limit.
	if err := accountFailures.Increment(ctx); err != nil {
		return account, err
	}
	err = s.store.QueryAllCompanies(ctx).Raw(`
		SELECT users.company_id, user_id, role, scope_version, active, password_hash
		FROM users JOIN credentials ON user_id = id WHERE `+emailCondition, request.Email).Scan(&account).Error
	if err != nil {
		return account, err
	}
	if !matchesPasswordHash(request.Password, cmp.Or(account.PasswordHash, s.dummyPasswordHash)) {
		return account, cmp.Or[error](addressFailures.Increment(ctx), errInvalidCredentials)
	}
	return account, accountFailures.Reset(ctx)
}

func matchesPasswordHash(password, passwordHash string) bool {
	return len(password) <= maxPasswordByteCount && bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}

// validatePassword checks the length in bytes, which a schema cannot express.
func validatePassword(password, field string) error {
	if len(password) > maxPasswordByteCount {
		return apperror.NewValidation(field, "is longer than 72 bytes")
	}
	return nil
}

func (s *Service) hashPassword(password string) (string, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.options.PasswordCost)
	return string(passwordHash), err
}

// storePasswordHash sets the actor's password.
func storePasswordHash(tx *database.Tx, passwordHash string) error {
	return tx.Execute(`
		INSERT INTO credentials (user_id, company_id, password_hash) VALUES (?, ?, ?)
		ON CONFLICT (user_id) DO UPDATE SET password_hash = excluded.password_hash`,
		tx.Actor.UserID, tx.Actor.CompanyID, passwordHash)
}
