package httpapi

import (
	"errors"
	"net/http"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"

	"versicle/server/internal/apierror"
)

func (a *API) sendError(c fiber.Ctx, err error) error {
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		err = newStatusError(fiberError.Code)
	}
	apiError := apierror.Convert(a.logger, err)
	return c.Status(apiError.Status).JSON(apiError)
}

// newHumaError replaces huma's error constructor, whose errors echo the rejected value.
func newHumaError(status int, _ string, causes ...error) huma.StatusError {
	apiError := newStatusError(status)
	if detail, ok := errors.AsType[*huma.ErrorDetail](errors.Join(causes...)); ok && status == http.StatusUnprocessableEntity {
		// A location has the form body.sections[0].text or query.cursor.
		_, apiError.Field, _ = strings.Cut(detail.Location, ".")
		apiError.Message = detail.Location + ": " + detail.Message
	}
	return apiError
}

func newStatusError(status int) *apierror.Error {
	code := apierror.CodeValidationFailed
	switch {
	case status == http.StatusNotFound || status == http.StatusMethodNotAllowed:
		code = apierror.CodeNotFound
	case status == http.StatusRequestEntityTooLarge:
		code = apierror.CodeLimitExceeded
	case status == http.StatusRequestTimeout:
		code = apierror.CodeUnavailable
	case status >= http.StatusInternalServerError:
		code = apierror.CodeInternal
	}
	return apierror.New(status, code, "%s", strings.ToLower(http.StatusText(status)))
}
