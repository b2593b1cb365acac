package policy_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/validation"
)

// requireNoTargetID fails the test if text holds the ID of a row of j.
func (j *job) requireNoTargetID(t *testing.T, text string) {
	t.Helper()
	for name, id := range j.targetIDs {
		require.NotContains(t, text, id, "the ID of another company's row in %s", name)
	}
}

func (j *job) getRowID(table string) string {
	for name, id := range j.targetIDs {
		if getTable(name) == table {
			return id
		}
	}
	panic("no subject has the table " + table)
}

// assertSameAsUnknownID pushes a change with foreignID and one with an ID that no row has. Both must get the
// same rejection, which it returns, so that a result does not reveal that the other company's row exists.
func (f *fixture) assertSameAsUnknownID(t *testing.T, foreignID string, buildChange func(id string) testkit.Change) api.ChangeResult {
	t.Helper()
	change := buildChange(foreignID)
	results := f.user.PushAll(buildChange(uuid.NewString()), change)
	expected, actual := results[0], results[1]
	expected.ID, expected.Status = actual.ID, api.ChangeStatusRejected
	assert.Equal(t, expected, actual, "%s in %s: %v", change.Op, change.Table, change.Row)
	return actual
}

func TestNoRolePullsAnotherCompanysRows(t *testing.T) {
	f, foreignJob := newFixture(t), newForeignJob(t)
	for _, role := range allRoles {
		f.setRole(role)
		foreignJob.requireNoTargetID(t, fmt.Sprint(f.user.PullReplica().Rows))
	}
}

func TestNoRoleUpdatesOrDeletesAnotherCompanysRows(t *testing.T) {
	f, foreignJob := newFixture(t), newForeignJob(t)
	foreignRows := foreignJob.author.PullReplica().Rows
	for _, role := range allRoles {
		f.setRole(role)
		for name, foreignID := range foreignJob.targetIDs {
			table := getTable(name)
			field := listWritableFields(table)[0]
			values := row{field: foreignRows[table][foreignID][field]}
			f.assertSameAsUnknownID(t, foreignID, func(id string) testkit.Change { return testkit.NewUpdate(table, id, values) })
			f.assertSameAsUnknownID(t, foreignID, func(id string) testkit.Change { return testkit.NewDelete(table, id) })
		}
	}
}

func TestInsertWithAnotherCompanysIDLeavesItsRowUnchanged(t *testing.T) {
	ownJob, foreignJob := newForeignJob(t), newForeignJob(t)
	expected := foreignJob.author.PullReplica().Rows

	for name, subject := range subjects {
		values := subject.buildRow(ownJob)
		values["id"] = foreignJob.targetIDs[name]
		ownJob.author.PushAll(testkit.NewInsert(getTable(name), values), testkit.NewDelete(getTable(name), foreignJob.targetIDs[name]))
	}

	require.Equal(t, expected, foreignJob.author.PullReplica().Rows)
}

// reference is a writable field that holds a row ID of table. path is "field", "field.0" or "field.0.item_field".
type reference struct{ path, table string }

func listReferences(subjectName string) (references []reference) {
	table, kind, _ := strings.Cut(subjectName, "/")
	if table == "photos" {
		references = append(references, reference{"owner_id", kind + "s"})
	}
	addReference := func(path string, referencedTable any) {
		if referencedTable != nil {
			references = append(references, reference{path, referencedTable.(string)})
		}
	}
	for _, field := range listWritableFields(table) {
		property := api.GetRowSchema(table).Properties[field]
		addReference(field, validation.GetExtension(property, "x-references"))
		if items := property.Value.Items; items != nil {
			addReference(field+".0", validation.GetExtension(items, "x-references"))
			for itemField, itemProperty := range items.Value.Properties {
				addReference(field+".0."+itemField, validation.GetExtension(itemProperty, "x-references"))
			}
		}
	}
	return references
}

// setID puts id at the reference's path in values, and returns the path's first field.
func (r reference) setID(values row, id string) string {
	segments := strings.Split(r.path, ".")
	field := segments[0]
	switch len(segments) {
	case 1:
		values[field] = id
	case 2:
		values[field] = []string{id}
	default:
		values[field].([]row)[0][segments[2]] = id
	}
	return field
}

func TestEveryWritableIDFieldIsAReference(t *testing.T) {
	for name := range subjects {
		var referenceFields []string
		for _, reference := range listReferences(name) {
			referenceFields = append(referenceFields, strings.TrimSuffix(reference.path, ".0"))
		}
		for _, field := range listWritableFields(getTable(name)) {
			if field != "tax_id" && strings.HasSuffix(field, "_id") || strings.HasSuffix(field, "_ids") {
				assert.Contains(t, referenceFields, field, name)
			}
		}
	}
}

func TestNoRoleInsertsAReferenceToAnotherCompany(t *testing.T) {
	f, foreignJob := newFixture(t), newForeignJob(t)
	for _, role := range allRoles {
		f.setRole(role)
		for name, subject := range subjects {
			for _, reference := range listReferences(name) {
				actual := f.assertSameAsUnknownID(t, foreignJob.getRowID(reference.table), func(id string) testkit.Change {
					values := subject.buildRow(f.jobs[0])
					reference.setID(values, id)
					return testkit.NewInsert(getTable(name), values)
				})
				if role == admin {
					assert.Equal(t, &reference.path, actual.Field, "the rejection of %s must name the reference", name)
				}
			}
		}
	}
}

func TestNoRoleUpdatesAReferenceToAnotherCompany(t *testing.T) {
	f, foreignJob := newFixture(t), newForeignJob(t)
	for _, role := range allRoles {
		f.setRole(role)
		for name, subject := range subjects {
			for _, reference := range listReferences(name) {
				f.assertSameAsUnknownID(t, foreignJob.getRowID(reference.table), func(id string) testkit.Change {
					values := subject.buildRow(f.jobs[0])
					field := reference.setID(values, id)
					return testkit.NewUpdate(getTable(name), f.jobs[0].targetIDs[name], row{field: values[field]})
				})
			}
		}
	}
}
