package timesheet_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

func saveEntry(company *apitest.Company, start string, duration time.Duration) object {
	return company.Worker.MustSave("timeEntry", company.NewTimeEntry(start, duration))
}

func newRunningEntry(company *apitest.Company, start string) object {
	return company.NewTimeEntry(start, 0).With(object{"end": nil, "status": "running"})
}

func getOvertime(company *apitest.Company, entry object) any {
	return company.Worker.PullRecord("timeEntry", entry.ID())["overtimeMin"]
}

func TestNightShiftBelongsToItsStartDate(t *testing.T) {
	t.Parallel()
	entry := saveEntry(apitest.NewCompany(t), "2026-05-04 23:00", 8*time.Hour)

	assert.Subset(t, entry, object{"date": "2026-05-04", "overtimeMin": 30.0})
}

func TestDateIsTheOsloDate(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "2026-05-05", saveEntry(apitest.NewCompany(t), "2026-05-05 00:30", time.Hour)["date"])
}

func TestDurationIsElapsedTimeWhenDaylightSavingEnds(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	entry := company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-10-24 22:00", 0).With(object{"end": "2026-10-25T06:00:00+01:00"}))

	assert.EqualValues(t, 540-450, entry["overtimeMin"])
}

func TestClientOvertimeIsIgnored(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	entry := company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour).With(object{"overtimeMin": 60}))

	assert.EqualValues(t, 0, entry["overtimeMin"])
}

func TestEarlierEntryGivesOvertimeToTheLaterOne(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	later := saveEntry(company, "2026-05-04 13:00", 5*time.Hour)

	saveEntry(company, "2026-05-04 07:00", 5*time.Hour)

	assert.EqualValues(t, 150, getOvertime(company, later))
}

func TestMovingAnEntryRecalculatesTheDayItLeft(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	earlier := saveEntry(company, "2026-05-04 07:00", 5*time.Hour)
	later := saveEntry(company, "2026-05-04 13:00", 5*time.Hour)

	company.Worker.MustSave("timeEntry", earlier.With(company.NewTimeEntry("2026-05-05 07:00", 5*time.Hour)))

	assert.EqualValues(t, 0, getOvertime(company, later))
}

func TestNewContract(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	mayEntry := saveEntry(company, "2026-05-04 07:00", 8*time.Hour)
	todayEntry := saveEntry(company, "2026-06-15 03:00", 8*time.Hour)

	company.Admin.SendJSON(http.MethodPatch, "/users/"+company.Worker.UserID, object{"contractHoursPerDay": 6})

	t.Run("does not apply to an earlier entry that is edited later", func(t *testing.T) {
		assert.EqualValues(t, 30, company.Worker.MustSave("timeEntry", mayEntry.With(object{"note": "Edited"}))["overtimeMin"])
	})
	t.Run("applies from today", func(t *testing.T) {
		assert.EqualValues(t, 120, getOvertime(company, todayEntry))
	})
}

func TestInvalidEntryIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for expectedCode, payload := range map[string]object{
		"end_before_start": company.NewTimeEntry("2026-05-04 07:00", 40*time.Second),
		"entry_too_long":   company.NewTimeEntry("2026-05-04 07:00", 24*time.Hour+time.Minute),
		"break_too_long":   company.NewTimeEntry("2026-05-04 07:00", time.Hour).With(object{"breakMin": 60}),
		"required":         company.NewTimeEntry("2026-05-04 07:00", time.Hour).With(object{"projectId": nil}),
	} {
		assert.Equal(t, expectedCode, company.Worker.Save("timeEntry", payload).Error.Code)
	}
}

func TestEntryAfterAClockOutWithSeconds(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	saveEntry(company, "2026-05-04 07:00", 6*time.Hour+40*time.Second)

	t.Run("overlaps from the minute before", func(t *testing.T) {
		assert.Equal(t, "entry_overlap", company.Worker.Save("timeEntry", company.NewTimeEntry("2026-05-04 12:59", time.Hour)).Error.Code)
	})
	t.Run("is accepted from the same minute", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, company.Worker.Save("timeEntry", company.NewTimeEntry("2026-05-04 13:00", time.Hour)).Status)
	})
}

func TestOverlapWithinOnePushRefusesTheLaterItem(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	results := company.Worker.Push(
		company.Worker.NewItem("timeEntry", company.NewTimeEntry("2026-05-04 07:00", 8*time.Hour)),
		company.Worker.NewItem("timeEntry", company.NewTimeEntry("2026-05-04 06:00", 2*time.Hour)),
	)

	assert.EqualValues(t, 30, results[0].Record["overtimeMin"])
	assert.Equal(t, "entry_overlap", results[1].Error.Code)
}

func TestSecondRunningEntryIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	company.Worker.MustSave("timeEntry", newRunningEntry(company, "2026-06-15 07:00"))

	assert.Equal(t, "already_running", company.Worker.Save("timeEntry", newRunningEntry(company, "2026-06-15 08:00")).Error.Code)
}

func TestFutureTimeOffDoesNotBlockClockingIn(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-06-22 07:00", time.Hour).With(object{"kind": "timeOff", "projectId": nil}))

	assert.Equal(t, http.StatusOK, company.Worker.Save("timeEntry", newRunningEntry(company, "2026-06-15 07:00")).Status)
}

func TestConcurrentClockOutAppliesEvenIfEarlier(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	running := company.Worker.MustSave("timeEntry", newRunningEntry(company, "2026-06-15 07:00"))
	company.LogIn(company.Worker.Email).MustSave("timeEntry", running.With(object{"note": "Other phone"}))
	clockOut := company.Worker.NewItem("timeEntry", running.With(company.NewTimeEntry("2026-06-15 07:00", time.Hour)))

	result := company.Worker.Push(clockOut.With(object{"modifiedAt": company.Now().Add(-time.Hour)}))[0]

	assert.Equal(t, "draft", result.Record["status"])
}

func TestConcurrentWriteCannotUndoAClockOut(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	running := company.Worker.MustSave("timeEntry", newRunningEntry(company, "2026-06-15 07:00"))
	company.LogIn(company.Worker.Email).MustSave("timeEntry", running.With(company.NewTimeEntry("2026-06-15 07:00", time.Hour)))

	assert.Equal(t, "concurrent_change", company.Worker.Save("timeEntry", running.With(object{"breakMin": 5})).Error.Code)
}

func TestWorkerDoesNotReadAColleaguesEntry(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	saveEntry(company, "2026-05-04 07:00", time.Hour)

	assert.Empty(t, company.AddUser("worker").PullRecords("timeEntry"))
}

func TestWorkerCannotWriteAColleaguesEntry(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	entry := saveEntry(company, "2026-05-04 07:00", time.Hour)
	colleague := company.AddUser("worker")

	result := colleague.Save("timeEntry", entry.With(object{"userId": colleague.UserID}))

	assert.Equal(t, http.StatusForbidden, result.Status)
	assert.Nil(t, result.Record)
}
