package main

import (
	"bufio"
	"encoding/json"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

// binaryPath is the built server, outside the checkout.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "feltvern")
	if err != nil {
		log.Fatal(err)
	}
	defer func() { _ = os.RemoveAll(directory) }()
	binaryPath = filepath.Join(directory, "feltvern")
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		log.Panicf("build the server: %v\n%s", err, output)
	}
	m.Run()
}

// newCommand runs the binary in an empty directory, with no variables but those of environment.
func newCommand(t *testing.T, environment []string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), binaryPath, arguments...)
	command.Dir, command.Env = t.TempDir(), environment
	return command
}

// process is a running `feltvern serve`. It is killed when the test ends.
type process struct {
	*exec.Cmd
	t                  *testing.T
	addressesByService sync.Map
	exited             chan struct{}
}

func startProcess(t *testing.T, environment []string) *process {
	t.Helper()
	started := &process{Cmd: newCommand(t, environment, "serve"), t: t, exited: make(chan struct{})}
	stderr, err := started.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, started.Start())
	go func() {
		defer close(started.exited)
		for lines := bufio.NewScanner(stderr); lines.Scan(); {
			started.handleLogLine(lines.Text())
		}
		_ = started.Wait()
	}()
	t.Cleanup(func() { <-started.exited })
	return started
}

func (p *process) handleLogLine(line string) {
	p.t.Log(line)
	var entry struct{ Msg, Service, Address string }
	if json.Unmarshal([]byte(line), &entry) == nil && entry.Msg == "listening" {
		p.addressesByService.Store(entry.Service, entry.Address)
	}
}

func (p *process) hasListener(service string) bool {
	_, isListening := p.addressesByService.Load(service)
	return isListening
}

func (p *process) waitForAddress(service string) string {
	p.t.Helper()
	apitest.WaitUntil(p.t, func() bool { return p.hasListener(service) })
	address, _ := p.addressesByService.Load(service)
	return address.(string)
}

func (p *process) sendSignal(signal os.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.Process.Signal(signal))
}

func (p *process) waitForExitCode() int {
	<-p.exited
	return p.ProcessState.ExitCode()
}
