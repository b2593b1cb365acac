package identity_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func requireInvalidCode(response apitest.Response) {
	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestResetReplacesThePassword(t *testing.T) {
	server, email := apitest.StartServer(t), createAccount(t)
	postCode(server, email, requestResetCode(server, email)).RequireStatus(http.StatusOK)
	postSignIn(server, email, apitest.Password).RequireStatus(http.StatusUnauthorized)
	postSignIn(server, email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetEndsOtherSessions(t *testing.T) {
	f := newSessionFixture(t)
	email := apitest.SetPassword(t, f.user)
	postCode(f.server, email, requestResetCode(f.server, email)).RequireStatus(http.StatusOK)
	f.requireBothTokensRefused(api.ErrorCodeUnauthorized)
}

func TestResetRequestSucceedsForAnUnknownEmail(t *testing.T) {
	postResetRequest(apitest.StartServer(t), generateEmail()).RequireStatus(http.StatusNoContent)
}

func TestResetMailUsesTheUsersLanguage(t *testing.T) {
	server, admin := apitest.StartServer(t), testkit.NewCompany(t).Admin
	admin.Update("users", admin.ID, testkit.Row{"language": "fr"})
	email := apitest.SetPassword(t, admin)
	postResetRequest(server, email)
	require.Equal(t, "Réinitialisez votre mot de passe Sunwright", server.WaitForMail(email, 1).Subject)
}

func TestCodeIsAcceptedInLowerCaseWithoutItsHyphen(t *testing.T) {
	server, email := apitest.StartServer(t), createAccount(t)
	code := strings.ToLower(strings.ReplaceAll(requestResetCode(server, email), "-", ""))
	postCode(server, email, code).RequireStatus(http.StatusOK)
}

func TestCodeIsSingleUseUnderConcurrentRequests(t *testing.T) {
	server, email := apitest.StartServer(t), createAccount(t)
	code := requestResetCode(server, email)
	actual := countConcurrentStatuses(4, func() apitest.Response { return postCode(server, email, code) })
	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, actual)
}

func TestCodeIsRevokedByTheFifthWrongAttempt(t *testing.T) {
	server := apitest.StartServer(t)
	for wrongAttemptCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		email := createAccount(t)
		code := requestResetCode(server, email)
		for range wrongAttemptCount {
			requireInvalidCode(postCode(server, email, "UUUU-UUUU"))
		}
		postCode(server, email, code).RequireStatus(expectedStatus)
	}
}

func TestResetCodeExpiresAfter30Minutes(t *testing.T) {
	server, email := apitest.StartServer(t), createAccount(t)
	code := requestResetCode(server, email)
	server.AdvanceClock(30 * time.Minute)
	requireInvalidCode(postCode(server, email, code))
}

func TestCodeOfAnotherUserIsRefused(t *testing.T) {
	server, email := apitest.StartServer(t), createAccount(t)
	requestResetCode(server, email)
	requireInvalidCode(postCode(server, email, requestResetCode(server, createAccount(t))))
}

func TestDeactivationRevokesCodes(t *testing.T) {
	f := newSessionFixture(t)
	email := apitest.SetPassword(t, f.user)
	code := requestResetCode(f.server, email)
	f.updateUser(testkit.Row{"active": false})
	f.updateUser(testkit.Row{"active": true})
	requireInvalidCode(postCode(f.server, email, code))
}
