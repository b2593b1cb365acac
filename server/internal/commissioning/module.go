// Package commissioning holds the business rules of installed equipment, string tests and the handover pack.
package commissioning

import "sunwright/server/internal/syncengine"

// Module registers the package's tables and observers.
var Module = syncengine.Module{}
