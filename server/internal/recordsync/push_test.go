package recordsync_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

func listStatuses(results []apitest.Result) (statuses []int) {
	for _, result := range results {
		statuses = append(statuses, result.Status)
	}
	return statuses
}

func TestInvalidItemFailsAlone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for name, testCase := range map[string]struct {
		envelope, payload object
		expectedCode      string
	}{
		"unknown entity":       {envelope: object{"entity": "invoice"}, expectedCode: "invalid_value"},
		"unknown op":           {envelope: object{"op": "merge"}, expectedCode: "invalid_value"},
		"malformed modifiedAt": {envelope: object{"modifiedAt": "yesterday"}, expectedCode: "invalid_value"},
		"missing payload":      {envelope: object{"payload": nil}, expectedCode: "required"},
		"malformed record id":  {payload: object{"id": "1"}, expectedCode: "invalid_value"},
		"unknown project":      {payload: object{"projectId": uuid.NewString()}, expectedCode: "unknown_reference"},
		"text over the limit":  {payload: object{"note": strings.Repeat("ø", 10001)}, expectedCode: "text_too_long"},
		"year out of range":    {payload: object{"end": "9999-12-31T23:00:00-12:00"}, expectedCode: "invalid_value"},
	} {
		t.Run(name, func(t *testing.T) {
			company := server.ForTest(t).AddCompany()
			worker := company.Worker

			results := worker.Push(
				worker.NewItem("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour)),
				worker.NewItem("timeEntry", company.NewTimeEntry("2026-05-05 07:00", time.Hour).With(testCase.payload)).With(testCase.envelope),
				worker.NewItem("timeEntry", company.NewTimeEntry("2026-05-06 07:00", time.Hour)),
			)

			assert.Equal(t, []int{200, 422, 200}, listStatuses(results))
			assert.Equal(t, testCase.expectedCode, results[1].Error.Code)
			assert.Len(t, worker.PullRecords("timeEntry"), 2)
		})
	}
}

func TestReplayOfARefusedItemStaysRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	projectID := uuid.NewString()
	item := company.Admin.NewItem("job", object{"projectId": projectID, "title": "Drainage", "status": "open"})
	company.Admin.Push(item)
	company.Admin.MustSave("project", object{"id": projectID, "number": "7", "name": "Barn", "status": "active"})

	assert.Equal(t, "unknown_reference", company.Admin.Push(item)[0].Error.Code)
}

func TestReplayDoesNotUndoALaterEdit(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	item := company.Worker.NewItem("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour))
	edited := company.Worker.MustSave("timeEntry", company.Worker.Push(item)[0].Record.With(object{"note": "Edited"}))

	assert.Equal(t, edited, company.Worker.Push(item)[0].Record)
}

func TestReferenceToATombstoneIsAccepted(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	company.Admin.Delete("project", object{"id": company.ProjectID})

	result := company.Worker.Save("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour))

	assert.Equal(t, http.StatusOK, result.Status)
}

func TestKeyInAnotherLetterCaseIsIgnored(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	entry := company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour).With(object{"NOTE": "unvalidated"}))

	assert.Empty(t, entry["note"])
}

func TestDeviceClockOffsetDoesNotDecideAConflict(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	project := company.Admin.PullRecord("project", company.ProjectID)
	company.Admin.MustSave("project", project.With(object{"name": "Later"}))
	deviceTime := company.Now().Add(24 * time.Hour)
	item := company.Supervisor.NewItem("project", project).With(object{"modifiedAt": deviceTime.Add(-time.Hour)})

	company.Supervisor.SendJSON(http.MethodPost, "/sync/push", object{"deviceId": "phone", "sentAt": deviceTime, "items": []object{item}})

	assert.Equal(t, "Later", company.Admin.PullRecord("project", company.ProjectID)["name"])
}

func TestSupersededWriteAppendsARevision(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	project := company.Admin.PullRecord("project", company.ProjectID)
	company.Admin.MustSave("project", project)
	item := company.Supervisor.NewItem("project", project.With(object{"name": "Earlier"}))

	company.Supervisor.Push(item.With(object{"modifiedAt": company.Now().Add(-time.Hour)}))

	revisions := listRevisions(company.Admin, "project", project)
	require.Len(t, revisions, 3)
	assert.Subset(t, revisions[2], object{"superseded": true, "userId": company.Supervisor.UserID})
}

func TestVersionOfThePayloadIsTheDefaultBaseVersion(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	entry := company.Worker.MustSave("timeEntry", saveDraft(company).With(object{"status": "submitted"}))
	item := company.Supervisor.NewItem("timeEntry", entry.With(object{"status": "approved"}))
	delete(item, "baseVersion")

	assert.Equal(t, http.StatusOK, company.Supervisor.Push(item)[0].Status)
}
