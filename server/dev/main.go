// Command dev runs the server for development and e2e tests. It needs only PostgreSQL:
// Redis runs in this process, and mail goes to a mailbox served at /dev/mailbox.
package main

import (
	"cmp"
	"context"
	"crypto/sha256"
	"errors"
	"flag"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/joho/godotenv"

	"sunwright/server/dev/postgres"
	"sunwright/server/internal/app"
)

// The paths are relative to the server directory.
const (
	environmentFile      = "../.env"
	defaultDataDirectory = "../.dev"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and data directory, and remove both on exit")
	flag.Parse()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	if err := runServer(*isTemporary); err != nil {
		fmt.Fprintln(os.Stderr, "Sunwright server:", err)
		os.Exit(1)
	}
}

func runServer(isTemporary bool) error {
	if err := godotenv.Load(environmentFile); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("read %s: %w", environmentFile, err)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if isTemporary {
		return serveTemporaryData(ctx)
	}
	return servePersistentData(ctx, cmp.Or(os.Getenv("DEV_DATA_DIRECTORY"), defaultDataDirectory))
}

// servePersistentData serves DATABASE_URL's database. If another clone's key encrypted it, it serves a
// second database instead, which is named after the key in dataDirectory.
func servePersistentData(ctx context.Context, dataDirectory string) error {
	if err := serveDatabase(ctx, "", dataDirectory); !errors.Is(err, app.ErrMissingKey) {
		return err
	}
	encryptionKey, err := loadSecret(filepath.Join(dataDirectory, encryptionKeyFile))
	if err != nil {
		return err
	}
	nameSuffix := fmt.Sprintf("_%.4x", sha256.Sum256([]byte(encryptionKey)))
	fmt.Fprintf(os.Stderr, "The database is encrypted with another clone's key. This clone uses its own, whose name ends in %s.\n", nameSuffix)
	return serveDatabase(ctx, nameSuffix, dataDirectory)
}

func serveDatabase(ctx context.Context, nameSuffix, dataDirectory string) error {
	databaseURL, err := postgres.EnsureDatabase(nameSuffix)
	if err != nil {
		return err
	}
	return serveAPI(ctx, databaseURL, dataDirectory)
}

func serveTemporaryData(ctx context.Context) error {
	dataDirectory, err := os.MkdirTemp("", "sunwright-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(dataDirectory)
	databaseURL, dropDatabase, err := postgres.CreateTemporaryDatabase()
	if err != nil {
		return err
	}
	return errors.Join(serveAPI(ctx, databaseURL, dataDirectory), dropDatabase())
}
