package site_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

// formatInstant returns a UTC time of day on the date of apitest.StartTime, as the server formats it.
func formatInstant(timeOfDay string) string {
	return "2026-06-15T" + timeOfDay + ":00Z"
}

func newCheckIn(site object, timeOfDay string) object {
	return object{"siteId": site.ID(), "inAt": formatInstant(timeOfDay), "method": "qr", "qrToken": site["qrToken"]}
}

// newGPSCheckIn returns a check-in made distanceM north of site.
func newGPSCheckIn(site object, distanceM float64) object {
	const metresPerDegree = 111_319.49
	return newCheckIn(site, "07:00").With(object{"method": "gps", "lat": 63 + distanceM/metresPerDegree, "lng": 10})
}

func addGuest(company *apitest.Company) object {
	return company.Supervisor.MustSave("guest", object{"name": "Per Holm"})
}

func TestGPSCheckInIsAcceptedOnlyWithinTheRadius(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	site := company.AddSite()

	for distanceM, expectedCode := range map[float64]string{0: "", 200.4: "", 200.6: "outside_radius", 500: "outside_radius"} {
		assert.Equal(t, expectedCode, company.Worker.Save("checkIn", newGPSCheckIn(site, distanceM)).Error.Code, distanceM)
	}
}

func TestGPSCheckInNeedsAPosition(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	result := company.Worker.Save("checkIn", newGPSCheckIn(company.AddSite(), 0).With(object{"lng": nil}))

	assert.Equal(t, http.StatusUnprocessableEntity, result.Status)
}

func TestQRCheckInIsAcceptedOutsideTheRadius(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	checkIn := company.Worker.MustSave("checkIn", newGPSCheckIn(company.AddSite(), 500).With(object{"method": "qr"}))

	assert.Subset(t, checkIn, object{"method": "qr", "userId": company.Worker.UserID, "date": "2026-06-15"})
}

func TestWrongMissingOrReplacedTokenIsStoredAsManual(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	site := company.AddSite()
	company.Supervisor.MustSave("site", site.With(object{"codeRevision": 1}))

	for _, token := range []any{"wrong", nil, site["qrToken"]} {
		checkIn := company.Worker.MustSave("checkIn", newCheckIn(site, "07:00").With(object{"qrToken": token}))

		assert.Equal(t, "manual", checkIn["method"], token)
	}
}

func TestCheckOutChangesOnlyOutAt(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	checkIn := company.Worker.MustSave("checkIn", newGPSCheckIn(company.AddSite(), 0))

	closed := company.Worker.MustSave("checkIn", checkIn.With(object{
		"outAt": formatInstant("09:00"), "inAt": formatInstant("05:00"), "method": "qr", "lat": 1, "siteId": company.AddSite().ID(),
	}))

	assert.Equal(t, checkIn.With(object{"outAt": formatInstant("09:00"), "version": closed["version"]}), closed)
}

func TestPositionCanFollowAScan(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	checkIn := company.Worker.MustSave("checkIn", newCheckIn(company.AddSite(), "07:00"))

	updated := company.Worker.MustSave("checkIn", checkIn.With(object{"lat": 63, "lng": 10}))

	assert.Subset(t, updated, object{"method": "qr", "lat": 63.0, "lng": 10.0})
}

func TestCheckOutBeforeCheckInIsInvalid(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	result := company.Worker.Save("checkIn", newCheckIn(company.AddSite(), "07:00").With(object{"outAt": formatInstant("06:59")}))

	assert.Equal(t, "out_before_in", result.Error.Code)
}

func TestSiteOfAnotherCompanyIsUnknown(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	result := company.Worker.Save("checkIn", newCheckIn(company.AddCompany().AddSite(), "07:00"))

	assert.Equal(t, "unknown_reference", result.Error.Code)
}

func TestWorkerCannotCheckAnotherPersonInOrOut(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	checkIn := newCheckIn(company.AddSite(), "07:00")

	for _, payload := range []object{
		checkIn.With(object{"userId": company.Admin.UserID}),
		checkIn.With(object{"guestId": addGuest(company).ID()}),
		company.Admin.MustSave("checkIn", checkIn).With(object{"userId": company.Worker.UserID, "outAt": formatInstant("08:00")}),
	} {
		assert.Equal(t, http.StatusForbidden, company.Worker.Save("checkIn", payload).Status)
	}
}

func TestWorkerCannotDeleteTheirCheckIn(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	checkIn := company.Worker.MustSave("checkIn", newCheckIn(company.AddSite(), "07:00"))

	assert.Equal(t, http.StatusForbidden, company.Worker.Delete("checkIn", checkIn).Status)
}

func TestCheckInOfAColleagueIsManualAndHasNoPosition(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	checkIn := company.Supervisor.MustSave("checkIn", newGPSCheckIn(company.AddSite(), 0).With(object{"userId": company.Worker.UserID}))

	assert.Subset(t, checkIn, object{"method": "manual", "userId": company.Worker.UserID, "registeredById": company.Supervisor.UserID})
	assert.NotContains(t, checkIn, "lat")
}

func TestSupervisorClosesTheCheckInOfAWorker(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	checkIn := company.Worker.MustSave("checkIn", newCheckIn(company.AddSite(), "07:00"))

	company.Supervisor.MustSave("checkIn", checkIn.With(object{"outAt": formatInstant("09:00")}))

	assert.Subset(t, company.Worker.PullRecord("checkIn", checkIn.ID()), object{"method": "qr", "outAt": formatInstant("09:00")})
}

func TestFirstPullKeepsAnOldCheckInOnlyIfItIsOpen(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	checkIn := newCheckIn(company.AddSite(), "07:00")
	company.Worker.MustSave("checkIn", checkIn.With(object{"inAt": "2025-01-06T06:00:00Z"}))
	open := company.Worker.MustSave("checkIn", checkIn.With(object{"inAt": "2025-01-07T06:00:00Z"}))

	assert.Equal(t, []object{open}, company.Supervisor.PullRecords("checkIn"))
}

func TestOldCheckInsAreListedByOsloDate(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	checkIn := company.Worker.MustSave("checkIn", newCheckIn(company.AddSite(), "07:00").With(object{"inAt": "2025-01-05T23:30:00Z"}))

	var body struct{ Records []object }
	company.Supervisor.Get("/records/checkIn?from=2025-01-06&to=2025-01-06").DecodeJSON(&body)

	assert.Equal(t, []object{checkIn}, body.Records)
}
