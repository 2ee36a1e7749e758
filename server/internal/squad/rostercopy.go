package squad

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
)

// RosterCopy is the outcome of CopyRosters for one squad. Source is nil when no one squad matched.
type RosterCopy struct {
	Target      competition.Squad
	Source      *competition.Squad
	CopiedCount int64
}

// CopyRosters adds, to each squad that filter matches, the members of its club's squad of the same
// name in the previous season.
func (s *Service) CopyRosters(ctx context.Context, filter competition.GradeFilter) ([]RosterCopy, error) {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) ([]RosterCopy, error) {
		targets, err := competition.ListSquads(tx, filter)
		if err != nil {
			return nil, err
		}
		sources, err := competition.ListSquads(tx, competition.GradeFilter{Season: filter.Season - 1})
		if err != nil {
			return nil, err
		}
		if len(targets) == 0 || len(sources) == 0 {
			return nil, apperror.NewNotFound("season %d has %d selected squads and season %d has %d; both need squads",
				filter.Season, len(targets), filter.Season-1, len(sources))
		}
		var copies []RosterCopy
		for _, target := range targets {
			outcome := RosterCopy{Target: target, Source: findSourceSquad(sources, target)}
			if outcome.Source != nil {
				result := tx.Exec(`
					INSERT INTO squad_members (squad_id, user_id, child_id, is_convenor)
					SELECT ?, user_id, child_id, is_convenor FROM squad_members WHERE squad_id = ?
					ON CONFLICT DO NOTHING`, target.ID, outcome.Source.ID)
				if err := database.WrapError("copy squad members", result); err != nil {
					return nil, err
				}
				outcome.CopiedCount = result.RowsAffected
			}
			copies = append(copies, outcome)
		}
		return copies, nil
	})
}

// findSourceSquad matches on club and name, and also on grade name when that leaves several.
func findSourceSquad(sources []competition.Squad, target competition.Squad) *competition.Squad {
	var matches []competition.Squad
	for _, source := range sources {
		if source.ClubID != target.ClubID || !strings.EqualFold(source.Name, target.Name) {
			continue
		}
		if strings.EqualFold(source.GradeName, target.GradeName) {
			return &source
		}
		matches = append(matches, source)
	}
	if len(matches) != 1 {
		return nil
	}
	return &matches[0]
}
