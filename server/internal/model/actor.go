package model

import "sunwright/server/api"

// Actor is the authenticated user of a request. A background job sets CompanyID alone.
type Actor struct {
	CompanyID string
	UserID    string
	Role      api.Role
	// ScopeVersion is the user's scope_version, raised at each change of role or active.
	ScopeVersion int
}
