package collection_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/collection"
	"versicle/server/internal/textslide"
	"versicle/server/internal/timer"
)

func TestList_PagesInOrderOfChange(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	first, second := apptest.Save(guest, apptest.NewTimer(60)), apptest.Save(guest, apptest.NewTimer(120))

	firstPage := apptest.Decode[collection.Page[timer.Timer]](guest.Get("/timers?limit=1"))
	lastPage := apptest.Decode[collection.Page[timer.Timer]](guest.Get(fmt.Sprintf("/timers?limit=1&cursor=%d", firstPage.Cursor)))

	assert.Equal(t, []timer.Timer{*first}, firstPage.Items)
	assert.True(t, firstPage.HasMore)
	assert.Equal(t, []timer.Timer{*second}, lastPage.Items)
	assert.False(t, lastPage.HasMore)
}

func TestPut_ReplacesFieldsWithZeroValues(t *testing.T) {
	t.Parallel()
	guest, slide := apptest.Start(t).CreateGuest(), apptest.NewTextSlide("Notices")
	slide.Notes, slide.AutoAdvanceSec = "Read slowly", new(10)
	slide = apptest.Save(guest, slide)
	slide.Notes, slide.AutoAdvanceSec = "", nil

	apptest.Save(guest, slide)

	assert.Equal(t, slide, apptest.Decode[*textslide.TextSlide](guest.Get(apptest.GetPath(slide))))
}

func TestPut_StoresTextUnchanged(t *testing.T) {
	t.Parallel()
	const text = "'); DROP TABLE songs; -- <b>? @name $1</b> \\ 奇异恩典 🎵"
	guest := apptest.Start(t).CreateGuest()

	apptest.Save(guest, apptest.NewTextSlide(text))

	assert.Equal(t, text, guest.PullChanges(0).TextSlides[0].Text)
}

func TestPut_RejectsANulCharacter(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()

	guest.PutRecord(apptest.NewTextSlide("a\x00b")).RequireError(http.StatusUnprocessableEntity, apierror.CodeValidationFailed)
	guest.PutRecord(apptest.NewSong("Title", "a\x00b")).RequireError(http.StatusUnprocessableEntity, apierror.CodeValidationFailed)
}

func TestPut_IgnoresTheOwnerIDInTheBody(t *testing.T) {
	t.Parallel()
	server, record := apptest.Start(t), apptest.NewTimer(60)
	guest := server.CreateGuest()
	record.OwnerID = server.CreateGuest().User.ID

	assert.Equal(t, guest.User.ID, apptest.Save(guest, record).OwnerID)
}

func TestPut_LeavesAnotherOwnersRecordUnchanged(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	owner := server.CreateGuest()
	record := apptest.Save(owner, apptest.NewTimer(60))
	record.DurationSec = 1

	server.CreateGuest().PutRecord(record).RequireError(http.StatusNotFound, apierror.CodeNotFound)

	assert.Equal(t, 60, owner.PullChanges(0).Timers[0].DurationSec)
}

func TestPut_RejectsABodyIDThatDiffersFromThePath(t *testing.T) {
	t.Parallel()
	apptest.Start(t).CreateGuest().Put("/timers/another-id", apptest.NewTimer(60)).RequireInvalidField("id")
}

func TestDelete_SucceedsForADeletedRecord(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	record := apptest.Save(guest, apptest.NewTimer(60))
	guest.DeleteRecord(record)

	guest.Delete(apptest.GetPath(record)).RequireStatus(http.StatusNoContent)
}
