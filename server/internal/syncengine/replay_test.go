package syncengine_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
)

// addDraftInvoice returns the ID of a draft whose total is 1100.00.
func addDraftInvoice(company *testkit.Company) string {
	lines := []testkit.Row{{"desc": "Panels", "qty": "2", "price": "500"}}
	return company.Admin.Insert("invoices", testkit.Row{"customer_id": company.AddCustomer(), "lines": lines})
}

func TestReplayedPaymentIsAppliedOnce(t *testing.T) {
	company := testkit.NewCompany(t)
	invoiceID := addDraftInvoice(company)
	company.Admin.Update("invoices", invoiceID, testkit.Row{"status": "issued"})
	payment := testkit.NewInsert("payments", testkit.Row{
		"invoice_id": invoiceID, "amount": "500", "method": "bank", "date": model.NewDate(time.Now().UTC()),
	})

	testkit.RequireAccepted(t, company.Admin.Push(payment), company.Admin.Push(payment))

	require.Equal(t, "500.00", company.Admin.GetRow("invoices", invoiceID)["paid"])
}

func TestReplayedInvoiceIssueUsesOneNumber(t *testing.T) {
	company := testkit.NewCompany(t)
	issue := testkit.NewUpdate("invoices", addDraftInvoice(company), testkit.Row{"status": "issued"})

	testkit.RequireAccepted(t, company.Admin.Push(issue), company.Admin.Push(issue))

	require.Equal(t, "INV-0001", company.Admin.GetRow("invoices", issue.RowID())["number"])
	require.EqualValues(t, 2, company.Admin.GetRow("companies", company.ID)["next_invoice_number"])
}

// A retry after a timeout can arrive while the first request is still running.
func TestConcurrentReplaysOfAStockIssueApplyOnce(t *testing.T) {
	company := testkit.NewCompany(t)
	itemID := company.AddItem()
	company.ReceiveStock(itemID, "10", "100")
	issue := testkit.NewInsert("stock_movements", testkit.Row{
		"item_id": itemID, "type": "issue", "qty": "3", "project_id": company.AddProject(),
	})

	results := make([]api.ChangeResult, 3)
	var pushes sync.WaitGroup
	for index := range results {
		pushes.Go(func() { results[index] = company.Admin.Push(issue) })
	}
	pushes.Wait()

	testkit.RequireAccepted(t, results...)
	require.Equal(t, "7", company.Admin.GetRow("items", itemID)["on_hand"])
}

func TestReplayedRejectionStaysRejected(t *testing.T) {
	admin := testkit.NewCompany(t).Admin
	insert := newCustomerInsert("A")
	update := newPhoneUpdate(insert.RowID(), "111", 0)
	admin.PushAll(update, insert)

	testkit.RequireRejected(t, api.ErrorCodeNotFound, admin.Push(update))
}

func TestChangeIDOfAnotherUserIsNoReplay(t *testing.T) {
	company := testkit.NewCompany(t)
	first, second := newCustomerInsert("A"), newCustomerInsert("B")
	second.ID = first.ID

	company.Admin.Push(first)
	company.AddUser(api.RoleSales).Push(second)

	require.Len(t, company.Admin.ListRows("customers"), 2)
}
