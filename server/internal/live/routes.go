package live

import (
	"context"
	"net/http"

	"versicle/server/internal/httpapi"
	"versicle/server/internal/room"
)

// Register adds the operation that reads a room's live state.
func Register(api *httpapi.API, engine *Engine, presenter *Presenter) {
	httpapi.Register(api, httpapi.Operation{
		ID: "getLiveState", Method: http.MethodGet, Path: "/rooms/{id}/live", Access: httpapi.AccessVolunteer,
		Summary: "Get a room's live state, as operators receive it",
	}, func(ctx context.Context, input *httpapi.IDParam) (*httpapi.Response[*Update], error) {
		if _, err := room.GetVisible(ctx, engine.db, input.ID); err != nil {
			return nil, err
		}
		snapshot, err := engine.LoadSnapshot(ctx, input.ID)
		if err != nil {
			return nil, err
		}
		return httpapi.Respond(presenter.BuildUpdate(snapshot, RoleOperator, ""), nil)
	})
}
