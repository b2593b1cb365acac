package crm

import (
	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

func promoteLeadOfWonQuote(tx *database.Tx, previous, quote *model.Quote) error {
	if !model.IsNewlyWon(previous, quote) {
		return nil
	}
	return promoteLead(tx, quote.CustomerID)
}

// promoteLeadOfProject promotes the customer that a project was inserted for or moved to.
func promoteLeadOfProject(tx *database.Tx, previous, project *model.Project) error {
	if project == nil || previous != nil && previous.CustomerID == project.CustomerID {
		return nil
	}
	return promoteLead(tx, project.CustomerID)
}

func promoteLead(tx *database.Tx, customerID string) error {
	customer, err := database.Get[*model.Customer](tx, customerID)
	if err != nil {
		return err
	}
	return tx.Modify(customer, func() { customer.Type = api.CustomerTypeCustomer })
}
