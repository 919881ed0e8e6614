package room_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/room"
	"versicle/server/internal/setlist"
)

func newNamedRoom(name string) *room.Room {
	record := apptest.NewRoom()
	record.Name = name
	return record
}

func TestPutRoom_RequiresANameOf1To60Characters(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	for _, name := range []string{"", "   ", strings.Repeat("a", 61)} {
		guest.PutRecord(newNamedRoom(name)).RequireInvalidField("name")
	}
	guest.PutRecord(newNamedRoom(strings.Repeat("é", 60))).RequireStatus(http.StatusOK)
}

func TestPutRoom_RejectsAnUnknownTimeZone(t *testing.T) {
	t.Parallel()
	record := apptest.NewRoom()
	record.TimeZone = "Europe/Atlantis"

	apptest.Start(t).CreateGuest().PutRecord(record).RequireInvalidField("timeZone")
}

func TestPutRoom_KeepsTheServersFollowCode(t *testing.T) {
	t.Parallel()
	guest, record := apptest.Start(t).CreateGuest(), apptest.NewRoom()
	record.FollowCode = "chosen"
	followCode := apptest.Save(guest, record).FollowCode

	assert.Regexp(t, `^[A-Z2-9]{6}$`, followCode)
	assert.Equal(t, followCode, apptest.Save(guest, record).FollowCode)
}

func TestPutRoom_DoesNotRestoreADeletedRoom(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	record := apptest.Save(guest, apptest.NewRoom())
	guest.DeleteRecord(record)

	guest.PutRecord(record).RequireError(http.StatusGone, apierror.CodeRecordDeleted)
}

func TestRegenerateFollowCode_StoresANewCode(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	original := apptest.Save(guest, apptest.NewRoom())

	regenerated := apptest.Decode[room.Room](guest.Post("/rooms/"+original.ID+"/follow-code", nil))

	assert.NotEqual(t, original.FollowCode, regenerated.FollowCode)
	assert.Equal(t, regenerated.FollowCode, guest.PullChanges(0).Rooms[0].FollowCode)
}

func TestDeleteRoom_DeletesItsItemsAndStylesButNotTheLibrary(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	record := apptest.Save(guest, apptest.NewRoom())
	item := apptest.Save(guest, apptest.NewItem(record.ID, setlist.KindTimer, apptest.Save(guest, apptest.NewTimer(60)).ID))
	style := apptest.Save(guest, apptest.NewStyle(record.ID, "main"))

	guest.DeleteRecord(record)

	assert.ElementsMatch(t, []changefeed.Deletion{
		{Collection: changefeed.Rooms, ID: record.ID},
		{Collection: changefeed.SetlistItems, ID: item.ID},
		{Collection: changefeed.Styles, ID: style.ID},
	}, guest.PullChanges(0).Deletions)
}
