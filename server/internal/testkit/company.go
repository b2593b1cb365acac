package testkit

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// T is the part of testing.TB that rapid's *T has too.
type T interface {
	require.TestingT
	Helper()
	Context() context.Context
}

// Company is a test company in USD and UTC, with a tax rate of 10%.
type Company struct {
	ID    string
	Admin *User
	t     T
}

// User is a signed-in user of a Company.
type User struct {
	ID      string
	Company *Company
	t       T
}

// NewCompany creates a company with its admin.
func NewCompany(t T) *Company {
	company := &Company{ID: uuid.NewString(), t: t}
	company.Write(func(tx *database.Tx) error {
		return tx.Insert(&model.Company{
			Base: model.Base{ID: company.ID}, Name: "Ridgeline Solar", Currency: "USD", TimeZone: "UTC",
			TaxRate: decimal.NewFromInt(10), PaymentTermsDays: 14, NextInvoiceNumber: 1,
		})
	})
	company.Admin = company.AddUser(api.RoleAdmin)
	return company
}

// AddUser creates an active user with role.
func (c *Company) AddUser(role api.Role) *User {
	id := uuid.NewString()
	c.Write(func(tx *database.Tx) error {
		return tx.Insert(&model.User{
			Base: model.Base{ID: id}, Name: "Test " + string(role), Email: id + "@example.com",
			Role: role, Active: true, DigestEnabled: true,
		})
	})
	return &User{ID: id, Company: c, t: c.t}
}

// Write runs work in a write transaction of the company, with no acting user.
func (c *Company) Write(work func(tx *database.Tx) error) {
	c.t.Helper()
	require.NoError(c.t, Store.Write(c.t.Context(), model.Actor{CompanyID: c.ID}, work))
}

// GetActor reads the user's current role, as authentication does on every request.
func (u *User) GetActor() model.Actor {
	u.t.Helper()
	var actor model.Actor
	require.NoError(u.t, Store.QueryAllCompanies(u.t.Context()).Table("users").
		Select("company_id, id AS user_id, role, scope_version").Where("id = ?", u.ID).Scan(&actor).Error)
	return actor
}
