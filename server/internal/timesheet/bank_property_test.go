package timesheet_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

const summedBalanceQuery = `SELECT
	(SELECT coalesce(sum(CASE kind WHEN 'timeOff' THEN -duration_min ELSE overtime_min END), 0) FROM time_entries WHERE NOT deleted) +
	(SELECT coalesce(sum(amount_min), 0) FROM time_bank_adjustments)`

// newRandomItem writes or deletes the worker's entry number entryIndex, with a random kind and status.
func newRandomItem(company *apitest.Company, random *rand.Rand, entryIndex int, entry object) object {
	chooseValue := func(values ...string) string { return values[random.IntN(len(values))] }
	entry = entry.With(object{
		"id": fmt.Sprintf("00000000-0000-4000-8000-%012d", entryIndex), "userId": company.Worker.UserID,
		"kind": chooseValue("work", "work", "work", "timeOff", "vacation"), "status": chooseValue("draft", "approved"),
	})
	return company.Admin.NewItem("timeEntry", entry).With(object{"op": chooseValue("update", "update", "delete")})
}

// newRandomEntryItem changes one of ten entries around apitest.StartTime. Some overlap and are refused.
func newRandomEntryItem(company *apitest.Company, random *rand.Rand) object {
	start := fmt.Sprintf("2026-06-%d %02d:00", 13+random.IntN(5), 12*random.IntN(2))
	entry := company.NewTimeEntry(start, time.Duration(60+random.IntN(660))*time.Minute)
	return newRandomItem(company, random, random.IntN(10), entry)
}

func TestBalanceEqualsTheSumOfEntriesAndAdjustments(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	workerID := company.Worker.UserID
	random := rand.New(rand.NewPCG(1, 1))
	for stepIndex := range 80 {
		switch random.IntN(8) {
		case 0:
			company.Admin.SendJSON(http.MethodPatch, "/users/"+workerID, apitest.Object{"contractHoursPerDay": 4 + random.IntN(5)})
		case 1:
			company.Admin.MustSave("timeBankAdjustment", apitest.Object{
				"userId": workerID, "kind": "correction", "date": "2026-06-01", "amountMin": random.IntN(600) - 300, "reason": "Corrected",
			})
		default:
			company.Admin.Push(newRandomEntryItem(company, random), newRandomEntryItem(company, random))
		}

		var expectedMin int
		require.NoError(t, company.DB.Raw(summedBalanceQuery).Scan(&expectedMin).Error)
		require.EqualValues(t, expectedMin, company.Worker.PullRecord("timeBank", workerID)["balanceMin"], "step %d", stepIndex)
	}
}
