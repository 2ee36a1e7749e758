package testkit

import (
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/fixtureadmin"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/squad"
)

// ClientIP is the address of every caller that a builder creates.
const ClientIP = "127.0.0.1"

const seasonCSV = `round,date,time,home,away,venue
1,2027-04-03,09:00,Ash,Birch,Ash Park
1,2027-04-03,10:00,Cedar,Elm,Cedar Park
2,2027-04-10,09:00,Cedar,Ash,Cedar Park
2,2027-04-10,10:00,Elm,Birch,Elm Park
`

var codePattern = regexp.MustCompile(`code is (\d{6})`)

// User is a signed-in user with a verified email.
type User struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	Email     string
	Token     string
	Person    model.PersonRef
}

// NewSeasonEnvironment returns an Environment whose grade has Ash v Birch and Cedar v Elm on
// 3 April, then Cedar v Ash and Elm v Birch on 10 April. Each squad has a club of its own name.
func NewSeasonEnvironment(t testing.TB) *Environment {
	env := NewEnvironment(t)
	env.MustImportWithOverwrite(seasonCSV)
	return env
}

// NewImportOptions returns the options that import into Over 60s, 2027.
func NewImportOptions() fixtureadmin.ImportOptions {
	return fixtureadmin.ImportOptions{Season: 2027, GradeName: "Over 60s"}
}

// ImportFixtures imports the text of a fixture file.
func (e *Environment) ImportFixtures(csv string, options fixtureadmin.ImportOptions) (fixtureadmin.ImportReport, error) {
	return e.Admin.Fixtures.ImportFixtures(e.t.Context(), strings.NewReader(csv), options)
}

// MustImportWithOverwrite imports into Over 60s with --overwrite, and fails the test on an error.
func (e *Environment) MustImportWithOverwrite(csv string) fixtureadmin.ImportReport {
	e.t.Helper()
	options := NewImportOptions()
	options.Overwrite = true
	report, err := e.ImportFixtures(csv, options)
	require.NoError(e.t, err)
	return report
}

// FindFixture returns the earliest fixture between two squads.
func (e *Environment) FindFixture(homeName, awayName string) competition.Fixture {
	var fixture competition.Fixture
	require.NoError(e.t, competition.QueryFixtures(e.DB).
		Where("home.name = ? AND away.name = ?", homeName, awayName).Order("starts_at").Take(&fixture).Error)
	return fixture
}

// FindSquad returns the one squad with name.
func (e *Environment) FindSquad(name string) competition.Squad {
	squad, err := competition.ResolveSquad(e.DB, competition.SquadSelector{Name: name})
	require.NoError(e.t, err)
	return squad
}

// RequestCode sends an email code to email and returns it.
func (e *Environment) RequestCode(email string) string {
	require.NoError(e.t, e.Accounts.SendEmailCode(e.t.Context(), email, ClientIP))
	for _, message := range slices.Backward(e.Mailer.List()) {
		if match := codePattern.FindStringSubmatch(message.Body); match != nil {
			return match[1]
		}
	}
	require.FailNow(e.t, "no email has a code")
	return ""
}

// CreateUser creates a user with no club. "Joan Abara" gets the email joan.abara@example.org
// and the push token joan.abara.
func (e *Environment) CreateUser(name string) User {
	ctx := e.t.Context()
	email := strings.ToLower(strings.ReplaceAll(name, " ", ".")) + "@example.org"
	signIn, err := e.Accounts.VerifyEmailCode(ctx, email, e.RequestCode(email), uuid.Nil)
	require.NoError(e.t, err)
	require.NoError(e.t, e.Accounts.UpdateProfile(ctx, signIn.UserID, account.ProfileUpdate{Name: &name}))
	session, err := e.Accounts.AuthenticateToken(ctx, signIn.Token)
	require.NoError(e.t, err)
	require.NoError(e.t, e.Notifications.RegisterPushToken(ctx, session.ID, getLocalPart(email)))
	return User{
		ID: signIn.UserID, SessionID: session.ID, Email: email, Token: signIn.Token,
		Person: model.PersonRef{Kind: model.PersonUser, ID: signIn.UserID},
	}
}

// CreatePendingMember creates a user who has applied to the club of squadName.
func (e *Environment) CreatePendingMember(name, squadName string) User {
	user := e.CreateUser(name)
	_, err := e.Squads.RequestMembership(e.t.Context(), user.ID, e.FindSquad(squadName).ClubID, "")
	require.NoError(e.t, err)
	return user
}

// CreateClubMember creates an approved member of the club of squadName, who is in no squad.
func (e *Environment) CreateClubMember(name, squadName string) User {
	user := e.CreatePendingMember(name, squadName)
	e.MustRunAdmin("memberships", "approve", user.Email)
	e.DiscardNotifications()
	return user
}

// CreatePlayer creates a member of squadName.
func (e *Environment) CreatePlayer(name, squadName string) User {
	user := e.CreateClubMember(name, squadName)
	e.MustRunAdmin("squads", "add-member", squadName, user.Email)
	return user
}

// CreateConvenor creates a convenor of squadName.
func (e *Environment) CreateConvenor(name, squadName string) User {
	user := e.CreateClubMember(name, squadName)
	e.MustRunAdmin("squads", "add-member", squadName, user.Email, "--convenor")
	return user
}

// CreateChild adds a child of parent to squadName. The result is the parent acting for the child: only its Person differs.
func (e *Environment) CreateChild(parent User, name, squadName string) User {
	child, err := e.Squads.CreateChild(e.t.Context(), parent.ID,
		squad.ChildInput{Name: name, BirthYear: 2014, SquadIDs: []uuid.UUID{e.FindSquad(squadName).ID}})
	require.NoError(e.t, err)
	parent.Person = model.PersonRef{Kind: model.PersonChild, ID: child.ID}
	return parent
}

// CreateReferee creates a user with no club who referees Ash v Birch.
func (e *Environment) CreateReferee(name string) User {
	user := e.CreateUser(name)
	e.UpdateAshBirchFixture("--referee", user.Email)
	e.DiscardNotifications()
	return user
}
