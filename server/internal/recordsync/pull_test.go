package recordsync_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/recordsync"
)

func newJob(company *apitest.Company) object {
	return object{"projectId": company.ProjectID, "title": "Drainage", "status": "open"}
}

func pushHourlyEntries(company *apitest.Company, entryCount int) {
	items := make([]object, entryCount)
	for index := range items {
		start := apitest.StartTime.Add(time.Duration(-index) * time.Hour)
		items[index] = company.Worker.NewItem("timeEntry",
			object{"projectId": company.ProjectID, "start": start, "end": start.Add(time.Minute), "status": "draft"})
	}
	for batch := range slices.Chunk(items, recordsync.MaxPushItemCount) {
		company.Worker.Push(batch...)
	}
}

func TestPagesDeliverEveryRecordOnce(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	pushHourlyEntries(company, recordsync.PageSize+1)

	assert.Len(t, company.Worker.PullRecords("timeEntry"), recordsync.PageSize+1)
}

func TestLargeRecordsAreDeliveredInSmallerPages(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	rollCall := company.NewRollCall()
	items := make([]object, recordsync.MaxPushItemCount)
	for index := range items {
		items[index] = company.Admin.NewItem("rollCall", rollCall)
	}
	company.Admin.Push(items...)
	lastRecord := company.Admin.MustSave("rollCall", rollCall)

	secondPage := company.Admin.Pull(company.Admin.Pull("").Cursor)

	assert.Equal(t, []object{lastRecord}, secondPage.Changes["rollCall"].Records)
}

func TestRecordChangedBetweenPagesIsDeliveredAgain(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	pushHourlyEntries(company, recordsync.PageSize+1)
	page := company.Worker.Pull("")
	require.True(t, page.HasMore)

	renamed := company.Admin.MustSave("project", page.Changes["project"].Records[0].With(object{"name": "Renamed"}))

	var projects []object
	for page.HasMore {
		page = company.Worker.Pull(page.Cursor)
		projects = append(projects, page.Changes["project"].Records...)
	}
	assert.Equal(t, []object{renamed}, projects)
}

func TestPullSkipsNothingUnderConcurrentWriters(t *testing.T) {
	t.Parallel()
	const writerCount, writesPerWriter = 16, 10
	company := apitest.NewCompany(t)
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for range writesPerWriter {
				company.Admin.Save("job", newJob(company))
			}
		})
	}
	pulledCount, cursor := 0, ""
	pullJobs := func() {
		page := company.Worker.Pull(cursor)
		pulledCount, cursor = pulledCount+len(page.Changes["job"].Records), page.Cursor
	}

	for range 100 {
		pullJobs()
	}
	writers.Wait()
	pullJobs()

	assert.Equal(t, writerCount*writesPerWriter, pulledCount)
}

func TestRoleChangeInvalidatesTheCursor(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	cursor := company.Worker.Pull("").Cursor

	company.Admin.SendJSON(http.MethodPatch, "/users/"+company.Worker.UserID, object{"role": "supervisor"})

	assert.Equal(t, http.StatusGone, company.Worker.Get("/sync?since="+cursor).Code)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusBadRequest, apitest.NewCompany(t).Worker.Get("/sync?since=42").Code)
}

func TestOldApprovedEntry(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	entry := company.Admin.MustSave("timeEntry",
		company.NewTimeEntry("2025-03-03 07:00", time.Hour).With(object{"userId": company.Worker.UserID, "status": "approved"}))

	t.Run("is in its owner's first pull", func(t *testing.T) {
		assert.Equal(t, []object{entry}, company.Worker.PullRecords("timeEntry"))
	})
	t.Run("is not in a supervisor's first pull", func(t *testing.T) {
		assert.Empty(t, company.Supervisor.PullRecords("timeEntry"))
	})
	t.Run("is listed by period", func(t *testing.T) {
		var body struct{ Records []object }
		company.Supervisor.Get("/records/timeEntry?from=2025-03-01&to=2025-03-03").DecodeJSON(&body)
		assert.Equal(t, []object{entry}, body.Records)
	})
	const pathByUser = "/records/timeEntry?from=2025-03-01&to=2025-03-03&userId="
	t.Run("is listed by its owner's id", func(t *testing.T) {
		assert.Len(t, company.Supervisor.Get(pathByUser + company.Worker.UserID).GetObject()["records"], 1)
	})
	t.Run("is not listed by another user's id", func(t *testing.T) {
		assert.Equal(t, []any{}, company.Supervisor.Get(pathByUser + company.Admin.UserID).GetObject()["records"])
	})
	t.Run("is not listed by a malformed id", func(t *testing.T) {
		assert.Equal(t, http.StatusUnprocessableEntity, company.Supervisor.Get(pathByUser+"42").Code)
	})
}
