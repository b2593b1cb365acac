package identity

import (
	"context"
	"encoding/json"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// InviteUser mails an invite code and returns the user's row. Only an admin may invite.
// Repeating a pending invite replaces its code, name and role.
func (s *Service) InviteUser(ctx context.Context, actor model.Actor, request api.InviteRequest) (row json.RawMessage, err error) {
	if actor.Role != api.RoleAdmin {
		return nil, apperror.NewForbidden()
	}
	if err := s.getInviteCounter(actor.CompanyID).Increment(ctx); err != nil {
		return nil, err
	}
	err = s.store.Write(ctx, actor, func(tx *database.Tx) error {
		user, err := upsertInvitedUser(tx, request)
		if err != nil {
			return err
		}
		if request.EmployeeID != nil {
			if err := s.options.LinkEmployee(tx, *request.EmployeeID, user.ID); err != nil {
				return err
			}
		}
		if err := s.mailCode(tx, user, invitePurpose, request.ServerAddress); err != nil {
			return err
		}
		row, err = syncengine.EncodeRow(tx, user.TableName(), user.ID)
		return err
	})
	return row, err
}

func upsertInvitedUser(tx *database.Tx, request api.InviteRequest) (*model.User, error) {
	previous, err := database.Find[*model.User](tx, "invite_pending AND "+emailCondition, request.Email)
	if err != nil {
		return nil, err
	}
	if previous == nil {
		user := &model.User{Name: request.Name, Email: request.Email, Role: request.Role, InvitePending: true}
		return user, insertUser(tx, user, "email")
	}
	user := model.Clone(previous)
	user.Name, user.Role, user.Active = request.Name, request.Role, true
	if changedFields := model.ListChangedColumns(previous, user); len(changedFields) > 0 {
		tx.Audit(user.TableName(), user.ID, api.AuditActionUpdate, changedFields...)
		user.UpdatedAt = tx.Now
	}
	return user, updateUser(tx, previous, user)
}
