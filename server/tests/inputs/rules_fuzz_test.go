package inputs_test

import (
	"maps"
	"math/rand/v2"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"sunwright/server/api"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/validation"
)

const changesPerInput = 300

// candidateValues are ordinary and extreme scalars. A field gets those that its schema accepts.
var candidateValues = []any{
	true, false, -3650.0, -1.0, 0.0, 1.0, 12.0, 365.0, 600.0, 3650.0, 1e5, 1e6, 999999999.0, 2147483647.0,
	"0", "1", "2", "16", "100", "1100", "10000", "-1", "0.01", "0.001", "0.000001",
	"999999", "999999999999", "999999999999.999", "-999999999999",
	"1900-01-01", "2026-03-02", "2026-04-08", "2028-02-29", "2999-12-31",
	"1900-01-01T00:00:00Z", "2026-03-02T08:00:00Z", "2026-03-02T16:30:00Z", "2999-12-31T23:59:59.999999Z",
	"true", "pass", "fail", "M1,1", "a@b.c", "INV-0001", `'"?%\@name{{.}}`, strings.Repeat("𝄞", 200),
	"JPY", "ZZZ", "Local", "Pacific/Kiritimati", "Etc/GMT+12",
}

var changeAges = []time.Duration{0, 0, 0, 2 * time.Hour, 400 * 24 * time.Hour, 100 * 365 * 24 * time.Hour}

// changeGenerator builds changes that pass the schemas, which mutated bytes rarely do, so that they reach the rules.
type changeGenerator struct {
	random     *rand.Rand
	idsByTable map[string][]string
	// insertsByTable holds the values of one accepted insert.
	insertsByTable map[string]testkit.Row
}

func FuzzTableRules(f *testing.F) {
	for seed := range uint64(4) {
		f.Add(seed, seed == 0)
	}
	client := newHandlerClient(f)
	f.Fuzz(func(t *testing.T, seed uint64, isTechnician bool) {
		company := newSampleCompany(t)
		actor, technician := company.Admin, company.AddUser(api.RoleTechnician)
		actor.Update("tasks", actor.ListRows("tasks")[0]["id"].(string), testkit.Row{"assignee_id": technician.ID})
		if isTechnician {
			actor = technician
		}
		generator := newChangeGenerator(company, seed)
		changes := make([]testkit.Change, changesPerInput)
		for index := range changes {
			changes[index] = generator.generateChange()
		}
		client.signInAs(t, actor).pushAndPull(t, encodeJSON(t, testkit.Row{"changes": changes}))
	})
}

func newChangeGenerator(company *testkit.Company, seed uint64) *changeGenerator {
	g := &changeGenerator{random: rand.New(rand.NewPCG(seed, 0)), idsByTable: map[string][]string{}, insertsByTable: map[string]testkit.Row{}}
	for table, rows := range company.Admin.PullPage(nil, syncengine.MaxPullLimit).Rows {
		for _, row := range rows {
			g.idsByTable[table] = append(g.idsByTable[table], row["id"].(string))
		}
	}
	for _, change := range testkit.BuildSampleJob(company.ID).Changes {
		if change.Op == api.OperationInsert {
			g.insertsByTable[string(change.Table)] = change.Row
		}
	}
	return g
}

func pickItem[T any](random *rand.Rand, items []T) T { return items[random.IntN(len(items))] }

func (g *changeGenerator) pickID(table string) string {
	if len(g.idsByTable[table]) == 0 {
		return syncengine.BuildNaturalID("missing")
	}
	return pickItem(g.random, g.idsByTable[table])
}

func (g *changeGenerator) generateChange() (change testkit.Change) {
	table := pickItem(g.random, model.Prototypes).TableName()
	switch percentile := g.random.IntN(100); {
	case percentile < 5:
		change = testkit.NewDelete(table, g.pickID(table))
	case percentile < 50:
		change = g.generateInsert(table)
	default:
		change = g.generateUpdate(table)
	}
	return change.WithTime(time.Now().Add(-pickItem(g.random, changeAges)))
}

func (g *changeGenerator) generateInsert(table string) testkit.Change {
	insert := testkit.NewInsert(table, g.insertsByTable[table])
	maps.Copy(insert.Row, g.generateFields(table))
	keyValues := []string{table, strconv.Itoa(len(g.idsByTable[table]))}
	if keyFields, hasNaturalKey := api.GetRowSchema(table).Extensions["x-natural-key"].([]any); hasNaturalKey {
		keyValues = nil
		for _, field := range keyFields {
			keyValues = append(keyValues, insert.Row[field.(string)].(string))
		}
	}
	insert.Row["id"] = syncengine.BuildNaturalID(keyValues...)
	g.idsByTable[table] = append(g.idsByTable[table], insert.RowID())
	return insert
}

// generateUpdate gives some fields a base value, which makes them conflict.
func (g *changeGenerator) generateUpdate(table string) testkit.Change {
	values, baseValues := g.generateFields(table), testkit.Row{}
	for _, field := range slices.Sorted(maps.Keys(values)) {
		if g.random.IntN(3) == 0 {
			baseValues[field] = g.generateValue(api.GetRowSchema(table).Properties[field])
		}
	}
	return testkit.NewUpdate(table, g.pickID(table), values).WithBase(baseValues)
}

// generateFields returns values for one to three writable fields of table.
func (g *changeGenerator) generateFields(table string) testkit.Row {
	properties := api.GetRowSchema(table).Properties
	fields := slices.DeleteFunc(slices.Sorted(maps.Keys(properties)), func(field string) bool {
		return field == "id" || properties[field].Value.ReadOnly
	})
	values := testkit.Row{}
	for range 1 + g.random.IntN(3) {
		field := pickItem(g.random, fields)
		values[field] = g.generateValue(properties[field])
	}
	return values
}

func (g *changeGenerator) generateValue(property *openapi3.SchemaRef) any {
	schema := property.Value
	if validation.IsNullable(schema) {
		if g.random.IntN(4) == 0 {
			return nil
		}
		schema = schema.AnyOf[0].Value
	}
	table, isReference := validation.GetExtension(property, "x-references").(string)
	switch {
	case isReference:
		return g.pickID(table)
	case schema.Format == "uuid":
		return g.pickID(pickItem(g.random, []string{"tasks", "tickets", "projects"}))
	case len(schema.Enum) > 0:
		return pickItem(g.random, schema.Enum)
	case schema.Items != nil:
		return g.generateArray(schema.Items)
	case len(schema.Properties) > 0:
		return g.generateObject(schema.Properties)
	default:
		return g.generateScalar(schema)
	}
}

func (g *changeGenerator) generateArray(itemSchema *openapi3.SchemaRef) []any {
	items := make([]any, g.random.IntN(4))
	for index := range items {
		items[index] = g.generateValue(itemSchema)
	}
	return items
}

func (g *changeGenerator) generateObject(properties openapi3.Schemas) testkit.Row {
	object := testkit.Row{}
	for _, name := range slices.Sorted(maps.Keys(properties)) {
		object[name] = g.generateValue(properties[name])
	}
	return object
}

func (g *changeGenerator) generateScalar(schema *openapi3.Schema) any {
	return pickItem(g.random, slices.DeleteFunc(slices.Clone(candidateValues), func(value any) bool {
		_, err := new(validation.Validator).Normalize(schema.NewRef(), value, "")
		return err != nil
	}))
}
