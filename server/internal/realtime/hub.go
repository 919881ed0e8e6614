// Package realtime connects operators, displays and followers to their rooms over Socket.IO, and keeps
// them current when a change was made on another server instance.
package realtime

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/display"
	"versicle/server/internal/events"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/live"
	"versicle/server/internal/ratelimit"
	"versicle/server/internal/room"
	"versicle/server/internal/socketio"
)

const taskTimeout = 5 * time.Second

// Dependencies is what a Hub needs from the rest of the server.
type Dependencies struct {
	DB           *gorm.DB
	Clock        clockwork.Clock
	Logger       *slog.Logger
	Events       *events.Bus
	Sessions     *auth.Sessions
	CodeGuard    *ratelimit.CodeGuard
	RoomActivity *room.Activity
	Displays     *display.Service
	Presenter    *live.Presenter
}

// Hub holds this instance's sockets.
type Hub struct {
	Dependencies
	Engine *live.Engine

	server            *socketio.Server
	instanceID        string
	followCodeLookups singleflight.Group
	unsavedRooms      *dirtySet
	operatorObservers []func(Operator)
	languageObservers []func(snapshot *live.Snapshot, language string)
	tasks             sync.WaitGroup

	// mutex guards the fields below. It is never held during I/O or while taking a channel's mutex,
	// so a busy room does not delay another.
	mutex            sync.Mutex
	channels         map[string]*channel
	operators        map[*client]bool
	unpairedDisplays map[*client]bool
	isClosed         bool
}

// NewHub returns a Hub and mounts it on api. Run must be running while the server accepts requests.
func NewHub(api *httpapi.API, dependencies Dependencies) *Hub {
	h := &Hub{
		Dependencies:     dependencies,
		server:           socketio.NewServer(api.Fiber),
		instanceID:       uuid.NewString(),
		unsavedRooms:     newDirtySet(),
		channels:         map[string]*channel{},
		operators:        map[*client]bool{},
		unpairedDisplays: map[*client]bool{},
	}
	h.Engine = live.NewEngine(h.DB, h.Clock, h.Logger, h)
	h.server.Use(h.authenticateSocket)
	_ = h.server.On("connection", h.acceptSocket)
	h.subscribeToEvents()
	api.Mount(socketio.Path, h.server.HandleRequest)
	describeEvents(api)
	return h
}

// Run polls PostgreSQL and stores this instance's presence until ctx is cancelled.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { h.runPolling(ctx) })
	group.Go(func() { h.runPresenceWriter(ctx) })
	group.Wait()
	// Connections can arrive between the shutdown hook and the closing of the listener.
	h.Close()
	h.tasks.Wait()

	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), time.Second)
	defer cancel()
	if err := h.Displays.DeleteInstance(ctx, h.instanceID); err != nil {
		h.Logger.Debug("instance presence is left to expire", "error", err)
	}
}

// Close disconnects all clients, which then reconnect to another instance or after a restart.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	h.server.CloseConnections()
}

// runTask runs database work on behalf of a socket or an event, with a timeout. Shutdown waits for it.
func (h *Hub) runTask(task func(ctx context.Context) error) *apierror.Error {
	h.mutex.Lock()
	if h.isClosed {
		h.mutex.Unlock()
		return apierror.Unavailable("server")
	}
	h.tasks.Add(1)
	h.mutex.Unlock()
	defer h.tasks.Done()

	ctx, cancel := context.WithTimeout(context.Background(), taskTimeout)
	defer cancel()
	if err := task(ctx); err != nil {
		// A transaction that timed out reports only that it has ended; ctx.Err marks it as retryable.
		return apierror.Convert(h.Logger, errors.Join(err, ctx.Err()))
	}
	return nil
}

// startTask runs task on its own goroutine. If it fails, the next poll repeats its work.
func (h *Hub) startTask(task func(ctx context.Context) error) {
	go func() { _ = h.runTask(task) }()
}

func (h *Hub) findChannel(roomID string) *channel {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.channels[roomID]
}

func (h *Hub) listChannels() []*channel {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Collect(maps.Values(h.channels))
}

// listClients copies h.operators or h.unpairedDisplays.
func (h *Hub) listClients(clients map[*client]bool) []*client {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Collect(maps.Keys(clients))
}
