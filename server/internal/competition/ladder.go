package competition

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"walkingfootballsquad.org/server/internal/database"
)

const (
	pointsPerWin  = 3
	pointsPerDraw = 1
)

// LadderRow is one squad's record in the final fixtures of a grade's regular rounds.
type LadderRow struct {
	Position       int
	SquadID        uuid.UUID
	SquadName      string
	Played         int
	Won            int
	Drawn          int
	Lost           int
	GoalsFor       int
	GoalsAgainst   int
	GoalDifference int
	Points         int
}

const squadRecordsSQL = `
	WITH results AS (
		SELECT side.* FROM fixtures, LATERAL (
			VALUES (home_squad_id, home_score, away_score), (away_squad_id, away_score, home_score)
		) AS side (squad_id, scored, conceded)
		WHERE grade_id = @gradeID AND status = 'final' AND finals_name = ''
	)
	SELECT squads.id AS squad_id, squads.name AS squad_name, count(scored) AS played,
		count(*) FILTER (WHERE scored > conceded) AS won,
		count(*) FILTER (WHERE scored = conceded) AS drawn,
		count(*) FILTER (WHERE scored < conceded) AS lost,
		coalesce(sum(scored), 0) AS goals_for, coalesce(sum(conceded), 0) AS goals_against
	FROM squads LEFT JOIN results ON results.squad_id = squads.id
	WHERE squads.grade_id = @gradeID
	GROUP BY squads.id`

// GetLadder returns every squad of a grade by points, goal difference, goals for and name.
func (s *Service) GetLadder(ctx context.Context, gradeID uuid.UUID) ([]LadderRow, error) {
	db := s.DB.WithContext(ctx)
	rows, err := database.FindRows[LadderRow](db.Raw(squadRecordsSQL, map[string]any{"gradeID": gradeID}))
	if err == nil && len(rows) == 0 {
		_, err = GetGrade(db, gradeID)
	}
	if err != nil {
		return nil, err
	}
	rankLadderRows(rows)
	return rows, nil
}

func rankLadderRows(rows []LadderRow) {
	for index, row := range rows {
		rows[index].GoalDifference = row.GoalsFor - row.GoalsAgainst
		rows[index].Points = row.Won*pointsPerWin + row.Drawn*pointsPerDraw
	}
	// Names are compared here because the database's collation depends on its host.
	collator := collate.New(language.English)
	slices.SortFunc(rows, func(a, b LadderRow) int {
		if order := cmp.Or(b.Points-a.Points, b.GoalDifference-a.GoalDifference, b.GoalsFor-a.GoalsFor); order != 0 {
			return order
		}
		return collator.CompareString(a.SquadName, b.SquadName)
	})
	for index := range rows {
		rows[index].Position = index + 1
	}
}
