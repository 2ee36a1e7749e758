package availability_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestSetSelection_TellsPlayerOnceHoweverOftenToggled(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor, player := env.CreateConvenor("Margaret", "Ash"), env.CreatePlayer("Joan", "Ash")
	var deliveries []string

	for _, isSelected := range []bool{true, false, true} {
		env.SetSelection(convenor, player, isSelected)
		deliveries = append(deliveries, env.DeliverNotifications()...)
	}

	assert.Equal(t, []string{"email joan: You've been picked", "push joan: You've been picked"}, deliveries)
}

func TestSetSelection_TellsNobodyOfPickReversedAtOnce(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor, player := env.CreateConvenor("Margaret", "Ash"), env.CreatePlayer("Joan", "Ash")

	env.SetSelection(convenor, player, true)
	env.SetSelection(convenor, player, false)

	assert.Empty(t, env.DeliverNotifications())
}

func TestSetAnswer_TellsConvenorOnceWhenPickedPlayerWithdraws(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor, player := env.CreateConvenor("Margaret", "Ash"), env.CreatePlayer("Joan", "Ash")
	env.SetSelection(convenor, player, true)
	env.DiscardNotifications()
	var deliveries []string

	for _, answer := range []model.Answer{model.AnswerYes, model.AnswerMaybe, model.AnswerYes, model.AnswerNo} {
		env.SetAnswer(player, env.FindFixture("Ash", "Birch").ID, answer)
		deliveries = append(deliveries, env.DeliverNotifications()...)
	}

	assert.Equal(t, []string{"email margaret: Joan is picked, but may not play", "push margaret: Joan is picked, but may not play"}, deliveries)
}

func TestSetAnswer_TellsNobodyOfRepeatedAnswer(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player, fixtureID := env.CreatePlayer("Joan", "Ash"), env.FindFixture("Ash", "Birch").ID
	env.SetAnswer(player, fixtureID, model.AnswerMaybe)
	env.SetSelection(env.CreateConvenor("Margaret", "Ash"), player, true)
	env.DiscardNotifications()

	env.SetAnswer(player, fixtureID, model.AnswerMaybe)

	assert.Empty(t, env.DeliverNotifications())
}
