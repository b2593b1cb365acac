package identity

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

const emailCondition = "lower(email) = lower(?)"

var errEmailTaken = apperror.New(api.ErrorCodeEmailTaken, "An account with this email exists")

// Users are created by company setup and invites, and are deactivated instead of deleted.
var userRules = syncengine.Rules[*model.User]{Update: updateUser}

// insertUser stores a new, active user. emailField is the field that an email_taken error names.
func insertUser(tx *database.Tx, user *model.User, emailField string) error {
	user.Active, user.DigestEnabled = true, true
	// An email is unique across companies, which only the index can check without a race.
	err := errors.Join(tx.Insert(user), tx.Flush())
	if postgresErr, isPostgresErr := errors.AsType[*pgconn.PgError](err); isPostgresErr && postgresErr.ConstraintName == "users_email" {
		return errEmailTaken.WithField(emailField)
	}
	tx.Audit(user.TableName(), user.ID, api.AuditActionInsert, "email", "name", "role")
	return err
}

func updateUser(tx *database.Tx, previous, user *model.User) error {
	if isActiveAdmin(previous) && !isActiveAdmin(user) {
		if err := requireOtherAdmin(tx, user.ID); err != nil {
			return err
		}
	}
	if user.Role != previous.Role || user.Active != previous.Active {
		user.ScopeVersion++
	}
	return tx.Update(previous, user)
}

func isActiveAdmin(user *model.User) bool { return user.Active && user.Role == api.RoleAdmin }

// requireOtherAdmin does not count an invited admin, who may never accept.
func requireOtherAdmin(tx *database.Tx, userID string) error {
	hasOtherAdmin, err := tx.Exists("users", "role = ? AND active AND NOT invite_pending AND id <> ?", api.RoleAdmin, userID)
	if err == nil && !hasOtherAdmin {
		return apperror.New(api.ErrorCodeLastAdmin, "The last active admin cannot be demoted or deactivated")
	}
	return err
}

// revokeAccessOnActiveChange deletes a user's codes at deactivation and their sessions at reactivation.
// In between, the sessions exist only to answer account_deactivated, on which a device erases its replica.
func revokeAccessOnActiveChange(tx *database.Tx, previous, user *model.User) error {
	switch {
	case previous == nil || user == nil || previous.Active == user.Active:
		return nil
	case user.Active:
		return deleteSessions(tx, user.ID)
	default:
		return deleteCodes(tx, user.ID)
	}
}
