// Package policy holds the role matrix as data: which rows and fields each role reads and writes.
package policy

import (
	"database/sql"
	"slices"

	"gorm.io/gorm/clause"

	"sunwright/server/api"
	"sunwright/server/internal/model"
)

// Predicate is an SQL condition on a table's row. It may use the parameters @user_id and @company_id.
// The empty Predicate matches no row.
type Predicate string

// AllRows matches every row of the company.
const AllRows Predicate = "TRUE"

// Or returns a Predicate that matches the rows of p and of other.
func (p Predicate) Or(other Predicate) Predicate {
	switch {
	case p == AllRows || other == "" || p == other:
		return p
	case other == AllRows || p == "":
		return other
	default:
		return "(" + p + ") OR (" + other + ")"
	}
}

// ListAlternatives returns predicates that together match the rows of p, and are faster to check one by one.
func (p Predicate) ListAlternatives() []Predicate {
	if operands, hasOperands := alternatives[p]; hasOperands {
		return operands
	}
	return []Predicate{p}
}

// FormatSQL returns the predicate as an operand of AND, with its parameters unbound.
func (p Predicate) FormatSQL() string {
	if p == "" {
		return "FALSE"
	}
	return "(" + string(p) + ")"
}

// Bind returns the predicate as a query condition for actor.
func (p Predicate) Bind(actor model.Actor) clause.Expression {
	return clause.NamedExpr{
		SQL:  p.FormatSQL(),
		Vars: []any{sql.Named("user_id", actor.UserID), sql.Named("company_id", actor.CompanyID)},
	}
}

// Access summarizes the predicate for the app.
func (p Predicate) Access() api.Access {
	switch p {
	case "":
		return api.AccessNone
	case AllRows:
		return api.AccessAll
	default:
		return api.AccessSome
	}
}

// Grant is what one role may do with one table. The zero Grant allows nothing.
type Grant struct {
	Read Predicate
	// FormerRead matches rows that the user once read. Offline work may still update or refer to them.
	FormerRead Predicate
	// HiddenFields are neither read nor written.
	HiddenFields []string
	// MaskedFields are read as null, except in the rows that their predicate matches.
	MaskedFields map[string]Predicate
	// Insert is checked on the stored row, so it sees server-owned fields.
	Insert Predicate
	// Update allows every writable field.
	Update Predicate
	// FieldUpdates allow single fields beyond Update.
	FieldUpdates map[string]Predicate
	Delete       Predicate
}

// GetGrant returns what role may do with table.
func GetGrant(role api.Role, table string) Grant { return matrix[role][table] }

// KnownRows matches the rows that the user may name in a change.
func (g Grant) KnownRows() Predicate {
	if superset, hasSuperset := supersets[g.Read]; hasSuperset && superset == g.FormerRead {
		return superset
	}
	return g.Read.Or(g.FormerRead)
}

// IsHidden reports whether field is withheld from the role.
func (g Grant) IsHidden(field string) bool { return slices.Contains(g.HiddenFields, field) }

// GetUpdatePredicate matches the rows in which the role may update field.
func (g Grant) GetUpdatePredicate(field string) Predicate { return g.Update.Or(g.FieldUpdates[field]) }

// AllowsOperation reports whether the role may perform operation on at least some rows.
func (g Grant) AllowsOperation(operation api.Operation) bool {
	switch operation {
	case api.OperationInsert:
		return g.Insert != ""
	case api.OperationUpdate:
		return g.Update != "" || len(g.FieldUpdates) > 0
	default:
		return g.Delete != ""
	}
}

// merge returns a Grant that allows what g or other allows. A role that reads the table
// through g keeps g's hidden fields.
func (g Grant) merge(other Grant) Grant {
	if g.Read == "" {
		return other
	}
	fieldUpdates := map[string]Predicate{}
	for _, updates := range []map[string]Predicate{g.FieldUpdates, other.FieldUpdates} {
		for field, predicate := range updates {
			fieldUpdates[field] = fieldUpdates[field].Or(predicate)
		}
	}
	g.FieldUpdates = fieldUpdates
	g.Read, g.FormerRead = g.Read.Or(other.Read), g.FormerRead.Or(other.FormerRead)
	g.Insert, g.Update, g.Delete = g.Insert.Or(other.Insert), g.Update.Or(other.Update), g.Delete.Or(other.Delete)
	return g
}
