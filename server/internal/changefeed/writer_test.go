package changefeed_test

import (
	"context"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/app"
	"versicle/server/internal/apptest"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/events"
	"versicle/server/internal/livetest"
)

func TestWrite_AnnouncesTheOwner(t *testing.T) {
	t.Parallel()
	ownerIDs := make(chan string, 1)
	guest := apptest.Start(t, apptest.WithSetup(func(a *app.App) {
		events.Subscribe(a.Events, events.RecordsChanged, func(ownerID string) { ownerIDs <- ownerID })
	})).CreateGuest()

	apptest.Save(guest, apptest.NewTimer(60))

	require.Len(t, ownerIDs, 1)
	assert.Equal(t, guest.User.ID, <-ownerIDs)
}

func TestWrite_RollsBackWhenAnObserverRefuses(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t, apptest.WithSetup(func(a *app.App) {
		a.Writer.Observe(func(_ context.Context, tx *changefeed.Tx) error {
			tx.AfterCommit(func() { t.Error("AfterCommit callback ran after a rollback") })
			return apierror.Forbidden("refused")
		})
	})).CreateGuest()

	guest.PutRecord(apptest.NewTimer(60)).RequireStatus(http.StatusForbidden)

	assert.Empty(t, guest.PullChanges(0).Timers)
}

func TestWrite_CursorDoesNotSkipATransactionThatCommitsLate(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	guest := server.CreateGuest()
	var laterWrite sync.WaitGroup
	var cursor int64

	require.NoError(t, server.Writer.Write(t.Context(), guest.User.ID, func(tx *changefeed.Tx) error {
		require.NoError(t, tx.Save(apptest.NewTimer(60)))
		laterWrite.Go(func() { guest.PutRecord(apptest.NewTimer(120)) })
		livetest.WaitUntil(t, "the later write waits for the lock", func() bool {
			var waiterCount int64
			server.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&waiterCount)
			return waiterCount > 0
		})
		cursor = guest.PullChanges(0).Cursor
		return nil
	}))
	laterWrite.Wait()

	assert.Len(t, guest.PullChanges(cursor).Timers, 2)
}

func TestWriteOnce_GivesARetryTheFirstResultWithoutUndoingALaterEdit(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	retryingClient, original := guest.WithHeader("Idempotency-Key", "key"), apptest.NewSong("Amazing Grace", "Amazing grace")
	firstResult := apptest.Save(retryingClient, original)
	edited := *firstResult
	edited.Title = "Amazing Grace (edited)"
	stored := apptest.Save(guest, &edited)

	assert.Equal(t, firstResult, apptest.Save(retryingClient, original))

	songs := guest.PullChanges(0).Songs
	require.Len(t, songs, 1)
	assert.Equal(t, stored.Title, songs[0].Title)
}

func TestWriteOnce_AppliesConcurrentRetriesOnce(t *testing.T) {
	t.Parallel()
	guest, timer := apptest.Start(t).CreateGuest().WithHeader("Idempotency-Key", "key"), apptest.NewTimer(60)

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { assert.Equal(t, http.StatusOK, guest.PutRecord(timer).Status) })
	}
	group.Wait()

	assert.EqualValues(t, 1, guest.PullChanges(0).Cursor)
}

func TestWriteOnce_RetriedDeletionKeepsARestoredRecord(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	retryingClient, timer := guest.WithHeader("Idempotency-Key", "key"), apptest.Save(guest, apptest.NewTimer(60))
	retryingClient.DeleteRecord(timer)
	apptest.Save(guest, timer)

	retryingClient.DeleteRecord(timer)

	assert.Len(t, guest.PullChanges(0).Timers, 1)
}

func TestWriteOnce_DoesNotGiveAResultToAnotherOwner(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	timer := apptest.Save(server.CreateGuest().WithHeader("Idempotency-Key", "key"), apptest.NewTimer(60))

	server.CreateGuest().WithHeader("Idempotency-Key", "key").PutRecord(timer).RequireError(http.StatusNotFound, apierror.CodeNotFound)
}
