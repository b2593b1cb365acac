package policy_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestEachRoleInsertsOnlyItsRows(t *testing.T) {
	f := newFixture(t)
	for _, role := range allRoles {
		f.setRole(role)
		for name, subject := range subjects {
			actual := f.listAllowedRelations(t, "", func(j *job) testkit.Change {
				return testkit.NewInsert(getTable(name), subject.buildRow(j))
			})
			assert.Equal(t, expectedRights[name][role].insert, actual, "%s inserts %s", role, name)
		}
	}
}

// Each update repeats the stored value. That is valid for every field, and the engine checks permissions first.
func TestEachRoleUpdatesOnlyItsFields(t *testing.T) {
	f := newFixture(t)
	storedRows := map[*job]map[string]map[string]row{}
	for _, j := range f.jobs {
		storedRows[j] = j.author.PullReplica().Rows
	}
	for _, role := range allRoles {
		f.setRole(role)
		for name := range subjects {
			table := getTable(name)
			for _, field := range listWritableFields(table) {
				actual := f.listAllowedRelations(t, "", func(j *job) testkit.Change {
					id := j.targetIDs[name]
					return testkit.NewUpdate(table, id, row{field: storedRows[j][table][id][field]})
				})
				assert.Equal(t, getExpectedUpdates(role, name, field), actual, "%s updates %s of %s", role, field, name)
			}
		}
	}
}

func TestEachRoleDeletesOnlyItsRows(t *testing.T) {
	f := newFixture(t)
	for _, role := range allRoles {
		f.replaceTargets(t)
		f.setRole(role)
		for name, subject := range subjects {
			actual := f.listAllowedRelations(t, subject.inUseCode, func(j *job) testkit.Change {
				return testkit.NewDelete(getTable(name), j.targetIDs[name])
			})
			assert.Equal(t, expectedRights[name][role].delete, actual, "%s deletes %s", role, name)
		}
	}
}

func listWritableFields(table string) []string {
	properties := api.GetRowSchema(table).Properties
	return slices.DeleteFunc(listSortedKeys(properties), func(field string) bool {
		return field == "id" || properties[field].Value.ReadOnly
	})
}

func getExpectedUpdates(role api.Role, subjectName, field string) relations {
	if slices.Contains(expectedHiddenFields[role][getTable(subjectName)], field) {
		return nil
	}
	roleRights := expectedRights[subjectName][role]
	if expected, hasFieldRight := roleRights.fieldUpdates[field]; hasFieldRight {
		return expected
	}
	return roleRights.update
}
