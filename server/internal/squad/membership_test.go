package squad_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/fixtureadmin"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/squad"
	"walkingfootballsquad.org/server/internal/testkit"
)

func getAffiliation(t *testing.T, env *testkit.Environment, user testkit.User) squad.Affiliation {
	affiliation, err := env.Squads.GetAffiliation(t.Context(), user.ID)
	require.NoError(t, err)
	return affiliation
}

func TestRequestMembership_ReplacesRejectedMembership(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user := env.CreatePendingMember("Joan", "Ash")
	env.MustRunAdmin("memberships", "reject", user.Email)

	_, err := env.Squads.RequestMembership(t.Context(), user.ID, env.FindSquad("Birch").ClubID, "B-12")

	require.NoError(t, err)
	membership := getAffiliation(t, env, user).Membership
	assert.Equal(t, model.MembershipPending, membership.Status)
	assert.Equal(t, "Birch", membership.ClubName)
}

func TestRequestMembership_RefusesApprovedMember(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user := env.CreateClubMember("Joan", "Ash")

	_, err := env.Squads.RequestMembership(t.Context(), user.ID, env.FindSquad("Birch").ClubID, "")

	testkit.RequireErrorCode(t, "already_member", err)
}

func TestWithdrawMembership_DeletesOnlyPendingMembership(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	pending, approved := env.CreatePendingMember("Joan", "Ash"), env.CreateClubMember("Colin", "Ash")

	require.NoError(t, env.Squads.WithdrawMembership(t.Context(), pending.ID))
	require.NoError(t, env.Squads.WithdrawMembership(t.Context(), approved.ID))

	assert.Nil(t, getAffiliation(t, env, pending).Membership)
	assert.NotNil(t, getAffiliation(t, env, approved).Membership)
}

func TestApproveMembership_RefusesUnverifiedEmail(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	signIn, err := env.Accounts.SignUp(t.Context(), account.Credentials{Email: "joan@example.org", Password: "password"}, "Joan")
	require.NoError(t, err)
	_, err = env.Squads.RequestMembership(t.Context(), signIn.UserID, env.FindSquad("Ash").ClubID, "")
	require.NoError(t, err)

	_, err = env.RunAdmin("memberships", "approve", "joan@example.org")

	testkit.RequireErrorCode(t, "email_not_verified", err)
}

func TestApproveMembership_ChangesNothingForSquadOfAnotherClub(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user := env.CreatePendingMember("Joan", "Ash")

	_, err := env.RunAdmin("memberships", "approve", user.Email, "--squad", "Birch")

	require.ErrorContains(t, err, `belongs to club "Ash"`)
	assert.Equal(t, model.MembershipPending, getAffiliation(t, env, user).Membership.Status)
}

func TestRejectMembership_RemovesMemberFromSquads(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user := env.CreatePlayer("Joan", "Ash")

	env.MustRunAdmin("memberships", "reject", user.Email)

	assert.Empty(t, getAffiliation(t, env, user).Squads)
}

func TestAddMember_RefusesPendingMember(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user := env.CreatePendingMember("Joan", "Ash")

	_, err := env.RunAdmin("squads", "add-member", "Ash", user.Email)

	assert.ErrorContains(t, err, "is pending, expected approved")
}

func TestAddMember_KeepsConvenorRoleOnRepeat(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user := env.CreateConvenor("Joan", "Ash")

	env.MustRunAdmin("squads", "add-member", "ash", user.Email)

	assert.Equal(t, []string{"player", "convenor"}, getAffiliation(t, env, user).Roles)
}

func TestAddMember_ListsChoicesForAmbiguousSquad(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user := env.CreateClubMember("Joan", "Ash")
	_, err := env.ImportFixtures("date,home,away\n1/4/28 9:00,Ash,Birch", fixtureadmin.ImportOptions{Season: 2028, GradeName: "Over 70s"})
	require.NoError(t, err)

	_, err = env.RunAdmin("squads", "add-member", "Ash", user.Email)

	assert.ErrorContains(t, err, `--grade "Over 70s" --season 2028, --grade "Over 60s" --season 2027`)
}

func TestRequestMembership_EmailsAdmin(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	env.CreatePendingMember("Joan", "Ash")

	assert.Equal(t, []string{"email admin: New membership request"}, env.DeliverNotifications())
}

func TestMembershipDecision_EmailsApplicant(t *testing.T) {
	for decision, expected := range map[string]string{"approve": "email joan: Welcome to Ash", "reject": "email joan: Your membership of Ash"} {
		t.Run(decision, func(t *testing.T) {
			env := testkit.NewSeasonEnvironment(t)

			env.MustRunAdmin("memberships", decision, env.CreatePendingMember("Joan", "Ash").Email)

			assert.Contains(t, env.DeliverNotifications(), expected)
		})
	}
}
