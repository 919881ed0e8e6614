package livetest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

var defaultPorts = map[string]string{"postgres": "5432", "postgresql": "5432", "redis": "6379"}

// Proxy forwards TCP connections to a service, so that a test can interrupt a service that other tests share.
type Proxy struct {
	// URL is the service's URL with the proxy's address.
	URL           string
	targetAddress string
	isDropping    atomic.Bool

	mutex       sync.Mutex
	connections []net.Conn
	isStopped   bool
}

// StartProxy runs a proxy for the service at targetURL until the test ends.
func StartProxy(t testing.TB, targetURL string) *Proxy {
	t.Helper()
	parsed, err := url.Parse(targetURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	proxy := &Proxy{targetAddress: parsed.Host}
	if parsed.Port() == "" {
		proxy.targetAddress = net.JoinHostPort(parsed.Hostname(), defaultPorts[parsed.Scheme])
	}
	parsed.Host = listener.Addr().String()
	proxy.URL = parsed.String()
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Stop()
	})
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.forwardConnection(client)
		}
	}()
	return proxy
}

// Stop closes all connections, and closes new ones until Resume.
func (p *Proxy) Stop() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections, p.isStopped = nil, true
}

// Resume forwards new connections again.
func (p *Proxy) Resume() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isStopped = false
}

// DropTraffic discards all further data and leaves the connections open, which makes them half-open.
func (p *Proxy) DropTraffic() {
	p.isDropping.Store(true)
}

func (p *Proxy) forwardConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isStopped {
		if service, err := net.Dial("tcp", p.targetAddress); err == nil {
			p.connections = append(p.connections, client, service)
			go p.copyData(client, service)
			go p.copyData(service, client)
			return
		}
	}
	_ = client.Close()
}

func (p *Proxy) copyData(destination io.WriteCloser, source io.Reader) {
	defer destination.Close()
	buffer := make([]byte, 32<<10)
	for byteCount, err := source.Read(buffer); err == nil; byteCount, err = source.Read(buffer) {
		if !p.isDropping.Load() {
			_, _ = destination.Write(buffer[:byteCount])
		}
	}
}
