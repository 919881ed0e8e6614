package apptest

import (
	"net/http"
	"strconv"

	"versicle/server/internal/account"
	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/changes"
	"versicle/server/internal/team"
)

// Password is the password of every account that CreateAccount makes.
const Password = "correct horse battery"

// CreateAccount returns the client of a new account.
func (s *Server) CreateAccount(email string) *Client {
	s.t.Helper()
	client := s.CreateGuest()
	client.Grant = Decode[auth.Grant](client.Post("/auth/upgrade", account.Credentials{Email: email, Password: Password}))
	return client
}

// LogIn returns the client of another session of an account that CreateAccount made.
func (s *Server) LogIn(email string) *Client {
	s.t.Helper()
	return s.StartSession("/auth/login", account.Credentials{Email: email, Password: Password})
}

// CreateInvitation returns an invitation to one of the client's rooms.
func (c *Client) CreateInvitation(roomID string) team.Invitation {
	c.server.t.Helper()
	return Decode[team.Invitation](c.Post("/rooms/"+roomID+"/invitations", nil))
}

// CreateVolunteer returns the client of a new volunteer in one of the client's rooms.
func (c *Client) CreateVolunteer(roomID string) *Client {
	c.server.t.Helper()
	return c.server.StartSession("/invitations/accept", team.InvitationAcceptance{Code: c.CreateInvitation(roomID).Code, Name: "Sound desk"})
}

// RequireRevoked fails the test unless the server refuses the client's token.
func (c *Client) RequireRevoked() {
	c.server.t.Helper()
	c.Get("/changes").RequireError(http.StatusUnauthorized, apierror.CodeUnauthorized)
}

// PullChanges returns the page of the change feed that follows cursor.
func (c *Client) PullChanges(cursor int64) changes.Page {
	c.server.t.Helper()
	return Decode[changes.Page](c.Get("/changes?cursor=" + strconv.FormatInt(cursor, 10)))
}
