// Package accounting holds the business rules of invoices, payments, credit notes, refunds and expenses.
package accounting

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables:    []syncengine.Table{invoiceRules, paymentRules, creditNoteRules, refundRules, expenseRules},
	Observers: []database.Observer{database.NewUnlinkObserver[*model.Item](model.HasItemLineCondition, unlinkItem)},
}
