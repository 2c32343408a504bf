package trip_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func findRateTable(company *apitest.Company, year float64) object {
	tables := company.Worker.PullRecords("rateTable")
	return tables[slices.IndexFunc(tables, func(table object) bool { return table["year"] == year })]
}

// changeRates edits the table of 2026.
func changeRates(company *apitest.Company, changes object) object {
	return company.Admin.MustSave("rateTable", findRateTable(company, 2026).With(changes))
}

func TestNewCompanyHasTheTaxFreeRates(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	commonRates := object{
		"perKm": 3.5, "perPassengerKm": 1.0, "perTrailerKm": 1.0, "perForestRoadKm": 1.0,
		"dayTrip6to12h": 200.0, "dayTripOver12h": 400.0, "overnightWithoutCooking": 400.0,
	}

	assert.Subset(t, findRateTable(company, 2025), commonRates.With(object{"overnightPerDay": 678.0, "overnightWithCooking": 105.0}))
	assert.Subset(t, findRateTable(company, 2026), commonRates.With(object{"overnightPerDay": 693.0, "overnightWithCooking": 107.0}))
	assert.Subset(t, findRateTable(company, 2027), commonRates.With(object{"overnightPerDay": 712.0, "overnightWithCooking": 110.0}))
}

func TestInvalidRateTableIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for name, testCase := range map[string]struct {
		table        object
		expectedCode string
	}{
		"a second table for a year": {apitest.NewRateTable(2026), "rate_year_taken"},
		"a changed year":            {findRateTable(company, 2026).With(object{"year": 2030}), "invalid_value"},
		"a negative rate":           {apitest.NewRateTable(2030).With(object{"perKm": -1}), "invalid_value"},
		"a fraction of an øre":      {apitest.NewRateTable(2030).With(object{"perKm": 3.505}), "invalid_value"},
	} {
		assert.Equal(t, testCase.expectedCode, company.Admin.Save("rateTable", testCase.table).Error.Code, name)
	}
}

func TestOmittedRateStartsAsTheNearestTaxFreeRate(t *testing.T) {
	t.Parallel()

	table := apitest.NewCompany(t).Admin.MustSave("rateTable", apitest.NewRateTable(2030))

	assert.Subset(t, table, object{"perTrailerKm": 1.0, "overnightWithCooking": 110.0})
}

func TestOmittedRateStaysUnchangedEvenAtZero(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	changeRates(company, object{"perTrailerKm": 0})

	assert.EqualValues(t, 0, changeRates(company, object{"perTrailerKm": nil})["perTrailerKm"])
}

func TestMissingRatesBlockSubmissionAndKeepTheDraft(t *testing.T) {
	t.Parallel()
	worker := apitest.NewCompany(t).Worker
	draft := worker.MustSave("trip", apitest.NewTrip("2030-01-07"))

	result := worker.Save("trip", draft.With(submitted))

	assert.Equal(t, http.StatusUnprocessableEntity, result.Status)
	assert.Equal(t, "Rates for year not set", result.Error.Message)
	assert.Equal(t, draft, result.Record)
}

func TestAddingRatesCalculatesTheDraftsOfThatYear(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	draft := company.Worker.MustSave("trip", apitest.NewTrip("2030-01-07"))

	company.Admin.MustSave("rateTable", apitest.NewRateTable(2030))

	assert.EqualValues(t, 400, company.Worker.PullRecord("trip", draft.ID())["mileageNok"])
}

func TestChangingRatesRecalculatesASubmittedTrip(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	trip := submitTrip(company.Worker)

	changeRates(company, object{"perKm": 5})

	assert.EqualValues(t, 500, company.Worker.PullRecord("trip", trip.ID())["mileageNok"])
}

func TestChangingRatesLeavesAnApprovedTripUnchanged(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	trip := approveTrip(company)

	changeRates(company, object{"perKm": 5})

	assert.Equal(t, trip, company.Worker.PullRecord("trip", trip.ID()))
}

func TestCorrectionOfAnApprovedTripUsesTheRatesOfItsApproval(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	trip := approveTrip(company)
	changeRates(company, object{"perKm": 5})

	assert.EqualValues(t, 700, company.Admin.MustSave("trip", trip.With(object{"km": 200}))["mileageNok"])
}

func TestCorrectionToAnotherYearUsesTheRatesOfThatYear(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	company.Admin.MustSave("rateTable", apitest.NewRateTable(2030))

	assert.EqualValues(t, 400, company.Admin.MustSave("trip", approveTrip(company).With(object{"date": "2030-01-07"}))["mileageNok"])
}

func TestDeletedRatesBlockApproval(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	trip := submitTrip(company.Worker)
	company.Admin.Delete("rateTable", findRateTable(company, 2026))

	assert.Equal(t, "rates_not_set", company.Supervisor.Save("trip", trip.With(approved)).Error.Code)
}
