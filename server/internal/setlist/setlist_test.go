package setlist_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/mediaslide"
	"versicle/server/internal/setlist"
	"versicle/server/internal/song"
)

type fixture struct {
	server *apptest.Server
	owner  *apptest.Client
	roomID string
	song   *song.Song
}

func newFixture(server *apptest.Server) fixture {
	owner := server.CreateGuest()
	return fixture{server, owner, apptest.Save(owner, apptest.NewRoom()).ID, apptest.Save(owner, apptest.NewSong("Doxology", "Praise God"))}
}

func (f fixture) newItem() *setlist.Item {
	return apptest.NewItem(f.roomID, setlist.KindSong, f.song.ID)
}

func TestPutItem_RejectsAnotherOwnersRoomOrSong(t *testing.T) {
	t.Parallel()
	f := newFixture(apptest.Start(t))
	other := newFixture(f.server)

	f.owner.PutRecord(apptest.NewItem(other.roomID, setlist.KindSong, f.song.ID)).RequireError(http.StatusNotFound, apierror.CodeNotFound)
	f.owner.PutRecord(apptest.NewItem(f.roomID, setlist.KindSong, other.song.ID)).RequireError(http.StatusNotFound, apierror.CodeNotFound)
}

func TestPutItem_DoesNotLetAVolunteerTakeAnotherRoomsItem(t *testing.T) {
	t.Parallel()
	f := newFixture(apptest.Start(t))
	item := apptest.Save(f.owner, f.newItem())
	item.RoomID = &apptest.Save(f.owner, apptest.NewRoom()).ID

	f.owner.CreateVolunteer(*item.RoomID).PutRecord(item).RequireError(http.StatusNotFound, apierror.CodeNotFound)
}

func TestPutItem_RequiresARoom(t *testing.T) {
	t.Parallel()
	f := newFixture(apptest.Start(t))
	item := f.newItem()
	item.RoomID = nil

	f.owner.PutRecord(item).RequireInvalidField("roomId")
}

func TestPutItem_DoesNotRestoreADeletedItem(t *testing.T) {
	t.Parallel()
	f := newFixture(apptest.Start(t))
	item := apptest.Save(f.owner, f.newItem())
	f.owner.DeleteRecord(item)

	f.owner.PutRecord(item).RequireError(http.StatusGone, apierror.CodeRecordDeleted)
}

func TestPutItem_ReportsADeletedSong(t *testing.T) {
	t.Parallel()
	f := newFixture(apptest.Start(t))
	f.owner.DeleteRecord(f.song)

	f.owner.PutRecord(f.newItem()).RequireError(http.StatusGone, apierror.CodeRecordDeleted)
}

func TestPutItem_ReplacesAMissingArrangementWithTheDefault(t *testing.T) {
	t.Parallel()
	f := newFixture(apptest.Start(t))
	item := f.newItem()
	item.ArrangementID = new("missing")

	assert.Nil(t, apptest.Save(f.owner, item).ArrangementID)
}

func TestPutItem_AllowsOnlyEditsInAFullSetlist(t *testing.T) {
	t.Parallel()
	f := newFixture(apptest.Start(t))
	require.NoError(t, f.server.Writer.Write(t.Context(), f.owner.User.ID, func(tx *changefeed.Tx) error {
		for range setlist.MaxItemCount - 1 {
			require.NoError(t, tx.Save(f.newItem()))
		}
		return nil
	}))
	lastItem := apptest.Save(f.owner, f.newItem())

	f.owner.PutRecord(f.newItem()).RequireError(http.StatusRequestEntityTooLarge, apierror.CodeLimitExceeded)
	f.owner.PutRecord(lastItem).RequireStatus(http.StatusOK)
}

func TestDeleteRecord_RemovesOnlyItsItems(t *testing.T) {
	t.Parallel()
	f := newFixture(apptest.Start(t))
	keptItem := apptest.Save(f.owner, f.newItem())
	for kind, record := range map[string]changefeed.Record{
		setlist.KindSong:  apptest.Save(f.owner, apptest.NewSong("Amazing Grace", "Amazing grace")),
		setlist.KindText:  apptest.Save(f.owner, apptest.NewTextSlide("Notices")),
		setlist.KindMedia: apptest.Save(f.owner, apptest.NewMediaSlide(mediaslide.KindImage)),
		setlist.KindTimer: apptest.Save(f.owner, apptest.NewTimer(60)),
	} {
		apptest.Save(f.owner, apptest.NewItem(f.roomID, kind, record.GetMeta().ID))

		f.owner.DeleteRecord(record)

		assert.Equal(t, []setlist.Item{*keptItem}, f.owner.PullChanges(0).SetlistItems, kind)
	}
}

func TestDeleteArrangement_ResetsItsItemsToTheDefault(t *testing.T) {
	t.Parallel()
	f := newFixture(apptest.Start(t))
	item := f.newItem()
	item.ArrangementID = new("a1")
	require.NotNil(t, apptest.Save(f.owner, item).ArrangementID)
	f.song.Arrangements[0].ID = "replacement"

	apptest.Save(f.owner, f.song)

	assert.Nil(t, f.owner.PullChanges(0).SetlistItems[0].ArrangementID)
}
