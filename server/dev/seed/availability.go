package seed

import (
	"context"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// answerCycle is the answers of a squad's members in order. An empty one is no reply.
var answerCycle = []model.Answer{
	model.AnswerMaybe, model.AnswerYes, model.AnswerYes, model.AnswerNo, model.AnswerYes,
	"", "", model.AnswerYes, "", model.AnswerYes,
}

// answerNextGames answers the next game of each of the home club's squads. The player login has not replied.
func (s *seeder) answerNextGames(ctx context.Context) error {
	for _, seedGrade := range grades {
		homeSquad, err := s.findSquad(seedGrade, homeClubIndex)
		if err != nil {
			return err
		}
		if err := s.answerNextGame(ctx, homeSquad.ID); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) answerNextGame(ctx context.Context, squadID uuid.UUID) error {
	fixtures, err := database.FindRows[model.Fixture](s.DB.
		Where("? IN (home_squad_id, away_squad_id) AND status = ? AND starts_at > ?", squadID, model.FixtureScheduled, s.now).
		Order("starts_at"))
	if err != nil {
		return err
	}
	roster, err := database.FindRows[model.RosterEntry](s.DB.Where("squad_id = ?", squadID).Order("person_name"))
	if err != nil {
		return err
	}
	for index, entry := range roster {
		answer := answerCycle[index%len(answerCycle)]
		if answer == "" || entry.PersonID == s.userIDs[s.logins.Player.Email] {
			continue
		}
		input := availability.AnswerInput{FixtureID: fixtures[0].ID, Person: entry.GetPerson(), Answer: answer}
		if _, err := s.Availability.SetAnswer(ctx, entry.AccountUserID, input); err != nil {
			return err
		}
	}
	return nil
}

// pickNextSquad has the convenor login pick everyone who has said yes.
func (s *seeder) pickNextSquad(ctx context.Context) error {
	homeSquad, err := s.findSquad(mainGrade, homeClubIndex)
	if err != nil {
		return err
	}
	convenorID := s.userIDs[s.logins.Convenor.Email]
	next, err := s.Availability.GetSquadAvailability(ctx, convenorID, homeSquad.ID, uuid.Nil)
	if err != nil {
		return err
	}
	for _, member := range next.Members {
		if member.Answer == nil || *member.Answer != model.AnswerYes {
			continue
		}
		input := availability.SelectionInput{FixtureID: next.Fixture.ID, SquadID: homeSquad.ID, Person: member.GetPerson(), Selected: true}
		if _, err := s.Availability.SetSelection(ctx, convenorID, input); err != nil {
			return err
		}
	}
	return nil
}
