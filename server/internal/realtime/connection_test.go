package realtime_test

import (
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

func openSocket(t *testing.T, company *apitest.Company, accessToken string) *websocket.Conn {
	server := httptest.NewServer(company.Handler)
	t.Cleanup(server.Close)
	socket, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http")+"/live", nil)
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() { socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(25*time.Second)))
	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte("Bearer "+accessToken)))
	return socket
}

func readText(t *testing.T, socket *websocket.Conn) string {
	_, message, err := socket.ReadMessage()
	require.NoError(t, err)
	return string(message)
}

// openIdleSocket returns a socket that has read the signals for its own start and for the listener's.
func openIdleSocket(t *testing.T, company *apitest.Company) *websocket.Conn {
	socket := openSocket(t, company, company.Supervisor.AccessToken)
	readText(t, socket)
	var hub sync.WaitGroup
	hub.Go(func() { assert.NoError(t, company.Live.Run(t.Context())) })
	t.Cleanup(hub.Wait)
	readText(t, socket)
	return socket
}

func TestCommitSignalsAReader(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	socket := openIdleSocket(t, company)

	company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour))

	assert.Equal(t, "changes", readText(t, socket))
}

func TestListenerSignalsEveryoneAfterLosingItsConnection(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	socket := openIdleSocket(t, company)

	require.NoError(t, company.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN%'`).Error)

	assert.Equal(t, "changes", readText(t, socket))
}

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := openSocket(t, apitest.NewCompany(t), "invalid")

	_, _, err := socket.ReadMessage()

	assert.Equal(t, &websocket.CloseError{Code: 4401, Text: "session_expired"}, err)
}
