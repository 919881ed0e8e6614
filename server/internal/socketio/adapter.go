package socketio

import (
	"runtime"
	"slices"
	"strings"
	"sync"

	"github.com/zishang520/socket.io/parsers/socket/v3/parser"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"
)

// adapter extends the library's in-memory adapter with atomic room membership and a cheaper broadcast.
type adapter struct {
	socket.Adapter
	// membershipMutex stops the departure of a room's last socket from deleting the room during a join.
	membershipMutex sync.Mutex
}

type adapterBuilder struct{}

// New implements socket.AdapterConstructor.
func (adapterBuilder) New(namespace socket.Namespace) socket.Adapter {
	return &adapter{Adapter: socket.NewAdapter(namespace)}
}

// AddAll implements socket.Adapter.
func (a *adapter) AddAll(id socket.SocketId, rooms *types.Set[socket.Room]) {
	a.membershipMutex.Lock()
	defer a.membershipMutex.Unlock()
	a.Adapter.AddAll(id, rooms)
}

// Del implements socket.Adapter.
func (a *adapter) Del(id socket.SocketId, room socket.Room) {
	a.membershipMutex.Lock()
	defer a.membershipMutex.Unlock()
	a.Adapter.Del(id, room)
}

// DelAll implements socket.Adapter.
func (a *adapter) DelAll(id socket.SocketId) {
	a.membershipMutex.Lock()
	defer a.membershipMutex.Unlock()
	a.Adapter.DelAll(id)
}

// Broadcast shares one encoding of packet between all recipients, whereas the default adapter allocates
// about 14 KB for each. packet must have no binary attachment, and options.Flags is ignored.
func (a *adapter) Broadcast(packet *parser.Packet, options *socket.BroadcastOptions) {
	packet.Nsp = a.Nsp().Name()
	encoded := a.Nsp().Server().Encoder().Encode(packet)[0].String()
	a.FetchSockets(options)(func(recipients []socket.SocketDetails, _ error) {
		var group sync.WaitGroup
		for batch := range slices.Chunk(recipients, len(recipients)/runtime.GOMAXPROCS(0)+1) {
			group.Go(func() { writeMessage(batch, encoded) })
		}
		group.Wait()
	})
}

func writeMessage(recipients []socket.SocketDetails, message string) {
	for _, recipient := range recipients {
		recipient.(*socket.Socket).Conn().Write(strings.NewReader(message), nil, nil)
		// The library starts a goroutine per write. Yielding runs it while the connection is in this core's cache.
		runtime.Gosched()
	}
}
