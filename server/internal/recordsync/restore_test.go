package recordsync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

// createBackup copies the tables that these tests change, and returns a function that restores them.
func createBackup(t *testing.T, company *apitest.Company) (restoreBackup func()) {
	require.NoError(t, company.DB.Exec(`
		CREATE TABLE backup_counters AS TABLE version_counters;
		CREATE TABLE backup_entries AS TABLE time_entries`).Error)
	return func() {
		require.NoError(t, company.DB.Exec(`
			TRUNCATE version_counters, time_entries;
			INSERT INTO version_counters TABLE backup_counters;
			INSERT INTO time_entries TABLE backup_entries`).Error)
	}
}

func invalidateCursors(t *testing.T, company *apitest.Company) {
	company.AdvanceClock(time.Second)
	_, err := company.Sync.InvalidateCursors(t.Context())
	require.NoError(t, err)
}

func assertCursorInvalidated(t *testing.T, client *apitest.Client, cursor string) {
	t.Helper()
	response := client.Get("/sync?since=" + cursor)
	assert.Equal(t, http.StatusGone, response.Code)
	assert.Equal(t, "cursor_invalidated", response.GetErrorCode())
}

func saveDraft(company *apitest.Company) object {
	return company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour))
}

// saveLostEntry saves entry, restores the backup made just before, and returns the lost version.
func saveLostEntry(t *testing.T, company *apitest.Company, writer *apitest.Client, entry object) object {
	restoreBackup := createBackup(t, company)
	lostEntry := writer.MustSave("timeEntry", entry)
	restoreBackup()
	invalidateCursors(t, company)
	return lostEntry
}

func TestInvalidationCoversTheCursorsOfEveryCompany(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	otherWorker := company.AddCompany().Worker
	cursor, otherCursor := company.Worker.Pull("").Cursor, otherWorker.Pull("").Cursor

	invalidateCursors(t, company)

	assertCursorInvalidated(t, company.Worker, cursor)
	assertCursorInvalidated(t, otherWorker, otherCursor)
}

func TestInvalidationIsReportedBeforeARoleChange(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	cursor := company.Worker.Pull("").Cursor

	invalidateCursors(t, company)
	company.Admin.SendJSON(http.MethodPatch, "/users/"+company.Worker.UserID, object{"role": "supervisor"})

	assertCursorInvalidated(t, company.Worker, cursor)
}

func TestSecondRestoreOfABackupInvalidatesTheCursorsOfTheFirst(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	restoreBackup := createBackup(t, company)
	invalidateCursors(t, company)
	cursor := company.Worker.Pull("").Cursor

	restoreBackup()
	invalidateCursors(t, company)

	assertCursorInvalidated(t, company.Worker, cursor)
}

func TestCursorAheadOfTheServerIsRefusedWithoutInvalidation(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	restoreBackup := createBackup(t, company)
	saveDraft(company)
	cursor := company.Worker.Pull("").Cursor

	restoreBackup()

	assertCursorInvalidated(t, company.Worker, cursor)
}

func TestFirstPullAfterInvalidationDeliversEarlierRecords(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	entry := saveDraft(company)

	invalidateCursors(t, company)

	assert.Equal(t, []object{entry}, company.Worker.PullRecords("timeEntry"))
}

func TestCursorIssuedAfterInvalidationDeliversLaterChanges(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	invalidateCursors(t, company)
	cursor := company.Worker.Pull("").Cursor

	entry := saveDraft(company)

	assert.Equal(t, []object{entry}, company.Worker.Pull(cursor).Changes["timeEntry"].Records)
}

func TestVersionAfterInvalidationExceedsTheLostOnes(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	restoreBackup := createBackup(t, company)
	lostEntry := company.Worker.MustSave("timeEntry", saveDraft(company))

	restoreBackup()
	invalidateCursors(t, company)

	assert.Greater(t, saveDraft(company)["version"], lostEntry["version"])
}

func TestWriteBasedOnALostVersionIsConcurrentWithALaterOne(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	entry := saveDraft(company)
	lostEntry := saveLostEntry(t, company, company.Worker, entry.With(object{"note": "Lost"}))
	corrected := company.Admin.MustSave("timeEntry", entry.With(object{"note": "Corrected"}))

	assert.Equal(t, corrected, company.Worker.Save("timeEntry", lostEntry).Replaced)
}

func TestApprovalOfLostContentIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	entry := company.Worker.MustSave("timeEntry", saveDraft(company).With(object{"status": "submitted"}))
	lostEntry := saveLostEntry(t, company, company.Admin, entry.With(object{"breakMin": 30}))

	result := company.Supervisor.Save("timeEntry", lostEntry.With(object{"status": "approved"}))

	assert.Equal(t, "concurrent_change", result.Error.Code)
}

func TestOnlyWriterSubmitsFromALostVersion(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	entry := saveDraft(company)
	lostEntry := saveLostEntry(t, company, company.Worker, entry.With(object{"note": "Lost"}))

	result := company.Worker.Save("timeEntry", lostEntry.With(object{"status": "submitted"}))

	assert.Subset(t, result.Record, object{"note": "Lost", "status": "submitted"})
}

func TestPushWithAnInvalidatedCursorIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	cursor := company.Worker.Pull("").Cursor
	invalidateCursors(t, company)

	response := company.Worker.SendJSON(http.MethodPost, "/sync/push",
		object{"deviceId": "phone", "sentAt": company.Now(), "since": cursor, "items": []object{}})

	assert.Equal(t, "cursor_invalidated", response.GetErrorCode())
}
