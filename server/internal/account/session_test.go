package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestAuthenticateToken_RefusesTokenAfter180Days(t *testing.T) {
	env := testkit.NewEnvironment(t)
	user := env.CreateUser("Joan")
	env.Clock.Advance(180*24*time.Hour + time.Second)

	_, err := env.Accounts.AuthenticateToken(t.Context(), user.Token)

	assert.ErrorIs(t, err, account.ErrUnauthenticated)
}

func TestAuthenticateToken_RefusesRevokedSession(t *testing.T) {
	env := testkit.NewEnvironment(t)
	user := env.CreateUser("Joan")
	require.NoError(t, env.Accounts.RevokeSession(t.Context(), user.SessionID))

	_, err := env.Accounts.AuthenticateToken(t.Context(), user.Token)

	assert.ErrorIs(t, err, account.ErrUnauthenticated)
}

func TestAuthenticateToken_RefusesTokenOfAnotherSecret(t *testing.T) {
	env := testkit.NewEnvironment(t)
	user := env.CreateUser("Joan")
	env.Accounts.Secret = []byte(strings.Repeat("x", 32))

	_, err := env.Accounts.AuthenticateToken(t.Context(), user.Token)

	assert.ErrorIs(t, err, account.ErrUnauthenticated)
}

func TestDeleteExpiredRows_DeletesOnlyExpiredSessions(t *testing.T) {
	env := testkit.NewEnvironment(t)
	env.CreateUser("Joan")
	env.Clock.Advance(181 * 24 * time.Hour)
	current := env.CreateUser("Colin")

	require.NoError(t, env.Accounts.DeleteExpiredRows(t.Context()))

	sessionIDs, err := database.FindRows[uuid.UUID](env.DB.Raw("SELECT id FROM sessions"))
	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{current.SessionID}, sessionIDs)
}
