// Package socketclient speaks Socket.IO over a raw WebSocket. Tests use it to
// inspect exact frames, and the load generator because it costs almost no CPU.
package socketclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net"
	"strings"
	"sync"

	"github.com/gorilla/websocket"
)

// Frame prefixes: an Engine.IO packet type, then a Socket.IO packet type.
const (
	PingFrame          = "2"
	PongFrame          = "3"
	ConnectPrefix      = "40"
	EventPrefix        = "42"
	AckPrefix          = "43"
	ConnectErrorPrefix = "44"
)

// Auth is the credential of a handshake.
type Auth map[string]any

// Client is one connection. One goroutine may read while others write.
type Client struct {
	connection *websocket.Conn
	writeMutex sync.Mutex
	readBuffer bytes.Buffer
}

// Dial connects to the server at baseURL and sends auth. The server's answer is
// the first result of ReadFrame.
func Dial(ctx context.Context, baseURL string, auth Auth) (*Client, error) {
	encodedAuth, err := json.Marshal(auth)
	if err != nil {
		return nil, fmt.Errorf("encode auth: %w", err)
	}
	address := "ws" + strings.TrimPrefix(baseURL, "http") + "/socket.io/?EIO=4&transport=websocket"
	if _, isFollower := auth["followCode"]; isFollower {
		address += "&heartbeat=slow"
	}
	connection, response, err := new(websocket.Dialer).DialContext(ctx, address, nil)
	if err != nil {
		return nil, fmt.Errorf("dial %s: %w", address, err)
	}
	_ = response.Body.Close()

	client := &Client{connection: connection}
	if _, err = client.ReadFrame(); err == nil {
		err = client.WriteFrame(ConnectPrefix + string(encodedAuth))
	}
	if err != nil {
		client.Close()
		return nil, err
	}
	return client, nil
}

// ReadFrame answers pings and returns the next other frame, which is valid until
// the next call.
func (c *Client) ReadFrame() ([]byte, error) {
	for {
		c.readBuffer.Reset()
		_, reader, err := c.connection.NextReader()
		if err == nil {
			_, err = c.readBuffer.ReadFrom(reader)
		}
		if err != nil {
			return nil, fmt.Errorf("read frame: %w", err)
		}
		if frame := c.readBuffer.Bytes(); string(frame) != PingFrame {
			return frame, nil
		}
		if err := c.WriteFrame(PongFrame); err != nil {
			return nil, err
		}
	}
}

// WriteFrame sends frame as it is.
func (c *Client) WriteFrame(frame string) error {
	c.writeMutex.Lock()
	defer c.writeMutex.Unlock()
	if err := c.connection.WriteMessage(websocket.TextMessage, []byte(frame)); err != nil {
		return fmt.Errorf("write frame: %w", err)
	}
	return nil
}

// Emit sends an event and asks for an acknowledgement with ackID.
func (c *Client) Emit(ackID int, event string, payload any) error {
	encoded, err := json.Marshal([]any{event, payload})
	if err != nil {
		return fmt.Errorf("encode event %s: %w", event, err)
	}
	return c.WriteFrame(fmt.Sprintf("%s%d%s", EventPrefix, ackID, encoded))
}

// Close resets the TCP connection, which frees its port at once instead of after TIME_WAIT.
func (c *Client) Close() {
	if connection, ok := c.connection.NetConn().(*net.TCPConn); ok {
		_ = connection.SetLinger(0)
	}
	_ = c.connection.Close()
}

// FormatEventPrefix returns the text that precedes the payload in a frame of event.
func FormatEventPrefix(event string) string {
	return fmt.Sprintf("%s[%q,", EventPrefix, event)
}
