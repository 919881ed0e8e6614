package live_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apierror"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/setlist"
)

func newReplay(item *setlist.Item, slideIndex int, sinceRev int64) live.Command {
	command := livetest.NewMove(item, slideIndex)
	command.OfflineSinceRev = &sinceRev
	return command
}

func TestOfflineReplay_AppliesIfNoOtherSessionMoved(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A", "B", "C")
	colleague := room.ConnectOperator(room.Owner.CreateVolunteer(room.ID))
	sinceRev := colleague.ApplyCommand(livetest.NewMove(item, 0)).Rev
	room.ShowSlide(item, 1)
	colleague.ApplyCommand(live.Command{StageMessage: new("Repeat chorus")})

	assert.Equal(t, "C", room.Operator.ApplyCommand(newReplay(item, 2, sinceRev)).Slide.Text)
}

func TestOfflineReplay_IsSupersededByAColleaguesMove(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A", "B", "C")
	sinceRev := room.ShowSlide(item, 0).Rev
	room.ConnectOperator(room.Owner.CreateVolunteer(room.ID)).ApplyCommand(livetest.NewMove(item, 2))

	room.Operator.RequireCommandError(newReplay(item, 1, sinceRev), apierror.CodeSuperseded)

	assert.Equal(t, "C", room.GetLiveState().Slide.Text)
}

func TestOfflineReplay_IsSupersededByAColleaguesBlankBeforeAnOwnMove(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A", "B")
	room.ConnectOperator(room.Owner.CreateVolunteer(room.ID)).ApplyCommand(live.Command{Blank: live.BlankBlack})
	room.ShowSlide(item, 0)

	room.Operator.RequireCommandError(newReplay(item, 1, 0), apierror.CodeSuperseded)
}

func TestOfflineReplay_IsNotSupersededByAutoAdvance(t *testing.T) {
	t.Parallel()
	room, clock := startAutoAdvancingRoom(t)
	item := room.AddNotice("A\n\nB", 5)
	sinceRev := room.ShowSlide(item, 0).Rev
	clock.Advance(5 * time.Second)
	room.Operator.WaitForText("B")

	assert.Equal(t, "A", room.Operator.ApplyCommand(newReplay(item, 0, sinceRev)).Slide.Text)
}
