//go:build resilience

package resilience_test

import (
	"bytes"
	"net"
	"os"
	"os/exec"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	loopbackHost  = "127.0.0.1"
	maxLoggedSize = 4000
)

// allocatedPorts keeps the port of a stopped server from being given to another test.
var allocatedPorts sync.Map

func allocatePort(t *testing.T) string {
	for {
		listener, err := net.Listen("tcp", buildAddress("0"))
		require.NoError(t, err)
		port := strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
		require.NoError(t, listener.Close())
		if _, isAllocated := allocatedPorts.LoadOrStore(port, true); !isAllocated {
			return port
		}
	}
}

func buildAddress(port string) string { return net.JoinHostPort(loopbackHost, port) }

// process is a running server with its output.
type process struct {
	command *exec.Cmd
	mutex   sync.Mutex
	output  []byte
}

// startProcess returns once command has printed readyMessage. When the test ends, the process gets
// cleanupSignal, and the end of its output is logged if the test failed.
func startProcess(t *testing.T, command *exec.Cmd, readyMessage string, cleanupSignal os.Signal) *process {
	t.Helper()
	started := &process{command: command}
	command.Stdout, command.Stderr = started, started
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		started.stop(cleanupSignal)
		if t.Failed() {
			t.Logf("output of %s:\n%s", command.Path, started.output[max(0, len(started.output)-maxLoggedSize):])
		}
	})
	waitUntil(t, func() bool { return started.hasPrinted(readyMessage) })
	return started
}

func (p *process) Write(content []byte) (int, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.output = append(p.output, content...)
	return len(content), nil
}

func (p *process) hasPrinted(text string) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return bytes.Contains(p.output, []byte(text))
}

// stop sends signal and waits for the exit. It does nothing to a process that has been stopped.
func (p *process) stop(signal os.Signal) {
	_ = p.command.Process.Signal(signal)
	_ = p.command.Wait() // A killed process has a failing exit status.
}

func runCommand(t *testing.T, command *exec.Cmd) (output string) {
	t.Helper()
	content, err := command.CombinedOutput()
	require.NoError(t, err, "output of %s:\n%s", command.Path, content)
	return string(content)
}
