package apitest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
)

// Response is a response that has been read in full.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
}

// RequireError fails the test unless the response is an ApiError with expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.APIError {
	r.t.Helper()
	actual := DecodeBody[api.APIError](r, expectedStatus)
	require.Equal(r.t, expectedCode, actual.Code)
	return actual
}

// RequireInvalidField fails the test unless the response is a validation error that names expectedField.
func (r Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	actual := r.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	require.Equal(r.t, &expectedField, actual.Field, "body: %s", r.Body)
}

// DecodeBody returns the JSON body of response, which must have expectedStatus.
func DecodeBody[T any](response Response, expectedStatus int) (body T) {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
