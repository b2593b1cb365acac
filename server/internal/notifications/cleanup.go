package notifications

import (
	"context"
	"errors"
	"time"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

const retentionPeriod = 90 * 24 * time.Hour

func deleteWithRecord[T model.Row](tx *database.Tx, previous, current T) error {
	if !model.IsNil(current) {
		return nil
	}
	return database.DeleteAll[*model.Notification](tx, "row_id = ? AND table_name = ?", previous.GetBase().ID, previous.TableName())
}

// deleteAfterRoleChange deletes the user's notifications, which may name records that the new role cannot read.
func deleteAfterRoleChange(tx *database.Tx, previous, user *model.User) error {
	if previous == nil || user == nil || previous.Role == user.Role {
		return nil
	}
	return database.DeleteAll[*model.Notification](tx, "user_id = ?", user.ID)
}

// DeleteExpired removes the notifications that are older than retentionPeriod, from devices too.
func DeleteExpired(ctx context.Context, store *database.Store) error {
	cutoff := store.Now().Add(-retentionPeriod)
	var companyIDs []string
	err := store.QueryAllCompanies(ctx).Table("notifications").Where("created_at < ?", cutoff).
		Distinct().Pluck("company_id", &companyIDs).Error
	for _, companyID := range companyIDs {
		err = errors.Join(err, store.Write(ctx, model.Actor{CompanyID: companyID}, func(tx *database.Tx) error {
			return database.DeleteAll[*model.Notification](tx, "created_at < ?", cutoff)
		}))
	}
	return err
}
