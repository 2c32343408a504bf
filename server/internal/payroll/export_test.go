package payroll_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestOverlappingPeriodLeavesOutTheExportedDates(t *testing.T) {
	company := newFixture(t)
	for _, date := range []string{"2026-03-09", "2026-03-10", "2026-03-20", "2026-03-21"} {
		company.addEntry(date+" 07:00", time.Hour)
	}
	company.recordExport(object{"from": "2026-03-10", "to": "2026-03-20"})

	assert.Equal(t, []string{"3,2026-03-09,100,1.00,0.00", "3,2026-03-21,100,1.00,0.00"}, company.exportRows(march.With(unexported)))
}

func TestDefaultScopeIgnoresRecordedExports(t *testing.T) {
	company := newFixture(t)
	company.addEntry("2026-03-02 07:00", time.Hour)
	company.recordExport(march)

	assert.Len(t, company.exportRows(march), 1)
}

func TestHourFileKeepsNothingOutOfAWageFile(t *testing.T) {
	company := newFixture(t).addWageTypes()
	company.addEntry("2026-03-02 07:00", time.Hour)
	company.recordExport(march.With(object{"format": "excel"}))

	assert.Equal(t, []string{"3;;100;ordinaryHours;;;1,00"}, company.exportRows(marchWages.With(unexported)))
}

func TestCorrectionsAreExportedAsDifferences(t *testing.T) {
	company := newFixture(t).addWageTypes()
	entry, trip := company.addEntry("2026-03-02 07:00", 7*time.Hour), company.addTrip("2026-03-02")
	company.recordExport(marchWages)
	company.Admin.MustSave("timeEntry", entry.With(object{"breakMin": 30}))
	company.Admin.Delete("trip", trip)
	company.addAdjustment("payout", "2026-03-31", -60)

	assert.Equal(t, []string{"3;;100;ordinaryHours;;;-0,50", "3;;;bankPayout;;;1,00", "3;;;mileage;3,50;-350,00;-100,00"},
		company.exportRows(marchWages.With(unexported)))
}

func TestApprovalBetweenDownloadAndRecordingStaysUnexported(t *testing.T) {
	company := newFixture(t)
	dataVersion := company.getSummary(march).DataVersion
	company.addEntry("2026-03-02 07:00", time.Hour)

	company.recordExport(march.With(object{"dataVersion": dataVersion}))

	assert.Equal(t, []string{"3,2026-03-02,100,1.00,0.00"}, company.exportRows(march.With(unexported)))
}

func TestRecordedExportReproducesItsFileAfterLaterChanges(t *testing.T) {
	company := newFixture(t)
	entry := company.addEntry("2026-03-02 07:00", 7*time.Hour)
	company.recordExport(march)
	company.Admin.MustSave("timeEntry", entry.With(object{"breakMin": 30}))
	export := company.recordExport(march.With(unexported))

	company.Admin.Delete("timeEntry", entry)
	company.recordExport(march.With(unexported))

	assert.Equal(t, []string{"3,2026-03-02,100,-0.50,0.00"}, company.exportRows(export))
}

func TestDeletingAnExportMakesItsContentUnexported(t *testing.T) {
	company := newFixture(t)
	company.addEntry("2026-03-02 07:00", time.Hour)

	company.Admin.Delete("payrollExport", company.recordExport(march))

	assert.Len(t, company.exportRows(march.With(unexported)), 1)
}

func TestExportCannotBeDeletedWhileALaterOneLeavesOutItsContent(t *testing.T) {
	company := newFixture(t)
	earlier := company.recordExport(march)
	company.recordExport(march.With(unexported))

	assert.Equal(t, "export_has_successor", company.Admin.Delete("payrollExport", earlier).Error.Code)
}

func TestExportCannotBeEdited(t *testing.T) {
	company := newFixture(t)

	assert.Equal(t, http.StatusConflict, company.Admin.Save("payrollExport", company.recordExport(march).With(april)).Status)
}

func TestExportOfAFutureDataVersionIsRefused(t *testing.T) {
	company := newFixture(t)

	assert.Equal(t, "dataVersion", company.Admin.Save("payrollExport", march.With(object{"dataVersion": 1000})).Error.Field)
}
