// Package seed fills a development database through the feature packages, with dates relative to now.
package seed

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math/rand/v2"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/admincli"
	"walkingfootballsquad.org/server/internal/app"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/httpapi"
	"walkingfootballsquad.org/server/internal/mail"
)

// login is one entry of the accounts file.
type login struct {
	Name     string `json:"name"`
	Email    string `json:"email"`
	Password string `json:"password"`
}

// logins is the accounts file: one login for each role.
type logins struct {
	Player     login `json:"player"`
	Convenor   login `json:"convenor"`
	Parent     login `json:"parent"`
	Referee    login `json:"referee"`
	Pending    login `json:"pending"`
	Unassigned login `json:"unassigned"`
}

type seeder struct {
	*httpapi.Handlers
	admin  admincli.Services
	logins logins
	random *rand.Rand
	now    time.Time
	// clockOffset moves the services' clock from now, to write records in the past.
	clockOffset time.Duration
	lastEmail   mail.Message
	userIDs     map[string]uuid.UUID
	nameCount   int
}

// FillEmptyDatabase seeds the database in one transaction, unless it has a club.
func FillEmptyDatabase(ctx context.Context, dependencies app.Dependencies, accountsFile string) (err error) {
	location := dependencies.Config.TimeZone.Location
	s := &seeder{
		random:  rand.New(rand.NewPCG(3, 4)),
		now:     dependencies.Now().In(location).Truncate(time.Minute),
		userIDs: map[string]uuid.UUID{},
	}
	content, err := os.ReadFile(accountsFile)
	if err != nil {
		return fmt.Errorf("read --accounts-file: %w", err)
	}
	if err := json.Unmarshal(content, &s.logins); err != nil {
		return fmt.Errorf("parse %s: %w", accountsFile, err)
	}
	pool, err := database.Open(ctx, dependencies.Config.DatabaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, pool.Close()) }()

	dependencies.Mailer = s
	dependencies.Now = func() time.Time { return s.now.Add(s.clockOffset) }
	return pool.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		s.Handlers = app.NewHandlers(tx, dependencies)
		s.admin = app.NewAdminServices(tx, dependencies.Now, location)
		return s.runSteps(ctx)
	})
}

func (s *seeder) runSteps(ctx context.Context) error {
	clubs, err := s.Competition.ListClubs(ctx)
	if err != nil || len(clubs) > 0 {
		return err
	}
	steps := []func(context.Context) error{
		s.createLogins, s.importSeason, s.createRosters, s.createChildren,
		s.answerNextGames, s.pickNextSquad, s.uploadMatchLogs, s.postMessages, s.discardNotifications,
	}
	for _, runStep := range steps {
		if err := runStep(ctx); err != nil {
			return fmt.Errorf("seed database: %w", err)
		}
	}
	return nil
}

// Send implements mail.Sender, so that the seeder can read sign-in codes.
func (s *seeder) Send(_ context.Context, message mail.Message) error {
	s.lastEmail = message
	return nil
}

// discardNotifications keeps the seed's own history from being sent when the server starts.
func (s *seeder) discardNotifications(ctx context.Context) error {
	return database.WrapError("delete outbox entries", s.DB.WithContext(ctx).Exec("DELETE FROM outbox_entries"))
}
