package httpapi

import (
	"bytes"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/openapi"
	"feltvern.no/server/internal/payroll"
)

func (s *server) ExportPayroll(c *gin.Context, params openapi.ExportPayrollParams) {
	content, err := s.Payroll.ExportFile(c.Request.Context(), getActor(c).CompanyID, payroll.Request{
		Period: payroll.Period{From: calendar.Date(params.From), To: calendar.Date(params.To)},
		Format: params.Format, Scope: params.Scope, DataVersion: params.DataVersion,
	})
	if err != nil {
		respondWithError(c, err)
		return
	}
	// Given a Content-Length below its minimum, gin-contrib/gzip 1.2.6 labels the plain body as compressed.
	const undeclaredLength = -1
	c.DataFromReader(http.StatusOK, undeclaredLength, "text/csv; charset=utf-8", bytes.NewReader(content), map[string]string{
		"Cache-Control":       "private, no-store",
		"Content-Disposition": fmt.Sprintf(`attachment; filename="payroll_%s_%s.csv"`, params.From, params.To),
	})
}

func (s *server) SummarizePayroll(c *gin.Context, params openapi.SummarizePayrollParams) {
	summary, err := s.Payroll.SummarizeFile(c.Request.Context(), getActor(c).CompanyID, payroll.Request{
		Period: payroll.Period{From: calendar.Date(params.From), To: calendar.Date(params.To)},
		Format: params.Format, Scope: params.Scope,
	})
	respondWithJSON(c, http.StatusOK, summary, err)
}
