package realtime_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/realtime"
	"versicle/server/internal/socketclient"
)

func TestHandshake_RefusesInvalidCredentials(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	otherRoom := apptest.Save(room.Owner, apptest.NewRoom())

	for name, testCase := range map[string]struct {
		auth     socketclient.Auth
		expected string
	}{
		"no credential":            {socketclient.Auth{}, apierror.CodeUnauthorized},
		"display token as session": {socketclient.Auth{"token": livetest.GetLinkToken(room.CreateLink(live.RoleMain)), "roomId": room.ID}, apierror.CodeUnauthorized},
		"session as display token": {socketclient.Auth{"displayToken": room.Owner.Token}, apierror.CodeUnauthorized},
		"another owner's room":     {socketclient.Auth{"token": room.Server.CreateGuest().Token, "roomId": room.ID}, apierror.CodeNotFound},
		"another room's volunteer": {socketclient.Auth{"token": room.Owner.CreateVolunteer(room.ID).Token, "roomId": otherRoom.ID}, apierror.CodeNotFound},
		"missing room id":          {socketclient.Auth{"token": room.Owner.Token}, apierror.CodeNotFound},
		"unknown follow code":      {socketclient.Auth{"followCode": "000000"}, apierror.CodeUnknown},
		"self-assigned role":       {socketclient.Auth{"followCode": room.FollowCode, "role": "stage"}, apierror.CodeValidationFailed},
		"numeric token":            {socketclient.Auth{"token": 1}, apierror.CodeValidationFailed},
	} {
		assert.Equal(t, testCase.expected, livetest.Dial(t, room.Server.URL, testCase.auth).WaitForRefusal(), name)
	}
}

func TestCommand_IsForbiddenForDisplaysAndFollowers(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	unpaired := room.DialDisplay(room.StartPairing().DisplayToken)
	unpaired.WaitForAdmission()

	for _, sender := range []*livetest.Socket{room.ConnectDisplay(live.RoleMain), room.ConnectFollower(), unpaired} {
		sender.RequireCommandError(live.Command{Blank: live.BlankBlack}, apierror.CodeForbidden)
		sender.RequireCommandError(live.Command{StageMessage: new("")}, apierror.CodeForbidden)
	}
}

func TestStage_ClearsTheMessage(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	room.Operator.ApplyCommand(live.Command{StageMessage: new("Repeat chorus")})

	assert.Nil(t, room.ConnectDisplay(live.RoleStage).ApplyCommand(live.Command{StageMessage: new("")}).StageMessage)
}

func TestStage_CanChangeNothingElse(t *testing.T) {
	t.Parallel()
	stage := livetest.StartRoom(t).ConnectDisplay(live.RoleStage)

	stage.RequireCommandError(live.Command{StageMessage: new("Hello")}, apierror.CodeForbidden)
	stage.RequireCommandError(live.Command{StageMessage: new(""), Blank: live.BlankBlack}, apierror.CodeForbidden)
}

func TestFrames_CarryStageMessagesAndNotesOnlyToTheStage(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	hymn := apptest.NewSong("Hymn", "A", "B")
	hymn.Sections[0].Notes, hymn.Sections[1].Notes = "PRIVATE note", "PRIVATE next note"
	item := room.AddSong(hymn)
	connectPublicRoles := func() []*livetest.Socket {
		return []*livetest.Socket{room.ConnectDisplay(live.RoleMain), room.ConnectDisplay(live.RoleStream), room.ConnectFollower()}
	}
	stage, earlySockets := room.ConnectDisplay(live.RoleStage), connectPublicRoles()

	room.Operator.ApplyCommand(live.Command{StageMessage: new("PRIVATE message")})
	rev := room.ShowSlide(item, 0).Rev

	assert.Equal(t, new("PRIVATE message"), livetest.WaitForEvent[realtime.StageMessage](stage, realtime.EventStageMessage, nil).Text)
	assert.Equal(t, "PRIVATE note", stage.WaitForRev(rev).Slide.Notes)
	for _, public := range append(earlySockets, connectPublicRoles()...) {
		public.WaitForRev(rev)
		assert.NotRegexp(t, "PRIVATE|stage:message|display:presence", strings.Join(public.ListFrames(), "\n"))
	}
}

func TestRecordsChanged_ReachesOperatorsButNotDisplays(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	main := room.ConnectDisplay(live.RoleMain)

	main.WaitForRev(room.ShowSlide(room.AddLyrics("A"), 0).Rev)

	assert.Contains(t, strings.Join(room.Operator.ListFrames(), ""), realtime.EventRecordsChanged)
	assert.NotContains(t, strings.Join(main.ListFrames(), ""), realtime.EventRecordsChanged)
}

func TestCommand_UpdatesTheRoomsLastUsedAt(t *testing.T) {
	t.Parallel()
	room, clock := livetest.StartRoomWithFakeClock(t)
	clock.Advance(24 * time.Hour)

	room.Operator.ApplyCommand(live.Command{Blank: live.BlankBlack})

	livetest.WaitUntil(t, "lastUsedAt to be the current time", func() bool {
		return apptest.Decode[struct{ LastUsedAt time.Time }](room.Owner.Get("/rooms/" + room.ID)).LastUsedAt.Equal(clock.Now())
	})
}
