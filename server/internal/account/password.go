package account

import (
	"context"

	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/httpapi"
)

// PasswordChange is the body of a password change.
type PasswordChange struct {
	CurrentPassword string `json:"currentPassword"`
	NewPassword     string `json:"newPassword"`
}

func (s *service) changePassword(ctx context.Context, input *httpapi.Request[PasswordChange]) (*httpapi.Empty, error) {
	user, err := s.getCaller(ctx)
	if err != nil {
		return nil, err
	}
	return nil, s.writeWithPassword(ctx, user, input.Body.CurrentPassword, func(tx *changefeed.Tx) error {
		passwordHash, err := hashNewPassword("newPassword", input.Body.NewPassword)
		if err != nil {
			return err
		}
		if err := storePasswordHash(tx, passwordHash); err != nil {
			return err
		}
		// Volunteers never had the password, so they keep their sessions.
		return tx.RevokeSessions("id <> ? AND volunteer_room_id IS NULL", auth.GetPrincipal(ctx).SessionID)
	})
}

// storePasswordHash also invalidates every reset link.
func storePasswordHash(tx *changefeed.Tx, passwordHash string) error {
	if err := tx.DB.Where("user_id = ?", tx.Owner.ID).Delete(&passwordReset{}).Error; err != nil {
		return err
	}
	tx.Owner.PasswordHash = passwordHash
	return tx.UpdateOwner("password_hash")
}
