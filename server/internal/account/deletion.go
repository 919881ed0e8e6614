package account

import (
	"context"

	"versicle/server/internal/changefeed"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/mail"
	"versicle/server/internal/mediaslide"
	"versicle/server/internal/room"
)

// DeletionRequest confirms the deletion of a user.
type DeletionRequest struct {
	Password string `json:"password,omitempty" doc:"Required unless the user is a guest."`
}

// SchemaName is the type's name in the OpenAPI file.
func (DeletionRequest) SchemaName() string { return "AccountDeletionRequest" }

func (s *service) deleteAccount(ctx context.Context, input *mailRequest[DeletionRequest]) (*httpapi.Empty, error) {
	user, err := s.getCaller(ctx)
	if err != nil {
		return nil, err
	}
	if user.IsGuest {
		return nil, s.Writer.Write(ctx, user.ID, deleteOwner)
	}
	if err := s.writeWithPassword(ctx, user, input.Body.Password, deleteOwner); err != nil {
		return nil, err
	}
	s.enqueueNotice(ctx, mail.Message{Kind: mail.KindDeletion, Recipient: user.Email, AcceptLanguage: input.AcceptLanguage})
	return nil, nil
}

// deleteOwner deletes rooms and media slides one by one, so that observers close their sockets and
// remove their files. Foreign keys delete everything else.
func deleteOwner(tx *changefeed.Tx) error {
	tx.IsOwnerDeleted = true
	if err := tx.RevokeAllSessions(); err != nil {
		return err
	}
	if err := changefeed.DeleteWhere[room.Room](tx, "TRUE"); err != nil {
		return err
	}
	return changefeed.DeleteWhere[mediaslide.MediaSlide](tx, "TRUE")
}
