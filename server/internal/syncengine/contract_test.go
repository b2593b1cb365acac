package syncengine_test

import (
	"maps"
	"reflect"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/validation"
)

// fieldContract is what a struct, its table and its OpenAPI schema each declare about one field.
type fieldContract struct {
	Name        string
	IsNullable  bool
	IsEncrypted bool
}

func listEnumValues(schemaName string) (values []string) {
	for _, value := range api.GetSchema(schemaName).Enum {
		values = append(values, value.(string))
	}
	return values
}

func runForEachTable(t *testing.T, check func(t *testing.T, row model.Row)) {
	for _, row := range model.Prototypes {
		t.Run(row.TableName(), func(t *testing.T) { check(t, row) })
	}
}

func listGrants(row model.Row) (grants []policy.Grant) {
	for _, role := range listEnumValues("Role") {
		grants = append(grants, policy.GetGrant(api.Role(role), row.TableName()))
	}
	return grants
}

func TestModelsSchemasRulesAndPolicyNameTheSameTables(t *testing.T) {
	expected := listEnumValues("TableName")
	var modelTables []string
	for _, row := range model.Prototypes {
		modelTables = append(modelTables, row.TableName())
	}
	permissions := map[string]api.TablePermission{}
	for _, role := range listEnumValues("Role") {
		maps.Copy(permissions, policy.GetPermissions(api.Role(role)))
	}

	require.ElementsMatch(t, expected, modelTables)
	require.ElementsMatch(t, expected, slices.Collect(maps.Keys(api.GetSchema("SyncedRows").Properties)))
	require.ElementsMatch(t, expected, testkit.Engine.ListTables())
	require.ElementsMatch(t, expected, slices.Collect(maps.Keys(permissions)))
}

func TestStructMatchesItsSchema(t *testing.T) {
	runForEachTable(t, func(t *testing.T, row model.Row) {
		var expected, actual []fieldContract
		for name, property := range api.GetRowSchema(row.TableName()).Properties {
			expected = append(expected, fieldContract{Name: name, IsNullable: validation.IsNullable(property.Value)})
		}
		for _, field := range model.GetSchema(row).Fields {
			if name := field.Tag.Get("json"); name != "-" {
				require.Equal(t, field.DBName, name)
				actual = append(actual, fieldContract{Name: name, IsNullable: field.FieldType.Kind() == reflect.Pointer})
			}
		}

		require.ElementsMatch(t, expected, actual)
	})
}

func TestStructMatchesItsColumns(t *testing.T) {
	runForEachTable(t, func(t *testing.T, row model.Row) {
		var expected, actual []fieldContract
		for _, field := range model.GetSchema(row).Fields {
			expected = append(expected, fieldContract{field.DBName, field.FieldType.Kind() == reflect.Pointer, model.IsEncrypted(field)})
		}

		err := testkit.Store.QueryAllCompanies(t.Context()).Raw(`
			SELECT column_name AS name, is_nullable = 'YES' AS is_nullable, data_type = 'bytea' AS is_encrypted
			FROM information_schema.columns WHERE table_schema = current_schema() AND table_name = ?`,
			row.TableName()).Scan(&actual).Error

		require.NoError(t, err)
		require.ElementsMatch(t, expected, actual)
	})
}

func TestOptionalSchemaFieldsAreThoseHiddenFromSomeRole(t *testing.T) {
	runForEachTable(t, func(t *testing.T, row model.Row) {
		schema := api.GetRowSchema(row.TableName())
		expected, actual := map[string]bool{}, map[string]bool{}
		for _, grant := range listGrants(row) {
			for _, field := range grant.HiddenFields {
				expected[field] = true
			}
		}
		for field := range schema.Properties {
			if !slices.Contains(schema.Required, field) {
				actual[field] = true
			}
		}

		require.Equal(t, expected, actual)
	})
}

func TestPolicyNamesOnlySchemaFields(t *testing.T) {
	runForEachTable(t, func(t *testing.T, row model.Row) {
		schemaFields := slices.Collect(maps.Keys(api.GetRowSchema(row.TableName()).Properties))
		for _, grant := range listGrants(row) {
			require.Subset(t, schemaFields, slices.Collect(maps.Keys(grant.FieldUpdates)))
			require.Subset(t, schemaFields, slices.Collect(maps.Keys(grant.MaskedFields)))
		}
	})
}

func TestPolicyPredicatesAreValidSQLForTheirTable(t *testing.T) {
	actor := testkit.NewCompany(t).Admin.GetActor()
	runForEachTable(t, func(t *testing.T, row model.Row) {
		var predicates []policy.Predicate
		for _, grant := range listGrants(row) {
			predicates = append(predicates, grant.Read, grant.FormerRead, grant.Insert, grant.Update, grant.Delete)
			predicates = slices.AppendSeq(predicates, maps.Values(grant.FieldUpdates))
			predicates = slices.AppendSeq(predicates, maps.Values(grant.MaskedFields))
		}
		slices.Sort(predicates)

		for _, predicate := range slices.Compact(predicates) {
			require.NoError(t, testkit.Store.Read(t.Context(), actor, func(tx *database.Tx) error {
				_, err := tx.Exists(row.TableName(), predicate.Bind(actor))
				return err
			}), predicate)
		}
	})
}
