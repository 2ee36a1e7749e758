package notification_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/app"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestRegisterPushToken_TakesTokenFromPreviousUser(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreatePlayer("Joan", "Ash")
	require.NoError(t, env.Notifications.RegisterPushToken(t.Context(), env.CreateUser("Colin").SessionID, "joan"))

	env.PostAshMessage(env.CreatePlayer("Margaret", "Ash"), "Hello")

	assert.Empty(t, env.DeliverNotifications())
}

func TestRevokeSession_DeletesItsPushToken(t *testing.T) {
	env := testkit.NewEnvironment(t)

	require.NoError(t, env.Accounts.RevokeSession(t.Context(), env.CreateUser("Joan").SessionID))

	assert.Zero(t, env.CountRows("push_tokens"))
}

func TestDeliverEntry_KeepsFailedEntryForThreeDays(t *testing.T) {
	for age, expectedCount := range map[time.Duration]int{71 * time.Hour: 1, 73 * time.Hour: 0} {
		env := testkit.NewSeasonEnvironment(t)
		env.CreatePendingMember("Joan", "Ash")
		env.Mailer.Err = errors.New("connection refused")
		env.Clock.Advance(age)
		deliverer := app.NewDeliverer(env.DB, env.Dependencies)
		entries, err := deliverer.ClaimDueEntries(t.Context())
		require.NoError(t, err)

		require.Error(t, deliverer.DeliverEntry(t.Context(), entries[0].ID))

		assert.Equal(t, expectedCount, env.CountRows("outbox_entries"), age)
	}
}
