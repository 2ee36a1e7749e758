package fixturecsv

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
)

// Column is the canonical name of a column.
type Column string

// The columns of a fixture file. ColumnDate, ColumnHome and ColumnAway are required.
const (
	ColumnDate         Column = "date"
	ColumnTime         Column = "time"
	ColumnRound        Column = "round"
	ColumnGrade        Column = "grade"
	ColumnHome         Column = "home"
	ColumnAway         Column = "away"
	ColumnHomeClub     Column = "home_club"
	ColumnAwayClub     Column = "away_club"
	ColumnVenue        Column = "venue"
	ColumnAddress      Column = "address"
	ColumnHomeScore    Column = "home_score"
	ColumnAwayScore    Column = "away_score"
	ColumnResult       Column = "result"
	ColumnStatus       Column = "status"
	ColumnRefereeEmail Column = "referee_email"
)

// headerSynonyms lists each column's headers as keywords. When a file has several, the earliest listed wins.
var headerSynonyms = map[Column][]string{
	ColumnDate:         {"date", "gamedate", "matchdate", "fixturedate", "startdate", "datetime", "dateandtime"},
	ColumnTime:         {"time", "kickoff", "kickofftime", "ko", "kotime", "starttime", "gametime", "matchtime"},
	ColumnRound:        {"round", "roundnumber", "roundno", "roundname", "rd", "rnd", "matchday", "matchweek", "week"},
	ColumnGrade:        {"grade", "gradename", "division", "divisionname"},
	ColumnHome:         {"home", "hometeam", "homesquad", "homeside", "hometeamname", "teama", "team1"},
	ColumnAway:         {"away", "awayteam", "awaysquad", "awayside", "awayteamname", "teamb", "team2", "visitor"},
	ColumnHomeClub:     {"homeclub", "homeclubname", "cluba"},
	ColumnAwayClub:     {"awayclub", "awayclubname", "clubb"},
	ColumnVenue:        {"venue", "venuename", "ground", "location"},
	ColumnAddress:      {"address", "venueaddress"},
	ColumnHomeScore:    {"homescore", "hometeamscore", "homegoals", "teamascore", "team1score", "fthg", "hg"},
	ColumnAwayScore:    {"awayscore", "awayteamscore", "awaygoals", "teambscore", "team2score", "ftag", "ag"},
	ColumnResult:       {"score", "finalscore", "result", "ft"},
	ColumnStatus:       {"status", "gamestatus", "matchstatus"},
	ColumnRefereeEmail: {"refereeemail", "refemail"},
}

// header maps columns to the indexes of their cells.
type header struct {
	cells   []string
	indexes map[Column]int
}

// matchHeader returns the header that cells spell, and whether it has every required column.
func matchHeader(cells []string) (header, bool) {
	keywords := make([]string, len(cells))
	for index, cell := range cells {
		keywords[index] = toKeyword(cell)
	}
	matched := header{cells: cells, indexes: map[Column]int{}}
	for column, synonyms := range headerSynonyms {
		for _, synonym := range synonyms {
			if index := slices.Index(keywords, synonym); index >= 0 {
				matched.indexes[column] = index
				break
			}
		}
	}
	return matched, matched.hasColumn(ColumnDate) && matched.hasColumn(ColumnHome) && matched.hasColumn(ColumnAway)
}

func (h header) hasColumn(column Column) bool {
	_, found := h.indexes[column]
	return found
}

// listIgnoredColumns returns the headers that map to no column. A repeat of a mapped header is an error.
func (h header) listIgnoredColumns() ([]string, error) {
	mappedIndexes := map[string]int{}
	for _, index := range h.indexes {
		mappedIndexes[toKeyword(h.cells[index])] = index
	}
	var ignored []string
	for index, cell := range h.cells {
		mappedIndex, isMapped := mappedIndexes[toKeyword(cell)]
		if isMapped && mappedIndex != index {
			return nil, fmt.Errorf("columns %d and %d are both headed %q; rename one", mappedIndex+1, index+1, cell)
		}
		if !isMapped && cell != "" {
			ignored = append(ignored, cell)
		}
	}
	return ignored, nil
}

// toKeyword keeps only the letters and digits of text, in lower case.
func toKeyword(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}
