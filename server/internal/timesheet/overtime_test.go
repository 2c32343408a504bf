package timesheet

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/testcases"
)

func TestAssignOvertimeMatchesTheSharedCases(t *testing.T) {
	var cases []struct {
		Name        string
		ContractMin int
		Entries     []dayEntry
		Expected    []int
	}
	testcases.DecodeFile(t, "overtime-cases.json", &cases)
	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.Expected, assignOvertime(testCase.Entries, testCase.ContractMin))
		})
	}
}

func TestAssignOvertimeSumsToTheWorkBeyondTheContract(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 1000 {
		entries := make([]dayEntry, random.IntN(6))
		workedMin, overtimeMin := 0, 0
		for index := range entries {
			entries[index].WorkedMin = random.IntN(400)
			workedMin += entries[index].WorkedMin
			if random.IntN(2) == 0 {
				entries[index].ApprovedOvertimeMin = new(random.IntN(400))
			}
		}

		for _, minutes := range assignOvertime(entries, 450) {
			overtimeMin += minutes
		}

		require.Equal(t, max(workedMin-450, 0), overtimeMin)
	}
}
