//go:build resilience

package resilience_test

import (
	"os"
	"os/exec"
	"os/user"
	"strconv"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sunwright/server/internal/testkit"
)

// postgresServer is a cluster in a temporary directory. As in production, the role sunwright owns
// its database and is no superuser.
type postgresServer struct {
	t    *testing.T
	port string
	// directory is the working directory of every PostgreSQL program. It holds dataDirectory and the WAL archive.
	directory     string
	dataDirectory string
	credential    *syscall.Credential
	process       *process
}

func startPostgres(t *testing.T) *postgresServer {
	// The parent of t.TempDir is closed to other users.
	directory, err := os.MkdirTemp("", "sunwright-postgres-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	server := &postgresServer{t: t, port: allocatePort(t), directory: directory, dataDirectory: "data"}
	if os.Geteuid() == 0 { // PostgreSQL refuses to run as root.
		server.credential = findCredential(t, "nobody")
		require.NoError(t, os.Chown(directory, int(server.credential.Uid), int(server.credential.Gid)))
	}
	server.runProgram("mkdir", "archive")
	server.runProgram("initdb", "--no-sync", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-locale", server.dataDirectory)
	server.start()
	server.runProgram("createuser", "sunwright")
	server.createDatabase()
	return server
}

func findCredential(t *testing.T, username string) *syscall.Credential {
	account, err := user.Lookup(username)
	require.NoError(t, err)
	userID, err := strconv.Atoi(account.Uid)
	require.NoError(t, err)
	groupID, err := strconv.Atoi(account.Gid)
	require.NoError(t, err)
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}

func (s *postgresServer) start(options ...string) {
	command := s.buildCommand("postgres", append([]string{
		"-D", s.dataDirectory, "--listen_addresses=" + loopbackHost, "--unix_socket_directories=", "--shared_buffers=16MB",
		"--archive_mode=on", "--archive_command=test ! -f ../archive/%f && cp %p ../archive/%f",
	}, options...)...)
	s.process = startProcess(s.t, command, "database system is ready to accept connections", syscall.SIGQUIT)
}

// crash stops the cluster without a checkpoint, so that its next start replays the WAL.
func (s *postgresServer) crash() { s.process.stop(syscall.SIGQUIT) }

func (s *postgresServer) createDatabase() { s.runProgram("createdb", "--owner=sunwright", "sunwright") }

func (s *postgresServer) buildURL() string {
	return "postgres://sunwright@" + buildAddress(s.port) + "/sunwright?sslmode=disable"
}

func (s *postgresServer) openConnection() *pgx.Conn { return testkit.OpenConnection(s.t, s.buildURL()) }

func (s *postgresServer) runProgram(name string, arguments ...string) (output string) {
	s.t.Helper()
	return runCommand(s.t, s.buildCommand(name, arguments...))
}

func (s *postgresServer) buildCommand(name string, arguments ...string) *exec.Cmd {
	command := exec.Command(name, arguments...)
	command.Dir = s.directory
	command.Env = []string{"PATH=" + os.Getenv("PATH"), "PGHOST=" + loopbackHost, "PGPORT=" + s.port, "PGUSER=postgres", "LC_ALL=C"}
	command.SysProcAttr = &syscall.SysProcAttr{Credential: s.credential}
	return command
}
