package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/apperror"
)

func (s *server) GetHealth(c *gin.Context) {
	if err := s.DB.WithContext(c.Request.Context()).Exec("SELECT 1").Error; err != nil {
		_ = c.Error(err)
		respondWithError(c, apperror.New(http.StatusServiceUnavailable, "server_error", "", "the database is unreachable"))
		return
	}
	c.Status(http.StatusOK)
}
