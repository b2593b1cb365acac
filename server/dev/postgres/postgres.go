// Package postgres creates the databases of development and tests on DATABASE_URL's server.
package postgres

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultDatabaseURL  = "postgres://localhost:5432/sunwright"
	maintenanceDatabase = "postgres"
	missingDatabaseCode = "3D000"
	connectTimeout      = 10 * time.Second
)

// EnsureDatabase returns DATABASE_URL with nameSuffix appended to its database name, after creating that
// database if it is missing.
func EnsureDatabase(nameSuffix string) (string, error) {
	address, err := parseDatabaseURL()
	if err != nil {
		return "", err
	}
	address.Path += nameSuffix
	err = executeStatement(address, "SELECT 1")
	if postgresErr, isPostgresErr := errors.AsType[*pgconn.PgError](err); isPostgresErr && postgresErr.Code == missingDatabaseCode {
		err = createDatabase(address, strings.TrimPrefix(address.Path, "/"))
	}
	return address.String(), err
}

// CreateTemporaryDatabase creates an empty database, and returns its URL and a function that drops it.
func CreateTemporaryDatabase() (databaseURL string, dropDatabase func() error, err error) {
	address, err := parseDatabaseURL()
	if err != nil {
		return "", nil, err
	}
	name := "sunwright_test_" + strings.ToLower(rand.Text())
	dropDatabase = func() error {
		return executeStatement(replaceDatabase(address, maintenanceDatabase), "DROP DATABASE "+name+" WITH (FORCE)")
	}
	return replaceDatabase(address, name).String(), dropDatabase, createDatabase(address, name)
}

func parseDatabaseURL() (*url.URL, error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil || !strings.HasPrefix(address.Scheme, "postgres") {
		return nil, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	return address, nil
}

func replaceDatabase(address *url.URL, name string) *url.URL {
	replaced := *address
	replaced.Path = "/" + name
	return &replaced
}

func createDatabase(address *url.URL, name string) error {
	err := executeStatement(replaceDatabase(address, maintenanceDatabase), "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	if err != nil {
		return fmt.Errorf("create database: %w", err)
	}
	return nil
}

func executeStatement(address *url.URL, statement string) error {
	ctx := context.Background()
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, address.String())
	if err != nil {
		return connectError{address: address, cause: err}
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

// connectError replaces pgx's message, which has one line for each attempted IP address.
type connectError struct {
	address *url.URL
	cause   error
}

func (e connectError) Unwrap() error { return e.cause }

func (e connectError) Error() string {
	lines := strings.Split(e.cause.Error(), "\n")
	return fmt.Sprintf("cannot connect to %s: start PostgreSQL, or set DATABASE_URL in the environment or in .env (%s)",
		e.address.Redacted(), strings.TrimSpace(lines[len(lines)-1]))
}
