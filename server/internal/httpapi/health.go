package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/apperror"
)

const healthCheckTimeout = 5 * time.Second

func (s *server) GetHealth(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), healthCheckTimeout)
	defer cancel()
	if err := s.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		_ = c.Error(err)
		respondWithError(c, apperror.New(http.StatusServiceUnavailable, "server_error", "", "the database is unreachable"))
		return
	}
	c.Status(http.StatusOK)
}
