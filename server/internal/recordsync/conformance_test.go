package recordsync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/application"
)

type object = apitest.Object

func isPushable(sample apitest.Sample) bool  { return sample.NewPayload != nil }
func isEditable(sample apitest.Sample) bool  { return sample.Change != nil }
func isDeletable(sample apitest.Sample) bool { return isPushable(sample) && !sample.IsPermanent }

// runForSamples runs check in a new company for each entity whose sample isIncluded accepts.
func runForSamples(t *testing.T, isIncluded func(apitest.Sample) bool, check func(*testing.T, *apitest.Company, apitest.Sample)) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, sample := range apitest.ListSamples() {
		if isIncluded(sample) {
			t.Run(sample.Entity, func(t *testing.T) { check(t, server.ForTest(t).AddCompany(), sample) })
		}
	}
}

func TestEveryEntityHasASample(t *testing.T) {
	var entityNames, sampleNames []string
	for _, entity := range application.ListEntities() {
		entityNames = append(entityNames, entity.Name())
	}
	for _, sample := range apitest.ListSamples() {
		sampleNames = append(sampleNames, sample.Entity)
	}
	assert.ElementsMatch(t, entityNames, sampleNames)
}

func TestPullReturnsThePushedRecord(t *testing.T) {
	runForSamples(t, isPushable, func(t *testing.T, company *apitest.Company, sample apitest.Sample) {
		cursor := company.Admin.Pull("").Cursor

		record := company.Admin.MustSave(sample.Entity, sample.NewPayload(company))

		assert.Contains(t, company.Admin.Pull(cursor).Changes[sample.Entity].Records, record)
	})
}

func TestReplayReturnsTheStoredResultAndChangesNothing(t *testing.T) {
	runForSamples(t, isPushable, func(t *testing.T, company *apitest.Company, sample apitest.Sample) {
		item := company.Admin.NewItem(sample.Entity, sample.NewPayload(company))
		firstResults := company.Admin.Push(item)
		cursor := company.Admin.Pull("").Cursor

		assert.Equal(t, firstResults, company.Admin.Push(item))
		assert.Empty(t, company.Admin.Pull(cursor).Changes)
	})
}

func TestAnotherCompanyDoesNotPullTheRecord(t *testing.T) {
	runForSamples(t, isPushable, func(t *testing.T, company *apitest.Company, sample apitest.Sample) {
		record := company.Admin.MustSave(sample.Entity, sample.NewPayload(company))

		assert.Nil(t, company.AddCompany().Admin.PullRecord(sample.Entity, record.ID()))
	})
}

func TestAnotherCompanyCannotChangeTheRecord(t *testing.T) {
	runForSamples(t, isPushable, func(t *testing.T, company *apitest.Company, sample apitest.Sample) {
		record := company.Admin.MustSave(sample.Entity, sample.NewPayload(company))
		otherAdmin := company.AddCompany().Admin

		otherAdmin.Save(sample.Entity, record.With(sample.Change))
		otherAdmin.Delete(sample.Entity, record)

		assert.Equal(t, record, company.Admin.PullRecord(sample.Entity, record.ID()))
	})
}

func TestDeleteLeavesATombstone(t *testing.T) {
	runForSamples(t, isDeletable, func(t *testing.T, company *apitest.Company, sample apitest.Sample) {
		record := company.Admin.MustSave(sample.Entity, sample.NewPayload(company))
		cursor := company.Admin.Pull("").Cursor

		company.Admin.Delete(sample.Entity, record)

		assert.Equal(t, []string{record.ID()}, company.Admin.Pull(cursor).Changes[sample.Entity].DeletedIDs)
	})
}

func TestEarlierConcurrentWriteIsSuperseded(t *testing.T) {
	runForSamples(t, isEditable, func(t *testing.T, company *apitest.Company, sample apitest.Sample) {
		record := company.Admin.MustSave(sample.Entity, sample.NewPayload(company))
		laterRecord := company.Admin.MustSave(sample.Entity, record.With(sample.Change))
		otherDevice := company.LogIn(company.Admin.Email)
		earlierItem := otherDevice.NewItem(sample.Entity, record).With(object{"modifiedAt": company.Now().Add(-time.Hour)})

		result := otherDevice.Push(earlierItem)[0]

		assert.True(t, result.Superseded)
		assert.Equal(t, laterRecord, result.Record)
	})
}

func TestLaterConcurrentWriteReturnsTheReplacedRecord(t *testing.T) {
	runForSamples(t, isEditable, func(t *testing.T, company *apitest.Company, sample apitest.Sample) {
		record := company.Admin.MustSave(sample.Entity, sample.NewPayload(company))
		earlierRecord := company.Admin.MustSave(sample.Entity, record)
		company.AdvanceClock(time.Second)

		result := company.LogIn(company.Admin.Email).Save(sample.Entity, record.With(sample.Change))

		assert.Equal(t, earlierRecord, result.Replaced)
		assert.Subset(t, result.Record, sample.Change)
	})
}

func TestEveryWriteAppendsARevision(t *testing.T) {
	runForSamples(t, isEditable, func(t *testing.T, company *apitest.Company, sample apitest.Sample) {
		record := company.Admin.MustSave(sample.Entity, sample.NewPayload(company))
		revisionCount := len(listRevisions(company.Admin, sample.Entity, record))

		company.Admin.MustSave(sample.Entity, record.With(sample.Change))

		revisions := listRevisions(company.Admin, sample.Entity, record)
		require.Len(t, revisions, revisionCount+1)
		assert.Subset(t, revisions[revisionCount]["record"], sample.Change)
	})
}

func TestValueOfTheWrongTypeIsInvalid(t *testing.T) {
	runForSamples(t, isEditable, func(t *testing.T, company *apitest.Company, sample apitest.Sample) {
		for field := range sample.Change {
			result := company.Admin.Save(sample.Entity, sample.NewPayload(company).With(object{field: 5}))

			assert.Equal(t, http.StatusUnprocessableEntity, result.Status)
			assert.Equal(t, field, result.Error.Field)
		}
	})
}

func listRevisions(client *apitest.Client, entity string, record object) []object {
	var body struct{ Revisions []object }
	client.Get("/records/" + entity + "/" + record.ID() + "/revisions").DecodeJSON(&body)
	return body.Revisions
}
