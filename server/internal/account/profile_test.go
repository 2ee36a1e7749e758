package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestUpdateProfile_RemovesPhoneWhenEmpty(t *testing.T) {
	env := testkit.NewEnvironment(t)
	userID := env.CreateUser("Joan").ID
	require.NoError(t, env.Accounts.UpdateProfile(t.Context(), userID, account.ProfileUpdate{Phone: new("(02) 5550-1000")}))

	require.NoError(t, env.Accounts.UpdateProfile(t.Context(), userID, account.ProfileUpdate{Phone: new("")}))

	user, err := env.Accounts.GetUser(t.Context(), userID)
	require.NoError(t, err)
	assert.Empty(t, user.Phone)
}
