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
)

// Volunteer is a session that is limited to one room.
type Volunteer struct {
	ID         string    `json:"id"`
	Name       string    `json:"name" gorm:"column:volunteer_name"`
	CreatedAt  time.Time `json:"createdAt"`
	LastSeenAt time.Time `json:"lastSeenAt"`
}

// VolunteerList holds a room's volunteers in the order in which they joined.
type VolunteerList struct {
	Volunteers []Volunteer `json:"volunteers"`
}

func (s *Service) listVolunteers(ctx context.Context, input *httpapi.IDParam) (*httpapi.Response[VolunteerList], error) {
	if _, err := room.GetVisible(ctx, s.DB, input.ID); err != nil {
		return nil, err
	}
	var list VolunteerList
	err := s.DB.WithContext(ctx).Model(&auth.Session{}).
		Where("user_id = ? AND volunteer_room_id = ?", auth.GetPrincipal(ctx).OwnerID, input.ID).
		Order("created_at").Find(&list.Volunteers).Error
	return httpapi.Respond(list, err)
}

func (s *Service) revokeVolunteer(ctx context.Context, input *httpapi.IDParam) (*httpapi.Empty, error) {
	return nil, s.Writer.Write(ctx, auth.GetPrincipal(ctx).OwnerID, func(tx *changefeed.Tx) error {
		session, err := database.FindOne[auth.Session](
			tx.DB.Where("id = ? AND user_id = ? AND volunteer_room_id IS NOT NULL", input.ID, tx.Owner.ID))
		if err != nil {
			return err
		}
		if session == nil {
			return apierror.NotFound("volunteer", input.ID)
		}
		return tx.RevokeSessions("id = ?", session.ID)
	})
}

func revokeVolunteersOfDeletedRooms(_ context.Context, tx *changefeed.Tx) error {
	if roomIDs := tx.ListDeletedIDs(changefeed.Rooms); len(roomIDs) > 0 {
		return tx.RevokeSessions("volunteer_room_id IN ?", roomIDs)
	}
	return nil
}
