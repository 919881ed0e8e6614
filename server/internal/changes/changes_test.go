package changes_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/changes"
)

func TestListChanges_EncodesEmptyCollectionsAsArrays(t *testing.T) {
	t.Parallel()
	body := string(apptest.Start(t).CreateGuest().Get("/changes").Body)

	assert.Contains(t, body, `"songs":[]`)
	assert.NotContains(t, body, "null")
}

func TestListChanges_ReturnsOnlyRecordsAfterTheCursor(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	apptest.Save(guest, apptest.NewTimer(60))
	cursor := guest.PullChanges(0).Cursor
	laterTimer := apptest.Save(guest, apptest.NewTimer(120))

	timers := guest.PullChanges(cursor).Timers

	require.Len(t, timers, 1)
	assert.Equal(t, *laterTimer, timers[0])
}

func TestListChanges_ReportsADeletion(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	timer := apptest.Save(guest, apptest.NewTimer(60))

	guest.DeleteRecord(timer)

	page := guest.PullChanges(0)
	assert.Empty(t, page.Timers)
	assert.Equal(t, []changefeed.Deletion{{Collection: changefeed.Timers, ID: timer.ID}}, page.Deletions)
}

func TestListChanges_OmitsTheDeletionOfARestoredRecord(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	timer := apptest.Save(guest, apptest.NewTimer(60))
	guest.DeleteRecord(timer)

	apptest.Save(guest, timer)

	page := guest.PullChanges(0)
	assert.Len(t, page.Timers, 1)
	assert.Empty(t, page.Deletions)
}

func TestListChanges_PagesAcrossCollections(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	guest := server.CreateGuest()
	require.NoError(t, server.Writer.Write(t.Context(), guest.User.ID, func(tx *changefeed.Tx) error {
		for range changes.PageSize/2 + 1 {
			require.NoError(t, tx.Save(apptest.NewTimer(60)))
			require.NoError(t, tx.Save(apptest.NewTextSlide("Notices")))
		}
		return nil
	}))

	firstPage := guest.PullChanges(0)
	lastPage := guest.PullChanges(firstPage.Cursor)

	assert.Equal(t, changes.PageSize, len(firstPage.Timers)+len(firstPage.TextSlides))
	assert.EqualValues(t, 2, firstPage.RemainingCount)
	assert.True(t, firstPage.HasMore)
	assert.Equal(t, 2, len(lastPage.Timers)+len(lastPage.TextSlides))
	assert.False(t, lastPage.HasMore)
}

func TestListChanges_HidesAnotherRoomsDeletionsFromAVolunteer(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).CreateGuest()
	volunteer := owner.CreateVolunteer(apptest.Save(owner, apptest.NewRoom()).ID)

	owner.DeleteRecord(apptest.Save(owner, apptest.NewRoom()))

	assert.Empty(t, volunteer.PullChanges(0).Deletions)
}

func TestListChanges_HidesTheOwnersEmailFromAVolunteer(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).CreateAccount("leader@example.org")
	volunteer := owner.CreateVolunteer(apptest.Save(owner, apptest.NewRoom()).ID)

	assert.Empty(t, volunteer.PullChanges(0).User.Email)
}

func TestListChanges_ReturnsAtMostLimitChanges(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	for range 3 {
		apptest.Save(guest, apptest.NewTimer(60))
	}

	page := apptest.Decode[changes.Page](guest.Get("/changes?limit=2"))

	assert.Len(t, page.Timers, 2)
	assert.True(t, page.HasMore)
}
