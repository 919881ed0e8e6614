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

func startRoomWithDisplay(t *testing.T, role string) (*livetest.Room, display.Link, *livetest.Socket) {
	room := livetest.StartRoom(t)
	link := room.CreateLink(role)
	return room, link, room.ConnectLink(link)
}

func patchDisplay(client *apptest.Client, link display.Link, patch display.Patch) apptest.Response {
	return client.Send(http.MethodPatch, "/displays/"+link.Display.ID, patch)
}

func TestUpdateDisplay_ChangesTheRoleOfAConnectedDisplay(t *testing.T) {
	t.Parallel()
	room, link, screen := startRoomWithDisplay(t, live.RoleStage)
	room.Operator.ApplyCommand(live.Command{StageMessage: new("Repeat chorus")})

	patchDisplay(room.Owner, link, display.Patch{Role: live.RoleStream}).RequireStatus(http.StatusOK)

	assert.Nil(t, screen.WaitForUpdate(func(update live.Update) bool { return update.Role == live.RoleStream }).StageMessage)
}

func TestUpdateDisplay_SendsTheNewNameToOperators(t *testing.T) {
	t.Parallel()
	room, link, _ := startRoomWithDisplay(t, live.RoleMain)

	patchDisplay(room.Owner, link, display.Patch{Name: new(" Foyer ")}).RequireStatus(http.StatusOK)

	room.Operator.WaitForDisplay(func(listed display.Display) bool { return listed.Name == "Foyer" })
}

func TestUpdateDisplay_RejectsABlankName(t *testing.T) {
	t.Parallel()
	room, link, _ := startRoomWithDisplay(t, live.RoleMain)

	response := patchDisplay(room.Owner, link, display.Patch{Name: new("  ")})

	assert.Equal(t, "name", response.RequireError(http.StatusUnprocessableEntity, apierror.CodeValidationFailed).Field)
}

func TestUpdateDisplay_AcceptsAnEmptyPatch(t *testing.T) {
	t.Parallel()
	room, link, _ := startRoomWithDisplay(t, live.RoleMain)

	assert.Equal(t, "Projector", apptest.Decode[display.Display](patchDisplay(room.Owner, link, display.Patch{})).Name)
}

func TestUpdateDisplay_HidesAnotherOwnersDisplay(t *testing.T) {
	t.Parallel()
	room, link, _ := startRoomWithDisplay(t, live.RoleMain)

	patchDisplay(room.Server.CreateGuest(), link, display.Patch{Role: live.RoleStage}).RequireError(http.StatusNotFound, apierror.CodeNotFound)
}

func TestUnpairDisplay_EndsItsSession(t *testing.T) {
	t.Parallel()
	room, link, screen := startRoomWithDisplay(t, live.RoleMain)

	room.Owner.Delete("/displays/" + link.Display.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, realtime.ReasonUnpaired, screen.WaitForSessionEnd())
	screen.WaitForClose()
}

func TestUnpairOwnDisplay_RevokesTheToken(t *testing.T) {
	t.Parallel()
	room, link, _ := startRoomWithDisplay(t, live.RoleMain)
	token := livetest.GetLinkToken(link)

	room.Server.NewClient(token).Delete("/displays/self").RequireStatus(http.StatusNoContent)

	assert.Equal(t, apierror.CodeUnauthorized, room.DialDisplay(token).WaitForRefusal())
}

func TestPresence_ShowsWhenAnOfflineDisplayWasLastSeen(t *testing.T) {
	t.Parallel()
	room, _, screen := startRoomWithDisplay(t, live.RoleMain)
	room.Operator.WaitForDisplayOnline(true)

	screen.Close()

	assert.NotNil(t, room.Operator.WaitForDisplayOnline(false).LastSeen)
}

func TestPresence_ReportsBlockedSound(t *testing.T) {
	t.Parallel()
	room, _, screen := startRoomWithDisplay(t, live.RoleMain)

	screen.EmitWithAck(realtime.EventDisplayStatus, display.Status{SoundBlocked: true})

	room.Operator.WaitForDisplay(func(listed display.Display) bool { return listed.SoundBlocked })
}

func TestSound_DefaultsToTheOnlineMainDisplay(t *testing.T) {
	t.Parallel()
	room, _, _ := startRoomWithDisplay(t, live.RoleStage)
	room.CreateLink(live.RoleMain)
	link := room.CreateLink(live.RoleMain)

	room.ConnectLink(link).WaitForUpdate(func(update live.Update) bool { return update.PlaysSound })
	room.Operator.WaitForUpdate(func(update live.Update) bool { return update.SoundDisplayID == link.Display.ID })
}

func TestSound_ComesOnlyFromTheChosenDisplay(t *testing.T) {
	t.Parallel()
	room, _, first := startRoomWithDisplay(t, live.RoleMain)
	link := room.CreateLink(live.RoleMain)
	chosen := room.ConnectLink(link)

	rev := room.Operator.ApplyCommand(live.Command{SoundDisplayID: &link.Display.ID}).Rev

	assert.True(t, chosen.WaitForRev(rev).PlaysSound)
	assert.False(t, first.WaitForRev(rev).PlaysSound)
}
