package notifications_test

import (
	"testing"
)

func TestAssigningATicketNotifiesTheAssignee(t *testing.T) {
	f := newFixture(t)

	f.Admin.Update("tickets", f.AddTicket(), Row{"assignee_id": f.manager.ID})

	requireKinds(t, f.manager, "ticket_assigned")
}

func TestEditingATicketDoesNotNotifyItsAssigneeAgain(t *testing.T) {
	f := newFixture(t)

	f.Admin.Update("tickets", f.AddTicket(Row{"assignee_id": f.manager.ID}), Row{"priority": "low"})

	requireKinds(t, f.manager, "ticket_assigned")
}

func TestCommentNotifiesTheAssignee(t *testing.T) {
	f := newFixture(t)

	f.Admin.Insert("ticket_comments", Row{"ticket_id": f.AddTicket(Row{"assignee_id": f.manager.ID}), "body": "She called again."})

	requireKinds(t, f.manager, "ticket_assigned", "ticket_commented")
}

func TestAssigneesOwnCommentNotifiesNobody(t *testing.T) {
	f := newFixture(t)

	f.manager.Insert("ticket_comments", Row{"ticket_id": f.AddTicket(Row{"assignee_id": f.manager.ID}), "body": "On my way."})

	requireKinds(t, f.manager, "ticket_assigned")
}
