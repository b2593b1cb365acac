package identity

import (
	"context"
	"time"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// activityResolution keeps most pulls free of writes.
const activityResolution = time.Minute

// RecordSync stores the time of principal's latest sync, to within activityResolution.
func (s *Service) RecordSync(ctx context.Context, principal Principal) error {
	now := s.store.Now()
	if now.Sub(principal.lastSyncedAt) < activityResolution {
		return nil
	}
	_, err := s.store.Execute(ctx, `
		INSERT INTO user_activity (user_id, company_id, last_synced_at) VALUES (?, ?, ?)
		ON CONFLICT (user_id) DO UPDATE SET last_synced_at = excluded.last_synced_at`,
		principal.UserID, principal.CompanyID, now)
	return err
}

// GetUserActivity returns when the user with userID last synced. Only an admin may read it.
func (s *Service) GetUserActivity(ctx context.Context, actor model.Actor, userID string) (activity api.UserActivity, err error) {
	if actor.Role != api.RoleAdmin {
		return activity, apperror.NewForbidden()
	}
	err = s.store.Read(ctx, actor, func(tx *database.Tx) error {
		user, err := syncengine.GetReadable[*model.User](tx, userID)
		if err != nil {
			return err
		}
		activity.UserID = user.ID
		return tx.Query("user_activity").Where("user_id = ?", user.ID).Scan(&activity).Error
	})
	return activity, err
}
