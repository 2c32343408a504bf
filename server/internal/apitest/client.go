package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apperror"
)

// Object is a JSON object. Numbers read from a response are float64, so compare them with EqualValues.
type Object map[string]any

// ID returns the id field.
func (o Object) ID() string {
	id, _ := o["id"].(string)
	return id
}

// With returns a copy of the object with changes applied.
func (o Object) With(changes Object) Object {
	merged := Object{}
	maps.Copy(merged, o)
	maps.Copy(merged, changes)
	return merged
}

// Client is one device, signed in unless it came from NewAnonymousClient.
type Client struct {
	UserID, Email, DeviceID   string
	AccessToken, RefreshToken string
	companyID                 string
	server                    *Server
}

// NewAnonymousClient returns a client without tokens.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s, DeviceID: uuid.NewString()}
}

// LogIn signs a user in on a new device.
func (s *Server) LogIn(email string) *Client {
	s.t.Helper()
	client := s.NewAnonymousClient()
	response := client.SendJSON(http.MethodPost, "/auth/login", Object{"email": email, "password": Password})
	require.Equal(s.t, http.StatusOK, response.Code, response.Body.String())
	var login struct {
		AccessToken, RefreshToken string
		User, Company             Object
	}
	response.DecodeJSON(&login)
	client.UserID, client.Email, client.companyID = login.User.ID(), email, login.Company.ID()
	client.AccessToken, client.RefreshToken = login.AccessToken, login.RefreshToken
	return client
}

// SendRequest sends body as it is, with the client's access token.
func (c *Client) SendRequest(method, path, contentType string, body io.Reader) Response {
	request := httptest.NewRequestWithContext(c.server.t.Context(), method, path, body)
	request.Header.Set("Content-Type", contentType)
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	recorder := httptest.NewRecorder()
	c.server.Handler.ServeHTTP(recorder, request)
	return Response{ResponseRecorder: recorder, t: c.server.t}
}

// SendJSON sends body encoded as JSON.
func (c *Client) SendJSON(method, path string, body any) Response {
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendRequest(method, path, "application/json", bytes.NewReader(encoded))
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	return c.SendRequest(http.MethodGet, path, "", nil)
}

// Response is a recorded response.
type Response struct {
	*httptest.ResponseRecorder
	t testing.TB
}

// DecodeJSON decodes the body into target.
func (r Response) DecodeJSON(target any) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal(r.Body.Bytes(), target), r.Body.String())
}

// GetObject returns the body as a JSON object.
func (r Response) GetObject() (object Object) {
	r.t.Helper()
	r.DecodeJSON(&object)
	return object
}

// GetErrorCode returns the code of an error response.
func (r Response) GetErrorCode() string {
	r.t.Helper()
	var body struct{ Error apperror.Error }
	r.DecodeJSON(&body)
	return body.Error.Code
}
