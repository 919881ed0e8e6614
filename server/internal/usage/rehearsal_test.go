package usage_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apptest"
)

func TestRehearsal_KeepsSongsOutOfTheLog(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.startRehearsal()

	f.ShowSlide(f.item, 0)
	f.clock.Advance(3*time.Hour - time.Second)
	f.ShowSlide(f.item, 1)

	assert.Empty(t, f.listLogs())
}

func TestRehearsal_EndsAfterThreeHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.setRehearsal(new(f.clock.Now().Add(24 * time.Hour)))

	f.clock.Advance(3 * time.Hour)
	f.ShowSlide(f.item, 0)

	assert.Len(t, f.listLogs(), 1)
}

func TestRehearsal_EndsWhenSwitchedOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.startRehearsal()
	f.ShowSlide(f.item, 0)

	f.setRehearsal(nil)
	f.ShowSlide(f.item, 1)

	assert.Len(t, f.listLogs(), 1)
}

func TestRehearsal_SurvivesARoomRename(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.startRehearsal()

	f.Name = "Main hall"

	assert.NotNil(t, apptest.Save(f.Owner, f.Room.Room).RehearsalUntil)
}

func TestRehearsal_ExcludesOnlyOfflineUsesWithinIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.startRehearsal()
	f.clock.Advance(5 * time.Hour)

	f.logOfflineUses(f.song, "2026-06-06T10:00:00+01:00", "2026-06-07T11:00:00+01:00")

	assert.Equal(t, []string{"2026-06-06"}, f.listDates())
}
