package notifications

import (
	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// notifyLowStock ignores an insert: every item starts with nothing on hand.
func notifyLowStock(tx *database.Tx, previous, item *model.Item) error {
	if previous == nil || item == nil || isLow(previous) || !isLow(item) {
		return nil
	}
	return notifyRole(tx, api.RoleStore, event{
		kind: api.NotificationKindItemLow, record: item, parameters: parameters{"item": item.Name, "sku": item.SKU},
	})
}

func isLow(item *model.Item) bool {
	return item.IsStocked && item.ArchivedAt == nil && item.OnHand.LessThanOrEqual(item.ReorderLevel)
}

func notifyWonQuote(tx *database.Tx, previous, quote *model.Quote) error {
	if !model.IsNewlyWon(previous, quote) {
		return nil
	}
	customer, err := database.Get[*model.Customer](tx, quote.CustomerID)
	if err != nil {
		return err
	}
	return notifyRole(tx, api.RoleProjectManager, event{
		kind: api.NotificationKindQuoteWon, record: quote,
		parameters: parameters{"customer": customer.Name, "number": *quote.Number},
	})
}

func notifyDraftedMilestone(tx *database.Tx, previous, milestone *model.Milestone) error {
	if hasInvoice(previous) || !hasInvoice(milestone) {
		return nil
	}
	project, err := database.Get[*model.Project](tx, milestone.ProjectID)
	if err != nil {
		return err
	}
	return notifyRole(tx, api.RoleAccountant, event{
		kind: api.NotificationKindMilestoneDrafted, record: &model.Invoice{Base: model.Base{ID: *milestone.InvoiceID}},
		parameters: parameters{"project": project.Name, "label": milestone.Label},
	})
}

func hasInvoice(milestone *model.Milestone) bool {
	return milestone != nil && milestone.InvoiceID != nil
}
