package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/config"
)

func loadWith(name, value string) (config.Config, error) {
	environment := config.Environment{"DATABASE_URL": "postgres://localhost/versicle", "SECRET_KEY": strings.Repeat("k", 32)}
	environment[name] = value
	return config.Load(environment)
}

func TestLoad_NamesTheInvalidVariable(t *testing.T) {
	for _, invalid := range []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"SECRET_KEY", ""},
		{"SECRET_KEY", "short"},
		{"DATABASE_POOL_SIZE", "0"},
		{"PUBLIC_URL", "lyrics.example.org"},
		{"PUBLIC_URL", "https://example.org/lyrics"},
		{"TRUSTED_PROXIES", "localhost"},
	} {
		_, err := loadWith(invalid.name, invalid.value)

		assert.ErrorContains(t, err, invalid.name)
	}
}

func TestLoad_RemovesTheTrailingSlashOfPublicURL(t *testing.T) {
	loaded, err := loadWith("PUBLIC_URL", "https://lyrics.example.org/")

	require.NoError(t, err)
	assert.Equal(t, "https://lyrics.example.org", loaded.PublicURL)
}
