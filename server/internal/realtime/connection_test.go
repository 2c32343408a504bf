package realtime_test

import (
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

func openSocket(t *testing.T, company *apitest.Company, client *apitest.Client) apitest.Socket {
	server := httptest.NewServer(company.Handler)
	t.Cleanup(server.Close)
	return client.OpenSocket(server.Listener.Addr().String())
}

// openIdleSocket returns a socket that has read the signals for its own start and for the listener's.
func openIdleSocket(t *testing.T, company *apitest.Company) apitest.Socket {
	socket := openSocket(t, company, company.Supervisor)
	socket.ReadSignal()
	var hub sync.WaitGroup
	hub.Go(func() { assert.NoError(t, company.Live.Run(t.Context())) })
	t.Cleanup(hub.Wait)
	socket.ReadSignal()
	return socket
}

func TestCommitSignalsAReader(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	socket := openIdleSocket(t, company)

	company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour))

	assert.Equal(t, "changes", socket.ReadSignal())
}

func TestListenerSignalsEveryoneAfterLosingItsConnection(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	socket := openIdleSocket(t, company)

	require.NoError(t, company.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN%'`).Error)

	assert.Equal(t, "changes", socket.ReadSignal())
}

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	company.Worker.AccessToken = "invalid"
	socket := openSocket(t, company, company.Worker)

	_, _, err := socket.ReadMessage()

	assert.Equal(t, &websocket.CloseError{Code: 4401, Text: "session_expired"}, err)
}
