// Package livetest connects operators, displays and followers to a test server.
package livetest

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/display"
	"versicle/server/internal/live"
	"versicle/server/internal/realtime"
	"versicle/server/internal/socketclient"
)

const (
	waitTimeout      = 30 * time.Second
	waitPollInterval = 2 * time.Millisecond
)

// WaitUntil polls condition, and fails the test if it stays false.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for ticks := time.Tick(waitPollInterval); !condition(); <-ticks {
		if time.Now().After(deadline) {
			require.FailNow(t, "timed out waiting for "+description)
		}
	}
}

// Socket is a connection that records every frame that it receives.
type Socket struct {
	*socketclient.Client
	t         testing.TB
	lastAckID int
	// cursors holds, per frame prefix, the index of the frame that last satisfied a wait.
	cursors map[string]int

	mutex    sync.Mutex
	frames   []string
	isClosed bool
}

// Dial starts a handshake and does not wait for its result.
func Dial(t testing.TB, serverURL string, auth socketclient.Auth) *Socket {
	t.Helper()
	client, err := socketclient.Dial(t.Context(), serverURL, auth)
	require.NoError(t, err)
	t.Cleanup(client.Close)
	s := &Socket{Client: client, t: t, cursors: map[string]int{}}
	go s.recordFrames()
	return s
}

// Connect returns a socket that has received its first live:update.
func Connect(t testing.TB, serverURL string, auth socketclient.Auth) *Socket {
	t.Helper()
	s := Dial(t, serverURL, auth)
	s.WaitForRev(0)
	return s
}

func (s *Socket) recordFrames() {
	for isOpen := true; isOpen; {
		frame, err := s.ReadFrame()
		isOpen = err == nil
		s.mutex.Lock()
		s.frames, s.isClosed = append(s.frames, string(frame)), !isOpen
		s.mutex.Unlock()
	}
}

// ListFrames returns the raw frames received so far.
func (s *Socket) ListFrames() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clip(s.frames)
}

// WaitForClose waits until the server has closed the transport.
func (s *Socket) WaitForClose() {
	s.t.Helper()
	WaitUntil(s.t, "the transport to close", func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		return s.isClosed
	})
}

// waitForFrame returns the JSON value after prefix in the first matching frame, starting at the
// frame that the previous wait for that prefix returned.
func waitForFrame[T any](s *Socket, prefix string, matches func(T) bool) (result T) {
	s.t.Helper()
	WaitUntil(s.t, "a matching frame with the prefix "+prefix, func() bool {
		for frames := s.ListFrames(); s.cursors[prefix] < len(frames); s.cursors[prefix]++ {
			if encoded, ok := strings.CutPrefix(frames[s.cursors[prefix]], prefix); ok {
				var value T
				require.NoError(s.t, json.NewDecoder(strings.NewReader(encoded)).Decode(&value))
				if matches == nil || matches(value) {
					result = value
					return true
				}
			}
		}
		return false
	})
	return result
}

// WaitForEvent returns the payload of the first event that satisfies matches, which may be nil.
func WaitForEvent[T any](s *Socket, event string, matches func(T) bool) T {
	s.t.Helper()
	return waitForFrame(s, socketclient.FormatEventPrefix(event), matches)
}

// WaitForAdmission waits until the handshake is accepted.
func (s *Socket) WaitForAdmission() {
	s.t.Helper()
	waitForFrame[any](s, socketclient.ConnectPrefix, nil)
}

// WaitForRefusal returns the error code with which the handshake was refused.
func (s *Socket) WaitForRefusal() string {
	s.t.Helper()
	return waitForFrame[struct{ Data apierror.Error }](s, socketclient.ConnectErrorPrefix, nil).Data.Code
}

// WaitForUpdate returns the first live:update that satisfies matches.
func (s *Socket) WaitForUpdate(matches func(live.Update) bool) live.Update {
	s.t.Helper()
	return WaitForEvent(s, realtime.EventLiveUpdate, matches)
}

// WaitForRev returns the first live:update with at least rev.
func (s *Socket) WaitForRev(rev int64) live.Update {
	s.t.Helper()
	return s.WaitForUpdate(func(update live.Update) bool { return update.Rev >= rev })
}

// WaitForText returns the first live:update whose slide has text.
func (s *Socket) WaitForText(text string) live.Update {
	s.t.Helper()
	return s.WaitForUpdate(func(update live.Update) bool { return update.Slide != nil && update.Slide.Text == text })
}

// WaitForPresence returns the first display:presence that satisfies matches.
func (s *Socket) WaitForPresence(matches func(*display.Presence) bool) *display.Presence {
	s.t.Helper()
	return WaitForEvent(s, realtime.EventDisplayPresence, matches)
}

// WaitForDisplay waits until the room's oldest display satisfies matches in a display:presence.
func (s *Socket) WaitForDisplay(matches func(display.Display) bool) display.Display {
	s.t.Helper()
	return s.WaitForPresence(func(presence *display.Presence) bool {
		return len(presence.Displays) > 0 && matches(presence.Displays[0])
	}).Displays[0]
}

// WaitForDisplayOnline waits until the room's oldest display has the expected online state.
func (s *Socket) WaitForDisplayOnline(expected bool) display.Display {
	s.t.Helper()
	return s.WaitForDisplay(func(listed display.Display) bool { return listed.Online == expected })
}

// WaitForFollowerCount waits for a display:presence with the expected followerCount.
func (s *Socket) WaitForFollowerCount(expected int) *display.Presence {
	s.t.Helper()
	return s.WaitForPresence(func(presence *display.Presence) bool { return presence.FollowerCount == expected })
}

// WaitForSessionEnd returns the reason of the session:end event.
func (s *Socket) WaitForSessionEnd() string {
	s.t.Helper()
	return WaitForEvent[realtime.SessionEnd](s, realtime.EventSessionEnd, nil).Reason
}

// EmitWithAck sends an event and returns its acknowledgement.
func (s *Socket) EmitWithAck(event string, payload any) realtime.CommandAck {
	s.t.Helper()
	s.lastAckID++
	require.NoError(s.t, s.Emit(s.lastAckID, event, payload))
	return waitForFrame[realtime.CommandAck](s, fmt.Sprintf("%s%d[", socketclient.AckPrefix, s.lastAckID), nil)
}

// SendCommand sends command, with a new id unless it has one, and returns its acknowledgement.
func (s *Socket) SendCommand(command live.Command) realtime.CommandAck {
	s.t.Helper()
	if command.ID == "" {
		command.ID = uuid.NewString()
	}
	return s.EmitWithAck(realtime.EventLiveCommand, command)
}

// ApplyCommand requires command to succeed and returns the sender's resulting live:update.
func (s *Socket) ApplyCommand(command live.Command) live.Update {
	s.t.Helper()
	ack := s.SendCommand(command)
	require.Nil(s.t, ack.Error)
	return s.WaitForRev(ack.Rev)
}

// RequireCommandError requires command to be refused with expectedCode.
func (s *Socket) RequireCommandError(command live.Command, expectedCode string) {
	s.t.Helper()
	ack := s.SendCommand(command)
	require.NotNil(s.t, ack.Error)
	require.Equal(s.t, expectedCode, ack.Error.Code)
}
