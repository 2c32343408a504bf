package payroll_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var payrollPaths = []string{"/payroll/export", "/payroll/summary"}

func TestSupervisorCannotReadPayrollRecords(t *testing.T) {
	company := newFixture(t).addWageTypes()
	company.recordExport(march)

	assert.Empty(t, company.Supervisor.PullRecords("wageType"))
	assert.Empty(t, company.Supervisor.PullRecords("payrollExport"))
}

func TestInvalidRequestIsRefused(t *testing.T) {
	company := newFixture(t)
	for _, changes := range []object{{"to": "2026-02-28"}, {"to": "2026-02-30"}, {"from": "0000-01-01"}, {"format": "pdf"}, {"scope": "some"}} {
		for _, path := range payrollPaths {
			assert.Equal(t, http.StatusUnprocessableEntity, company.Admin.Get(path+encodeQuery(march.With(changes))).Code, changes)
		}
	}
}

func TestPeriodMayCoverEveryDate(t *testing.T) {
	company := newFixture(t)
	company.recordExport(april)
	company.addEntry("2026-03-02 07:00", time.Hour)

	assert.Equal(t, 1, company.getSummary(unexported.With(object{"from": "1900-01-01", "to": "2200-12-31"})).RowCount)
}

func TestAnotherCompanyIsNotExported(t *testing.T) {
	company := newFixture(t)
	company.Admin.MustSave("timeEntry", company.addEntry("2026-03-02 07:00", time.Hour))
	company.addTrip("2026-03-02")
	company.addAdjustment("payout", "2026-03-02", -60)

	assert.Empty(t, fixture{company.AddCompany(), t}.exportRows(marchWages))
}

func TestExportRequestChangesNothing(t *testing.T) {
	company := newFixture(t)
	company.addEntry("2026-03-02 07:00", time.Hour)
	cursor := company.Admin.Pull("").Cursor

	firstFile := company.exportFile(march.With(unexported))

	assert.Equal(t, firstFile, company.exportFile(march.With(unexported)))
	assert.Empty(t, company.Admin.Pull(cursor).Changes)
}

func TestShortFileReachesAClientThatAcceptsGzip(t *testing.T) {
	company := newFixture(t)
	server := httptest.NewServer(company.Handler)
	defer server.Close()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/payroll/export"+encodeQuery(march), nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+company.Admin.AccessToken)

	response, err := server.Client().Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Equal(t, "employeeId,date,projectNumber,hours,overtimeHours\n", string(content))
}

func TestSummaryHasTheTotalsOfTheFile(t *testing.T) {
	company := newFixture(t)
	company.addEntry("2026-03-02 07:00", 8*time.Hour)
	company.addTrip("2026-03-02", object{"userId": company.Supervisor.UserID})

	result := company.getSummary(marchWages)

	assert.Equal(t, object{"workedHours": 8.0, "overtimeHours": 0.5, "allowanceNok": 350.0, "lines": []any{
		map[string]any{"kind": "ordinaryHours", "quantity": 7.5, "amountNok": 0.0},
		map[string]any{"kind": "mileage", "quantity": 100.0, "amountNok": 350.0},
	}}, result.Totals)
	assert.Len(t, result.Employees, 2)
}

func TestSummaryListsTheUnapprovedWorkThatTheFormatWouldContain(t *testing.T) {
	company := newFixture(t)
	company.addEntry("2026-03-02 07:00", 8*time.Hour)
	company.addEntry("2026-03-03 07:00", 90*time.Minute, object{"status": "submitted"})
	company.addEntry("2026-03-04 07:00", 2*time.Hour, object{"status": "draft", "kind": "sickLeave"})
	company.addEntry("2026-03-31 07:00", 0, object{"status": "running", "end": nil})
	company.addEntry("2026-04-01 07:00", time.Hour, object{"status": "draft"})
	company.addTrip("2026-03-05", object{"status": "submitted"})
	expected := object{
		"userId": company.Worker.UserID, "firstDate": "2026-03-03",
		"submittedHours": 1.5, "draftHours": 2.0, "isClockedIn": true, "tripCount": 1.0,
	}

	assert.Equal(t, []object{expected}, company.getSummary(marchWages).Unapproved)
	assert.Equal(t, []object{expected.With(object{"draftHours": 0.0, "tripCount": 0.0})}, company.getSummary(march).Unapproved)
}

func TestSummaryListsOverlappingExportsOfAnyFormat(t *testing.T) {
	company := newFixture(t)
	overlapping := company.recordExport(object{"from": "2026-02-15", "to": "2026-03-01"})
	company.recordExport(aprilWages)
	delete(overlapping, "snapshot")

	assert.Equal(t, []object{overlapping}, company.getSummary(marchWages).OverlappingExports)
}

func TestSummaryNamesTheDatesSkippedSinceThePreviousExport(t *testing.T) {
	company := newFixture(t)
	company.recordExport(object{"from": "2026-02-01", "to": "2026-02-28"})

	assert.Equal(t, march, company.getSummary(april).SkippedPeriod)
	assert.Nil(t, company.getSummary(march).SkippedPeriod)
}
