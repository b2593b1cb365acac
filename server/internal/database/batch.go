package database

import (
	"context"
	"database/sql"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// Flush sends the queued statements in one round trip, and returns the error of the first that fails.
func (tx *Tx) Flush() error {
	if err := tx.queuePendingInserts(); err != nil || tx.batch.Len() == 0 {
		return err
	}
	batch := tx.batch
	tx.batch = pgx.Batch{}
	return sendBatch(tx.db.Statement.Context, tx.connection, &batch)
}

func sendBatch(ctx context.Context, connection *sql.Conn, batch *pgx.Batch) error {
	return connection.Raw(func(driverConnection any) error {
		return driverConnection.(*stdlib.Conn).Conn().SendBatch(ctx, batch).Close()
	})
}

// queueStatement queues the statement that build returns, after the pending inserts. build's session does not run it.
func (tx *Tx) queueStatement(build func(session *gorm.DB) *gorm.DB) error {
	if err := tx.queuePendingInserts(); err != nil {
		return err
	}
	built := build(tx.db.Session(&gorm.Session{DryRun: true}))
	if built.Error == nil {
		tx.batch.Queue(built.Statement.SQL.String(), built.Statement.Vars...)
	}
	return built.Error
}

// Execute runs a statement on a server-only table. It applies no company filter and records no sync entry.
func (tx *Tx) Execute(statement string, arguments ...any) error {
	if err := tx.queueStatement(func(session *gorm.DB) *gorm.DB { return session.Exec(statement, arguments...) }); err != nil {
		return err
	}
	return tx.Flush()
}

// ExecuteAtCommit defers an INSERT or UPDATE of a server-only table to the last batch before the COMMIT.
// Its parameters are $1, $2 and so on. A savepoint's rollback does not discard it.
func (tx *Tx) ExecuteAtCommit(statement string, arguments ...any) {
	tx.deferredBatch.Queue(statement, arguments...)
}

func (tx *Tx) flushWithDeferredStatements() error {
	if err := tx.queuePendingInserts(); err != nil {
		return err
	}
	tx.batch.QueuedQueries = append(tx.batch.QueuedQueries, tx.deferredBatch.QueuedQueries...)
	return tx.Flush()
}

// QueueQuery queues a read, whose rows go to readRows at the next Flush, or at the commit. statement can use
// @company_id and @user_id, which are the actor's, and the names that arguments holds. It takes its tables from
// FormatCompanyTable. Queued reads share a round trip and cost no query building, which suits the pull.
func (tx *Tx) QueueQuery(statement string, arguments pgx.NamedArgs, readRows func(rows pgx.Rows) error) error {
	if err := tx.queuePendingInserts(); err != nil {
		return err
	}
	arguments["company_id"], arguments["user_id"] = tx.Actor.CompanyID, tx.Actor.UserID
	tx.batch.Queue(statement, arguments).Query(readRows)
	return nil
}
