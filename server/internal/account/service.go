// Package account implements guests, sign-up, sign-in, passwords and account deletion.
package account

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/jobs"
	"versicle/server/internal/mail"
	"versicle/server/internal/ratelimit"
)

// MaxResetMailsPerHour limits the password reset mails to one email address.
const MaxResetMailsPerHour = 3

// Config holds the limits per IP address.
type Config struct {
	GuestLimitPerHour int `env:"GUEST_LIMIT_PER_HOUR" envDefault:"120"`
	MailLimitPerHour  int `env:"MAIL_LIMIT_PER_HOUR" envDefault:"30"`
}

// Dependencies holds what the account operations need.
type Dependencies struct {
	Config   Config
	DB       *gorm.DB
	Clock    clockwork.Clock
	Logger   *slog.Logger
	Sessions *auth.Sessions
	Writer   *changefeed.Writer
	Jobs     *jobs.Runner
	// Sender is nil if mail is not configured.
	Sender    *mail.Sender
	PublicURL string
}

type service struct {
	Dependencies
	guestsByAddress *ratelimit.Limiter
	mailsByAddress  *ratelimit.Limiter
	resetsByEmail   *ratelimit.Limiter
	passwords       *passwordVerifier
}

// Register adds the account operations and their background tasks.
func Register(api *httpapi.API, dependencies Dependencies) {
	s := &service{
		Dependencies:    dependencies,
		guestsByAddress: ratelimit.New(dependencies.Clock, dependencies.Config.GuestLimitPerHour, time.Hour),
		mailsByAddress:  ratelimit.New(dependencies.Clock, dependencies.Config.MailLimitPerHour, time.Hour),
		resetsByEmail:   ratelimit.New(dependencies.Clock, MaxResetMailsPerHour, time.Hour),
		passwords:       newPasswordVerifier(dependencies.Clock),
	}
	s.registerSessionOperations(api)
	s.registerPasswordOperations(api)
	s.registerAccountOperations(api)
	s.registerTasks()
}

func (s *service) registerSessionOperations(api *httpapi.API) {
	httpapi.Register(api, httpapi.Operation{
		ID: "createGuest", Method: http.MethodPost, Path: "/auth/guest",
		Summary: "Create a guest and its session", Access: httpapi.AccessPublic,
	}, s.createGuest)
	httpapi.Register(api, httpapi.Operation{
		ID: "upgradeGuest", Method: http.MethodPost, Path: "/auth/upgrade",
		Summary: "Turn the guest into an account, keeping its records and its session",
	}, s.upgradeGuest)
	httpapi.Register(api, httpapi.Operation{
		ID: "mergeGuest", Method: http.MethodPost, Path: "/auth/merge-guest",
		Summary: "Move a guest's records into the account",
	}, s.mergeGuest)
	httpapi.Register(api, httpapi.Operation{
		ID: "logIn", Method: http.MethodPost, Path: "/auth/login",
		Summary: "Start a session with an email and a password", Access: httpapi.AccessPublic,
	}, s.logIn)
	httpapi.Register(api, httpapi.Operation{
		ID: "logOut", Method: http.MethodPost, Path: "/auth/logout",
		Summary: "Revoke the caller's session", Access: httpapi.AccessVolunteer,
	}, s.logOut)
}

func (s *service) registerPasswordOperations(api *httpapi.API) {
	httpapi.Register(api, httpapi.Operation{
		ID: "changePassword", Method: http.MethodPost, Path: "/auth/password",
		Summary: "Change the password and revoke the owner's other sessions",
	}, s.changePassword)
	httpapi.Register(api, httpapi.Operation{
		ID: "requestPasswordReset", Method: http.MethodPost, Path: "/auth/password-reset",
		Summary: "Mail a reset link; the response is the same for an unknown email", Access: httpapi.AccessPublic,
	}, s.requestPasswordReset)
	httpapi.Register(api, httpapi.Operation{
		ID: "confirmPasswordReset", Method: http.MethodPost, Path: "/auth/password-reset/confirm",
		Summary: "Set a password with a reset token and revoke every session", Access: httpapi.AccessPublic,
	}, s.confirmPasswordReset)
}

func (s *service) registerAccountOperations(api *httpapi.API) {
	httpapi.Register(api, httpapi.Operation{
		ID: "getAccount", Method: http.MethodGet, Path: "/account", Summary: "Get the caller's user",
	}, s.getAccount)
	httpapi.Register(api, httpapi.Operation{
		ID: "putLicence", Method: http.MethodPut, Path: "/account/licence", Summary: "Set the church's licence numbers",
	}, s.putLicence)
	httpapi.Register(api, httpapi.Operation{
		ID: "deleteAccount", Method: http.MethodPost, Path: "/account/deletion",
		Summary: "Delete the user with all records, files and sessions",
	}, s.deleteAccount)
}
