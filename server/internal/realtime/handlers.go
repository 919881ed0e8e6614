package realtime

import (
	"context"
	"time"

	"versicle/server/internal/apierror"
	"versicle/server/internal/display"
	"versicle/server/internal/live"
	"versicle/server/internal/socketio"
)

const markUsedInterval = 10 * time.Minute

var (
	commandDecoder  = socketio.NewDecoder[live.Command]()
	languageDecoder = socketio.NewDecoder[FollowerLanguage]()
	statusDecoder   = socketio.NewDecoder[display.Status]()
)

func (h *Hub) handleClientEvents(c *client) {
	socketio.HandleEvent(c.socket, EventLiveCommand, func(payload any) any { return h.handleCommand(c, payload) })
	switch {
	case c.followCode != "":
		handleMemberEvent(c, EventFollowerLanguage, languageDecoder, func(m *member, choice FollowerLanguage) {
			m.language = emptyIfNil(choice.Language)
		})
	case c.displayID != "":
		handleMemberEvent(c, EventDisplayStatus, statusDecoder, func(m *member, status display.Status) { m.status = status })
	default:
		for _, observe := range h.operatorObservers {
			observe(Operator{Socket: c.socket, RoomID: c.roomID, SessionID: c.sessionID})
		}
	}
}

// handleMemberEvent handles an event that changes only its sender. The acknowledgement is an error or null.
func handleMemberEvent[T any](c *client, event string, decoder socketio.Decoder[T], apply func(*member, T)) {
	socketio.HandleEvent(c.socket, event, func(payload any) any {
		value, err := decoder.Decode(payload)
		if channel := c.channel.Load(); channel != nil && err == nil {
			channel.updateMember(c, func(m *member) { apply(m, value) })
		}
		return err
	})
}

func (h *Hub) handleCommand(sender *client, payload any) CommandAck {
	var rev int64
	refusal := h.runTask(func(ctx context.Context) error {
		command, err := commandDecoder.Decode(payload)
		if err != nil {
			return err
		}
		channel := sender.channel.Load()
		if channel == nil || !channel.permitsCommand(sender, command) {
			return apierror.Forbidden("only an operator may send this command")
		}
		rev, err = channel.applyCommand(ctx, sender.sessionID, command)
		return err
	})
	return CommandAck{Rev: rev, Error: refusal}
}

// permitsCommand allows operators everything, and a stage display to clear the stage message.
func (c *channel) permitsCommand(sender *client, command live.Command) bool {
	if sender.sessionID != "" {
		return true
	}
	onlyClearsMessage := command == live.Command{ID: command.ID, StageMessage: command.StageMessage} &&
		command.StageMessage != nil && *command.StageMessage == ""
	c.mutex.Lock()
	defer c.mutex.Unlock()
	m := c.members[sender]
	return onlyClearsMessage && m != nil && m.audience.role == live.RoleStage
}

func (c *channel) applyCommand(ctx context.Context, sessionID string, command live.Command) (int64, error) {
	c.markRoomUsed()
	c.commandMutex.Lock()
	defer c.commandMutex.Unlock()
	return c.hub.Engine.ApplyCommand(ctx, c.roomID, sessionID, command, c.snapshot.Load())
}

// markRoomUsed updates the room's lastUsedAt in the background, because that takes the owner's lock.
func (c *channel) markRoomUsed() {
	now := c.hub.Clock.Now()
	if last := c.lastUsedAt.Load(); last == nil || now.Sub(*last) >= markUsedInterval {
		c.lastUsedAt.Store(&now)
		c.hub.startTask(func(ctx context.Context) error { return c.hub.RoomActivity.MarkUsed(ctx, c.roomID) })
	}
}
