package fixturecsv

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"

	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

var (
	roundPattern   = regexp.MustCompile(`(?i)^(?:round|rnd|rd|r|week|wk|matchday)?[ .#]*(\d{1,3})(?:[.,]0+)?$`)
	finalsPattern  = regexp.MustCompile(`(?i)final|play[ -]?off|^(semis?|[qspg]f ?\d?)$`)
	goalsPattern   = regexp.MustCompile(`^(\d{1,2})(?:[.,]0{1,2})?$`)
	scorePattern   = regexp.MustCompile(`^(\d{1,2}) ?[-–—−:] ?(\d{1,2})$`)
	noScorePattern = regexp.MustCompile(`(?i)^([-–— :]+|vs?\.?|n/?a)$`)
)

var statusSynonyms = map[model.FixtureStatus][]string{
	model.FixtureScheduled: {"scheduled", "upcoming", "pending", "confirmed", "notstarted"},
	model.FixtureLive:      {"live", "inprogress"},
	model.FixtureFinal:     {"final", "played", "complete", "completed", "finished", "fulltime", "ft", "forfeit"},
	model.FixturePostponed: {"postponed", "ppd", "pp"},
	model.FixtureCancelled: {"cancelled", "canceled", "abandoned"},
}

// Round is a regular round's Number or a finals round's FinalsName. The other field is zero.
type Round struct {
	Number     int
	FinalsName string
}

// GetRound returns the round of a stored fixture.
func GetRound(fixture model.Fixture) Round {
	if fixture.FinalsName != "" {
		return Round{FinalsName: fixture.FinalsName}
	}
	return Round{Number: fixture.Round}
}

func (r Round) String() string {
	if r.FinalsName != "" {
		return r.FinalsName
	}
	return strconv.Itoa(r.Number)
}

// ParseRound parses "3", "Round 3" or the name of a final.
func ParseRound(text string) (Round, error) {
	if match := roundPattern.FindStringSubmatch(text); match != nil {
		return Round{Number: parseDigits(match[1])}, nil
	}
	if !finalsPattern.MatchString(text) {
		return Round{}, errors.New(`expected a round such as "3", "Round 3" or "Semi Final"`)
	}
	finalsName, err := validation.ParseName("the round", text)
	return Round{FinalsName: finalsName}, err
}

// Score is the goals of both squads.
type Score struct {
	Home int
	Away int
}

// GetScore returns the score of a stored fixture, or nil.
func GetScore(fixture model.Fixture) *Score {
	if fixture.HomeScore == nil || fixture.AwayScore == nil {
		return nil
	}
	return &Score{Home: *fixture.HomeScore, Away: *fixture.AwayScore}
}

// String returns "2-1", or an empty string for a nil Score.
func (s *Score) String() string {
	if s == nil {
		return ""
	}
	return fmt.Sprintf("%d-%d", s.Home, s.Away)
}

// ParseScore parses "2-1", with the home goals first.
func ParseScore(text string) (Score, error) {
	match := scorePattern.FindStringSubmatch(text)
	if match == nil {
		return Score{}, errors.New(`expected a score such as "2 - 1"`)
	}
	return Score{Home: parseDigits(match[1]), Away: parseDigits(match[2])}, nil
}

// ParseStatus parses a fixture status or a usual synonym of one.
func ParseStatus(text string) (model.FixtureStatus, error) {
	keyword := toKeyword(text)
	for status, synonyms := range statusSynonyms {
		if slices.Contains(synonyms, keyword) {
			return status, nil
		}
	}
	return "", errors.New("expected scheduled, final, postponed or cancelled")
}

// result is a result cell, which holds a score, a status or a placeholder.
type result struct {
	score  *Score
	status model.FixtureStatus
}

func parseResult(text string) (result, error) {
	if noScorePattern.MatchString(text) {
		return result{}, nil
	}
	if status, err := ParseStatus(text); err == nil {
		return result{status: status}, nil
	}
	score, err := ParseScore(text)
	if err != nil {
		return result{}, fmt.Errorf("%w; if the spreadsheet made it a date, format the column as text", err)
	}
	return result{score: &score}, nil
}

// parseGoalCount returns nil for a placeholder such as "-".
func parseGoalCount(text string) (*int, error) {
	if match := goalsPattern.FindStringSubmatch(text); match != nil {
		return new(parseDigits(match[1])), nil
	}
	if noScorePattern.MatchString(text) {
		return nil, nil
	}
	return nil, errors.New("expected a whole number of goals from 0 to 99")
}

// parseDigits converts a `\d*` capture group. An empty group is 0.
func parseDigits(digits string) int {
	number, err := strconv.Atoi(digits)
	if err != nil {
		return 0
	}
	return number
}
