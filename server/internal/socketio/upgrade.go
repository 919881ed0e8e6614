package socketio

import (
	"bufio"
	"net"
	"net/http"

	"github.com/valyala/fasthttp"
)

// handshakeBufferBytes is small because the WebSocket library replaces both buffers with its own.
const handshakeBufferBytes = 256

// upgradeWriter hands a connection over to the WebSocket library, so that fasthttp can release its
// goroutine, request and read buffer. Fiber's adaptor would retain these 16 KB until the connection closes.
// It requires fasthttp's KeepHijackedConns.
type upgradeWriter struct {
	http.ResponseWriter
	// request is nil after Hijack, because the library keeps the writer for the whole connection.
	request *fasthttp.RequestCtx
}

// Hijack implements http.Hijacker.
func (w *upgradeWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection := w.request.Conn()
	w.request.HijackSetNoResponse(true)
	w.request.Hijack(func(net.Conn) {})
	w.request = nil
	reader, writer := bufio.NewReaderSize(connection, handshakeBufferBytes), bufio.NewWriterSize(connection, handshakeBufferBytes)
	return connection, bufio.NewReadWriter(reader, writer), nil
}
