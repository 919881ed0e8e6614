package account

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/database"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/mail"
	"versicle/server/internal/secret"
)

// GuestMerge names the guest whose records move into the caller's account.
type GuestMerge struct {
	GuestToken string `json:"guestToken"`
}

func (s *service) createGuest(ctx context.Context, _ *httpapi.Empty) (*httpapi.Response[auth.Grant], error) {
	if err := s.guestsByAddress.Consume(httpapi.GetClientIP(ctx)); err != nil {
		return nil, err
	}
	guest := auth.User{ID: uuid.NewString(), IsGuest: true, CreatedAt: s.Clock.Now()}
	if err := s.DB.WithContext(ctx).Create(&guest).Error; err != nil {
		return nil, err
	}
	return httpapi.Respond(s.Sessions.Create(s.DB.WithContext(ctx), guest))
}

func (s *service) upgradeGuest(ctx context.Context, input *mailRequest[Credentials]) (*httpapi.Response[auth.Grant], error) {
	email, err := parseEmail(input.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := s.mailsByAddress.Consume(httpapi.GetClientIP(ctx)); err != nil {
		return nil, err
	}
	user, err := s.getCaller(ctx)
	if err != nil {
		return nil, err
	}
	if user.Email == email {
		// This is a retry after a lost response.
		err = s.passwords.verify(ctx, user, input.Body.Password)
	} else if user, err = s.storeCredentials(ctx, user.ID, email, input.Body.Password); err == nil {
		s.enqueueNotice(ctx, mail.Message{Kind: mail.KindWelcome, Recipient: email, AcceptLanguage: input.AcceptLanguage, URL: s.PublicURL})
	}
	if err != nil {
		return nil, err
	}
	return httpapi.Respond(s.Sessions.IssueGrant(auth.GetPrincipal(ctx), user))
}

func (s *service) storeCredentials(ctx context.Context, guestID, email, password string) (auth.User, error) {
	passwordHash, err := hashNewPassword("password", password)
	if err != nil {
		return auth.User{}, err
	}
	var user auth.User
	err = s.Writer.Write(ctx, guestID, func(tx *changefeed.Tx) error {
		if !tx.Owner.IsGuest {
			return apierror.Forbidden("user %q already has an account", guestID)
		}
		tx.Owner.Email, tx.Owner.PasswordHash, tx.Owner.IsGuest = email, passwordHash, false
		user = tx.Owner
		return tx.UpdateOwner("email", "password_hash", "is_guest")
	})
	if database.IsUniqueViolation(err) {
		err = &apierror.Error{Status: http.StatusConflict, Code: apierror.CodeEmailTaken, Field: "email", Message: "email already has an account"}
	}
	return user, err
}

func (s *service) mergeGuest(ctx context.Context, input *httpapi.Request[GuestMerge]) (*httpapi.Empty, error) {
	guest, err := s.Sessions.Authenticate(ctx, input.Body.GuestToken)
	isRevoked := apierror.HasCode(err, apierror.CodeUnauthorized)
	if err != nil && !isRevoked {
		return nil, err
	}
	// The merge revokes guestToken, so the token doubles as the idempotency key that recognises a retry.
	params := changefeed.WriteParams{IdempotencyKey: secret.Hash(input.Body.GuestToken)}
	return changefeed.WriteOnce(ctx, s.Writer, params, func(tx *changefeed.Tx) (*httpapi.Empty, error) {
		if tx.Owner.IsGuest {
			return nil, apierror.Forbidden("only an account can receive a guest's records")
		}
		if isRevoked || guest.IsVolunteer() {
			return nil, apierror.New(http.StatusNotFound, apierror.CodeNotFound, "guestToken does not name a guest's session")
		}
		return nil, tx.MergeGuest(guest.OwnerID)
	})
}
