package room_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/room"
	"versicle/server/internal/setlist"
)

const expiredIdleTime = room.GuestIdleTimeout + time.Hour

func createIdleRoom(t *testing.T, server *apptest.Server, owner *apptest.Client, idleTime time.Duration) string {
	roomID := apptest.Save(owner, apptest.NewRoom()).ID
	require.NoError(t, server.DB.Exec("UPDATE rooms SET last_used_at = ? WHERE id = ?", time.Now().Add(-idleTime), roomID).Error)
	return roomID
}

func listRoomIDsAfterCleanup(t *testing.T, server *apptest.Server) []string {
	require.NoError(t, server.RoomActivity.DeleteIdleGuestRooms(t.Context()))
	var roomIDs []string
	require.NoError(t, server.DB.Model(&room.Room{}).Pluck("id", &roomIDs).Error)
	return roomIDs
}

func TestDeleteIdleGuestRooms_DeletesOnlyRoomsIdleFor30Days(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	guest := server.CreateGuest()
	createIdleRoom(t, server, guest, expiredIdleTime)
	recentRoomID := createIdleRoom(t, server, guest, room.GuestIdleTimeout-time.Hour)

	assert.Equal(t, []string{recentRoomID}, listRoomIDsAfterCleanup(t, server))
}

func TestDeleteIdleGuestRooms_KeepsTheGuestsSessionAndSongs(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	guest := server.CreateGuest()
	apptest.Save(guest, apptest.NewSong("Amazing Grace", "Amazing grace"))
	createIdleRoom(t, server, guest, expiredIdleTime)

	require.Empty(t, listRoomIDsAfterCleanup(t, server))

	assert.Len(t, guest.PullChanges(0).Songs, 1)
}

func TestDeleteIdleGuestRooms_KeepsAnAccountsRoom(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	roomID := createIdleRoom(t, server, server.CreateAccount("leader@example.org"), expiredIdleTime)

	assert.Equal(t, []string{roomID}, listRoomIDsAfterCleanup(t, server))
}

func TestDeleteIdleGuestRooms_KeepsARoomWhoseSetlistWasEdited(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	guest := server.CreateGuest()
	roomID := createIdleRoom(t, server, guest, expiredIdleTime)

	apptest.Save(guest, apptest.NewItem(roomID, setlist.KindTimer, apptest.Save(guest, apptest.NewTimer(60)).ID))

	assert.Equal(t, []string{roomID}, listRoomIDsAfterCleanup(t, server))
}

func TestMarkUsed_SendsLastUsedAtThroughTheChangeFeed(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	guest := server.CreateGuest()
	roomID := createIdleRoom(t, server, guest, expiredIdleTime)
	pageBefore := guest.PullChanges(0)

	require.NoError(t, server.RoomActivity.MarkUsed(t.Context(), roomID))

	rooms := guest.PullChanges(pageBefore.Cursor).Rooms
	require.Len(t, rooms, 1)
	assert.Greater(t, rooms[0].LastUsedAt.Sub(pageBefore.Rooms[0].LastUsedAt), room.GuestIdleTimeout)
}
