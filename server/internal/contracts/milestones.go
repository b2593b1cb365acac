package contracts

import (
	"slices"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var milestoneRules = syncengine.Rules[*model.Milestone]{
	Insert: insertMilestone,
	Update: updateMilestone,
	Delete: deleteMilestone,
}

var errMilestoneInvoiced = apperror.New(api.ErrorCodeMilestoneInvoiced, "The milestone already has an invoice")

func insertMilestone(tx *database.Tx, milestone *model.Milestone) error {
	if err := prepareMilestone(tx, milestone); err != nil {
		return err
	}
	if err := tx.Insert(milestone); err != nil {
		return err
	}
	return draftIfReached(tx, milestone)
}

func updateMilestone(tx *database.Tx, previous, milestone *model.Milestone) error {
	if previous.InvoiceID != nil {
		return errMilestoneInvoiced
	}
	if err := prepareMilestone(tx, milestone); err != nil {
		return err
	}
	if err := tx.Update(previous, milestone); err != nil {
		return err
	}
	return draftIfReached(tx, milestone)
}

func deleteMilestone(tx *database.Tx, milestone *model.Milestone) error {
	if milestone.InvoiceID != nil {
		return errMilestoneInvoiced
	}
	return tx.Delete(milestone)
}

// maxMilestoneAmount keeps the invoice's total below 10^12 at any tax rate. An overflow at drafting
// would reject the change that reached the milestone, such as a technician's Complete.
var maxMilestoneAmount = decimal.RequireFromString("499999999999.99")

func prepareMilestone(tx *database.Tx, milestone *model.Milestone) error {
	if slices.Contains(tx.Change.Fields, "amount") && milestone.Amount.GreaterThan(maxMilestoneAmount) {
		return apperror.NewValidation("amount", "must not exceed "+maxMilestoneAmount.String())
	}
	return acceptInvoiceLink(tx, milestone)
}

// acceptInvoiceLink checks an invoice_id that the user set, and records that the milestone was drafted.
func acceptInvoiceLink(tx *database.Tx, milestone *model.Milestone) error {
	if milestone.InvoiceID == nil {
		return nil
	}
	linkedMilestones := tx.Query("milestones").Select("1").Where("invoice_id = ?", *milestone.InvoiceID)
	isAvailable, err := tx.Exists("invoices", "id = ? AND project_id = ? AND status <> ? AND NOT EXISTS (?)",
		*milestone.InvoiceID, milestone.ProjectID, api.InvoiceStatusVoid, linkedMilestones)
	if err != nil {
		return err
	}
	if !isAvailable {
		return apperror.NewValidation("invoice_id", "is void, or belongs to another project or milestone")
	}
	milestone.WasDrafted = true
	return nil
}
