// Package photos holds the business rules of photo rows and their stored images.
package photos

import "sunwright/server/internal/syncengine"

// Module registers the package's tables and observers.
var Module = syncengine.Module{}
