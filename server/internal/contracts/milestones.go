package contracts

import (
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
	if err := acceptInvoiceLink(tx, milestone); err != nil {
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
	if err := acceptInvoiceLink(tx, milestone); err != nil {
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

func deleteProjectMilestones(tx *database.Tx, previous, project *model.Project) error {
	if project != nil {
		return nil
	}
	return database.DeleteAll[*model.Milestone](tx, "project_id = ?", previous.ID)
}
