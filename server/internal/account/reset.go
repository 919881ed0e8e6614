package account

import (
	"context"
	"net/http"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/database"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/mail"
	"versicle/server/internal/secret"
	"versicle/server/internal/team"
)

// ResetLifetime is how long a password reset link works.
const ResetLifetime = time.Hour

// PasswordResetRequest names the account whose password was forgotten.
type PasswordResetRequest struct {
	Email string `json:"email" maxLength:"254"`
}

// PasswordResetConfirmation holds a reset link's token and the new password.
type PasswordResetConfirmation struct {
	Token    string `json:"token"`
	Password string `json:"password"`
}

type passwordReset struct {
	TokenHash string
	UserID    string
	ExpiresAt time.Time
}

// requestPasswordReset leaves the account lookup to the task, so that the response time reveals nothing.
func (s *service) requestPasswordReset(ctx context.Context, input *mailRequest[PasswordResetRequest]) (*httpapi.Empty, error) {
	if s.Sender == nil {
		return nil, apierror.New(http.StatusNotImplemented, apierror.CodeNotConfigured, "SMTP_URL is not set")
	}
	email, err := parseEmail(input.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := s.mailsByAddress.Consume(httpapi.GetClientIP(ctx)); err != nil {
		return nil, err
	}
	if err := s.resetsByEmail.Consume(email); err != nil {
		return nil, err
	}
	message := mail.Message{Kind: mail.KindPasswordReset, Recipient: email, AcceptLanguage: input.AcceptLanguage}
	_, err = s.Jobs.Enqueue(ctx, sendResetTask, message, asynq.MaxRetry(maxMailRetries))
	return nil, err
}

// sendPasswordReset creates the token itself, so that the token is never stored in Redis.
func (s *service) sendPasswordReset(ctx context.Context, message mail.Message) error {
	user, err := s.findAccount(ctx, message.Recipient)
	if err != nil || user == nil {
		return err
	}
	token := secret.NewToken()
	reset := passwordReset{TokenHash: secret.Hash(token), UserID: user.ID, ExpiresAt: s.Clock.Now().Add(ResetLifetime)}
	if err := s.DB.WithContext(ctx).Create(&reset).Error; err != nil {
		return err
	}
	// Browsers do not send the fragment, which keeps the token out of proxy logs.
	message.URL = s.PublicURL + "/app/reset-password#" + token
	return s.Sender.Send(ctx, message)
}

func (s *service) confirmPasswordReset(ctx context.Context, input *httpapi.Request[PasswordResetConfirmation]) (*httpapi.Empty, error) {
	reset, err := s.getValidReset(s.DB.WithContext(ctx), input.Body.Token)
	if err != nil {
		return nil, err
	}
	passwordHash, err := hashNewPassword("password", input.Body.Password)
	if err != nil {
		return nil, err
	}
	return nil, s.Writer.Write(ctx, reset.UserID, func(tx *changefeed.Tx) error {
		// Under the lock, only the first of two concurrent uses still finds the token.
		if _, err := s.getValidReset(tx.DB, input.Body.Token); err != nil {
			return err
		}
		if err := storePasswordHash(tx, passwordHash); err != nil {
			return err
		}
		// Whoever had the old password could have invited themselves as a volunteer.
		if err := team.DeleteInvitations(tx); err != nil {
			return err
		}
		return tx.RevokeAllSessions()
	})
}

func (s *service) getValidReset(db *gorm.DB, token string) (*passwordReset, error) {
	reset, err := database.FindOne[passwordReset](db.Where("token_hash = ?", secret.Hash(token)))
	switch {
	case err != nil:
		return nil, err
	case reset == nil:
		return nil, apierror.UnknownCode()
	case s.Clock.Now().After(reset.ExpiresAt):
		return nil, apierror.ExpiredCode()
	}
	return reset, nil
}

func (s *service) deleteExpiredResets(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("expires_at < ?", s.Clock.Now()).Delete(&passwordReset{}).Error
}
