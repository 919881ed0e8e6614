package display

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"versicle/server/internal/events"
	"versicle/server/internal/live"
	"versicle/server/internal/room"
	"versicle/server/internal/secret"
)

// Pairing is what an unpaired display needs in order to show its code and wait for a claim.
type Pairing struct {
	Code         string    `json:"code"`
	URL          string    `json:"url" doc:"Content of the QR code."`
	ExpiresAt    time.Time `json:"expiresAt"`
	ExpiresInSec int       `json:"expiresInSec" doc:"For displays whose clock is wrong."`
	DisplayToken string    `json:"displayToken"`
}

// SchemaName is the type's name in the OpenAPI file.
func (Pairing) SchemaName() string { return "PairingCode" }

// Claim pairs the display that shows Code.
type Claim struct {
	Code string `json:"code" maxLength:"64"`
	Name string `json:"name,omitempty" maxLength:"60" doc:"Defaults to the display's kind and number."`
}

// SchemaName is the type's name in the OpenAPI file.
func (Claim) SchemaName() string { return "DisplayClaim" }

func (s *Service) startPairing(ctx context.Context, kind string) (*Pairing, error) {
	token := secret.NewToken()
	code := &pairingCode{DisplayID: uuid.NewString(), Kind: kind, TokenHash: new(secret.Hash(token))}
	if err := s.insertCode(s.DB.WithContext(ctx), code); err != nil {
		return nil, err
	}
	return &Pairing{
		Code:         code.Code,
		URL:          s.PublicURL + "/app/pair#" + code.Code,
		ExpiresAt:    code.ExpiresAt,
		ExpiresInSec: int(CodeLifetime.Seconds()),
		DisplayToken: token,
	}, nil
}

func (s *Service) claimDisplay(ctx context.Context, roomID string, claim Claim) (*Display, error) {
	if _, err := room.GetVisible(ctx, s.DB, roomID); err != nil {
		return nil, err
	}
	code, err := s.findUsableCode(ctx, claim.Code, "token_hash IS NOT NULL")
	if err != nil {
		return nil, err
	}
	display := &Display{
		ID: code.DisplayID, RoomID: roomID, Kind: code.Kind, Role: live.RoleMain,
		Name: strings.TrimSpace(claim.Name), TokenHash: *code.TokenHash,
	}
	err = s.changePresence(ctx, roomID, func(tx *gorm.DB) error {
		if err := consumeCode(tx, code); err != nil {
			return err
		}
		return insertDisplay(tx, display)
	})
	if err != nil {
		return nil, err
	}
	events.Publish(s.Events, Paired, display.ID)
	return display, nil
}
