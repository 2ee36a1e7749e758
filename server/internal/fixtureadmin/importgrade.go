package fixtureadmin

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/model"
)

// planGrade creates the grade and squads of rows if they are new, and plans each row's fixture.
func (f *fileImport) planGrade(rows []fixturecsv.Row) error {
	grade, err := competition.FindOrCreateGrade(f.tx, rows[0].Grade, f.options.Season)
	if err != nil {
		return err
	}
	storedFixtures, err := competition.LockGradeFixtures(f.tx, grade.ID)
	if err != nil {
		return err
	}
	squadIDs, err := f.loadSquadIDs(grade.ID)
	if err != nil {
		return err
	}
	isFirstImport := len(storedFixtures) == 0
	if !f.hasRoundColumn {
		if !isFirstImport {
			return apperror.NewInvalid("grade %q already has fixtures, so the file needs a round column", grade.Name)
		}
		numberRoundsByWeek(rows)
	}
	report := GradeReport{Name: grade.Name}
	if isFirstImport {
		if report.NewSquadCount, err = f.createSquads(grade.ID, rows, squadIDs); err != nil {
			return err
		}
	}
	for _, match := range f.matchRows(f.resolveSquads(grade, rows, squadIDs), storedFixtures) {
		planned, err := f.planFixture(grade.ID, match)
		if err != nil {
			return err
		}
		f.recordChange(fixtureChange{before: match.stored, after: planned}, match.row, &report)
		report.includeKickOff(planned.StartsAt)
	}
	f.report.Grades = append(f.report.Grades, report)
	return nil
}

func (r *GradeReport) includeKickOff(startsAt time.Time) {
	if r.FirstKickOff.IsZero() || startsAt.Before(r.FirstKickOff) {
		r.FirstKickOff = startsAt
	}
	if startsAt.After(r.LastKickOff) {
		r.LastKickOff = startsAt
	}
}

// toNameKey ignores case and the typographic apostrophe that a spreadsheet substitutes.
func toNameKey(name string) string {
	return strings.ToLower(strings.ReplaceAll(name, "’", "'"))
}

// loadSquadIDs returns the IDs of a grade's squads by name key.
func (f *fileImport) loadSquadIDs(gradeID uuid.UUID) (map[string]uuid.UUID, error) {
	squads, err := database.FindRows[model.Squad](f.tx.Where("grade_id = ?", gradeID))
	squadIDs := map[string]uuid.UUID{}
	for _, squad := range squads {
		squadIDs[toNameKey(squad.Name)] = squad.ID
	}
	return squadIDs, err
}

// createSquads adds each squad that squadIDs lacks, with its club, and returns their count.
func (f *fileImport) createSquads(gradeID uuid.UUID, rows []fixturecsv.Row, squadIDs map[string]uuid.UUID) (int, error) {
	var squadNames []string
	clubNames := map[string]string{}
	for _, row := range rows {
		squadNames = append(squadNames, row.Home, row.Away)
		homeKey, awayKey := toNameKey(row.Home), toNameKey(row.Away)
		clubNames[homeKey] = cmp.Or(clubNames[homeKey], row.HomeClub)
		clubNames[awayKey] = cmp.Or(clubNames[awayKey], row.AwayClub)
	}
	storedCount := len(squadIDs)
	for _, name := range squadNames {
		key := toNameKey(name)
		if _, exists := squadIDs[key]; exists {
			continue
		}
		club, err := competition.FindOrCreateClub(f.tx, cmp.Or(clubNames[key], name))
		if err != nil {
			return 0, err
		}
		squad, err := competition.InsertSquad(f.tx, gradeID, club.ID, name)
		if err != nil {
			return 0, err
		}
		squadIDs[key] = squad.ID
	}
	return len(squadIDs) - storedCount, nil
}

// resolveSquads returns the rows whose squads both exist, and records an error for each unknown name.
func (f *fileImport) resolveSquads(grade model.Grade, rows []fixturecsv.Row, squadIDs map[string]uuid.UUID) []rowMatch {
	reason := fmt.Sprintf("grade %q has no such squad; correct the name or run `squads create`", grade.Name)
	var matches []rowMatch
	for _, row := range rows {
		homeID, hasHome := squadIDs[toNameKey(row.Home)]
		if !hasHome {
			f.addRowError(row, fixturecsv.ColumnHome, row.Home, reason)
		}
		awayID, hasAway := squadIDs[toNameKey(row.Away)]
		if !hasAway {
			f.addRowError(row, fixturecsv.ColumnAway, row.Away, reason)
		}
		if hasHome && hasAway {
			matches = append(matches, rowMatch{row: row, key: newFixtureKey(row.Round, homeID, awayID)})
		}
	}
	return matches
}

// numberRoundsByWeek gives each Monday-to-Sunday week that has a fixture the next round number.
func numberRoundsByWeek(rows []fixturecsv.Row) {
	weekKeys := make([]int, len(rows))
	for index, row := range rows {
		year, week := row.Date.ISOWeek()
		weekKeys[index] = year*100 + week
	}
	distinctKeys := slices.Compact(slices.Sorted(slices.Values(weekKeys)))
	for index, weekKey := range weekKeys {
		rows[index].Round.Number = slices.Index(distinctKeys, weekKey) + 1
	}
}
