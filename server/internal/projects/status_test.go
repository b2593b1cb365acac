package projects_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

var (
	completion = testkit.Row{"status": "completed"}
	override   = testkit.Row{"status": "completed", "override_reason": "Customer waived the last visit"}
)

func newFixtureWithOpenTask(t *testing.T) *fixture {
	f := newFixture(t)
	f.AddTask(f.projectID)
	return f
}

func listOverridingUserIDs(t *testing.T, projectID string) (userIDs []string) {
	require.NoError(t, testkit.Store.QueryAllCompanies(t.Context()).Table("audit_logs").
		Where("entity_id = ? AND action = ?", projectID, api.AuditActionOverride).Pluck("user_id", &userIDs).Error)
	return userIDs
}

func TestCompletionWithOpenTaskIsRejectedForEveryone(t *testing.T) {
	f := newFixtureWithOpenTask(t)
	for _, user := range []*testkit.User{f.Admin, f.AddUser(api.RoleProjectManager)} {
		testkit.RequireRejected(t, api.ErrorCodeOpenTasks, user.Push(f.buildUpdate(completion)))
	}
}

func TestCompletionTimeIsTheTimeOfTheEdit(t *testing.T) {
	f := newFixture(t)
	editTime := time.Now().UTC().Add(-3 * time.Hour).Truncate(time.Second)
	testkit.RequireAccepted(t, f.Admin.Push(f.buildUpdate(completion).WithTime(editTime)))
	actual, err := time.Parse(time.RFC3339, f.getProject()["completed_at"].(string))
	require.NoError(t, err)
	require.Equal(t, editTime, actual)
}

func TestProjectInsertedAsCompletedHasCompletionTime(t *testing.T) {
	require.NotNil(t, newFixture(t, completion).getProject()["completed_at"])
}

func TestAdminOverrideCompletesTheProject(t *testing.T) {
	f := newFixtureWithOpenTask(t)
	f.Admin.Update("projects", f.projectID, override)
	require.Subset(t, f.getProject(), override)
}

func TestOverrideIsAudited(t *testing.T) {
	f := newFixtureWithOpenTask(t)
	f.Admin.Update("projects", f.projectID, override)
	require.Equal(t, []string{f.Admin.ID}, listOverridingUserIDs(t, f.projectID))
}

func TestUnneededOverrideIsAPlainCompletion(t *testing.T) {
	f := newFixture(t)
	f.Admin.Update("projects", f.projectID, override)
	require.Subset(t, f.getProject(), testkit.Row{"status": "completed", "override_reason": nil})
	require.Empty(t, listOverridingUserIDs(t, f.projectID))
}

func TestManagerCannotOverride(t *testing.T) {
	f := newFixtureWithOpenTask(t)
	testkit.RequireRejected(t, api.ErrorCodeForbidden, f.AddUser(api.RoleProjectManager).Push(f.buildUpdate(override)))
}

func TestOverrideReasonWithoutCompletionIsRejected(t *testing.T) {
	f := newFixtureWithOpenTask(t)
	change := f.buildUpdate(testkit.Row{"override_reason": "For later"})
	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.Admin.Push(change))
}

func TestReopeningClearsTheCompletion(t *testing.T) {
	f := newFixtureWithOpenTask(t)
	f.Admin.Update("projects", f.projectID, override)
	f.Admin.Update("projects", f.projectID, testkit.Row{"status": "active"})
	require.Subset(t, f.getProject(), testkit.Row{"completed_at": nil, "override_reason": nil})
}

func TestOverriddenProjectStaysEditable(t *testing.T) {
	f := newFixtureWithOpenTask(t)
	f.Admin.Update("projects", f.projectID, override)
	f.AddUser(api.RoleProjectManager).Update("projects", f.projectID, testkit.Row{"panel_count": 18})
	require.Subset(t, f.getProject(), override)
}
