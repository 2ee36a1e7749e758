// Package fixturecsv reads and writes the fixture spreadsheet format. It uses no database.
package fixturecsv

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"walkingfootballsquad.org/server/internal/validation"
)

const maxFileBytes = 5 << 20

var (
	separators = []rune{',', ';', '\t'}

	errNoHeader = errors.New("no row has the headers date, home and away: " +
		"save one fixture per row as CSV UTF-8; a grid of squads against squads cannot be imported")
)

// File is a parsed fixture file. A row with an error is in Errors and not in Rows.
type File struct {
	Rows           []Row
	Errors         RowErrors
	HasRoundColumn bool
	IgnoredColumns []string
	BlankRowCount  int
	ByeRowCount    int
}

// ReadFile parses a fixture file. It returns an error only when no row can be read.
func ReadFile(source io.Reader) (File, error) {
	text, err := readText(source)
	if err != nil {
		return File{}, err
	}
	reader, fileHeader := seekHeader(text)
	if reader == nil {
		return File{}, errNoHeader
	}
	file := File{HasRoundColumn: fileHeader.hasColumn(ColumnRound)}
	if file.IgnoredColumns, err = fileHeader.listIgnoredColumns(); err != nil {
		return File{}, err
	}
	for {
		cells, line, err := readRecord(reader)
		switch {
		case errors.Is(err, io.EOF):
			return file, nil
		case err != nil:
			file.Errors = append(file.Errors, RowError{Line: line, Reason: err.Error()})
		default:
			file.addRecord(record{header: fileHeader, cells: cells, line: line})
		}
	}
}

func (f *File) addRecord(source record) {
	switch {
	case strings.Join(source.cells, "") == "":
		f.BlankRowCount++
	case slices.Equal(source.cells, source.header.cells):
		// A printed draw repeats its header on each page.
	case source.isBye():
		f.ByeRowCount++
	default:
		row := source.parseRow()
		if len(source.errors) == 0 {
			f.Rows = append(f.Rows, row)
		}
		f.Errors = append(f.Errors, source.errors...)
	}
}

func readText(source io.Reader) (string, error) {
	content, err := io.ReadAll(io.LimitReader(source, maxFileBytes+1))
	if err != nil {
		return "", fmt.Errorf("read file: %w", err)
	}
	if len(content) > maxFileBytes {
		return "", errors.New("the file is larger than 5 MB")
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(encoding.UTF8Validator), content)
	if err != nil {
		return "", errors.New(`the file is not UTF-8 text: save it as "CSV UTF-8"`)
	}
	// encoding/csv does not accept a lone CR as a line ending.
	return strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(text)), nil
}

// seekHeader returns a reader positioned after the earliest header under any separator, or nil.
func seekHeader(text string) (*csv.Reader, header) {
	var (
		bestReader *csv.Reader
		bestHeader header
		bestLine   int
	)
	for _, separator := range separators {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma = separator
		reader.FieldsPerRecord = -1
		reader.TrimLeadingSpace = separator != '\t'
		for {
			// A syntax error here is a title row, or a row with another separator.
			cells, line, err := readRecord(reader)
			if errors.Is(err, io.EOF) || (bestReader != nil && line >= bestLine) {
				break
			}
			if matched, isHeader := matchHeader(cells); isHeader {
				bestReader, bestHeader, bestLine = reader, matched, line
				break
			}
		}
	}
	return bestReader, bestHeader
}

// readRecord returns the next record's normalised cells and its first line.
func readRecord(reader *csv.Reader) ([]string, int, error) {
	cells, err := reader.Read()
	if syntaxError, isSyntaxError := errors.AsType[*csv.ParseError](err); isSyntaxError {
		return nil, syntaxError.StartLine, syntaxError.Err
	}
	if err != nil {
		return nil, 0, err
	}
	for index, cell := range cells {
		cells[index] = unescapeFormula(validation.NormalizeLine(cell))
	}
	line, _ := reader.FieldPos(0)
	return cells, line, nil
}
