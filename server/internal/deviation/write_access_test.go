package deviation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func TestWorkerCannotCloseADeviation(t *testing.T) {
	crew := newCrew(t)
	deviation := crew.reportDeviation("hazard", nil)

	for _, worker := range []*apitest.Client{crew.Worker, crew.Assignee, crew.Colleague} {
		assert.Equal(t, http.StatusForbidden, worker.Save("deviation", deviation.With(closed)).Status)
	}
	assert.Equal(t, deviation, crew.Supervisor.PullRecord("deviation", deviation.ID()))
}

func TestWorkerCannotCreateAClosedDeviation(t *testing.T) {
	crew := newCrew(t)

	assert.Equal(t, http.StatusForbidden, crew.Worker.Save("deviation", crew.NewDeviation("hazard").With(closed)).Status)
}

func TestWorkerCannotReopenADeviation(t *testing.T) {
	crew := newCrew(t)
	deviation := crew.Supervisor.MustSave("deviation", crew.reportDeviation("hazard", nil).With(closed))

	assert.Equal(t, "deviation_closed", crew.Worker.Save("deviation", deviation.With(reopened)).Error.Code)
	assert.Equal(t, "deviation_closed", crew.Assignee.Save("deviation", deviation.With(inProgress)).Error.Code)
}

func TestOnlyAssigneeAndSupervisorStartWork(t *testing.T) {
	crew := newCrew(t)
	for client, expectedStatus := range map[*apitest.Client]int{
		crew.Assignee: http.StatusOK, crew.Supervisor: http.StatusOK,
		crew.Worker: http.StatusForbidden, crew.Colleague: http.StatusForbidden,
	} {
		assert.Equal(t, expectedStatus, client.Save("deviation", crew.reportDeviation("hazard", nil).With(inProgress)).Status)
	}
}

func TestReporterEditsTheReportWhileItIsOpen(t *testing.T) {
	crew := newCrew(t)
	changes := object{"title": "Missing guard rail", "type": "nearMiss", "assigneeId": crew.Colleague.UserID}

	assert.Subset(t, crew.Worker.MustSave("deviation", crew.reportDeviation("hazard", nil).With(changes)), changes)
}

func TestReportIsReadOnlyOnceWorkHasStarted(t *testing.T) {
	crew := newCrew(t)
	deviation := crew.reportDeviation("hazard", nil)
	crew.Assignee.MustSave("deviation", deviation.With(inProgress))

	assert.Equal(t, "deviation_in_progress", crew.Worker.Save("deviation", deviation.With(object{"title": "Edited"})).Error.Code)
}

func TestOnlyTheReporterChangesTheReport(t *testing.T) {
	crew := newCrew(t)
	for _, client := range []*apitest.Client{crew.Assignee, crew.Supervisor} {
		deviation := client.MustSave("deviation", crew.reportDeviation("hazard", nil).With(object{"title": "Nothing to see"}))

		assert.Equal(t, "Loose guard rail", deviation["title"])
	}
}

func TestReporterIsAlwaysTheCaller(t *testing.T) {
	crew := newCrew(t)

	assert.Equal(t, crew.Worker.UserID, crew.reportDeviation("hazard", object{"userId": crew.Colleague.UserID})["userId"])
}

func TestWorkersHandlingFieldsAreIgnored(t *testing.T) {
	deviation := newCrew(t).reportDeviation("hazard", object{"dueOn": "2026-07-01", "correctiveAction": "Done"})

	assert.NotContains(t, deviation, "dueOn")
	assert.NotContains(t, deviation, "correctiveAction")
}

func TestAssigneeCannotChangeWhoReadsAnIncident(t *testing.T) {
	crew := newCrew(t)
	changes := object{"type": "hazard", "assigneeId": crew.Colleague.UserID}

	deviation := crew.Assignee.MustSave("deviation", crew.reportDeviation("incident", nil).With(changes))

	assert.Subset(t, deviation, object{"type": "incident", "assigneeId": crew.Assignee.UserID})
}

func TestReportersStaleEditKeepsTheSupervisorsHandling(t *testing.T) {
	crew := newCrew(t)
	staleCopy := crew.reportDeviation("hazard", nil)
	handling := object{"assigneeId": crew.Colleague.UserID, "dueOn": "2026-07-01", "correctiveAction": "Replace the rail"}
	crew.Supervisor.MustSave("deviation", staleCopy.With(handling))

	deviation := crew.Worker.MustSave("deviation", staleCopy.With(object{"title": "Edited"}))

	assert.Subset(t, deviation, handling.With(object{"title": "Edited", "assignedById": crew.Supervisor.UserID}))
}

func TestDeviationCannotBeDeleted(t *testing.T) {
	crew := newCrew(t)

	assert.Equal(t, http.StatusForbidden, crew.Admin.Delete("deviation", crew.reportDeviation("hazard", nil)).Status)
}
