package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func changeContract(company *apitest.Company, fields apitest.Object) apitest.Response {
	return company.Admin.SendJSON(http.MethodPatch, "/users/"+company.Worker.UserID, fields)
}

func saveApprovedDay(company *apitest.Company, date string) apitest.Object {
	entry := company.NewTimeEntry(date+" 07:00", 8*time.Hour)
	return company.Admin.MustSave("timeEntry", entry.With(apitest.Object{"userId": company.Worker.UserID, "status": "approved"}))
}

func TestBackdatedContractRecalculatesOvertimeFromItsStart(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	dayBefore, firstDay := saveApprovedDay(company, "2026-05-31"), saveApprovedDay(company, "2026-06-01")

	changeContract(company, apitest.Object{"contractHoursPerDay": 6, "contractStartsOn": "2026-06-01"})

	assert.EqualValues(t, 30, company.Worker.PullRecord("timeEntry", dayBefore.ID())["overtimeMin"])
	assert.EqualValues(t, 120, company.Worker.PullRecord("timeEntry", firstDay.ID())["overtimeMin"])
	assert.EqualValues(t, 150, company.Worker.PullRecord("timeBank", company.Worker.UserID)["balanceMin"])
}

func TestBackdatedContractReplacesLaterContracts(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	changeContract(company, apitest.Object{"contractHoursPerDay": 7, "contractStartsOn": "2026-04-01"})
	changeContract(company, apitest.Object{"contractHoursPerDay": 4, "contractStartsOn": "2026-06-01"})

	changeContract(company, apitest.Object{"contractHoursPerDay": 6, "contractStartsOn": "2026-05-01"})

	for date, expectedMin := range map[string]int{"2026-03-31": 30, "2026-04-30": 60, "2026-05-01": 120, "2026-06-01": 120} {
		assert.EqualValues(t, expectedMin, saveApprovedDay(company, date)["overtimeMin"], date)
	}
}

func TestContractStartMustBeInThePastYear(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for _, date := range []string{"2025-06-13", "2026-06-16"} {
		assert.Equal(t, http.StatusUnprocessableEntity, changeContract(company, apitest.Object{"contractStartsOn": date}).Code, date)
	}
}
