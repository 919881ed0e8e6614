package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/database"
	"versicle/server/internal/secret"
)

// lastSeenResolution bounds how often authentication writes to a session's row.
const lastSeenResolution = 5 * time.Minute

// Session is one device's sign-in. Deleting the row revokes its token.
type Session struct {
	ID              string
	UserID          string
	VolunteerRoomID *string
	VolunteerName   string
	CreatedAt       time.Time
	LastSeenAt      time.Time
}

func (s Session) toPrincipal() Principal {
	principal := Principal{SessionID: s.ID, OwnerID: s.UserID}
	if s.VolunteerRoomID != nil {
		principal.VolunteerRoomID = *s.VolunteerRoomID
	}
	return principal
}

// Grant is the response of every operation that starts a session.
type Grant struct {
	Token           string  `json:"token"`
	SessionID       string  `json:"sessionId"`
	User            User    `json:"user"`
	VolunteerRoomID *string `json:"volunteerRoomId"`
}

// SchemaName is the type's name in the OpenAPI file.
func (Grant) SchemaName() string { return "AuthSession" }

// Sessions issues and verifies session tokens. A token has no expiry: it is valid while its row exists.
type Sessions struct {
	db         *gorm.DB
	clock      clockwork.Clock
	signingKey []byte
}

// NewSessions returns Sessions that signs with a key derived from secretKey.
func NewSessions(db *gorm.DB, clock clockwork.Clock, secretKey string) *Sessions {
	return &Sessions{db: db, clock: clock, signingKey: secret.DeriveKey(secretKey, "session")}
}

// Create starts a session with all of user's permissions.
func (s *Sessions) Create(db *gorm.DB, user User) (Grant, error) {
	return s.insertSession(db, user, Session{})
}

// CreateVolunteer starts a session that is limited to one of owner's rooms.
func (s *Sessions) CreateVolunteer(db *gorm.DB, owner User, roomID, name string) (Grant, error) {
	return s.insertSession(db, owner, Session{VolunteerRoomID: &roomID, VolunteerName: name})
}

func (s *Sessions) insertSession(db *gorm.DB, user User, session Session) (Grant, error) {
	session.ID = uuid.NewString()
	session.UserID = user.ID
	session.CreatedAt = s.clock.Now()
	session.LastSeenAt = session.CreatedAt
	if err := db.Create(&session).Error; err != nil {
		return Grant{}, fmt.Errorf("insert session: %w", err)
	}
	return s.IssueGrant(session.toPrincipal(), user)
}

// IssueGrant signs a token for principal's existing session.
func (s *Sessions) IssueGrant(principal Principal, user User) (Grant, error) {
	claims := jwt.RegisteredClaims{ID: principal.SessionID}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.signingKey)
	if err != nil {
		return Grant{}, fmt.Errorf("sign session token: %w", err)
	}
	grant := Grant{Token: token, SessionID: principal.SessionID, User: principal.RedactUser(user)}
	if principal.IsVolunteer() {
		grant.VolunteerRoomID = &principal.VolunteerRoomID
	}
	return grant, nil
}

func (s *Sessions) parseSessionID(token string) (string, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.signingKey, nil }
	validMethods := jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()})
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, validMethods); err != nil {
		return "", apierror.Unauthorized()
	}
	return claims.ID, nil
}

// Authenticate resolves a token. Only an invalid or revoked token gives `unauthorized`; an outage does not.
func (s *Sessions) Authenticate(ctx context.Context, token string) (Principal, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return Principal{}, err
	}
	db := s.db.WithContext(ctx)
	session, err := database.FindOne[Session](db.Where("id = ?", sessionID))
	if err != nil {
		return Principal{}, fmt.Errorf("load session: %w", err)
	}
	if session == nil {
		return Principal{}, apierror.Unauthorized()
	}
	if s.clock.Since(session.LastSeenAt) > lastSeenResolution {
		if err := db.Model(&Session{}).Where("id = ?", session.ID).Update("last_seen_at", s.clock.Now()).Error; err != nil {
			return Principal{}, fmt.Errorf("update last_seen_at: %w", err)
		}
	}
	return session.toPrincipal(), nil
}
