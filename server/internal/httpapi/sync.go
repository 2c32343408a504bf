package httpapi

import (
	"bufio"
	"encoding/json"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/openapi"
	"feltvern.no/server/internal/recordsync"
)

func (s *server) PushChanges(c *gin.Context) {
	var request recordsync.PushRequest
	if !bindJSON(c, &request) {
		return
	}
	results, err := s.Sync.Push(c.Request.Context(), getActor(c), request)
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.Header("Content-Type", "application/json; charset=utf-8")
	if err := writePushResults(c.Writer, results); err != nil && c.Request.Context().Err() == nil {
		_ = c.Error(err)
	}
}

// writePushResults encodes one result at a time, because 500 small items can all name one large record.
func writePushResults(destination io.Writer, results []recordsync.Result) error {
	// A bufio.Writer keeps its first error, and Flush returns it.
	output := bufio.NewWriter(destination)
	encoder := json.NewEncoder(output)
	_, _ = output.WriteString(`{"results":[`)
	for index := range results {
		if index > 0 {
			_ = output.WriteByte(',')
		}
		if err := encoder.Encode(&results[index]); err != nil {
			return err
		}
	}
	_, _ = output.WriteString("]}")
	return output.Flush()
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
