package contracts_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func (f fixture) addInvoice(projectID any) string {
	return f.Admin.Insert("invoices", Row{"customer_id": f.customerID, "project_id": projectID, "lines": testkit.BuildQuoteLines("3000")})
}

func (f fixture) linkInvoice(milestoneIndex int, invoiceID string) api.ChangeResult {
	change := testkit.NewUpdate("milestones", f.getMilestoneField(milestoneIndex, "id"), Row{"invoice_id": invoiceID})
	return f.AddUser(api.RoleAccountant).Push(change)
}

func TestAccountantDraftsADeletedInvoiceAgain(t *testing.T) {
	f := newFixture(t)
	expected := f.addInvoice(f.convertQuote())
	f.Admin.Delete("invoices", f.getMilestoneField(0, "invoice_id"))

	f.linkInvoice(0, expected)

	require.Equal(t, expected, f.listMilestones()[0]["invoice_id"])
}

func TestMilestoneRejectsTheInvoiceOfAnotherMilestone(t *testing.T) {
	f := newFixture(t)
	f.convertQuote()

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.linkInvoice(1, f.getMilestoneField(0, "invoice_id")))
}

func TestMilestoneRejectsAnInvoiceOutsideItsProject(t *testing.T) {
	f := newFixture(t)
	f.convertQuote()

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.linkInvoice(1, f.addInvoice(nil)))
}

func TestInvoicedMilestoneIsImmutable(t *testing.T) {
	f := newFixture(t)
	f.convertQuote()
	milestoneID := f.getMilestoneField(0, "id")

	results := f.manager.PushAll(
		testkit.NewUpdate("milestones", milestoneID, Row{"amount": "1"}),
		testkit.NewUpdate("milestones", milestoneID, Row{"invoice_id": nil}),
		testkit.NewDelete("milestones", milestoneID),
	)

	for _, actual := range results {
		testkit.RequireRejected(t, api.ErrorCodeMilestoneInvoiced, actual)
	}
}

func TestMilestoneAddedToAFinishedStageIsDraftedAtTheCompanyTaxRate(t *testing.T) {
	f := newFixture(t)
	projectID := f.AddProject()
	f.setTaskStatuses(f.AddTask(projectID), "in_progress", "done")

	f.manager.Insert("milestones", Row{"project_id": projectID, "label": "Installation", "amount": "500", "stage": "installation"})

	require.Equal(t, []any{"550.00"}, testkit.CollectField(f.Admin.ListRows("invoices"), "total"))
}

func TestClearingAMilestoneStageDraftsIt(t *testing.T) {
	f := newFixture(t)
	f.convertQuote()

	f.manager.Update("milestones", f.getMilestoneField(2, "id"), Row{"stage": nil})

	f.requireInvoiceSubtotals("3000.00", "1000.00")
}

func TestDeletingAProjectDeletesItsMilestones(t *testing.T) {
	f := newFixture(t, Row{"payment_schedule": []Row{}})

	f.manager.Delete("projects", f.convertQuote())

	require.Empty(t, f.listMilestones())
}

func TestAmountWhoseInvoiceCouldOverflowIsRejected(t *testing.T) {
	f := newFixture(t)
	milestone := Row{"project_id": f.AddProject(), "label": "Installation", "amount": "999999999999", "stage": "installation"}

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.manager.Push(testkit.NewInsert("milestones", milestone)))
}
