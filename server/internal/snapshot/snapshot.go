// Package snapshot selects the fixtures that the home screen widget shows.
package snapshot

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/database"
)

// maxEntryCount is how many games the widget can advance through while offline.
const maxEntryCount = 10

// Service builds snapshots.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Entry is one fixture on the widget. For a refereed match, Opponent names both squads.
type Entry struct {
	FixtureID  uuid.UUID
	StartsAt   time.Time
	Venue      string
	Opponent   string
	IsRefereed bool
}

// Snapshot is the upcoming fixtures of a user and their children, soonest first.
type Snapshot struct {
	Games           []Entry
	RefereedMatches []Entry
	SavedAt         time.Time
}

const entriesSQL = `(
	SELECT DISTINCT ON (starts_at, id) id AS fixture_id, starts_at, venue, false AS is_refereed,
		(SELECT name FROM squads WHERE id = CASE WHEN squad_id = home_squad_id THEN away_squad_id ELSE home_squad_id END) AS opponent
	FROM roster_entries JOIN fixtures ON squad_id IN (home_squad_id, away_squad_id)
	WHERE account_user_id = @userID AND starts_at > @since AND status IN ('scheduled', 'live')
	ORDER BY starts_at, id, person_kind DESC LIMIT @limit
) UNION ALL (
	SELECT id, starts_at, venue, true,
		(SELECT name FROM squads WHERE id = home_squad_id) || ' v ' || (SELECT name FROM squads WHERE id = away_squad_id)
	FROM fixtures
	WHERE referee_user_id = @userID AND starts_at > @since AND status IN ('scheduled', 'live')
	ORDER BY starts_at, id LIMIT @limit
) ORDER BY starts_at, fixture_id`

// GetSnapshot returns a user's snapshot. It omits final, postponed and cancelled fixtures.
func (s *Service) GetSnapshot(ctx context.Context, userID uuid.UUID) (Snapshot, error) {
	result := Snapshot{SavedAt: s.Now()}
	entries, err := database.FindRows[Entry](s.DB.WithContext(ctx).Raw(entriesSQL, map[string]any{
		"userID": userID, "since": result.SavedAt.Add(-availability.UpcomingGracePeriod), "limit": maxEntryCount,
	}))
	for _, entry := range entries {
		if entry.IsRefereed {
			result.RefereedMatches = append(result.RefereedMatches, entry)
		} else {
			result.Games = append(result.Games, entry)
		}
	}
	return result, err
}
