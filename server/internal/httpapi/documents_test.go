package httpapi_test

import (
	"mime"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
	"sunwright/server/internal/testkit/pdftest"
)

// mapDocumentPaths returns the path of each document by its table.
func mapDocumentPaths(id string) map[string]string {
	return map[string]string{
		"invoices": "/invoices/" + id + "/pdf", "credit_notes": "/credit-notes/" + id + "/pdf", "quotes": "/quotes/" + id + "/pdf",
		"purchase_orders": "/purchase-orders/" + id + "/pdf", "projects": "/projects/" + id + "/handover",
	}
}

func TestDocumentRoutesNeedASession(t *testing.T) {
	server := apitest.StartServer(t)
	for _, path := range mapDocumentPaths(uuid.NewString()) {
		server.Get(path).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestDocumentRoutesRefuseATechnician(t *testing.T) {
	client := apitest.StartServer(t).SignInAs(testkit.NewCompany(t).AddUser(api.RoleTechnician))
	for _, path := range mapDocumentPaths(uuid.NewString()) {
		client.Get(path).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestDocumentWithUnknownOrMalformedIDIsNotFound(t *testing.T) {
	client := apitest.StartServer(t).SignInAs(testkit.NewCompany(t).Admin)
	for _, id := range []string{uuid.NewString(), "17"} {
		for table, path := range mapDocumentPaths(id) {
			actual := client.Get(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

			require.Equal(t, "Row not found in "+table, actual.Message)
		}
	}
}

func TestDocumentIsANamedPDFInTheRequestedLocale(t *testing.T) {
	company := testkit.NewCompany(t)
	projectID := company.AddProject(testkit.Row{"name": `Müller; "Süd"`})

	response := apitest.StartServer(t).SignInAs(company.Admin).Get("/projects/" + projectID + "/handover?locale=fr-CH")

	require.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	_, actual, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
	require.NoError(t, err)
	require.Equal(t, map[string]string{"filename": "Dossier-de-réception-Müller-Süd.pdf"}, actual)
}

func TestHandoverEmbedsAnUploadedPhoto(t *testing.T) {
	company := testkit.NewCompany(t)
	client, projectID := apitest.StartServer(t).SignInAs(company.Admin), company.AddProject()
	image, err := pdftest.GenerateNoiseJPEG(64, 48)
	require.NoError(t, err)
	client.UploadPhoto(map[string]string{"owner_type": "project", "owner_id": projectID}, image).RequireStatus(http.StatusCreated)

	response := client.Get("/projects/" + projectID + "/handover")

	require.Equal(t, 1, pdftest.CountImages(response.Body))
}
