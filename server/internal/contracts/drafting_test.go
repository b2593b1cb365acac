package contracts_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/testkit"
)

func TestMilestoneWithoutAStageIsDraftedAtOnceAtTheQuoteTaxRate(t *testing.T) {
	f := newFixture(t, Row{"tax_rate": "5"})

	projectID := f.convertQuote()

	expected := Row{"status": "draft", "customer_id": f.customerID, "project_id": projectID, "total": "3150.00"}
	require.Subset(t, f.Admin.GetRow("invoices", f.getMilestoneField(0, "invoice_id")), expected)
}

func TestFinishedStageDraftsItsMilestone(t *testing.T) {
	f := newFixture(t)

	f.setTaskStatuses(f.AddTask(f.convertQuote()), "in_progress", "done")

	f.requireInvoiceSubtotals("3000.00", "6000.00")
}

func TestStageWithAnOpenTaskDraftsNothing(t *testing.T) {
	f := newFixture(t)
	projectID := f.convertQuote()
	f.AddTask(projectID)

	f.setTaskStatuses(f.AddTask(projectID), "in_progress", "done")

	f.requireInvoiceSubtotals("3000.00")
}

func TestStageWithOnlyACancelledTaskDraftsNothing(t *testing.T) {
	f := newFixture(t)

	f.setTaskStatuses(f.AddTask(f.convertQuote()), "cancelled")

	f.requireInvoiceSubtotals("3000.00")
}

func TestServiceTaskDraftsNothing(t *testing.T) {
	f := newFixture(t)
	projectID := f.convertQuote()
	ticketID := f.AddTicket(Row{"customer_id": f.customerID, "project_id": projectID})

	f.setTaskStatuses(f.AddTask(projectID, Row{"ticket_id": ticketID}), "in_progress", "done")

	f.requireInvoiceSubtotals("3000.00")
}

func TestFinishingAStageAgainDraftsNothing(t *testing.T) {
	f := newFixture(t)

	f.setTaskStatuses(f.AddTask(f.convertQuote()), "in_progress", "done", "todo", "in_progress", "done")

	f.requireInvoiceSubtotals("3000.00", "6000.00")
}

func TestFinishingAStageAgainDoesNotRestoreADeletedDraft(t *testing.T) {
	f := newFixture(t)
	taskID := f.AddTask(f.convertQuote())
	f.setTaskStatuses(taskID, "in_progress", "done")
	f.Admin.Delete("invoices", f.getMilestoneField(1, "invoice_id"))

	f.setTaskStatuses(taskID, "todo", "in_progress", "done")

	f.requireInvoiceSubtotals("3000.00")
}

func TestCompletingTheProjectDraftsTheRemainingMilestones(t *testing.T) {
	f := newFixture(t)

	f.manager.Update("projects", f.convertQuote(), Row{"status": "completed"})

	f.requireInvoiceSubtotals("3000.00", "6000.00", "1000.00")
}

func TestCancellingAndRestoringTheProjectDraftsNothing(t *testing.T) {
	f := newFixture(t)
	projectID := f.convertQuote()
	f.AddTask(projectID)
	f.setTaskStatuses(f.AddTask(projectID), "in_progress", "done")

	f.manager.Update("projects", projectID, Row{"status": "cancelled"})
	f.manager.Update("projects", projectID, Row{"status": "active"})

	f.requireInvoiceSubtotals("3000.00")
}

func TestZeroMilestoneDraftsNothing(t *testing.T) {
	f := newFixture(t, Row{"lines": testkit.BuildQuoteLines("0")})

	f.convertQuote()

	require.Empty(t, f.Admin.ListRows("invoices"))
}

func TestIssuingAnInvoiceKeepsItsMilestoneLinked(t *testing.T) {
	f := newFixture(t)
	f.convertQuote()
	expected := f.getMilestoneField(0, "invoice_id")

	f.Admin.Update("invoices", expected, Row{"status": "issued"})

	require.Equal(t, expected, f.listMilestones()[0]["invoice_id"])
}

func TestVoidingAnInvoiceUnlinksItsMilestone(t *testing.T) {
	f := newFixture(t)
	f.convertQuote()
	invoiceID := f.getMilestoneField(0, "invoice_id")
	f.Admin.Update("invoices", invoiceID, Row{"status": "issued"})

	f.Admin.Update("invoices", invoiceID, Row{"status": "void"})

	require.Subset(t, f.listMilestones()[0], Row{"invoice_id": nil, "was_drafted": true})
}

func TestCompletingARestoredProjectDraftsItsCancelledStage(t *testing.T) {
	f := newFixture(t)
	projectID := f.convertQuote()
	f.AddTask(projectID)
	f.manager.CompleteTask(f.AddTask(projectID))
	f.manager.Update("projects", projectID, Row{"status": "cancelled"})
	f.manager.Update("projects", projectID, Row{"status": "active"})

	f.manager.Update("projects", projectID, Row{"status": "completed"})

	f.requireInvoiceSubtotals("3000.00", "6000.00", "1000.00")
}

func TestMovingADraftOffItsProjectUnlinksItsMilestone(t *testing.T) {
	f := newFixture(t)
	f.convertQuote()

	f.Admin.Update("invoices", f.getMilestoneField(0, "invoice_id"), Row{"project_id": nil})

	require.Nil(t, f.listMilestones()[0]["invoice_id"])
}
