package availability

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/squad"
)

// Member is a squad member's Participation, with the phone number of whoever answers for them.
type Member struct {
	Participation
	Phone string
}

type membersKey struct {
	squadID   uuid.UUID
	fixtureID uuid.UUID
}

const membersSQL = `
	SELECT roster.*, answer, selected, (SELECT phone FROM users WHERE id = account_user_id)
	FROM roster_entries roster
	LEFT JOIN availabilities ON fixture_id = ? AND availabilities.person_id = roster.person_id
	WHERE squad_id = ?
	ORDER BY roster.person_id`

// listMembers returns the members at squadRevision or later. The result is shared, and must not be modified.
func (s *Service) listMembers(ctx context.Context, key membersKey, squadRevision int64) ([]Member, error) {
	if members, isCached := s.members.Load(key, squadRevision); isCached {
		return members, nil
	}
	members, err := database.FindRows[Member](s.DB.WithContext(ctx).Raw(membersSQL, key.fixtureID, key.squadID))
	if err != nil {
		return nil, err
	}
	s.members.Store(key, squadRevision, members)
	return members, nil
}

func toRoster(members []Member) []model.RosterEntry {
	roster := make([]model.RosterEntry, len(members))
	for index, member := range members {
		roster[index] = member.RosterEntry
	}
	return roster
}

// redactMembers returns a copy of members, by name, with only what the viewer may see.
func redactMembers(members []Member, viewerID uuid.UUID, access squad.Access) []Member {
	redacted := slices.Clone(members)
	for index, member := range redacted {
		if !access.IsConvenor {
			redacted[index].Phone = ""
		}
		if !access.IsMember && member.PersonKind == model.PersonChild && member.AccountUserID != viewerID {
			redacted[index].PersonName = squad.JuniorPlayerLabel
		}
	}
	// Sorting follows redaction, so the order reveals nothing about a hidden name.
	slices.SortStableFunc(redacted, func(a, b Member) int {
		return strings.Compare(strings.ToLower(a.PersonName), strings.ToLower(b.PersonName))
	})
	return redacted
}
