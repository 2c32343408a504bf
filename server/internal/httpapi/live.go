package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"feltvern.no/server/internal/apperror"
)

func (s *server) OpenLiveConnection(c *gin.Context) {
	upgrader := websocket.Upgrader{
		// No cookie authenticates the socket, so a page of another origin gains nothing from it.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			respondWithError(c, apperror.NewMalformed("", "%v", reason))
		},
	}
	if socket, err := upgrader.Upgrade(c.Writer, c.Request, nil); err == nil {
		s.Live.ServeConnection(c.Request.Context(), socket, s.Auth)
	}
}
