package identity

import (
	"cmp"
	"context"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

var errInvalidCode = apperror.New(api.ErrorCodeInvalidCode, "The code is wrong, used or expired").WithField("code")

// RequestReset mails a reset code to the active user with email. It succeeds whether or not there is one.
func (s *Service) RequestReset(ctx context.Context, email, clientIP string) error {
	if err := s.getAddressResetCounter(clientIP).Increment(ctx); err != nil {
		return err
	}
	if err := s.getAccountResetCounter(email).Increment(ctx); err != nil {
		return err
	}
	user, err := s.findUserByEmail(ctx, email)
	if err != nil || user == nil || !user.Active {
		return err
	}
	return s.store.Write(ctx, newActor(user), func(tx *database.Tx) error { return s.mailCode(tx, user, resetPurpose, nil) })
}

// ConfirmReset sets a password with a reset or invite code, ends the user's sessions and starts a new one.
func (s *Service) ConfirmReset(
	ctx context.Context, request api.ResetConfirmRequest, clientIP string,
) (session api.Session, err error) {
	if err := validatePassword(request.Password, "password"); err != nil {
		return session, err
	}
	codeHash := s.hashCode(request.Code)
	user, err := s.verifyCode(ctx, request.Email, codeHash, clientIP)
	if err != nil {
		return session, err
	}
	passwordHash, err := s.hashPassword(request.Password)
	if err != nil {
		return session, err
	}
	if err := s.getAccountFailureCounter(request.Email).Reset(ctx); err != nil {
		return session, err
	}
	err = s.store.Write(ctx, newActor(user), func(tx *database.Tx) error {
		if err := redeemCode(tx, codeHash); err != nil {
			return err
		}
		if err := storePasswordHash(tx, passwordHash); err != nil {
			return err
		}
		if err := deleteSessions(tx, user.ID); err != nil {
			return err
		}
		session, err = s.startSession(tx)
		return err
	})
	return session, err
}

// verifyCode returns the user with email if they hold a valid code with codeHash.
func (s *Service) verifyCode(ctx context.Context, email, codeHash, clientIP string) (*model.User, error) {
	addressFailures := s.getAddressFailureCounter(clientIP)
	if err := addressFailures.Check(ctx); err != nil {
		return nil, err
	}
	isValid, err := s.attemptCode(ctx, email, codeHash)
	if err != nil {
		return nil, err
	}
	if !isValid {
		return nil, cmp.Or[error](addressFailures.Increment(ctx), errInvalidCode)
	}
	return s.findUserByEmail(ctx, email)
}

// redeemCode deletes the actor's codes and marks their invite as accepted. It checks the code again
// under the company's lock, so only one of two concurrent requests succeeds.
func redeemCode(tx *database.Tx, codeHash string) error {
	user, err := database.Get[*model.User](tx, tx.Actor.UserID)
	if err != nil {
		return err
	}
	isUnused, err := tx.Exists("account_codes", "user_id = ? AND code_hash = ?", user.ID, codeHash)
	if err != nil || !isUnused || !user.Active {
		return cmp.Or[error](err, errInvalidCode)
	}
	if err := deleteCodes(tx, user.ID); err != nil {
		return err
	}
	return tx.Modify(user, func() { user.InvitePending = false })
}
