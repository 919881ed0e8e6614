package account

import (
	"cmp"
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/ratelimit"
	"versicle/server/internal/secret"
)

// MaxPasswordAttempts limits consecutive wrong passwords for one email from one IP address.
const MaxPasswordAttempts = 10

const (
	// maxPasswordFailures limits wrong passwords per IP address and per email. It is far above
	// MaxPasswordAttempts, so that one address cannot lock an account out.
	maxPasswordFailures = 100
	passwordLimitPeriod = 15 * time.Minute
)

// getPlaceholderHash returns a hash that no password matches.
var getPlaceholderHash = sync.OnceValues(func() (string, error) { return hashNewPassword("password", secret.NewToken()) })

type passwordVerifier struct {
	attempts, failures *ratelimit.Limiter
}

func newPasswordVerifier(clock clockwork.Clock) *passwordVerifier {
	return &passwordVerifier{
		attempts: ratelimit.New(clock, MaxPasswordAttempts, passwordLimitPeriod),
		failures: ratelimit.New(clock, maxPasswordFailures, passwordLimitPeriod),
	}
}

// verify checks password under the rate limits. A user without a hash takes the same time and gives
// the same error as a wrong password, so the result does not reveal which emails exist.
func (v *passwordVerifier) verify(ctx context.Context, user auth.User, password string) error {
	address := httpapi.GetClientIP(ctx)
	attemptKey := ratelimit.NormalizeKey(address) + " " + user.Email
	if err := cmp.Or(v.failures.Check(address), v.failures.Check("email "+user.Email), v.attempts.Consume(attemptKey)); err != nil {
		return err
	}
	placeholderHash, err := getPlaceholderHash()
	if err != nil {
		return err
	}
	hash := cmp.Or(user.PasswordHash, placeholderHash)
	if len(password) > maxPasswordBytes || bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) != nil {
		v.failures.Charge(address)
		v.failures.Charge("email " + user.Email)
		return newInvalidCredentialsError()
	}
	v.attempts.Reset(attemptKey)
	return nil
}

// newInvalidCredentialsError has status 403, because clients treat 401 as a revoked session.
func newInvalidCredentialsError() error {
	return apierror.New(http.StatusForbidden, apierror.CodeInvalidCredentials, "email or password is incorrect")
}
