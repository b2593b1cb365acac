package crm_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

type transitionVector struct {
	From, To string
	Expected bool
}

func buildStatusChange(ticketID, status string) testkit.Change {
	return testkit.NewUpdate("tickets", ticketID, testkit.Row{"status": status})
}

func addTicketWithStatus(company *testkit.Company, status string) string {
	ticketID := company.AddTicket()
	steps := []string{"in_progress", "resolved", "closed"}
	for _, step := range steps[:slices.Index(steps, status)+1] {
		company.Admin.Update("tickets", ticketID, testkit.Row{"status": step})
	}
	return ticketID
}

func TestTicketTransitionVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[[]transitionVector](t, "ticket_transitions") {
		t.Run(vector.From+" to "+vector.To, func(t *testing.T) {
			company := testkit.NewCompany(t)
			actual := company.Admin.Push(buildStatusChange(addTicketWithStatus(company, vector.From), vector.To))
			if vector.Expected {
				testkit.RequireAccepted(t, actual)
			} else {
				testkit.RequireRejected(t, api.ErrorCodeInvalidTransition, actual)
			}
		})
	}
}

func TestNewTicketMustBeOpen(t *testing.T) {
	company := testkit.NewCompany(t)
	values := testkit.Row{"customer_id": company.AddCustomer(), "subject": "No output", "status": "closed"}
	testkit.RequireRejected(t, api.ErrorCodeInvalidTransition, company.Admin.Push(testkit.NewInsert("tickets", values)))
}

func TestAssigneeIsAnAdminSalesUserOrProjectManager(t *testing.T) {
	company := testkit.NewCompany(t)
	ticketID := company.AddTicket()
	expected := []api.Role{api.RoleAdmin, api.RoleSales, api.RoleProjectManager}
	var actual []api.Role
	for _, role := range append([]api.Role{api.RoleTechnician, api.RoleStore, api.RoleAccountant, api.RoleHr}, expected...) {
		change := testkit.NewUpdate("tickets", ticketID, testkit.Row{"assignee_id": company.AddUser(role).ID})
		if company.Admin.Push(change).Status == api.ChangeStatusAccepted {
			actual = append(actual, role)
		}
	}
	require.Equal(t, expected, actual)
}

func TestDeactivatedUserCannotBeAssigned(t *testing.T) {
	company := testkit.NewCompany(t)
	sales := company.AddUser(api.RoleSales)
	company.Admin.Update("users", sales.ID, testkit.Row{"active": false})
	actual := company.Admin.Push(testkit.NewUpdate("tickets", company.AddTicket(), testkit.Row{"assignee_id": sales.ID}))
	testkit.RequireRejected(t, api.ErrorCodeInvalidAssignee, actual)
}

func TestTicketStaysEditableAfterItsAssigneeIsDeactivated(t *testing.T) {
	company := testkit.NewCompany(t)
	sales := company.AddUser(api.RoleSales)
	ticketID := company.AddTicket(testkit.Row{"assignee_id": sales.ID})
	company.Admin.Update("users", sales.ID, testkit.Row{"active": false})
	testkit.RequireAccepted(t, company.Admin.Push(buildStatusChange(ticketID, "in_progress")))
}

func TestProjectManagerChangesTheStatusOnlyAsAssignee(t *testing.T) {
	company := testkit.NewCompany(t)
	manager := company.AddUser(api.RoleProjectManager)
	assignedTicketID := company.AddTicket(testkit.Row{"assignee_id": manager.ID})
	testkit.RequireAccepted(t, manager.Push(buildStatusChange(assignedTicketID, "in_progress")))
	testkit.RequireRejected(t, api.ErrorCodeForbidden, manager.Push(buildStatusChange(company.AddTicket(), "in_progress")))
}

func TestTicketRejectsAnotherCustomersProject(t *testing.T) {
	company := testkit.NewCompany(t)
	values := testkit.Row{"customer_id": company.AddCustomer(), "project_id": company.AddProject(), "subject": "No output"}
	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, company.Admin.Push(testkit.NewInsert("tickets", values)))
}

func TestTicketWithASiteVisitKeepsItsProject(t *testing.T) {
	company := testkit.NewCompany(t)
	customerID := company.AddCustomer()
	projectID := company.AddProject(testkit.Row{"customer_id": customerID})
	ticketID := company.AddTicket(testkit.Row{"customer_id": customerID, "project_id": projectID})
	company.AddTask(projectID, testkit.Row{"ticket_id": ticketID})
	actual := company.Admin.Push(testkit.NewUpdate("tickets", ticketID, testkit.Row{"project_id": nil}))
	testkit.RequireRejected(t, api.ErrorCodeNotEditable, actual)
}

func TestSiteVisitLinksItsTicketToTheProject(t *testing.T) {
	company := testkit.NewCompany(t)
	manager, customerID := company.AddUser(api.RoleProjectManager), company.AddCustomer()
	ticketID := company.AddTicket(testkit.Row{"customer_id": customerID})
	expected := manager.Insert("projects", testkit.Row{"customer_id": customerID, "system_kwp": "4.2", "status": "completed"})
	manager.Insert("tasks", testkit.Row{"project_id": expected, "ticket_id": ticketID, "title": "Check inverter", "stage": "inspection"})
	require.Equal(t, expected, manager.GetRow("tickets", ticketID)["project_id"])
}
