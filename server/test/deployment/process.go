package deployment

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

const (
	// exampleSettingsPath is relative to a package in server/test.
	exampleSettingsPath = "../../../.env.example"
	startScript         = `set -a; . ./.env; set +a; exec "$0" "$1"`
)

var (
	serverAddressPattern = regexp.MustCompile(`"msg":"server started","address":"(.+?)"`)
	infoRecordPattern    = regexp.MustCompile(`.*"level":"INFO".*\n`)
)

// Process is a running command of the binary.
type Process struct {
	command *exec.Cmd
	logPath string
}

// GetPID returns the process ID.
func (process Process) GetPID() int {
	return process.command.Process.Pid
}

// Stop sends signal and waits for the exit. It returns nil for exit status 0.
func (process Process) Stop(signal os.Signal) error {
	if err := process.command.Process.Signal(signal); err != nil {
		return err
	}
	return process.command.Wait()
}

// StartServer runs `stillspin serve` on a port of its choice until the test ends, and returns when it listens.
func (d *Deployment) StartServer() Process {
	d.t.Helper()
	process := d.startProcess("serve")
	d.WaitUntil(func() bool { return serverAddressPattern.MatchString(process.readLog()) })
	d.serverURL = "http://" + serverAddressPattern.FindStringSubmatch(process.readLog())[1]
	return process
}

// StartWorker runs `stillspin worker` until the test ends.
func (d *Deployment) StartWorker() Process {
	d.t.Helper()
	return d.startProcess("worker")
}

func (d *Deployment) startProcess(commandName string) Process {
	command := d.newCommand(commandName)
	logFile := lo.Must(os.CreateTemp(command.Dir, "log"))
	defer logFile.Close()
	command.Stderr = logFile
	require.NoError(d.t, command.Start())

	process := Process{command: command, logPath: logFile.Name()}
	d.t.Cleanup(func() {
		_ = process.Stop(os.Kill)
		if d.t.Failed() {
			d.t.Logf("log of %s:\n%s", commandName, infoRecordPattern.ReplaceAllString(process.readLog(), ""))
		}
	})
	return process
}

func (process Process) readLog() string {
	return string(lo.Must(os.ReadFile(process.logPath)))
}

func (d *Deployment) newCommand(commandName string) *exec.Cmd {
	//nolint:gosec // The arguments are the built binary and a constant.
	command := exec.CommandContext(d.t.Context(), "sh", "-c", startScript, GetBinaryPath(d.t), commandName)
	command.Dir = d.t.TempDir()
	// Only PostgreSQL's variables are inherited, so that no real credential reaches the process.
	command.Env = lo.Filter(os.Environ(), func(variable string, _ int) bool { return strings.HasPrefix(variable, "PG") })
	d.writeSettingsFile(filepath.Join(command.Dir, ".env"))
	return command
}

// writeSettingsFile fills in .env.example by appending, since a later assignment wins.
func (d *Deployment) writeSettingsFile(path string) {
	content, err := os.ReadFile(exampleSettingsPath)
	require.NoError(d.t, err)
	for name, value := range d.Settings {
		content = fmt.Appendf(content, "%s='%s'\n", name, value)
	}
	require.NoError(d.t, os.WriteFile(path, content, 0o600)) //nolint:gosec // path is in the test's temporary directory.
}
