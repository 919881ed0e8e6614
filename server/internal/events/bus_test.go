package events_test

import (
	"log/slog"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/events"
	"versicle/server/internal/livetest"
	"versicle/server/internal/testdb"
)

func TestPublish_DeliversOnceOnEachInstance(t *testing.T) {
	client, namespace := testdb.ConnectRedis(t)
	var group sync.WaitGroup
	t.Cleanup(group.Wait)
	startBus := func() (*events.Bus, <-chan string) {
		bus, received := events.NewBus(client, namespace, slog.New(slog.DiscardHandler)), make(chan string, 4)
		events.Subscribe(bus, events.RecordsChanged, func(ownerID string) { received <- ownerID })
		group.Go(func() { bus.Run(t.Context()) })
		return bus, received
	}
	firstBus, firstReceived := startBus()
	secondBus, secondReceived := startBus()
	channel := namespace + ":events"
	livetest.WaitUntil(t, "both instances subscribe", func() bool { return client.PubSubNumSub(t.Context(), channel).Val()[channel] == 2 })

	events.Publish(firstBus, events.RecordsChanged, "from first")
	assert.Equal(t, "from first", <-secondReceived)
	events.Publish(secondBus, events.RecordsChanged, "from second")

	assert.Equal(t, []string{"from first", "from second"}, []string{<-firstReceived, <-firstReceived})
}
