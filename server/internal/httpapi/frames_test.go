package httpapi

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func FuzzParseClientFrame(f *testing.F) {
	f.Add([]byte(`{"type":"join","payload":{"squadId":"` + uuid.Max.String() + `"}}`))
	f.Add([]byte(`{"type":"message:send","payload":{"clientId":"c1","text":"Hello"}}`))
	f.Add([]byte(`{"type":"message:send","payload":null}`))
	f.Add([]byte(`{"type":"ping"}`))
	f.Add([]byte(`[`))
	f.Fuzz(func(t *testing.T, content []byte) {
		frames, err := parseClientFrame(content)
		if err == nil {
			require.NotZero(t, frames)
			return
		}
		status, _ := toErrorResponse(err)
		require.Equal(t, http.StatusBadRequest, status)
	})
}
