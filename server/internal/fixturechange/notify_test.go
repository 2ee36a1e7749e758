package fixturechange_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/referee"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestUpdateFixture_PushesAndEmailsEachKindOfChange(t *testing.T) {
	for flag, expectedTitle := range map[string]string{
		"--starts-at=2027-04-03 11:00": "New kick-off time",
		"--starts-at=2027-04-04 09:00": "Game moved to another day",
		"--venue=Oak Park":             "New venue",
		"--status=postponed":           "Game postponed",
		"--status=cancelled":           "Game cancelled",
	} {
		t.Run(expectedTitle, func(t *testing.T) {
			env := testkit.NewSeasonEnvironment(t)
			env.CreatePlayer("Joan", "Ash")

			env.UpdateAshBirchFixture(flag)

			assert.Equal(t, []string{"email joan: " + expectedTitle, "push joan: " + expectedTitle}, env.DeliverNotifications())
		})
	}
}

func TestUpdateFixture_NotifiesBothSquadsParentsAndReferee(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreatePlayer("Home", "Ash")
	env.CreateChild(env.CreateClubMember("Parent", "Birch"), "Ruby", "Birch")
	env.CreatePlayer("Unrelated", "Cedar")
	env.CreateReferee("Referee")

	env.UpdateAshBirchFixture("--venue", "Oak Park")

	env.DeliverNotifications()
	assert.ElementsMatch(t, []string{"home", "parent", "referee"}, env.PushSender.List()[0].Tokens)
}

func TestUpdateFixture_NotifiesMutedMember(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.MuteAshThread(env.CreatePlayer("Joan", "Ash"))

	env.UpdateAshBirchFixture("--venue", "Oak Park")

	assert.Contains(t, env.DeliverNotifications(), "push joan: New venue")
}

func TestUpdateFixture_RequestsNewAnswerAfterDateChange(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreatePlayer("Joan", "Ash")

	env.UpdateAshBirchFixture("--starts-at", "2027-04-04 09:00")

	env.DeliverNotifications()
	assert.Contains(t, env.PushSender.List()[0].Body, "tell us again whether you can play")
}

func TestUpdateFixture_EmailsReversalOfPostponement(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.UpdateAshBirchFixture("--status", "postponed")
	env.CreatePlayer("Joan", "Ash")

	env.UpdateAshBirchFixture("--status", "scheduled")

	assert.Equal(t, []string{"email joan: Game back on", "push joan: Game back on"}, env.DeliverNotifications())
}

func TestKickOffAndFullTime_PushToPlayersWithoutEmail(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreatePlayer("Joan", "Ash")
	user := env.CreateReferee("Helen")

	for index, eventType := range []model.MatchEventType{model.EventStart, model.EventPause, model.EventEnd} {
		event := model.MatchEvent{ID: uuid.New(), Sequence: index + 1, Type: eventType, DeviceTime: env.Clock.Now()}
		_, err := env.Referee.UploadEvents(t.Context(), user.ID, referee.Batch{FixtureID: env.FindFixture("Ash", "Birch").ID, Events: []model.MatchEvent{event}})
		require.NoError(t, err)
	}

	assert.Equal(t, []string{"push joan: Full time", "push joan: Game under way"}, env.DeliverNotifications())
}

const movedVenuesCSV = "round,date,home,away,venue\n1,,Ash,Birch,Oak Park\n2,,Cedar,Ash,Oak Park"

func TestImport_SendsEachPersonOneSummary(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreatePlayer("Joan", "Ash")

	env.MustImportWithOverwrite(movedVenuesCSV)

	assert.Equal(t, []string{"email joan: 2 games have changed", "push joan: 2 games have changed"}, env.DeliverNotifications())
}

func TestImport_SendsNothingForPastFixtures(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreatePlayer("Joan", "Ash")
	env.Clock.Set(env.ParseTime("2027-04-11 09:00"))

	env.MustImportWithOverwrite(movedVenuesCSV)

	assert.Empty(t, env.DeliverNotifications())
}

func TestReassignment_NotifiesOnlyBothReferees(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreatePlayer("Joan", "Ash")
	env.CreateReferee("Helen")

	env.UpdateAshBirchFixture("--referee", env.CreateUser("Colin").Email)

	assert.Equal(t, []string{
		"email colin: You're refereeing this game", "email helen: You're no longer refereeing this game",
		"push colin: You're refereeing this game", "push helen: You're no longer refereeing this game",
	}, env.DeliverNotifications())
}
