package availability

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/notification"
)

const (
	reminderLeadDays = 3
	// A reminder that is unsent at firstReminderHour is retried until lastReminderHour.
	firstReminderHour = 9
	lastReminderHour  = 20

	minManualReminderInterval = 12 * time.Hour
)

var errReminderTooSoon = apperror.New(apperror.KindConflict, "reminder_too_soon",
	"a reminder for this squad and fixture was sent in the last 12 hours")

// SendDueReminders reminds everyone who has not answered for a game in three days. It is safe to
// run at any time and on every instance: a person is reminded once per fixture and date.
func (s *Service) SendDueReminders(ctx context.Context) error {
	now := s.Now().In(s.Location)
	if now.Hour() < firstReminderHour || now.Hour() > lastReminderHour {
		return nil
	}
	dayStart := time.Date(now.Year(), now.Month(), now.Day()+reminderLeadDays, 0, 0, 0, 0, s.Location)
	fixtures, err := database.FindRows[competition.Fixture](competition.QueryFixtures(s.DB.WithContext(ctx)).
		Where("status = ? AND starts_at >= ? AND starts_at < ?", model.FixtureScheduled, dayStart, dayStart.AddDate(0, 0, 1)))
	if err != nil {
		return err
	}
	for _, fixture := range fixtures {
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.sendAutomaticReminders(tx, fixture) })
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) sendAutomaticReminders(tx *gorm.DB, fixture competition.Fixture) error {
	members, err := database.FindRows[model.RosterEntry](queryUnanswered(tx, fixture.ID, fixture.HomeSquadID, fixture.AwaySquadID).
		Where("NOT EXISTS (SELECT FROM notification_settings WHERE user_id = account_user_id AND NOT reminders_enabled)"))
	if err != nil {
		return err
	}
	outbox := notification.Outbox{Tx: tx, Now: s.Now()}
	for _, member := range members {
		isFirst, err := outbox.ClaimOnceKey(s.buildOnceKey("reminder", fixture.Fixture, member), member.AccountUserID)
		if err == nil && isFirst {
			err = s.queueReminder(outbox, fixture, member)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// RemindSquad reminds the members who have not answered, except those for whom the convenor answers.
func (s *Service) RemindSquad(ctx context.Context, userID, squadID, fixtureID uuid.UUID) error {
	now := s.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		fixture, err := s.lockConvenedFixture(tx, userID, squadID, fixtureID, nil)
		if err != nil {
			return err
		}
		result := tx.Exec(`
			INSERT INTO squad_reminders (fixture_id, squad_id, sent_at) VALUES (?, ?, ?)
			ON CONFLICT (fixture_id, squad_id) DO UPDATE SET sent_at = excluded.sent_at WHERE squad_reminders.sent_at <= ?`,
			fixtureID, squadID, now, now.Add(-minManualReminderInterval))
		if err := database.RequireAffectedRow("upsert squad reminder", result, errReminderTooSoon); err != nil {
			return err
		}
		members, err := database.FindRows[model.RosterEntry](queryUnanswered(tx, fixtureID, squadID).Where("account_user_id <> ?", userID))
		if err != nil {
			return err
		}
		for _, member := range members {
			if err := s.queueReminder(notification.Outbox{Tx: tx, Now: now}, fixture, member); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) queueReminder(outbox notification.Outbox, fixture competition.Fixture, member model.RosterEntry) error {
	title := "Can you play?"
	if member.PersonKind == model.PersonChild {
		title = "Can " + member.PersonName + " play?"
	}
	return outbox.AddPushAndEmail(model.Notification{
		Title:         title,
		Body:          fixture.Describe(s.Location) + ". Your convenor is waiting for an answer.",
		Link:          notification.BuildFixtureLink(fixture.ID),
		SubjectUserID: &member.AccountUserID,
	}, member.AccountUserID)
}

// queryUnanswered has a fixed order, so that concurrent instances claim keys without deadlock.
func queryUnanswered(tx *gorm.DB, fixtureID uuid.UUID, squadIDs ...uuid.UUID) *gorm.DB {
	return tx.Where("squad_id IN ?", squadIDs).Order("person_id").Where(`NOT EXISTS (
		SELECT FROM availabilities
		WHERE fixture_id = ? AND person_id = roster_entries.person_id AND answer IS NOT NULL)`, fixtureID)
}

func getLastReminderTime(tx *gorm.DB, squadID, fixtureID uuid.UUID) (*time.Time, error) {
	var reminder struct{ SentAt *time.Time }
	result := tx.Raw("SELECT sent_at FROM squad_reminders WHERE fixture_id = ? AND squad_id = ?", fixtureID, squadID).Find(&reminder)
	return reminder.SentAt, database.WrapError("select squad reminder", result)
}

// buildOnceKey includes the date, so that a fixture that moves to another day is announced again.
func (s *Service) buildOnceKey(kind string, fixture model.Fixture, member model.RosterEntry) string {
	return fmt.Sprintf("%s:%s:%s:%s", kind, fixture.ID, member.PersonID, fixture.StartsAt.In(s.Location).Format(time.DateOnly))
}
