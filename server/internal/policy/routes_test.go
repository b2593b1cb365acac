package policy_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
	"sunwright/server/internal/testkit/pdftest"
)

// routeCall sends requests that name the rows of job.
type routeCall struct {
	*apitest.Client
	*job
	image     []byte
	objectKey string
}

// routeExpectation describes one OpenAPI operation that needs a bearer token.
type routeExpectation struct {
	sendRequest func(c routeCall) apitest.Response
	// roles succeed with the rows of their assigned job.
	roles []api.Role
	// foreignStatus answers those roles when the rows are another company's.
	foreignStatus int
}

var (
	adminOnly    = []api.Role{admin}
	billingRoles = []api.Role{admin, manager, sales, accountant}
	taskRoles    = []api.Role{admin, manager, technician, sales, store, accountant}
)

var denialStatuses = []int{http.StatusForbidden, http.StatusNotFound}

// expectedPublicOperations take neither a bearer token nor a row ID. The socket's first message holds its token.
var expectedPublicOperations = []string{
	"checkHealth", "setUpCompany", "signIn", "refreshSession", "signOut", "requestReset", "confirmReset", "openLiveSocket",
}

var expectedRoutes = map[string]routeExpectation{
	"pullChanges": {
		func(c routeCall) apitest.Response { return c.Get("/sync?since=1970-01-01T00:00:00Z") },
		allRoles, http.StatusOK,
	},
	// The other tests of this package check the result of each change.
	"pushChanges": {
		func(c routeCall) apitest.Response {
			return c.Post("/sync", row{"changes": []testkit.Change{testkit.NewDelete("tasks", c.taskID)}})
		},
		allRoles, http.StatusOK,
	},
	"inviteUser": {
		func(c routeCall) apitest.Response {
			employeeID := c.company.Admin.Insert("employees", row{"name": "Noor"})
			return c.Post("/users/invite", row{"name": "Noor", "email": employeeID + "@example.com", "role": "hr", "employee_id": employeeID})
		},
		adminOnly, http.StatusNotFound,
	},
	"getUserActivity": {
		func(c routeCall) apitest.Response { return c.Get("/users/" + c.author.ID + "/activity") },
		adminOnly, http.StatusNotFound,
	},
	"listAuditLogs": {
		func(c routeCall) apitest.Response { return c.Get("/audit-logs?user_id=" + c.author.ID) },
		adminOnly, http.StatusOK,
	},
	"uploadPhoto": {uploadTaskPhoto, taskRoles, http.StatusNotFound},
	"getPhoto": {
		func(c routeCall) apitest.Response { return c.Get("/photos/" + c.objectKey) },
		taskRoles, http.StatusNotFound,
	},
	"getInvoicePdf": {
		func(c routeCall) apitest.Response { return c.Get("/invoices/" + c.invoiceID + "/pdf") },
		billingRoles, http.StatusNotFound,
	},
	"getCreditNotePdf": {
		func(c routeCall) apitest.Response {
			return c.Get("/credit-notes/" + c.targetIDs["credit_notes"] + "/pdf")
		},
		billingRoles, http.StatusNotFound,
	},
	"getQuotePdf": {
		func(c routeCall) apitest.Response { return c.Get("/quotes/" + c.targetIDs["quotes"] + "/pdf") },
		billingRoles, http.StatusNotFound,
	},
	"getPurchaseOrderPdf": {
		func(c routeCall) apitest.Response {
			return c.Get("/purchase-orders/" + c.targetIDs["purchase_orders"] + "/pdf")
		},
		[]api.Role{admin, manager, store, accountant}, http.StatusNotFound,
	},
	"getHandoverPdf": {
		func(c routeCall) apitest.Response { return c.Get("/projects/" + c.projectID + "/handover") },
		[]api.Role{admin, manager}, http.StatusNotFound,
	},
}

func uploadTaskPhoto(c routeCall) apitest.Response {
	return c.UploadPhoto(map[string]string{"owner_type": "task", "owner_id": c.taskID}, c.image)
}

