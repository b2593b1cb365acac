package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"reflect"

	"github.com/gin-gonic/gin"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/validation"
)

const maxJSONBodySize = 16 << 10

var (
	errMalformedJSON = apperror.New(api.ErrorCodeValidationFailed, "The request body is not a JSON object of the expected form")
	// errIncompleteBody is not a 4xx, because a device retries only what the server has not refused.
	errIncompleteBody = apperror.New(api.ErrorCodeUnavailable, "The request body was not received in full")
)

// readBody returns the request body, or a payload_too_large error if it exceeds maxSize bytes.
func readBody(c *gin.Context, maxSize int64) ([]byte, error) {
	content, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxSize))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apperror.New(api.ErrorCodePayloadTooLarge, fmt.Sprintf("The request body exceeds %d bytes", maxSize))
	}
	if err != nil {
		return nil, errIncompleteBody
	}
	return content, nil
}

// handleJSON passes the validated body to handle, and responds with its error or with status and its result.
func handleJSON[T any](c *gin.Context, status int, handle func(request T) (any, error)) {
	request, err := decodeRequest[T](c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	result, err := handle(request)
	writeResult(c, status, result, err)
}

// decodeRequest returns the JSON body, normalized and validated. T is a generated type, so it has its schema's name.
func decodeRequest[T any](c *gin.Context) (request T, err error) {
	content, err := readBody(c, maxJSONBodySize)
	if err != nil {
		return request, err
	}
	var body map[string]any
	if json.Unmarshal(content, &body) != nil {
		return request, errMalformedJSON
	}
	if err := validation.NormalizeBody(api.GetSchema(reflect.TypeFor[T]().Name()), body); err != nil {
		return request, err
	}
	normalizedBody, err := json.Marshal(body)
	if err != nil {
		return request, err
	}
	err = json.Unmarshal(normalizedBody, &request)
	return request, err
}

// normalizeParameter checks an optional text parameter against the schema called schemaName, and normalizes it in place.
func normalizeParameter[T ~string](name, schemaName string, value *T) error {
	if value == nil {
		return nil
	}
	text, err := validation.NormalizeString(schemaName, string(*value), name)
	*value = T(text)
	return err
}

func validateLimit(limit *int, maxLimit int) error {
	if limit != nil && (*limit < 1 || *limit > maxLimit) {
		return apperror.NewValidation("limit", fmt.Sprintf("must be from 1 to %d", maxLimit))
	}
	return nil
}
