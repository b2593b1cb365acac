package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"sunwright/server/api"
	"sunwright/server/internal/model"
)

const rollbackTimeout = 5 * time.Second

// Tx is a transaction that reads and writes the rows of one company.
// It queues its writes, and sends them together before the next read.
type Tx struct {
	Actor model.Actor
	// Now is the server's time at the start of the transaction, later than every cursor handed out before it.
	Now time.Time
	// Change describes the user's edit that is being applied. Outside a push, only its Time is set, to Now.
	Change Change

	store      *Store
	db         *gorm.DB
	connection *sql.Conn
	// batch holds the unsent statements. pendingInserts follow them, and deferredBatch is sent last.
	batch          pgx.Batch
	pendingInserts []model.Row
	deferredBatch  pgx.Batch
	cachedRows     map[rowKey]model.Row
	entries        []SyncEntry
	auditRecords   []auditRecord
}

// Change describes one pushed edit to the rules and observers that it triggers.
type Change struct {
	// Time is when the user made the edit, corrected for the device's clock.
	Time time.Time
	// Fields are the fields that an insert gave, or that an update changes.
	Fields []string
	// DeviceTimeFields are the timestamps that were read from the device's clock instead of typed.
	DeviceTimeFields []string
}

// Read runs work in a read-only snapshot of actor's company.
func (s *Store) Read(ctx context.Context, actor model.Actor, work func(tx *Tx) error) error {
	return s.runTransaction(ctx, actor, "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY", work)
}

// Write runs work while holding the sync clock of actor's company, so that the company's writes are serial.
// The first write of a company creates its clock.
func (s *Store) Write(ctx context.Context, actor model.Actor, work func(tx *Tx) error) error {
	var messages []api.LiveMessage
	err := s.runTransaction(ctx, actor, "BEGIN", func(tx *Tx) error {
		if err := tx.lockClock(); err != nil {
			return err
		}
		if err := work(tx); err != nil {
			return err
		}
		tx.deferEntries()
		messages = tx.buildLiveMessages()
		if err := tx.deferAuditRecords(); err != nil {
			return err
		}
		// COMMIT waits for the results, or a write blocked on a lock would commit after this process had given up or died.
		return tx.flushWithDeferredStatements()
	})
	if err == nil && len(messages) > 0 && s.options.Publish != nil {
		s.options.Publish(actor.CompanyID, messages)
	}
	return err
}

// runTransaction sends beginStatement with work's first batch, and COMMIT with the statements that work leaves queued.
func (s *Store) runTransaction(ctx context.Context, actor model.Actor, beginStatement string, work func(tx *Tx) error) error {
	return s.QueryAllCompanies(ctx).Connection(func(db *gorm.DB) error {
		tx := &Tx{
			Actor: actor, store: s, cachedRows: map[rowKey]model.Row{},
			db: db.Session(&gorm.Session{NewDB: true}), connection: db.Statement.ConnPool.(*sql.Conn),
		}
		tx.setNow(s.Now())
		tx.batch.Queue(beginStatement)
		isCommitted := false
		defer func() {
			if !isCommitted {
				tx.rollBack(ctx)
			}
		}()
		if err := work(tx); err != nil {
			return err
		}
		err := tx.commit()
		isCommitted = err == nil
		return err
	})
}

func (tx *Tx) setNow(now time.Time) { tx.Now, tx.Change.Time = now, now }

func (tx *Tx) commit() error {
	tx.batch.Queue("COMMIT").Exec(func(tag pgconn.CommandTag) error {
		if tag.String() == "ROLLBACK" { // An earlier statement failed.
			return pgx.ErrTxCommitRollback
		}
		return nil
	})
	return tx.Flush()
}

// rollBack outlives ctx, so that the connection never returns to the pool with the company's lock.
func (tx *Tx) rollBack(ctx context.Context) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
	defer cancel()
	if _, err := tx.connection.ExecContext(ctx, "ROLLBACK"); err != nil {
		_ = tx.connection.Raw(func(any) error { return driver.ErrBadConn }) // This error makes the pool close the connection.
	}
}

// lockClock locks the company's sync clock and sets Now to a time after its value.
func (tx *Tx) lockClock() error {
	var syncedAt time.Time
	tx.batch.Queue(`
		INSERT INTO sync_clocks (company_id, synced_at) VALUES ($1, 'epoch')
		ON CONFLICT (company_id) DO UPDATE SET synced_at = sync_clocks.synced_at
		RETURNING synced_at`, tx.Actor.CompanyID).QueryRow(func(row pgx.Row) error { return row.Scan(&syncedAt) })
	if err := tx.Flush(); err != nil {
		return fmt.Errorf("lock sync clock: %w", err)
	}
	now := tx.store.Now()
	if !now.After(syncedAt) {
		now = syncedAt.Add(time.Microsecond)
	}
	tx.setNow(now)
	return nil
}

// RunInSavepoint runs work and undoes its writes if it fails. workErr is work's failure, after which
// the transaction continues; err is a failure of the transaction itself.
func (tx *Tx) RunInSavepoint(work func() error) (workErr, err error) {
	if err := tx.Execute("SAVEPOINT change"); err != nil {
		return nil, err
	}
	entryCount, auditCount := len(tx.entries), len(tx.auditRecords)
	if workErr = work(); workErr == nil {
		workErr = tx.Execute("RELEASE SAVEPOINT change")
	}
	if workErr == nil {
		return nil, nil
	}
	tx.entries, tx.auditRecords = tx.entries[:entryCount], tx.auditRecords[:auditCount]
	tx.batch, tx.pendingInserts = pgx.Batch{}, nil
	clear(tx.cachedRows)
	return workErr, tx.db.Exec("ROLLBACK TO SAVEPOINT change; RELEASE SAVEPOINT change").Error
}
