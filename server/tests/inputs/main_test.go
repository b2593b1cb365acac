// Package inputs_test sends fuzzed and oversized input through the HTTP handler to PostgreSQL.
package inputs_test

import (
	"bytes"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"sunwright/server/api"
	"sunwright/server/internal/hr"
	"sunwright/server/internal/httpapi"
	"sunwright/server/internal/identity"
	"sunwright/server/internal/objectstore"
	"sunwright/server/internal/photos"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func TestMain(m *testing.M) {
	slog.SetLogLoggerLevel(slog.LevelWarn)
	testkit.RunTests(m)
}

// handlerClient calls the handler directly. Unlike an apitest.Server, one serves all inputs of a fuzz target.
type handlerClient struct {
	handler     http.Handler
	accessToken string
}

func newHandlerClient(t testing.TB) handlerClient {
	identityService, err := identity.NewService(testkit.Store, identity.Options{
		Secret: []byte("test-only-secret"), PasswordCost: bcrypt.MinCost, Limits: identity.DefaultLimits, LinkEmployee: hr.LinkEmployee,
	})
	require.NoError(t, err)
	objects, err := objectstore.NewDiskStore(t.TempDir())
	require.NoError(t, err)
	handler, err := httpapi.NewHandler(httpapi.Dependencies{
		Store: testkit.Store, Engine: testkit.Engine, Identity: identityService, Photos: photos.NewService(testkit.Store, objects),
	}, nil)
	require.NoError(t, err)
	return handlerClient{handler: handler}
}

func (c handlerClient) signInAs(t testkit.T, user *testkit.User) handlerClient {
	body := encodeJSON(t, api.SignInRequest{Email: apitest.SetPassword(t, user), Password: apitest.Password})
	var session api.Session
	require.NoError(t, json.Unmarshal(c.postJSON(t, "/auth/sign-in", body).Body.Bytes(), &session))
	require.NotEmpty(t, session.AccessToken)
	c.accessToken = session.AccessToken
	return c
}

func (c handlerClient) postJSON(t testkit.T, path string, body []byte) *httptest.ResponseRecorder {
	return c.sendRequest(t, http.MethodPost, path, http.Header{"Content-Type": {"application/json"}}, body)
}

func (c handlerClient) uploadPhoto(t testkit.T, projectID string, image []byte) *httptest.ResponseRecorder {
	contentType, body := apitest.EncodeUpload(t, map[string]string{"owner_type": "project", "owner_id": projectID}, image)
	return c.sendRequest(t, http.MethodPost, "/photos", http.Header{"Content-Type": {contentType}}, body)
}

// sendRequest fails the test on a 5xx, which is also the response to a panic.
func (c handlerClient) sendRequest(t testkit.T, method, path string, header http.Header, body []byte) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(body))
	request.Header = header
	request.Header.Set("Authorization", "Bearer "+c.accessToken)
	response := httptest.NewRecorder()
	c.handler.ServeHTTP(response, request)
	require.Less(t, response.Code, http.StatusInternalServerError, "%s %s: %s", method, path, response.Body)
	return response
}

// pushAndPull fails the test on an internal_error result, or if the stored rows can no longer be pulled.
func (c handlerClient) pushAndPull(t testkit.T, body []byte) (acceptedCount int) {
	var response api.PushResponse
	require.NoError(t, json.Unmarshal(c.postJSON(t, "/sync", body).Body.Bytes(), &response))
	for _, result := range response.Results {
		require.NotEqual(t, new(api.ErrorCodeInternalError), result.Code, "change %q", result.ID)
		if result.Status == api.ChangeStatusAccepted {
			acceptedCount++
		}
	}
	if acceptedCount > 0 {
		require.True(t, json.Valid(c.sendRequest(t, http.MethodGet, "/sync", http.Header{}, nil).Body.Bytes()))
	}
	return acceptedCount
}

func newSampleCompany(t testkit.T) *testkit.Company {
	company := testkit.NewCompany(t)
	testkit.RequireAccepted(t, company.Admin.PushAll(testkit.BuildSampleJob(company.ID).Changes...)...)
	return company
}

func executeSQL(t testkit.T, statement string) {
	_, err := testkit.Store.Execute(t.Context(), statement)
	require.NoError(t, err)
}

func encodeJSON(t testkit.T, value any) []byte {
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}
