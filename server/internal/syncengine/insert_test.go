package syncengine_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/testkit"
)

func TestNullInAnInsertTakesTheDefault(t *testing.T) {
	company := testkit.NewCompany(t)

	id := company.AddQuote(testkit.Row{"status": nil, "tax_rate": nil, "payment_schedule": nil})

	expected := testkit.Row{"status": "draft", "tax_rate": "10", "payment_schedule": []any{}}
	require.Subset(t, company.Admin.GetRow("quotes", id), expected)
}

func TestNullForARequiredFieldOfAnInsertIsRejected(t *testing.T) {
	result := testkit.NewCompany(t).Admin.Push(testkit.NewInsert("employees", testkit.Row{"name": nil}))

	require.Equal(t, new("name is required"), result.Reason)
}

func TestPhotoInsertMayCarryUploadedOnlyAsFalse(t *testing.T) {
	company := testkit.NewCompany(t)
	projectID := company.AddProject()

	results := company.Admin.PushAll(
		testkit.NewInsert("photos", testkit.Row{"owner_type": "project", "owner_id": projectID, "uploaded": false}),
		testkit.NewInsert("photos", testkit.Row{"owner_type": "project", "owner_id": projectID, "uploaded": true}),
	)

	testkit.RequireAccepted(t, results[0])
	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, results[1])
}

func TestInsertsWithOneNaturalKeyAndRandomIDsWriteOneRow(t *testing.T) {
	admin := testkit.NewCompany(t).Admin
	key := testkit.Row{"employee_id": admin.GetEmployeeID(), "date": "2027-01-04"}

	admin.Insert("attendance", key, testkit.Row{"status": "present"})
	admin.Insert("attendance", key, testkit.Row{"status": "absent"})

	actual := admin.ListRows("attendance")
	require.Len(t, actual, 1)
	require.Subset(t, actual[0], testkit.Row{"id": syncengine.BuildNaturalID(admin.GetEmployeeID(), "2027-01-04"), "status": "absent"})
}
