package policy_test

import (
	"fmt"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestEveryTableHasASubject(t *testing.T) {
	var actual []string
	for _, name := range listSortedKeys(subjects) {
		actual = append(actual, getTable(name))
	}
	require.ElementsMatch(t, listEnumValues[string]("TableName"), slices.Compact(actual))
}

func TestEverySubjectHasAnExpectation(t *testing.T) {
	require.Equal(t, listSortedKeys(subjects), listSortedKeys(expectedRights))
}

func TestEachRolePullsOnlyItsRows(t *testing.T) {
	f := newFixture(t)
	for _, role := range allRoles {
		f.setRole(role)
		replica := f.user.PullReplica()
		for name := range subjects {
			var actual relations
			for _, j := range f.jobs {
				if replica.Rows[getTable(name)][j.targetIDs[name]] != nil {
					actual = append(actual, j.relation)
				}
			}
			assert.Equal(t, expectedRights[name][role].read, actual, "%s reads %s", role, name)
		}
	}
}

func TestEachRolePullsOnlyItsFields(t *testing.T) {
	f := newFixture(t)
	for _, role := range allRoles {
		f.setRole(role)
		for table, rows := range f.user.PullReplica().Rows {
			expected := slices.DeleteFunc(listSortedKeys(api.GetRowSchema(table).Properties), func(field string) bool {
				return slices.Contains(expectedHiddenFields[role][table], field)
			})
			for _, pulledRow := range rows {
				require.Equal(t, expected, listSortedKeys(pulledRow), "%s reads %s", role, table)
			}
		}
	}
}

func TestProjectManagerReadsOnlyTheirOwnLeaveReason(t *testing.T) {
	f := newFixture(t)
	f.setRole(manager)
	requests := f.user.PullReplica().Rows["leave_requests"]

	var actual relations
	for _, j := range f.jobs {
		if requests[j.targetIDs["leave_requests/approved"]]["reason"] != nil {
			actual = append(actual, j.relation)
		}
	}

	require.Equal(t, ownRows, actual)
}

var moneySchemaPattern = regexp.MustCompile(`(Amount|UnitCost|UnitPrice)$`)

// holdsMoney reports whether schema is a money type or contains one.
func holdsMoney(schema *openapi3.SchemaRef) bool {
	children := slices.Clone(schema.Value.AnyOf)
	for _, property := range schema.Value.Properties {
		children = append(children, property)
	}
	if schema.Value.Items != nil {
		children = append(children, schema.Value.Items)
	}
	return moneySchemaPattern.MatchString(schema.Ref) || slices.ContainsFunc(children, holdsMoney)
}

func listMoneyFields(replica *testkit.Replica) (fields []string) {
	for table, rows := range replica.Rows {
		for _, pulledRow := range rows {
			for field := range pulledRow {
				if holdsMoney(api.GetRowSchema(table).Properties[field]) {
					fields = append(fields, table+"."+field)
				}
			}
		}
	}
	return fields
}

func TestTechnicianPullsNoFieldOfAMoneyType(t *testing.T) {
	f := newFixture(t)
	require.Subset(t, listMoneyFields(f.Admin.PullReplica()), []string{"items.unit_cost", "projects.budget", "quotes.lines"})
	f.setRole(technician)

	require.Empty(t, listMoneyFields(f.user.PullReplica()))
}

func TestTechnicianPullsNoAmountInsideAnotherField(t *testing.T) {
	f := newFixture(t)
	require.Contains(t, fmt.Sprint(f.Admin.PullReplica().Rows), moneyValue)
	f.setRole(technician)

	require.NotContains(t, fmt.Sprint(f.user.PullReplica().Rows), moneyValue)
}
