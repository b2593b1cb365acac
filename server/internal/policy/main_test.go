package policy_test

import (
	"testing"

	"sunwright/server/internal/testkit"
)

func TestMain(m *testing.M) { testkit.RunTests(m) }