// newRouteCall returns a call by user that names the rows of j.
func newRouteCall(t *testing.T, user *testkit.User, j *job) routeCall {
	server := apitest.StartServer(t)
	image, err := pdftest.GenerateNoiseJPEG(8, 8)
	require.NoError(t, err)
	call := routeCall{Client: server.SignInAs(j.company.Admin), job: j, image: image}
	call.objectKey = apitest.DecodeBody[api.PhotoUploadResponse](uploadTaskPhoto(call), http.StatusCreated).ObjectKey
	call.Client = server.SignInAs(user)
	return call
}

func TestEveryRouteHasAnExpectation(t *testing.T) {
	spec, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	require.NoError(t, err)
	var publicOperations, bearerOperations []string
	for _, path := range spec.Paths.Map() {
		for _, operation := range path.Operations() {
			if operation.Security == nil {
				bearerOperations = append(bearerOperations, operation.OperationID)
			} else {
				publicOperations = append(publicOperations, operation.OperationID)
			}
		}
	}
	assert.ElementsMatch(t, expectedPublicOperations, publicOperations)
	assert.ElementsMatch(t, listSortedKeys(expectedRoutes), bearerOperations)
}

func TestEachRoleUsesOnlyItsRoutes(t *testing.T) {
	f := newFixture(t)
	call := newRouteCall(t, f.user, f.jobs[0])
	for _, role := range allRoles {
		f.setRole(role)
		for operationID, route := range expectedRoutes {
			expectedStatuses := denialStatuses
			if slices.Contains(route.roles, role) {
				expectedStatuses = []int{http.StatusOK, http.StatusCreated}
			}
			assert.Contains(t, expectedStatuses, route.sendRequest(call).Status, "%s calls %s", role, operationID)
		}
	}
}

func TestNoRouteServesAnotherCompanysRows(t *testing.T) {
	f, foreignJob := newFixture(t), newForeignJob(t)
	call := newRouteCall(t, f.user, foreignJob)
	for _, role := range allRoles {
		f.setRole(role)
		for operationID, route := range expectedRoutes {
			expectedStatuses := denialStatuses
			if slices.Contains(route.roles, role) {
				expectedStatuses = []int{route.foreignStatus}
			}
			response := route.sendRequest(call)
			assert.Contains(t, expectedStatuses, response.Status, "%s calls %s", role, operationID)
			foreignJob.requireNoTargetID(t, string(response.Body))
		}
	}
}

func TestSocketNamesOnlyReadableTablesOfItsCompany(t *testing.T) {
	server, company := apitest.StartServer(t), testkit.NewCompany(t)
	client, ownJob, foreignJob := server.SignInAs(company.Admin), newJob(t, unrelated, company.Admin, nil), newForeignJob(t)
	sockets := map[api.Role]*apitest.Socket{}
	for _, role := range allRoles {
		sockets[role] = server.SignInAs(company.AddUser(role)).OpenSocket()
	}

	server.SignInAs(foreignJob.author).Push(testkit.NewUpdate("users", foreignJob.author.ID, row{"name": "Renamed"}))
	for name, subject := range subjects {
		if expectedRights[name][admin].insert != nil {
			client.Push(testkit.NewInsert(getTable(name), subject.buildRow(ownJob)))
		}
	}
	// Every role reads companies, so this message ends each socket's sequence.
	client.Push(testkit.NewUpdate("companies", company.ID, row{"name": uuid.NewString()}))

	for role, socket := range sockets {
		for message := socket.ReadMessage(); message.ID != company.ID; message = socket.ReadMessage() {
			assert.Contains(t, listReadableTables(role), string(message.Table), role)
			foreignJob.requireNoTargetID(t, message.ID)
		}
	}
}

func listReadableTables(role api.Role) (tables []string) {
	for name, rightsByRole := range expectedRights {
		if rightsByRole[role].read != nil {
			tables = append(tables, getTable(name))
		}
	}
	return tables
}
