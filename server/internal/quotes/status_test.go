package quotes_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

var signedValues = Row{"status": "won", "signer_name": "Nora Whitfield", "signature": "M0 0L5 5"}

func TestQuotesAreNumberedInTheOrderTheyLeaveDraft(t *testing.T) {
	company := testkit.NewCompany(t)
	quoteIDs := []string{company.AddQuote(), company.AddQuote(), company.AddQuote()}

	company.Admin.Update("quotes", quoteIDs[2], Row{"status": "sent"})
	company.Admin.Update("quotes", quoteIDs[1], Row{"status": "won"})

	require.Equal(t, []any{nil, "QUO-0002", "QUO-0001"}, testkit.CollectField(company.Admin.ListRows("quotes"), "number"))
}

func TestReturningToDraftClearsTheDecisionAndKeepsTheNumber(t *testing.T) {
	company := testkit.NewCompany(t)
	quoteID := company.AddQuote(Row{"status": "lost", "lost_reason": "Too expensive"})

	company.Admin.Update("quotes", quoteID, Row{"status": "draft"})

	require.Subset(t, company.Admin.GetRow("quotes", quoteID), Row{"number": "QUO-0001", "lost_reason": nil, "decided_at": nil})
}

func TestOnlyADraftCanBeEdited(t *testing.T) {
	company := testkit.NewCompany(t)
	for _, status := range []string{"sent", "won", "lost"} {
		quoteID := company.AddQuote(Row{"status": status})

		actual := company.Admin.Push(testkit.NewUpdate("quotes", quoteID, Row{"tax_rate": "0"}))

		testkit.RequireRejected(t, api.ErrorCodeNotEditable, actual)
	}
}

func TestSentQuoteAcceptsAFollowUpDate(t *testing.T) {
	company := testkit.NewCompany(t)
	quoteID := company.AddQuote(Row{"status": "sent"})

	company.Admin.Update("quotes", quoteID, Row{"follow_up_date": "2027-03-16"})

	require.Equal(t, "2027-03-16", company.Admin.GetRow("quotes", quoteID)["follow_up_date"])
}

func TestWonQuoteKeepsItsStatus(t *testing.T) {
	company := testkit.NewCompany(t)
	quoteID := company.AddQuote(Row{"status": "won"})
	for _, status := range []string{"draft", "sent", "lost"} {
		actual := company.Admin.Push(testkit.NewUpdate("quotes", quoteID, Row{"status": status}))

		testkit.RequireRejected(t, api.ErrorCodeInvalidTransition, actual)
	}
}

func TestSignatureCannotBeReplaced(t *testing.T) {
	company := testkit.NewCompany(t)

	actual := company.Admin.Push(testkit.NewUpdate("quotes", company.AddQuote(signedValues), Row{"signature": "M1 1L9 9"}))

	testkit.RequireRejected(t, api.ErrorCodeNotEditable, actual)
}

func TestDecisionIsDatedAtTheOfflineEdit(t *testing.T) {
	company := testkit.NewCompany(t)
	quoteID := company.AddQuote()

	company.Admin.Push(testkit.NewUpdate("quotes", quoteID, signedValues).WithTime(time.Date(2024, 3, 16, 9, 0, 0, 0, time.UTC)))

	require.Contains(t, company.Admin.GetRow("quotes", quoteID)["decided_at"], "2024-03-16T09:00:00")
}

func TestSignatureOnAStaleTotalIsRejected(t *testing.T) {
	company := testkit.NewCompany(t)

	actual := company.Admin.Push(testkit.NewUpdate("quotes", company.AddQuote(), signedValues).WithBase(Row{"total": "9900.00"}))

	testkit.RequireRejected(t, api.ErrorCodeTotalChanged, actual)
}

func TestOfflineSignatureBeatsALaterLoss(t *testing.T) {
	company := testkit.NewCompany(t)
	quoteID := company.AddQuote(Row{"status": "sent"})
	offlineChange := testkit.NewUpdate("quotes", quoteID, signedValues).WithBase(Row{"status": "sent", "total": "11000.00"})
	company.Admin.Update("quotes", quoteID, Row{"status": "lost", "lost_reason": "No reply"})

	company.AddUser(api.RoleSales).Push(offlineChange)

	require.Subset(t, company.Admin.GetRow("quotes", quoteID), signedValues)
}

func TestEarlierOfflineStatusLosesToALaterOne(t *testing.T) {
	company := testkit.NewCompany(t)
	quoteID := company.AddQuote()
	offlineChange := testkit.NewUpdate("quotes", quoteID, Row{"status": "sent"}).WithBase(Row{"status": "draft"})
	company.Admin.Update("quotes", quoteID, Row{"status": "lost"})

	testkit.RequireAccepted(t, company.AddUser(api.RoleSales).Push(offlineChange))

	require.Equal(t, "lost", company.Admin.GetRow("quotes", quoteID)["status"])
}
