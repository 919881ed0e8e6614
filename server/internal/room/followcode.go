package room

import (
	"context"
	"net/http"

	"versicle/server/internal/changefeed"
	"versicle/server/internal/collection"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/secret"
)

const followCodeLength = 6

func registerFollowCode(dependencies collection.Dependencies) {
	httpapi.Register(dependencies.API, httpapi.Operation{
		ID: "regenerateFollowCode", Method: http.MethodPost, Path: "/rooms/{id}/follow-code",
		Summary: "Replace a room's follow code, which disconnects its followers",
	}, func(ctx context.Context, input *collection.WriteInput) (*httpapi.Response[*Room], error) {
		return httpapi.Respond(changefeed.WriteOnce(ctx, dependencies.Writer, input.WriteParams, func(tx *changefeed.Tx) (*Room, error) {
			room, err := GetVisible(ctx, tx.DB, input.ID)
			if err != nil {
				return nil, err
			}
			return room, saveWithNewFollowCode(tx, room)
		}))
	})
}

func saveWithNewFollowCode(tx *changefeed.Tx, room *Room) error {
	for {
		room.FollowCode = secret.NewCode(followCodeLength)
		var collisionCount int64
		if err := tx.DB.Model(&Room{}).Where("follow_code = ?", room.FollowCode).Count(&collisionCount).Error; err != nil {
			return err
		}
		if collisionCount == 0 {
			return tx.Save(room)
		}
	}
}
