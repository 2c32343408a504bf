package recordsync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

func listAffectedUserIDs(t *testing.T, company *apitest.Company, record object) []string {
	userIDs, err := company.Sync.ListAffectedUserIDs(t.Context(), company.ID, int64(record["version"].(float64))-1)
	require.NoError(t, err)
	return userIDs
}

func TestAudienceOfATimeEntryExcludesOtherWorkers(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	company.AddUser("worker")
	company.AddCompany()

	entry := company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour))

	expectedIDs := []string{company.Worker.UserID, company.Supervisor.UserID, company.Admin.UserID}
	assert.ElementsMatch(t, expectedIDs, listAffectedUserIDs(t, company, entry))
}

func TestAudienceIncludesEveryReaderOfTheRecord(t *testing.T) {
	runForSamples(t, isPushable, func(t *testing.T, company *apitest.Company, sample apitest.Sample) {
		record := company.Admin.MustSave(sample.Entity, sample.NewPayload(company))

		userIDs := listAffectedUserIDs(t, company, record)

		for _, client := range []*apitest.Client{company.Admin, company.Supervisor, company.Worker} {
			if client.PullRecord(sample.Entity, record.ID()) != nil {
				assert.Contains(t, userIDs, client.UserID)
			}
		}
	})
}
