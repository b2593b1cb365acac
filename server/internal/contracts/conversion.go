package contracts

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/inventory"
	"sunwright/server/internal/model"
	"sunwright/server/internal/projects"
	"sunwright/server/internal/quotes"
	"sunwright/server/internal/translation"
)

// convertQuote gives a project that is inserted with a quote_id that quote's contract.
func convertQuote(tx *database.Tx, previous, project *model.Project) error {
	if previous != nil || project.QuoteID == nil {
		return nil
	}
	quote, err := database.Get[*model.Quote](tx, *project.QuoteID)
	if err != nil {
		return err
	}
	if err := requireConvertible(tx, quote, project); err != nil {
		return err
	}
	return applyQuote(tx, quote, project, quote.Subtotal)
}

func requireConvertible(tx *database.Tx, quote *model.Quote, project *model.Project) error {
	isConverted, err := tx.Exists("projects", "quote_id = ? AND id <> ?", quote.ID, project.ID)
	switch {
	case err != nil:
		return err
	case quote.Status != api.QuoteStatusWon:
		return apperror.New(api.ErrorCodeQuoteNotWon, "The quote has not been won").WithField("quote_id")
	case isConverted || quote.ProjectID != nil:
		return apperror.New(api.ErrorCodeQuoteAlreadyConverted, "The quote already has a project").WithField("quote_id")
	case quote.CustomerID != project.CustomerID:
		return apperror.NewValidation("quote_id", "belongs to another customer")
	default:
		return nil
	}
}

func applyWonVariation(tx *database.Tx, previous, quote *model.Quote) error {
	if !model.IsNewlyWon(previous, quote) || quote.ProjectID == nil {
		return nil
	}
	project, err := database.Get[*model.Project](tx, *quote.ProjectID)
	if err != nil {
		return err
	}
	contractValue := quote.Subtotal
	if project.ContractValue != nil {
		contractValue = contractValue.Plus(*project.ContractValue)
	}
	return applyQuote(tx, quote, project, contractValue)
}

func applyQuote(tx *database.Tx, quote *model.Quote, project *model.Project, contractValue model.Money) error {
	if err := projects.SetContractValue(tx, project, contractValue); err != nil {
		return err
	}
	if err := allocateStockedLines(tx, quote.Lines, project.ID); err != nil {
		return err
	}
	return addMilestones(tx, quote, project.ID)
}

func allocateStockedLines(tx *database.Tx, lines []model.SalesLine, projectID string) error {
	for _, line := range lines {
		if line.ItemID == nil {
			continue
		}
		if err := inventory.AddAllocation(tx, projectID, *line.ItemID, line.Qty); err != nil {
			return err
		}
	}
	return nil
}

// addMilestones appends the quote's payment schedule to the project's milestones.
func addMilestones(tx *database.Tx, quote *model.Quote, projectID string) error {
	payments, err := listPayments(tx, quote)
	if err != nil {
		return err
	}
	var firstSortIndex int
	err = tx.Query("milestones").Select("coalesce(max(sort_index) + 1, 0)").
		Where("project_id = ?", projectID).Scan(&firstSortIndex).Error
	if err != nil {
		return err
	}
	for index, payment := range payments {
		err := insertMilestone(tx, &model.Milestone{
			ProjectID: projectID, QuoteID: &quote.ID, SortIndex: firstSortIndex + index,
			Label: payment.Label, Amount: payment.Amount, Stage: payment.Stage,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// listPayments labels the one payment of an empty schedule in the actor's language.
func listPayments(tx *database.Tx, quote *model.Quote) ([]quotes.ScheduledPayment, error) {
	payments, err := quotes.SplitSubtotal(quote.Subtotal, quote.PaymentSchedule)
	if err != nil || len(quote.PaymentSchedule) > 0 {
		return payments, err
	}
	actor, err := database.Get[*model.User](tx, tx.Actor.UserID)
	if err != nil {
		return nil, err
	}
	payments[0].Label = translation.NewLocalizer(translation.GetLanguageTag(actor.Language)).Translate("documents.quote.full_payment")
	return payments, nil
}
