package availability_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"github.com/stretchr/testify/assert"

	"walkingfootballsquad.org/server/internal/app"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestSetSelection_NotifiesPlayerOnceHoweverOftenToggled(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor, player := env.CreateConvenor("Margaret", "Ash"), env.CreatePlayer("Joan", "Ash")
	var deliveries []string

	for _, isSelected := range []bool{true, false, true} {
		env.SetAshSelection(convenor, player, isSelected)
		deliveries = append(deliveries, env.DeliverNotifications()...)
	}

	assert.Equal(t, []string{"email joan: You've been picked", "push joan: You've been picked"}, deliveries)
}

func TestSetSelection_NotifiesNobodyOfPickReversedAtOnce(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor, player := env.CreateConvenor("Margaret", "Ash"), env.CreatePlayer("Joan", "Ash")

	env.SetAshSelection(convenor, player, true)
	env.SetAshSelection(convenor, player, false)

	assert.Empty(t, env.DeliverNotifications())
}

func TestSetSelection_DelaysNotificationByFiveSeconds(t *testing.T) {
	for elapsed, expectedDueCount := range map[time.Duration]int{4 * time.Second: 0, 5 * time.Second: 2} {
		env := testkit.NewSeasonEnvironment(t)
		env.SetAshSelection(env.CreateConvenor("Margaret", "Ash"), env.CreatePlayer("Joan", "Ash"), true)
		env.Clock.Advance(elapsed)

		dueEntries, err := app.NewDeliverer(env.DB, env.Dependencies).ClaimDueEntries(t.Context())

		require.NoError(t, err)
		assert.Len(t, dueEntries, expectedDueCount, elapsed)
	}
}

func TestSetAnswer_NotifiesConvenorOnceWhenPickedPlayerWithdraws(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor, player := env.CreateConvenor("Margaret", "Ash"), env.CreatePlayer("Joan", "Ash")
	env.SetAshSelection(convenor, player, true)
	env.DiscardNotifications()
	var deliveries []string

	for _, answer := range []model.Answer{model.AnswerYes, model.AnswerMaybe, model.AnswerYes, model.AnswerNo} {
		env.SetAnswer(player, env.FindFixture("Ash", "Birch").ID, answer)
		deliveries = append(deliveries, env.DeliverNotifications()...)
	}

	assert.Equal(t, []string{"email margaret: Joan is picked, but may not play", "push margaret: Joan is picked, but may not play"}, deliveries)
}

func TestSetAnswer_NotifiesNobodyOfRepeatedAnswer(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player, fixtureID := env.CreatePlayer("Joan", "Ash"), env.FindFixture("Ash", "Birch").ID
	env.SetAnswer(player, fixtureID, model.AnswerMaybe)
	env.SetAshSelection(env.CreateConvenor("Margaret", "Ash"), player, true)
	env.DiscardNotifications()

	env.SetAnswer(player, fixtureID, model.AnswerMaybe)

	assert.Empty(t, env.DeliverNotifications())
}
