package display

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/database"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/room"
	"versicle/server/internal/secret"
)

// LinkRequest describes a new browser display.
type LinkRequest struct {
	Role string `json:"role" enum:"main,stage,stream"`
	Name string `json:"name" minLength:"1" maxLength:"60"`
}

// SchemaName is the type's name in the OpenAPI file.
func (LinkRequest) SchemaName() string { return "DisplayLinkRequest" }

// Link opens a display in a browser.
type Link struct {
	Display   Display   `json:"display"`
	URL       string    `json:"url" doc:"Valid until the display is unpaired or gets a new link."`
	Code      string    `json:"code" doc:"Can be typed once on /display instead of the URL."`
	ExpiresAt time.Time `json:"expiresAt" doc:"Expiry time of the code."`
}

// SchemaName is the type's name in the OpenAPI file.
func (Link) SchemaName() string { return "DisplayLink" }

// Credential is the result of redeeming a link's code.
type Credential struct {
	DisplayToken string `json:"displayToken"`
}

// SchemaName is the type's name in the OpenAPI file.
func (Credential) SchemaName() string { return "DisplayCredential" }

func (s *Service) createLink(ctx context.Context, roomID string, request LinkRequest) (*Link, error) {
	if _, err := room.GetVisible(ctx, s.DB, roomID); err != nil {
		return nil, err
	}
	if err := httpapi.TrimRequired("name", &request.Name); err != nil {
		return nil, err
	}
	display := &Display{ID: uuid.NewString(), RoomID: roomID, Kind: KindBrowser, Role: request.Role, Name: request.Name}
	return s.issueLink(ctx, display, insertDisplay)
}

func (s *Service) replaceLink(ctx context.Context, displayID string) (*Link, error) {
	display, err := s.getVisible(ctx, displayID)
	if err != nil {
		return nil, err
	}
	return s.issueLink(ctx, display, replaceTokens)
}

func replaceTokens(tx *gorm.DB, display *Display) error {
	if err := invalidateCodes(tx, display.ID); err != nil {
		return err
	}
	columns := map[string]any{"token_hash": display.TokenHash, "redeemed_token_hash": nil}
	return tx.Model(&Display{}).Where("id = ?", display.ID).Updates(columns).Error
}

// issueLink gives display a new token, calls store, and issues the link's code.
func (s *Service) issueLink(ctx context.Context, display *Display, store func(*gorm.DB, *Display) error) (*Link, error) {
	token := secret.NewToken()
	display.TokenHash = secret.Hash(token)
	code := &pairingCode{DisplayID: display.ID, Kind: display.Kind}
	err := s.changePresence(ctx, display.RoomID, func(tx *gorm.DB) error {
		if err := store(tx, display); err != nil {
			return err
		}
		return s.insertCode(tx, code)
	})
	if err != nil {
		return nil, err
	}
	// The token is in the fragment, which reaches neither proxy logs nor Referer headers.
	return &Link{Display: *display, URL: s.PublicURL + "/display#token=" + token, Code: code.Code, ExpiresAt: code.ExpiresAt}, nil
}

// redeemCode issues a second token, because the link's own token is stored only as a hash.
func (s *Service) redeemCode(ctx context.Context, typedCode string) (*Credential, error) {
	code, err := s.findUsableCode(ctx, typedCode, "token_hash IS NULL")
	if err != nil {
		return nil, err
	}
	display, err := database.FindOne[Display](s.DB.WithContext(ctx).Where("id = ?", code.DisplayID))
	if err != nil {
		return nil, err
	}
	if display == nil {
		return nil, apierror.ExpiredCode()
	}
	token := secret.NewToken()
	err = s.changePresence(ctx, display.RoomID, func(tx *gorm.DB) error {
		if err := consumeCode(tx, code); err != nil {
			return err
		}
		return tx.Model(&Display{}).Where("id = ?", display.ID).Update("redeemed_token_hash", secret.Hash(token)).Error
	})
	return &Credential{DisplayToken: token}, err
}
