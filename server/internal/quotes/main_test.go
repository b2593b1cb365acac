package quotes_test

import (
	"testing"

	"sunwright/server/internal/testkit"
)

type Row = testkit.Row

func TestMain(m *testing.M) { testkit.RunTests(m) }
