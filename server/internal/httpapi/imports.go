package httpapi

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/importer"
	"feltvern.no/server/internal/openapi"
)

func (s *server) PreviewImport(c *gin.Context, entity openapi.PreviewImportParamsEntity) {
	s.runImport(c, string(entity), importer.Preview)
}

func (s *server) ImportFile(c *gin.Context, entity openapi.ImportFileParamsEntity) {
	s.runImport(c, string(entity), importer.Commit)
}

func (s *server) runImport(c *gin.Context, entity string, mode importer.Mode) {
	content, err := io.ReadAll(c.Request.Body)
	if err != nil {
		respondWithError(c, convertBodyError(err))
		return
	}
	report, err := s.Imports.ImportFile(c.Request.Context(), getActor(c), entity, content, mode)
	respondWithJSON(c, http.StatusOK, report, err)
}
