package httpapi

import (
	"context"
	"strings"

	"github.com/gofiber/fiber/v3"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
)

// Access states who may call an operation. The zero value is the most restrictive.
type Access int

const (
	// AccessOwner admits the sessions of guests and account holders.
	AccessOwner Access = iota
	// AccessVolunteer also admits volunteers. The handler must confine them to their room.
	AccessVolunteer
	// AccessPublic requires no session.
	AccessPublic
)

func (a Access) String() string {
	return [...]string{"owner", "volunteer", "public"}[a]
}

type requestInfo struct{ clientIP, bearerToken string }

type requestInfoKey struct{}

// GetClientIP returns the caller's IP address, read from X-Forwarded-For only behind a trusted proxy.
func GetClientIP(ctx context.Context) string {
	info, _ := ctx.Value(requestInfoKey{}).(requestInfo)
	return info.clientIP
}

// GetBearerToken returns the token in the request's Authorization header, or "".
func GetBearerToken(ctx context.Context) string {
	info, _ := ctx.Value(requestInfoKey{}).(requestInfo)
	return info.bearerToken
}

// authorizeRequest enforces access and returns a context that carries the caller.
func (a *API) authorizeRequest(c fiber.Ctx, access Access) (context.Context, error) {
	info := requestInfo{clientIP: c.IP()}
	if scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " "); strings.EqualFold(scheme, "Bearer") {
		info.bearerToken = token
	}
	ctx := context.WithValue(c.Context(), requestInfoKey{}, info)
	if access == AccessPublic {
		return ctx, nil
	}
	lookupContext, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	principal, err := a.sessions.Authenticate(lookupContext, info.bearerToken)
	if err != nil {
		return nil, err
	}
	if principal.IsVolunteer() && access != AccessVolunteer {
		return nil, apierror.Forbidden("operation is not available to volunteers")
	}
	return auth.WithPrincipal(ctx, principal), nil
}
