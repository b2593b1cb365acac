// Package testkit gives tests a company on real PostgreSQL, with users who push and pull through the sync engine.
package testkit

import (
	"context"
	"errors"
	"log"
	"testing"
	"time"

	"sunwright/server/dev/postgres"
	"sunwright/server/internal/database"
	"sunwright/server/internal/encryption"
	"sunwright/server/internal/modules"
	"sunwright/server/internal/syncengine"
)

// EncryptionKey is the key of the test databases.
const EncryptionKey = "dGVzdC1vbmx5LWtleS0wMTIzNDU2Nzg5YWJjZGVmZ2g="

// The test package's database, set by RunTests. Tests share it, each with a company of its own.
var (
	DatabaseURL string
	Store       *database.Store
	Engine      *syncengine.Engine
)

// RunTests is the body of a TestMain. It runs the package's tests on a new, migrated database.
func RunTests(m *testing.M) {
	databaseURL, dropDatabase, err := postgres.CreateTemporaryDatabase()
	if err != nil {
		log.Fatal(err)
	}
	if err = openEnvironment(databaseURL); err == nil {
		m.Run()
		err = Store.Close()
	}
	if err := errors.Join(err, dropDatabase()); err != nil {
		log.Fatal(err)
	}
}

func openEnvironment(databaseURL string) error {
	cipher, err := encryption.NewCipher([]string{EncryptionKey})
	if err != nil {
		return err
	}
	if Store, err = database.Open(database.Options{URL: databaseURL, Cipher: cipher, Now: time.Now}); err != nil {
		return err
	}
	DatabaseURL, Engine = databaseURL, syncengine.NewEngine(Store, modules.All...)
	return Store.Migrate(context.Background())
}
