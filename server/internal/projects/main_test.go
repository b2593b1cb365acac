package projects_test

import (
	"testing"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
)

func TestMain(m *testing.M) { testkit.RunTests(m) }

// fixture is a company with one planned project.
type fixture struct {
	*testkit.Company
	projectID string
}

func newFixture(t *testing.T, overrides ...testkit.Row) *fixture {
	company := testkit.NewCompany(t)
	return &fixture{Company: company, projectID: company.AddProject(overrides...)}
}

func (f *fixture) getProject() testkit.Row { return f.Admin.GetRow("projects", f.projectID) }

func (f *fixture) buildUpdate(values testkit.Row) testkit.Change {
	return testkit.NewUpdate("projects", f.projectID, values)
}

// storeRow inserts row without the rules of its table.
func (f *fixture) storeRow(row model.Row) {
	f.Write(func(tx *database.Tx) error { return tx.Insert(row) })
}
