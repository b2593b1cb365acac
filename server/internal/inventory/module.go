// Package inventory holds the business rules of items, stock movements, purchase orders and project materials.
package inventory

import "sunwright/server/internal/syncengine"

// Module registers the package's tables and observers.
var Module = syncengine.Module{}
