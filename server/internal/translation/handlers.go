package translation

import (
	"context"
	"net/http"
	"strings"
	"time"

	"golang.org/x/sync/singleflight"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/ratelimit"
)

const (
	draftsPerOwnerPerHour = 120
	maxDraftBytes         = 100_000
	// draftTimeout is below the apps' 15 s request timeout, so a slow engine gives a partial draft.
	draftTimeout = 12 * time.Second
)

// EngineStatus describes the machine translation engine.
type EngineStatus struct {
	IsConfigured bool   `json:"isConfigured"`
	Pairs        []Pair `json:"pairs"`
}

// SchemaName is the type's name in the OpenAPI file.
func (EngineStatus) SchemaName() string { return "TranslationEngineStatus" }

// DraftRequest asks for the machine's translation of lines, for a church to correct.
type DraftRequest struct {
	Pair  Pair     `json:"pair"`
	Lines []string `json:"lines" minItems:"1" maxItems:"200"`
}

// SchemaName is the type's name in the OpenAPI file.
func (DraftRequest) SchemaName() string { return "TranslationDraftRequest" }

// Draft is the response to a DraftRequest.
type Draft struct {
	Lines []string `json:"lines" doc:"One per requested line. A line that could not be translated is empty."`
}

// SchemaName is the type's name in the OpenAPI file.
func (Draft) SchemaName() string { return "TranslationDraft" }

type handlers struct {
	service         *Service
	codeGuard       *ratelimit.CodeGuard
	draftLimiter    *ratelimit.Limiter
	languageLookups singleflight.Group
}

// Register adds the translation operations.
func Register(api *httpapi.API, service *Service, codeGuard *ratelimit.CodeGuard) {
	h := &handlers{
		service: service, codeGuard: codeGuard, draftLimiter: ratelimit.New(service.Clock, draftsPerOwnerPerHour, time.Hour),
	}
	httpapi.Register(api, httpapi.Operation{
		ID: "getTranslationEngine", Method: http.MethodGet, Path: "/translation/engine",
		Summary: "Get the engine's language pairs", Access: httpapi.AccessVolunteer,
	}, h.getEngineStatus)
	httpapi.Register(api, httpapi.Operation{
		ID: "draftTranslation", Method: http.MethodPost, Path: "/translation/drafts",
		Summary: "Translate lines by machine", Access: httpapi.AccessVolunteer,
	}, h.createDraft)
	httpapi.Register(api, httpapi.Operation{
		ID: "listFollowerLanguages", Method: http.MethodGet, Path: "/translation/languages",
		Summary: "List the languages in which a room's setlist can be read", Access: httpapi.AccessPublic,
	}, h.listLanguages)
}

func (h *handlers) getEngineStatus(context.Context, *httpapi.Empty) (*httpapi.Response[EngineStatus], error) {
	pairs := append([]Pair{}, h.service.listPairs()...)
	return httpapi.Respond(EngineStatus{IsConfigured: h.service.Translator != nil, Pairs: pairs}, nil)
}

func (h *handlers) createDraft(ctx context.Context, request *httpapi.Request[DraftRequest]) (*httpapi.Response[Draft], error) {
	if h.service.Translator == nil {
		return nil, apierror.New(http.StatusNotImplemented, apierror.CodeNotConfigured, "TRANSLATION_ENGINE is not set")
	}
	if byteCount := len(strings.Join(request.Body.Lines, "")); byteCount > maxDraftBytes {
		return nil, apierror.LimitExceeded("lines have %d bytes: the limit is %d", byteCount, maxDraftBytes)
	}
	ownerID := auth.GetPrincipal(ctx).OwnerID
	if err := h.draftLimiter.Consume(ownerID); err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(ctx, draftTimeout)
	defer cancel()
	pair := newPair(request.Body.Pair.Source, request.Body.Pair.Target)
	texts, err := h.service.translateLines(ctx, ownerID, pair, request.Body.Lines)
	if err != nil {
		h.service.Logger.Warn("draft translation failed", "error", err)
	}
	if strings.Join(texts, "") == "" {
		return nil, apierror.Unavailable("translation engine")
	}
	return httpapi.Respond(Draft{Lines: texts}, nil)
}
