package payroll_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var newMarchWages = marchWages.With(unexported)

// createBackup copies the tables that payroll reads, and returns a function that restores them.
func (f fixture) createBackup() (restoreBackup func()) {
	executeForTables := func(statement string) {
		for _, table := range []string{
			"version_counters", "record_revisions", "time_entries", "time_bank_adjustments", "trips", "payroll_exports", "replaced_approved_rows",
		} {
			require.NoError(f.t, f.DB.Exec(fmt.Sprintf(statement, table)).Error)
		}
	}
	executeForTables("CREATE TABLE backup_%[1]s AS TABLE %[1]s")
	return func() {
		executeForTables("DELETE FROM %[1]s; INSERT INTO %[1]s OVERRIDING SYSTEM VALUE TABLE backup_%[1]s")
		f.AdvanceClock(time.Second)
		_, err := f.Sync.InvalidateCursors(f.t.Context())
		require.NoError(f.t, err)
	}
}

// resendAsSubmitted pushes an approved record as a phone does after a restore.
func (f fixture) resendAsSubmitted(entity string, record object) object {
	return f.Admin.MustSave(entity, record.With(object{"status": "submitted"}))
}

// restoredFixture is a company that has lost an entry of 7 hours and a trip of 100 km in a restore.
// The export that paid them has been resent.
type restoredFixture struct {
	fixture
	entry, trip, export object
	restoreBackup       func()
}

func newRestoredFixture(t *testing.T) restoredFixture {
	company := newFixture(t).addWageTypes()
	restoreBackup := company.createBackup()
	entry, trip := company.addEntry("2026-03-02 07:00", 7*time.Hour), company.addTrip("2026-03-02")
	export := company.recordExport(marchWages)
	restoreBackup()
	return restoredFixture{company, entry, trip, company.recordExport(export), restoreBackup}
}
