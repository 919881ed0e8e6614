package app_test

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/display"
	"versicle/server/internal/livetest"
	"versicle/server/internal/mediaslide"
	"versicle/server/internal/setlist"
	"versicle/server/internal/usage"
)

// accessFixture is an owner with one of everything, and a client for each kind of caller.
type accessFixture struct {
	ownerID string
	clients map[string]*apptest.Client
	// ids holds the owner's id for each resource, which is the first segment of a path.
	ids map[string]string
	// bodies holds a valid request body for each method and path pattern.
	bodies map[string]any
}

type accessRequest struct {
	resource, path string
	body           any
	// hasTarget reports whether the request names something of the owner's.
	hasTarget bool
}

func newAccessFixture(t *testing.T, server *apptest.Server) *accessFixture {
	owner := server.CreateGuest()
	room, song := apptest.Save(owner, apptest.NewRoom()), apptest.Save(owner, apptest.NewSong("Amazing Grace", "Amazing grace"))
	slide := apptest.Save(owner, apptest.NewMediaSlide(mediaslide.KindImage))
	displayFields := map[string]string{"role": "main", "name": "Projector"}
	link := apptest.Decode[display.Link](owner.Post("/rooms/"+room.ID+"/displays", displayFields))
	pairing := apptest.Decode[struct{ Code string }](owner.Post("/pairing-codes", map[string]string{"kind": "tv"}))
	use := usage.SongUse{SongID: song.ID, SongDetails: usage.SongDetails{Title: song.Title}, UsedAt: server.Clock.Now()}

	f := &accessFixture{ownerID: owner.User.ID, clients: map[string]*apptest.Client{
		anonymous:           server.NewClient(""),
		revokedSession:      createRevokedSession(t, server, owner),
		revokedVolunteer:    logOut(owner.CreateVolunteer(room.ID)),
		nonOwner:            server.CreateGuest(),
		otherRoomsVolunteer: owner.CreateVolunteer(apptest.Save(owner, apptest.NewRoom()).ID),
		pairedDisplay:       server.NewClient(livetest.GetLinkToken(link)),
		volunteer:           owner.CreateVolunteer(room.ID),
	}}
	f.ids = map[string]string{
		"displays": link.Display.ID, "volunteers": f.clients[volunteer].SessionID, "media": uploadImage(t, owner, slide.ID),
		"usage-logs": logUse(owner, room.ID, use),
	}
	f.bodies = map[string]any{
		"POST /rooms/{id}/displays":       displayFields,
		"PATCH /displays/{id}":            displayFields,
		"POST /rooms/{id}/displays/claim": map[string]string{"code": pairing.Code},
		"POST /rooms/{id}/usage-logs":     use,
		"POST /usage-logs/final":          usage.FinalUses{Uses: []usage.SongUse{use}},
		"PUT /rooms/{id}/rehearsal":       map[string]any{"until": nil},
	}
	for _, record := range []changefeed.Record{
		room, song, slide,
		apptest.Save(owner, apptest.NewItem(room.ID, setlist.KindSong, song.ID)),
		apptest.Save(owner, apptest.NewPlaylist(song.ID)),
		apptest.Save(owner, apptest.NewStyle(room.ID, "main")),
		apptest.Save(owner, apptest.NewTextSlide("Coffee after the service")),
		apptest.Save(owner, apptest.NewTimer(300)),
	} {
		resource := getResource(apptest.GetPath(record))
		f.ids[resource], f.bodies["PUT /"+resource+"/{id}"] = record.GetMeta().ID, record
	}
	return f
}

func getResource(path string) string { return strings.Split(path, "/")[1] }

func createRevokedSession(t *testing.T, server *apptest.Server, owner *apptest.Client) *apptest.Client {
	grant, err := server.Sessions.Create(server.DB, owner.User)
	require.NoError(t, err)
	return logOut(server.NewClient(grant.Token))
}

func logOut(client *apptest.Client) *apptest.Client {
	client.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	return client
}

func encodeImageForm(t *testing.T) apptest.RawBody {
	var content bytes.Buffer
	form := multipart.NewWriter(&content)
	require.NoError(t, form.WriteField("file", "\x89PNG\r\n\x1a\n"))
	require.NoError(t, form.Close())
	return apptest.RawBody{ContentType: form.FormDataContentType(), Content: content.Bytes()}
}

func uploadImage(t *testing.T, owner *apptest.Client, slideID string) string {
	return apptest.Decode[mediaslide.MediaSlide](owner.Post("/media?mediaSlideId="+slideID, encodeImageForm(t))).StoragePath
}

func logUse(owner *apptest.Client, roomID string, use usage.SongUse) string {
	owner.Post("/rooms/"+roomID+"/usage-logs", use).RequireStatus(http.StatusNoContent)
	return apptest.Decode[usage.LogList](owner.Get("/usage-logs?from=2000-01-01&to=2999-12-31&songIds=" + use.SongID)).Logs[0].ID
}

func (f *accessFixture) buildRequest(t *testing.T, operation *huma.Operation) accessRequest {
	if operation.OperationID == "uploadMedia" {
		return accessRequest{path: "/media?mediaSlideId=" + f.ids["media-slides"], body: encodeImageForm(t), hasTarget: true}
	}
	resource, hasTarget := getResource(operation.Path), strings.Contains(operation.Path, "{")
	if hasTarget {
		require.Contains(t, f.ids, resource, "accessFixture has no id for %s", operation.Path)
	}
	return accessRequest{
		resource: resource, path: strings.Replace(operation.Path, "{id}", f.ids[resource], 1),
		body: f.bodies[operation.Method+" "+operation.Path], hasTarget: hasTarget,
	}
}

// listHiddenTexts returns the ids that no response to caller may contain, unless the request named them.
func (f *accessFixture) listHiddenTexts(t *testing.T, caller string, request accessRequest) []string {
	if caller == volunteer {
		return nil
	}
	encodedBody, err := json.Marshal(request.body)
	require.NoError(t, err)
	var texts []string
	if caller != otherRoomsVolunteer {
		texts = append(texts, f.ownerID)
	}
	for resource, id := range f.ids {
		isSharedLibrary := caller == otherRoomsVolunteer && !slices.Contains(roomResources, resource)
		if !isSharedLibrary && !strings.Contains(request.path+string(encodedBody), id) {
			texts = append(texts, id)
		}
	}
	return texts
}
