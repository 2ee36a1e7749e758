package availability

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/squad"
)

// SquadAvailability is a squad's members with their answers for Fixture.
type SquadAvailability struct {
	SquadDetails
	// Fixture is nil when the squad has no scheduled fixture.
	Fixture          *competition.SquadFixture
	UpcomingFixtures []competition.SquadFixture
	Members          []Member
	// LastReminderAt is set for a convenor only.
	LastReminderAt *time.Time
}

// SquadDetails is read with the members, which saves a query.
type SquadDetails struct {
	SquadName      string
	PlayersPerSide int
}

// Member is a squad member as one viewer may see them.
type Member struct {
	model.RosterEntry
	SquadDetails
	Phone    string
	Answer   *model.Answer
	Selected bool
}

// GetSquadAvailability returns a squad's answers for fixtureID, or for its next game when fixtureID is nil.
func (s *Service) GetSquadAvailability(ctx context.Context, userID, squadID uuid.UUID, fixtureID *uuid.UUID) (SquadAvailability, error) {
	db := s.DB.WithContext(ctx)
	upcomingFixtures, err := competition.ListScheduledFixtures(db, squadID, s.Now())
	if err != nil {
		return SquadAvailability{}, err
	}
	result := SquadAvailability{UpcomingFixtures: upcomingFixtures}
	if fixtureID != nil {
		fixture, err := competition.GetSquadFixture(db, squadID, *fixtureID)
		if err != nil {
			return SquadAvailability{}, err
		}
		result.Fixture = &fixture
	} else if len(upcomingFixtures) > 0 {
		result.Fixture = &upcomingFixtures[0]
		fixtureID = &result.Fixture.ID
	}
	if result.Members, err = listMembers(db, squadID, fixtureID); err != nil {
		return SquadAvailability{}, err
	}
	roster := make([]model.RosterEntry, len(result.Members))
	for index, member := range result.Members {
		roster[index] = member.RosterEntry
	}
	access, err := squad.RequireAccessInRoster(db, userID, roster)
	if err != nil {
		return SquadAvailability{}, err
	}
	result.SquadDetails = result.Members[0].SquadDetails
	if access.IsConvenor {
		if result.LastReminderAt, err = getLastReminderTime(db, squadID, fixtureID); err != nil {
			return SquadAvailability{}, err
		}
	}
	redactMembers(result.Members, userID, access)
	// Sorting follows redaction, so the order reveals nothing about a hidden name.
	slices.SortStableFunc(result.Members, func(a, b Member) int {
		return strings.Compare(strings.ToLower(a.PersonName), strings.ToLower(b.PersonName))
	})
	return result, nil
}

func listMembers(tx *gorm.DB, squadID uuid.UUID, fixtureID *uuid.UUID) ([]Member, error) {
	return database.FindRows[Member](tx.Raw(`
		SELECT roster.*, answer, selected, (SELECT phone FROM users WHERE id = account_user_id),
			(SELECT name FROM squads WHERE id = @squadID) AS squad_name,
			(SELECT players_per_side FROM grades JOIN squads ON grade_id = grades.id WHERE squads.id = @squadID)
		FROM roster_entries roster
		LEFT JOIN availabilities ON fixture_id = @fixtureID AND availabilities.person_id = roster.person_id
		WHERE squad_id = @squadID
		ORDER BY roster.person_id`, map[string]any{"fixtureID": fixtureID, "squadID": squadID}))
}

func redactMembers(members []Member, viewerID uuid.UUID, access squad.Access) {
	for index, member := range members {
		if !access.IsConvenor {
			members[index].Phone = ""
		}
		if !access.IsMember && member.PersonKind == model.PersonChild && member.AccountUserID != viewerID {
			members[index].PersonName = squad.JuniorPlayerLabel
		}
	}
}
