package account_test

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/testkit"
)

const email = "joan@example.org"

func verifyCode(t *testing.T, env *testkit.Environment, code string) (account.SignIn, error) {
	return env.Accounts.VerifyEmailCode(t.Context(), email, code, uuid.Nil)
}

func createUnverifiedApplicant(t *testing.T, env *testkit.Environment) account.SignIn {
	signIn := signUpUser(t, env, validCredentials)
	_, err := env.Squads.RequestMembership(t.Context(), signIn.UserID, env.FindSquad("Ash").ClubID, "")
	require.NoError(t, err)
	return signIn
}

func TestVerifyEmailCode_CreatesVerifiedAccountWithNoName(t *testing.T) {
	env := testkit.NewEnvironment(t)

	signIn, err := verifyCode(t, env, env.RequestCode(email))

	require.NoError(t, err)
	user, err := env.Accounts.GetUser(t.Context(), signIn.UserID)
	require.NoError(t, err)
	assert.NotNil(t, user.EmailVerifiedAt)
	assert.Empty(t, user.Name)
}

func TestVerifyEmailCode_RefusesSecondUse(t *testing.T) {
	env := testkit.NewEnvironment(t)
	code := env.RequestCode(email)
	_, err := verifyCode(t, env, code)
	require.NoError(t, err)

	_, err = verifyCode(t, env, code)

	testkit.RequireErrorCode(t, "invalid_code", err)
}

func TestVerifyEmailCode_RefusesCodeAfterTenMinutes(t *testing.T) {
	env := testkit.NewEnvironment(t)
	code := env.RequestCode(email)
	env.Clock.Advance(10 * time.Minute)

	_, err := verifyCode(t, env, code)

	testkit.RequireErrorCode(t, "invalid_code", err)
}

func TestVerifyEmailCode_VoidsCodeAfterFiveWrongAttempts(t *testing.T) {
	env := testkit.NewEnvironment(t)
	for wrongAttemptCount, expectedCode := range map[int]string{4: "", 5: "invalid_code"} {
		code := env.RequestCode(email)
		for range wrongAttemptCount {
			_, err := verifyCode(t, env, "wrong!")
			require.Error(t, err)
		}

		_, err := verifyCode(t, env, code)

		assert.Equal(t, expectedCode, testkit.GetErrorCode(err), "after %d wrong attempts", wrongAttemptCount)
	}
}

func TestVerifyEmailCode_ResetsUnverifiedAccountWithoutItsToken(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	earlier := createUnverifiedApplicant(t, env)

	signIn, err := verifyCode(t, env, env.RequestCode(email))

	require.NoError(t, err)
	assert.True(t, signIn.CredentialsReset)
	assert.Zero(t, env.CountRows("club_memberships"))
	_, err = env.Accounts.AuthenticateToken(t.Context(), earlier.Token)
	require.ErrorIs(t, err, account.ErrUnauthenticated)
	_, err = env.Accounts.LogIn(t.Context(), validCredentials)
	testkit.RequireErrorCode(t, "invalid_credentials", err)
}

func TestVerifyEmailCode_KeepsUnverifiedAccountWithItsToken(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	earlier := createUnverifiedApplicant(t, env)

	signIn, err := env.Accounts.VerifyEmailCode(t.Context(), email, env.RequestCode(email), earlier.UserID)

	require.NoError(t, err)
	assert.False(t, signIn.CredentialsReset)
	assert.Equal(t, 1, env.CountRows("club_memberships"))
	_, err = env.Accounts.LogIn(t.Context(), validCredentials)
	assert.NoError(t, err)
}

func TestSendEmailCode_ReportsMailFailure(t *testing.T) {
	env := testkit.NewEnvironment(t)
	env.Mailer.Err = errors.New("connection refused")

	err := env.Accounts.SendEmailCode(t.Context(), email, testkit.ClientIP)

	testkit.RequireErrorCode(t, "mail_unavailable", err)
}

func TestSendEmailCode_IsRateLimitedPerEmail(t *testing.T) {
	env := testkit.NewEnvironment(t)
	for range 5 {
		env.RequestCode(email)
	}

	sameEmailErr := env.Accounts.SendEmailCode(t.Context(), email, testkit.ClientIP)
	otherEmailErr := env.Accounts.SendEmailCode(t.Context(), "colin@example.org", testkit.ClientIP)

	testkit.RequireErrorCode(t, "rate_limited", sameEmailErr)
	assert.NoError(t, otherEmailErr)
}

func TestSendEmailCode_IsRateLimitedPerIP(t *testing.T) {
	env := testkit.NewEnvironment(t)
	for index := range 200 {
		env.RequestCode(fmt.Sprintf("member%d@example.org", index))
	}

	err := env.Accounts.SendEmailCode(t.Context(), email, testkit.ClientIP)

	testkit.RequireErrorCode(t, "rate_limited", err)
}

func TestVerifyEmailCode_DropsDeletionRequestOfUnverifiedSignUp(t *testing.T) {
	env := testkit.NewEnvironment(t)
	require.NoError(t, env.Deletions.RequestDeletion(t.Context(), signUpUser(t, env, validCredentials).UserID))

	_, err := verifyCode(t, env, env.RequestCode(email))

	require.NoError(t, err)
	assert.NotContains(t, env.MustRunAdmin("deletions", "list"), email)
}

func TestSendEmailCode_StoresNoPlainCode(t *testing.T) {
	env := testkit.NewEnvironment(t)

	code := env.RequestCode(email)

	var stored model.EmailCode
	require.NoError(t, env.DB.Take(&stored).Error)
	assert.Len(t, stored.CodeHMAC, sha256.Size)
	assert.NotContains(t, string(stored.CodeHMAC), code)
}

func TestCodeRequestRoute_RespondsAlikeForKnownAndUnknownEmail(t *testing.T) {
	env := testkit.NewEnvironment(t)
	server := env.StartServer()

	for _, requestedEmail := range []string{env.CreateUser("Joan").Email, "unknown@example.org"} {
		response := server.CallRoute("", http.MethodPost, "/auth/code/request", api.EmailCodeRequest{Email: requestedEmail})

		assert.Equal(t, http.StatusNoContent, response.Status, requestedEmail)
	}
}
