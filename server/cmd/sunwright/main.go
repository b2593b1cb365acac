// Command sunwright is the production server.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"sunwright/server/internal/app"
	"sunwright/server/internal/config"
)

const usage = `Usage: sunwright [command]

Commands:
  serve        Apply migrations and serve the API (default).
  rotate-keys  Re-encrypt all data with the first of ENCRYPTION_KEYS, so that the others can be removed.
  reset-sync   After a database restore: end all sessions and make every device pull from the start.

Settings are read from the environment.
`

var commands = map[string]func(ctx context.Context, settings config.Config) error{
	"serve":       serveAPI,
	"rotate-keys": rotateKeys,
	"reset-sync":  resetSync,
}

func main() {
	flag.Usage = func() { fmt.Fprint(os.Stderr, usage) }
	flag.Parse()
	name := cmp.Or(flag.Arg(0), "serve")
	if commands[name] == nil || flag.NArg() > 1 {
		flag.Usage()
		os.Exit(2)
	}
	configureLogging()
	if err := runCommand(name); err != nil {
		slog.Error("command failed", "command", name, "error", err)
		os.Exit(1)
	}
	slog.Info("command finished", "command", name)
}

func runCommand(name string) error {
	settings, err := config.Parse(os.Environ())
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return commands[name](ctx, settings)
}

func resetSync(ctx context.Context, settings config.Config) error {
	return app.ResetSync(ctx, settings.DatabaseURL, settings.EncryptionKeys)
}

func rotateKeys(ctx context.Context, settings config.Config) error {
	objects, err := openObjectStore(ctx, settings)
	if err != nil {
		return err
	}
	return app.RotateKeys(ctx, settings.DatabaseURL, settings.EncryptionKeys, objects)
}
