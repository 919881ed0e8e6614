package room

import (
	"context"
	"net/http"
	"time"

	"versicle/server/internal/changefeed"
	"versicle/server/internal/collection"
	"versicle/server/internal/httpapi"
)

// RehearsalDuration is how long rehearsal mode stays on unless it is switched off.
const RehearsalDuration = 3 * time.Hour

// Rehearsal switches rehearsal mode. The device supplies the end time, so a request that was queued
// offline cannot start a rehearsal on a later day.
type Rehearsal struct {
	Until *time.Time `json:"until" doc:"Null switches rehearsal mode off. A time over three hours ahead is reduced to that."`
}

type rehearsalInput struct {
	collection.WriteInput
	Body Rehearsal
}

func registerRehearsal(dependencies collection.Dependencies) {
	httpapi.Register(dependencies.API, httpapi.Operation{
		ID: "putRehearsal", Method: http.MethodPut, Path: "/rooms/{id}/rehearsal",
		Summary: "Switch rehearsal mode, which keeps songs out of the usage log", Access: httpapi.AccessVolunteer,
	}, func(ctx context.Context, input *rehearsalInput) (*httpapi.Response[*Room], error) {
		return httpapi.Respond(changefeed.WriteOnce(ctx, dependencies.Writer, input.WriteParams, func(tx *changefeed.Tx) (*Room, error) {
			return putRehearsal(ctx, tx, input.ID, input.Body.Until)
		}))
	})
}

func putRehearsal(ctx context.Context, tx *changefeed.Tx, roomID string, until *time.Time) (*Room, error) {
	if err := tx.RequireNotDeleted(changefeed.Rooms, roomID); err != nil {
		return nil, err
	}
	room, err := GetVisible(ctx, tx.DB, roomID)
	if err != nil {
		return nil, err
	}
	if maxUntil := tx.Now.Add(RehearsalDuration); until != nil && until.After(maxUntil) {
		until = &maxUntil
	}
	room.RehearsalUntil = until
	return room, tx.Save(room)
}
