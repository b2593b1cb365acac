package policy_test

import (
	"encoding/json"
	"flag"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/policy"
)

const permissionsPath = "../../../testdata/vectors/role_permissions.json"

var isUpdating = flag.Bool("update", false, "rewrite role_permissions.json from the matrix")

// The app's fake server reads its permissions from the file.
func TestPermissionsFileEqualsTheMatrix(t *testing.T) {
	permissions := map[api.Role]map[string]api.TablePermission{}
	for _, role := range allRoles {
		permissions[role] = policy.GetPermissions(role)
	}
	expected, err := json.MarshalIndent(permissions, "", "  ")
	require.NoError(t, err)
	if *isUpdating {
		require.NoError(t, os.WriteFile(permissionsPath, append(expected, '\n'), 0o600))
	}

	actual, err := os.ReadFile(permissionsPath)

	require.NoError(t, err)
	require.JSONEq(t, string(expected), string(actual), "run: go -C server test ./internal/policy -update")
}
