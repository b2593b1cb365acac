package identity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/app"
	"sunwright/server/internal/identity"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

type sessionFixture struct {
	server *apitest.Server
	user   *testkit.User
	client *apitest.Client
}

func newSessionFixture(t *testing.T) sessionFixture {
	server, user := apitest.StartServer(t), testkit.NewCompany(t).AddUser(api.RoleAdmin)
	return sessionFixture{server: server, user: user, client: server.SignInAs(user)}
}

func (f sessionFixture) updateUser(values testkit.Row) {
	f.user.Company.Admin.Update("users", f.user.ID, values)
}

func (f sessionFixture) requireBothTokensRefused(expectedCode api.ErrorCode) {
	f.client.Get("/sync").RequireError(http.StatusUnauthorized, expectedCode)
	postRefresh(f.server, f.client.Session).RequireError(http.StatusUnauthorized, expectedCode)
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	f := newSessionFixture(t)
	f.server.AdvanceClock(14 * time.Minute)
	f.client.Get("/sync").RequireStatus(http.StatusOK)
	f.server.AdvanceClock(time.Minute)
	f.client.Get("/sync").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAccessTokenOfAnotherSecretIsRefused(t *testing.T) {
	f := newSessionFixture(t)
	otherServer := apitest.StartServer(t, func(options *app.Options) { options.JWTSecret = "another secret" })
	otherServer.WithSession(f.client.Session).Get("/sync").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestRefreshExtendsTheSession(t *testing.T) {
	f := newSessionFixture(t)
	session := f.client.Session
	for range 2 {
		f.server.AdvanceClock(59 * 24 * time.Hour)
		session = decodeSession(postRefresh(f.server, session))
	}
	f.server.WithSession(session).Get("/sync").RequireStatus(http.StatusOK)
}

func TestRefreshTokenExpiresAfter60Days(t *testing.T) {
	f := newSessionFixture(t)
	f.server.AdvanceClock(60 * 24 * time.Hour)
	f.requireBothTokensRefused(api.ErrorCodeUnauthorized)
}

func TestRefreshCanBeRepeatedAfterALostResponse(t *testing.T) {
	f := newSessionFixture(t)
	postRefresh(f.server, f.client.Session).RequireStatus(http.StatusOK)
	successor := decodeSession(postRefresh(f.server, f.client.Session))
	postRefresh(f.server, successor).RequireStatus(http.StatusOK)
}

func TestDelayedDuplicateRefreshKeepsTheFirstSuccessorValid(t *testing.T) {
	f := newSessionFixture(t)
	successor := decodeSession(postRefresh(f.server, f.client.Session))
	postRefresh(f.server, f.client.Session).RequireStatus(http.StatusOK)
	postRefresh(f.server, successor).RequireStatus(http.StatusOK)
}

func TestUsingASuccessorRevokesItsParentAndSiblings(t *testing.T) {
	f := newSessionFixture(t)
	sibling := decodeSession(postRefresh(f.server, f.client.Session))
	successor := decodeSession(postRefresh(f.server, f.client.Session))
	postRefresh(f.server, successor).RequireStatus(http.StatusOK)
	postRefresh(f.server, f.client.Session).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	postRefresh(f.server, sibling).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSignOutEndsOnlyItsOwnSession(t *testing.T) {
	f := newSessionFixture(t)
	otherDevice := f.server.SignInAs(f.user)
	f.server.Post("/auth/sign-out", api.RefreshTokenRequest{RefreshToken: f.client.Session.RefreshToken}).
		RequireStatus(http.StatusNoContent)
	f.requireBothTokensRefused(api.ErrorCodeUnauthorized)
	otherDevice.Get("/sync").RequireStatus(http.StatusOK)
}

func TestDemotionAppliesToAnExistingToken(t *testing.T) {
	f := newSessionFixture(t)
	f.updateUser(testkit.Row{"role": "sales"})
	f.client.Get("/audit-logs").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestDeactivationIsReportedOnRequestsAndRefresh(t *testing.T) {
	f := newSessionFixture(t)
	f.updateUser(testkit.Row{"active": false})
	f.requireBothTokensRefused(api.ErrorCodeAccountDeactivated)
}

func TestReactivationDoesNotRestoreOldSessions(t *testing.T) {
	f := newSessionFixture(t)
	f.updateUser(testkit.Row{"active": false})
	f.updateUser(testkit.Row{"active": true})
	f.requireBothTokensRefused(api.ErrorCodeUnauthorized)
	f.server.SignInAs(f.user).Get("/sync").RequireStatus(http.StatusOK)
}

func TestDeleteExpiredRemovesOnlyExpiredSessions(t *testing.T) {
	f := newSessionFixture(t)
	_, err := testkit.Store.Execute(t.Context(), "UPDATE refresh_tokens SET expires_at = 'epoch' WHERE company_id = ?", f.user.Company.ID)
	require.NoError(t, err)
	currentDevice := f.server.SignInAs(f.user)
	require.NoError(t, identity.DeleteExpired(t.Context(), testkit.Store))
	f.requireBothTokensRefused(api.ErrorCodeUnauthorized)
	currentDevice.Get("/sync").RequireStatus(http.StatusOK)
}
