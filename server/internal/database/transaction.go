package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sunwright/server/internal/model"
)

// Tx is a transaction that reads and writes the rows of one company.
type Tx struct {
	Actor model.Actor
	// Now is the server's time at the start of the transaction, later than every cursor handed out before it.
	Now time.Time
	// Change describes the user's edit that is being applied. Outside a push, only its Time is set, to Now.
	Change Change

	store              *Store
	db                 *gorm.DB
	company            *model.Company
	pendingInserts     []model.Row
	entries            []SyncEntry
	auditRecords       []auditRecord
	deferredStatements []deferredStatement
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
	return s.QueryAllCompanies(ctx).Transaction(func(db *gorm.DB) error {
		return work(s.newTx(db, actor, s.Now()))
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// Write runs work while holding the sync clock of actor's company, so that the company's writes are serial.
// The first write of a company creates its clock.
func (s *Store) Write(ctx context.Context, actor model.Actor, work func(tx *Tx) error) error {
	var tx *Tx
	err := s.QueryAllCompanies(ctx).Transaction(func(db *gorm.DB) error {
		now, err := s.lockClock(db, actor.CompanyID)
		if err != nil {
			return err
		}
		tx = s.newTx(db, actor, now)
		if err := work(tx); err != nil {
			return err
		}
		if err := tx.Flush(); err != nil {
			return err
		}
		if err := tx.deferAuditRecords(); err != nil {
			return err
		}
		tx.deferEntries()
		return tx.executeDeferredStatements()
	})
	if err == nil && len(tx.entries) > 0 && s.options.Publish != nil {
		s.options.Publish(actor.CompanyID, tx.buildLiveMessages())
	}
	return err
}

func (s *Store) newTx(db *gorm.DB, actor model.Actor, now time.Time) *Tx {
	return &Tx{Actor: actor, Now: now, Change: Change{Time: now}, store: s, db: db}
}

// lockClock locks the company's sync clock and returns a time after its value.
func (s *Store) lockClock(db *gorm.DB, companyID string) (time.Time, error) {
	var syncedAt time.Time
	err := db.Raw(`
		INSERT INTO sync_clocks (company_id, synced_at) VALUES (?, 'epoch')
		ON CONFLICT (company_id) DO UPDATE SET synced_at = sync_clocks.synced_at
		RETURNING synced_at`, companyID).Row().Scan(&syncedAt)
	if err != nil {
		return time.Time{}, fmt.Errorf("lock sync clock: %w", err)
	}
	if now := s.Now(); now.After(syncedAt) {
		return now, nil
	}
	return syncedAt.Add(time.Microsecond), nil
}

// RunInSavepoint runs work and undoes its writes if it fails. workErr is work's failure, after which
// the transaction continues; err is a failure of the transaction itself.
func (tx *Tx) RunInSavepoint(work func() error) (workErr, err error) {
	if err := tx.Execute("SAVEPOINT change"); err != nil {
		return nil, err
	}
	entryCount, auditCount := len(tx.entries), len(tx.auditRecords)
	if workErr = work(); workErr == nil {
		workErr = tx.Flush()
	}
	if workErr != nil {
		tx.entries, tx.auditRecords = tx.entries[:entryCount], tx.auditRecords[:auditCount]
		tx.pendingInserts, tx.company = nil, nil
		if err := tx.Execute("ROLLBACK TO SAVEPOINT change"); err != nil {
			return nil, err
		}
	}
	return workErr, tx.Execute("RELEASE SAVEPOINT change")
}

// Execute runs a statement on a server-only table. It applies no company filter and records no sync entry.
func (tx *Tx) Execute(statement string, arguments ...any) error {
	if err := tx.Flush(); err != nil {
		return err
	}
	return tx.db.Exec(statement, arguments...).Error
}
