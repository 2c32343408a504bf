package realtime

import (
	"context"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
)

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 75 * time.Second
	minMessageInterval    = time.Second
	maxMessageBytes       = 4096
	// refusalCloseCodeBase plus an HTTP status is the close code for a refused token.
	refusalCloseCodeBase = 4000
)

// Authenticator verifies access tokens.
type Authenticator interface {
	AuthenticateToken(ctx context.Context, accessToken string) (access.Actor, error)
}

// ServeConnection signals changes until the client disconnects, stalls or loses its session.
func (h *Hub) ServeConnection(ctx context.Context, socket *websocket.Conn, authenticator Authenticator) {
	defer socket.Close()
	socket.SetReadLimit(maxMessageBytes)
	if refusal, ok := apperror.As(h.streamChanges(ctx, socket, authenticator)); ok {
		message := websocket.FormatCloseMessage(refusalCloseCodeBase+refusal.Status, refusal.Code)
		_ = writeMessage(socket, websocket.CloseMessage, string(message))
	}
}

func (h *Hub) streamChanges(ctx context.Context, socket *websocket.Conn, authenticator Authenticator) error {
	accessToken, err := readAccessToken(socket)
	if err != nil {
		return err
	}
	actor, err := authenticator.AuthenticateToken(ctx, accessToken)
	if err != nil {
		return err
	}
	subscription := h.addSubscriber(actor.CompanyID, actor.UserID)
	defer h.removeSubscriber(subscription)
	subscription.signalChanges()

	readErrors := make(chan error, 1)
	go func() { readErrors <- readPongs(socket) }()
	for pings := time.Tick(pingInterval); err == nil; {
		select {
		case err = <-readErrors:
		case <-subscription.changes:
			err = writeMessage(socket, websocket.TextMessage, "changes")
			time.Sleep(minMessageInterval)
		case <-pings:
			if _, err = authenticator.AuthenticateToken(ctx, accessToken); err == nil {
				err = writeHeartbeat(socket)
			}
		}
	}
	return err
}

func readAccessToken(socket *websocket.Conn) (string, error) {
	if err := socket.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	_, message, err := socket.ReadMessage()
	return strings.TrimPrefix(string(message), "Bearer "), err
}

// readPongs returns once the socket closes or a ping goes unanswered.
func readPongs(socket *websocket.Conn) error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
	return err
}

// writeHeartbeat also sends text, because JavaScript cannot observe a ping frame.
func writeHeartbeat(socket *websocket.Conn) error {
	if err := writeMessage(socket, websocket.PingMessage, ""); err != nil {
		return err
	}
	return writeMessage(socket, websocket.TextMessage, "heartbeat")
}

func writeMessage(socket *websocket.Conn, messageType int, text string) error {
	if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return socket.WriteMessage(messageType, []byte(text))
}
