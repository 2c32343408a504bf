// Package apperror defines the errors that are reported to clients.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
)

// Error is a refusal with a stable code that the app translates. Any other error is a server fault.
type Error struct {
	Status  int    `json:"-"`
	Code    string `json:"code"`
	Message string `json:"message"`
	Field   string `json:"field,omitempty"`
}

func (e *Error) Error() string {
	return e.Message
}

// As returns the Error in the chain of err, if there is one.
func As(err error) (*Error, bool) {
	return errors.AsType[*Error](err)
}

// New returns an error with the given HTTP status.
func New(status int, code, field, format string, arguments ...any) *Error {
	return &Error{Status: status, Code: code, Field: field, Message: fmt.Sprintf(format, arguments...)}
}

// NewInvalid reports a value that breaks a rule (422).
func NewInvalid(code, field, format string, arguments ...any) *Error {
	return New(http.StatusUnprocessableEntity, code, field, format, arguments...)
}

// NewConflict reports a locked record, or a conflict with another record (409).
func NewConflict(code, field, format string, arguments ...any) *Error {
	return New(http.StatusConflict, code, field, format, arguments...)
}

// NewForbidden reports an operation that the caller may not perform (403).
func NewForbidden(format string, arguments ...any) *Error {
	return New(http.StatusForbidden, "forbidden", "", format, arguments...)
}

// NewNotFound reports a resource that does not exist or that the caller may not read (404).
func NewNotFound(format string, arguments ...any) *Error {
	return New(http.StatusNotFound, "not_found", "", format, arguments...)
}

// NewTooLarge reports input over a size limit (413).
func NewTooLarge(format string, arguments ...any) *Error {
	return New(http.StatusRequestEntityTooLarge, "too_large", "", format, arguments...)
}

// NewMalformed reports a request that cannot be parsed (400).
func NewMalformed(field, format string, arguments ...any) *Error {
	return New(http.StatusBadRequest, "malformed_request", field, format, arguments...)
}
