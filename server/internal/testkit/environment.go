package testkit

import (
	"cmp"
	"context"
	"errors"
	"io"
	"log/slog"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/admincli"
	"walkingfootballsquad.org/server/internal/app"
	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/config"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/fixtureadmin"
	"walkingfootballsquad.org/server/internal/httpapi"
	"walkingfootballsquad.org/server/internal/notification"
)

// Environment is the feature services on a database of their own, in Australia/Sydney on 1 April 2027.
type Environment struct {
	*httpapi.Handlers
	Admin        admincli.Services
	Dependencies app.Dependencies
	Clock        *FakeClock
	Mailer       *FakeMailer
	PushSender   *FakePushSender
	Log          *LogRecorder
	t            testing.TB
}

// NewEnvironment returns an Environment with an empty database.
func NewEnvironment(t testing.TB) *Environment {
	location, err := time.LoadLocation("Australia/Sydney")
	require.NoError(t, err)
	var settings config.Server
	settings.DatabaseURL = CreateDatabase(t)
	settings.RedisURL = cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
	settings.AdminEmail = "admin@example.org"
	settings.TimeZone.Location = location
	settings.JWTSecret = config.JWTSecret(strings.Repeat("test", 8))

	pool, err := database.Open(t.Context(), settings.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })

	env := &Environment{Clock: &FakeClock{}, Mailer: &FakeMailer{}, PushSender: &FakePushSender{}, Log: &LogRecorder{}, t: t}
	env.Dependencies = app.Dependencies{
		Config:        settings,
		Logger:        slog.New(slog.NewJSONHandler(env.Log, nil)),
		Now:           env.Clock.Now,
		Mailer:        env.Mailer,
		NewPushSender: func(*gorm.DB) notification.PushSender { return env.PushSender },
	}
	env.Handlers = app.NewHandlers(pool.DB, env.Dependencies)
	env.Admin = app.NewAdminServices(pool.DB, env.Clock.Now, location)
	env.Clock.Set(env.ParseTime("2027-04-01 12:00"))
	return env
}

// ParseTime parses "2027-04-03 09:00" in the association's time zone.
func (e *Environment) ParseTime(text string) time.Time {
	instant, err := time.ParseInLocation(fixtureadmin.KickOffLayout, text, e.Location)
	require.NoError(e.t, err)
	return instant
}

// RunAdmin runs `wfsquad admin` with args and returns what it printed.
func (e *Environment) RunAdmin(args ...string) (string, error) {
	command := admincli.NewCommand(func(context.Context) (admincli.Services, io.Closer, error) {
		return e.Admin, io.NopCloser(nil), nil
	})
	var output strings.Builder
	command.SetArgs(args)
	command.SetOut(&output)
	command.SilenceErrors, command.SilenceUsage = true, true
	err := command.ExecuteContext(e.t.Context())
	return output.String(), err
}

// MustRunAdmin is RunAdmin that fails the test on an error.
func (e *Environment) MustRunAdmin(args ...string) string {
	e.t.Helper()
	output, err := e.RunAdmin(args...)
	require.NoError(e.t, err)
	return output
}

// CountRows returns the number of rows in table.
func (e *Environment) CountRows(table string) int {
	var rowCount int64
	require.NoError(e.t, e.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// RequireErrorCode fails the test unless err is an apperror.Error with expectedCode.
func RequireErrorCode(t testing.TB, expectedCode string, err error) {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, expectedCode, refusal.Code, refusal.Message)
}

// GetErrorCode returns the code of a refusal, the text of any other error, and "" for nil.
func GetErrorCode(err error) string {
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return refusal.Code
	}
	if err != nil {
		return err.Error()
	}
	return ""
}
