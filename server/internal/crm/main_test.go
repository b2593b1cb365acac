package crm_test

import (
	"testing"

	"sunwright/server/internal/testkit"
)

func TestMain(m *testing.M) { testkit.RunTests(m) }
