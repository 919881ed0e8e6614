// Package auth stores users and sessions and authenticates session tokens.
package auth

import (
	"time"

	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/database"
)

// User is a guest or an account holder, and the owner of records.
type User struct {
	ID                     string    `json:"id"`
	Email                  string    `json:"email" doc:"Empty for a guest and in a volunteer's session."`
	PasswordHash           string    `json:"-"`
	IsGuest                bool      `json:"isGuest"`
	CCLILicenceNumber      string    `json:"ccliLicenceNumber" gorm:"column:ccli_licence_number"`
	StreamingLicenceNumber string    `json:"streamingLicenceNumber"`
	LastSequence           int64     `json:"-"`
	CreatedAt              time.Time `json:"createdAt"`
}

// GetUser loads a session's user. A deleted user gives an `unauthorized` error.
func GetUser(db *gorm.DB, userID string) (User, error) {
	user, err := database.FindOne[User](db.Where("id = ?", userID))
	if err != nil {
		return User{}, err
	}
	if user == nil {
		return User{}, apierror.Unauthorized()
	}
	return *user, nil
}
