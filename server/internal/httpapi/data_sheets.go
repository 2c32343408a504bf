package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func (s *server) ReadDataSheet(c *gin.Context, key string) {
	content, err := s.Media.OpenFile(c.Request.Context(), getActor(c), key)
	if err != nil {
		respondWithError(c, err)
		return
	}
	defer content.Close()
	label, err := s.DataSheets.ExtractLabel(c.Request.Context(), content)
	respondWithJSON(c, http.StatusOK, label, err)
}
