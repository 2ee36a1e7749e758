package availability

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/squad"
)

// SquadAvailability is a squad's members with their answers for Fixture.
type SquadAvailability struct {
	Squad competition.Squad
	// Fixture is nil when the squad has no scheduled fixture.
	Fixture          *competition.Fixture
	UpcomingFixtures []competition.Fixture
	Members          []Member
	// LastReminderAt is set for a convenor only.
	LastReminderAt *time.Time
}

// Member is a squad member as one viewer may see them.
type Member struct {
	model.RosterEntry
	Phone    string
	Answer   *model.Answer
	Selected bool
}

// GetSquadAvailability returns a squad's answers for fixtureID, or for its next game when fixtureID is nil.
func (s *Service) GetSquadAvailability(ctx context.Context, userID, squadID uuid.UUID, fixtureID *uuid.UUID) (SquadAvailability, error) {
	db := s.DB.WithContext(ctx)
	access, err := squad.RequireAccess(db, userID, squadID)
	if err != nil {
		return SquadAvailability{}, err
	}
	var result SquadAvailability
	if result.Squad, err = competition.GetSquad(db, squadID); err != nil {
		return SquadAvailability{}, err
	}
	if result.UpcomingFixtures, err = competition.ListScheduledFixtures(db, squadID, s.Now()); err != nil {
		return SquadAvailability{}, err
	}
	if fixtureID != nil {
		if result.Fixture, err = getSquadFixture(db, squadID, *fixtureID); err != nil {
			return SquadAvailability{}, err
		}
	} else if len(result.UpcomingFixtures) > 0 {
		result.Fixture = &result.UpcomingFixtures[0]
		fixtureID = &result.Fixture.ID
	}
	if result.Members, err = listMembers(db, squadID, fixtureID); err != nil {
		return SquadAvailability{}, err
	}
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

func getSquadFixture(tx *gorm.DB, squadID, fixtureID uuid.UUID) (*competition.Fixture, error) {
	fixture, err := competition.GetFixture(tx, fixtureID)
	if err != nil {
		return nil, err
	}
	if fixture.HomeSquadID != squadID && fixture.AwaySquadID != squadID {
		return nil, apperror.NewNotFound("squad %s does not play in fixture %s", squadID, fixtureID)
	}
	return &fixture, nil
}

func listMembers(tx *gorm.DB, squadID uuid.UUID, fixtureID *uuid.UUID) ([]Member, error) {
	return database.FindRows[Member](tx.Raw(`
		SELECT roster.*, users.phone, availabilities.answer, availabilities.selected
		FROM roster_entries roster
		JOIN users ON users.id = roster.account_user_id
		LEFT JOIN availabilities ON availabilities.fixture_id = ? AND availabilities.person_id = roster.person_id
		WHERE roster.squad_id = ?
		ORDER BY roster.person_id`, fixtureID, squadID))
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
