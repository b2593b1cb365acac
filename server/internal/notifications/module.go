// Package notifications holds the business rules of notifications and the morning email.
package notifications

import "sunwright/server/internal/syncengine"

// Module registers the package's tables and observers.
var Module = syncengine.Module{}
