// Package testkit gives tests a company on real PostgreSQL, with users who push and pull through the sync engine.
package testkit

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const defaultDatabaseURL = "postgres://localhost:5432/sunwright"

// CreateDatabase creates an empty database on DATABASE_URL's server, and returns its URL and a function that drops it.
func CreateDatabase() (databaseURL string, dropDatabase func() error, err error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return "", nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := "sunwright_test_" + strings.ToLower(rand.Text())
	address.Path = "/postgres"
	maintenanceURL := address.String()
	address.Path = "/" + name
	dropDatabase = func() error { return executeStatement(maintenanceURL, "DROP DATABASE "+name+" WITH (FORCE)") }
	return address.String(), dropDatabase, executeStatement(maintenanceURL, "CREATE DATABASE "+name)
}

func executeStatement(databaseURL, statement string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("start PostgreSQL or set DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
