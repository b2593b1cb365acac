package commissioning_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/commissioning"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
)

type evaluationVector struct {
	Name       string
	StringTest *model.StringTest `json:"string_test"`
	Expected   json.RawMessage
}

func TestEvaluationMatchesVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[[]evaluationVector](t, "string_tests") {
		t.Run(vector.Name, func(t *testing.T) {
			testkit.RequireJSON(t, vector.Expected, commissioning.EvaluateStringTest(vector.StringTest))
		})
	}
}

func TestStringTestRecordsItsAuthor(t *testing.T) {
	f := newFixture(t)

	testID := f.technician.Insert("string_tests", f.buildStringTest())

	require.Equal(t, f.technician.ID, f.Admin.GetRow("string_tests", testID)["user_id"])
}

func TestDeletingAProjectDeletesOnlyItsStringTests(t *testing.T) {
	f := newFixture(t)
	f.Admin.Insert("string_tests", f.buildStringTest())
	expectedID := f.Admin.Insert("string_tests", f.buildStringTest(), testkit.Row{"project_id": f.AddProject()})

	f.Admin.Delete("projects", f.projectID)

	actual := f.Admin.ListRows("string_tests")
	require.Len(t, actual, 1)
	require.Equal(t, expectedID, actual[0]["id"])
}
