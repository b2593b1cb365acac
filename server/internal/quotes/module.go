// Package quotes holds the business rules of quotes.
package quotes

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{quoteRules},
	Observers: []database.Observer{
		database.NewCascadeObserver[*model.Customer, *model.Quote]("customer_id"),
		database.NewCascadeObserver[*model.Project, *model.Quote]("project_id"),
		database.NewUnlinkObserver[*model.Item](model.HasItemLineCondition, unlinkItem),
	},
}
