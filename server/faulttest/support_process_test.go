//go:build faults

package faulttest

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"net"
	"os/exec"
	"strconv"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	loopbackHost = "127.0.0.1"
	// waitTimeout only bounds a failing test.
	waitTimeout  = 90 * time.Second
	pollInterval = 50 * time.Millisecond
)

// The default is below the ephemeral range, so no outgoing connection takes the port of a killed process.
var nextPort = flag.Int("port", 9950, "lowest loopback port to use")

func findFreePort(t *testing.T) string {
	t.Helper()
	for {
		port := strconv.Itoa(*nextPort)
		*nextPort++
		listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", net.JoinHostPort(loopbackHost, port))
		if !errors.Is(err, syscall.EADDRINUSE) {
			require.NoError(t, err)
			require.NoError(t, listener.Close())
			return port
		}
	}
}

// waitUntil calls condition on the test's goroutine, so that it may use require.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		if time.Now().After(deadline) || t.Failed() {
			t.Fatalf("wait until %s: timeout=%s", description, waitTimeout)
		}
	}
}

// textRecorder collects what other goroutines write.
type textRecorder struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (r *textRecorder) Write(content []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.Write(content)
}

func (r *textRecorder) String() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.String()
}

func (r *textRecorder) countMatches(text string) int {
	return strings.Count(r.String(), text)
}

// program is a command line with its environment.
type program struct {
	args        []string
	directory   string
	environment []string
	// credential, if set, is the user who runs it.
	credential *syscall.Credential
}

func (p program) buildCommand() *exec.Cmd {
	command := exec.CommandContext(context.Background(), p.args[0], p.args[1:]...) //nolint:gosec // The arguments come from the tests.
	command.Dir, command.Env, command.SysProcAttr = p.directory, p.environment, &syscall.SysProcAttr{Credential: p.credential}
	return command
}

func (p program) runToCompletion() error {
	if output, err := p.buildCommand().CombinedOutput(); err != nil {
		return fmt.Errorf("run %v: %w\n%s", p.args, err, output)
	}
	return nil
}

// process is a child process that can be stopped and started again.
type process struct {
	program
	t *testing.T
	// readyText is what the process logs once it serves. A successful dial could reach another process.
	readyText string
	// crashSignal ends the process without an orderly shutdown.
	crashSignal syscall.Signal
	output      textRecorder
	command     *exec.Cmd
}

// startProcess runs p until the test ends.
func startProcess(t *testing.T, p program, readyText string, crashSignal syscall.Signal) *process {
	t.Helper()
	started := &process{program: p, t: t, readyText: readyText, crashSignal: crashSignal}
	t.Cleanup(func() {
		started.kill()
		if t.Failed() {
			const maxOutputBytes = 3000
			output := started.output.String()
			t.Logf("last output of %s:\n%s", p.args[0], output[max(0, len(output)-maxOutputBytes):])
		}
	})
	started.start()
	return started
}

func (p *process) start() {
	p.t.Helper()
	startCount, command := p.output.countMatches(p.readyText), p.buildCommand()
	command.Stdout, command.Stderr = &p.output, &p.output
	require.NoError(p.t, command.Start())
	p.command = command
	waitUntil(p.t, p.args[0]+" is ready", func() bool { return p.output.countMatches(p.readyText) > startCount })
}

func (p *process) sendSignal(signal syscall.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

func (p *process) kill() {
	p.t.Helper()
	if p.command == nil {
		return
	}
	p.sendSignal(p.crashSignal)
	if err := p.command.Wait(); err != nil {
		require.ErrorAs(p.t, err, new(*exec.ExitError))
	}
	p.command = nil
}
