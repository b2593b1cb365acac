// Package modules lists the business packages for the server and its tests.
package modules

import (
	"sunwright/server/internal/accounting"
	"sunwright/server/internal/commissioning"
	"sunwright/server/internal/contracts"
	"sunwright/server/internal/crm"
	"sunwright/server/internal/hr"
	"sunwright/server/internal/identity"
	"sunwright/server/internal/inventory"
	"sunwright/server/internal/notifications"
	"sunwright/server/internal/photos"
	"sunwright/server/internal/projects"
	"sunwright/server/internal/quotes"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/tasks"
)

// All is in dependency order: a package imports only those before it, which .golangci.yml enforces.
// Observers run in this order too.
var All = []syncengine.Module{
	identity.Module,
	crm.Module,
	quotes.Module,
	inventory.Module,
	projects.Module,
	tasks.Module,
	commissioning.Module,
	accounting.Module,
	contracts.Module,
	hr.Module,
	photos.Module,
	notifications.Module,
}
