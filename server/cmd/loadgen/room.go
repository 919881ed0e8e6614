package main

import (
	"bytes"
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"versicle/server/internal/socketclient"
)

// The backoff of the display and follower clients.
const (
	reconnectDelay    = 500 * time.Millisecond
	maxReconnectDelay = 2 * time.Second
)

var updatePrefix = []byte(socketclient.FormatEventPrefix("live:update"))

type viewerGroup struct {
	Auth  socketclient.Auth `json:"auth"`
	Count int               `json:"count"`
	// IsStalled viewers stop reading after their first update.
	IsStalled bool `json:"isStalled"`
}

type roomConfig struct {
	OperatorAuth   socketclient.Auth `json:"operatorAuth"`
	ItemID         string            `json:"itemId"`
	SlideTexts     []string          `json:"slideTexts"`
	MoveIntervalMs int               `json:"moveIntervalMs"`
	ViewerGroups   []viewerGroup     `json:"viewerGroups"`
}

type room struct {
	roomConfig
	serverURL      string
	operator       *socketclient.Client
	operatorErrors chan error
	slideIndex     int
	delivery       atomic.Pointer[delivery]
}

// joinRoom connects and returns the first live:update.
func (r *room) joinRoom(auth socketclient.Auth) (*socketclient.Client, []byte, error) {
	client, err := socketclient.Dial(context.Background(), r.serverURL, auth)
	if err != nil {
		return nil, nil, err
	}
	for {
		frame, err := client.ReadFrame()
		if bytes.HasPrefix(frame, []byte(socketclient.ConnectErrorPrefix)) {
			err = fmt.Errorf("handshake refused: %s", frame)
		}
		if err != nil {
			client.Close()
			return nil, nil, err
		}
		if bytes.HasPrefix(frame, updatePrefix) {
			return client, frame, nil
		}
	}
}

func (r *room) rejoinRoom(auth socketclient.Auth) (*socketclient.Client, []byte) {
	for delay := reconnectDelay; ; delay = min(2*delay, 2*maxReconnectDelay) {
		time.Sleep(min(delay/2+rand.N(delay), maxReconnectDelay))
		if client, frame, err := r.joinRoom(auth); err == nil {
			return client, frame
		}
	}
}

func (r *room) connectOperator() error {
	operator, _, err := r.joinRoom(r.OperatorAuth)
	if err != nil {
		return err
	}
	r.operator, r.operatorErrors = operator, make(chan error, 1)
	go func() { r.operatorErrors <- r.readOperatorFrames() }()
	return nil
}

// readOperatorFrames answers the server's pings until the connection closes or a command is refused.
func (r *room) readOperatorFrames() error {
	for {
		frame, err := r.operator.ReadFrame()
		if err != nil {
			return fmt.Errorf("operator disconnected: %w", err)
		}
		if bytes.HasPrefix(frame, []byte(socketclient.AckPrefix)) && bytes.Contains(frame, []byte(`"error"`)) {
			return fmt.Errorf("command refused: %s", frame)
		}
	}
}

func (r *room) connectViewer(groupIndex int) error {
	viewers := r.ViewerGroups[groupIndex]
	client, _, err := r.joinRoom(viewers.Auth)
	if err != nil {
		return err
	}
	if viewers.IsStalled {
		// The timer keeps the garbage collector from closing the connection.
		time.AfterFunc(time.Hour, client.Close)
	} else {
		go r.runViewer(client, groupIndex)
	}
	return nil
}

func (r *room) runViewer(client *socketclient.Client, groupIndex int) {
	var lastRecorded *delivery
	for {
		frame, err := client.ReadFrame()
		if err != nil {
			client.Close()
			client, frame = r.rejoinRoom(r.ViewerGroups[groupIndex].Auth)
		}
		if pending := r.delivery.Load(); pending != lastRecorded && bytes.Contains(frame, pending.marker) {
			lastRecorded = pending
			pending.recordArrival(groupIndex)
		}
	}
}

func (r *room) expectSlide() *delivery {
	pending := newDelivery(r.SlideTexts[r.slideIndex], r.ViewerGroups)
	r.delivery.Store(pending)
	return pending
}

// measureMove returns the milliseconds from a command until the last viewer has the slide's text.
func (r *room) measureMove() (float64, error) {
	r.slideIndex = (r.slideIndex + 1) % len(r.SlideTexts)
	command := map[string]any{"id": uuid.NewString(), "move": map[string]any{"itemId": r.ItemID, "slideIndex": r.slideIndex}}
	pending := r.expectSlide()
	if err := r.operator.Emit(0, "live:command", command); err != nil {
		return 0, err
	}
	latencies, err := pending.awaitLatencies(r.operatorErrors)
	if err != nil {
		return 0, err
	}
	return slices.Max(latencies), nil
}

// measureRecovery waits until every disconnected viewer has the slide of the last move again.
func (r *room) measureRecovery() ([]float64, error) {
	return r.expectSlide().awaitLatencies(nil)
}

// cycleConnections opens and closes connectionCount viewers of the first group.
func (r *room) cycleConnections(connectionCount int) error {
	var group errgroup.Group
	group.SetLimit(dialConcurrency)
	for range connectionCount {
		group.Go(func() error {
			client, _, err := r.joinRoom(r.ViewerGroups[0].Auth)
			if err == nil {
				client.Close()
			}
			return err
		})
	}
	return group.Wait()
}
