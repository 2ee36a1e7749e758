package testkit

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/thread"
)

// SetAnswer stores a user's own answer for a fixture.
func (e *Environment) SetAnswer(user User, fixtureID uuid.UUID, answer model.Answer) {
	_, err := e.Availability.SetAnswer(e.t.Context(), user.ID,
		availability.AnswerInput{FixtureID: fixtureID, Person: user.Person, Answer: answer})
	require.NoError(e.t, err)
}

// UpdateAshBirchFixture runs `fixtures update` on Ash v Birch.
func (e *Environment) UpdateAshBirchFixture(flags ...string) {
	e.t.Helper()
	e.MustRunAdmin(append([]string{"fixtures", "update", e.FindFixture("Ash", "Birch").ID.String()}, flags...)...)
}

// SetAshSelection picks or unpicks a member of Ash for Ash v Birch.
func (e *Environment) SetAshSelection(convenor, member User, isSelected bool) {
	fixture := e.FindFixture("Ash", "Birch")
	_, err := e.Availability.SetSelection(e.t.Context(), convenor.ID, availability.SelectionInput{
		FixtureID: fixture.ID, SquadID: fixture.HomeSquadID, Person: member.Person, Selected: isSelected,
	})
	require.NoError(e.t, err)
}

// PostAshMessage posts text to the thread of Ash.
func (e *Environment) PostAshMessage(author User, text string) thread.Message {
	message, err := e.Threads.PostMessage(e.t.Context(), author.ID, thread.Draft{SquadID: e.FindSquad("Ash").ID, ClientID: uuid.NewString(), Text: text})
	require.NoError(e.t, err)
	return message
}

// MuteAshThread mutes the thread of Ash for user.
func (e *Environment) MuteAshThread(user User) {
	settings := model.NotificationSettings{UserID: user.ID, RemindersEnabled: true, MutedSquadIDs: []uuid.UUID{e.FindSquad("Ash").ID}}
	require.NoError(e.t, e.Notifications.SetSettings(e.t.Context(), settings))
}
