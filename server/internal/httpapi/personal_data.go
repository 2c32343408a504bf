package httpapi

import (
	"fmt"
	"net/http"
	"os"
	"time"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/personaldata"
)

// ExportPersonalData builds the whole archive before it responds, so that a failure is an error
// response and not a truncated file.
func (s *server) ExportPersonalData(c *gin.Context) {
	archive, err := os.CreateTemp("", "personal-data-*.zip")
	if err != nil {
		respondWithError(c, fmt.Errorf("create temporary archive: %w", err))
		return
	}
	defer func() {
		_ = archive.Close()
		_ = os.Remove(archive.Name())
	}()
	if err := personaldata.WriteArchive(c.Request.Context(), s.DB, s.Media, getActor(c), archive); err != nil {
		respondWithError(c, err)
		return
	}
	c.Header("Content-Type", "application/zip")
	c.Header("Content-Disposition", `attachment; filename="personal-data.zip"`)
	c.Header("Cache-Control", "private, no-store")
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, archive)
}
