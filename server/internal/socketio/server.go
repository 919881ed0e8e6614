// Package socketio runs the Socket.IO library inside Fiber, with heartbeats and
// resource limits. It knows nothing about rooms or slides.
package socketio

import (
	"context"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"
	"github.com/zishang520/socket.io/servers/engine/v3"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"
)

// Path is the route that Socket.IO clients request by default.
const Path = "/socket.io"

const (
	maxMessageBytes = 64 << 10
	connectTimeout  = 20 * time.Second
)

type clientIPKey struct{}

// Server is a Socket.IO server with two heartbeat rates. Operators and displays
// detect a dead link within 5 s. Followers connect with the query heartbeat=slow,
// which spares their batteries and tolerates a congested network.
type Server struct {
	*socket.Server
	fastEngine, slowEngine engine.Server
}

// NewServer returns a Server whose HandleRequest is ready to be mounted at Path in app.
func NewServer(app *fiber.App) *Server {
	app.Server().KeepHijackedConns = true
	server := &Server{
		Server:     socket.NewServer(nil, nil).SetConnectTimeout(connectTimeout).SetAdapter(adapterBuilder{}),
		fastEngine: newEngine(2*time.Second, 3*time.Second),
		slowEngine: newEngine(10*time.Second, 15*time.Second),
	}
	server.Bind(server.fastEngine).Bind(server.slowEngine)
	return server
}

// newEngine requires pingInterval < pingTimeout. The library starts its timeout
// after sending the ping, so a fast pong can miss it and only the next ping
// cancels it.
func newEngine(pingInterval, pingTimeout time.Duration) engine.Server {
	options := socket.DefaultServerOptions()
	options.SetPingInterval(pingInterval)
	options.SetPingTimeout(pingTimeout)
	options.SetMaxHttpBufferSize(maxMessageBytes)
	// Credentials travel in the handshake and never in cookies, so any origin is safe.
	options.SetCors(&types.Cors{Origin: "*"})
	server := engine.NewServer(options)
	_ = server.On("connection", func(args ...any) {
		if connection, ok := args[0].(engine.Socket); ok {
			limitConnection(connection)
			// The library clears only the value, and its map keeps about 100 bytes per closed connection.
			_ = connection.On("close", func(...any) { server.Clients().Delete(connection.Id()) })
		}
	})
	return server
}

// HandleRequest serves a WebSocket upgrade or a long-polling request.
func (s *Server) HandleRequest(c fiber.Ctx) error {
	target := s.fastEngine
	if c.Query("heartbeat") == "slow" {
		target = s.slowEngine
	}
	clientIP := strings.Clone(c.IP())
	return adaptor.HTTPHandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// The library watches the request context with a goroutine until it ends,
		// and fasthttp's context ends only at shutdown.
		ctx, cancel := context.WithCancel(context.WithValue(context.Background(), clientIPKey{}, clientIP))
		defer cancel()
		target.ServeHTTP(&upgradeWriter{ResponseWriter: writer, request: c.RequestCtx()}, detachRequest(ctx, request))
	})(c)
}

// detachRequest copies the strings of request. They point into buffers that
// fasthttp reuses, whereas the library keeps the request for the whole connection.
func detachRequest(ctx context.Context, request *http.Request) *http.Request {
	detached := request.WithContext(ctx)
	detached.Method = strings.Clone(request.Method)
	detached.Proto = strings.Clone(request.Proto)
	detached.Host = strings.Clone(request.Host)
	detached.RequestURI = strings.Clone(request.RequestURI)
	detached.URL = &url.URL{Path: strings.Clone(request.URL.Path), RawQuery: strings.Clone(request.URL.RawQuery)}
	detached.Header = make(http.Header, len(request.Header))
	for name, values := range request.Header {
		for _, value := range values {
			detached.Header.Add(strings.Clone(name), strings.Clone(value))
		}
	}
	return detached
}

// CloseConnections closes every transport, which clients answer by reconnecting.
func (s *Server) CloseConnections() {
	s.fastEngine.Close()
	s.slowEngine.Close()
}

// GetClientIP returns the IP address of the client behind any trusted proxy.
func GetClientIP(client *socket.Socket) string {
	address, _ := client.Request().Context().Value(clientIPKey{}).(string)
	return address
}
