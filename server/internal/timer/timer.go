// Package timer stores countdown and count-up timers.
package timer

import (
	"versicle/server/internal/apierror"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/collection"
	"versicle/server/internal/httpapi"
)

// Values of Timer.Mode.
const (
	ModeDown = "down"
	ModeUp   = "up"
)

// Timer is a timer's definition. Its running state is part of the live state.
type Timer struct {
	changefeed.Meta
	Mode        string  `json:"mode" enum:"down,up"`
	DurationSec int     `json:"durationSec" minimum:"0" maximum:"86400"`
	Label       string  `json:"label" maxLength:"200"`
	TargetTime  *string `json:"targetTime" pattern:"^([01][0-9]|2[0-3]):[0-5][0-9]$" doc:"HH:MM in the room's time zone."`
}

// GetCollection implements changefeed.Record.
func (*Timer) GetCollection() changefeed.Collection { return changefeed.Timers }

// Register adds the timer operations.
func Register(dependencies collection.Dependencies) {
	collection.Register(dependencies, collection.Definition[Timer, *Timer]{
		Name: "Timer", Path: "/timers", PutAccess: httpapi.AccessVolunteer, Put: putTimer,
	})
}

func putTimer(tx *changefeed.Tx, timer, _ *Timer) (*Timer, error) {
	if timer.Mode == ModeDown && timer.DurationSec == 0 && timer.TargetTime == nil {
		return nil, apierror.Validation("durationSec", "a countdown needs a positive durationSec or a targetTime")
	}
	return timer, tx.Save(timer)
}
