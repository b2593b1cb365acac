package testkit

import (
	"encoding/json"
	"os"
	"path/filepath"
	"runtime"

	"github.com/stretchr/testify/require"
)

// LoadVectors decodes the repository's testdata/vectors/<topic>.json, which the app's tests run too.
func LoadVectors[V any](t T, topic string) (vectors V) {
	t.Helper()
	_, sourcePath, _, _ := runtime.Caller(0)
	content, err := os.ReadFile(filepath.Join(filepath.Dir(sourcePath), "../../../testdata/vectors", topic+".json"))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &vectors))
	return vectors
}

// RequireJSON fails the test unless actual encodes to the same JSON value as expected.
func RequireJSON(t T, expected json.RawMessage, actual any) {
	t.Helper()
	require.JSONEq(t, string(expected), string(encodeJSON(t, actual)))
}
