package apierror

import (
	"errors"
	"log/slog"
	"net/http"

	"versicle/server/internal/database"
)

// Convert returns the Error to send for err. An unexpected error is logged and its text is withheld.
func Convert(logger *slog.Logger, err error) *Error {
	if apiError, ok := errors.AsType[*Error](err); ok {
		return apiError
	}
	if database.IsInvalidText(err) {
		return Validation("", "text contains a NUL character or invalid UTF-8")
	}
	if database.IsTransient(err) {
		logger.Warn("dependency unavailable", "error", err)
		return Unavailable("a server dependency")
	}
	logger.Error("unexpected error", "error", err)
	return New(http.StatusInternalServerError, CodeInternal, "internal server error")
}
