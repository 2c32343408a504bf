package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/openapi"
)

func (s *server) LogIn(c *gin.Context) {
	var body openapi.LogInJSONRequestBody
	if bindJSON(c, &body) {
		login, err := s.Auth.LogIn(c.Request.Context(), body.Email, body.Password)
		respondWithJSON(c, http.StatusOK, login, err)
	}
}

func (s *server) RefreshTokens(c *gin.Context) {
	var body openapi.RefreshTokenRequest
	if bindJSON(c, &body) {
		tokens, err := s.Auth.RefreshTokens(c.Request.Context(), body.RefreshToken)
		respondWithJSON(c, http.StatusOK, tokens, err)
	}
}

func (s *server) LogOut(c *gin.Context) {
	var body openapi.RefreshTokenRequest
	if bindJSON(c, &body) {
		respondWithJSON(c, http.StatusNoContent, nil, s.Auth.LogOut(c.Request.Context(), body.RefreshToken))
	}
}
