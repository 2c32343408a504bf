package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/openapi"
	"feltvern.no/server/internal/recordsync"
)

func (s *server) PushChanges(c *gin.Context) {
	var request recordsync.PushRequest
	if bindJSON(c, &request) {
		results, err := s.Sync.Push(c.Request.Context(), getActor(c), request)
		respondWithJSON(c, http.StatusOK, gin.H{"results": results}, err)
	}
}

func (s *server) PullChanges(c *gin.Context, params openapi.PullChangesParams) {
	cursor := ""
	if params.Since != nil {
		cursor = *params.Since
	}
	page, err := s.Sync.Pull(c.Request.Context(), getActor(c), cursor)
	respondWithJSON(c, http.StatusOK, page, err)
}

func (s *server) ListRecords(c *gin.Context, entity string, params openapi.ListRecordsParams) {
	records, err := s.Sync.ListRecords(c.Request.Context(), getActor(c), entity, calendar.Date(params.From), calendar.Date(params.To), params.UserId)
	respondWithJSON(c, http.StatusOK, gin.H{"records": records}, err)
}

func (s *server) ListRevisions(c *gin.Context, entity, recordID string) {
	revisions, err := s.Sync.ListRevisions(c.Request.Context(), getActor(c), entity, recordID)
	respondWithJSON(c, http.StatusOK, gin.H{"revisions": revisions}, err)
}
