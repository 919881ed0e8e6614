package main

import (
	"encoding/json"
	"fmt"
	"sync/atomic"
	"time"
)

const deliveryTimeout = time.Minute

// delivery tracks one slide's arrival at every viewer of a room.
type delivery struct {
	// marker is the JSON that a frame with the slide contains.
	marker    []byte
	startTime time.Time
	groups    []groupDelivery
}

type groupDelivery struct {
	remainingCount atomic.Int64
	latency        chan time.Duration
}

func newDelivery(text string, viewerGroups []viewerGroup) *delivery {
	// Encoding a string cannot fail.
	encodedText, _ := json.Marshal(text)
	d := &delivery{marker: append([]byte(`"text":`), encodedText...), groups: make([]groupDelivery, len(viewerGroups)), startTime: time.Now()}
	for index, viewers := range viewerGroups {
		d.groups[index].remainingCount.Store(int64(viewers.Count))
		d.groups[index].latency = make(chan time.Duration, 1)
		if viewers.IsStalled {
			d.groups[index].latency <- 0
		}
	}
	return d
}

func (d *delivery) recordArrival(groupIndex int) {
	if group := &d.groups[groupIndex]; group.remainingCount.Add(-1) == 0 {
		group.latency <- time.Since(d.startTime)
	}
}

// awaitLatencies returns, per viewer group, the milliseconds until its last viewer had the slide.
// It stops at the first error from commandErrors, which may be nil.
func (d *delivery) awaitLatencies(commandErrors <-chan error) ([]float64, error) {
	latencies := make([]float64, len(d.groups))
	timeout := time.After(deliveryTimeout)
	for index := range d.groups {
		select {
		case latency := <-d.groups[index].latency:
			latencies[index] = float64(latency) / float64(time.Millisecond)
		case err := <-commandErrors:
			return nil, err
		case <-timeout:
			return nil, fmt.Errorf("%d viewers lack the slide after %s", d.groups[index].remainingCount.Load(), deliveryTimeout)
		}
	}
	return latencies, nil
}
