package availability_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/app"
	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestGetSquadAvailability_EqualsUncachedResultAfterEachKindOfChange(t *testing.T) {
	updateProfile := func(env *testkit.Environment, user testkit.User, update account.ProfileUpdate) {
		require.NoError(t, env.Accounts.UpdateProfile(t.Context(), user.ID, update))
	}
	for name, applyChange := range map[string]func(env *testkit.Environment, parent testkit.User){
		"changed answer": func(env *testkit.Environment, parent testkit.User) {
			env.SetAnswer(parent, env.FindFixture("Ash", "Birch").ID, model.AnswerNo)
		},
		"answers cleared by a new date": func(env *testkit.Environment, _ testkit.User) {
			env.UpdateAshBirchFixture("--starts-at", "2027-04-04 09:00")
		},
		"added member": func(env *testkit.Environment, _ testkit.User) {
			env.CreatePlayer("Colin", "Ash")
		},
		"removed member": func(env *testkit.Environment, parent testkit.User) {
			env.MustRunAdmin("squads", "remove-member", "Ash", parent.Email)
		},
		"promoted member": func(env *testkit.Environment, parent testkit.User) {
			env.MustRunAdmin("squads", "add-member", "Ash", parent.Email, "--convenor")
		},
		"renamed user": func(env *testkit.Environment, parent testkit.User) {
			updateProfile(env, parent, account.ProfileUpdate{Name: new("Joan Abara")})
		},
		"new phone": func(env *testkit.Environment, parent testkit.User) {
			updateProfile(env, parent, account.ProfileUpdate{Phone: new("02 5550 1000")})
		},
		"renamed child": func(env *testkit.Environment, _ testkit.User) {
			require.NoError(t, env.DB.Exec("UPDATE children SET name = 'Ruby Abara'").Error)
		},
		"deleted user": func(env *testkit.Environment, parent testkit.User) {
			require.NoError(t, account.DeleteUser(env.DB, parent.ID))
		},
	} {
		t.Run(name, func(t *testing.T) {
			env := testkit.NewSeasonEnvironment(t)
			convenor, parent := env.CreateConvenor("Margaret", "Ash"), env.CreatePlayer("Joan", "Ash")
			env.SetAnswer(parent, env.FindFixture("Ash", "Birch").ID, model.AnswerYes)
			env.CreateChild(parent, "Ruby", "Ash")
			readMembers := func(service *availability.Service) []availability.Member {
				result, err := service.GetSquadAvailability(t.Context(), convenor.ID, env.FindSquad("Ash").ID, uuid.Nil)
				require.NoError(t, err)
				return result.Members
			}
			before := readMembers(env.Availability)

			applyChange(env, parent)

			expected := readMembers(app.NewHandlers(env.DB, env.Dependencies).Availability)
			require.NotEqual(t, expected, before)
			assert.Equal(t, expected, readMembers(env.Availability))
		})
	}
}

func TestGetSquadAvailability_ReturnsFirstAnswerAfterCachedRead(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player := env.CreatePlayer("Joan", "Ash")
	listAshMembers(t, env, player)

	env.SetAnswer(player, env.FindFixture("Ash", "Birch").ID, model.AnswerYes)

	assert.Equal(t, new(model.AnswerYes), listAshMembers(t, env, player)["Joan"].Answer)
}

func TestGetSquadAvailability_DoesNotCacheRedaction(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor := env.CreateChild(env.CreateConvenor("Margaret", "Ash"), "Ruby", "Ash")

	listAshMembers(t, env, env.CreateChild(env.CreateClubMember("Priya", "Ash"), "Arjun", "Ash"))

	assert.Contains(t, listAshMembers(t, env, convenor), "Ruby")
}
