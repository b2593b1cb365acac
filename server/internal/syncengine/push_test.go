package syncengine_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func newCustomerInsert(name string) testkit.Change {
	return testkit.NewInsert("customers", testkit.Row{"name": name, "phone": "303-555-0142"})
}

func TestInsertTrimsTextAndFillsDefaults(t *testing.T) {
	company := testkit.NewCompany(t)

	id := company.AddCustomer(testkit.Row{"name": " Nora ", "email": " ", "monthly_kwh": "910.50"})

	expected := testkit.Row{"name": "Nora", "email": nil, "type": "lead", "monthly_kwh": "910.5"}
	require.Subset(t, company.Admin.GetRow("customers", id), expected)
}

func TestBufferedInsertThatViolatesAConstraintIsRejectedAlone(t *testing.T) {
	admin := testkit.NewCompany(t).Admin
	first, duplicate := newCustomerInsert("A"), newCustomerInsert("B")
	duplicate.Row["id"] = first.RowID()

	results := admin.PushAll(first, duplicate)

	testkit.RequireAccepted(t, results[0])
	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, results[1])
}

func TestReplayReturnsTheStoredResultWithoutEffect(t *testing.T) {
	company := testkit.NewCompany(t)
	id := company.AddCustomer()
	rename := testkit.NewUpdate("customers", id, testkit.Row{"name": "First"})
	expected := company.Admin.Push(rename)
	company.Admin.Update("customers", id, testkit.Row{"name": "Second"})

	require.Equal(t, expected, company.Admin.Push(rename))
	require.Equal(t, "Second", company.Admin.GetRow("customers", id)["name"])
}

func TestServerOwnedFieldsAreRejected(t *testing.T) {
	company := testkit.NewCompany(t)
	projectID := company.AddProject()
	values := testkit.Row{"progress_pct": 50, "stage": "design", "completed_at": nil, "company_id": company.ID}

	for field, value := range values {
		result := company.Admin.Push(testkit.NewUpdate("projects", projectID, testkit.Row{field: value}))
		testkit.RequireRejected(t, api.ErrorCodeValidationFailed, result)
	}
}

func TestImmutableFieldIsRejectedInAnUpdate(t *testing.T) {
	company := testkit.NewCompany(t)
	taskID := company.AddTask(company.AddProject())

	result := company.Admin.Push(testkit.NewUpdate("tasks", taskID, testkit.Row{"project_id": company.AddProject()}))

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, result)
}

func TestReferenceToAnotherCompanyIsNotFound(t *testing.T) {
	company, otherCompany := testkit.NewCompany(t), testkit.NewCompany(t)
	projectID := company.AddProject()
	taskID := company.AddTask(projectID)

	results := company.Admin.PushAll(
		testkit.NewUpdate("projects", projectID, testkit.Row{"customer_id": otherCompany.AddCustomer()}),
		testkit.NewUpdate("tasks", taskID, testkit.Row{"assignee_id": otherCompany.Admin.ID}),
		testkit.NewUpdate("tasks", taskID, testkit.Row{"crew_ids": []string{otherCompany.Admin.ID}}),
	)

	for _, result := range results {
		testkit.RequireRejected(t, api.ErrorCodeNotFound, result)
	}
}
