package trip_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

var (
	submitted = object{"status": "submitted"}
	approved  = object{"status": "approved"}
)

func newTrip(changes object) object {
	return apitest.NewTrip("2026-05-04").With(changes)
}

func submitTrip(owner *apitest.Client) object {
	return owner.MustSave("trip", newTrip(submitted))
}

func approveTrip(company *apitest.Company) object {
	return company.Supervisor.MustSave("trip", submitTrip(company.Worker).With(approved))
}

func TestPushedAmountsAreIgnored(t *testing.T) {
	t.Parallel()

	trip := apitest.NewCompany(t).Worker.MustSave("trip", newTrip(object{"mileageNok": 9000, "perDiemNok": 9000, "rates": object{"perKm": 90}}))

	assert.Subset(t, trip, object{"mileageNok": 350.0, "perDiemNok": 0.0})
}

func TestOvernightTripDefaultsToOneHotelNight(t *testing.T) {
	t.Parallel()

	trip := apitest.NewCompany(t).Worker.MustSave("trip", newTrip(object{"overnight": true, "endDate": nil}))

	assert.Subset(t, trip, object{"endDate": "2026-05-05", "lodging": "hotel", "perDiemNok": 693.0})
}

func TestInvalidTripNamesTheField(t *testing.T) {
	t.Parallel()
	worker := apitest.NewCompany(t).Worker
	for _, testCase := range []struct {
		changes       object
		expectedField string
	}{
		{object{"km": -1}, "km"},
		{object{"passengers": 1.5}, "passengers"},
		{object{"to": " "}, "to"},
		{object{"trailerKm": 100.1}, "trailerKm"},
		{object{"forestRoadKm": 100.1}, "forestRoadKm"},
		{object{"overnight": true, "endDate": "2026-05-04"}, "endDate"},
		{object{"overnight": true, "endDate": "9026-05-05"}, "endDate"},
	} {
		result := worker.Save("trip", newTrip(testCase.changes))

		assert.Equal(t, http.StatusUnprocessableEntity, result.Status, testCase.changes)
		assert.Equal(t, testCase.expectedField, result.Error.Field)
	}
}

func TestTripsThatEarnPerDiemMustNotOverlap(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for name, testCase := range map[string]struct {
		changes      object
		expectedCode string
	}{
		"a long day trip during the stay":  {object{"date": "2026-05-05", "endTime": "15:00"}, "trip_overlap"},
		"a short day trip during the stay": {object{"date": "2026-05-05"}, ""},
		"a start before the return":        {object{"date": "2026-05-06", "startTime": "08:59", "endTime": "18:00"}, "trip_overlap"},
		"a start at the return":            {object{"date": "2026-05-06", "startTime": "09:00", "endTime": "18:00"}, ""},
	} {
		worker := company.AddUser("worker")
		worker.MustSave("trip", newTrip(object{"overnight": true, "endDate": "2026-05-06"}))

		assert.Equal(t, testCase.expectedCode, worker.Save("trip", newTrip(testCase.changes)).Error.Code, name)
	}
}

func TestDeletedTripOverlapsNothing(t *testing.T) {
	t.Parallel()
	worker := apitest.NewCompany(t).Worker
	longTrip := newTrip(object{"endTime": "15:00"})
	worker.Delete("trip", worker.MustSave("trip", longTrip))

	assert.Equal(t, http.StatusOK, worker.Save("trip", longTrip).Status)
}

func TestColleagueCannotReadATrip(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	submitTrip(company.Worker)

	assert.Empty(t, company.AddUser("worker").PullRecords("trip"))
}

func TestOwnerCannotApproveATrip(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for _, owner := range []*apitest.Client{company.Worker, company.Supervisor} {
		assert.Equal(t, http.StatusForbidden, owner.Save("trip", submitTrip(owner).With(approved)).Status)
	}
}

func TestApprovedTripIsLocked(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	trip := approveTrip(company)

	assert.Equal(t, "record_approved", company.Worker.Save("trip", trip.With(object{"km": 200})).Error.Code)
	assert.Equal(t, "record_approved", company.Supervisor.Delete("trip", trip).Error.Code)
}

func TestRejectionReturnsTheUnchangedTripToDraft(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	trip := company.Supervisor.MustSave("trip", submitTrip(company.Worker).With(object{"status": "rejected", "rejectReason": "Too far", "km": 5}))

	assert.Subset(t, trip, object{"status": "draft", "rejectReason": "Too far", "km": 100.0})
}

func TestApprovalOfUnseenContentIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	seenTrip := submitTrip(company.Worker)
	company.Admin.MustSave("trip", seenTrip.With(object{"km": 900}))

	assert.Equal(t, "concurrent_change", company.Supervisor.Save("trip", seenTrip.With(approved)).Error.Code)
}

func TestFirstPullHasAnOldApprovedTripOnlyForItsOwner(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	company.Admin.MustSave("trip", newTrip(object{"date": "2025-01-06", "status": "approved", "userId": company.Worker.UserID}))

	assert.Empty(t, company.Supervisor.PullRecords("trip"))
	assert.Len(t, company.Worker.PullRecords("trip"), 1)
}
