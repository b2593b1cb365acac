package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func signInAsNewAdmin(t *testing.T) *apitest.Client {
	return apitest.StartServer(t).SignInAs(testkit.NewCompany(t).Admin)
}

func buildCustomerInsert() testkit.Change {
	return testkit.NewInsert("customers", testkit.Row{"name": "Nora Whitfield", "phone": "303-555-0142"})
}

func pullPage(client *apitest.Client, query string) api.PullResponse {
	return apitest.DecodeBody[api.PullResponse](client.Get("/sync?"+query), http.StatusOK)
}

func TestPullAppliesSinceAndLimit(t *testing.T) {
	admin, change := signInAsNewAdmin(t), buildCustomerInsert()
	cursor := pullPage(admin, "").Cursor
	admin.Push(change, buildCustomerInsert())
	actual := pullPage(admin, "limit=1&since="+cursor)
	require.Equal(t, change.RowID(), actual.Rows["customers"][0]["id"])
	require.True(t, actual.HasMore)
}

func TestPullWithEmptyParametersIsAFirstPull(t *testing.T) {
	admin := signInAsNewAdmin(t)
	require.Equal(t, pullPage(admin, ""), pullPage(admin, "since=&limit="))
}

func TestPullRefusesInvalidParameters(t *testing.T) {
	admin := signInAsNewAdmin(t)
	for _, query := range []string{"limit=0", "limit=5001", "limit=x", "since=yesterday"} {
		admin.Get("/sync?"+query).RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	}
}

func TestOnlyLargeResponsesAreCompressed(t *testing.T) {
	admin := signInAsNewAdmin(t)
	admin.Push(buildCustomerInsert(), buildCustomerInsert())
	cursor := pullPage(admin, "").Cursor
	admin.Header = http.Header{"Accept-Encoding": {"gzip"}}
	require.Equal(t, "gzip", admin.Get("/sync").Header.Get("Content-Encoding"))
	require.Empty(t, admin.Get("/sync?since="+cursor).Header.Get("Content-Encoding"))
}

func TestSyncCannotReachAnotherCompanysRow(t *testing.T) {
	admin, customerID := signInAsNewAdmin(t), testkit.NewCompany(t).AddCustomer()
	response := admin.Post("/sync", testkit.Row{"changes": []any{testkit.NewDelete("customers", customerID)}})
	testkit.RequireRejected(t, api.ErrorCodeNotFound, apitest.DecodeBody[api.PushResponse](response, http.StatusOK).Results[0])
	require.Empty(t, pullPage(admin, "").Rows["customers"])
}

func TestMalformedChangeRejectsOnlyItself(t *testing.T) {
	response := signInAsNewAdmin(t).Post("/sync", testkit.Row{"changes": []any{7, buildCustomerInsert()}})
	actual := apitest.DecodeBody[api.PushResponse](response, http.StatusOK).Results
	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, actual[0])
	testkit.RequireAccepted(t, actual[1])
}

func TestPushRequiresChanges(t *testing.T) {
	signInAsNewAdmin(t).Post("/sync", testkit.Row{}).RequireInvalidField("changes")
}

func TestPushIsLimitedTo500Changes(t *testing.T) {
	signInAsNewAdmin(t).Post("/sync", testkit.Row{"changes": slices.Repeat([]any{buildCustomerInsert()}, 501)}).
		RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestPushIsLimitedTo4MB(t *testing.T) {
	signInAsNewAdmin(t).Post("/sync", testkit.Row{"changes": []any{strings.Repeat("a", 4<<20)}}).
		RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestRefusedPullsDoNotBlockLaterOnes(t *testing.T) {
	admin := signInAsNewAdmin(t)
	for range 20 { // More than are admitted at a time.
		admin.WithSession(api.Session{AccessToken: "invalid"}).Get("/sync").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		admin.Get("/sync?limit=0").RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	}

	require.NotEmpty(t, pullPage(admin, "").Rows)
}
