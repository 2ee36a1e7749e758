package account_test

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

func newCredentials(email, password string) account.Credentials {
	return account.Credentials{Email: email, Password: password, ClientIP: testkit.ClientIP}
}

var validCredentials = newCredentials("joan@example.org", "correct horse")

func signUpUser(t *testing.T, env *testkit.Environment, credentials account.Credentials) account.SignIn {
	signIn, err := env.Accounts.SignUp(t.Context(), credentials, "Joan Abara")
	require.NoError(t, err)
	return signIn
}

func failLogIns(t *testing.T, env *testkit.Environment, attemptCount int) {
	for range attemptCount {
		_, err := env.Accounts.LogIn(t.Context(), newCredentials(validCredentials.Email, "wrong password"))
		testkit.RequireErrorCode(t, "invalid_credentials", err)
	}
}

func TestSignUp_SignsInUnverified(t *testing.T) {
	env := testkit.NewEnvironment(t)

	signIn := signUpUser(t, env, validCredentials)

	session, err := env.Accounts.AuthenticateToken(t.Context(), signIn.Token)
	require.NoError(t, err)
	user, err := env.Accounts.GetUser(t.Context(), session.UserID)
	require.NoError(t, err)
	assert.Nil(t, user.EmailVerifiedAt)
}

func TestSignUp_RefusesTakenEmailInAnyCase(t *testing.T) {
	env := testkit.NewEnvironment(t)
	signUpUser(t, env, validCredentials)

	_, err := env.Accounts.SignUp(t.Context(), newCredentials(" JOAN@example.org ", "other password"), "Joan")

	testkit.RequireErrorCode(t, "email_taken", err)
}

func TestSignUp_RefusesPasswordOutsideLimits(t *testing.T) {
	env := testkit.NewEnvironment(t)
	for _, password := range []string{"1234567", "ééééééé", strings.Repeat("a", 73), strings.Repeat("é", 37)} {
		_, err := env.Accounts.SignUp(t.Context(), newCredentials("joan@example.org", password), "Joan")

		testkit.RequireErrorCode(t, "invalid_request", err)
	}
}

func TestLogIn_IgnoresEmailCaseAndSpaces(t *testing.T) {
	env := testkit.NewEnvironment(t)
	expected := signUpUser(t, env, validCredentials)

	signIn, err := env.Accounts.LogIn(t.Context(), newCredentials(" Joan@Example.org ", validCredentials.Password))

	require.NoError(t, err)
	assert.Equal(t, expected.UserID, signIn.UserID)
}

func TestLogIn_GivesSameErrorForUnknownEmailAndWrongPassword(t *testing.T) {
	env := testkit.NewEnvironment(t)
	signUpUser(t, env, validCredentials)

	_, wrongPasswordErr := env.Accounts.LogIn(t.Context(), newCredentials(validCredentials.Email, "wrong password"))
	_, unknownEmailErr := env.Accounts.LogIn(t.Context(), newCredentials("unknown@example.org", "wrong password"))

	testkit.RequireErrorCode(t, "invalid_credentials", wrongPasswordErr)
	assert.Equal(t, wrongPasswordErr, unknownEmailErr)
}

func TestLogIn_RefusesPasswordThatOnlyMatchesIn72Bytes(t *testing.T) {
	env := testkit.NewEnvironment(t)
	password := strings.Repeat("a", 72)
	signUpUser(t, env, newCredentials("joan@example.org", password))

	_, err := env.Accounts.LogIn(t.Context(), newCredentials("joan@example.org", password+"b"))

	testkit.RequireErrorCode(t, "invalid_credentials", err)
}

func TestLogIn_IsRateLimitedAfterTenFailures(t *testing.T) {
	env := testkit.NewEnvironment(t)
	signUpUser(t, env, validCredentials)
	failLogIns(t, env, 10)

	_, err := env.Accounts.LogIn(t.Context(), validCredentials)

	testkit.RequireErrorCode(t, "rate_limited", err)
}

func TestLogIn_SucceedsAfterRateLimitWindow(t *testing.T) {
	env := testkit.NewEnvironment(t)
	signUpUser(t, env, validCredentials)
	failLogIns(t, env, 10)
	env.Clock.Advance(15 * time.Minute)

	_, err := env.Accounts.LogIn(t.Context(), validCredentials)

	assert.NoError(t, err)
}

func TestLogIn_DoesNotCountSuccesses(t *testing.T) {
	env := testkit.NewEnvironment(t)
	signUpUser(t, env, validCredentials)

	for range 11 {
		_, err := env.Accounts.LogIn(t.Context(), validCredentials)

		require.NoError(t, err)
	}
}

func TestSetPassword_RevokesOnlyOtherSessions(t *testing.T) {
	env := testkit.NewEnvironment(t)
	other, current := env.CreateUser("Joan"), env.CreateUser("Joan")

	err := env.Accounts.SetPassword(t.Context(), model.Session{ID: current.SessionID, UserID: current.ID}, "new password")

	require.NoError(t, err)
	_, err = env.Accounts.AuthenticateToken(t.Context(), other.Token)
	require.ErrorIs(t, err, account.ErrUnauthenticated)
	_, err = env.Accounts.AuthenticateToken(t.Context(), current.Token)
	assert.NoError(t, err)
}

func TestLogIn_IsRateLimitedPerIP(t *testing.T) {
	env := testkit.NewEnvironment(t)
	failLogIns(t, env, 1)
	// Setting the counter avoids 299 more bcrypt comparisons.
	require.NoError(t, env.DB.Exec("UPDATE rate_limit_counters SET attempt_count = 300").Error)

	_, err := env.Accounts.LogIn(t.Context(), newCredentials("colin@example.org", "wrong password"))

	testkit.RequireErrorCode(t, "rate_limited", err)
}

func TestSignUp_LimitsNameTo100CodePoints(t *testing.T) {
	env := testkit.NewEnvironment(t)

	for length, expectedCode := range map[int]string{100: "", 101: "invalid_request"} {
		_, err := env.Accounts.SignUp(t.Context(), validCredentials, strings.Repeat("é", length))

		assert.Equal(t, expectedCode, testkit.GetErrorCode(err), length)
	}
}
