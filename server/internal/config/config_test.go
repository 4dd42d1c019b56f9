package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildEnvironment(name, value string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":   "dbname=baton",
		"PUBLIC_URL":     "https://baton.example.com",
		"SECRET_KEY":     strings.Repeat("k", 32),
		"FILE_DIRECTORY": "/var/lib/baton",
		"SMTP_HOST":      "smtp.example.com",
		"SMTP_FROM":      "Baton <baton@example.com>",
	}
	environment[name] = value
	return environment
}

func TestLoadOverridesOneRateLimitAndDefaultsTheOthers(t *testing.T) {
	config, err := Load(buildEnvironment("RATE_LIMIT_SIGN_INS_PER_IP", "50"))

	require.NoError(t, err)
	assert.Equal(t, RateLimits{WritesPerSecond: 20, WriteBurst: 200, SignInsPerAddress: 10, SignInsPerIP: 50}, config.RateLimits)
}

func TestLoadRemovesTheTrailingSlashOfThePublicURL(t *testing.T) {
	config, err := Load(buildEnvironment("PUBLIC_URL", "https://example.com/baton/"))

	require.NoError(t, err)
	assert.Equal(t, "https://example.com/baton", config.PublicURL)
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{"DATABASE_URL": "", "PUBLIC_URL": "baton.example.com", "SECRET_KEY": "short"} {
		_, err := Load(buildEnvironment(name, value))

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadRefusesARateLimitOfZero(t *testing.T) {
	_, err := Load(buildEnvironment("RATE_LIMIT_WRITE_BURST", "0"))

	assert.ErrorContains(t, err, `value must be a positive integer: value="0"`)
}

func TestLoadSMTPNamesTheInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{"SMTP_HOST": "", "SMTP_FROM": "Baton", "SMTP_SECURITY": "ssl"} {
		_, err := LoadSMTP(buildEnvironment(name, value))

		assert.ErrorContains(t, err, name)
	}
}
