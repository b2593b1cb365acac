package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/config"
)

func parseWith(overrides ...string) (config.Config, error) {
	return config.Parse(append([]string{
		"DATABASE_URL=postgres://localhost/sunwright", "REDIS_URL=redis://localhost", "SMTP_URL=smtp://localhost",
		"MAIL_FROM=no-reply@example.com", "JWT_SECRET=" + strings.Repeat("s", 32), "ENCRYPTION_KEYS=key", "PHOTO_DIRECTORY=photos",
	}, overrides...))
}

func TestMissingVariableIsNamed(t *testing.T) {
	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "SMTP_URL", "MAIL_FROM", "JWT_SECRET", "ENCRYPTION_KEYS", "PHOTO_DIRECTORY"} {
		_, err := parseWith(name + "=")
		require.ErrorContains(t, err, name)
	}
}

func TestShortSecretIsRefused(t *testing.T) {
	_, err := parseWith("JWT_SECRET=" + strings.Repeat("s", 31))
	require.EqualError(t, err, "JWT_SECRET must be at least 32 bytes")
}

func TestTwoPhotoStoresAreRefused(t *testing.T) {
	_, err := parseWith("S3_BUCKET=photos")
	require.ErrorContains(t, err, "exactly one")
}

func TestListIgnoresSpacesAfterCommas(t *testing.T) {
	actual, err := parseWith("ENCRYPTION_KEYS=bmV3=, b2xk=")
	require.NoError(t, err)
	require.Equal(t, config.List{"bmV3=", "b2xk="}, actual.EncryptionKeys)
}
