package events

import (
	"context"
	"encoding/json"
	"sync"

	"github.com/redis/go-redis/v9"
)

type envelope[T any] struct {
	InstanceID string `json:"instanceId"`
	Topic      string `json:"topic"`
	Payload    T      `json:"payload"`
}

// Run relays events through Redis until ctx is cancelled. The Redis client reconnects by itself.
func (b *Bus) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.sendEvents(ctx) })
	group.Go(func() { b.receiveEvents(ctx) })
	group.Wait()
}

func (b *Bus) sendEvents(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-b.outgoing:
			// Draining the buffer into one pipeline also discards the backlog while Redis is down.
			pipeline := b.redis.Pipeline()
			pipeline.Publish(ctx, b.channel, message)
			for range len(b.outgoing) {
				pipeline.Publish(ctx, b.channel, <-b.outgoing)
			}
			if _, err := pipeline.Exec(ctx); err != nil {
				b.logger.Debug("relay events", "error", err)
			}
		}
	}
}

func (b *Bus) receiveEvents(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channel)
	// Closing the subscription ends the loop below.
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel(redis.WithChannelSize(relayBufferSize)) {
		if err := b.dispatchMessage(message.Payload); err != nil {
			b.logger.Warn("decode relayed event", "error", err)
		}
	}
}

func (b *Bus) dispatchMessage(message string) error {
	var event envelope[json.RawMessage]
	if err := json.Unmarshal([]byte(message), &event); err != nil {
		return err
	}
	if event.InstanceID == b.instanceID {
		return nil
	}
	for _, subscriber := range b.subscribers[event.Topic] {
		if err := subscriber.handleRemote(event.Payload); err != nil {
			return err
		}
	}
	return nil
}
