package main

import (
	"time"

	"golang.org/x/sync/errgroup"
)

const dialConcurrency = 32

type generator struct {
	serverURL string
	rooms     []*room
}

func (g *generator) connectRooms(configs []roomConfig) error {
	var group errgroup.Group
	group.SetLimit(dialConcurrency)
	for _, config := range configs {
		r := &room{roomConfig: config, serverURL: g.serverURL}
		g.rooms = append(g.rooms, r)
		group.Go(r.connectOperator)
		for groupIndex, viewers := range config.ViewerGroups {
			for range viewers.Count {
				group.Go(func() error { return r.connectViewer(groupIndex) })
			}
		}
	}
	return group.Wait()
}

// measureMoves changes slides in every room for duration, and returns each room's latencies in
// milliseconds. The rooms' first moves are spread evenly over their interval.
func (g *generator) measureMoves(duration time.Duration) ([][]float64, error) {
	latencies := make([][]float64, len(g.rooms))
	var group errgroup.Group
	for roomIndex, r := range g.rooms {
		group.Go(func() error {
			interval := time.Duration(r.MoveIntervalMs) * time.Millisecond
			time.Sleep(interval * time.Duration(roomIndex) / time.Duration(len(g.rooms)))
			deadline := time.Now().Add(duration)
			for ticks := time.Tick(interval); time.Now().Before(deadline); <-ticks {
				latencyMs, err := r.measureMove()
				if err != nil {
					return err
				}
				latencies[roomIndex] = append(latencies[roomIndex], latencyMs)
			}
			return nil
		})
	}
	return latencies, group.Wait()
}
