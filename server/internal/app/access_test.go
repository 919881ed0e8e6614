package app_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/app"
	"versicle/server/internal/apptest"
)

// These lists restate the access policy. An operation in neither list must be for the owner alone.
var (
	publicOperations = []string{
		"acceptInvitation", "checkLiveness", "checkReadiness", "confirmPasswordReset", "createGuest", "createPairingCode",
		"getServerInfo", "listFollowerLanguages", "logIn", "redeemDisplayCode", "requestPasswordReset",
	}
	volunteerOperations = []string{
		"listChanges", "logOut", "getLiveState", "listDisplays", "putRehearsal", "logOfflineUse",
		"listRooms", "getRoom", "listPlaylists", "getPlaylist", "listStyles", "getStyle",
		"listSongs", "getSong", "putSong", "listTextSlides", "getTextSlide", "putTextSlide",
		"listTimers", "getTimer", "putTimer", "listMediaSlides", "getMediaSlide", "putMediaSlide",
		"listSetlistItems", "getSetlistItem", "putSetlistItem", "deleteSetlistItem",
		"uploadMedia", "downloadMedia", "getMediaLink", "importPdf", "getTranslationEngine", "draftTranslation",
		"getCaptionEngine",
	}
	// exclusiveCallers holds the only caller of each operation that verifies its own bearer token.
	exclusiveCallers = map[string]string{"unpairOwnDisplay": pairedDisplay, "logFinalUses": revokedVolunteer}
	roomResources    = []string{"rooms", "setlist-items", "styles", "displays"}
)

const (
	anonymous           = "no token"
	revokedSession      = "revoked session"
	revokedVolunteer    = "revoked volunteer"
	nonOwner            = "non-owner"
	otherRoomsVolunteer = "another room's volunteer"
	pairedDisplay       = "display"
	volunteer           = "volunteer"
)

// callers ends with those who may change the fixture.
var callers = []string{anonymous, revokedSession, revokedVolunteer, nonOwner, otherRoomsVolunteer, pairedDisplay, volunteer}

// statusAdmitted stands for any response that is not a refusal of access.
const statusAdmitted = 0

func getExpectedStatus(operationID, caller string, request accessRequest) int {
	exclusiveCaller, isExclusive := exclusiveCallers[operationID]
	switch {
	case slices.Contains(publicOperations, operationID), caller == exclusiveCaller:
		return statusAdmitted
	case isExclusive, caller == anonymous, caller == revokedSession, caller == revokedVolunteer, caller == pairedDisplay:
		return http.StatusUnauthorized
	case caller != nonOwner && !slices.Contains(volunteerOperations, operationID):
		return http.StatusForbidden
	case caller == nonOwner && request.hasTarget,
		caller == otherRoomsVolunteer && request.hasTarget && slices.Contains(roomResources, request.resource):
		return http.StatusNotFound
	default:
		return statusAdmitted
	}
}

func listOperations(t *testing.T) []*huma.Operation {
	document, err := app.BuildOpenAPI()
	require.NoError(t, err)
	var operations []*huma.Operation
	for _, item := range document.Paths {
		operations = append(operations, item.Get, item.Put, item.Post, item.Patch, item.Delete)
	}
	require.NotEmpty(t, operations)
	return slices.DeleteFunc(operations, func(operation *huma.Operation) bool { return operation == nil })
}

func TestOperations_AdmitOnlyTheirCallersAndLeakNothing(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, apptest.WithEnv("GUEST_LIMIT_PER_HOUR", "1000"))
	for _, operation := range listOperations(t) {
		fixture := newAccessFixture(t, server)
		request := fixture.buildRequest(t, operation)
		for _, caller := range callers {
			response := fixture.clients[caller].Send(operation.Method, request.path, request.body)

			t.Run(operation.OperationID+"/"+caller, func(t *testing.T) {
				if expected := getExpectedStatus(operation.OperationID, caller, request); expected == statusAdmitted {
					refusals := []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusNotFound, http.StatusInternalServerError}
					assert.NotContains(t, refusals, response.Status, "%s", response.Body)
				} else {
					assert.Equal(t, expected, response.Status, "%s", response.Body)
				}
				for _, hiddenText := range fixture.listHiddenTexts(t, caller, request) {
					assert.NotContains(t, string(response.Body), hiddenText)
				}
			})
		}
	}
}
