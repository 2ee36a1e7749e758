package testkit

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var listenAddressPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

// Process is the production binary, with the settings of an Environment and the real clock.
type Process struct {
	*Server
	// Settings are its environment variables.
	Settings map[string]string
	Log      *LogRecorder
	Command  *exec.Cmd
	binary   string
	t        testing.TB
}

// BuildProcess compiles the production binary, and moves the Environment's clock to the real time.
func (e *Environment) BuildProcess() *Process {
	e.Clock.Set(time.Now())
	binary := filepath.Join(e.t.TempDir(), "wfsquad")
	output, err := exec.CommandContext(e.t.Context(), "go", "build", "-o", binary, "walkingfootballsquad.org/server/cmd/wfsquad").CombinedOutput()
	require.NoError(e.t, err, string(output))
	settings := e.Dependencies.Config
	return &Process{binary: binary, t: e.t, Settings: map[string]string{
		"DATABASE_URL":          settings.DatabaseURL,
		"REDIS_URL":             settings.RedisURL,
		"JWT_SECRET":            string(settings.JWTSecret),
		"SMTP_URL":              "smtp://" + StartSMTPServer(e.t).Address,
		"MAIL_FROM":             "app@example.org",
		"ASSOCIATION_TIME_ZONE": e.Location.String(),
		"HTTP_ADDR":             "127.0.0.1:0",
	}}
}

// NewCommand returns a run of the binary, which is killed when the test ends.
func (p *Process) NewCommand(args ...string) *exec.Cmd {
	command := exec.CommandContext(p.t.Context(), p.binary, args...)
	for name, value := range p.Settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// Start runs `wfsquad serve` until the test ends. A restart uses the same address.
func (p *Process) Start() {
	command := p.NewCommand("serve")
	p.Command, p.Log = command, &LogRecorder{}
	command.Stdout, command.Stderr = p.Log, p.Log
	require.NoError(p.t, command.Start())
	p.t.Cleanup(func() {
		if command.ProcessState == nil {
			require.Error(p.t, command.Wait())
		}
	})
	WaitUntil(p.t, func() bool { return listenAddressPattern.MatchString(p.Log.String()) })
	p.Settings["HTTP_ADDR"] = listenAddressPattern.FindStringSubmatch(p.Log.String())[1]
	p.Server = NewServerClient(p.t, p.Settings["HTTP_ADDR"])
}

// Stop sends signal to the server, and returns its exit error.
func (p *Process) Stop(signal os.Signal) error {
	require.NoError(p.t, p.Command.Process.Signal(signal))
	return p.Command.Wait()
}
