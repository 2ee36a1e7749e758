package fixturecsv_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/validation"
)

const cleanFile = "round,date,time,home,away,home_score,away_score\n3,2027-04-03,14:30,Café Royal,Birch,2,1\n"

func readFile(t *testing.T, text string) fixturecsv.File {
	file, err := fixturecsv.ReadFile(strings.NewReader(text))
	require.NoError(t, err)
	return file
}

func TestReadFile_ReadsVariantsAsTheCleanFile(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)
	require.NoError(t, err)
	expected := readFile(t, cleanFile).Rows[0]

	for name, text := range map[string]string{
		"semicolons":        strings.ReplaceAll(cleanFile, ",", ";"),
		"tabs":              strings.ReplaceAll(cleanFile, ",", "\t"),
		"padded cells":      strings.ReplaceAll(cleanFile, ",", " , "),
		"CRLF":              strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                strings.ReplaceAll(cleanFile, "\n", "\r"),
		"decomposed accent": strings.ReplaceAll(cleanFile, "é", "e\u0301"),
		"UTF-8 BOM":         "\uFEFF" + cleanFile,
		"UTF-16 BOM":        utf16File,
		"title rows":        "The \"Winter\" draw; 2027\n\n" + cleanFile,
		"blank rows":        cleanFile + ",,,,,,\n\n",
		"synonyms":          "Team B,Team A,GAME DATE,Kick-off,Round Number,Result\nBirch,Café Royal,3/4/27,2:30 pm,Round 3,2 - 1",
	} {
		t.Run(name, func(t *testing.T) {
			file := readFile(t, text)

			require.Empty(t, file.Errors)
			require.Len(t, file.Rows, 1)
			file.Rows[0].Line = expected.Line
			assert.Equal(t, expected, file.Rows[0])
		})
	}
}

func TestReadFile_NamesCauseOfUnreadableFile(t *testing.T) {
	for expectedCause, text := range map[string]string{
		"CSV UTF-8":        "date,home,away\n3/4/27,Caf\xe9,Birch",
		"grid":             ",Ash,Birch\nAsh,,2-1\nBirch,0-0,",
		"larger than 5 MB": strings.Repeat("x", 5<<20+1),
		"both headed":      "date,home,score,away,score\n3/4/27,Ash,2,Birch,1",
	} {
		_, err := fixturecsv.ReadFile(strings.NewReader(text))

		assert.ErrorContains(t, err, expectedCause)
	}
}

func TestReadFile_ReportsLineColumnAndValueOfBadRow(t *testing.T) {
	for row, expected := range map[string]string{
		"1,4/13/27,9:00,Ash,Birch,,,":           `line 2, column date, value "4/13/27": the date is month-first`,
		"1,31/4/27,9:00,Ash,Birch,,,":           `line 2, column date, value "31/4/27"`,
		"1,Sat 4/3/27,9:00,Ash,Birch,,,":        `4 March 2027 is a Thursday`,
		"1,3/4/27,25:00,Ash,Birch,,,":           `line 2, column time, value "25:00"`,
		"one,3/4/27,9:00,Ash,Birch,,,":          `line 2, column round, value "one"`,
		"1,3/4/27,9:00,Ash,,,,":                 `line 2, column away, value ""`,
		"1,3/4/27,9:00,Ash,ASH,,,":              `line 2, column away, value "ASH"`,
		"1,3/4/27,9:00,Ash,Birch,-1,0,":         `line 2, column home_score, value "-1"`,
		"1,3/4/27,9:00,Ash,Birch,2,,":           `line 2, column away_score, value ""`,
		"1,3/4/27,9:00,Ash,Birch,2,1,postponed": `line 2, column status, value "postponed"`,
		"1,3/4/27,9:00,Ash,Birch,,,,extra":      `line 2: the row has 9 cells`,
		"1,3/4/27,9:00,\"Ash,Birch,,,":          `line 2: extraneous or missing "`,
	} {
		file := readFile(t, "round,date,time,home,away,home_score,away_score,status\n"+row)

		assert.ErrorContains(t, file.Errors, expected)
	}
}

func TestReadFile_CountsSkippedRows(t *testing.T) {
	file := readFile(t, cleanFile+"3,,,Cedar,BYE,,\n3,,,(bye),Elm,,\n,,,,,,\n")

	assert.Equal(t, []int{1, 2, 1}, []int{len(file.Rows), file.ByeRowCount, file.BlankRowCount})
}

func TestReadFile_ReportsIgnoredColumns(t *testing.T) {
	file := readFile(t, "date,Notes,home,away\n3/4/27,Bring bibs,Ash,Birch")

	assert.Equal(t, []string{"Notes"}, file.IgnoredColumns)
}

func TestReadFile_MapsHeaderSynonyms(t *testing.T) {
	const row = "\n3/4/27,Ash,Birch,2,1,Ash Park,Masters,final"
	expected := readFile(t, "date,home,away,home_score,away_score,venue,grade,status"+row)
	require.Len(t, expected.Rows, 1)

	for _, header := range []string{
		"Game Date,Team A,Team B,Team A Score,Team B Score,Location,Division,Game Status",
		"Date,Home Team,Away Team,FTHG,FTAG,Ground,Grade,Status",
	} {
		assert.Equal(t, expected, readFile(t, header+row), header)
	}
}

func FuzzReadFile(f *testing.F) {
	f.Add(cleanFile)
	f.Add("Draw\nDate;Home;Away;Result\nSat 3rd April 2027 2:30 pm;'=Ash;Birch;2 - 1")
	f.Fuzz(func(t *testing.T, text string) {
		file, err := fixturecsv.ReadFile(strings.NewReader(text))
		if err != nil {
			return
		}
		for _, row := range file.Rows {
			for _, name := range []string{row.Home, row.Away} {
				_, err := validation.ParseName("squad", name)
				require.NoError(t, err)
			}
		}
	})
}
