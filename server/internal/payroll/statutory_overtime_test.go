package payroll

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/testcases"
)

func TestStatutoryOvertimeMatchesTheSharedCases(t *testing.T) {
	var cases []struct {
		Name string
		Days []struct {
			Date      calendar.Date
			WorkedMin int
		}
		Expected []int
	}
	testcases.DecodeFile(t, "statutory-overtime-cases.json", &cases)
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
