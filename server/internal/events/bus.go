// Package events is an in-process publish/subscribe bus that also relays to other instances through Redis.
// The relay is best effort: subscribers that must not miss a change also poll PostgreSQL.
package events

import (
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const relayBufferSize = 4096

// Topic names an event whose payload has type T, which must survive a JSON round trip.
type Topic[T any] struct{ Name string }

var (
	// RecordsChanged carries the id of an owner whose change feed has advanced.
	RecordsChanged = Topic[string]{Name: "records-changed"}
	// SessionRevoked carries the id of a deleted session.
	SessionRevoked = Topic[string]{Name: "session-revoked"}
)

type subscriber struct {
	handleLocal  func(payload any)
	handleRemote func(payload json.RawMessage) error
}

// Bus delivers events to subscribers on this instance and on others.
type Bus struct {
	redis       *redis.Client
	channel     string
	instanceID  string
	logger      *slog.Logger
	subscribers map[string][]subscriber
	outgoing    chan []byte
}

// NewBus returns a Bus that delivers locally at once and remotely while Run is active.
func NewBus(client *redis.Client, namespace string, logger *slog.Logger) *Bus {
	return &Bus{
		redis:       client,
		channel:     namespace + ":events",
		instanceID:  uuid.NewString(),
		logger:      logger,
		subscribers: map[string][]subscriber{},
		outgoing:    make(chan []byte, relayBufferSize),
	}
}

// Subscribe registers a handler, which must return quickly. Call it before the server starts.
func Subscribe[T any](bus *Bus, topic Topic[T], handle func(payload T)) {
	bus.subscribers[topic.Name] = append(bus.subscribers[topic.Name], subscriber{
		handleLocal: func(payload any) { handle(payload.(T)) },
		handleRemote: func(encoded json.RawMessage) error {
			var payload T
			if err := json.Unmarshal(encoded, &payload); err != nil {
				return err
			}
			handle(payload)
			return nil
		},
	})
}

// Publish calls this instance's subscribers synchronously and relays the event to other instances.
func Publish[T any](bus *Bus, topic Topic[T], payload T) {
	PublishRemote(bus, topic, payload)
	for _, subscriber := range bus.subscribers[topic.Name] {
		subscriber.handleLocal(payload)
	}
}

// PublishRemote relays the event to other instances only. It never blocks.
func PublishRemote[T any](bus *Bus, topic Topic[T], payload T) {
	message, err := json.Marshal(envelope[T]{InstanceID: bus.instanceID, Topic: topic.Name, Payload: payload})
	if err != nil {
		bus.logger.Error("encode event", "topic", topic.Name, "error", err)
		return
	}
	select {
	case bus.outgoing <- message:
	default:
		bus.logger.Debug("relay buffer is full, event dropped", "topic", topic.Name)
	}
}
