// Package app wires the server. The production and dev entry points differ only in their Dependencies.
package app

import (
	"context"
	"io"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/admincli"
	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/calendar"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/config"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/deletion"
	"walkingfootballsquad.org/server/internal/fixtureadmin"
	"walkingfootballsquad.org/server/internal/httpapi"
	"walkingfootballsquad.org/server/internal/mail"
	"walkingfootballsquad.org/server/internal/notification"
	"walkingfootballsquad.org/server/internal/realtime"
	"walkingfootballsquad.org/server/internal/referee"
	"walkingfootballsquad.org/server/internal/snapshot"
	"walkingfootballsquad.org/server/internal/squad"
	"walkingfootballsquad.org/server/internal/thread"
)

// Dependencies is what an entry point passes to the server.
type Dependencies struct {
	Config        config.Server
	Logger        *slog.Logger
	Now           func() time.Time
	Mailer        mail.Sender
	NewPushSender func(*gorm.DB) notification.PushSender
	Middleware    []gin.HandlerFunc
}

// NewHandlers creates the feature services behind the HTTP API.
func NewHandlers(db *gorm.DB, dependencies Dependencies) *httpapi.Handlers {
	now, location := dependencies.Now, dependencies.Config.TimeZone.Location
	fixtures := &competition.FixtureCache{DB: db}
	return &httpapi.Handlers{
		DB:       db,
		Location: location,
		Logger:   dependencies.Logger,
		Hub:      realtime.NewHub(dependencies.Logger),
		Accounts: &account.Service{
			DB:                 db,
			Now:                now,
			Mailer:             dependencies.Mailer,
			Secret:             []byte(dependencies.Config.JWTSecret),
			OnCredentialsReset: squad.DeletePendingMembership,
		},
		Competition:   &competition.Service{DB: db},
		Squads:        &squad.Service{DB: db, Now: now},
		Availability:  &availability.Service{DB: db, Now: now, Location: location, Fixtures: fixtures},
		Deletions:     &deletion.Service{DB: db, Now: now},
		Referee:       &referee.Service{DB: db, Now: now, Location: location},
		Threads:       &thread.Service{DB: db, Now: now},
		Notifications: &notification.Service{DB: db},
		Snapshots:     &snapshot.Service{DB: db, Now: now},
		Calendars:     &calendar.Service{DB: db, Fixtures: fixtures},
	}
}

// NewAdminServices creates the feature services behind the admin commands.
func NewAdminServices(db *gorm.DB, now func() time.Time, location *time.Location) admincli.Services {
	return admincli.Services{
		Location:    location,
		Competition: &competition.Service{DB: db},
		Deletions:   &deletion.Service{DB: db, Now: now},
		Fixtures:    &fixtureadmin.Service{DB: db, Now: now, Location: location},
		Squads:      &squad.Service{DB: db, Now: now},
	}
}

// ConnectAdmin is the admincli.Connector that reads its settings from the environment.
func ConnectAdmin(ctx context.Context) (admincli.Services, io.Closer, error) {
	settings, err := config.Load[config.Admin]()
	if err != nil {
		return admincli.Services{}, nil, err
	}
	pool, err := database.OpenMigrated(ctx, settings.DatabaseURL)
	if err != nil {
		return admincli.Services{}, nil, err
	}
	return NewAdminServices(pool.DB, time.Now, settings.TimeZone.Location), pool, nil
}
