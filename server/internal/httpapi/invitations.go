package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/openapi"
)

func (s *server) GetInvitationStatus(c *gin.Context) {
	status, err := s.AccountMail.GetInvitationStatus(c.Request.Context(), getActor(c))
	respondWithJSON(c, http.StatusOK, status, err)
}

func (s *server) SendInvitations(c *gin.Context) {
	var body openapi.SendInvitationsJSONRequestBody
	if bindJSON(c, &body) {
		failedUserIDs, err := s.AccountMail.SendInvitations(c.Request.Context(), getActor(c), body.UserIds)
		respondWithJSON(c, http.StatusOK, gin.H{"failedUserIds": failedUserIDs}, err)
	}
}
