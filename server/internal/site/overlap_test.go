package site_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func getOutAt(company *apitest.Company, checkIn object) any {
	return company.Supervisor.PullRecord("checkIn", checkIn.ID())["outAt"]
}

func TestCheckInEndsAtTheNextOneForEveryOrderOfArrival(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	site := company.AddSite()
	times := []string{"06:00", "07:00", "08:00"}
	expected := map[any]any{formatInstant("06:00"): formatInstant("07:00"), formatInstant("07:00"): formatInstant("08:00"), formatInstant("08:00"): nil}

	for _, order := range [][]int{{0, 1, 2}, {0, 2, 1}, {1, 0, 2}, {1, 2, 0}, {2, 0, 1}, {2, 1, 0}} {
		worker := company.AddUser("worker")
		for _, index := range order {
			company.LogIn(worker.Email).MustSave("checkIn", newCheckIn(site, times[index]))
		}

		outAtByInAt := map[any]any{}
		for _, checkIn := range worker.PullRecords("checkIn") {
			outAtByInAt[checkIn["inAt"]] = checkIn["outAt"]
		}
		assert.Equal(t, expected, outAtByInAt, order)
	}
}

func TestLateCheckOutIsKeptOnlyUpToTheNextCheckIn(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	first := company.Worker.MustSave("checkIn", newCheckIn(company.AddSite(), "06:00"))
	company.LogIn(company.Worker.Email).MustSave("checkIn", newCheckIn(company.AddSite(), "08:00"))

	for outAt, expected := range map[string]string{"07:00": "07:00", "09:00": "08:00"} {
		assert.Equal(t, formatInstant(expected), company.Worker.MustSave("checkIn", first.With(object{"outAt": formatInstant(outAt)}))["outAt"])
	}
}

func TestNewCheckInLeavesAnEarlierCheckOutUnchanged(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	site := company.AddSite()
	first := company.Worker.MustSave("checkIn", newCheckIn(site, "06:00").With(object{"outAt": formatInstant("07:00")}))

	company.Worker.MustSave("checkIn", newCheckIn(site, "08:00"))

	assert.Equal(t, formatInstant("07:00"), getOutAt(company, first))
}

func TestLastOfSeveralCheckInsAtOneInstantStaysOpen(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	payload := newCheckIn(company.AddSite(), "07:00")

	company.Worker.MustSave("checkIn", payload)
	second := company.Worker.MustSave("checkIn", payload)
	third := company.Worker.MustSave("checkIn", payload)

	assert.Equal(t, formatInstant("07:00"), getOutAt(company, second))
	assert.Nil(t, getOutAt(company, third))
}

func TestWriteWithoutOutAtDoesNotReopenACheckIn(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	checkIn := company.Worker.MustSave("checkIn", newCheckIn(company.AddSite(), "07:00"))
	company.Supervisor.MustSave("checkIn", checkIn.With(object{"outAt": formatInstant("08:00")}))

	company.Worker.MustSave("checkIn", checkIn)

	assert.Equal(t, formatInstant("08:00"), getOutAt(company, checkIn))
}

func TestCheckInOfAGuestClosesOnlyTheirPreviousOne(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	site, guestID := company.AddSite(), addGuest(company).ID()
	own := company.Supervisor.MustSave("checkIn", newCheckIn(site, "06:00").With(object{"guestId": guestID}))
	otherGuest := company.Supervisor.MustSave("checkIn", newCheckIn(site, "06:30").With(object{"guestId": addGuest(company).ID()}))
	supervisor := company.Supervisor.MustSave("checkIn", newCheckIn(site, "07:00"))

	company.Supervisor.MustSave("checkIn", newCheckIn(site, "08:00").With(object{"guestId": guestID}))

	assert.Equal(t, formatInstant("08:00"), getOutAt(company, own))
	assert.Nil(t, getOutAt(company, otherGuest))
	assert.Nil(t, getOutAt(company, supervisor))
}
