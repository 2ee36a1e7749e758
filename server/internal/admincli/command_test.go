package admincli_test

import (
	"strings"
	"testing"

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

func TestAdmin_AppliesChanges(t *testing.T) {
	for expectedPattern, commandLines := range map[string][]string{
		`Elm\nOak WFC\n$`:              {"clubs|create|Oak", "clubs|update|oak|--name|Oak WFC", "clubs|list"},
		`Elm\n$`:                       {"clubs|create|Oak", "clubs|delete|Oak", "clubs|list"},
		`2028 +Family +15 +6 +0`:       {"grades|create|Family|--season|2028|--half-length|15", "grades|list"},
		`2027 +Masters +20 +5 +2`:      {"grades|update|Over 60s|--name|Masters|--players-per-side|5|--temporary-dismissal|2", "grades|list"},
		`DISMISSAL\n2027`:              {"grades|create|Family|--season|2028", "grades|delete|Family", "grades|list"},
		`Oak Seconds +Elm`:             {"squads|create|Oak|--grade|Over 60s|--club|Ash", "squads|update|Oak|--name|Oak Seconds|--club|Elm", "squads|list"},
		`Elm +Elm\n$`:                  {"squads|create|Oak|--grade|Over 60s|--club|Ash", "squads|delete|Oak", "squads|list"},
		`Semi Final +2027-05-01 09:00`: {"fixtures|create|Ash|Elm|--round|Semi Final|--starts-at|2027-05-01 09:00", "fixtures|list"},
	} {
		t.Run(commandLines[len(commandLines)-2], func(t *testing.T) {
			assert.Regexp(t, expectedPattern, runCommands(testkit.NewSeasonEnvironment(t), commandLines...))
		})
	}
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
