package model

import (
	"sunwright/server/api"
)

// User is a person who signs in to a company.
type User struct {
	Base
	Name          string        `json:"name"`
	Email         string        `json:"email"`
	Role          api.Role      `json:"role"`
	Active        bool          `json:"active"`
	InvitePending bool          `json:"invite_pending"`
	Language      *api.Language `json:"language"`
	DigestEnabled bool          `json:"digest_enabled"`
	ScopeVersion  int           `json:"-"`
}

// TableName implements Row.
func (*User) TableName() string { return "users" }
