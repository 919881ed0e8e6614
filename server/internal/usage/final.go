package usage

import (
	"context"
	"time"

	"gorm.io/gorm"

	"versicle/server/internal/auth"
	"versicle/server/internal/database"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/room"
)

// MaxClockSkew is how far a final use may lie outside its session, since usedAt comes from the device's clock.
const MaxClockSkew = 15 * time.Minute

// FinalUses holds the uses that were still queued on a volunteer's device when the session ended.
type FinalUses struct {
	Uses []SongUse `json:"uses" maxItems:"1000"`
}

// logFinalUses is the only operation of an ended volunteer session, and succeeds once. It ignores the
// room's rehearsal, because the device may have switched that off and can no longer say so.
func (h handlers) logFinalUses(ctx context.Context, input *httpapi.Request[FinalUses]) (*httpapi.Empty, error) {
	return nil, h.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		session, err := h.sessions.ConsumeEndedVolunteer(db, httpapi.GetBearerToken(ctx))
		if err != nil {
			return err
		}
		usedRoom, err := database.FindOne[room.Room](db.Where("id = ? AND owner_id = ?", session.RoomID, session.UserID))
		if err != nil {
			return err
		}
		for _, use := range limitToSession(input.Body.Uses, session) {
			if usedRoom != nil {
				use.Room = &RoomDetails{Name: usedRoom.Name, TimeZone: usedRoom.TimeZone}
			}
			if err := insertReportedLog(db, session.UserID, session.RoomID, use); err != nil {
				return err
			}
		}
		return nil
	})
}

// limitToSession clamps each usedAt to the session's lifetime, and drops a use that this moves by more than MaxClockSkew.
func limitToSession(uses []SongUse, session auth.EndedVolunteerSession) []SongUse {
	var limitedUses []SongUse
	for _, use := range uses {
		reportedAt := use.UsedAt
		if reportedAt.Before(session.StartedAt) {
			use.UsedAt = session.StartedAt
		} else if reportedAt.After(session.EndedAt) {
			use.UsedAt = session.EndedAt
		}
		if use.UsedAt.Sub(reportedAt).Abs() <= MaxClockSkew {
			limitedUses = append(limitedUses, use)
		}
	}
	return limitedUses
}
