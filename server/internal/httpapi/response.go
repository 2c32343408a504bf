package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/apperror"
)

var (
	errInternal = apperror.New(http.StatusInternalServerError, "server_error", "", "the server could not process the request")
	// errDisconnected keeps a phone that loses coverage out of the server's error log and 5xx rate.
	errDisconnected = apperror.New(http.StatusRequestTimeout, "server_error", "", "the client closed the connection")
)

// respondWithJSON sends body with status, or err if it is not nil.
func respondWithJSON(c *gin.Context, status int, body any, err error) {
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.PureJSON(status, body)
}

// respondWithError sends a refusal as it is. The text of any other error goes only to the log.
func respondWithError(c *gin.Context, err error) {
	refusal, isRefusal := apperror.As(err)
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		refusal = apperror.NewTooLarge("the request body exceeds %d bytes", sizeError.Limit)
	} else if !isRefusal && c.Request.Context().Err() != nil {
		refusal = errDisconnected
	} else if !isRefusal {
		_ = c.Error(err)
		refusal = errInternal
	}
	c.AbortWithStatusJSON(refusal.Status, gin.H{"error": refusal})
}

func respondToPanic(c *gin.Context, recovered any) {
	respondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

// bindJSON decodes the request body into target. If it returns false, it has sent the error.
func bindJSON(c *gin.Context, target any) bool {
	err := c.ShouldBindJSON(target)
	if err != nil {
		respondWithError(c, convertBodyError(err))
	}
	return err == nil
}

func convertBodyError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return err
	}
	return apperror.NewMalformed("", "the request body is malformed: %v", err)
}
