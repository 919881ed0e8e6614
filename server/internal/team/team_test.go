package team_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/auth"
	"versicle/server/internal/ratelimit"
	"versicle/server/internal/team"
)

func createRoom(t *testing.T, options ...apptest.Option) (owner *apptest.Client, roomID string) {
	owner = apptest.Start(t, options...).CreateAccount("leader@example.org")
	return owner, apptest.Save(owner, apptest.NewRoom()).ID
}

func acceptInvitation(client *apptest.Client, code string) apptest.Response {
	return client.Post("/invitations/accept", team.InvitationAcceptance{Code: code, Name: "Sound desk"})
}

func listVolunteers(owner *apptest.Client, roomID string) []team.Volunteer {
	return apptest.Decode[team.VolunteerList](owner.Get("/rooms/" + roomID + "/volunteers")).Volunteers
}

func TestAcceptInvitation_GrantsTheRoomWithoutTheOwnersEmail(t *testing.T) {
	t.Parallel()
	owner, roomID := createRoom(t)

	grant := apptest.Decode[auth.Grant](acceptInvitation(owner, owner.CreateInvitation(roomID).Code))

	assert.Equal(t, &roomID, grant.VolunteerRoomID)
	assert.Equal(t, owner.User.ID, grant.User.ID)
	assert.Empty(t, grant.User.Email)
}

func TestAcceptInvitation_IgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	owner, roomID := createRoom(t)
	code := strings.ToLower(owner.CreateInvitation(roomID).Code)

	acceptInvitation(owner, " "+code[:4]+"-"+code[4:]).RequireStatus(http.StatusOK)
}

func TestAcceptInvitation_AdmitsOneOfSeveralConcurrentCallers(t *testing.T) {
	t.Parallel()
	owner, roomID := createRoom(t)
	code := owner.CreateInvitation(roomID).Code

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { acceptInvitation(owner, code) })
	}
	group.Wait()

	assert.Len(t, listVolunteers(owner, roomID), 1)
}

func TestAcceptInvitation_RejectsAnExpiredCode(t *testing.T) {
	t.Parallel()
	clock := clockwork.NewFakeClock()
	owner, roomID := createRoom(t, apptest.WithClock(clock))
	code := owner.CreateInvitation(roomID).Code

	clock.Advance(team.InvitationLifetime + time.Second)

	acceptInvitation(owner, code).RequireError(http.StatusGone, apierror.CodeExpired)
}

func TestAcceptInvitation_KeepsTheCodeAfterABlankName(t *testing.T) {
	t.Parallel()
	owner, roomID := createRoom(t)
	code := owner.CreateInvitation(roomID).Code
	owner.Post("/invitations/accept", team.InvitationAcceptance{Code: code, Name: " "}).RequireInvalidField("name")

	acceptInvitation(owner, code).RequireStatus(http.StatusOK)
}

func TestAcceptInvitation_RateLimitsWrongCodes(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, apptest.WithClock(clockwork.NewFakeClock())).NewClient("")
	for index := range ratelimit.MaxWrongCodes {
		acceptInvitation(client, fmt.Sprint(index)).RequireError(http.StatusNotFound, apierror.CodeUnknown)
	}

	acceptInvitation(client, "ANOTHER").RequireError(http.StatusTooManyRequests, apierror.CodeRateLimited)
}

func TestListVolunteers_ListsOnlyTheGivenRoom(t *testing.T) {
	t.Parallel()
	owner, roomID := createRoom(t)
	volunteer := owner.CreateVolunteer(roomID)
	owner.CreateVolunteer(apptest.Save(owner, apptest.NewRoom()).ID)

	volunteers := listVolunteers(owner, roomID)

	require.Len(t, volunteers, 1)
	assert.Equal(t, volunteer.SessionID, volunteers[0].ID)
	assert.Equal(t, "Sound desk", volunteers[0].Name)
}

func TestListVolunteers_ReportsTheLatestRequestAsLastSeen(t *testing.T) {
	t.Parallel()
	clock := clockwork.NewFakeClock()
	owner, roomID := createRoom(t, apptest.WithClock(clock))
	volunteer := owner.CreateVolunteer(roomID)
	clock.Advance(time.Hour)

	volunteer.PullChanges(0)

	assert.WithinDuration(t, clock.Now(), listVolunteers(owner, roomID)[0].LastSeenAt, time.Millisecond)
}

func TestRevokeVolunteer_EndsTheSession(t *testing.T) {
	t.Parallel()
	owner, roomID := createRoom(t)
	volunteer := owner.CreateVolunteer(roomID)

	owner.Delete("/volunteers/" + volunteer.SessionID).RequireStatus(http.StatusNoContent)

	volunteer.RequireRevoked()
}

func TestDeleteRoom_RevokesItsVolunteers(t *testing.T) {
	t.Parallel()
	owner, roomID := createRoom(t)
	volunteer := owner.CreateVolunteer(roomID)

	owner.Delete("/rooms/" + roomID).RequireStatus(http.StatusNoContent)

	volunteer.RequireRevoked()
}
