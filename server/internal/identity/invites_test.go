package identity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

type inviteFixture struct {
	server  *apitest.Server
	company *testkit.Company
	admin   *apitest.Client
	request api.InviteRequest
}

func newInviteFixture(t *testing.T) *inviteFixture {
	server, company := apitest.StartServer(t), testkit.NewCompany(t)
	return &inviteFixture{server: server, company: company, admin: server.SignInAs(company.Admin), request: buildInviteRequest()}
}

func (f *inviteFixture) postInvite() apitest.Response {
	return f.admin.Post("/users/invite", f.request)
}

func (f *inviteFixture) inviteUser() (user testkit.Row, code string) {
	messageCount := len(f.server.Mailbox.ListMessages(f.request.Email))
	user = apitest.DecodeBody[testkit.Row](f.postInvite(), http.StatusCreated)
	return user, waitForCode(f.server, f.request.Email, messageCount+1)
}

func insertEmployee(company *testkit.Company) *string {
	employee := &model.Employee{Name: "Theo Park"}
	company.Write(func(tx *database.Tx) error { return tx.Insert(employee) })
	return &employee.ID
}

func TestInviteIsPendingUntilItsCodeIsUsed(t *testing.T) {
	f := newInviteFixture(t)
	user, code := f.inviteUser()
	require.Equal(t, true, user["invite_pending"])
	actual := decodeRow(t, decodeSession(postCode(f.server, f.request.Email, code)).User)
	require.Subset(t, actual, testkit.Row{"id": user["id"], "role": "technician", "invite_pending": false})
}

func TestInviteCodeExpiresAfter7Days(t *testing.T) {
	for age, expectedStatus := range map[time.Duration]int{167 * time.Hour: http.StatusOK, 168 * time.Hour: http.StatusBadRequest} {
		t.Run(age.String(), func(t *testing.T) {
			f := newInviteFixture(t)
			_, code := f.inviteUser()
			f.server.AdvanceClock(age)
			postCode(f.server, f.request.Email, code).RequireStatus(expectedStatus)
		})
	}
}

func TestRepeatedInviteReplacesTheCode(t *testing.T) {
	f := newInviteFixture(t)
	_, firstCode := f.inviteUser()
	_, secondCode := f.inviteUser()
	requireInvalidCode(postCode(f.server, f.request.Email, firstCode))
	postCode(f.server, f.request.Email, secondCode).RequireStatus(http.StatusOK)
}

func TestRepeatedInviteUpdatesTheSameUser(t *testing.T) {
	f := newInviteFixture(t)
	user, _ := f.inviteUser()
	f.request.Role = api.RoleStore
	actual, _ := f.inviteUser()
	require.Subset(t, actual, testkit.Row{"id": user["id"], "role": "store"})
}

func TestResetRequestKeepsTheInviteCodeValid(t *testing.T) {
	f := newInviteFixture(t)
	_, code := f.inviteUser()
	requestResetCode(f.server, f.request.Email)
	postCode(f.server, f.request.Email, code).RequireStatus(http.StatusOK)
}

func TestInviteMailUsesTheInvitersLanguage(t *testing.T) {
	f := newInviteFixture(t)
	f.company.Admin.Update("users", f.company.Admin.ID, testkit.Row{"language": "es"})
	f.inviteUser()
	require.Equal(t, "Únete a Ridgeline Solar en Sunwright", f.server.WaitForMail(f.request.Email, 1).Subject)
}

func TestOnlyAnAdminInvites(t *testing.T) {
	f := newInviteFixture(t)
	f.server.SignInAs(f.company.AddUser(api.RoleHr)).Post("/users/invite", f.request).
		RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestInviteRefusesTheEmailOfAMember(t *testing.T) {
	f := newInviteFixture(t)
	f.request.Email = apitest.SetPassword(t, f.company.AddUser(api.RoleSales))
	f.postInvite().RequireError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestInviteRefusesTheEmailOfAnotherCompanysInvite(t *testing.T) {
	f := newInviteFixture(t)
	f.inviteUser()
	f.server.SignInAs(testkit.NewCompany(t).Admin).Post("/users/invite", f.request).
		RequireError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestInviteLinksAnEmployee(t *testing.T) {
	f := newInviteFixture(t)
	f.request.EmployeeID = insertEmployee(f.company)
	user, _ := f.inviteUser()
	require.Equal(t, user["id"], f.company.Admin.GetRow("employees", *f.request.EmployeeID)["user_id"])
}

func TestInviteRefusesALinkedEmployee(t *testing.T) {
	f := newInviteFixture(t)
	f.request.EmployeeID = insertEmployee(f.company)
	f.inviteUser()
	f.request.Email = generateEmail()
	f.postInvite().RequireError(http.StatusConflict, api.ErrorCodeUserAlreadyLinked)
}

func TestInviteWithAnotherCompanysEmployeeCreatesNoUser(t *testing.T) {
	f := newInviteFixture(t)
	f.request.EmployeeID = insertEmployee(testkit.NewCompany(t))
	f.postInvite().RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	require.Len(t, f.company.Admin.ListRows("users"), 1)
}

func TestInviteMailNamesTheServerAddress(t *testing.T) {
	f := newInviteFixture(t)
	f.request.ServerAddress = new("solar.example.com")

	f.inviteUser()

	require.Contains(t, f.server.Mailbox.ListMessages(f.request.Email)[0].Text, "enter: solar.example.com")
}
