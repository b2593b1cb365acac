package syncengine

import (
	"encoding/json"
	"slices"
	"time"

	"github.com/go-faster/jx"
	"github.com/jackc/pgx/v5"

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
	TableName     string
	EntryCount    int
	FirstSyncedAt time.Time
	LastSyncedAt  time.Time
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

func buildRoleArguments(tx *database.Tx, since time.Time) pgx.NamedArgs {
	return pgx.NamedArgs{"since": since, "table_names": getRoleView(tx.Actor.Role).tableNames}
}

func (p *pullPage) queueEntryCount(tx *database.Tx) error {
	return tx.QueueQuery(entryCountQuery, buildRoleArguments(tx, time.Time{}), func(rows pgx.Rows) (err error) {
		p.EntryCount, err = pgx.CollectOneRow(rows, pgx.RowTo[int64])
		return err
	})
}

// read finds the page's tables and queues their reads, so the page is complete once tx has committed.
func (p *pullPage) read(tx *database.Tx, since time.Time, limit int) error {
	summaries, err := listSummaries(tx, since, limit)
	if err != nil || len(summaries) == 0 {
		return err
	}
	lastSyncedAt, entryCount := summaries[0].LastSyncedAt, 0
	for _, summary := range summaries {
		entryCount += summary.EntryCount
		if err := p.queueTable(tx, summary, summary.MayRemove && !since.IsZero()); err != nil {
			return err
		}
	}
	if lastSyncedAt.After(p.cursor) {
		p.cursor = lastSyncedAt
	}
	if entryCount < limit {
		return nil
	}
	return tx.QueueQuery(nextEntryQuery, buildRoleArguments(tx, lastSyncedAt), func(rows pgx.Rows) error {
		if p.HasMore = rows.Next(); p.HasMore {
			p.cursor = lastSyncedAt
		}
		return nil
	})
}

// listSummaries describes the first limit entries after since, starting with the table of the latest.
func listSummaries(tx *database.Tx, since time.Time, limit int) (summaries []tableSummary, err error) {
	arguments := buildRoleArguments(tx, since)
	arguments["limit"] = limit
	err = tx.QueueQuery(summaryQuery, arguments, func(rows pgx.Rows) (err error) {
		summaries, err = pgx.CollectRows(rows, pgx.RowToStructByPos[tableSummary])
		return err
	})
	if err == nil {
		err = tx.Flush()
	}
	return summaries, err
}

func (p *pullPage) queueTable(tx *database.Tx, summary tableSummary, listsRemovals bool) error {
	table := summary.TableName
	encoder := getRoleView(tx.Actor.Role).encoders[table]
	arguments := pgx.NamedArgs{
		"table_name": table, "since": summary.FirstSyncedAt.Add(-time.Microsecond), "last_synced_at": summary.LastSyncedAt,
	}
	var sentIDs []string
	err := tx.QueueQuery(encoder.pageQuery, arguments, func(rows pgx.Rows) (err error) {
		p.output.Grow(summary.EntryCount * typicalRowSize)
		sentIDs, err = encoder.encodeRows(rows, tx.Cipher(), &p.output)
		return err
	})
	if err != nil || !listsRemovals {
		return err
	}
	return tx.QueueQuery(removalQuery, arguments, func(rows pgx.Rows) error { return p.addRemovals(table, rows, sentIDs) })
}

// addRemovals lists the candidates, from removalQuery, that are not among sentIDs.
func (p *pullPage) addRemovals(table string, candidates pgx.Rows, sentIDs []string) error {
	slices.Sort(sentIDs)
	var rowID, partitionID string
	_, err := pgx.ForEachRow(candidates, []any{&rowID, &partitionID}, func() error {
		if _, wasSent := slices.BinarySearch(sentIDs, rowID); wasSent {
			return nil
		}
		p.Removed[table] = append(p.Removed[table], rowID)
		if partitionID != "" {
			p.RemovedPartitions[rowID] = partitionID
		}
		return nil
	})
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
