package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/config"
)

func TestLoadServerRefusesAShortSecret(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://localhost/feltvern")
	t.Setenv("JWT_SECRET", strings.Repeat("x", 31))

	_, err := config.LoadServer()

	assert.ErrorContains(t, err, "JWT_SECRET has 31 bytes")
}
