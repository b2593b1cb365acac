// Command dev runs the server for development and e2e tests. It needs only PostgreSQL:
// Redis runs in this process, and mail goes to a mailbox served at /dev/mailbox.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/joho/godotenv"

	"sunwright/server/dev/postgres"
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
	databaseURL, err := postgres.EnsureDatabase()
	if err != nil {
		return err
	}
	return serveAPI(ctx, databaseURL, cmp.Or(os.Getenv("DEV_DATA_DIRECTORY"), defaultDataDirectory))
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
