package fixturecsv

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"
	"time"

	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

var byePattern = regexp.MustCompile(`(?i)^\W*bye(\W*$|\s*:)`)

// Row is one fixture of a file. A blank cell leaves its field zero.
type Row struct {
	Line  int
	Grade string
	Round Round
	KickOff
	Home         string
	Away         string
	HomeClub     string
	AwayClub     string
	Venue        string
	Address      string
	Score        *Score
	Status       model.FixtureStatus
	RefereeEmail string
}

// record is the cells of one row, and collects the errors found in them.
type record struct {
	header header
	cells  []string
	line   int
	errors RowErrors
}

func (r *record) getCell(column Column) string {
	if index, found := r.header.indexes[column]; found && index < len(r.cells) {
		return r.cells[index]
	}
	return ""
}

func (r *record) addError(column Column, reason string) {
	r.errors = append(r.errors, RowError{Line: r.line, Column: column, Value: r.getCell(column), Reason: reason})
}

func (r *record) isBye() bool {
	return byePattern.MatchString(r.getCell(ColumnHome)) || byePattern.MatchString(r.getCell(ColumnAway)) ||
		byePattern.MatchString(r.getCell(ColumnStatus))
}

// parseCell returns the zero Value for a blank cell, and records an error from parse.
func parseCell[Value any](r *record, column Column, parse func(string) (Value, error)) Value {
	var value Value
	if cell := r.getCell(column); cell != "" {
		var err error
		if value, err = parse(cell); err != nil {
			r.addError(column, err.Error())
		}
	}
	return value
}

func (r *record) parseText(column Column, maxLength int) string {
	return parseCell(r, column, func(cell string) (string, error) {
		return validation.ParseLine("the value", cell, maxLength)
	})
}

func (r *record) parseRow() Row {
	if headerLength := len(r.header.cells); len(r.cells) > headerLength && strings.Join(r.cells[headerLength:], "") != "" {
		r.addError("", fmt.Sprintf("the row has %d cells and the header has %d; quote any value that contains the separator",
			len(r.cells), headerLength))
		return Row{}
	}
	row := Row{
		Line:         r.line,
		Grade:        r.parseText(ColumnGrade, validation.MaxNameLength),
		Round:        parseCell(r, ColumnRound, ParseRound),
		KickOff:      r.parseKickOff(),
		Home:         r.parseText(ColumnHome, validation.MaxNameLength),
		Away:         r.parseText(ColumnAway, validation.MaxNameLength),
		HomeClub:     r.parseText(ColumnHomeClub, validation.MaxNameLength),
		AwayClub:     r.parseText(ColumnAwayClub, validation.MaxNameLength),
		Venue:        r.parseText(ColumnVenue, validation.MaxNameLength),
		Address:      r.parseText(ColumnAddress, validation.MaxAddressLength),
		RefereeEmail: parseCell(r, ColumnRefereeEmail, validation.ParseEmail),
	}
	row.Score, row.Status = r.parseOutcome()
	for _, column := range []Column{ColumnRound, ColumnHome, ColumnAway} {
		if r.header.hasColumn(column) && r.getCell(column) == "" {
			r.addError(column, "a value is required")
		}
	}
	if row.Home != "" && strings.EqualFold(row.Home, row.Away) {
		r.addError(ColumnAway, "home and away are the same squad")
	}
	return row
}

func (r *record) parseKickOff() KickOff {
	kickOff := parseCell(r, ColumnDate, ParseKickOff)
	timeOfDay := parseCell(r, ColumnTime, ParseTimeOfDay)
	if timeOfDay == nil {
		return kickOff
	}
	if kickOff.Time != nil && *kickOff.Time != *timeOfDay {
		r.addError(ColumnTime, fmt.Sprintf("the date cell has another time, %s %s",
			kickOff.Date.Format(time.DateOnly), kickOff.Time))
	}
	kickOff.Time = timeOfDay
	return kickOff
}

// parseOutcome combines the score, result and status cells. A score with no status is final.
func (r *record) parseOutcome() (*Score, model.FixtureStatus) {
	errorCount := len(r.errors)
	homeGoals, awayGoals := parseCell(r, ColumnHomeScore, parseGoalCount), parseCell(r, ColumnAwayScore, parseGoalCount)
	status := parseCell(r, ColumnStatus, ParseStatus)

	var score *Score
	switch {
	case len(r.errors) > errorCount:
	case homeGoals != nil && awayGoals != nil:
		score = &Score{Home: *homeGoals, Away: *awayGoals}
		// Beside score columns, a result cell can also hold a word such as "Home win".
		if resultScore, err := ParseScore(r.getCell(ColumnResult)); err == nil && resultScore != *score {
			r.addError(ColumnResult, "the score columns say "+score.String())
		}
	case homeGoals != nil:
		r.addError(ColumnAwayScore, "home_score is set, so away_score is required")
	case awayGoals != nil:
		r.addError(ColumnHomeScore, "away_score is set, so home_score is required")
	default:
		parsed := parseCell(r, ColumnResult, parseResult)
		score, status = parsed.score, cmp.Or(status, parsed.status)
	}
	if score == nil {
		return nil, status
	}
	status = cmp.Or(status, model.FixtureFinal)
	if status != model.FixtureFinal && status != model.FixtureLive {
		r.addError(ColumnStatus, "only a final fixture has a score; clear the score or change the status")
	}
	return score, status
}
