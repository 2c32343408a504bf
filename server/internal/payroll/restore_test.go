package payroll_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func (f fixture) assertNothingUnexported(request object) {
	f.t.Helper()
	assert.Empty(f.t, f.exportRows(request.With(unexported)))
	assert.Empty(f.t, f.listChangedIDs(request))
}

func TestWorkApprovedAgainAfterARestoreIsNotPaidTwice(t *testing.T) {
	company := newRestoredFixture(t)

	company.saveApproved("timeEntry", company.resendAsSubmitted("timeEntry", company.entry))
	company.saveApproved("trip", company.resendAsSubmitted("trip", company.trip))

	company.assertNothingUnexported(marchWages)
}

func TestWorkAwaitingApprovalAfterARestoreIsNotDeducted(t *testing.T) {
	company := newRestoredFixture(t)

	company.resendAsSubmitted("timeEntry", company.entry)

	company.assertNothingUnexported(marchWages)
}

func TestLostEntryThatIsEnteredAgainIsNotPaidTwice(t *testing.T) {
	company := newRestoredFixture(t)

	company.addEntry("2026-03-02 07:00", 7*time.Hour)

	company.assertNothingUnexported(marchWages)
}

func TestNewEntryBesideOneAwaitingApprovalIsPaid(t *testing.T) {
	company := newRestoredFixture(t)
	company.resendAsSubmitted("timeEntry", company.entry)

	entry := company.addEntry("2026-03-02 16:00", 30*time.Minute)

	assert.Equal(t, []string{"3;;100;ordinaryHours;;;0,50"}, company.exportRows(newMarchWages))
	assert.Equal(t, []string{entry.ID()}, company.listChangedIDs(aprilWages))
}

func TestCorrectionAfterARestoreIsExportedAsADifference(t *testing.T) {
	company := newRestoredFixture(t)

	company.saveApproved("timeEntry", company.resendAsSubmitted("timeEntry", company.entry), object{"breakMin": 30})

	assert.Equal(t, []string{"3;;100;ordinaryHours;;;-0,50"}, company.exportRows(newMarchWages))
}

func TestRejectionAfterARestoreIsDeducted(t *testing.T) {
	company := newRestoredFixture(t)
	entry := company.resendAsSubmitted("timeEntry", company.entry)

	company.Supervisor.MustSave("timeEntry", entry.With(object{"status": "rejected", "rejectReason": "Wrong day"}))

	assert.Equal(t, []string{"3;;100;ordinaryHours;;;-7,00"}, company.exportRows(newMarchWages))
}

func TestDeleteAfterARestoreIsDeductedFromTheNextDifference(t *testing.T) {
	company := newRestoredFixture(t)
	trip := company.resendAsSubmitted("trip", company.trip)
	company.recordExport(newMarchWages)

	company.Admin.Delete("trip", trip)

	assert.Equal(t, []string{"3;;;mileage;3,50;-350,00;-100,00"}, company.exportRows(newMarchWages))
}

func TestDifferenceExportedBeforeTheSecondApprovalKeepsTheWorkPaid(t *testing.T) {
	company := newRestoredFixture(t)
	entry := company.resendAsSubmitted("timeEntry", company.entry)
	company.addEntry("2026-03-03 07:00", time.Hour)
	company.recordExport(newMarchWages)

	company.saveApproved("timeEntry", entry)

	company.assertNothingUnexported(marchWages)
}

func TestWorkStaysPaidAfterASecondRestore(t *testing.T) {
	company := newRestoredFixture(t)
	difference := company.recordExport(newMarchWages)
	company.restoreBackup()
	company.recordExport(company.export)
	company.recordExport(difference)

	company.saveApproved("timeEntry", company.entry)

	company.assertNothingUnexported(marchWages)
}

func TestSupplementIsNotDeductedWhilePartOfItsWeekAwaitsApproval(t *testing.T) {
	company := newFixture(t).addWageTypes()
	restoreBackup := company.createBackup()
	for _, date := range []string{"2026-03-30", "2026-03-31", "2026-04-01", "2026-04-02"} {
		company.addEntry(date+" 07:00", 9*time.Hour)
	}
	fridayEntry := company.addEntry("2026-04-03 07:00", 9*time.Hour)
	export := company.recordExport(aprilWages)
	restoreBackup()
	company.recordExport(export)

	company.saveApproved("timeEntry", fridayEntry)

	company.assertNothingUnexported(aprilWages)
}

func TestRestoredCopiesOfRecordsChangedBeforeTheExportAreNotPaid(t *testing.T) {
	company := newFixture(t).addWageTypes()
	entry, trip := company.addEntry("2026-03-02 07:00", 7*time.Hour), company.addTrip("2026-03-02")
	restoreBackup := company.createBackup()
	company.Admin.MustSave("timeEntry", entry.With(object{"breakMin": 30}))
	company.Admin.Delete("trip", trip)
	export := company.recordExport(marchWages)
	restoreBackup()

	company.recordExport(export)

	company.assertNothingUnexported(marchWages)
}

func TestResentPayoutIsNotPaidTwice(t *testing.T) {
	company := newFixture(t).addWageTypes()
	restoreBackup := company.createBackup()
	company.addAdjustment("payout", "2026-03-31", -60)
	payout, export := company.Admin.PullRecords("timeBankAdjustment")[0], company.recordExport(marchWages)
	restoreBackup()

	company.Admin.MustSave("timeBankAdjustment", payout)
	company.recordExport(export)

	company.assertNothingUnexported(marchWages)
}

func TestFileOfALostVersionIsRefused(t *testing.T) {
	company := newRestoredFixture(t)
	request := marchWages.With(object{"dataVersion": company.export["dataVersion"]})

	assert.Equal(t, "data_version_lost", company.Admin.Get("/payroll/export"+encodeQuery(request)).GetErrorCode())
}

// removeSnapshot replaces the export with one that the server had not received before the restore.
func (f restoredFixture) removeSnapshot() {
	f.Admin.Delete("payrollExport", f.export)
	f.recordExport(marchWages.With(object{"dataVersion": f.export["dataVersion"]}))
}

func TestDifferenceAgainstALostVersionWithoutASnapshotIsRefused(t *testing.T) {
	company := newRestoredFixture(t)

	company.removeSnapshot()

	for _, path := range payrollPaths {
		assert.Equal(t, "export_snapshot_missing", company.Admin.Get(path+encodeQuery(newMarchWages)).GetErrorCode())
	}
}

func TestMissingSnapshotDoesNotBlockAnotherPeriod(t *testing.T) {
	company := newRestoredFixture(t)
	company.addEntry("2026-04-01 07:00", time.Hour)

	company.removeSnapshot()

	assert.Equal(t, 1, company.getSummary(aprilWages.With(unexported)).RowCount)
}

func TestCorruptSnapshotIsRefused(t *testing.T) {
	company := newRestoredFixture(t)

	result := company.Admin.Save("payrollExport", marchWages.With(object{"dataVersion": company.export["dataVersion"], "snapshot": "AAAA"}))

	assert.Equal(t, "snapshot", result.Error.Field)
}
