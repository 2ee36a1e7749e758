package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"walkingfootballsquad.org/server/internal/config"
)

func TestLoad_NamesInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":          "",
		"JWT_SECRET":            "too short",
		"ASSOCIATION_TIME_ZONE": "Sydney",
	} {
		t.Run(name, func(t *testing.T) {
			t.Setenv("DATABASE_URL", "postgres:///wfsquad")
			t.Setenv("JWT_SECRET", strings.Repeat("x", 32))
			t.Setenv("ASSOCIATION_TIME_ZONE", "Europe/London")
			t.Setenv(name, value)

			_, err := config.Load[config.Server]()

			assert.ErrorContains(t, err, name)
		})
	}
}
