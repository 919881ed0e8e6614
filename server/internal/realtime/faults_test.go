package realtime_test

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/realtime"
	"versicle/server/internal/socketclient"
	"versicle/server/internal/testdb"
)

func TestRedisOutage_SlidesContinue(t *testing.T) {
	t.Parallel()
	redis := livetest.StartProxy(t, testdb.GetRedisURL())
	room := livetest.StartRoom(t, apptest.WithEnv("REDIS_URL", redis.URL))
	main := room.ConnectDisplay(live.RoleMain)

	redis.Stop()
	rev := room.ShowSlide(room.AddLyrics("Chorus"), 0).Rev

	assert.Equal(t, "Chorus", main.WaitForRev(rev).Slide.Text)
}

func TestPostgreSQLOutage_ScreensHoldAndTheRetriedCommandAppliesOnce(t *testing.T) {
	t.Parallel()
	room, postgres := startProxiedPeer(t, livetest.StartRoom(t))
	item := room.AddLyrics("Verse", "Chorus")
	rev := room.ShowSlide(item, 0).Rev
	operator, main := room.ConnectOperator(room.Owner), room.ConnectDisplay(live.RoleMain)
	command := livetest.NewMove(item, 1)
	command.ID = "retried"

	postgres.Stop()
	operator.RequireCommandError(command, apierror.CodeUnavailable)
	postgres.Resume()
	livetest.WaitUntil(t, "the retry to succeed", func() bool { return operator.SendCommand(command).Error == nil })

	assert.Equal(t, rev+1, main.WaitForText("Chorus").Rev)
}

func TestPostgreSQLOutage_RefusesAHandshakeAsRetryable(t *testing.T) {
	t.Parallel()
	room, postgres := startProxiedPeer(t, livetest.StartRoom(t))
	token := livetest.GetLinkToken(room.CreateLink(live.RoleMain))

	postgres.Stop()

	for _, auth := range []socketclient.Auth{{"displayToken": token}, {"followCode": room.FollowCode}, {"token": room.Owner.Token, "roomId": room.ID}} {
		assert.Equal(t, apierror.CodeUnavailable, livetest.Dial(t, room.Server.URL, auth).WaitForRefusal())
	}
}

func TestAbandonedRowLock_DoesNotBlockTheRoom(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	command := livetest.NewMove(room.AddLyrics("Chorus"), 0)
	main := room.ConnectDisplay(live.RoleMain)

	// This is what PostgreSQL sees of an instance whose host fails during a command.
	abandoned := room.Server.DB.Begin()
	defer abandoned.Rollback()
	require.NoError(t, abandoned.Exec("SELECT FROM live_states FOR UPDATE").Error)

	livetest.WaitUntil(t, "a retry to succeed", func() bool { return room.Operator.SendCommand(command).Error == nil })
	main.WaitForText("Chorus")
}

func TestRestoredBackup_MakesClientsReconnectToTheLowerRev(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	room.ShowSlide(room.AddLyrics("A"), 0)
	follower := room.ConnectFollower()

	require.NoError(t, room.Server.DB.Exec("UPDATE live_states SET rev = 0").Error)

	follower.WaitForClose()
	assert.Zero(t, room.ConnectFollower().WaitForRev(0).Rev)
}

func TestHalfOpenConnection_GoesOffline(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	network := livetest.StartProxy(t, room.Server.URL)
	livetest.Connect(t, network.URL, socketclient.Auth{"displayToken": livetest.GetLinkToken(room.CreateLink(live.RoleMain))})
	room.Operator.WaitForDisplayOnline(true)

	network.DropTraffic()

	room.Operator.WaitForDisplayOnline(false)
}

func TestFloodingSocket_IsDisconnectedAlone(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	flooder, follower := room.ConnectFollower(), room.ConnectFollower()

	for ackID := range 10_000 {
		if flooder.Emit(ackID, realtime.EventFollowerLanguage, nil) != nil {
			break
		}
	}

	flooder.WaitForClose()
	assert.Equal(t, "A", follower.WaitForRev(room.ShowSlide(room.AddLyrics("A"), 0).Rev).Slide.Text)
}

func TestStalledSocket_IsDisconnectedWithoutBlockingTheRoom(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	stalled, err := socketclient.Dial(t.Context(), room.Server.URL, socketclient.Auth{"followCode": room.FollowCode})
	require.NoError(t, err)
	defer stalled.Close()
	room.Operator.WaitForFollowerCount(1)
	// Without pongs, the heartbeat timeout would disconnect it even if the send queue had no limit.
	go func() {
		for ticks := time.Tick(time.Second); stalled.WriteFrame(socketclient.PongFrame) == nil; {
			<-ticks
		}
	}()

	// 64 MB exceeds the kernel's socket buffers.
	emission := realtime.Emission{RoomID: room.ID, Role: live.RoleFollower, Event: "filler", Payload: strings.Repeat("x", 32<<10)}
	for range 2048 {
		room.Server.GetHub().EmitEvent(emission)
	}

	room.Operator.WaitForFollowerCount(0)
}

func TestTransportClosingInsideABroadcast_DoesNotBlockTheRoom(t *testing.T) {
	t.Parallel()
	operators := make(chan realtime.Operator, 2)
	room := livetest.StartRoom(t, withHub(func(hub *realtime.Hub) {
		hub.ObserveOperators(func(operator realtime.Operator) { operators <- operator })
	}))
	closing, remaining := (<-operators).Socket.Conn(), room.ConnectOperator(room.Owner)
	// The library closes on the writer's goroutine like this when a malformed frame arrives during a write.
	require.NoError(t, closing.Once("packetCreate", func(...any) { closing.Close(true) }))

	update := remaining.ApplyCommand(live.Command{Blank: live.BlankBlack})

	assert.True(t, update.Blanked)
	room.Operator.WaitForClose()
}

func TestMalformedCommand_IsRefusedAndChangesNothing(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)

	for _, payload := range []string{
		`null`, `"text"`, `42`, `[]`, `{}`, `{"id":""}`, `{"id":"a","unknown":1}`, `{"id":"a","blank":"purple"}`,
		`{"id":"a","move":"next"}`, `{"id":"a","move":{"itemId":"a"}}`, `{"id":"a","move":{"itemId":"a","slideIndex":-1}}`,
		`{"id":"a","move":{"itemId":"a","slideIndex":0.5}}`, `{"id":"a","move":{"itemId":"a","slideIndex":1e30}}`,
		`{"id":"a","pad":{"volume":2}}`, `{"id":"a","timer":{"action":"start","timerId":"\u0000"}}`,
	} {
		ack := room.Operator.EmitWithAck(realtime.EventLiveCommand, json.RawMessage(payload))
		require.NotNil(t, ack.Error, payload)
		assert.Equal(t, apierror.CodeValidationFailed, ack.Error.Code, payload)
	}

	assert.Zero(t, room.GetLiveState().Rev)
}

func TestMalformedFrame_ClosesOnlyItsConnection(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)

	for _, frame := range []string{`42[`, `49`, `42{}`, `40{}`, `42["live:command","` + strings.Repeat("x", 65<<10) + `"]`} {
		sender := room.ConnectFollower()
		// The server can close the connection before an oversized frame is complete.
		_ = sender.WriteFrame(frame)
		sender.WaitForClose()
	}

	assert.Equal(t, "A", room.ShowSlide(room.AddLyrics("A"), 0).Slide.Text)
}
