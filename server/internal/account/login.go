package account

import (
	"context"

	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/database"
	"versicle/server/internal/httpapi"
)

func (s *service) logIn(ctx context.Context, input *httpapi.Request[Credentials]) (*httpapi.Response[auth.Grant], error) {
	email := normalizeEmail(input.Body.Email)
	user, err := s.findAccount(ctx, email)
	if err != nil {
		return nil, err
	}
	if user == nil {
		user = &auth.User{Email: email}
	}
	var grant auth.Grant
	err = s.writeWithPassword(ctx, *user, input.Body.Password, func(tx *changefeed.Tx) error {
		grant, err = s.Sessions.Create(tx.DB, tx.Owner)
		return err
	})
	return httpapi.Respond(grant, err)
}

func (s *service) logOut(ctx context.Context, _ *httpapi.Empty) (*httpapi.Empty, error) {
	principal := auth.GetPrincipal(ctx)
	return nil, s.Writer.Write(ctx, principal.OwnerID, func(tx *changefeed.Tx) error {
		return tx.RevokeSessions("id = ?", principal.SessionID)
	})
}

// writeWithPassword runs apply if password is user's. bcrypt runs before the owner's lock is taken,
// so the hash is compared again under the lock in case a reset came in between.
func (s *service) writeWithPassword(ctx context.Context, user auth.User, password string, apply func(tx *changefeed.Tx) error) error {
	if err := s.passwords.verify(ctx, user, password); err != nil {
		return err
	}
	return s.Writer.Write(ctx, user.ID, func(tx *changefeed.Tx) error {
		if tx.Owner.PasswordHash != user.PasswordHash {
			return newInvalidCredentialsError()
		}
		return apply(tx)
	})
}

func (s *service) findAccount(ctx context.Context, email string) (*auth.User, error) {
	return database.FindOne[auth.User](s.DB.WithContext(ctx).Where("email = ? AND NOT is_guest", email))
}

func (s *service) getCaller(ctx context.Context) (auth.User, error) {
	return auth.GetUser(s.DB.WithContext(ctx), auth.GetPrincipal(ctx).OwnerID)
}
