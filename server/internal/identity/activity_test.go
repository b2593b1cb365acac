package identity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func getActivity(client *apitest.Client, userID string) apitest.Response {
	return client.Get("/users/" + userID + "/activity")
}

func TestActivityHasNoTimeBeforeTheFirstSync(t *testing.T) {
	f := newSessionFixture(t)
	actual := apitest.DecodeBody[api.UserActivity](getActivity(f.client, f.user.ID), http.StatusOK)
	require.Equal(t, api.UserActivity{UserID: f.user.ID}, actual)
}

func TestActivityIsTheTimeOfTheLatestSync(t *testing.T) {
	f := newSessionFixture(t)
	f.client.Get("/sync")
	f.server.AdvanceClock(10 * time.Minute)
	f.client.Get("/sync")
	actual := apitest.DecodeBody[api.UserActivity](getActivity(f.client, f.user.ID), http.StatusOK)
	require.WithinDuration(t, f.server.Options.Now(), *actual.LastSyncedAt, time.Minute)
}

func TestOnlyAnAdminReadsActivity(t *testing.T) {
	f := newSessionFixture(t)
	f.updateUser(testkit.Row{"role": "project_manager"})
	getActivity(f.client, f.user.ID).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestActivityOfAnotherCompanysUserIsNotFound(t *testing.T) {
	getActivity(newSessionFixture(t).client, testkit.NewCompany(t).Admin.ID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
