package display_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/display"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/realtime"
)

func redeemCode(room *livetest.Room, code string) apptest.Response {
	return room.Server.NewClient("").Post("/display-codes/redeem", map[string]string{"code": code})
}

func TestRedeemCode_GivesATokenBesideThatOfTheURL(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	link := room.CreateLink(live.RoleStage)

	credential := apptest.Decode[display.Credential](redeemCode(room, link.Code))

	assert.Equal(t, live.RoleStage, room.DialDisplay(credential.DisplayToken).WaitForRev(0).Role)
	assert.Equal(t, live.RoleStage, room.ConnectLink(link).WaitForRev(0).Role)
}

func TestRedeemCode_WorksOnce(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	link := room.CreateLink(live.RoleMain)
	redeemCode(room, link.Code).RequireStatus(http.StatusOK)

	redeemCode(room, link.Code).RequireError(http.StatusGone, apierror.CodeExpired)
}

func TestRedeemCode_RejectsTheCodeThatATVShows(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)

	redeemCode(room, room.StartPairing().Code).RequireError(http.StatusNotFound, apierror.CodeUnknown)
}

func TestReplaceLink_RevokesBothOldTokens(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	link := room.CreateLink(live.RoleMain)
	credential := apptest.Decode[display.Credential](redeemCode(room, link.Code))
	connected := room.ConnectLink(link)

	replacement := apptest.Decode[display.Link](room.Owner.Post("/displays/"+link.Display.ID+"/link", nil))

	assert.Equal(t, realtime.ReasonUnpaired, connected.WaitForSessionEnd())
	assert.Equal(t, apierror.CodeUnauthorized, room.DialDisplay(credential.DisplayToken).WaitForRefusal())
	assert.Equal(t, live.RoleMain, room.ConnectLink(replacement).WaitForRev(0).Role)
}

func TestCreateLink_RefusesMoreThanTheMaximum(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	for range display.MaxDisplayCount {
		room.CreateLink(live.RoleMain)
	}

	response := room.Owner.Post("/rooms/"+room.ID+"/displays", display.LinkRequest{Role: live.RoleMain, Name: "Foyer"})

	response.RequireError(http.StatusRequestEntityTooLarge, apierror.CodeLimitExceeded)
}
