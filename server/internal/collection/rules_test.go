package collection_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/mediaslide"
)

func TestPutTextSlide_RejectsBlankText(t *testing.T) {
	t.Parallel()
	apptest.Start(t).CreateGuest().PutRecord(apptest.NewTextSlide(" \n\n ")).RequireInvalidField("text")
}

func TestPutTimer_RequiresADurationOrATargetTimeForACountdown(t *testing.T) {
	t.Parallel()
	guest, countdown := apptest.Start(t).CreateGuest(), apptest.NewTimer(0)
	guest.PutRecord(countdown).RequireInvalidField("durationSec")

	countdown.TargetTime = new("10:30")

	guest.PutRecord(countdown).RequireStatus(http.StatusOK)
}

func TestPutMediaSlide_IgnoresTheStoragePathInTheBody(t *testing.T) {
	t.Parallel()
	slide := apptest.NewMediaSlide(mediaslide.KindImage)
	slide.StoragePath = "another-owners-file"

	assert.Empty(t, apptest.Save(apptest.Start(t).CreateGuest(), slide).StoragePath)
}

func TestPutStyle_RejectsArbitraryCSSAsBackground(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	style := apptest.NewStyle(apptest.Save(guest, apptest.NewRoom()).ID, "main")
	style.Background = "url(image.png)"

	guest.PutRecord(style).RequireInvalidField("bg")
}

func TestPutStyle_RejectsAnIDOfAnotherRole(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	style := apptest.NewStyle(apptest.Save(guest, apptest.NewRoom()).ID, "main")
	style.Role = "stage"

	guest.PutRecord(style).RequireInvalidField("id")
}

func TestPutStyle_RejectsAnotherOwnersRoom(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	style := apptest.NewStyle(apptest.Save(server.CreateGuest(), apptest.NewRoom()).ID, "main")

	server.CreateGuest().PutRecord(style).RequireError(http.StatusNotFound, apierror.CodeNotFound)
}
