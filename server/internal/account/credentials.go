package account

import (
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"versicle/server/internal/apierror"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is the length past which bcrypt ignores its input.
	maxPasswordBytes = 72
)

// Credentials is the body of sign-up and sign-in.
type Credentials struct {
	Email    string `json:"email" maxLength:"254" doc:"Case and surrounding spaces are ignored."`
	Password string `json:"password"`
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// parseEmail returns the normalised form of a bare address, which is safe to put in a mail header.
func parseEmail(typed string) (string, error) {
	email := normalizeEmail(typed)
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
		return "", apierror.Validation("email", "email is not a valid address")
	}
	return email, nil
}

// hashNewPassword validates a new password, reporting errors against field, and returns its hash.
func hashNewPassword(field, password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apierror.Validation(field, "%s must have at least %d characters", field, minPasswordLength)
	}
	if len(password) > maxPasswordBytes {
		return "", apierror.Validation(field, "%s must have at most %d bytes", field, maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}
