// Package apierror defines the errors that clients receive. The apps translate Code; Message is for developers.
package apierror

import (
	"errors"
	"fmt"
	"net/http"
)

// Stable error codes.
const (
	CodeValidationFailed    = "validation_failed"
	CodeUnauthorized        = "unauthorized"
	CodeForbidden           = "forbidden"
	CodeNotFound            = "not_found"
	CodeRecordDeleted       = "record_deleted"
	CodeLiveItemUnconfirmed = "live_item_unconfirmed"
	CodeLimitExceeded       = "limit_exceeded"
	CodeRateLimited         = "rate_limited"
	CodeExpired             = "code_expired"
	CodeUnknown             = "code_unknown"
	CodeInvalidCredentials  = "invalid_credentials"
	CodeEmailTaken          = "email_taken"
	CodeSuperseded          = "superseded"
	CodeUnavailable         = "unavailable"
	CodeNotConfigured       = "not_configured"
	CodeInternal            = "internal"
)

// Error is the body of every error response.
type Error struct {
	Status  int    `json:"-"`
	Code    string `json:"code" doc:"Stable identifier, which the apps translate."`
	Message string `json:"message" doc:"Technical description, not for display."`
	Field   string `json:"field,omitempty" doc:"Path of the invalid field, such as sections[0].text."`
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// GetStatus implements huma.StatusError.
func (e *Error) GetStatus() int { return e.Status }

// SchemaName is the type's name in the OpenAPI file.
func (*Error) SchemaName() string { return "ApiError" }

// New returns an error with a formatted message.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, args...)}
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code string) bool {
	apiError, ok := errors.AsType[*Error](err)
	return ok && apiError.Code == code
}

// Validation reports an invalid field.
func Validation(field, format string, args ...any) *Error {
	err := New(http.StatusUnprocessableEntity, CodeValidationFailed, format, args...)
	err.Field = field
	return err
}

// Unauthorized reports a missing or revoked credential. Clients end their session when they receive it.
func Unauthorized() *Error {
	return New(http.StatusUnauthorized, CodeUnauthorized, "token is missing, invalid or revoked")
}

// Forbidden reports an operation that the caller's session may not perform.
func Forbidden(format string, args ...any) *Error {
	return New(http.StatusForbidden, CodeForbidden, format, args...)
}

// NotFound reports a resource that does not exist or belongs to another owner.
func NotFound(resource, id string) *Error {
	return New(http.StatusNotFound, CodeNotFound, "%s %q not found", resource, id)
}

// RecordDeleted reports a write that depends on a deleted record. Clients discard the write.
func RecordDeleted(resource, id string) *Error {
	return New(http.StatusGone, CodeRecordDeleted, "%s %q was deleted", resource, id)
}

// LimitExceeded reports input past a size or count limit.
func LimitExceeded(format string, args ...any) *Error {
	return New(http.StatusRequestEntityTooLarge, CodeLimitExceeded, format, args...)
}

// RateLimited reports too many attempts.
func RateLimited() *Error {
	return New(http.StatusTooManyRequests, CodeRateLimited, "rate limit exceeded")
}

// UnknownCode reports a code or link that does not exist or was already used.
func UnknownCode() *Error {
	return New(http.StatusNotFound, CodeUnknown, "code is unknown or already used")
}

// ExpiredCode reports a code or link past its expiry time.
func ExpiredCode() *Error {
	return New(http.StatusGone, CodeExpired, "code has expired")
}

// Unavailable reports a dependency that is temporarily down. Clients retry.
func Unavailable(dependency string) *Error {
	return New(http.StatusServiceUnavailable, CodeUnavailable, "%s is unavailable", dependency)
}
