package quotes

import (
	"cmp"
	"fmt"
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/crm"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var quoteRules = syncengine.Rules[*model.Quote]{
	Insert:    insertQuote,
	Update:    updateQuote,
	Delete:    deleteQuote,
	Resolvers: map[string]syncengine.Resolver[*model.Quote]{"status": resolveStatus},
	Preconditions: map[string]*apperror.Error{
		"total": apperror.New(api.ErrorCodeTotalChanged, "The quote's total has changed"),
	},
}

func insertQuote(tx *database.Tx, quote *model.Quote) error {
	if err := crm.RequireProjectOfCustomer(tx, quote.ProjectID, quote.CustomerID); err != nil {
		return err
	}
	if err := fillDefaults(tx, quote); err != nil {
		return err
	}
	if err := calculatePrice(quote); err != nil {
		return err
	}
	if err := applyTransition(tx, api.QuoteStatusDraft, quote); err != nil {
		return err
	}
	return tx.Insert(quote)
}

func updateQuote(tx *database.Tx, previous, quote *model.Quote) error {
	if err := requireEditable(tx.Change.Fields, previous.Status, quote.Status); err != nil {
		return err
	}
	if err := calculatePrice(quote); err != nil {
		return err
	}
	if err := applyTransition(tx, previous.Status, quote); err != nil {
		return err
	}
	return tx.Update(previous, quote)
}

func deleteQuote(tx *database.Tx, quote *model.Quote) error {
	if quote.Status == api.QuoteStatusWon {
		return apperror.New(api.ErrorCodeNotEditable, "A won quote cannot be deleted")
	}
	return tx.Delete(quote)
}

func fillDefaults(tx *database.Tx, quote *model.Quote) error {
	company, err := tx.GetCompany()
	if err != nil {
		return err
	}
	customer, err := database.Get[*model.Customer](tx, quote.CustomerID)
	if err != nil {
		return err
	}
	if !slices.Contains(tx.Change.Fields, "tax_rate") {
		quote.TaxRate = company.TaxRate
	}
	quote.SiteAddress = cmp.Or(quote.SiteAddress, customer.SiteAddress)
	quote.OwnerID = cmp.Or(quote.OwnerID, new(tx.Actor.UserID))
	return nil
}

// calculatePrice sets the quote's totals, and checks that its payment schedule fits the subtotal.
func calculatePrice(quote *model.Quote) error {
	quote.Subtotal, quote.Tax, quote.Total = model.CalculateTotals(quote.Lines, quote.TaxRate)
	if quote.Total.IsNegative() {
		return apperror.New(api.ErrorCodeNegativeTotal, "The quote's total is negative").WithField("lines")
	}
	for index, instalment := range quote.PaymentSchedule {
		if (instalment.Percent == nil) == (instalment.Amount == nil) {
			return apperror.NewValidation(fmt.Sprintf("payment_schedule.%d", index), "must have either percent or amount")
		}
	}
	_, err := SplitSubtotal(quote.Subtotal, quote.PaymentSchedule)
	return err
}

func unlinkItem(quote *model.Quote, itemID string) { model.UnlinkItem(quote.Lines, itemID) }
