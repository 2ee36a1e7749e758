package availability_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/testkit"
)

func newInput(env *testkit.Environment, person model.PersonRef, answer model.Answer) availability.AnswerInput {
	return availability.AnswerInput{FixtureID: env.FindFixture("Ash", "Birch").ID, Person: person, Answer: answer}
}

func mustSetAnswer(t *testing.T, env *testkit.Environment, user testkit.User, input availability.AnswerInput) model.Availability {
	stored, err := env.Availability.SetAnswer(t.Context(), user.ID, input)
	require.NoError(t, err)
	return stored
}

func TestSetAnswer_ReplacesEarlierAnswer(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player := env.CreatePlayer("Joan", "Ash")
	mustSetAnswer(t, env, player, newInput(env, player.Person, model.AnswerYes))

	mustSetAnswer(t, env, player, newInput(env, player.Person, model.AnswerNo))

	assert.Equal(t, model.AnswerNo, *listGames(t, env, player)[0].Answer)
}

func TestSetAnswer_KeepsNewerAnswerOverDelayedOne(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player := env.CreatePlayer("Joan", "Ash")
	mustSetAnswer(t, env, player, newInput(env, player.Person, model.AnswerNo))
	delayed := newInput(env, player.Person, model.AnswerYes)
	delayed.AnsweredAt = new(env.Clock.Now().Add(-time.Hour))

	stored := mustSetAnswer(t, env, player, delayed)

	assert.Equal(t, model.AnswerNo, *stored.Answer)
}

func TestSetAnswer_CorrectsDeviceClock(t *testing.T) {
	for name, testCase := range map[string]struct{ answeredAt, sentAt, expected time.Duration }{
		"slow by a day":        {answeredAt: -25 * time.Hour, sentAt: -24 * time.Hour, expected: -time.Hour},
		"fast by a day":        {answeredAt: 23 * time.Hour, sentAt: 24 * time.Hour, expected: -time.Hour},
		"within a minute":      {answeredAt: -time.Hour, sentAt: -time.Minute, expected: -time.Hour},
		"answered in a future": {answeredAt: time.Hour, sentAt: 0, expected: 0},
	} {
		t.Run(name, func(t *testing.T) {
			env := testkit.NewSeasonEnvironment(t)
			player, now := env.CreatePlayer("Joan", "Ash"), env.Clock.Now()
			input := newInput(env, player.Person, model.AnswerYes)
			input.AnsweredAt, input.SentAt = new(now.Add(testCase.answeredAt)), new(now.Add(testCase.sentAt))

			stored := mustSetAnswer(t, env, player, input)

			assert.Equal(t, testCase.expected, stored.AnsweredAt.Sub(now))
		})
	}
}

func TestSetAnswer_LocksAtKickOffByServerTime(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player := env.CreatePlayer("Joan", "Ash")
	input := newInput(env, player.Person, model.AnswerYes)
	input.AnsweredAt = new(env.Clock.Now())
	env.Clock.Set(env.ParseTime("2027-04-03 09:00"))

	_, err := env.Availability.SetAnswer(t.Context(), player.ID, input)

	testkit.RequireErrorCode(t, "availability_locked", err)
}

func TestSetAnswer_LocksPostponedFixture(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player := env.CreatePlayer("Joan", "Ash")
	env.MustImportWithOverwrite("round,date,home,away,status\n1,,Ash,Birch,postponed")

	_, err := env.Availability.SetAnswer(t.Context(), player.ID, newInput(env, player.Person, model.AnswerYes))

	testkit.RequireErrorCode(t, "availability_locked", err)
}

func TestSetAnswer_RefusesKickOffOfAnotherDay(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player := env.CreatePlayer("Joan", "Ash")
	input := newInput(env, player.Person, model.AnswerYes)
	input.FixtureStartsAt = new(env.ParseTime("2027-04-02 23:00"))

	_, err := env.Availability.SetAnswer(t.Context(), player.ID, input)

	testkit.RequireErrorCode(t, "fixture_moved", err)
}

func TestSetAnswer_AcceptsAnotherKickOffOfSameLocalDay(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player := env.CreatePlayer("Joan", "Ash")
	input := newInput(env, player.Person, model.AnswerYes)
	input.FixtureStartsAt = new(env.ParseTime("2027-04-03 15:00").UTC())

	_, err := env.Availability.SetAnswer(t.Context(), player.ID, input)

	assert.NoError(t, err)
}

func TestSetAnswer_RefusesConvenorAnsweringForMember(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor, player := env.CreateConvenor("Margaret", "Ash"), env.CreatePlayer("Joan", "Ash")

	_, err := env.Availability.SetAnswer(t.Context(), convenor.ID, newInput(env, player.Person, model.AnswerYes))

	testkit.RequireErrorCode(t, "forbidden", err)
}

func TestSetAnswer_RefusesPendingMember(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user := env.CreatePendingMember("Joan", "Ash")

	_, err := env.Availability.SetAnswer(t.Context(), user.ID, newInput(env, user.Person, model.AnswerYes))

	testkit.RequireErrorCode(t, "membership_not_approved", err)
}
