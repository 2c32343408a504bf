package payroll

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/calendar"
)

func TestStatutoryOvertimeMatchesTheSharedCases(t *testing.T) {
	encoded, err := os.ReadFile("../../testdata/statutory-overtime-cases.json")
	require.NoError(t, err)
	var cases []struct {
		Name string
		Days []struct {
			Date      calendar.Date
			WorkedMin int
		}
		Expected []int
	}
	require.NoError(t, json.Unmarshal(encoded, &cases))
	require.NotEmpty(t, cases)
	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			var counter statutoryOvertimeCounter
			overtime := []int{}
			for _, day := range testCase.Days {
				overtime = append(overtime, counter.addWork(day.Date, day.WorkedMin))
			}

			assert.Equal(t, testCase.Expected, overtime)
		})
	}
}
