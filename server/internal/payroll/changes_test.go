package payroll_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (f fixture) listChangedIDs(request object) (recordIDs []string) {
	for _, period := range f.getSummary(request).ChangedPeriods {
		for _, change := range period.Changes {
			recordIDs = append(recordIDs, change.RecordID)
		}
	}
	return recordIDs
}

func TestLateApprovalIsListedWithItsPeriodInTheNextSummary(t *testing.T) {
	company := newFixture(t)
	company.addEntry("2026-03-02 07:00", time.Hour)
	company.recordExport(march)
	company.addEntry("2026-03-03 07:00", 8*time.Hour)

	periods := company.getSummary(april).ChangedPeriods

	require.Len(t, periods, 1)
	require.Len(t, periods[0].Changes, 1)
	assert.Equal(t, march, periods[0].Period)
	assert.Subset(t, periods[0].Changes[0].Difference, object{"workedHours": 8.0, "overtimeHours": 0.5})
}

func TestWithdrawnApprovalIsAChange(t *testing.T) {
	company := newFixture(t)
	entry := company.addEntry("2026-03-02 07:00", time.Hour)
	company.recordExport(march)

	company.Admin.MustSave("timeEntry", entry.With(object{"status": "rejected", "rejectReason": "Wrong day"}))

	assert.Equal(t, []string{entry.ID()}, company.listChangedIDs(april))
}

func TestEditThatLeavesPayUnchangedIsNotAChange(t *testing.T) {
	company := newFixture(t)
	entry := company.addEntry("2026-03-02 07:00", time.Hour)
	company.recordExport(march)

	company.Admin.MustSave("timeEntry", entry.With(object{"note": "Drainage"}))

	assert.Empty(t, company.listChangedIDs(april))
}

func TestOvertimeThatTheServerRecalculatesIsAChange(t *testing.T) {
	company := newFixture(t)
	draft := company.addEntry("2026-03-02 07:00", 5*time.Hour, object{"status": "draft"})
	entry := company.addEntry("2026-03-02 12:00", 5*time.Hour)
	company.recordExport(march)

	company.Worker.Delete("timeEntry", draft)

	assert.Equal(t, []string{entry.ID()}, company.listChangedIDs(april))
}

func TestLateApprovalChangesTheSupplementInTheRestOfItsWeek(t *testing.T) {
	company := newFixture(t).addWageTypes()
	for _, date := range []string{"2026-04-01", "2026-04-02", "2026-04-03", "2026-04-04"} {
		company.addEntry(date+" 07:00", 9*time.Hour)
	}
	company.recordExport(aprilWages)

	company.addEntry("2026-03-31 07:00", 6*time.Hour)

	assert.Equal(t, []string{"3;;100;overtimeSupplement;;;2,00"}, company.exportRows(aprilWages.With(unexported)))
}

func TestExportingTheDifferenceClearsTheChanges(t *testing.T) {
	company := newFixture(t)
	company.recordExport(march)
	company.addEntry("2026-03-02 07:00", time.Hour)

	company.recordExport(march.With(unexported))

	assert.Empty(t, company.listChangedIDs(april))
}
