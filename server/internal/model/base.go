// Package model holds one struct per synced table, which is both its GORM model and its JSON row.
package model

import "time"

// Row is a pointer to the struct of a synced table.
type Row interface {
	TableName() string
	GetBase() *Base
}

// PartitionedRow is a row that devices store and load with its project.
type PartitionedRow interface {
	PartitionID() string
}

// Base holds the columns of every synced table.
type Base struct {
	ID        string    `json:"id"`
	CompanyID string    `json:"-"`
	CreatedAt time.Time `json:"created_at" gorm:"autoCreateTime:false"`
	UpdatedAt time.Time `json:"updated_at" gorm:"autoUpdateTime:false"`
	EditTimes EditTimes `json:"-" gorm:"serializer:json"`
}

// GetBase implements Row.
func (b *Base) GetBase() *Base { return b }

// EditTimes records users' edits of a row, in Unix microseconds, for conflict detection.
type EditTimes struct {
	// ByField is the time at which a user set each field's stored value.
	ByField map[string]int64 `json:"fields,omitempty"`
	// ByUser is the time at which the server received each user's latest edit.
	ByUser map[string]int64 `json:"users,omitempty"`
}

// GetFieldTime returns when a user set field. It returns false for a default or derived value.
func (e EditTimes) GetFieldTime(field string) (time.Time, bool) {
	microseconds, found := e.ByField[field]
	return time.UnixMicro(microseconds).UTC(), found
}
