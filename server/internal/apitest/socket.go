package apitest

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// Socket is a live connection. It closes when the test ends.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// OpenSocket connects to the server that listens at address, and sends the client's access token.
func (c *Client) OpenSocket(address string) Socket {
	t := c.server.t
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial("ws://"+address+"/live", nil)
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(Timeout)))
	require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte("Bearer "+c.AccessToken)))
	return Socket{Conn: connection, t: t}
}

// ReadSignal returns the next message that is not a heartbeat.
func (s Socket) ReadSignal() string {
	s.t.Helper()
	for {
		_, message, err := s.ReadMessage()
		require.NoError(s.t, err)
		if string(message) != "heartbeat" {
			return string(message)
		}
	}
}
