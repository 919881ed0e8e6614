// Package account implements guests, sign-up, sign-in, passwords and account deletion.
package account

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"versicle/server/internal/auth"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/ratelimit"
)

// Config holds the package's settings.
type Config struct {
	GuestLimitPerHour int `env:"GUEST_LIMIT_PER_HOUR" envDefault:"120"`
}

// Dependencies holds what the account operations need.
type Dependencies struct {
	Config   Config
	DB       *gorm.DB
	Clock    clockwork.Clock
	Sessions *auth.Sessions
}

type service struct {
	Dependencies
	guestLimiter *ratelimit.Limiter
}

// Register adds the account operations.
func Register(api *httpapi.API, dependencies Dependencies) {
	s := &service{dependencies, ratelimit.New(dependencies.Clock, dependencies.Config.GuestLimitPerHour, time.Hour)}
	httpapi.Register(api, httpapi.Operation{
		ID: "createGuest", Method: http.MethodPost, Path: "/auth/guest",
		Summary: "Create a guest and its session", Access: httpapi.AccessPublic,
	}, s.createGuest)
}

func (s *service) createGuest(ctx context.Context, _ *httpapi.Empty) (*httpapi.Response[auth.Grant], error) {
	if err := s.guestLimiter.Consume(httpapi.GetClientIP(ctx)); err != nil {
		return nil, err
	}
	guest := auth.User{ID: uuid.NewString(), IsGuest: true, CreatedAt: s.Clock.Now()}
	if err := s.DB.WithContext(ctx).Create(&guest).Error; err != nil {
		return nil, err
	}
	return httpapi.Respond(s.Sessions.Create(s.DB.WithContext(ctx), guest))
}
