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

func TestSetupSignsTheFirstUserInAsAdmin(t *testing.T) {
	server := apitest.StartServer(t)
	session := apitest.DecodeBody[api.Session](server.Post("/companies", buildSetupRequest()), http.StatusCreated)
	require.Subset(t, decodeRow(t, session.User), testkit.Row{"role": "admin", "active": true, "invite_pending": false})
	server.WithSession(session).Get("/sync").RequireStatus(http.StatusOK)
}

func TestSetupAppliesTheSchemaDefaults(t *testing.T) {
	response := apitest.StartServer(t).Post("/companies", buildSetupRequest())
	expected := testkit.Row{"name": "Ridgeline Solar", "currency": "USD", "tax_rate": "8.25"}
	for field, property := range api.GetRowSchema("companies").Properties {
		if property.Value.Default != nil {
			expected[field] = property.Value.Default
		}
	}
	actual := decodeRow(t, apitest.DecodeBody[api.Session](response, http.StatusCreated).Company)
	require.Subset(t, actual, expected)
}

func TestSetupNamesAnInvalidField(t *testing.T) {
	server := apitest.StartServer(t)
	for expectedField, mutate := range map[string]func(request *api.CompanySetupRequest){
		"company.name":      func(request *api.CompanySetupRequest) { request.Company.Name = "  " },
		"company.currency":  func(request *api.CompanySetupRequest) { request.Company.Currency = "ABC" },
		"company.tax_rate":  func(request *api.CompanySetupRequest) { request.Company.TaxRate = "101" },
		"company.time_zone": func(request *api.CompanySetupRequest) { request.Company.TimeZone = new("Mars/Olympus") },
		"user.name":         func(request *api.CompanySetupRequest) { request.User.Name = "Dana\x00" },
		"user.email":        func(request *api.CompanySetupRequest) { request.User.Email = "dana" },
		"user.password":     func(request *api.CompanySetupRequest) { request.User.Password = "1234567" },
	} {
		request := buildSetupRequest()
		mutate(&request)
		server.Post("/companies", request).RequireInvalidField(expectedField)
	}
}

func TestSetupRefusesAPasswordOver72Bytes(t *testing.T) {
	request := buildSetupRequest()
	request.User.Password = strings.Repeat("é", 37)
	apitest.StartServer(t).Post("/companies", request).RequireInvalidField("user.password")
}

func TestSetupRefusesAKnownEmailInAnyCase(t *testing.T) {
	request := buildSetupRequest()
	request.User.Email = strings.ToUpper(createAccount(t))
	apitest.StartServer(t).Post("/companies", request).RequireError(http.StatusConflict, api.ErrorCodeEmailTaken)
}
