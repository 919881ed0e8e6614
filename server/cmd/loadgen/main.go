// Command loadgen generates socket load for the benchmarks. It reads one JSON request per line from
// standard input, writes one JSON response per line, and connects to 127.0.0.1 only.
package main

import (
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"syscall"
	"time"
)

type request struct {
	Action          string       `json:"action"`
	Rooms           []roomConfig `json:"rooms"`
	DurationMs      int          `json:"durationMs"`
	ConnectionCount int          `json:"connectionCount"`
}

func main() {
	port := flag.Int("port", 0, "port of the server on 127.0.0.1")
	flag.Parse()
	if err := serveRequests(&generator{serverURL: fmt.Sprintf("http://127.0.0.1:%d", *port)}); err != nil {
		fmt.Fprintln(os.Stderr, "loadgen:", err)
		os.Exit(1)
	}
}

func serveRequests(g *generator) error {
	decoder, encoder := json.NewDecoder(os.Stdin), json.NewEncoder(os.Stdout)
	for {
		var next request
		if err := decoder.Decode(&next); errors.Is(err, io.EOF) {
			return nil
		} else if err != nil {
			return fmt.Errorf("decode request: %w", err)
		}
		response, err := g.handleRequest(next)
		if err != nil {
			return fmt.Errorf("%s: %w", next.Action, err)
		}
		if err := encoder.Encode(response); err != nil {
			return err
		}
	}
}

func (g *generator) handleRequest(r request) (any, error) {
	switch r.Action {
	case "connectRooms":
		return nil, g.connectRooms(r.Rooms)
	case "measureMoves":
		return g.measureMoves(time.Duration(r.DurationMs) * time.Millisecond)
	case "measureRecovery":
		return g.rooms[0].measureRecovery()
	case "cycleConnections":
		return nil, g.rooms[0].cycleConnections(r.ConnectionCount)
	case "readCpuTime":
		return readCPUTimeMs()
	default:
		return nil, errors.New("unknown action")
	}
}

// readCPUTimeMs returns the user and system time of this process, summed over all cores.
func readCPUTimeMs() (float64, error) {
	var usage syscall.Rusage
	err := syscall.Getrusage(syscall.RUSAGE_SELF, &usage)
	return float64(usage.Utime.Nano()+usage.Stime.Nano()) / float64(time.Millisecond), err
}
