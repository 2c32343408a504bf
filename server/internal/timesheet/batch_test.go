package timesheet_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

func TestEntryApprovedEarlierInThePushKeepsItsOvertime(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	admin := company.Admin

	results := admin.Push(
		admin.NewItem("timeEntry", submitEntry(company, admin).With(approved)),
		admin.NewItem("timeEntry", company.NewTimeEntry("2026-05-04 05:00", 2*time.Hour)),
	)

	assert.EqualValues(t, 30, results[0].Record["overtimeMin"])
	assert.EqualValues(t, 120, results[1].Record["overtimeMin"])
}

func getOvertimeByID(company *apitest.Company) map[string]any {
	overtimeByID := map[string]any{}
	for _, entry := range company.Worker.PullRecords("timeEntry") {
		overtimeByID[entry.ID()] = entry["overtimeMin"]
	}
	return overtimeByID
}

// listRandomDayItems writes or deletes each of three entries of one day, in random order.
// They never overlap, since a batch with a refusal is applied one item at a time.
func listRandomDayItems(company *apitest.Company, seed uint64) (items []object) {
	random := rand.New(rand.NewPCG(seed, 1))
	for _, entryIndex := range random.Perm(3) {
		entry := company.NewTimeEntry(fmt.Sprintf("2026-05-04 %02d:00", 8*entryIndex), time.Duration(1+random.IntN(8))*time.Hour)
		items = append(items, newRandomItem(company, random, entryIndex, entry))
	}
	return items
}

func TestOvertimeDoesNotDependOnHowItemsAreBatched(t *testing.T) {
	t.Parallel()
	batched := apitest.NewCompany(t)
	unbatched := batched.AddCompany()
	for seed := range uint64(30) {
		batched.Admin.Push(listRandomDayItems(batched, seed)...)
		for _, item := range listRandomDayItems(unbatched, seed) {
			unbatched.Admin.Push(item)
		}

		require.Equal(t, getOvertimeByID(unbatched), getOvertimeByID(batched), "seed %d", seed)
	}
}
