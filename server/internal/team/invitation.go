package team

import (
	"context"
	"time"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/database"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/room"
	"versicle/server/internal/secret"
)

// InvitationLifetime is how long an invitation can be accepted.
const InvitationLifetime = 24 * time.Hour

const (
	invitationCodeLength = 8
	// expiredRetention is how long an expired code is reported as expired and not as unknown.
	expiredRetention = 30 * 24 * time.Hour
)

// Invitation admits one volunteer to one room. Only the code's hash is stored.
type Invitation struct {
	Code      string    `json:"code" gorm:"-"`
	URL       string    `json:"url" gorm:"-"`
	ExpiresAt time.Time `json:"expiresAt"`
	CodeHash  string    `json:"-"`
	RoomID    string    `json:"-"`
}

// InvitationAcceptance holds an invitation's code and the name under which the owner sees the volunteer.
type InvitationAcceptance struct {
	Code string `json:"code" maxLength:"40"`
	Name string `json:"name" maxLength:"60"`
}

func (s *Service) createInvitation(ctx context.Context, input *httpapi.IDParam) (*httpapi.Response[Invitation], error) {
	if _, err := room.GetVisible(ctx, s.DB, input.ID); err != nil {
		return nil, err
	}
	code := secret.NewCode(invitationCodeLength)
	invitation := Invitation{
		Code: code, URL: s.PublicURL + "/app/join#" + code, ExpiresAt: s.Clock.Now().Add(InvitationLifetime),
		CodeHash: secret.Hash(code), RoomID: input.ID,
	}
	err := s.DB.WithContext(ctx).Create(&invitation).Error
	return httpapi.Respond(invitation, err)
}

func (s *Service) acceptInvitation(ctx context.Context, input *httpapi.Request[InvitationAcceptance]) (*httpapi.Response[auth.Grant], error) {
	if err := httpapi.TrimRequired("name", &input.Body.Name); err != nil {
		return nil, err
	}
	address, code := httpapi.GetClientIP(ctx), secret.NormalizeCode(input.Body.Code)
	if err := s.CodeGuard.Check(address, code); err != nil {
		return nil, err
	}
	codeHash := secret.Hash(code)
	invitedRoom, err := database.FindOne[room.Room](
		s.DB.WithContext(ctx).Where("id = (SELECT room_id FROM invitations WHERE code_hash = ?)", codeHash))
	if err != nil {
		return nil, err
	}
	s.CodeGuard.Record(address, code, invitedRoom != nil)
	if invitedRoom == nil {
		return nil, apierror.UnknownCode()
	}

	var grant auth.Grant
	err = s.Writer.Write(ctx, invitedRoom.OwnerID, func(tx *changefeed.Tx) error {
		if err := consumeInvitation(tx, codeHash); err != nil {
			return err
		}
		grant, err = s.Sessions.CreateVolunteer(tx.DB, tx.Owner, invitedRoom.ID, input.Body.Name)
		return err
	})
	return httpapi.Respond(grant, err)
}

func consumeInvitation(tx *changefeed.Tx, codeHash string) error {
	invitation, err := database.FindOne[Invitation](tx.DB.Where("code_hash = ?", codeHash))
	if err != nil {
		return err
	}
	if invitation == nil {
		return apierror.UnknownCode()
	}
	if tx.Now.After(invitation.ExpiresAt) {
		return apierror.ExpiredCode()
	}
	return tx.DB.Where("code_hash = ?", codeHash).Delete(&Invitation{}).Error
}

// DeleteInvitations deletes the unused invitations to all of the owner's rooms.
func DeleteInvitations(tx *changefeed.Tx) error {
	return tx.DB.Where("room_id IN (SELECT id FROM rooms WHERE owner_id = ?)", tx.Owner.ID).Delete(&Invitation{}).Error
}

func (s *Service) deleteExpiredInvitations(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("expires_at < ?", s.Clock.Now().Add(-expiredRetention)).Delete(&Invitation{}).Error
}
