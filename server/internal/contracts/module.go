// Package contracts holds the business rules of milestones, and what a won quote adds to its project.
package contracts

import "sunwright/server/internal/syncengine"

// Module registers the package's tables and observers.
var Module = syncengine.Module{}
