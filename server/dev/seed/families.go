package seed

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/squad"
)

var childNames = strings.Fields("Ella Noah Mia Leo Zara Finn Isla Omar")

// createChildren gives half of the adults in each family squad a child, and two logins one each.
func (s *seeder) createChildren(ctx context.Context) error {
	for clubIndex := range clubs {
		familySquad, err := s.findSquad(familyGrade, clubIndex)
		if err != nil {
			return err
		}
		adults, err := s.Squads.ListRoster(ctx, competition.SquadSelector{Name: familySquad.Name})
		if err != nil {
			return err
		}
		namesByParent := map[login]string{}
		for index, adult := range adults[:len(adults)/2] {
			namesByParent[login{Name: adult.PersonName, Email: adult.Email}] = childNames[(clubIndex+index)%len(childNames)]
		}
		if clubIndex == homeClubIndex {
			namesByParent[s.logins.Convenor], namesByParent[s.logins.Parent] = "Ruby", "Arjun"
		}
		for parent, givenName := range namesByParent {
			_, familyName, _ := strings.Cut(parent.Name, " ")
			input := squad.ChildInput{Name: givenName + " " + familyName, BirthYear: s.now.Year() - 13, SquadIDs: []uuid.UUID{familySquad.ID}}
			if _, err := s.Squads.CreateChild(ctx, s.userIDs[parent.Email], input); err != nil {
				return err
			}
		}
	}
	return nil
}
