package crm_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func addComment(author *testkit.User, ticketID string) string {
	return author.Insert("ticket_comments", testkit.Row{"ticket_id": ticketID, "body": "Called the customer"})
}

func TestCommentRecordsItsAuthor(t *testing.T) {
	company := testkit.NewCompany(t)
	manager := company.AddUser(api.RoleProjectManager)
	commentID := addComment(manager, company.AddTicket())
	require.Equal(t, manager.ID, manager.GetRow("ticket_comments", commentID)["author_id"])
}

func TestSalesUserChangesOnlyTheirOwnComments(t *testing.T) {
	company := testkit.NewCompany(t)
	author, colleague := company.AddUser(api.RoleSales), company.AddUser(api.RoleSales)
	commentID := addComment(author, company.AddTicket())
	pushEditAndDelete := func(user *testkit.User) []api.ChangeResult {
		return user.PushAll(
			testkit.NewUpdate("ticket_comments", commentID, testkit.Row{"body": "Left a message"}),
			testkit.NewDelete("ticket_comments", commentID))
	}
	for _, actual := range pushEditAndDelete(colleague) {
		testkit.RequireRejected(t, api.ErrorCodeForbidden, actual)
	}
	testkit.RequireAccepted(t, pushEditAndDelete(author)...)
}

func TestAdminDeletesAnyComment(t *testing.T) {
	company := testkit.NewCompany(t)
	commentID := addComment(company.AddUser(api.RoleSales), company.AddTicket())
	testkit.RequireAccepted(t, company.Admin.Push(testkit.NewDelete("ticket_comments", commentID)))
}

func TestDeletingATicketDeletesItsComments(t *testing.T) {
	company := testkit.NewCompany(t)
	ticketID := company.AddTicket()
	addComment(company.Admin, ticketID)
	company.AddUser(api.RoleSales).Delete("tickets", ticketID)
	require.Empty(t, company.Admin.ListRows("ticket_comments"))
}
