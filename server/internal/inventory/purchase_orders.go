package inventory

import (
	"fmt"
	"slices"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var orderRules = syncengine.Rules[*model.PurchaseOrder]{Insert: insertOrder, Update: updateOrder, Delete: deleteOrder}

// insertOrder stores order as a draft, and then moves it to the status that it was sent with.
func insertOrder(tx *database.Tx, order *model.PurchaseOrder) error {
	if err := prepareLines(tx, order); err != nil {
		return err
	}
	number, err := tx.AllocateDocumentNumber("PO")
	if err != nil {
		return err
	}
	order.Number, order.TaxAmount = &number, calculateTax(order)
	requestedStatus := order.Status
	order.Status = api.PurchaseOrderStatusDraft
	if err := tx.Insert(order); err != nil {
		return err
	}
	draft := model.Clone(order)
	order.Status = requestedStatus
	return storeOrder(tx, draft, order)
}

func updateOrder(tx *database.Tx, previous, order *model.PurchaseOrder) error {
	if !model.HasEqualField(previous, order, "lines") {
		if previous.Status != api.PurchaseOrderStatusDraft {
			return apperror.New(api.ErrorCodeNotEditable, "lines can change only in a draft").WithField("lines")
		}
		if err := prepareLines(tx, order); err != nil {
			return err
		}
	}
	if !model.HasEqualField(previous, order, "tax_rate") {
		hasReceipts, err := tx.IsReferenced("purchase_order_id", order.ID, "stock_movements")
		if err != nil {
			return err
		}
		if hasReceipts {
			return apperror.New(api.ErrorCodeNotEditable, "tax_rate cannot change after a receipt").WithField("tax_rate")
		}
	}
	order.TaxAmount = calculateTax(order)
	return storeOrder(tx, previous, order)
}

func deleteOrder(tx *database.Tx, order *model.PurchaseOrder) error {
	if order.Status != api.PurchaseOrderStatusDraft {
		return apperror.New(api.ErrorCodeNotEditable, "Only a draft order can be deleted")
	}
	return tx.Delete(order)
}

// storeOrder writes order, after the checks and receipts of its status change.
func storeOrder(tx *database.Tx, previous, order *model.PurchaseOrder) error {
	isSending := previous.Status == api.PurchaseOrderStatusDraft && order.Status == api.PurchaseOrderStatusSent
	switch {
	case order.Status == previous.Status:
	case !isOpen(previous):
		return errOrderNotOpen.WithField("status")
	case order.Status == api.PurchaseOrderStatusReceived:
		if err := receiveOutstanding(tx, order); err != nil {
			return err
		}
	case !isSending && order.Status != api.PurchaseOrderStatusCancelled:
		message := fmt.Sprintf("status cannot change from %s to %s", previous.Status, order.Status)
		return apperror.New(api.ErrorCodeInvalidTransition, message).WithField("status")
	}
	return tx.Update(previous, order)
}

func isOpen(order *model.PurchaseOrder) bool {
	return order.Status != api.PurchaseOrderStatusReceived && order.Status != api.PurchaseOrderStatusCancelled
}

// prepareLines rejects items that are not stocked, and clears the received quantities that the client sent.
func prepareLines(tx *database.Tx, order *model.PurchaseOrder) error {
	itemIDs := make([]string, len(order.Lines))
	for index, line := range order.Lines {
		itemIDs[index], order.Lines[index].ReceivedQty = line.ItemID, decimal.Zero
	}
	unstockedItem, err := database.Find[*model.Item](tx, "id IN ? AND NOT is_stocked", itemIDs)
	if unstockedItem != nil {
		return errItemNotStocked.WithField(fmt.Sprintf("lines.%d.item_id", slices.Index(itemIDs, unstockedItem.ID)))
	}
	return err
}

func calculateTax(order *model.PurchaseOrder) *model.Money {
	if order.TaxRate == nil {
		return nil
	}
	_, tax, _ := model.CalculateTotals(order.ConvertToSalesLines(), *order.TaxRate)
	return &tax
}
