package live_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/app"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func pushCustomer(client *apitest.Client) (customerID string) {
	change := testkit.NewInsert("customers", testkit.Row{"name": "Nora Whitfield", "phone": "303-555-0142"})
	client.Push(change)
	return change.RowID()
}

// openRegisteredSocket returns a socket of user that has received one message, so the hub holds it.
func openRegisteredSocket(server *apitest.Server, user *testkit.User) *apitest.Socket {
	client := server.SignInAs(user)
	socket := client.OpenSocket()
	client.Push(testkit.NewUpdate("users", user.ID, testkit.Row{"name": uuid.NewString()}))
	socket.ReadMessage()
	return socket
}

func TestWriteReachesAnotherUsersSocket(t *testing.T) {
	server, company := apitest.StartServer(t), testkit.NewCompany(t)
	socket := openRegisteredSocket(server, company.AddUser(api.RoleSales))
	expectedID := pushCustomer(server.SignInAs(company.Admin))
	actual := socket.ReadMessage()
	require.Equal(t, api.TableNameCustomers, actual.Table)
	require.Equal(t, expectedID, actual.ID)
}

func TestWriteReachesASocketOnAnotherInstance(t *testing.T) {
	server, company := apitest.StartServer(t), testkit.NewCompany(t)
	otherServer := apitest.StartServer(t, func(options *app.Options) { options.RedisURL = server.Options.RedisURL })
	socket := openRegisteredSocket(otherServer, company.Admin)
	expectedID := pushCustomer(server.SignInAs(company.Admin))
	require.Equal(t, expectedID, socket.ReadMessage().ID)
}

func TestWriteBetweenHandshakeAndTokenIsDelivered(t *testing.T) {
	admin := apitest.StartServer(t).SignInAs(testkit.NewCompany(t).Admin)
	socket, otherSocket := admin.DialSocket(), admin.OpenSocket()
	expectedID := pushCustomer(admin)
	otherSocket.ReadMessage()
	socket.SendToken(admin.Session.AccessToken)
	require.Equal(t, expectedID, socket.ReadMessage().ID)
}

func TestSocketSkipsAnotherCompanysWrites(t *testing.T) {
	server, company := apitest.StartServer(t), testkit.NewCompany(t)
	socket := openRegisteredSocket(server, company.Admin)
	pushCustomer(server.SignInAs(testkit.NewCompany(t).Admin))
	expectedID := pushCustomer(server.SignInAs(company.Admin))
	require.Equal(t, expectedID, socket.ReadMessage().ID)
}

func TestSocketSkipsTablesThatItsRoleCannotRead(t *testing.T) {
	server, company := apitest.StartServer(t), testkit.NewCompany(t)
	socket, admin := openRegisteredSocket(server, company.AddUser(api.RoleHr)), server.SignInAs(company.Admin)
	pushCustomer(admin)
	admin.Push(testkit.NewUpdate("companies", company.ID, testkit.Row{"name": "Ridgeline"}))
	require.Equal(t, api.TableNameCompanies, socket.ReadMessage().Table)
}

func TestRoleChangeAppliesToAnOpenSocket(t *testing.T) {
	server, company := apitest.StartServer(t), testkit.NewCompany(t)
	user, admin := company.AddUser(api.RoleHr), server.SignInAs(company.Admin)
	socket := openRegisteredSocket(server, user)
	admin.Push(testkit.NewUpdate("users", user.ID, testkit.Row{"role": "sales"}))
	socket.ReadMessage()
	expectedID := pushCustomer(admin)
	require.Equal(t, expectedID, socket.ReadMessage().ID)
}

func TestSocketClosesOnAnInvalidToken(t *testing.T) {
	socket := apitest.StartServer(t).DialSocket()
	socket.SendToken("not a token")
	require.Equal(t, api.ErrorCodeUnauthorized, socket.ReadCloseReason())
}

func TestSocketClosesWhenItsTokenExpires(t *testing.T) {
	// The clock is frozen, so the token stays valid and only the socket's timer can close it.
	var now atomic.Pointer[time.Time]
	now.Store(new(time.Now().Truncate(time.Second)))
	server := apitest.StartServer(t, func(options *app.Options) { options.Now = func() time.Time { return *now.Load() } })
	admin := server.SignInAs(testkit.NewCompany(t).Admin)
	now.Store(new(now.Load().Add(15*time.Minute - time.Millisecond)))
	require.Equal(t, api.ErrorCodeUnauthorized, admin.OpenSocket().ReadCloseReason())
	admin.Get("/sync").RequireStatus(http.StatusOK)
}

func TestSocketClosesWhenItsUserIsDeactivated(t *testing.T) {
	server, company := apitest.StartServer(t), testkit.NewCompany(t)
	user := company.AddUser(api.RoleSales)
	socket := openRegisteredSocket(server, user)
	server.SignInAs(company.Admin).Push(testkit.NewUpdate("users", user.ID, testkit.Row{"active": false}))
	require.Equal(t, api.ErrorCodeAccountDeactivated, socket.ReadCloseReason())
}

func TestSocketClosesAtShutdown(t *testing.T) {
	server := apitest.StartServer(t)
	socket := openRegisteredSocket(server, testkit.NewCompany(t).Admin)
	server.Stop()
	require.Equal(t, api.ErrorCodeUnavailable, socket.ReadCloseReason())
}

func TestSocketsCloseDuringARedisOutageAndWorkAfterIt(t *testing.T) {
	server, company := apitest.StartServer(t), testkit.NewCompany(t)
	socket := openRegisteredSocket(server, company.Admin)
	server.Redis.Close()
	require.Equal(t, api.ErrorCodeUnavailable, socket.ReadCloseReason())
	server.Get("/live").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	require.NoError(t, server.Redis.Restart())
	socket = openRegisteredSocket(server, company.Admin)
	expectedID := pushCustomer(server.SignInAs(company.Admin))
	require.Equal(t, expectedID, socket.ReadMessage().ID)
}

func TestWriteSucceedsWhileRedisIsDown(t *testing.T) {
	server, company := apitest.StartServer(t), testkit.NewCompany(t)
	server.Redis.Close()
	customerID := pushCustomer(server.SignInAs(company.Admin))
	require.NotNil(t, company.Admin.GetRow("customers", customerID))
}
