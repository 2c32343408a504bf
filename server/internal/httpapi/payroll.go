package httpapi

import (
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
	c.Header("Cache-Control", "private, no-store")
	c.Header("Content-Disposition", fmt.Sprintf(`attachment; filename="payroll_%s_%s.csv"`, params.From, params.To))
	c.Data(http.StatusOK, "text/csv; charset=utf-8", content)
}

func (s *server) SummarizePayroll(c *gin.Context, params openapi.SummarizePayrollParams) {
	summary, err := s.Payroll.SummarizeFile(c.Request.Context(), getActor(c).CompanyID, payroll.Request{
		Period: payroll.Period{From: calendar.Date(params.From), To: calendar.Date(params.To)},
		Format: params.Format, Scope: params.Scope,
	})
	respondWithJSON(c, http.StatusOK, summary, err)
}
