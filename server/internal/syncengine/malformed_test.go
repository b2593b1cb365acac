package syncengine_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

var overflowingLines = []testkit.Row{{"desc": "Panels", "qty": "9", "price": "999999999999"}}

func TestInvalidValueIsRejectedBetweenTwoAcceptedChanges(t *testing.T) {
	company := testkit.NewCompany(t)
	customerID, projectID, invoiceID := company.AddCustomer(), company.AddProject(), addDraftInvoice(company)
	newProjectUpdate := func(field string, value any) testkit.Change {
		return testkit.NewUpdate("projects", projectID, testkit.Row{field: value})
	}
	newLinesUpdate := func(lines any) testkit.Change {
		return testkit.NewUpdate("invoices", invoiceID, testkit.Row{"lines": lines})
	}
	changes := map[string]testkit.Change{
		"NUL in a note":          testkit.NewInsert("task_notes", testkit.Row{"task_id": company.AddTask(projectID), "body": "a\x00b"}),
		"NUL in a line":          newLinesUpdate([]testkit.Row{{"desc": "a\x00b", "qty": "1", "price": "1"}}),
		"NUL in a field name":    newProjectUpdate("a\x00b", 1),
		"year 0":                 newProjectUpdate("start_date", "0000-01-01"),
		"30 February":            newProjectUpdate("start_date", "2027-02-30"),
		"timestamp in year 0":    testkit.NewUpdate("customers", customerID, testkit.Row{"archived_at": "0000-01-01T00:00:00Z"}),
		"overflowing total":      newLinesUpdate(overflowingLines),
		"NaN":                    newProjectUpdate("budget", "NaN"),
		"exponent":               newProjectUpdate("budget", "1e3"),
		"excess decimals":        newProjectUpdate("budget", "1.005"),
		"number for a decimal":   newProjectUpdate("budget", 10),
		"fractional integer":     newProjectUpdate("panel_count", 1.5),
		"overflowing integer":    newProjectUpdate("panel_count", 1e30),
		"null for a name":        newProjectUpdate("name", nil),
		"blank name":             newProjectUpdate("name", " "),
		"name of 201 characters": newProjectUpdate("name", strings.Repeat("é", 201)),
		"object for a name":      newProjectUpdate("name", testkit.Row{}),
		"unknown enum value":     newProjectUpdate("status", "finished"),
		"malformed reference":    newProjectUpdate("customer_id", "42"),
		"object for lines":       newLinesUpdate(testkit.Row{}),
		"null line":              newLinesUpdate([]any{nil}),
		"missing required field": testkit.NewInsert("projects", testkit.Row{"customer_id": customerID}),
		"malformed row ID":       testkit.NewDelete("customers", "42"),
		"server-only table":      testkit.NewInsert("sessions", nil),
	}

	for name, change := range changes {
		t.Run(name, func(t *testing.T) {
			results := company.Admin.PushAll(newCustomerInsert("Before"), change, newCustomerInsert("After"))

			testkit.RequireAccepted(t, results[0], results[2])
			testkit.RequireRejected(t, api.ErrorCodeValidationFailed, results[1])
		})
	}
}

func TestMalformedEnvelopeIsRejectedWithItsID(t *testing.T) {
	actor := testkit.NewCompany(t).Admin.GetActor()
	const target = `"table": "customers", "row": {"id": "0b0f6e0c-6a43-4c0e-9d53-0d2d6b1f7a11"}`
	fieldsByID := map[string]string{
		"malformed queued_at": `"queued_at": "yesterday", "op": "delete", ` + target,
		"missing queued_at":   `"op": "delete", ` + target,
		"unknown op":          `"queued_at": "2027-03-10T10:00:00Z", "op": "upsert", ` + target,
		"array for row":       `"queued_at": "2027-03-10T10:00:00Z", "op": "delete", "table": "customers", "row": []`,
		"missing row":         `"queued_at": "2027-03-10T10:00:00Z", "op": "delete", "table": "customers"`,
	}

	for id, fields := range fieldsByID {
		t.Run(id, func(t *testing.T) {
			request := api.PushRequest{Changes: []json.RawMessage{[]byte(`{` + fields + `, "id": "` + id + `"}`)}}

			results, err := testkit.Engine.Push(t.Context(), actor, request)

			require.NoError(t, err)
			require.Equal(t, id, results[0].ID)
			testkit.RequireRejected(t, api.ErrorCodeValidationFailed, results[0])
		})
	}
}

func TestChangeRejectedAfterItsWriteLeavesNoSyncEntry(t *testing.T) {
	company := testkit.NewCompany(t)
	manager := company.AddUser(api.RoleProjectManager)
	expected := company.Admin.PullReplica()
	otherEmployeeLeave := testkit.Row{"employee_id": company.Admin.GetEmployeeID(), "from": "2027-02-08", "to": "2027-02-12"}

	result := manager.Push(testkit.NewInsert("leave_requests", otherEmployeeLeave))

	testkit.RequireRejected(t, api.ErrorCodeForbidden, result)
	require.Equal(t, expected, company.Admin.PullReplica())
}

func TestRejectionNamesTheInvalidFieldOfALine(t *testing.T) {
	company := testkit.NewCompany(t)
	lines := []testkit.Row{{"desc": "Panels", "qty": "0", "price": "1"}}

	result := company.Admin.Push(testkit.NewUpdate("invoices", addDraftInvoice(company), testkit.Row{"lines": lines}))

	require.Equal(t, new("lines.0.qty"), result.Field)
}
