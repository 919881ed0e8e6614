package auth

import "context"

// Principal is an authenticated caller. A volunteer acts on the owner's records, within one room.
type Principal struct {
	SessionID string
	OwnerID   string
	// VolunteerRoomID is empty in the owner's sessions.
	VolunteerRoomID string
}

// IsVolunteer reports whether the session is limited to one room.
func (p Principal) IsVolunteer() bool { return p.VolunteerRoomID != "" }

// CanAccessRoom reports whether the session covers roomID. It does not check who owns the room.
func (p Principal) CanAccessRoom(roomID string) bool {
	return !p.IsVolunteer() || p.VolunteerRoomID == roomID
}

// RedactUser removes the fields of user that the principal may not see.
func (p Principal) RedactUser(user User) User {
	if p.IsVolunteer() {
		user.Email = ""
	}
	return user
}

type principalKey struct{}

// WithPrincipal returns a context that carries principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// GetPrincipal returns the request's caller. In a public operation it is the zero value, which owns nothing.
func GetPrincipal(ctx context.Context) Principal {
	principal, _ := ctx.Value(principalKey{}).(Principal)
	return principal
}
