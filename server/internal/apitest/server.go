// Package apitest runs the assembled server on its own PostgreSQL database for tests through HTTP.
package apitest

import (
	"log/slog"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"feltvern.no/server/internal/account"
	"feltvern.no/server/internal/application"
	"feltvern.no/server/internal/auth"
	"feltvern.no/server/internal/config"
	"feltvern.no/server/internal/postgres"
	"feltvern.no/server/internal/postgres/postgrestest"
)

// Password is the password of every user that this package creates. It differs between runs.
var Password = uuid.NewString()

// StartTime is the initial time of a Server's clock: a Monday, 12:00 in Oslo.
var StartTime = time.Date(2026, time.June, 15, 10, 0, 0, 0, time.UTC)

// Server is the application with a clock that only the test moves.
type Server struct {
	*application.Application
	Settings config.Server
	t        testing.TB
	elapsed  *atomic.Int64
}

// NewServer returns a server on an empty database. Each option may change its settings.
func NewServer(t testing.TB, options ...func(*config.Server)) *Server {
	t.Helper()
	server := &Server{t: t, elapsed: new(atomic.Int64), Settings: config.Server{
		Database:  config.Database{URL: postgrestest.CreateDatabase(t)},
		JWTSecret: uuid.NewString(),
		Media:     config.Media{Directory: t.TempDir()},
	}}
	for _, applyOption := range options {
		applyOption(&server.Settings)
	}
	db, err := postgres.Open(server.Settings.Database.URL)
	require.NoError(t, err)
	t.Cleanup(func() { postgres.Close(db) })
	server.Application, err = application.New(server.Settings, application.Dependencies{
		DB:     db,
		Now:    server.Now,
		Hasher: auth.NewPasswordHasher(bcrypt.MinCost),
		Logger: slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
	})
	require.NoError(t, err)
	return server
}

// ForTest returns the same server, reporting failures to the subtest t.
func (s *Server) ForTest(t testing.TB) *Server {
	server := *s
	server.t = t
	return &server
}

// Now returns the time on the server's clock.
func (s *Server) Now() time.Time {
	return StartTime.Add(time.Duration(s.elapsed.Load()))
}

// AdvanceClock moves the server's clock forward.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.elapsed.Add(int64(duration))
}

// Company is a company with one signed-in user of each role and one active project.
type Company struct {
	*Server
	ID                        string
	ProjectID                 string
	Admin, Supervisor, Worker *Client
}

// NewCompany returns a company on a new server.
func NewCompany(t testing.TB) *Company {
	t.Helper()
	return NewServer(t).AddCompany()
}

// AddCompany creates another company on the server.
func (s *Server) AddCompany() *Company {
	s.t.Helper()
	admin, err := s.Accounts.CreateCompany(s.t.Context(), account.NewCompany{
		Name: "Test AS", OrgNumber: "981566378", AdminName: "admin", AdminEmail: NewEmail(), AdminPassword: Password,
	})
	require.NoError(s.t, err)
	return s.PopulateCompany(admin.Email)
}

// PopulateCompany adds the other users and the project to a company that has only its administrator.
func (s *Server) PopulateCompany(adminEmail string) *Company {
	s.t.Helper()
	admin := s.LogIn(adminEmail)
	company := &Company{Server: s, ID: admin.companyID, Admin: admin}
	company.Supervisor, company.Worker = company.AddUser("supervisor"), company.AddUser("worker")
	company.ProjectID = company.Admin.MustSave("project", Object{"number": "100", "name": "Culvert", "status": "active"}).ID()
	return company
}

// AddUser creates a user with the given role and signs them in.
func (c *Company) AddUser(role string) *Client {
	c.t.Helper()
	email := NewEmail()
	response := c.Admin.SendJSON(http.MethodPost, "/users", Object{"name": role, "email": email, "role": role, "password": Password})
	require.Equal(c.t, http.StatusCreated, response.Code, response.Body.String())
	return c.LogIn(email)
}

// NewEmail returns a unique e-mail address.
func NewEmail() string {
	return uuid.NewString() + "@example.com"
}
