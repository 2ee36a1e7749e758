package fixtureadmin

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/model"
)

// fixtureKey identifies a fixture within a grade. Only a cancelled fixture and its replay share one.
type fixtureKey struct {
	round       string
	homeSquadID uuid.UUID
	awaySquadID uuid.UUID
}

func newFixtureKey(round fixturecsv.Round, homeSquadID, awaySquadID uuid.UUID) fixtureKey {
	return fixtureKey{round: strings.ToLower(round.String()), homeSquadID: homeSquadID, awaySquadID: awaySquadID}
}

// rowMatch is a row with its stored fixture, which is nil when the row adds one.
type rowMatch struct {
	row    fixturecsv.Row
	key    fixtureKey
	stored *model.Fixture
}

// matchRows pairs each row with at most one stored fixture, and each stored fixture with at most one row.
func (f *fileImport) matchRows(matches []rowMatch, storedFixtures []model.Fixture) []rowMatch {
	matches = f.removeRepeatedRows(matches)
	unmatched := map[fixtureKey][]*model.Fixture{}
	for index, fixture := range storedFixtures {
		key := newFixtureKey(fixturecsv.GetRound(fixture), fixture.HomeSquadID, fixture.AwaySquadID)
		unmatched[key] = append(unmatched[key], &storedFixtures[index])
	}
	// The first pass keeps a cancelled fixture apart from its replay. The second allows a status change.
	for _, requiresSameCancellation := range []bool{true, false} {
		for index, match := range matches {
			isCancelled := match.row.Status == model.FixtureCancelled
			candidates := unmatched[match.key]
			candidateIndex := slices.IndexFunc(candidates, func(fixture *model.Fixture) bool {
				return !requiresSameCancellation || isCancelled == (fixture.Status == model.FixtureCancelled)
			})
			if match.stored == nil && candidateIndex >= 0 {
				matches[index].stored = candidates[candidateIndex]
				unmatched[match.key] = slices.Delete(candidates, candidateIndex, candidateIndex+1)
			}
		}
	}
	for _, match := range matches {
		if match.stored == nil {
			f.reportRepeatedPairing(match, unmatched)
		}
	}
	return matches
}

func (f *fileImport) removeRepeatedRows(matches []rowMatch) []rowMatch {
	firstLines := map[fixtureKey]int{}
	var distinct []rowMatch
	for _, match := range matches {
		if match.row.Status != model.FixtureCancelled {
			if firstLine, isRepeat := firstLines[match.key]; isRepeat {
				f.addRowError(match.row, fixturecsv.ColumnHome, match.row.Home,
					fmt.Sprintf("line %d has the same round, home and away", firstLine))
				continue
			}
			firstLines[match.key] = match.row.Line
		}
		distinct = append(distinct, match)
	}
	return distinct
}

// reportRepeatedPairing flags a new row that is probably a stored fixture with an edited round or swapped sides.
func (f *fileImport) reportRepeatedPairing(match rowMatch, unmatched map[fixtureKey][]*model.Fixture) {
	swappedKey := newFixtureKey(match.row.Round, match.key.awaySquadID, match.key.homeSquadID)
	for key, fixtures := range unmatched {
		isSamePairing := key.homeSquadID == match.key.homeSquadID && key.awaySquadID == match.key.awaySquadID
		if len(fixtures) > 0 && (isSamePairing || key == swappedKey) {
			f.addDifference(match.row, "adds a fixture, while these squads' stored fixture in round %s is not in the file",
				fixturecsv.GetRound(*fixtures[0]))
		}
	}
}
