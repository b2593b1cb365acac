package database

import (
	"slices"
	"time"

	"sunwright/server/api"
)

// AllUsersID is the user_id of a sync entry that is not a scope entry.
const AllUsersID = "00000000-0000-0000-0000-000000000000"

// SyncEntry tells pulls that a row changed or, for one user, that its visibility may have changed.
type SyncEntry struct {
	Table       string
	RowID       string
	UserID      string
	PartitionID string
	// Deleted stays set if the ID is inserted again, as a natural key's is. A user who read the old row
	// and cannot read the new one must still be sent the removal.
	Deleted bool
}

// SyncClock is the time of a company's latest sync entry, with the epoch that a restore renews.
type SyncClock struct {
	SyncedAt time.Time
	Epoch    string
}

// AddSyncEntry buffers entry until commit.
func (tx *Tx) AddSyncEntry(entry SyncEntry) { tx.entries = append(tx.entries, entry) }

// WasDeleted reports whether the company once had the row of table with id, which must not exist now.
func (tx *Tx) WasDeleted(table, id string) (bool, error) {
	if slices.ContainsFunc(tx.entries, func(entry SyncEntry) bool { return entry.Table == table && entry.RowID == id }) {
		return true, nil
	}
	return tx.Exists("sync_entries", "row_id = ? AND table_name = ?", id, table)
}

// removeSupersededEntries keeps the last entry of each row and user, at the index of the first.
func removeSupersededEntries(entries []SyncEntry) []SyncEntry {
	indexes := make(map[[3]string]int, len(entries))
	latest := make([]SyncEntry, 0, len(entries))
	for _, entry := range entries {
		key := [3]string{entry.Table, entry.RowID, entry.UserID}
		if index, found := indexes[key]; found {
			entry.Deleted = entry.Deleted || latest[index].Deleted
			latest[index] = entry
			continue
		}
		indexes[key] = len(latest)
		latest = append(latest, entry)
	}
	return latest
}

// deferEntries gives each entry its own microsecond from tx.Now on, and advances the clock to the last.
func (tx *Tx) deferEntries() {
	if len(tx.entries) == 0 {
		return
	}
	tx.entries = removeSupersededEntries(tx.entries)
	var tables, rowIDs, userIDs, partitionIDs []string
	var deletedFlags []bool
	for _, entry := range tx.entries {
		tables = append(tables, entry.Table)
		rowIDs = append(rowIDs, entry.RowID)
		userIDs = append(userIDs, entry.UserID)
		partitionIDs = append(partitionIDs, entry.PartitionID)
		deletedFlags = append(deletedFlags, entry.Deleted)
	}
	tx.ExecuteAtCommit("UPDATE sync_clocks SET synced_at = $1 WHERE company_id = $2",
		tx.getEntryTime(len(tx.entries)-1), tx.Actor.CompanyID)
	tx.ExecuteAtCommit(`
		INSERT INTO sync_entries (company_id, synced_at, table_name, row_id, user_id, partition_id, deleted)
		SELECT $1, $2::timestamptz + (ordinal - 1) * interval '1 microsecond',
			table_name, row_id::uuid, user_id::uuid, nullif(partition_id, '')::uuid, deleted
		FROM unnest($3::text[], $4::text[], $5::text[], $6::text[], $7::boolean[])
			WITH ORDINALITY AS entry (table_name, row_id, user_id, partition_id, deleted, ordinal)
		ON CONFLICT (company_id, row_id, table_name, user_id)
		DO UPDATE SET synced_at = excluded.synced_at, partition_id = excluded.partition_id,
			deleted = sync_entries.deleted OR excluded.deleted`,
		tx.Actor.CompanyID, tx.Now, tables, rowIDs, userIDs, partitionIDs, deletedFlags)
}

func (tx *Tx) getEntryTime(index int) time.Time {
	return tx.Now.Add(time.Duration(index) * time.Microsecond)
}

// buildLiveMessages returns one message per changed table.
func (tx *Tx) buildLiveMessages() []api.LiveMessage {
	var messages []api.LiveMessage
	seenTables := map[string]bool{}
	for index, entry := range tx.entries {
		if !seenTables[entry.Table] {
			seenTables[entry.Table] = true
			messages = append(messages, api.LiveMessage{
				Table: api.TableName(entry.Table), ID: entry.RowID, UpdatedAt: tx.getEntryTime(index),
			})
		}
	}
	return messages
}
