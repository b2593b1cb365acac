package syncengine

import "sunwright/server/internal/database"

// The statements of a pull, for Tx.QueueQuery.
var (
	// userEntries are the entries after @since that concern the actor.
	userEntries = database.FormatCompanyTable("sync_entries") +
		" WHERE synced_at > @since AND user_id IN ('" + database.AllUsersID + "', @user_id)"
	roleEntries  = userEntries + " AND table_name = ANY(@table_names)"
	tableEntries = userEntries + " AND table_name = @table_name AND synced_at <= @last_synced_at"

	entryCountQuery = "SELECT count(*) FROM " + roleEntries
	nextEntryQuery  = "SELECT FROM " + roleEntries + " ORDER BY synced_at LIMIT 1"
	// summaryQuery returns the columns of a tableSummary.
	summaryQuery = `
		SELECT table_name, count(*), min(synced_at), max(synced_at), bool_or(deleted OR user_id = @user_id)
		FROM (SELECT * FROM ` + roleEntries + ` ORDER BY synced_at LIMIT @limit) AS entries
		GROUP BY table_name ORDER BY max(synced_at) DESC`
	removalQuery = "SELECT DISTINCT row_id::text, coalesce(partition_id::text, '') FROM " + tableEntries +
		" AND (deleted OR user_id = @user_id)"

	// isInPageCondition keeps the IDs of a table's entries in PostgreSQL.
	isInPageCondition = "id = ANY(ARRAY(SELECT row_id FROM " + tableEntries + "))"
)
