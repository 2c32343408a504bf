package timesheet_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func getBalance(company *apitest.Company) any {
	return company.Worker.PullRecord("timeBank", company.Worker.UserID)["balanceMin"]
}

func newAdjustment(company *apitest.Company, kind string, amountMin int) object {
	return object{"userId": company.Worker.UserID, "kind": kind, "date": "2026-05-01", "amountMin": amountMin, "reason": "Agreed"}
}

func TestBalanceIsOvertimeLessTimeOffPlusAdjustments(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	saveEntry(company, "2026-05-04 07:00", 12*time.Hour)
	company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-05-05 07:00", time.Hour).With(object{"kind": "timeOff"}))
	company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-05-06 07:00", 9*time.Hour).With(object{"kind": "vacation"}))
	company.Admin.MustSave("timeBankAdjustment", newAdjustment(company, "openingBalance", 600))

	assert.EqualValues(t, 270-60+600, getBalance(company))
}

func TestDeletedEntryIsSubtractedFromTheBalance(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	company.Worker.Delete("timeEntry", saveEntry(company, "2026-05-04 07:00", 12*time.Hour))

	assert.EqualValues(t, 0, getBalance(company))
}

func TestNobodyWritesABalance(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	assert.Equal(t, http.StatusForbidden, company.Admin.Save("timeBank", object{"id": company.Admin.UserID, "balanceMin": 60}).Status)
}

func TestSupervisorCannotAdjustABank(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	assert.Equal(t, http.StatusForbidden, company.Supervisor.Save("timeBankAdjustment", newAdjustment(company, "correction", 60)).Status)
}

func TestPayoutMustBeNegative(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	assert.Equal(t, "amountMin", company.Admin.Save("timeBankAdjustment", newAdjustment(company, "payout", 60)).Error.Field)
}
