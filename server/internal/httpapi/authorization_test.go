package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryOperation_AllowsOnlyItsRoles(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, tested operation, association testAssociation) {
		allowedRoles := strings.Fields(tested.allowedRoles)

		// Refused roles go first, while the resource still exists.
		for role := range strings.FieldsSeq(everyone) {
			expectedStatuses := []int{http.StatusForbidden, http.StatusNotFound, http.StatusConflict}
			if role == "guest" {
				expectedStatuses = []int{http.StatusUnauthorized}
			}
			if !slices.Contains(allowedRoles, role) {
				assert.Contains(t, expectedStatuses, association.sendRequest(role, tested.method, tested.path, tested.body).Status, role)
			}
		}
		for _, role := range allowedRoles {
			response := association.sendRequest(role, tested.method, tested.path, tested.body)
			assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", role, response.Body)
		}
	})
}

func TestEveryOperation_EnforcesSecurityOfOpenAPIFile(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, tested operation, association testAssociation) {
		response := association.sendRequest("guest", tested.method, tested.path, tested.body)

		assert.Equal(t, tested.isPublic, response.Status != http.StatusUnauthorized)
	})
}
