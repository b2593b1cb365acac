package notifications_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/notifications"
	"sunwright/server/internal/testkit"
)

func TestNobodyIsNotifiedOfTheirOwnAction(t *testing.T) {
	company := testkit.NewCompany(t)

	company.AddTask(company.AddProject(), Row{"assignee_id": company.Admin.ID})

	require.Empty(t, company.Admin.ListRows("notifications"))
}

func TestAdminsReplaceARoleWithNobodyActive(t *testing.T) {
	f := newFixture(t)
	f.Admin.Update("users", f.manager.ID, Row{"active": false})

	f.AddUser(api.RoleSales).Update("quotes", f.AddQuote(), Row{"status": "won"})

	requireKinds(t, f.Admin, "quote_won")
}

func TestAdminsAreNotNotifiedWhileTheRoleIsStaffed(t *testing.T) {
	f := newFixture(t)

	f.AddUser(api.RoleSales).Update("quotes", f.AddQuote(), Row{"status": "won"})

	require.Empty(t, f.Admin.ListRows("notifications"))
}

func TestAdminsReplaceAMissingProjectManager(t *testing.T) {
	f := newFixture(t)
	f.Admin.Update("projects", f.projectID, Row{"manager_id": nil})

	f.completeTask()

	requireKinds(t, f.Admin, "stage_finished", "all_tasks_done")
}

func TestAdminsReplaceADemotedProjectManager(t *testing.T) {
	f := newFixture(t)
	f.Admin.Update("users", f.manager.ID, Row{"role": "sales"})

	f.completeTask()

	requireKinds(t, f.Admin, "stage_finished", "all_tasks_done")
}

func TestRecipientMarksANotificationRead(t *testing.T) {
	f := newFixture(t)
	id := f.technician.ListRows("notifications")[0]["id"].(string)

	f.technician.Update("notifications", id, Row{"read_at": "2024-03-12T09:00:00Z"})

	require.Contains(t, f.technician.GetRow("notifications", id)["read_at"], "2024-03-12T09:00:00")
}

func TestUserWhoCannotReadTheRecordIsNotNotified(t *testing.T) {
	f := newFixture(t)
	f.Admin.Update("users", f.manager.ID, Row{"role": "hr"})

	f.completeTask()

	require.Empty(t, f.manager.ListRows("notifications"))
}

func TestNotificationIsDeletedWithItsRecord(t *testing.T) {
	f := newFixture(t)
	customerID := f.AddCustomer()
	f.AddQuote(Row{"customer_id": customerID, "status": "won"})
	f.AddTicket(Row{"assignee_id": f.manager.ID})

	f.Admin.Delete("customers", customerID)

	requireKinds(t, f.manager, "ticket_assigned")
}

func TestRoleChangeDeletesTheUsersNotifications(t *testing.T) {
	f := newFixture(t)
	f.AddQuote(Row{"status": "won"})

	f.Admin.Update("users", f.manager.ID, Row{"role": "technician"})

	require.Empty(t, f.manager.ListRows("notifications"))
}

func TestOnlyExpiredNotificationsAreDeleted(t *testing.T) {
	f := newFixture(t)
	oldChange := testkit.NewUpdate("quotes", f.AddQuote(), Row{"status": "won"}).WithTime(time.Now().AddDate(0, 0, -91))
	testkit.RequireAccepted(t, f.Admin.Push(oldChange))
	f.AddTicket(Row{"assignee_id": f.manager.ID})

	require.NoError(t, notifications.DeleteExpired(t.Context(), testkit.Store))

	requireKinds(t, f.manager, "ticket_assigned")
}
