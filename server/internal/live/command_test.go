package live_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/setlist"
)

func TestMove_ReachesDisplayAndFollower(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("Blessed assurance", "This is my story")
	main, follower := room.ConnectDisplay(live.RoleMain), room.ConnectFollower()

	rev := room.ShowSlide(item, 1).Rev

	assert.Equal(t, "This is my story", main.WaitForRev(rev).Slide.Text)
	assert.Equal(t, "This is my story", follower.WaitForRev(rev).Slide.Text)
}

func TestMove_RaisesRevByOne(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A", "B")
	firstRev := room.ShowSlide(item, 0).Rev

	assert.Equal(t, firstRev+1, room.ShowSlide(item, 1).Rev)
}

func TestMove_SplitsATextSlideAtBlankLines(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddItem(setlist.KindText, apptest.Save(room.Owner, apptest.NewTextSlide("Welcome\n\nCoffee at 11")).ID)

	assert.Equal(t, "Coffee at 11", room.ShowSlide(item, 1).Slide.Text)
}

func TestMove_PrefersTheSectionAnchorToAStaleIndex(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	command := livetest.NewMove(room.AddLyrics("A\n\nB", "Chorus"), 1)
	command.Move.SectionID = "s2"

	assert.Equal(t, "Chorus", room.Operator.ApplyCommand(command).Slide.Text)
}

func TestMove_RejectsAnIndexOutOfRange(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)

	refusal := room.Operator.SendCommand(livetest.NewMove(room.AddLyrics("A", "B"), 9)).Error

	assert.Equal(t, apierror.CodeValidationFailed, refusal.Code)
	assert.Equal(t, "slideIndex 9 out of range: slideCount is 2", refusal.Message)
}

func TestMove_RejectsAnotherRoomsItem(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	foreignItem := livetest.CreateRoom(t, room.Server).AddLyrics("A")

	room.Operator.RequireCommandError(livetest.NewMove(foreignItem, 0), apierror.CodeNotFound)
}

func TestCommand_RepeatedIDIsNotAppliedAgain(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A", "B")
	repeated := livetest.NewMove(item, 0)
	repeated.ID = "repeated"
	room.Operator.ApplyCommand(repeated)
	expected := room.ShowSlide(item, 1)

	assert.Equal(t, expected, room.Operator.ApplyCommand(repeated))
}

func TestCommand_AppliesNoFieldIfOneIsRefused(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	command := live.Command{Blank: live.BlankBlack, Timer: &live.TimerChange{Action: live.TimerStart, TimerID: "missing"}}

	room.Operator.RequireCommandError(command, apierror.CodeNotFound)

	assert.False(t, room.GetLiveState().Blanked)
}

func TestBlank_SurvivesAMove(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	room.Operator.ApplyCommand(live.Command{Blank: live.BlankBlack})

	update := room.ShowSlide(room.AddLyrics("A"), 0)

	assert.True(t, update.Blanked)
	assert.Equal(t, live.BlankBlack, update.BlankMode)
}

func TestBlank_NoneUnblanks(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	room.Operator.ApplyCommand(live.Command{Blank: live.BlankClear})

	assert.False(t, room.Operator.ApplyCommand(live.Command{Blank: live.BlankNone}).Blanked)
}
