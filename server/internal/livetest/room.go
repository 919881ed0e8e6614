package livetest

import (
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"

	"versicle/server/internal/apptest"
	"versicle/server/internal/display"
	"versicle/server/internal/live"
	"versicle/server/internal/room"
	"versicle/server/internal/setlist"
	"versicle/server/internal/slides"
	"versicle/server/internal/socketclient"
	"versicle/server/internal/song"
)

// Room is a guest's room with a connected operator.
type Room struct {
	*room.Room
	Server   *apptest.Server
	Owner    *apptest.Client
	Operator *Socket
	t        testing.TB
}

// StartRoom starts a server and creates a room on it.
func StartRoom(t testing.TB, options ...apptest.Option) *Room {
	t.Helper()
	return CreateRoom(t, apptest.Start(t, options...))
}

// CreateRoom creates a new guest's room on server.
func CreateRoom(t testing.TB, server *apptest.Server) *Room {
	t.Helper()
	r := &Room{Server: server, Owner: server.CreateGuest(), t: t}
	r.Room = apptest.Save(r.Owner, apptest.NewRoom())
	r.Operator = r.ConnectOperator(r.Owner)
	return r
}

// WithServer returns the same room, with later requests and sockets going to server.
func (r *Room) WithServer(server *apptest.Server) *Room {
	return &Room{Room: r.Room, Server: server, Owner: server.NewClient(r.Owner.Token), Operator: r.Operator, t: r.t}
}

// AddItem appends an item for a saved record to the setlist.
func (r *Room) AddItem(kind, refID string) *setlist.Item {
	return apptest.Save(r.Owner, apptest.NewItem(r.ID, kind, refID))
}

// AddSong saves record, updates it to the stored version, and appends it to the setlist.
func (r *Room) AddSong(record *song.Song) *setlist.Item {
	*record = *apptest.Save(r.Owner, record)
	return r.AddItem(setlist.KindSong, record.ID)
}

// AddLyrics appends a song with one section per text.
func (r *Room) AddLyrics(sectionTexts ...string) *setlist.Item {
	return r.AddSong(apptest.NewSong("Blessed Assurance", sectionTexts...))
}

// NewMove builds the command that shows a slide of item.
func NewMove(item *setlist.Item, slideIndex int) live.Command {
	return live.Command{Move: &live.Move{ItemID: item.ID, Anchor: slides.Anchor{SlideIndex: slideIndex}}}
}

// ShowSlide moves to a slide and returns the operator's resulting live:update.
func (r *Room) ShowSlide(item *setlist.Item, slideIndex int) live.Update {
	r.t.Helper()
	return r.Operator.ApplyCommand(NewMove(item, slideIndex))
}

// GetLiveState reads the committed state over HTTP.
func (r *Room) GetLiveState() live.Update {
	return apptest.Decode[live.Update](r.Owner.Get("/rooms/" + r.ID + "/live"))
}

// CreateLink adds a browser display.
func (r *Room) CreateLink(role string) display.Link {
	return apptest.Decode[display.Link](r.Owner.Post("/rooms/"+r.ID+"/displays", display.LinkRequest{Role: role, Name: "Projector"}))
}

// GetLinkToken returns the display token in a link's URL.
func GetLinkToken(link display.Link) string {
	_, token, _ := strings.Cut(link.URL, "#token=")
	return token
}

// DialDisplay starts a handshake with a display token.
func (r *Room) DialDisplay(token string) *Socket {
	return Dial(r.t, r.Server.URL, socketclient.Auth{"displayToken": token})
}

// ConnectLink connects the display of link.
func (r *Room) ConnectLink(link display.Link) *Socket {
	return Connect(r.t, r.Server.URL, socketclient.Auth{"displayToken": GetLinkToken(link)})
}

// ConnectDisplay connects a new browser display.
func (r *Room) ConnectDisplay(role string) *Socket {
	return r.ConnectLink(r.CreateLink(role))
}

// ConnectFollower connects a follower who reads the original text.
func (r *Room) ConnectFollower() *Socket {
	return Connect(r.t, r.Server.URL, socketclient.Auth{"followCode": r.FollowCode})
}

// ConnectOperator connects session as an operator.
func (r *Room) ConnectOperator(session *apptest.Client) *Socket {
	return Connect(r.t, r.Server.URL, socketclient.Auth{"token": session.Token, "roomId": r.ID})
}

// StartRoomWithFakeClock is StartRoom with a clock that stands at 10:00 on a summer Sunday in the room's time zone.
func StartRoomWithFakeClock(t testing.TB, options ...apptest.Option) (*Room, *clockwork.FakeClock) {
	t.Helper()
	clock := clockwork.NewFakeClockAt(time.Date(2026, time.June, 7, 9, 0, 0, 0, time.UTC))
	return StartRoom(t, append(options, apptest.WithClock(clock))...), clock
}

// AddNotice appends a text slide that advances after autoAdvanceSec.
func (r *Room) AddNotice(text string, autoAdvanceSec int) *setlist.Item {
	notice := apptest.NewTextSlide(text)
	notice.AutoAdvanceSec = &autoAdvanceSec
	return r.AddItem(setlist.KindText, apptest.Save(r.Owner, notice).ID)
}

// StartPairing requests a code as an unpaired TV does.
func (r *Room) StartPairing() display.Pairing {
	return apptest.Decode[display.Pairing](r.Server.NewClient("").Post("/pairing-codes", map[string]string{"kind": display.KindTV}))
}

// ClaimCode claims a pairing code as the owner.
func (r *Room) ClaimCode(code string) apptest.Response {
	return r.Owner.Post("/rooms/"+r.ID+"/displays/claim", display.Claim{Code: code})
}

// ConnectReader connects a follower who has chosen language.
func (r *Room) ConnectReader(language string) *Socket {
	return Connect(r.t, r.Server.URL, socketclient.Auth{"followCode": r.FollowCode, "language": language})
}
