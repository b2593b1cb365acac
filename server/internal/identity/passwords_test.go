package identity_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func setUpWithPassword(server *apitest.Server, password string) (email string) {
	request := buildSetupRequest()
	request.User.Password = password
	server.Post("/companies", request).RequireStatus(http.StatusCreated)
	return request.User.Email
}

func TestSignInIgnoresTheCaseAndPaddingOfTheEmail(t *testing.T) {
	email := " " + strings.ToUpper(createAccount(t)) + " "
	postSignIn(apitest.StartServer(t), email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestWrongPasswordAndUnknownEmailGetTheSameError(t *testing.T) {
	server := apitest.StartServer(t)
	expected := postSignIn(server, createAccount(t), "wrong password")
	actual := postSignIn(server, generateEmail(), apitest.Password)
	actual.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	require.Equal(t, expected.Body, actual.Body)
}

func TestPasswordIsNotTrimmed(t *testing.T) {
	server := apitest.StartServer(t)
	email := setUpWithPassword(server, " padded password ")
	postSignIn(server, email, "padded password").RequireStatus(http.StatusUnauthorized)
	postSignIn(server, email, " padded password ").RequireStatus(http.StatusOK)
}

func TestSignInRefusesBytesAfterA72BytePassword(t *testing.T) {
	server := apitest.StartServer(t)
	password := strings.Repeat("a", 72)
	email := setUpWithPassword(server, password)
	postSignIn(server, email, password+"b").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestDeactivatedUserCannotSignIn(t *testing.T) {
	company := testkit.NewCompany(t)
	user := company.AddUser(api.RoleSales)
	email := apitest.SetPassword(t, user)
	company.Admin.Update("users", user.ID, testkit.Row{"active": false})
	postSignIn(apitest.StartServer(t), email, apitest.Password).RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeactivated)
}

func TestSessionOmitsFieldsHiddenFromTheRole(t *testing.T) {
	technician := apitest.StartServer(t).SignInAs(testkit.NewCompany(t).AddUser(api.RoleTechnician))
	actual := decodeRow(t, technician.Session.Company)
	require.Contains(t, actual, "name")
	require.NotContains(t, actual, "labour_rate")
}
