package contracts

import (
	"cmp"
	"slices"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/accounting"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// isReached reports whether the project has come far enough to bill milestone.
func isReached(milestone *model.Milestone, project *model.Project) bool {
	if project.Status == api.ProjectStatusCancelled {
		return false
	}
	return milestone.Stage == nil || project.Status == api.ProjectStatusCompleted ||
		project.StageCounts[*milestone.Stage].IsFinished()
}

// draftReachedMilestones drafts the milestones that this write of the project reached.
func draftReachedMilestones(tx *database.Tx, previous, project *model.Project) error {
	if previous == nil || project == nil || project.Status == api.ProjectStatusCancelled {
		return nil
	}
	// Cancelling leaves stages with no open task. Restoring the project finishes none, so it does not bill them.
	finishedStages := model.ListNewlyFinishedStages(previous, project)
	if previous.Status == project.Status && len(finishedStages) == 0 {
		return nil
	}
	milestones, err := database.List[*model.Milestone](tx, "project_id = ? AND NOT was_drafted", project.ID)
	if err != nil {
		return err
	}
	for _, milestone := range milestones {
		if milestone.Stage == nil || project.Status == api.ProjectStatusCompleted || slices.Contains(finishedStages, *milestone.Stage) {
			if err := draftInvoice(tx, milestone, project); err != nil {
				return err
			}
		}
	}
	return nil
}

func draftIfReached(tx *database.Tx, milestone *model.Milestone) error {
	project, err := database.Get[*model.Project](tx, milestone.ProjectID)
	if err != nil || !isReached(milestone, project) {
		return err
	}
	return draftInvoice(tx, milestone, project)
}

// draftInvoice drafts the milestone's invoice, unless it has had one or its amount is zero.
func draftInvoice(tx *database.Tx, milestone *model.Milestone, project *model.Project) error {
	if milestone.WasDrafted || milestone.Amount.IsZero() {
		return nil
	}
	taxRate, err := getTaxRate(tx, cmp.Or(milestone.QuoteID, project.QuoteID))
	if err != nil {
		return err
	}
	line := model.SalesLine{Desc: milestone.Label + " – " + project.Name, Qty: decimal.NewFromInt(1), Price: milestone.Amount.Decimal}
	invoice := &model.Invoice{CustomerID: project.CustomerID, ProjectID: &project.ID, TaxRate: taxRate, Lines: []model.SalesLine{line}}
	if err := accounting.InsertDraftInvoice(tx, invoice); err != nil {
		return err
	}
	return tx.Modify(milestone, func() { milestone.InvoiceID, milestone.WasDrafted = &invoice.ID, true })
}

// getTaxRate returns the tax rate of the quote with quoteID, or the company's if quoteID is nil.
func getTaxRate(tx *database.Tx, quoteID *string) (decimal.Decimal, error) {
	table, id := "companies", tx.Actor.CompanyID
	if quoteID != nil {
		table, id = "quotes", *quoteID
	}
	var row struct{ TaxRate decimal.Decimal }
	err := tx.Query(table).Select("tax_rate").Where("id = ?", id).Take(&row).Error
	return row.TaxRate, err
}

// unlinkRemovedInvoice clears invoice_id of the milestone whose invoice was deleted, voided or moved to another project.
func unlinkRemovedInvoice(tx *database.Tx, previous, invoice *model.Invoice) error {
	if previous == nil {
		return nil
	}
	if invoice != nil && invoice.Status != api.InvoiceStatusVoid && model.HasEqualField(previous, invoice, "project_id") {
		return nil
	}
	milestone, err := database.Find[*model.Milestone](tx, "invoice_id = ?", previous.ID)
	if err != nil || milestone == nil {
		return err
	}
	return tx.Modify(milestone, func() { milestone.InvoiceID = nil })
}
