// Package display stores a room's displays, pairs them, and records which displays and followers are connected.
package display

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/database"
	"versicle/server/internal/events"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/ratelimit"
	"versicle/server/internal/room"
	"versicle/server/internal/secret"
)

// MaxDisplayCount limits the displays of one room.
const MaxDisplayCount = 50

// Values of Display.Kind.
const (
	KindTV      = "tv"
	KindBrowser = "browser"
)

var (
	// PresenceChanged carries the id of a room whose displays or connections have changed.
	PresenceChanged = events.Topic[string]{Name: "presence-changed"}
	// Paired carries the id of a display whose pairing code was claimed.
	Paired = events.Topic[string]{Name: "display-paired"}
)

// Display is a TV or a browser that shows one role of a room.
type Display struct {
	ID           string     `json:"id"`
	RoomID       string     `json:"roomId"`
	Kind         string     `json:"kind" enum:"tv,browser"`
	Role         string     `json:"role" enum:"main,stage,stream"`
	Name         string     `json:"name"`
	LastSeen     *time.Time `json:"lastSeen"`
	Online       bool       `json:"online" gorm:"-"`
	SoundBlocked bool       `json:"soundBlocked" gorm:"-" doc:"The browser refused to play a video's sound."`

	TokenHash         string    `json:"-"`
	RedeemedTokenHash *string   `json:"-"`
	CreatedAt         time.Time `json:"-"`
}

// AcceptsTokenHash reports whether tokenHash belongs to one of the display's current tokens.
func (d Display) AcceptsTokenHash(tokenHash string) bool {
	return d.TokenHash == tokenHash || (d.RedeemedTokenHash != nil && *d.RedeemedTokenHash == tokenHash)
}

// Service performs the display operations.
type Service struct {
	DB        *gorm.DB
	Clock     clockwork.Clock
	Events    *events.Bus
	CodeGuard *ratelimit.CodeGuard
	PublicURL string
}

// Authenticate resolves a display token. A display that awaits pairing has only its ID set.
func (s *Service) Authenticate(ctx context.Context, token string) (*Display, error) {
	db, tokenHash := s.DB.WithContext(ctx), secret.Hash(token)
	// The code is read first, so that a claim between the two queries cannot hide the display from both.
	code, err := database.FindOne[pairingCode](db.Where("token_hash = ?", tokenHash))
	if err != nil {
		return nil, fmt.Errorf("load pairing code: %w", err)
	}
	if code != nil && code.isUsable(s.Clock.Now()) {
		return &Display{ID: code.DisplayID}, nil
	}
	display, err := database.FindOne[Display](db.Where("token_hash = ? OR redeemed_token_hash = ?", tokenHash, tokenHash))
	if err == nil && display == nil {
		return nil, apierror.Unauthorized()
	}
	return display, err
}

// ListPaired returns the displays among displayIDs that belong to a room.
func (s *Service) ListPaired(ctx context.Context, displayIDs []string) ([]Display, error) {
	var displays []Display
	err := s.DB.WithContext(ctx).Where("id IN ?", displayIDs).Find(&displays).Error
	return displays, err
}

// getVisible loads a display for the request's caller. A display in another's room gives `not_found`.
func (s *Service) getVisible(ctx context.Context, displayID string) (*Display, error) {
	display, err := database.FindOne[Display](s.DB.WithContext(ctx).Where("id = ?", displayID))
	if err != nil {
		return nil, err
	}
	if display != nil {
		_, err = room.GetVisible(ctx, s.DB, display.RoomID)
	}
	if display == nil || apierror.HasCode(err, apierror.CodeNotFound) {
		return nil, apierror.NotFound("display", displayID)
	}
	return display, err
}

// changePresence runs apply in a transaction that holds the lock on the room's presence revision.
func (s *Service) changePresence(ctx context.Context, roomID string, apply func(tx *gorm.DB) error) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := incrementPresenceRev(tx, roomID); err != nil {
			return err
		}
		return apply(tx)
	})
	if err == nil {
		events.Publish(s.Events, PresenceChanged, roomID)
	}
	return err
}

// insertDisplay stores display, and numbers it if it has no name.
func insertDisplay(tx *gorm.DB, display *Display) error {
	var usedNames []string
	if err := tx.Model(&Display{}).Where("room_id = ?", display.RoomID).Pluck("name", &usedNames).Error; err != nil {
		return err
	}
	if len(usedNames) >= MaxDisplayCount {
		return apierror.LimitExceeded("room has %d displays: maximum is %d", len(usedNames), MaxDisplayCount)
	}
	if display.Name == "" {
		display.Name = findDefaultName(display.Kind, usedNames)
	}
	return tx.Create(display).Error
}

func findDefaultName(kind string, usedNames []string) string {
	// Both prefixes are words in every interface language.
	prefixes := map[string]string{KindTV: "TV", KindBrowser: "Web"}
	for number := 1; ; number++ {
		if name := fmt.Sprintf("%s %d", prefixes[kind], number); !slices.Contains(usedNames, name) {
			return name
		}
	}
}

// Patch lists the fields of a display to change.
type Patch struct {
	Name *string `json:"name,omitempty" minLength:"1" maxLength:"60"`
	Role string  `json:"role,omitempty" enum:"main,stage,stream"`
}

// SchemaName is the type's name in the OpenAPI file.
func (Patch) SchemaName() string { return "DisplayPatch" }

func (s *Service) updateDisplay(ctx context.Context, displayID string, patch Patch) (*Display, error) {
	display, err := s.getVisible(ctx, displayID)
	if err != nil {
		return nil, err
	}
	columns := map[string]any{}
	if patch.Name != nil {
		if err := httpapi.TrimRequired("name", patch.Name); err != nil {
			return nil, err
		}
		columns["name"] = *patch.Name
	}
	if patch.Role != "" {
		columns["role"] = patch.Role
	}

	err = s.changePresence(ctx, display.RoomID, func(tx *gorm.DB) error {
		if err := tx.Model(&Display{}).Where("id = ?", displayID).Updates(columns).Error; err != nil {
			return err
		}
		presence, err := LoadPresence(tx, display.RoomID)
		if err != nil {
			return err
		}
		if display = presence.FindDisplay(displayID); display == nil {
			return apierror.NotFound("display", displayID)
		}
		return nil
	})
	return display, err
}

func (s *Service) unpairDisplay(ctx context.Context, displayID string) error {
	display, err := s.getVisible(ctx, displayID)
	if err != nil {
		return err
	}
	return s.deleteDisplay(ctx, display)
}

func (s *Service) unpairCaller(ctx context.Context) error {
	display, err := s.Authenticate(ctx, httpapi.GetBearerToken(ctx))
	if err != nil || display.RoomID == "" {
		return err
	}
	return s.deleteDisplay(ctx, display)
}

func (s *Service) deleteDisplay(ctx context.Context, display *Display) error {
	return s.changePresence(ctx, display.RoomID, func(tx *gorm.DB) error {
		if err := invalidateCodes(tx, display.ID); err != nil {
			return err
		}
		return tx.Where("id = ?", display.ID).Delete(&Display{}).Error
	})
}
