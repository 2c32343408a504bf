package timesheet_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

var (
	submitted = object{"status": "submitted"}
	approved  = object{"status": "approved"}
)

func submitEntry(company *apitest.Company, owner *apitest.Client) object {
	return owner.MustSave("timeEntry", company.NewTimeEntry("2026-05-04 07:00", 8*time.Hour).With(submitted))
}

func TestApprovingOwnEntryDependsOnRole(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for owner, expectedStatus := range map[*apitest.Client]int{
		company.Worker: http.StatusForbidden, company.Supervisor: http.StatusForbidden, company.Admin: http.StatusOK,
	} {
		assert.Equal(t, expectedStatus, owner.Save("timeEntry", submitEntry(company, owner).With(approved)).Status)
	}
}

func TestSubmittedEntryIsReadOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	result := company.Worker.Save("timeEntry", submitEntry(company, company.Worker).With(object{"status": "draft"}))

	assert.Equal(t, "record_submitted", result.Error.Code)
}

func TestApprovedEntryIsLocked(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	entry := company.Supervisor.MustSave("timeEntry", submitEntry(company, company.Worker).With(approved))

	for _, client := range []*apitest.Client{company.Worker, company.Supervisor} {
		assert.Equal(t, http.StatusConflict, client.Save("timeEntry", entry.With(object{"note": "Edited"})).Status)
		assert.Equal(t, http.StatusConflict, client.Delete("timeEntry", entry).Status)
	}
}

func TestOfflineEditOfEntryApprovedMeanwhileNamesTheLock(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	draft := saveEntry(company, "2026-05-04 07:00", 8*time.Hour)
	company.Admin.MustSave("timeEntry", draft.With(approved))

	result := company.Worker.Save("timeEntry", draft.With(object{"breakMin": 30}))

	assert.Equal(t, http.StatusConflict, result.Status)
	assert.Equal(t, "record_approved", result.Error.Code)
}

func TestSupervisorsReviewDoesNotChangeTheContent(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	entry := company.Supervisor.MustSave("timeEntry", submitEntry(company, company.Worker).With(object{"status": "approved", "breakMin": 60}))

	assert.EqualValues(t, 0, entry["breakMin"])
}

func TestRejectedEntryReturnsToDraftWithTheReason(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	entry := company.Supervisor.MustSave("timeEntry", submitEntry(company, company.Worker).With(object{"status": "rejected", "rejectReason": "No break"}))

	assert.Subset(t, entry, object{"status": "draft", "rejectReason": "No break"})
}

func TestRejectionRequiresAReason(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	result := company.Supervisor.Save("timeEntry", submitEntry(company, company.Worker).With(object{"status": "rejected", "rejectReason": " "}))

	assert.Equal(t, "rejectReason", result.Error.Field)
}

func TestApprovalOfUnseenContentIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	seenEntry := submitEntry(company, company.Worker)
	company.Admin.MustSave("timeEntry", seenEntry.With(object{"breakMin": 30}))

	assert.Equal(t, "concurrent_change", company.Supervisor.Save("timeEntry", seenEntry.With(approved)).Error.Code)
}

func TestRecalculationDoesNotMakeAnApprovalConcurrent(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	seenEntry := submitEntry(company, company.Worker)
	saveEntry(company, "2026-05-04 05:00", time.Hour)

	assert.Equal(t, http.StatusOK, company.Supervisor.Save("timeEntry", seenEntry.With(approved)).Status)
}

func TestCorrectionRemovesOvertimeFromAnotherApprovedEntry(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	earlier := company.Admin.MustSave("timeEntry", saveEntry(company, "2026-05-04 07:00", 5*time.Hour).With(approved))
	later := company.Admin.MustSave("timeEntry", saveEntry(company, "2026-05-04 13:00", 5*time.Hour).With(approved))

	company.Admin.MustSave("timeEntry", earlier.With(object{"end": "2026-05-04T09:00:00+02:00"}))

	assert.EqualValues(t, 0, getOvertime(company, later))
}
