package deletion_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/testkit"
)

func dumpEveryTable(t *testing.T, env *testkit.Environment) string {
	var dump string
	require.NoError(t, env.DB.Raw("SELECT schema_to_xml('public', true, false, '')::text").Scan(&dump).Error)
	return strings.ToLower(dump)
}

func TestCompleteDeletion_LeavesNoPersonalDataInAnyTable(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user, convenor := env.CreatePlayer("Priya Nair", "Ash"), env.CreateConvenor("Margaret", "Ash")
	require.NoError(t, env.Accounts.UpdateProfile(t.Context(), user.ID, account.ProfileUpdate{Phone: new("02 5550 1000")}))
	env.UpdateAshBirchFixture("--referee", user.Email)
	for _, member := range []testkit.User{user, env.CreateChild(user, "Arjun", "Ash")} {
		env.SetAshSelection(convenor, member, true)
		env.SetAnswer(member, env.FindFixture("Ash", "Birch").ID, model.AnswerNo)
	}
	env.PostAshMessage(user, "Hello")
	require.NoError(t, env.Deletions.RequestDeletion(t.Context(), user.ID))
	require.Contains(t, dumpEveryTable(t, env), "arjun")

	env.MustRunAdmin("deletions", "complete", user.Email)

	assert.NotRegexp(t, `priya|5550 1000|arjun`, dumpEveryTable(t, env))
}

func TestCompleteDeletion_RefusesCancelledRequest(t *testing.T) {
	env := testkit.NewEnvironment(t)
	user := env.CreateUser("Priya")
	require.NoError(t, env.Deletions.RequestDeletion(t.Context(), user.ID))
	require.NoError(t, env.Deletions.CancelDeletion(t.Context(), user.ID))

	_, err := env.RunAdmin("deletions", "complete", user.Email)

	assert.ErrorContains(t, err, "has not requested deletion")
}

func TestListRequests_CountsDaysFromFirstRequest(t *testing.T) {
	env := testkit.NewEnvironment(t)
	user := env.CreateUser("Priya")
	require.NoError(t, env.Deletions.RequestDeletion(t.Context(), user.ID))
	env.Clock.Advance(12 * 24 * time.Hour)
	require.NoError(t, env.Deletions.RequestDeletion(t.Context(), user.ID))

	assert.Regexp(t, `priya@example.org +Priya +2027-04-01 +18\n`, env.MustRunAdmin("deletions", "list"))
}

func TestRequestDeletion_EmailsAdmin(t *testing.T) {
	env := testkit.NewEnvironment(t)

	require.NoError(t, env.Deletions.RequestDeletion(t.Context(), env.CreateUser("Joan").ID))

	assert.Equal(t, []string{"email admin: Data deletion request"}, env.DeliverNotifications())
}
