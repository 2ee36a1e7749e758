package fixturecsv

import (
	"encoding/csv"
	"fmt"
	"io"
	"regexp"
	"strconv"
	"strings"
	"time"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// formulaPattern matches text that a spreadsheet would evaluate, after any apostrophes.
var formulaPattern = regexp.MustCompile(`^'*[=+\-@]`)

var exportedColumns = []Column{
	ColumnGrade, ColumnRound, ColumnDate, ColumnTime, ColumnHome, ColumnAway, ColumnHomeClub, ColumnAwayClub,
	ColumnVenue, ColumnAddress, ColumnHomeScore, ColumnAwayScore, ColumnStatus, ColumnRefereeEmail,
}

// WriteFile writes rows, each with a Date and a Time, in a form that ReadFile reads back unchanged.
func WriteFile(destination io.Writer, rows []Row) error {
	records := make([][]string, len(rows)+1)
	for _, column := range exportedColumns {
		records[0] = append(records[0], string(column))
	}
	for index, row := range rows {
		cells := formatCells(row)
		for _, column := range exportedColumns {
			records[index+1] = append(records[index+1], escapeFormula(cells[column]))
		}
	}
	if _, err := io.WriteString(destination, byteOrderMark); err != nil {
		return fmt.Errorf("write byte order mark: %w", err)
	}
	return csv.NewWriter(destination).WriteAll(records)
}

func formatCells(row Row) map[Column]string {
	cells := map[Column]string{
		ColumnGrade:        row.Grade,
		ColumnRound:        row.Round.String(),
		ColumnDate:         row.Date.Format(time.DateOnly),
		ColumnTime:         row.Time.String(),
		ColumnHome:         row.Home,
		ColumnAway:         row.Away,
		ColumnHomeClub:     row.HomeClub,
		ColumnAwayClub:     row.AwayClub,
		ColumnVenue:        row.Venue,
		ColumnAddress:      row.Address,
		ColumnStatus:       string(row.Status),
		ColumnRefereeEmail: row.RefereeEmail,
	}
	if row.Score != nil {
		cells[ColumnHomeScore] = strconv.Itoa(row.Score.Home)
		cells[ColumnAwayScore] = strconv.Itoa(row.Score.Away)
	}
	return cells
}

func escapeFormula(cell string) string {
	if formulaPattern.MatchString(cell) {
		return "'" + cell
	}
	return cell
}

func unescapeFormula(cell string) string {
	if unescaped, isEscaped := strings.CutPrefix(cell, "'"); isEscaped && formulaPattern.MatchString(unescaped) {
		return unescaped
	}
	return cell
}
