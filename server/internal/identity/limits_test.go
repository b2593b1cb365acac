package identity_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/app"
	"sunwright/server/internal/identity"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func requireRateLimited(response apitest.Response) {
	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func exhaustAccountLimit(server *apitest.Server, email string) {
	for range identity.DefaultLimits.FailuresPerAccount {
		postSignIn(server, email, "wrong password").RequireStatus(http.StatusUnauthorized)
	}
}

func allowOneFailurePerAddress(options *app.Options) { options.Limits.FailuresPerAddress = 1 }

func TestAccountLimitEndsAtRetryAfter(t *testing.T) {
	server, email := apitest.StartServer(t), createAccount(t)
	exhaustAccountLimit(server, strings.ToUpper(email))
	response := postSignIn(server, email, apitest.Password)
	requireRateLimited(response)
	retryAfter, err := time.ParseDuration(response.Header.Get("Retry-After") + "s")
	require.NoError(t, err)
	server.AdvanceClock(retryAfter)
	postSignIn(server, email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestAccountLimitHoldsUnderConcurrentAttempts(t *testing.T) {
	server, email := apitest.StartServer(t), createAccount(t)
	actual := countConcurrentStatuses(13, func() apitest.Response { return postSignIn(server, email, "wrong password") })
	require.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 3}, actual)
}

func TestAccountLimitHoldsWhileRedisIsDown(t *testing.T) {
	server, email := apitest.StartServer(t), createAccount(t)
	server.Redis.SetError("ERR unavailable")
	exhaustAccountLimit(server, email)
	requireRateLimited(postSignIn(server, email, apitest.Password))
}

func TestResetClearsTheAccountLimit(t *testing.T) {
	server, email := apitest.StartServer(t), createAccount(t)
	exhaustAccountLimit(server, email)
	postCode(server, email, requestResetCode(server, email)).RequireStatus(http.StatusOK)
	postSignIn(server, email, newPassword).RequireStatus(http.StatusOK)
}

func TestSuccessfulSignInsCountTowardNoLimit(t *testing.T) {
	server, email := apitest.StartServer(t, allowOneFailurePerAddress), createAccount(t)
	for range identity.DefaultLimits.FailuresPerAccount + 1 {
		postSignIn(server, email, apitest.Password).RequireStatus(http.StatusOK)
	}
}

func TestWrongCodesAreLimitedPerAddress(t *testing.T) {
	server := apitest.StartServer(t, allowOneFailurePerAddress)
	requireInvalidCode(postCode(server, generateEmail(), "UUUU-UUUU"))
	requireRateLimited(postCode(server, generateEmail(), "UUUU-UUUU"))
}

func postForwardedSignIn(server *apitest.Server, clientIP string) apitest.Response {
	server.Header = http.Header{"X-Forwarded-For": {clientIP}}
	return postSignIn(server, generateEmail(), "wrong password")
}

func TestAddressLimitIgnoresAnUntrustedForwardedHeader(t *testing.T) {
	server := apitest.StartServer(t, allowOneFailurePerAddress)
	postForwardedSignIn(server, "192.0.2.1")
	requireRateLimited(postForwardedSignIn(server, "192.0.2.2"))
}

func TestAddressLimitSeparatesTheClientsOfATrustedProxy(t *testing.T) {
	server := apitest.StartServer(t, allowOneFailurePerAddress, func(options *app.Options) { options.TrustedProxies = []string{"127.0.0.1"} })
	postForwardedSignIn(server, "192.0.2.1")
	postForwardedSignIn(server, "192.0.2.2").RequireStatus(http.StatusUnauthorized)
}

func TestResetRequestsAreLimitedPerEmail(t *testing.T) {
	server, email := apitest.StartServer(t), generateEmail()
	for range identity.DefaultLimits.ResetsPerAccount {
		postResetRequest(server, email).RequireStatus(http.StatusNoContent)
	}
	requireRateLimited(postResetRequest(server, email))
}

func TestResetRequestsAreLimitedPerAddress(t *testing.T) {
	server := apitest.StartServer(t, func(options *app.Options) { options.Limits.ResetsPerAddress = 1 })
	postResetRequest(server, generateEmail()).RequireStatus(http.StatusNoContent)
	requireRateLimited(postResetRequest(server, generateEmail()))
}

func TestInvitesAreLimitedPerCompany(t *testing.T) {
	server := apitest.StartServer(t, func(options *app.Options) { options.Limits.InvitesPerCompany = 1 })
	for range 2 {
		admin := server.SignInAs(testkit.NewCompany(t).Admin)
		admin.Post("/users/invite", buildInviteRequest()).RequireStatus(http.StatusCreated)
		requireRateLimited(admin.Post("/users/invite", buildInviteRequest()))
	}
}

func TestNewCompaniesAreLimitedPerAddress(t *testing.T) {
	server := apitest.StartServer(t, func(options *app.Options) { options.Limits.CompaniesPerAddress = 1 })
	server.Post("/companies", buildSetupRequest()).RequireStatus(http.StatusCreated)
	requireRateLimited(server.Post("/companies", buildSetupRequest()))
}
