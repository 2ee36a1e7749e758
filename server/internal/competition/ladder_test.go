package competition_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/testkit"
)

func getLadder(t *testing.T, csv string) []competition.LadderRow {
	env := testkit.NewEnvironment(t)
	env.MustImportWithOverwrite("round,date,home,away,result,status\n" + csv)
	rows, err := env.Competition.GetLadder(t.Context(), env.FindSquad("Birch").GradeID)
	require.NoError(t, err)
	return rows
}

func TestGetLadder_OrdersSquads(t *testing.T) {
	for name, testCase := range map[string]struct {
		csv      string
		expected []string
	}{
		"by points, goal difference and goals for": {
			csv:      "1,3/4/27 9:00,Ash,Cedar,5-4,\n1,3/4/27 9:00,Birch,Elm,2-0,\n1,3/4/27 9:00,Oak,Fir,3-1,",
			expected: []string{"Oak", "Birch", "Ash", "Cedar", "Fir", "Elm"},
		},
		"by points before goal difference": {
			csv:      "1,3/4/27 9:00,Ash,Cedar,9-0,\n1,3/4/27 9:00,Birch,Elm,1-0,\n2,10/4/27 9:00,Birch,Elm,0-0,",
			expected: []string{"Birch", "Ash", "Elm", "Cedar"},
		},
		"by name, ignoring case and accents": {
			csv:      "1,3/4/27 9:00,Cedar,ash,,\n1,3/4/27 9:00,Birch,Fir,,\n2,10/4/27 9:00,Érable,Fir,,",
			expected: []string{"ash", "Birch", "Cedar", "Érable", "Fir"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			var names []string
			for _, row := range getLadder(t, testCase.csv) {
				names = append(names, row.SquadName)
			}

			assert.Equal(t, testCase.expected, names)
		})
	}
}

func TestGetLadder_TotalsEveryColumn(t *testing.T) {
	rows := getLadder(t, "1,3/4/27 9:00,Ash,Birch,4-1,\n2,10/4/27 9:00,Birch,Ash,2-2,\n3,17/4/27 9:00,Birch,Ash,1-0,")

	assert.Equal(t, competition.LadderRow{
		Position: 1, SquadID: rows[0].SquadID, SquadName: "Ash",
		Played: 3, Won: 1, Drawn: 1, Lost: 1, GoalsFor: 6, GoalsAgainst: 4, GoalDifference: 2, Points: 4,
	}, rows[0])
}

func TestGetLadder_CountsOnlyFinalFixtures(t *testing.T) {
	env := testkit.NewEnvironment(t)
	env.MustImportWithOverwrite("round,date,home,away,result\n1,3/4/27 9:00,Ash,Birch,postponed\n2,10/4/27 9:00,Ash,Birch,1-0\n3,17/4/27 9:00,Ash,Birch,0-0")
	require.NoError(t, env.DB.Exec("UPDATE fixtures SET status = 'live' WHERE round = 2").Error)

	rows, err := env.Competition.GetLadder(t.Context(), env.FindSquad("Ash").GradeID)

	require.NoError(t, err)
	assert.Equal(t, []int{1, 1, 0}, []int{rows[0].Played, rows[0].Points, rows[0].GoalsFor})
}

func TestGetLadder_IgnoresFinalsRounds(t *testing.T) {
	rows := getLadder(t, "Grand Final,3/4/27 9:00,Ash,Birch,4-1,")

	assert.Zero(t, rows[0].Played)
}

func TestGetLadder_ReturnsNotFoundForUnknownGrade(t *testing.T) {
	_, err := testkit.NewEnvironment(t).Competition.GetLadder(t.Context(), uuid.New())

	testkit.RequireErrorCode(t, "not_found", err)
}
