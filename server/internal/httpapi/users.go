package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func (s *server) CreateUser(c *gin.Context) {
	var fields map[string]any
	if bindJSON(c, &fields) {
		user, err := s.Accounts.CreateUser(c.Request.Context(), getActor(c), fields)
		respondWithJSON(c, http.StatusCreated, user, err)
	}
}

func (s *server) UpdateUser(c *gin.Context, userID string) {
	var fields map[string]any
	if bindJSON(c, &fields) {
		user, err := s.Accounts.UpdateUser(c.Request.Context(), getActor(c), userID, fields)
		respondWithJSON(c, http.StatusOK, user, err)
	}
}
