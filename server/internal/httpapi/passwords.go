package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/openapi"
)

func (s *server) RequestPasswordCode(c *gin.Context) {
	var body struct{ Email, Language string }
	if bindJSON(c, &body) {
		respondWithJSON(c, http.StatusNoContent, nil, s.AccountMail.RequestReset(c.Request.Context(), body.Email, body.Language))
	}
}

func (s *server) ResetPassword(c *gin.Context) {
	var body openapi.ResetPasswordJSONRequestBody
	if bindJSON(c, &body) {
		login, err := s.Auth.ResetPassword(c.Request.Context(), body.Email, body.Code, body.Password)
		respondWithJSON(c, http.StatusOK, login, err)
	}
}

func (s *server) ChangePassword(c *gin.Context) {
	var body openapi.ChangePasswordJSONRequestBody
	if bindJSON(c, &body) {
		err := s.Auth.ChangePassword(c.Request.Context(), getActor(c), body.CurrentPassword, body.Password)
		respondWithJSON(c, http.StatusNoContent, nil, err)
	}
}
