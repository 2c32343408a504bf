package deviation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func TestWorkerCannotCloseADeviation(t *testing.T) {
	company := newFixture(t)
	deviation := company.reportDeviation("hazard", nil)

	for _, worker := range []*apitest.Client{company.Worker, company.Assignee, company.Colleague} {
		assert.Equal(t, http.StatusForbidden, worker.Save("deviation", deviation.With(closed)).Status)
	}
	assert.Equal(t, deviation, company.Supervisor.PullRecord("deviation", deviation.ID()))
}

func TestWorkerCannotCreateAClosedDeviation(t *testing.T) {
	company := newFixture(t)

	assert.Equal(t, http.StatusForbidden, company.Worker.Save("deviation", company.NewDeviation("hazard").With(closed)).Status)
}

func TestWorkerCannotReopenADeviation(t *testing.T) {
	company := newFixture(t)
	deviation := company.Supervisor.MustSave("deviation", company.reportDeviation("hazard", nil).With(closed))

	assert.Equal(t, "deviation_closed", company.Worker.Save("deviation", deviation.With(reopened)).Error.Code)
	assert.Equal(t, "deviation_closed", company.Assignee.Save("deviation", deviation.With(inProgress)).Error.Code)
}

func TestOnlyAssigneeAndSupervisorStartWork(t *testing.T) {
	company := newFixture(t)
	for client, expectedStatus := range map[*apitest.Client]int{
		company.Assignee: http.StatusOK, company.Supervisor: http.StatusOK,
		company.Worker: http.StatusForbidden, company.Colleague: http.StatusForbidden,
	} {
		assert.Equal(t, expectedStatus, client.Save("deviation", company.reportDeviation("hazard", nil).With(inProgress)).Status)
	}
}

func TestReporterEditsTheReportWhileItIsOpen(t *testing.T) {
	company := newFixture(t)
	changes := object{"title": "Missing guard rail", "type": "nearMiss", "assigneeId": company.Colleague.UserID}

	assert.Subset(t, company.Worker.MustSave("deviation", company.reportDeviation("hazard", nil).With(changes)), changes)
}

func TestReportIsReadOnlyOnceWorkHasStarted(t *testing.T) {
	company := newFixture(t)
	deviation := company.reportDeviation("hazard", nil)
	company.Assignee.MustSave("deviation", deviation.With(inProgress))

	assert.Equal(t, "deviation_in_progress", company.Worker.Save("deviation", deviation.With(object{"title": "Edited"})).Error.Code)
}

func TestOnlyTheReporterChangesTheReport(t *testing.T) {
	company := newFixture(t)
	for _, client := range []*apitest.Client{company.Assignee, company.Supervisor} {
		deviation := client.MustSave("deviation", company.reportDeviation("hazard", nil).With(object{"title": "Nothing to see"}))

		assert.Equal(t, "Loose guard rail", deviation["title"])
	}
}

func TestReporterIsAlwaysTheCaller(t *testing.T) {
	company := newFixture(t)

	assert.Equal(t, company.Worker.UserID, company.reportDeviation("hazard", object{"userId": company.Colleague.UserID})["userId"])
}

func TestWorkersHandlingFieldsAreIgnored(t *testing.T) {
	deviation := newFixture(t).reportDeviation("hazard", object{"dueOn": "2026-07-01", "correctiveAction": "Done"})

	assert.NotContains(t, deviation, "dueOn")
	assert.NotContains(t, deviation, "correctiveAction")
}

func TestAssigneeCannotChangeWhoReadsAnIncident(t *testing.T) {
	company := newFixture(t)
	changes := object{"type": "hazard", "assigneeId": company.Colleague.UserID}

	deviation := company.Assignee.MustSave("deviation", company.reportDeviation("incident", nil).With(changes))

	assert.Subset(t, deviation, object{"type": "incident", "assigneeId": company.Assignee.UserID})
}

func TestReportersStaleEditKeepsTheSupervisorsHandling(t *testing.T) {
	company := newFixture(t)
	staleCopy := company.reportDeviation("hazard", nil)
	handling := object{"assigneeId": company.Colleague.UserID, "dueOn": "2026-07-01", "correctiveAction": "Replace the rail"}
	company.Supervisor.MustSave("deviation", staleCopy.With(handling))

	deviation := company.Worker.MustSave("deviation", staleCopy.With(object{"title": "Edited"}))

	assert.Subset(t, deviation, handling.With(object{"title": "Edited", "assignedById": company.Supervisor.UserID}))
}

func TestDeviationCannotBeDeleted(t *testing.T) {
	company := newFixture(t)

	assert.Equal(t, http.StatusForbidden, company.Admin.Delete("deviation", company.reportDeviation("hazard", nil)).Status)
}
