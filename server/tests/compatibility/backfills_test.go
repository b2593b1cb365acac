package compatibility_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/testkit"
)

const firstReleaseDirectory = "testdata/1.0.0"

func TestItemCorrectedBeforeReplayedRangesIsReplayedFromItsStart(t *testing.T) {
	f := openFixture(t, firstReleaseDirectory)
	var expected []string
	for _, correction := range f.expected.Rows["receipt_corrections"] {
		expected = append(expected, f.expected.Rows["stock_movements"][correction["stock_movement_id"].(string)]["item_id"].(string))
	}

	actual := testkit.QueryColumn[string](t, f.connection,
		"SELECT item_id::text FROM replayed_ranges WHERE start_sequence_number = 0 AND end_sequence_number IS NULL")

	require.NotEmpty(t, expected)
	require.ElementsMatch(t, expected, actual)
}

func TestNotificationKeepsItsIDAsItsIdempotencyID(t *testing.T) {
	f := openFixture(t, firstReleaseDirectory)
	expected := testkit.QueryColumn[string](t, f.connection, "SELECT id::text FROM notifications")

	actual := testkit.QueryColumn[string](t, f.connection, "SELECT idempotency_id::text FROM notifications")

	require.NotEmpty(t, expected)
	require.ElementsMatch(t, expected, actual)
}
