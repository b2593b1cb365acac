// Package audit reads the audit log.
package audit

import (
	"context"
	"strconv"

	"gorm.io/gorm"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

const defaultPageSize = 50

type record struct {
	SequenceNumber int64
	ID             string
	Entity         api.TableName
	EntityID       string
	Action         api.AuditAction
	UserID         string
	At             api.Timestamp
	Fields         []string `gorm:"serializer:json"`
}

// ListLogs returns one page of the company's audit log, newest first. Only an admin may read it.
func ListLogs(
	ctx context.Context, store *database.Store, actor model.Actor, params api.ListAuditLogsParams,
) (api.AuditLogPage, error) {
	if actor.Role != api.RoleAdmin {
		return api.AuditLogPage{}, apperror.NewForbidden()
	}
	pageSize := defaultPageSize
	if params.Limit != nil {
		pageSize = *params.Limit
	}
	var records []record
	err := store.Read(ctx, actor, func(tx *database.Tx) error {
		query, err := applyFilters(tx.Query("audit_logs"), params)
		if err != nil {
			return err
		}
		// The extra record shows whether another page follows.
		return query.Order("sequence_number DESC").Limit(pageSize + 1).Find(&records).Error
	})
	return buildPage(records, pageSize), err
}

func applyFilters(query *gorm.DB, params api.ListAuditLogsParams) (*gorm.DB, error) {
	if params.Entity != nil {
		query = query.Where("entity = ?", *params.Entity)
	}
	if params.UserID != nil {
		query = query.Where("user_id = ?", *params.UserID)
	}
	if params.Action != nil {
		query = query.Where("action = ?", *params.Action)
	}
	if params.Cursor != nil {
		sequenceNumber, err := strconv.ParseInt(*params.Cursor, 10, 64)
		if err != nil {
			return nil, apperror.NewValidation("cursor", "is not the next_cursor of a page")
		}
		query = query.Where("sequence_number < ?", sequenceNumber)
	}
	return query, nil
}

func buildPage(records []record, pageSize int) api.AuditLogPage {
	page := api.AuditLogPage{Rows: []api.AuditLog{}}
	if len(records) > pageSize {
		records = records[:pageSize]
		page.NextCursor = new(strconv.FormatInt(records[pageSize-1].SequenceNumber, 10))
	}
	for _, stored := range records {
		page.Rows = append(page.Rows, api.AuditLog{
			ID: stored.ID, Entity: stored.Entity, EntityID: stored.EntityID, Action: stored.Action,
			UserID: stored.UserID, At: stored.At, Fields: stored.Fields,
		})
	}
	return page
}
