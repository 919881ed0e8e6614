package display

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"versicle/server/internal/apierror"
	"versicle/server/internal/database"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/secret"
)

const (
	// CodeLifetime is how long a pairing code can be used.
	CodeLifetime = 10 * time.Minute
	codeLength   = 8
	// codeRetention is how long an expired code is still reported as expired instead of unknown.
	codeRetention = 24 * time.Hour
)

// pairingCode is a single-use code. An operator claims the code that an unpaired display shows,
// whereas a browser redeems the code of a link.
type pairingCode struct {
	Code      string `gorm:"primaryKey"`
	DisplayID string
	Kind      string
	// TokenHash is nil for the code of a link.
	TokenHash *string
	ExpiresAt time.Time
	Claimed   bool
}

func (c *pairingCode) isUsable(now time.Time) bool {
	return !c.Claimed && now.Before(c.ExpiresAt)
}

// insertCode assigns code's Code and ExpiresAt and stores it.
func (s *Service) insertCode(db *gorm.DB, code *pairingCode) error {
	code.ExpiresAt = s.Clock.Now().UTC().Add(CodeLifetime).Truncate(time.Millisecond)
	for {
		code.Code = secret.NewCode(codeLength)
		if result := db.Clauses(clause.OnConflict{DoNothing: true}).Create(code); result.Error != nil || result.RowsAffected > 0 {
			return result.Error
		}
	}
}

// findUsableCode looks up a typed code among those that match condition, and throttles wrong guesses.
func (s *Service) findUsableCode(ctx context.Context, typedCode, condition string) (*pairingCode, error) {
	address, normalizedCode := httpapi.GetClientIP(ctx), secret.NormalizeCode(typedCode)
	if err := s.CodeGuard.Check(address, normalizedCode); err != nil {
		return nil, err
	}
	code, err := database.FindOne[pairingCode](s.DB.WithContext(ctx).Where("code = ?", normalizedCode).Where(condition))
	if err != nil {
		return nil, fmt.Errorf("load pairing code: %w", err)
	}
	s.CodeGuard.Record(address, normalizedCode, code != nil)
	if code == nil {
		return nil, apierror.UnknownCode()
	}
	if !code.isUsable(s.Clock.Now()) {
		return nil, apierror.ExpiredCode()
	}
	return code, nil
}

// consumeCode marks code as used. Of two concurrent transactions, one gets `code_expired`.
func consumeCode(tx *gorm.DB, code *pairingCode) error {
	result := tx.Model(&pairingCode{}).Where("code = ? AND NOT claimed", code.Code).Update("claimed", true)
	if result.Error == nil && result.RowsAffected == 0 {
		return apierror.ExpiredCode()
	}
	return result.Error
}

func invalidateCodes(tx *gorm.DB, displayID string) error {
	return tx.Model(&pairingCode{}).Where("display_id = ?", displayID).Update("claimed", true).Error
}

// DeleteOldCodes deletes the codes that expired more than a day ago.
func (s *Service) DeleteOldCodes(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("expires_at < ?", s.Clock.Now().Add(-codeRetention)).Delete(&pairingCode{}).Error
}
