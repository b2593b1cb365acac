package notifications_test

import (
	"testing"

	"sunwright/server/api"
)

func TestStoreIsNotifiedOnceWhenAnItemBecomesLow(t *testing.T) {
	for issueCount, expected := range map[int][]any{1: nil, 2: {"item_low"}, 3: {"item_low"}} {
		f := newFixture(t)
		storeKeeper := f.AddUser(api.RoleStore)
		itemID := f.AddItem(Row{"reorder_level": "8"})
		f.ReceiveStock(itemID, "10", "100")

		for range issueCount {
			f.IssueStock(itemID, f.projectID, "1")
		}

		requireKinds(t, storeKeeper, expected...)
	}
}

func TestOnlyAWonQuoteNotifiesProjectManagers(t *testing.T) {
	for status, expected := range map[string][]any{"sent": nil, "lost": nil, "won": {"quote_won"}} {
		f := newFixture(t)

		f.Admin.Update("quotes", f.AddQuote(), Row{"status": status})

		requireKinds(t, f.manager, expected...)
	}
}

func TestOnlyADraftedMilestoneNotifiesAccountants(t *testing.T) {
	for stage, expected := range map[string][]any{"commissioning": nil, "installation": {"milestone_drafted"}} {
		f := newFixture(t)
		accountant := f.AddUser(api.RoleAccountant)
		f.manager.Insert("milestones", Row{"project_id": f.projectID, "label": "Balance", "amount": "500", "stage": stage})

		f.completeTask()

		requireKinds(t, accountant, expected...)
	}
}
