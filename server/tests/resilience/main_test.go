//go:build resilience

// Package resilience_test runs the production binary against PostgreSQL, Redis, SMTP and S3 servers
// that each test starts on loopback, and then kills, stops or fails.
package resilience_test

import (
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout exceeds the minute after which the scheduler fires and the outbox dispatches an entry again.
	waitTimeout  = 100 * time.Second
	pollInterval = 50 * time.Millisecond
)

// binaryPath is the production binary that TestMain builds.
var binaryPath string

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		log.Fatal(err)
	}
}

func runTests(m *testing.M) error {
	directory, err := os.MkdirTemp("", "sunwright-binary-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "sunwright")
	build := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, "sunwright/server/cmd/sunwright")
	build.Stderr = os.Stderr
	if err := build.Run(); err != nil {
		return err
	}
	if err := addPostgresProgramsToPath(); err != nil {
		return err
	}
	m.Run()
	return nil
}

// addPostgresProgramsToPath finds initdb and postgres on Debian, which keeps them out of PATH.
func addPostgresProgramsToPath() error {
	directories, err := filepath.Glob("/usr/lib/postgresql/*/bin")
	if err != nil {
		return err
	}
	slices.Reverse(directories)
	return os.Setenv("PATH", strings.Join(append(directories, os.Getenv("PATH")), string(os.PathListSeparator)))
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "condition is still false after %s", waitTimeout)
	}
}
