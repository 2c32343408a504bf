package httpapi

import (
	"time"

	"github.com/gin-gonic/gin"
)

func (s *server) logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	attributes := []any{
		"method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(),
		"durationMs", time.Since(startedAt).Milliseconds(), "clientIp", c.ClientIP(),
	}
	if fault := c.Errors.Last(); fault != nil {
		s.Logger.Error("request failed", append(attributes, "error", fault.Err)...)
		return
	}
	s.Logger.Info("request", attributes...)
}

func (s *server) measureRequest(c *gin.Context) {
	route := "unmatched"
	if c.FullPath() != "" {
		route = getRoutePattern(c)
	}
	finishRequest := s.Metrics.StartRequest(route)
	c.Next()
	finishRequest(c.Writer.Status())
}
