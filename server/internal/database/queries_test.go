package database_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sunwright/server/internal/database"
	"sunwright/server/internal/testkit"
)

func TestNewCompanyReadsARowThroughItsPrimaryKey(t *testing.T) {
	_, err := testkit.Store.Execute(t.Context(), `
		INSERT INTO task_notes (company_id, id, created_at, updated_at, task_id, project_id, author_id, body)
		SELECT id, gen_random_uuid(), now(), now(), id, id, id, '' FROM generate_series(1, 30000), CAST(? AS uuid) AS id`, uuid.NewString())
	require.NoError(t, err)
	_, err = testkit.Store.Execute(t.Context(), "ANALYZE task_notes")
	require.NoError(t, err)

	var plan []string
	testkit.NewCompany(t).Write(func(tx *database.Tx) error {
		query := tx.Query("task_notes").Where("id = ?", uuid.NewString())
		return query.Session(&gorm.Session{NewDB: true}).Raw("EXPLAIN ?", query).Scan(&plan).Error
	})

	require.Contains(t, strings.Join(plan, "\n"), "task_notes_pkey")
}
