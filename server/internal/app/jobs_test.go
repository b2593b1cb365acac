package app_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/identity"
	"sunwright/server/internal/ratelimit"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func TestOnlyExpiredCodesAreDeleted(t *testing.T) {
	server, connection := apitest.StartServer(t), testkit.OpenConnection(t, testkit.DatabaseURL)
	requestResetMail(t, server)
	testkit.ExecuteSQL(t, connection, "UPDATE account_codes SET expires_at = 'epoch'")
	requestResetMail(t, server)

	require.NoError(t, identity.DeleteExpired(t.Context(), testkit.Store))

	require.Equal(t, []bool{true}, testkit.QueryColumn[bool](t, connection, "SELECT expires_at > now() FROM account_codes"))
}

func TestOnlyExpiredRateCountersAreDeleted(t *testing.T) {
	connection := testkit.OpenConnection(t, testkit.DatabaseURL)
	testkit.ExecuteSQL(t, connection, `
		DELETE FROM rate_limits;
		INSERT INTO rate_limits VALUES ('expired', 1, now() - interval '1 minute'), ('current', 1, now() + interval '1 hour')`)

	require.NoError(t, ratelimit.DeleteExpired(t.Context(), testkit.Store))

	require.Equal(t, []string{"current"}, testkit.QueryColumn[string](t, connection, "SELECT key_hash FROM rate_limits"))
}
