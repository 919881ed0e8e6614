package httpapi

import (
	"strings"

	"versicle/server/internal/apierror"
)

// TrimRequired removes the whitespace around *value and returns a validation error if nothing remains.
func TrimRequired(field string, value *string) error {
	*value = strings.TrimSpace(*value)
	if *value == "" {
		return apierror.Validation(field, "%s must not be blank", field)
	}
	return nil
}
