package fixtureadmin_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/fixtureadmin"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestExportThenImport_ChangesNothing(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreateReferee("Helen")
	env.UpdateAshBirchFixture("--status", "cancelled", "--venue", `=Parc "Été", north`, "--address", "'-1 Mill Lane")
	env.MustRunAdmin("fixtures", "create", "Ash", "Birch", "--round", "1", "--starts-at", "2027-04-20 09:00")
	env.MustRunAdmin("fixtures", "create", "Ash", "Elm", "--round", "Grand Final", "--starts-at", "2027-05-01 09:00")
	env.MustRunAdmin("fixtures", "set-result", env.FindFixture("Cedar", "Elm").ID.String(), "3-0", "--reason", "Forfeit")
	expected := env.MustRunAdmin("fixtures", "list")

	report, err := env.ImportFixtures(env.MustRunAdmin("fixtures", "export"), fixtureadmin.ImportOptions{Season: 2027})

	require.NoError(t, err)
	assert.Equal(t, 6, report.Grades[0].UnchangedCount)
	assert.Equal(t, expected, env.MustRunAdmin("fixtures", "list"))
}

func TestExportFixtures_KeepsFormulaAsText(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.UpdateAshBirchFixture("--venue", "=1+1")

	assert.Contains(t, env.MustRunAdmin("fixtures", "export"), ",'=1+1,")
}

func TestUpdateFixture_SchedulesPostponedFixtureOnNewDate(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.UpdateAshBirchFixture("--status", "postponed")

	env.UpdateAshBirchFixture("--starts-at", "2027-04-20 09:00")

	assert.Equal(t, model.FixtureScheduled, env.FindFixture("Ash", "Birch").Status)
}

func TestUpdateFixture_DropsAddressOfPreviousVenue(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.UpdateAshBirchFixture("--address", "1 Ash Road")

	env.UpdateAshBirchFixture("--venue", "Oak Park")

	assert.Empty(t, env.FindFixture("Ash", "Birch").Address)
}

func TestCreateFixture_RefusesSecondFixtureOfPairingInRound(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	_, err := env.RunAdmin("fixtures", "create", "Ash", "Birch", "--round", "1", "--starts-at", "2027-04-20 09:00")

	testkit.RequireErrorCode(t, "duplicate_fixture", err)
}

func TestDeleteFixture_DeletesUnusedFixture(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	env.MustRunAdmin("fixtures", "delete", env.FindFixture("Ash", "Birch").ID.String())

	assert.Equal(t, 3, env.CountRows("fixtures"))
}

func TestDeleteFixture_RefusesFixtureWithAnswers(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	fixtureID := env.FindFixture("Ash", "Birch").ID
	env.SetAnswer(env.CreatePlayer("Joan", "Ash"), fixtureID, model.AnswerYes)

	_, err := env.RunAdmin("fixtures", "delete", fixtureID.String())

	testkit.RequireErrorCode(t, "in_use", err)
}

func TestUpdateFixture_RefusesRefereeWithUnverifiedEmail(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	_, err := env.Accounts.SignUp(t.Context(), account.Credentials{Email: "helen@example.org", Password: "password"}, "Helen")
	require.NoError(t, err)

	_, err = env.RunAdmin("fixtures", "update", env.FindFixture("Ash", "Birch").ID.String(), "--referee", "helen@example.org")

	testkit.RequireErrorCode(t, "email_not_verified", err)
}
