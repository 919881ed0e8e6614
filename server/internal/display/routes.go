package display

import (
	"context"
	"net/http"

	"versicle/server/internal/httpapi"
	"versicle/server/internal/ratelimit"
	"versicle/server/internal/room"
)

// MaxPairingCodes limits the codes that one IP address gets per CodeLifetime.
const MaxPairingCodes = 120

// List is a room's displays.
type List struct {
	Displays []Display `json:"displays"`
}

// SchemaName is the type's name in the OpenAPI file.
func (List) SchemaName() string { return "DisplayList" }

type pairingCodeRequest struct {
	Kind string `json:"kind" enum:"tv,browser"`
}

type displayCodeRequest struct {
	Code string `json:"code" maxLength:"64"`
}

type idRequest[T any] struct {
	httpapi.IDParam
	Body T
}

// Register adds the display operations.
func (s *Service) Register(api *httpapi.API) {
	// Fiber matches routes in order, and /displays/self must precede /displays/{id}.
	s.registerDisplayOperations(api)
	s.registerOperatorOperations(api)
}

func (s *Service) registerOperatorOperations(api *httpapi.API) {
	httpapi.Register(api, httpapi.Operation{
		ID: "listDisplays", Method: http.MethodGet, Path: "/rooms/{id}/displays", Access: httpapi.AccessVolunteer,
		Summary: "List a room's displays",
	}, func(ctx context.Context, input *httpapi.IDParam) (*httpapi.Response[*List], error) {
		return httpapi.Respond(s.listDisplays(ctx, input.ID))
	})

	httpapi.Register(api, httpapi.Operation{
		ID: "createDisplayLink", Method: http.MethodPost, Path: "/rooms/{id}/displays",
		Summary: "Add a browser display and return its link",
	}, func(ctx context.Context, input *idRequest[LinkRequest]) (*httpapi.Response[*Link], error) {
		return httpapi.Respond(s.createLink(ctx, input.ID, input.Body))
	})

	httpapi.Register(api, httpapi.Operation{
		ID: "claimDisplay", Method: http.MethodPost, Path: "/rooms/{id}/displays/claim",
		Summary: "Pair the display that shows a code, with the main role",
	}, func(ctx context.Context, input *idRequest[Claim]) (*httpapi.Response[*Display], error) {
		return httpapi.Respond(s.claimDisplay(ctx, input.ID, input.Body))
	})

	httpapi.Register(api, httpapi.Operation{
		ID: "replaceDisplayLink", Method: http.MethodPost, Path: "/displays/{id}/link",
		Summary: "Revoke a display's link and return a new one",
	}, func(ctx context.Context, input *httpapi.IDParam) (*httpapi.Response[*Link], error) {
		return httpapi.Respond(s.replaceLink(ctx, input.ID))
	})

	httpapi.Register(api, httpapi.Operation{
		ID: "updateDisplay", Method: http.MethodPatch, Path: "/displays/{id}", Summary: "Rename a display or change its role",
	}, func(ctx context.Context, input *idRequest[Patch]) (*httpapi.Response[*Display], error) {
		return httpapi.Respond(s.updateDisplay(ctx, input.ID, input.Body))
	})

	httpapi.Register(api, httpapi.Operation{
		ID: "unpairDisplay", Method: http.MethodDelete, Path: "/displays/{id}", Summary: "Unpair a display",
	}, func(ctx context.Context, input *httpapi.IDParam) (*httpapi.Empty, error) {
		return nil, s.unpairDisplay(ctx, input.ID)
	})
}

func (s *Service) registerDisplayOperations(api *httpapi.API) {
	limiter := ratelimit.New(s.Clock, MaxPairingCodes, CodeLifetime)
	httpapi.Register(api, httpapi.Operation{
		ID: "createPairingCode", Method: http.MethodPost, Path: "/pairing-codes", Access: httpapi.AccessPublic,
		Summary: "Issue a code and a token for an unpaired display",
	}, func(ctx context.Context, input *httpapi.Request[pairingCodeRequest]) (*httpapi.Response[*Pairing], error) {
		if err := limiter.Consume(httpapi.GetClientIP(ctx)); err != nil {
			return nil, err
		}
		return httpapi.Respond(s.startPairing(ctx, input.Body.Kind))
	})

	httpapi.Register(api, httpapi.Operation{
		ID: "redeemDisplayCode", Method: http.MethodPost, Path: "/display-codes/redeem", Access: httpapi.AccessPublic,
		Summary: "Exchange the code of a browser link for a display token",
	}, func(ctx context.Context, input *httpapi.Request[displayCodeRequest]) (*httpapi.Response[*Credential], error) {
		return httpapi.Respond(s.redeemCode(ctx, input.Body.Code))
	})

	httpapi.Register(api, httpapi.Operation{
		ID: "unpairOwnDisplay", Method: http.MethodDelete, Path: "/displays/self", Access: httpapi.AccessPublic,
		Summary: "Unpair the display whose token is the bearer token",
	}, func(ctx context.Context, _ *httpapi.Empty) (*httpapi.Empty, error) {
		return nil, s.unpairCaller(ctx)
	})
}

func (s *Service) listDisplays(ctx context.Context, roomID string) (*List, error) {
	if _, err := room.GetVisible(ctx, s.DB, roomID); err != nil {
		return nil, err
	}
	presence, err := LoadPresence(s.DB.WithContext(ctx), roomID)
	if err != nil {
		return nil, err
	}
	return &List{Displays: presence.Displays}, nil
}
