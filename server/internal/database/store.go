// Package database owns the PostgreSQL pool and the company transaction through which all synced rows are written.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"sunwright/server/api"
	"sunwright/server/internal/encryption"
)

const maxConnectionCount = 16

// Options configure a Store.
type Options struct {
	URL    string
	Cipher *encryption.Cipher
	// ApplicationName, if set, labels the connections in pg_stat_activity.
	ApplicationName string
	// Now is the clock.
	Now func() time.Time
	// Publish, if set, receives one message per changed table after each commit. It must not block.
	Publish func(companyID string, messages []api.LiveMessage)
}

// Store is the connection pool with the observers of its writes.
type Store struct {
	db        *gorm.DB
	pool      *sql.DB
	options   Options
	observers map[string][]Observer
}

// Open connects to PostgreSQL.
func Open(options Options) (*Store, error) {
	config, err := pgx.ParseConfig(options.URL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if options.ApplicationName != "" {
		config.RuntimeParams["application_name"] = options.ApplicationName
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(time.Minute)
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard, // The default logger prints parameter values.
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return &Store{db: db, pool: pool, options: options, observers: map[string][]Observer{}}, nil
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	_, err := connection.Exec(ctx, plannerSettings)
	return err
}

// Close closes the pool.
func (s *Store) Close() error { return s.pool.Close() }

// Ping checks that the database answers.
func (s *Store) Ping(ctx context.Context) error { return s.pool.PingContext(ctx) }

// Now returns the clock's time in UTC, at PostgreSQL's precision.
func (s *Store) Now() time.Time { return s.options.Now().UTC().Truncate(time.Microsecond) }

// Cipher returns the cipher of the encrypted columns.
func (s *Store) Cipher() *encryption.Cipher { return s.options.Cipher }

// QueryAllCompanies starts a read with no company filter, for sign-in and background jobs.
func (s *Store) QueryAllCompanies(ctx context.Context) *gorm.DB {
	return s.db.WithContext(context.WithValue(ctx, cipherContextKey{}, s.options.Cipher))
}

// ScanRow reads one row into targets with no company filter and no query building, for what every request reads.
// The parameters are $1, $2 and so on. The error is pgx.ErrNoRows if there is no row.
func (s *Store) ScanRow(ctx context.Context, statement string, arguments []any, targets ...any) error {
	connection, err := s.pool.Conn(ctx)
	if err != nil {
		return err
	}
	defer connection.Close()
	var batch pgx.Batch
	batch.Queue(statement, arguments...).QueryRow(func(row pgx.Row) error { return row.Scan(targets...) })
	return sendBatch(ctx, connection, &batch)
}

// Execute runs one statement on a server-only table, outside any company transaction, and returns the affected row count.
func (s *Store) Execute(ctx context.Context, statement string, arguments ...any) (int64, error) {
	result := s.QueryAllCompanies(ctx).Exec(statement, arguments...)
	return result.RowsAffected, result.Error
}
