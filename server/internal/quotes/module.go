// Package quotes holds the business rules of quotes.
package quotes

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{quoteRules},
	Observers: []database.Observer{
		database.NewObserver(deleteCustomerQuotes),
		database.NewObserver(deleteProjectVariations),
	},
}
