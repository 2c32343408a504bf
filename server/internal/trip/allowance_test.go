package trip_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/testcases"
)

func TestAllowanceMatchesTheSharedCases(t *testing.T) {
	t.Parallel()
	var shared struct {
		Rates, Trip object
		Cases       []struct {
			Name                  string
			Rates, Trip, Expected object
		}
	}
	testcases.DecodeFile(t, "allowance-cases.json", &shared)
	require.NotEmpty(t, shared.Cases)
	server := apitest.NewServer(t)
	for _, testCase := range shared.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			company := server.ForTest(t).AddCompany()
			changeRates(company, shared.Rates.With(testCase.Rates))

			trip := company.Worker.MustSave("trip", shared.Trip.With(testCase.Trip))

			assert.Subset(t, trip, testCase.Expected)
		})
	}
}
