package fixtureadmin_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/fixtureadmin"
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestImportFixtures_ListsEveryBadRowAndChangesNothing(t *testing.T) {
	env := testkit.NewEnvironment(t)

	_, err := env.ImportFixtures("round,date,home,away\n1,3/4/27 9:00,Ash,Birch\n1,soon,Cedar,Elm\n2,10/4/27,Ash,Cedar", testkit.NewImportOptions())

	require.ErrorContains(t, err, `line 3, column date, value "soon"`)
	require.ErrorContains(t, err, `line 4, column time, value "": a new fixture needs a time; add one or pass --default-time`)
	assert.Zero(t, env.CountRows("grades")+env.CountRows("clubs")+env.CountRows("fixtures"))
}

func TestImportFixtures_AppliesDefaultTime(t *testing.T) {
	env := testkit.NewEnvironment(t)
	options := testkit.NewImportOptions()
	options.DefaultTime = &fixturecsv.TimeOfDay{Hour: 10, Minute: 30}

	_, err := env.ImportFixtures("date,home,away\n3/4/27,Ash,Birch", options)

	require.NoError(t, err)
	assert.WithinDuration(t, env.ParseTime("2027-04-03 10:30"), env.FindFixture("Ash", "Birch").StartsAt, 0)
}

func TestImportFixtures_DryRunSavesNothing(t *testing.T) {
	env := testkit.NewEnvironment(t)
	options := testkit.NewImportOptions()
	options.DryRun = true

	report, err := env.ImportFixtures("date,home,away\n3/4/27 9:00,Ash,Birch", options)

	require.NoError(t, err)
	assert.Equal(t, 1, report.Grades[0].CreatedCount)
	assert.Zero(t, env.CountRows("grades"))
}

func TestImportFixtures_SharesClubAcrossGrades(t *testing.T) {
	env := testkit.NewEnvironment(t)
	const csv = "grade,date,home,away,home_club\nOver 60s,3/4/27 9:00,Ash,Birch,Ash WFC\nFamily,4/4/27 9:00,Ash Family,Elm,ash wfc"

	_, err := env.ImportFixtures(csv, fixtureadmin.ImportOptions{Season: 2027})

	require.NoError(t, err)
	assert.Equal(t, env.FindSquad("Ash").ClubID, env.FindSquad("Ash Family").ClubID)
}

func TestImportFixtures_RefusesUnknownSquadOnReimport(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	_, err := env.ImportFixtures("round,date,home,away\n3,17/4/27 9:00,Ash,Brich", testkit.NewImportOptions())

	assert.ErrorContains(t, err, `line 2, column away, value "Brich": grade "Over 60s" has no such squad`)
}

func TestImportFixtures_RefusesRepeatedRow(t *testing.T) {
	env := testkit.NewEnvironment(t)

	_, err := env.ImportFixtures("round,date,home,away\n1,3/4/27 9:00,Ash,Birch\n1,3/4/27 9:00,ASH,Birch", testkit.NewImportOptions())

	assert.ErrorContains(t, err, "line 2 has the same round, home and away")
}

func TestImportFixtures_AddsResultWithoutOverwrite(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	_, err := env.ImportFixtures("round,date,home,away,result\n1,3/4/27,Ash,Birch,2-1", testkit.NewImportOptions())

	require.NoError(t, err)
	fixture := env.FindFixture("Ash", "Birch").Fixture
	assert.Equal(t, "final 2-1", fmt.Sprint(fixture.Status, " ", fixturecsv.GetScore(fixture)))
}

func TestImportFixtures_KeepsStoredValueForBlankCell(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	expected := env.FindFixture("Ash", "Birch")

	env.MustImportWithOverwrite("round,date,time,home,away,venue,status\n1,,,Ash,Birch,,")

	assert.Equal(t, expected, env.FindFixture("Ash", "Birch"))
}

func TestImportFixtures_NeedsOverwriteForDifferences(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	for row, expectedDifference := range map[string]string{
		"1,3/4/27,Ash,Birch,Oak Park": `venue "Ash Park" becomes "Oak Park"`,
		"1,4/4/27,Ash,Birch,":         `kick-off "2027-04-03 09:00" becomes "2027-04-04 09:00"`,
		"5,3/4/27 9:00,Ash,Birch,":    "stored fixture in round 1 is not in the file",
		"1,3/4/27 9:00,Birch,Ash,":    "stored fixture in round 1 is not in the file",
	} {
		_, err := env.ImportFixtures("round,date,home,away,venue\n"+row, testkit.NewImportOptions())

		testkit.RequireErrorCode(t, "overwrite_required", err)
		assert.ErrorContains(t, err, expectedDifference)
	}
}

func TestImportFixtures_NumbersRoundsByWeek(t *testing.T) {
	env := testkit.NewEnvironment(t)

	env.MustImportWithOverwrite("date,home,away\n17/4/27 9:00,Birch,Ash\n3/4/27 9:00,Ash,Birch\n4/4/27 9:00,Cedar,Elm")

	rounds := []int{env.FindFixture("Ash", "Birch").Round, env.FindFixture("Cedar", "Elm").Round, env.FindFixture("Birch", "Ash").Round}
	assert.Equal(t, []int{1, 1, 2}, rounds)
}

func TestImportFixtures_NeedsRoundColumnOnReimport(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	_, err := env.ImportFixtures("date,home,away\n3/4/27 9:00,Ash,Birch", testkit.NewImportOptions())

	assert.ErrorContains(t, err, "needs a round column")
}

func TestImportFixtures_NumbersFinalsAfterLastRound(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.MustImportWithOverwrite("round,date,home,away\nGrand Final,8/5/27 9:00,Birch,Cedar\nSemi Final,1/5/27 9:00,Ash,Elm")

	env.MustImportWithOverwrite("round,date,home,away\n3,17/4/27 9:00,Elm,Ash")

	assert.Equal(t, []int{4, 5}, []int{env.FindFixture("Ash", "Elm").Round, env.FindFixture("Birch", "Cedar").Round})
}

func TestImportFixtures_ClearsAnswersOnlyWhenDayChanges(t *testing.T) {
	for kickOff, expectedCount := range map[string]int{"3/4/27 15:00": 1, "4/4/27 9:00": 0} {
		env := testkit.NewSeasonEnvironment(t)
		env.SetAnswer(env.CreatePlayer("Joan", "Ash"), env.FindFixture("Ash", "Birch").ID, model.AnswerYes)

		env.MustImportWithOverwrite("round,date,home,away\n1," + kickOff + ",Ash,Birch")

		assert.Equal(t, expectedCount, env.CountRows("availabilities"), kickOff)
	}
}

func TestImportFixtures_RefusesUnknownReferee(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	_, err := env.ImportFixtures("round,date,home,away,referee_email\n1,,Ash,Birch,helen@example.org", testkit.NewImportOptions())

	assert.ErrorContains(t, err, `line 2, column referee_email, value "helen@example.org": no account`)
}
