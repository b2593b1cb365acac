// Package apperror defines the one error type whose content may be shown to a client.
package apperror

import (
	"fmt"

	"sunwright/server/api"
)

// Error is a rejection with a stable code. Message is stored and logged, so it holds no field value.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Field is the dotted path of the rejected field, such as "lines.0.qty", or empty.
	Field string
}

func (e *Error) Error() string { return e.Message }

// New returns an Error that names no field.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// WithField returns a copy of the error that names field.
func (e *Error) WithField(field string) *Error {
	return &Error{Code: e.Code, Message: e.Message, Field: field}
}

// NewValidation returns a validation_failed error that reads "<field> <problem>".
func NewValidation(field, problem string) *Error {
	return New(api.ErrorCodeValidationFailed, field+" "+problem).WithField(field)
}

// NewForbidden returns the error for an action that the user's role does not allow.
func NewForbidden() *Error {
	return New(api.ErrorCodeForbidden, "Not allowed")
}

// NewNotFound returns the error for a row of table that is missing or outside the user's scope.
func NewNotFound(table string) *Error {
	return New(api.ErrorCodeNotFound, fmt.Sprintf("Row not found in %s", table))
}
