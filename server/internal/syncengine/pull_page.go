package syncengine

import (
	"encoding/json"
	"slices"
	"time"

	"github.com/go-faster/jx"
	"gorm.io/gorm"

	"sunwright/server/api"
	"sunwright/server/internal/database"
)

// typicalRowSize is the number of bytes to reserve for the JSON of a row.
const typicalRowSize = 512

// pullPage builds a PullResponse. Its rows are encoded as they are read, and the exported fields follow them.
type pullPage struct {
	Removed           map[string][]string            `json:"removed"`
	RemovedPartitions map[string]string              `json:"removed_partitions,omitempty"`
	Cursor            string                         `json:"cursor"`
	HasMore           bool                           `json:"has_more"`
	ScopeKey          string                         `json:"scope_key"`
	Permissions       map[string]api.TablePermission `json:"permissions,omitempty"`
	EntryCount        int64                          `json:"entry_count,omitempty"`

	cursor time.Time
	output jx.Encoder
}

// tableSummary describes one table's entries in a page.
type tableSummary struct {
	TableName    string
	EntryCount   int
	LastSyncedAt time.Time
	// MayRemove is true if an entry is a delete or a scope entry.
	MayRemove bool
}

func newPullPage(scopeKey string) *pullPage {
	page := &pullPage{ScopeKey: scopeKey, Removed: map[string][]string{}, RemovedPartitions: map[string]string{}}
	page.output.ObjStart()
	page.output.FieldStart("rows")
	page.output.ObjStart()
	return page
}

// queryEntries selects the entries after since that concern the actor.
func queryEntries(tx *database.Tx, since time.Time) *gorm.DB {
	return tx.Query("sync_entries").Where("synced_at > ? AND user_id IN (?, ?) AND table_name = ANY(?)",
		since, database.AllUsersID, tx.Actor.UserID, getRoleView(tx.Actor.Role).tableNames)
}

func (p *pullPage) read(tx *database.Tx, since time.Time, limit int) error {
	var summaries []tableSummary
	entries := queryEntries(tx, since).Order("synced_at").Limit(limit)
	err := entries.Session(&gorm.Session{NewDB: true}).Table("(?) AS entries", entries).
		Select(`table_name, count(*) AS entry_count, max(synced_at) AS last_synced_at,
			bool_or(deleted OR user_id = ?) AS may_remove`, tx.Actor.UserID).
		Group("table_name").Order("last_synced_at DESC").Scan(&summaries).Error
	if err != nil || len(summaries) == 0 {
		return err
	}
	lastSyncedAt, entryCount := summaries[0].LastSyncedAt, 0
	for _, summary := range summaries {
		entryCount += summary.EntryCount
		if err := p.readTable(tx, since, summary); err != nil {
			return err
		}
	}
	if entryCount == limit {
		var nextRowIDs []string
		err = queryEntries(tx, lastSyncedAt).Order("synced_at").Limit(1).Pluck("row_id", &nextRowIDs).Error
		p.HasMore = len(nextRowIDs) > 0
	}
	if p.HasMore || lastSyncedAt.After(p.cursor) {
		p.cursor = lastSyncedAt
	}
	return err
}

func (p *pullPage) readTable(tx *database.Tx, since time.Time, summary tableSummary) error {
	table := summary.TableName
	queryTableEntries := func() *gorm.DB {
		return tx.Query("sync_entries").Where("synced_at > ? AND synced_at <= ? AND table_name = ? AND user_id IN (?, ?)",
			since, summary.LastSyncedAt, table, database.AllUsersID, tx.Actor.UserID)
	}
	rows := tx.Query(table).Where("id = ANY(ARRAY(?))", queryTableEntries().Select("row_id"))
	p.output.Grow(summary.EntryCount * typicalRowSize)
	sentIDs, err := getRoleView(tx.Actor.Role).encoders[table].encodeRows(tx, rows, &p.output)
	if err != nil || !summary.MayRemove || since.IsZero() {
		return err
	}
	var candidates []database.SyncEntry
	err = queryTableEntries().Where("deleted OR user_id = ?", tx.Actor.UserID).
		Distinct("row_id", "partition_id").Scan(&candidates).Error
	slices.Sort(sentIDs)
	for _, entry := range candidates {
		if _, wasSent := slices.BinarySearch(sentIDs, entry.RowID); wasSent {
			continue
		}
		p.Removed[table] = append(p.Removed[table], entry.RowID)
		if entry.PartitionID != "" {
			p.RemovedPartitions[entry.RowID] = entry.PartitionID
		}
	}
	return err
}

func (p *pullPage) encode() ([]byte, error) {
	p.Cursor = p.cursor.Format(timestampLayout)
	remainder, err := json.Marshal(p)
	if err != nil {
		return nil, err
	}
	p.output.ObjEnd()
	remainder[0] = ',' // Its opening brace gives way to the object that holds "rows".
	return append(p.output.Bytes(), remainder...), nil
}
