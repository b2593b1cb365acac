// Package syncengine applies pushed changes and serves pulls for every table, driven by the
// OpenAPI schemas, the role policy and each table's Rules.
package syncengine

import (
	"maps"
	"slices"

	"golang.org/x/sync/semaphore"

	"sunwright/server/internal/database"
)

// maxConcurrentPullCount leaves most of the connection pool to writes.
const maxConcurrentPullCount = 4

// Module is what a business package registers: the tables that it owns and its reactions to any table.
type Module struct {
	Tables    []Table
	Observers []database.Observer
}

// Engine serves GET /sync and POST /sync.
type Engine struct {
	store     *database.Store
	tables    map[string]Table
	pullSlots *semaphore.Weighted
}

// NewEngine registers the modules' tables, and adds their observers to store in the order given.
func NewEngine(store *database.Store, modules ...Module) *Engine {
	engine := &Engine{store: store, tables: map[string]Table{}, pullSlots: semaphore.NewWeighted(maxConcurrentPullCount)}
	store.AddObservers(scopeObservers...)
	for _, module := range modules {
		store.AddObservers(module.Observers...)
		for _, table := range module.Tables {
			engine.tables[table.getName()] = table
		}
	}
	return engine
}

// ListTables returns the names of the registered tables, sorted.
func (e *Engine) ListTables() []string { return slices.Sorted(maps.Keys(e.tables)) }
