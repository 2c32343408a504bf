package deviation_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func buildPhotoFields(keys ...string) object {
	return object{"photoKeys": append([]string{}, keys...)}
}

func getDownloadStatus(client *apitest.Client, key string) int {
	return client.Get("/media/" + key).Code
}

// reportWithPhoto returns Worker's deviation and the key of its one photo.
func (f fixture) reportWithPhoto(deviationType string) (object, string) {
	key := f.Worker.MustUploadMedia("jpg")
	return f.reportDeviation(deviationType, buildPhotoFields(key)), key
}

func TestReaderDownloadsThePhotoOfAHazard(t *testing.T) {
	company := newFixture(t)
	key, content := apitest.NewMediaKey("jpg"), apitest.NewMediaContent("jpg")
	company.Worker.PutMedia(key, content)

	company.reportDeviation("hazard", buildPhotoFields(key))

	assert.Equal(t, content, company.Colleague.Get("/media/"+key).Body.Bytes())
}

func TestOnlyReadersDownloadThePhotosOfAnIncidentAndItsComments(t *testing.T) {
	company := newFixture(t)
	incident, reportKey := company.reportWithPhoto("incident")
	commentKey := company.Worker.MustUploadMedia("jpg")
	company.Worker.MustSave("deviationEvent", newComment(incident).With(buildPhotoFields(commentKey)))

	for _, key := range []string{reportKey, commentKey} {
		assert.Equal(t, http.StatusOK, getDownloadStatus(company.Assignee, key))
		assert.Equal(t, http.StatusOK, getDownloadStatus(company.Supervisor, key))
		assert.Equal(t, http.StatusNotFound, getDownloadStatus(company.Colleague, key))
	}
}

func TestRevokedReaderCannotDownloadThePhoto(t *testing.T) {
	company := newFixture(t)
	deviation, key := company.reportWithPhoto("hazard")

	company.Supervisor.MustSave("deviation", deviation.With(typeIncident))

	assert.Equal(t, http.StatusNotFound, getDownloadStatus(company.Colleague, key))
}

func TestCommentPhotoOfAFormerIncidentStaysConfidential(t *testing.T) {
	company := newFixture(t)
	incident, key := company.reportDeviation("incident", nil), company.Worker.MustUploadMedia("jpg")
	company.Worker.MustSave("deviationEvent", newComment(incident).With(buildPhotoFields(key)))

	company.Supervisor.MustSave("deviation", incident.With(typeHazard))

	assert.Equal(t, http.StatusNotFound, getDownloadStatus(company.Colleague, key))
	assert.Equal(t, http.StatusOK, getDownloadStatus(company.Assignee, key))
}

func TestOnlyTheUploaderDownloadsARemovedPhoto(t *testing.T) {
	company := newFixture(t)
	deviation, key := company.reportWithPhoto("hazard")

	company.Worker.MustSave("deviation", deviation.With(buildPhotoFields()))

	assert.Equal(t, http.StatusNotFound, getDownloadStatus(company.Supervisor, key))
	assert.Equal(t, http.StatusOK, getDownloadStatus(company.Worker, key))
}

func TestStaleEditMayCarryAPhotoThatWasRemoved(t *testing.T) {
	company := newFixture(t)
	original, key := company.reportWithPhoto("hazard")
	staleCopy := company.Colleague.MustSave("deviation", company.NewDeviation("hazard").With(buildPhotoFields(key)))
	company.Worker.MustSave("deviation", original.With(buildPhotoFields()))
	company.LogIn(company.Colleague.Email).MustSave("deviation", staleCopy.With(buildPhotoFields()))

	assert.Equal(t, []any{key}, company.Colleague.MustSave("deviation", staleCopy)["photoKeys"])
}

func TestKeyThatTheWriterMayNotReadIsRefused(t *testing.T) {
	company := newFixture(t)
	_, incidentKey := company.reportWithPhoto("incident")
	comment := newComment(company.reportDeviation("hazard", nil))

	for name, key := range map[string]string{
		"photo of an incident": incidentKey,
		"unreferenced upload":  company.Worker.MustUploadMedia("jpg"),
		"never uploaded":       apitest.NewMediaKey("jpg"),
	} {
		photos := buildPhotoFields(key)
		assert.Equal(t, "unknown_media", company.Colleague.Save("deviation", company.NewDeviation("hazard").With(photos)).Error.Code, name)
		assert.Equal(t, "unknown_media", company.Colleague.Save("deviationEvent", comment.With(photos)).Error.Code, name)
		assert.Equal(t, http.StatusNotFound, getDownloadStatus(company.Colleague, key), name)
	}
}

func TestAnotherCompanyCannotReferenceOrDownloadThePhoto(t *testing.T) {
	company := newFixture(t)
	_, key := company.reportWithPhoto("hazard")
	other := company.AddCompany()

	assert.Equal(t, "unknown_media", other.Admin.Save("deviation", other.NewDeviation("hazard").With(buildPhotoFields(key))).Error.Code)
	assert.Equal(t, http.StatusNotFound, getDownloadStatus(other.Admin, key))
}

func TestElevenPhotosAreInvalid(t *testing.T) {
	company := newFixture(t)
	keys := slices.Repeat([]string{company.Worker.MustUploadMedia("jpg")}, 11)

	assert.Equal(t, "photoKeys", company.Worker.Save("deviation", company.NewDeviation("hazard").With(buildPhotoFields(keys...))).Error.Field)
}
