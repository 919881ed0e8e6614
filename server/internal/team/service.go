// Package team lets an owner invite volunteers to one room and revoke them.
package team

import (
	"net/http"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/jobs"
	"versicle/server/internal/ratelimit"
)

// Service implements the team operations.
type Service struct {
	DB        *gorm.DB
	Clock     clockwork.Clock
	Sessions  *auth.Sessions
	Writer    *changefeed.Writer
	CodeGuard *ratelimit.CodeGuard
	PublicURL string
}

// Register adds the team operations, the cascade from rooms and the clean-up task.
func (s *Service) Register(api *httpapi.API, runner *jobs.Runner) {
	httpapi.Register(api, httpapi.Operation{
		ID: "createInvitation", Method: http.MethodPost, Path: "/rooms/{id}/invitations",
		Summary: "Create a single-use invitation to a room",
	}, s.createInvitation)
	httpapi.Register(api, httpapi.Operation{
		ID: "acceptInvitation", Method: http.MethodPost, Path: "/invitations/accept",
		Summary: "Start a volunteer's session", Access: httpapi.AccessPublic,
	}, s.acceptInvitation)
	httpapi.Register(api, httpapi.Operation{
		ID: "listVolunteers", Method: http.MethodGet, Path: "/rooms/{id}/volunteers", Summary: "List a room's volunteers",
	}, s.listVolunteers)
	httpapi.Register(api, httpapi.Operation{
		ID: "revokeVolunteer", Method: http.MethodDelete, Path: "/volunteers/{id}", Summary: "Revoke a volunteer's session",
	}, s.revokeVolunteer)
	s.Writer.Observe(revokeVolunteersOfDeletedRooms)
	runner.Schedule("@daily", "team:delete-expired-invitations", s.deleteExpiredInvitations)
}
