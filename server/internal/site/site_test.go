package site_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

func TestRadiusDefaultsTo200Metres(t *testing.T) {
	t.Parallel()
	assert.EqualValues(t, 200, apitest.NewCompany(t).AddSite()["radiusM"])
}

func TestServerChoosesTheToken(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	site := company.Supervisor.MustSave("site", company.NewSite().With(object{"qrToken": "chosen"}))

	assert.Regexp(t, `^[A-Z2-7]{26,}$`, site["qrToken"])
}

func TestHigherCodeRevisionReplacesTheToken(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	site := company.AddSite()

	replaced := company.Supervisor.MustSave("site", site.With(object{"codeRevision": 1}))

	assert.NotEqual(t, site["qrToken"], replaced["qrToken"])
}

func TestEditFromBeforeAReplacementKeepsTheNewToken(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	site := company.AddSite()
	replaced := company.Supervisor.MustSave("site", site.With(object{"codeRevision": 1}))

	edited := company.Admin.MustSave("site", site.With(object{"name": "North gate"}))

	assert.Subset(t, edited, object{"name": "North gate", "qrToken": replaced["qrToken"], "codeRevision": 1.0})
}

func TestWorkerReadsNoTokenInTheRevisionsOfASite(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	body := company.Worker.Get("/records/site/" + company.AddSite().ID() + "/revisions").Body.String()

	assert.Contains(t, body, "School")
	assert.NotContains(t, body, "qrToken")
}

func TestWorkerPullHasNoTokenAndNoColleaguePositionOrBirthDate(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	site := company.AddSite()
	colleague := company.Admin.PullRecord("user", company.Supervisor.UserID)
	company.Admin.MustSave("user", colleague.With(object{"birthDate": "1980-02-03"}))
	company.Supervisor.MustSave("guest", object{"name": "Per Holm", "birthDate": "1975-04-05"})
	company.Supervisor.MustSave("checkIn", newCheckIn(site, "07:00").With(object{"lat": 63.000123, "lng": 10}))
	company.Worker.MustSave("checkIn", newCheckIn(site, "07:00"))

	supervisorBody, workerBody := company.Supervisor.Get("/sync").Body.String(), company.Worker.Get("/sync").Body.String()

	for _, value := range []any{site["qrToken"], "63.000123", "1980-02-03", "1975-04-05"} {
		assert.Contains(t, supervisorBody, value)
		assert.NotContains(t, workerBody, value)
	}
}

func TestSiteAndGuestWithCheckInsCannotBeDeleted(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	site, guest := company.AddSite(), addGuest(company)
	company.Supervisor.MustSave("checkIn", newCheckIn(site, "07:00").With(object{"guestId": guest.ID()}))

	assert.Equal(t, "has_check_ins", company.Supervisor.Delete("site", site).Error.Code)
	assert.Equal(t, "has_check_ins", company.Supervisor.Delete("guest", guest).Error.Code)
}

func TestGuestOrgNumberIsStoredAsNineDigits(t *testing.T) {
	t.Parallel()
	guest := apitest.NewCompany(t).Supervisor.MustSave("guest", object{"name": "Per", "orgNumber": "981 566 378"})

	assert.Equal(t, "981566378", guest["orgNumber"])
}

func TestGuestOrgNumberNeedsAValidCheckDigit(t *testing.T) {
	t.Parallel()
	result := apitest.NewCompany(t).Supervisor.Save("guest", object{"name": "Per", "orgNumber": "123456789"})

	assert.Equal(t, "invalid_org_number", result.Error.Code)
}

func TestRollCallBelongsToTheCaller(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	rollCall := company.Supervisor.MustSave("rollCall", company.NewRollCall().With(object{"userId": company.Admin.UserID}))

	assert.Equal(t, company.Supervisor.UserID, rollCall["userId"])
}

func TestRollCallOfAnEmptySiteHasAnEmptyList(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	rollCall := company.Supervisor.MustSave("rollCall", company.NewRollCall().With(object{"people": []object{}}))

	assert.Equal(t, []any{}, rollCall["people"])
}

func TestRollCallCannotBeEditedOrDeleted(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	rollCall := company.Supervisor.MustSave("rollCall", company.NewRollCall())

	assert.Equal(t, http.StatusConflict, company.Admin.Save("rollCall", rollCall.With(object{"note": "Edited"})).Status)
	assert.Equal(t, http.StatusConflict, company.Admin.Delete("rollCall", rollCall).Status)
}
