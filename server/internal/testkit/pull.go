package testkit

import (
	"cmp"
	"encoding/json"
	"maps"
	"slices"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/syncengine"
)

// Replica is a device's copy of the rows that its user reads.
type Replica struct {
	// Rows maps table names to rows by ID. A table with no rows is absent.
	Rows     map[string]map[string]Row
	Cursor   *time.Time
	scopeKey string
	user     *User
}

// PullPage returns one page of the entries after since.
func (u *User) PullPage(since *time.Time, limit int) api.PullResponse {
	u.t.Helper()
	var clock database.SyncClock
	require.NoError(u.t, Store.QueryAllCompanies(u.t.Context()).Table("sync_clocks").Where("company_id = ?", u.Company.ID).Scan(&clock).Error)
	encoded, err := Engine.Pull(u.t.Context(), u.GetActor(), clock, since, limit)
	require.NoError(u.t, err)
	var page api.PullResponse
	require.NoError(u.t, json.Unmarshal(encoded, &page))
	return page
}

// PullReplica pulls from the start.
func (u *User) PullReplica() *Replica {
	replica := &Replica{user: u}
	replica.Pull(syncengine.MaxPullLimit)
	return replica
}

// GetRow returns the row as the user pulls it, or nil if they do not receive it.
func (u *User) GetRow(table, id string) Row { return u.PullReplica().Rows[table][id] }

// ListRows returns the rows of table that the user pulls, oldest first.
func (u *User) ListRows(table string) []Row {
	return slices.SortedFunc(maps.Values(u.PullReplica().Rows[table]), func(first, second Row) int {
		return cmp.Compare(first["created_at"].(string), second["created_at"].(string))
	})
}

// Pull applies the pages after the replica's cursor. Like the app, it starts again when scope_key changes.
func (r *Replica) Pull(limit int) {
	for hasMore := true; hasMore; {
		page := r.user.PullPage(r.Cursor, limit)
		if r.Cursor == nil {
			r.Rows, r.scopeKey = map[string]map[string]Row{}, page.ScopeKey
		}
		if page.ScopeKey != r.scopeKey {
			r.Cursor = nil
			continue
		}
		r.applyPage(page)
		hasMore = page.HasMore
	}
}

func (r *Replica) applyPage(page api.PullResponse) {
	for table, rows := range page.Rows {
		if r.Rows[table] == nil {
			r.Rows[table] = map[string]Row{}
		}
		for _, row := range rows {
			r.Rows[table][row["id"].(string)] = row
		}
	}
	for table, ids := range page.Removed {
		for _, id := range ids {
			delete(r.Rows[table], id)
		}
		if len(r.Rows[table]) == 0 {
			delete(r.Rows, table)
		}
	}
	cursor, err := time.Parse(time.RFC3339, page.Cursor)
	require.NoError(r.user.t, err)
	r.Cursor = &cursor
}

// CollectField returns field of each of rows.
func CollectField(rows []Row, field string) []any {
	values := make([]any, len(rows))
	for index, row := range rows {
		values[index] = row[field]
	}
	return values
}
