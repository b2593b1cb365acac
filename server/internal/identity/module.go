// Package identity holds the business rules of companies, users and their sessions.
package identity

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables:    []syncengine.Table{companyRules, userRules},
	Observers: []database.Observer{database.NewObserver(revokeAccessOnActiveChange)},
}
