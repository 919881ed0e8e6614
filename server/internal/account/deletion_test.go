package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/account"
	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/mediaslide"
	"versicle/server/internal/setlist"
)

var deletionRequest = account.DeletionRequest{Password: apptest.Password}

func TestDeleteAccount_LeavesNoRowThatMentionsTheUserOrTheRoom(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	owner := server.CreateAccount(email).WithHeader("Idempotency-Key", "key")
	roomID := apptest.Save(owner, apptest.NewRoom()).ID
	songID := apptest.Save(owner, apptest.NewSong("Amazing Grace", "Amazing grace")).ID
	apptest.Save(owner, apptest.NewItem(roomID, setlist.KindSong, songID))
	apptest.Save(owner, apptest.NewPlaylist(songID))
	apptest.Save(owner, apptest.NewStyle(roomID, "main"))
	apptest.Save(owner, apptest.NewMediaSlide(mediaslide.KindImage))
	owner.CreateVolunteer(roomID)
	owner.CreateInvitation(roomID)

	owner.Post("/account/deletion", deletionRequest).RequireStatus(http.StatusNoContent)

	tableNames, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	require.Contains(t, tableNames, "songs")
	for _, tableName := range tableNames {
		var rowCount int64
		require.NoError(t, server.DB.Table(tableName).Where(tableName+"::text ~ ?", owner.User.ID+"|"+roomID).Count(&rowCount).Error)
		assert.Zero(t, rowCount, tableName)
	}
}

func TestDeleteAccount_KeepsOtherUsersRecords(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	otherUser := server.CreateGuest()
	apptest.Save(otherUser, apptest.NewRoom())

	server.CreateAccount(email).Post("/account/deletion", deletionRequest).RequireStatus(http.StatusNoContent)

	assert.Len(t, otherUser.PullChanges(0).Rooms, 1)
}

func TestDeleteAccount_RequiresThePassword(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).CreateAccount(email)

	owner.Post("/account/deletion", account.DeletionRequest{}).RequireError(http.StatusForbidden, apierror.CodeInvalidCredentials)
}

func TestDeleteAccount_DeletesAGuestWithoutAPassword(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()

	guest.Post("/account/deletion", account.DeletionRequest{}).RequireStatus(http.StatusNoContent)

	guest.RequireRevoked()
}

func TestDeleteAccount_SendsAConfirmationMail(t *testing.T) {
	t.Parallel()
	server, inbox := startWithMail(t)
	owner := server.CreateAccount(email)
	inbox.ReceiveMail()

	owner.Post("/account/deletion", deletionRequest).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Your Versicle account has been deleted", inbox.ReceiveMail().Subject)
}
