package projects_test

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
)

// setUpTemplates inserts an admin as company setup does, and returns the resulting templates' tasks by template name.
func setUpTemplates(t *testing.T, language api.Language) map[string][]any {
	company := testkit.NewCompany(t)
	actor := model.Actor{CompanyID: company.ID, UserID: uuid.NewString()}
	require.NoError(t, testkit.Store.Write(t.Context(), actor, func(tx *database.Tx) error {
		return tx.Insert(&model.User{
			Base: model.Base{ID: actor.UserID}, Email: actor.UserID + "@example.com", Role: api.RoleAdmin, Language: &language,
		})
	}))
	tasksByName := map[string][]any{}
	for _, template := range company.Admin.ListRows("project_templates") {
		tasksByName[template["name"].(string)] = template["tasks"].([]any)
	}
	return tasksByName
}

func TestNewCompanyGetsBothTemplates(t *testing.T) {
	actual := setUpTemplates(t, api.LanguageEn)
	require.Len(t, actual["Residential"], 19)
	require.Len(t, actual["Commercial"], 21)
}

func TestTemplatesAreInTheAdminsLanguage(t *testing.T) {
	actual := setUpTemplates(t, api.LanguageFr)["Résidentiel"][0]
	require.Subset(t, actual, testkit.Row{"title": "Planifier la visite technique"})
}

func TestBuiltInTemplatesHoldNoMessageKey(t *testing.T) {
	encoded, err := json.Marshal(setUpTemplates(t, api.LanguageEs))
	require.NoError(t, err)
	require.NotContains(t, string(encoded), "templates.")
}

func TestBuiltInTemplateCanBeCopied(t *testing.T) {
	values := testkit.Row{"name": "Copy", "tasks": setUpTemplates(t, api.LanguageEn)["Commercial"]}
	testkit.RequireAccepted(t, testkit.NewCompany(t).Admin.Push(testkit.NewInsert("project_templates", values)))
}

func TestAddingAnotherUserCreatesNoTemplate(t *testing.T) {
	require.Empty(t, testkit.NewCompany(t).AddUser(api.RoleAdmin).ListRows("project_templates"))
}

func TestTemplateWithReversedRangeIsRejected(t *testing.T) {
	item := testkit.Row{"label": "Torque", "kind": "number", "required": true, "min_value": "18", "max_value": "14"}
	task := testkit.Row{"title": "Mounting", "stage": "installation", "due_offset_days": 3, "checklist": []testkit.Row{item}}
	change := testkit.NewInsert("project_templates", testkit.Row{"name": "Carport", "tasks": []testkit.Row{task}})
	result := testkit.NewCompany(t).Admin.Push(change)
	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, result)
	require.Equal(t, new("tasks.0.checklist.0.max_value"), result.Field)
}
