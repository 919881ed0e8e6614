package auth

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"versicle/server/internal/apierror"
)

// EndedVolunteerSession records a volunteer's revoked session. Its token fails Authenticate, and is
// accepted once by ConsumeEndedVolunteer.
type EndedVolunteerSession struct {
	ID        string
	UserID    string
	RoomID    string
	StartedAt time.Time
	EndedAt   time.Time
}

// RecordEndedVolunteers stores an EndedVolunteerSession for each volunteer among deletedSessions.
func RecordEndedVolunteers(db *gorm.DB, deletedSessions []Session, endedAt time.Time) error {
	for _, session := range deletedSessions {
		if session.VolunteerRoomID == nil {
			continue
		}
		err := db.Create(&EndedVolunteerSession{
			ID: session.ID, UserID: session.UserID, RoomID: *session.VolunteerRoomID,
			StartedAt: session.CreatedAt, EndedAt: endedAt,
		}).Error
		if err != nil {
			return fmt.Errorf("record ended session %q: %w", session.ID, err)
		}
	}
	return nil
}

// ConsumeEndedVolunteer deletes and returns the ended session that token names. Any other token gives `unauthorized`.
func (s *Sessions) ConsumeEndedVolunteer(db *gorm.DB, token string) (EndedVolunteerSession, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return EndedVolunteerSession{}, err
	}
	var sessions []EndedVolunteerSession
	if err := db.Clauses(clause.Returning{}).Where("id = ?", sessionID).Delete(&sessions).Error; err != nil {
		return EndedVolunteerSession{}, fmt.Errorf("delete ended session %q: %w", sessionID, err)
	}
	if len(sessions) == 0 {
		return EndedVolunteerSession{}, apierror.Unauthorized()
	}
	return sessions[0], nil
}
