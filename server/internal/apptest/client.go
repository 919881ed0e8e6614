package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
)

// Client calls one Server with one bearer token.
type Client struct {
	auth.Grant
	server *Server
	header http.Header
}

// RawBody is a request body that is not JSON.
type RawBody struct {
	ContentType string
	Content     []byte
}

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client that sends token, or no Authorization header if token is "".
func (s *Server) NewClient(token string) *Client {
	return &Client{Grant: auth.Grant{Token: token}, server: s, header: http.Header{"Content-Type": {"application/json"}}}
}

// StartSession posts body to an operation that returns an AuthSession, and returns that session's client.
func (s *Server) StartSession(path string, body any) *Client {
	s.t.Helper()
	client := s.NewClient("")
	client.Grant = Decode[auth.Grant](client.Post(path, body))
	return client
}

// CreateGuest returns the client of a new guest.
func (s *Server) CreateGuest() *Client {
	s.t.Helper()
	return s.StartSession("/auth/guest", nil)
}

// WithHeader returns a copy of the client that also sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request. body is nil, a RawBody, an io.Reader that is sent unchanged, or a value to encode as JSON.
func (c *Client) Send(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	if raw, isRaw := body.(RawBody); isRaw {
		return c.WithHeader("Content-Type", raw.ContentType).Send(method, path, bytes.NewReader(raw.Content))
	}
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		reader = bytes.NewReader(encoded)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, reader)
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t}
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
}

// RequireError fails the test unless the response is an error with the expected status and code.
func (r Response) RequireError(expectedStatus int, expectedCode string) apierror.Error {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var apiError apierror.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &apiError))
	require.Equal(r.t, expectedCode, apiError.Code)
	return apiError
}

// RequireInvalidField fails the test unless the response is a validation error for the expected field.
func (r Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	require.Equal(r.t, expectedField, r.RequireError(http.StatusUnprocessableEntity, apierror.CodeValidationFailed).Field)
}

// Decode requires status 200 and returns the decoded body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
