package policy

import (
	"crypto/sha256"
	"fmt"
	"slices"
	"strings"
	"sync"

	"sunwright/server/api"
	"sunwright/server/internal/model"
)

// buildAdminGrants allows everything but other users' notifications.
func buildAdminGrants() grants {
	result := grants{}
	for _, row := range model.Prototypes {
		result[row.TableName()] = writeAll
	}
	delete(result, "notifications")
	return result
}

func combineGrants(parts ...grants) grants {
	result := grants{}
	for _, part := range parts {
		for table, grant := range part {
			result[table] = result[table].merge(grant)
		}
	}
	return result
}

func (g grants) hideFields(fieldSets ...fieldSet) grants {
	for _, fieldsByTable := range fieldSets {
		for table, fields := range fieldsByTable {
			grant := g[table]
			grant.HiddenFields = slices.Concat(grant.HiddenFields, fields)
			g[table] = grant
		}
	}
	return g
}

// ListRolesReadingBy returns the roles for which column decides whether they read a row of table.
func ListRolesReadingBy(table, column string) (roles []api.Role) {
	for role, roleGrants := range matrix {
		if strings.Contains(string(roleGrants[table].Read), column) {
			roles = append(roles, role)
		}
	}
	return roles
}

// GetPermissions returns role's part of the matrix in the form that the app reads.
func GetPermissions(role api.Role) map[string]api.TablePermission {
	permissions := map[string]api.TablePermission{}
	for table, grant := range matrix[role] {
		if grant.Read == "" {
			continue
		}
		fieldUpdates := map[string]api.Access{}
		for field, predicate := range grant.FieldUpdates {
			fieldUpdates[field] = predicate.Access()
		}
		permissions[table] = api.TablePermission{
			Read: grant.Read.Access(), Insert: grant.Insert.Access(),
			Update: grant.Update.Access(), Delete: grant.Delete.Access(),
			HiddenFields: append([]string{}, grant.HiddenFields...), FieldUpdates: fieldUpdates,
		}
	}
	return permissions
}

// GetHash returns a digest of the matrix. It is part of scope_key, so a release that changes
// the matrix makes devices pull from the start.
var GetHash = sync.OnceValue(func() string {
	// fmt prints maps in key order, so the text is stable.
	return fmt.Sprintf("%.8x", sha256.Sum256(fmt.Appendf(nil, "%v", matrix)))
})
