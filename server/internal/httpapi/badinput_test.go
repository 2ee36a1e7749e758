package httpapi_test

import (
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

var (
	parameterPattern   = regexp.MustCompile(`(\$\w+)`)
	stringValuePattern = regexp.MustCompile(`: \[?("[^"]*")`)
	numberValuePattern = regexp.MustCompile(`: (\d+)`)
)

// listMutations returns text once for each match of pattern's group and each replacement.
func listMutations(text string, pattern *regexp.Regexp, replacements ...string) []string {
	var mutations []string
	for _, match := range pattern.FindAllStringSubmatchIndex(text, -1) {
		for _, replacement := range replacements {
			mutations = append(mutations, text[:match[2]]+replacement+text[match[3]:])
		}
	}
	return mutations
}

func listInvalidBodies(body string) []string {
	oversized := strings.Repeat(" ", 256<<10) + body + " "
	if body == "" {
		return []string{oversized}
	}
	return slices.Concat(
		[]string{oversized, "", "[]", body[:len(body)-1]},
		listMutations(body, stringValuePattern, `"abcd\u0000efgh"`, strconv.Quote(strings.Repeat("x", 10_000)), "1", "{}"),
		listMutations(body, numberValuePattern, "-1", "1e30", `"1"`))
}

func TestEveryOperation_RefusesInvalidInputWith4xx(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, tested operation, association testAssociation) {
		assertRefused := func(path, body string) {
			response := association.sendRequest(strings.Fields(tested.allowedRoles)[0], tested.method, path, body)
			assert.Equal(t, 4, response.Status/100, "%.100s %.200s: %s", path, body, response.Body)
		}

		for _, path := range listMutations(tested.path, parameterPattern, "%00", "%ff", strings.Repeat("9", 500)) {
			assertRefused(path, tested.body)
		}
		for _, body := range listInvalidBodies(tested.body) {
			assertRefused(tested.path, body)
		}
	})
}

func TestEveryOperation_ReturnsNo5xxForExtremeValues(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, tested operation, association testAssociation) {
		bodies := slices.Concat([]string{"{}", "null"},
			listMutations(tested.body, stringValuePattern, `""`, "null", `"0000-01-01T00:00:00+23:00"`, `"9999-12-31T23:59:59-23:00"`, strconv.Quote(uuid.NewString())),
			listMutations(tested.body, numberValuePattern, "0", "9223372036854775807"))

		for _, body := range bodies {
			response := association.sendRequest(strings.Fields(tested.allowedRoles)[0], tested.method, tested.path, body)
			assert.Less(t, response.Status, http.StatusInternalServerError, body)
		}
	})
}
