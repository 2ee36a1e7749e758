package availability_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/testkit"
)

var joanReminder = []string{"email joan: Can you play?", "push joan: Can you play?"}

func sendRemindersAt(t *testing.T, env *testkit.Environment, localTime string) []string {
	env.Clock.Set(env.ParseTime(localTime))
	require.NoError(t, env.Availability.SendDueReminders(t.Context()))
	return env.DeliverNotifications()
}

func remindAsh(t *testing.T, env *testkit.Environment, convenor testkit.User) error {
	fixture := env.FindFixture("Ash", "Birch")
	return env.Availability.RemindSquad(t.Context(), convenor.ID, fixture.HomeSquadID, fixture.ID)
}

func TestSendDueReminders_SendsAtNineLocalTimeAcrossDaylightSaving(t *testing.T) {
	// Sydney's clocks change on 4 April and 3 October 2027.
	for kickOff, reminderDate := range map[string]string{"2027-04-05 23:30": "2027-04-02", "2027-04-07 09:00": "2027-04-04", "2027-10-04 00:30": "2027-10-01"} {
		t.Run(kickOff, func(t *testing.T) {
			env := testkit.NewSeasonEnvironment(t)
			env.UpdateAshBirchFixture("--starts-at", kickOff)
			env.Clock.Set(env.ParseTime(reminderDate + " 08:00"))
			env.CreatePlayer("Joan", "Ash")

			assert.Empty(t, sendRemindersAt(t, env, reminderDate+" 08:59"))
			assert.Equal(t, joanReminder, sendRemindersAt(t, env, reminderDate+" 09:00"))
		})
	}
}

func TestSendDueReminders_SendsOnceFromConcurrentInstances(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreatePlayer("Joan", "Ash")
	env.Clock.Set(env.ParseTime("2027-04-07 09:00"))

	var instances sync.WaitGroup
	for range 4 {
		instances.Go(func() { assert.NoError(t, env.Availability.SendDueReminders(t.Context())) })
	}
	instances.Wait()

	assert.Equal(t, joanReminder, env.DeliverNotifications())
}

func TestSendDueReminders_AsksParentOnlyForUnansweredChild(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	parent := env.CreatePlayer("Joan", "Ash")
	env.CreateChild(parent, "Ruby", "Ash")
	env.SetAnswer(parent, env.FindFixture("Cedar", "Ash").ID, model.AnswerMaybe)

	assert.Equal(t, []string{"email joan: Can Ruby play?", "push joan: Can Ruby play?"}, sendRemindersAt(t, env, "2027-04-07 09:00"))
}

func TestSendDueReminders_SkipsUserWhoTurnedThemOff(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	settings := model.NotificationSettings{UserID: env.CreatePlayer("Joan", "Ash").ID, MutedSquadIDs: []uuid.UUID{}}
	require.NoError(t, env.Notifications.SetSettings(t.Context(), settings))

	assert.Empty(t, sendRemindersAt(t, env, "2027-04-07 09:00"))
}

func TestRemindSquad_RemindsOtherMembersOfOwnSquad(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreatePlayer("Joan", "Ash")
	env.CreatePlayer("Opponent", "Birch")

	require.NoError(t, remindAsh(t, env, env.CreateConvenor("Margaret", "Ash")))

	assert.Equal(t, joanReminder, env.DeliverNotifications())
}

func TestRemindSquad_AllowsOneReminderInTwelveHours(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor := env.CreateConvenor("Margaret", "Ash")
	require.NoError(t, remindAsh(t, env, convenor))

	env.Clock.Advance(12*time.Hour - time.Second)
	testkit.RequireErrorCode(t, "reminder_too_soon", remindAsh(t, env, convenor))
	env.Clock.Advance(time.Second)
	assert.NoError(t, remindAsh(t, env, convenor))
}

func TestRemindSquad_AllowsAnotherReminderAfterDateChange(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor := env.CreateConvenor("Margaret", "Ash")
	require.NoError(t, remindAsh(t, env, convenor))

	env.UpdateAshBirchFixture("--starts-at", "2027-04-04 09:00")

	assert.NoError(t, remindAsh(t, env, convenor))
}
