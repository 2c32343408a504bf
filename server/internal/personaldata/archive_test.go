package personaldata_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/application"
)

func TestEveryEntityThatNamesAUserIsExported(t *testing.T) {
	t.Parallel()
	impersonalEntities := []string{"company", "project", "job", "wageType", "rateTable", "chemical", "checklistTemplate", "site", "guest"}

	exported := downloadExport(t, apitest.NewCompany(t).Worker)

	for _, entity := range application.ListEntities() {
		if !slices.Contains(impersonalEntities, entity.Name()) {
			assert.Contains(t, exported.Records, entity.Name())
		}
	}
}

func TestExportHoldsRecordsOlderThanAPhoneKeeps(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	checkIn := company.Worker.MustSave("checkIn", object{
		"siteId": company.AddSite().ID(), "method": "manual", "inAt": "2020-03-02T06:00:00Z", "outAt": "2020-03-02T14:00:00Z",
	})
	require.Empty(t, company.Worker.PullRecords("checkIn"))

	assert.Equal(t, checkIn, downloadExport(t, company.Worker).getOnlyRecord(t, "checkIn").Record)
}

func TestExportMarksADeletedRecord(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	company.Worker.Delete("trip", company.Worker.MustSave("trip", apitest.NewTrip("2026-05-04")))

	assert.True(t, downloadExport(t, company.Worker).getOnlyRecord(t, "trip").IsDeleted)
}

func TestExportHoldsEarlierVersions(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	entry := company.Worker.MustSave("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour).With(object{"note": "First"}))
	company.Worker.MustSave("timeEntry", entry.With(object{"note": "Second"}))

	revisions := downloadExport(t, company.Worker).getOnlyRecord(t, "timeEntry").Revisions

	require.Len(t, revisions, 2)
	assert.Equal(t, "First", revisions[0].Record["note"])
}

func TestExportHoldsCurrentAndReplacedPhotos(t *testing.T) {
	t.Parallel()
	worker := apitest.NewCompany(t).Worker
	oldKey, newKey := worker.MustUploadMedia("jpg"), worker.MustUploadMedia("jpg")
	certificate := worker.MustSave("certificate", apitest.NewCertificate().With(object{"photoKey": oldKey}))
	worker.MustSave("certificate", certificate.With(object{"photoKey": newKey}))

	assert.ElementsMatch(t, []string{"media/" + oldKey, "media/" + newKey}, downloadExport(t, worker).mediaPaths)
}
