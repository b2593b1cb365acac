package identity_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

const newPassword = "a new password"

var codePattern = regexp.MustCompile(`(?m)^[0-9A-HJKMNP-TV-Z]{4}-[0-9A-HJKMNP-TV-Z]{4}$`)

func generateEmail() string { return uuid.NewString() + "@example.com" }

func buildSetupRequest() api.CompanySetupRequest {
	return api.CompanySetupRequest{
		Company: api.NewCompany{Name: "Ridgeline Solar", Currency: "USD", TaxRate: "8.25"},
		User:    api.NewAdmin{Name: "Dana Ortiz", Email: generateEmail(), Password: apitest.Password},
	}
}

func buildInviteRequest() api.InviteRequest {
	return api.InviteRequest{Name: "Theo Park", Email: generateEmail(), Role: api.RoleTechnician}
}

// createAccount returns the email of a new admin whose password is apitest.Password.
func createAccount(t *testing.T) string { return apitest.SetPassword(t, testkit.NewCompany(t).Admin) }

func postSignIn(server *apitest.Server, email, password string) apitest.Response {
	return server.Post("/auth/sign-in", api.SignInRequest{Email: email, Password: password})
}

func postRefresh(server *apitest.Server, session api.Session) apitest.Response {
	return server.Post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: session.RefreshToken})
}

func postCode(server *apitest.Server, email, code string) apitest.Response {
	return server.Post("/auth/reset-confirm", api.ResetConfirmRequest{Email: email, Code: code, Password: newPassword})
}

func postResetRequest(server *apitest.Server, email string) apitest.Response {
	return server.Post("/auth/reset-request", api.ResetRequest{Email: email})
}

// waitForCode returns the code in the newest mail to email, once there are messageCount.
func waitForCode(server *apitest.Server, email string, messageCount int) string {
	return codePattern.FindString(server.WaitForMail(email, messageCount).Text)
}

func requestResetCode(server *apitest.Server, email string) string {
	messageCount := len(server.Mailbox.ListMessages(email))
	postResetRequest(server, email).RequireStatus(http.StatusNoContent)
	return waitForCode(server, email, messageCount+1)
}

func decodeSession(response apitest.Response) api.Session {
	return apitest.DecodeBody[api.Session](response, http.StatusOK)
}

func decodeRow(t *testing.T, encodedRow json.RawMessage) (row testkit.Row) {
	require.NoError(t, json.Unmarshal(encodedRow, &row))
	return row
}

// countConcurrentStatuses sends requestCount requests at once and counts their statuses.
func countConcurrentStatuses(requestCount int, sendRequest func() apitest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = sendRequest().Status })
	}
	requests.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
