package admincli_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"github.com/stretchr/testify/assert"

	"walkingfootballsquad.org/server/internal/testkit"
)

// runCommands runs each "|"-separated command line, and returns the output of the last.
func runCommands(env *testkit.Environment, commandLines ...string) (output string) {
	for _, commandLine := range commandLines {
		output = env.MustRunAdmin(strings.Split(commandLine, "|")...)
	}
	return output
}

func TestClubsUpdate_RenamesClub(t *testing.T) {
	output := runCommands(testkit.NewSeasonEnvironment(t),
		"clubs|create|Oak", "clubs|update|oak|--name|Oak WFC", "clubs|list")

	assert.Regexp(t, `Elm\nOak WFC\n$`, output)
}

func TestClubsDelete_DeletesUnusedClub(t *testing.T) {
	output := runCommands(testkit.NewSeasonEnvironment(t),
		"clubs|create|Oak", "clubs|delete|Oak", "clubs|list")

	assert.Regexp(t, `Elm\n$`, output)
}

func TestGradesCreate_DefaultsOmittedSettings(t *testing.T) {
	output := runCommands(testkit.NewSeasonEnvironment(t),
		"grades|create|Family|--season|2028|--half-length|15", "grades|list")

	assert.Regexp(t, `2028 +Family +15 +6 +0`, output)
}

func TestGradesUpdate_ChangesOnlyGivenSettings(t *testing.T) {
	output := runCommands(testkit.NewSeasonEnvironment(t),
		"grades|update|Over 60s|--name|Masters|--players-per-side|5|--temporary-dismissal|2", "grades|list")

	assert.Regexp(t, `2027 +Masters +20 +5 +2`, output)
}

func TestGradesDelete_DeletesUnusedGrade(t *testing.T) {
	output := runCommands(testkit.NewSeasonEnvironment(t),
		"grades|create|Family|--season|2028", "grades|delete|Family", "grades|list")

	assert.Regexp(t, `DISMISSAL\n2027`, output)
}

func TestSquadsUpdate_ChangesNameAndClub(t *testing.T) {
	output := runCommands(testkit.NewSeasonEnvironment(t),
		"squads|create|Oak|--grade|Over 60s|--club|Ash", "squads|update|Oak|--name|Oak Seconds|--club|Elm", "squads|list")

	assert.Regexp(t, `Oak Seconds +Elm`, output)
}

func TestSquadsDelete_DeletesUnusedSquad(t *testing.T) {
	output := runCommands(testkit.NewSeasonEnvironment(t),
		"squads|create|Oak|--grade|Over 60s|--club|Ash", "squads|delete|Oak", "squads|list")

	assert.Regexp(t, `Elm +Elm\n$`, output)
}

func TestFixturesCreate_AcceptsFinalsRound(t *testing.T) {
	output := runCommands(testkit.NewSeasonEnvironment(t),
		"fixtures|create|Ash|Elm|--round|Semi Final|--starts-at|2027-05-01 09:00", "fixtures|list")

	assert.Regexp(t, `Semi Final +2027-05-01 09:00`, output)
}

func TestMembershipsList_FiltersPendingMemberships(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreatePendingMember("Joan", "Ash")
	env.CreateClubMember("Colin", "Ash")

	output := runCommands(env, "memberships|list|--pending")

	assert.Contains(t, output, "joan@example.org")
	assert.NotContains(t, output, "colin@example.org")
}

func TestAdmin_ExitsNonZeroOnRefusal(t *testing.T) {
	command := testkit.NewEnvironment(t).BuildProcess().NewCommand("admin", "clubs", "delete", "Oak")

	output, err := command.CombinedOutput()

	require.EqualError(t, err, "exit status 1")
	assert.Contains(t, string(output), `no club is named "Oak"`)
}

func TestAdmin_NamesCauseOfRefusal(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	for commandLine, expectedCause := range map[string]string{
		"clubs|create|ASH":                          `club "ASH" already exists`,
		"clubs|delete|Ash":                          "while it has squads or memberships",
		"grades|delete|Over 60s":                    "while it has squads or fixtures",
		"grades|update|Over 60s|--half-length|0":    "half length is 0, expected 1 to 60",
		"squads|delete|Ash":                         "while it has fixtures",
		"squads|update|Ash|--name|Birch":            `squad "Birch" already exists`,
		"memberships|approve|unknown@example.org":   "no account has email",
		"fixtures|update|12|--venue|Oak Park":       "is not a fixture ID",
		"fixtures|import|missing.csv|--season|2027": "no such file",
		"fixtures|imprt":                            "unknown command",
	} {
		_, err := env.RunAdmin(strings.Split(commandLine, "|")...)

		assert.ErrorContains(t, err, expectedCause)
	}
}

func TestRemoveMember_RemovesOnlyNamedChild(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreateChild(env.CreatePlayer("Joan", "Ash"), "Ruby", "Ash")

	roster := runCommands(env, "squads|remove-member|Ash|joan@example.org|--child|ruby", "squads|list-members|Ash")

	assert.Regexp(t, `CONVENOR\nJoan .*\n$`, roster)
}

func TestCopyMembers_CopiesAdultsChildrenAndConvenorRole(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreateChild(env.CreateConvenor("Joan", "Ash"), "Ruby", "Ash")
	expected := runCommands(env, "squads|list-members|Ash")
	runCommands(env, "grades|create|Masters|--season|2028", "squads|create|Ash|--grade|Masters|--club|Ash")

	runCommands(env, "squads|copy-members|--season|2028")

	assert.Equal(t, expected, runCommands(env, "squads|list-members|Ash|--season|2028"))
}
