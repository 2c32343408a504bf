package site_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

const clockSkew = 48 * time.Hour

// pushSkewedCheckIn pushes a check-in that the worker made age ago, on a phone that is clockSkew ahead.
func pushSkewedCheckIn(t *testing.T, company *apitest.Company, age time.Duration) object {
	t.Helper()
	phone := company.LogIn(company.Worker.Email)
	sentAt := company.Now().Add(clockSkew)
	item := phone.NewItem("checkIn", object{"siteId": company.AddSite().ID(), "inAt": sentAt.Add(-age), "method": "manual"})
	var body struct{ Results []apitest.Result }
	phone.SendJSON(http.MethodPost, "/sync/push", object{
		"deviceId": phone.DeviceID, "sentAt": sentAt, "items": []object{item.With(object{"modifiedAt": sentAt.Add(-age)})},
	}).DecodeJSON(&body)
	require.Equal(t, http.StatusOK, body.Results[0].Status, body.Results[0].Error.Message)
	return body.Results[0].Record
}

func TestLaterCheckInClosesAFutureDatedOne(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	skewed := pushSkewedCheckIn(t, company, 3*time.Hour)

	later := company.Worker.MustSave("checkIn", newCheckIn(company.AddSite(), "09:00"))

	assert.Nil(t, later["outAt"])
	assert.Equal(t, "2026-06-17T07:00:00Z", getOutAt(company, skewed))
}

func TestFutureDatedCheckInThatArrivesLastLeavesALaterOneOpen(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	later := company.Worker.MustSave("checkIn", newCheckIn(company.AddSite(), "09:00"))

	skewed := pushSkewedCheckIn(t, company, 3*time.Hour)

	assert.Nil(t, getOutAt(company, later))
	assert.Equal(t, skewed["inAt"], skewed["outAt"])
}

func TestFutureDatedCheckInClosesAnEarlierOneThatArrivesLast(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	skewed := pushSkewedCheckIn(t, company, 0)

	earlier := company.Worker.MustSave("checkIn", newCheckIn(company.AddSite(), "09:00"))

	assert.Equal(t, skewed["inAt"], earlier["outAt"])
	assert.Nil(t, getOutAt(company, skewed))
}

func TestUpdateDoesNotCloseACheckInAtAFutureDatedOne(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	pushSkewedCheckIn(t, company, 3*time.Hour)
	later := company.Worker.MustSave("checkIn", newCheckIn(company.AddSite(), "09:00"))

	updated := company.Worker.MustSave("checkIn", later.With(object{"lat": 63, "lng": 10}))

	assert.Nil(t, updated["outAt"])
}

func TestCheckInThatSpansAFutureDatedOneEndsAtTheNextOne(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	pushSkewedCheckIn(t, company, 3*time.Hour)
	payload := newCheckIn(company.AddSite(), "09:00")
	spanning := company.Worker.MustSave("checkIn", payload)
	company.AdvanceClock(2 * clockSkew)
	worker := company.LogIn(company.Worker.Email)

	next := worker.MustSave("checkIn", payload.With(object{"inAt": company.Now()}))

	assert.Equal(t, next["inAt"], worker.PullRecord("checkIn", spanning.ID())["outAt"])
}

func TestFutureDatedCheckInsAreOrderedByInAt(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	site := company.AddSite()
	second := company.Worker.MustSave("checkIn", newCheckIn(site, "15:00"))
	company.AdvanceClock(time.Minute)

	first := company.Worker.MustSave("checkIn", newCheckIn(site, "14:00"))

	assert.Equal(t, formatInstant("15:00"), first["outAt"])
	assert.Nil(t, getOutAt(company, second))
}
