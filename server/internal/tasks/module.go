// Package tasks holds the business rules of tasks and the field work recorded on them.
package tasks

import "sunwright/server/internal/syncengine"

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{taskRules},
}
