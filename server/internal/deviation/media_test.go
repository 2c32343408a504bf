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
func (c crew) reportWithPhoto(deviationType string) (object, string) {
	key := c.Worker.MustUploadMedia("jpg")
	return c.reportDeviation(deviationType, buildPhotoFields(key)), key
}

func TestReaderDownloadsThePhotoOfAHazard(t *testing.T) {
	crew := newCrew(t)
	key, content := apitest.NewMediaKey("jpg"), apitest.NewMediaContent("jpg")
	crew.Worker.PutMedia(key, content)

	crew.reportDeviation("hazard", buildPhotoFields(key))

	assert.Equal(t, content, crew.Colleague.Get("/media/"+key).Body.Bytes())
}

func TestOnlyReadersDownloadThePhotosOfAnIncidentAndItsComments(t *testing.T) {
	crew := newCrew(t)
	incident, reportKey := crew.reportWithPhoto("incident")
	commentKey := crew.Worker.MustUploadMedia("jpg")
	crew.Worker.MustSave("deviationEvent", newComment(incident).With(buildPhotoFields(commentKey)))

	for _, key := range []string{reportKey, commentKey} {
		assert.Equal(t, http.StatusOK, getDownloadStatus(crew.Assignee, key))
		assert.Equal(t, http.StatusOK, getDownloadStatus(crew.Supervisor, key))
		assert.Equal(t, http.StatusNotFound, getDownloadStatus(crew.Colleague, key))
	}
}

func TestRevokedReaderCannotDownloadThePhoto(t *testing.T) {
	crew := newCrew(t)
	deviation, key := crew.reportWithPhoto("hazard")

	crew.Supervisor.MustSave("deviation", deviation.With(typeIncident))

	assert.Equal(t, http.StatusNotFound, getDownloadStatus(crew.Colleague, key))
}

func TestCommentPhotoOfAFormerIncidentStaysConfidential(t *testing.T) {
	crew := newCrew(t)
	incident, key := crew.reportDeviation("incident", nil), crew.Worker.MustUploadMedia("jpg")
	crew.Worker.MustSave("deviationEvent", newComment(incident).With(buildPhotoFields(key)))

	crew.Supervisor.MustSave("deviation", incident.With(typeHazard))

	assert.Equal(t, http.StatusNotFound, getDownloadStatus(crew.Colleague, key))
	assert.Equal(t, http.StatusOK, getDownloadStatus(crew.Assignee, key))
}

func TestOnlyTheUploaderDownloadsARemovedPhoto(t *testing.T) {
	crew := newCrew(t)
	deviation, key := crew.reportWithPhoto("hazard")

	crew.Worker.MustSave("deviation", deviation.With(buildPhotoFields()))

	assert.Equal(t, http.StatusNotFound, getDownloadStatus(crew.Supervisor, key))
	assert.Equal(t, http.StatusOK, getDownloadStatus(crew.Worker, key))
}

func TestStaleEditMayCarryAPhotoThatWasRemoved(t *testing.T) {
	crew := newCrew(t)
	original, key := crew.reportWithPhoto("hazard")
	staleCopy := crew.Colleague.MustSave("deviation", crew.NewDeviation("hazard").With(buildPhotoFields(key)))
	crew.Worker.MustSave("deviation", original.With(buildPhotoFields()))
	crew.LogIn(crew.Colleague.Email).MustSave("deviation", staleCopy.With(buildPhotoFields()))

	assert.Equal(t, []any{key}, crew.Colleague.MustSave("deviation", staleCopy)["photoKeys"])
}

func TestKeyThatTheWriterMayNotReadIsRefused(t *testing.T) {
	crew := newCrew(t)
	_, incidentKey := crew.reportWithPhoto("incident")
	comment := newComment(crew.reportDeviation("hazard", nil))

	for name, key := range map[string]string{
		"photo of an incident": incidentKey,
		"unreferenced upload":  crew.Worker.MustUploadMedia("jpg"),
		"never uploaded":       apitest.NewMediaKey("jpg"),
	} {
		photos := buildPhotoFields(key)
		assert.Equal(t, "unknown_media", crew.Colleague.Save("deviation", crew.NewDeviation("hazard").With(photos)).Error.Code, name)
		assert.Equal(t, "unknown_media", crew.Colleague.Save("deviationEvent", comment.With(photos)).Error.Code, name)
		assert.Equal(t, http.StatusNotFound, getDownloadStatus(crew.Colleague, key), name)
	}
}

func TestAnotherCompanyCannotReferenceOrDownloadThePhoto(t *testing.T) {
	crew := newCrew(t)
	_, key := crew.reportWithPhoto("hazard")
	other := crew.AddCompany()

	assert.Equal(t, "unknown_media", other.Admin.Save("deviation", other.NewDeviation("hazard").With(buildPhotoFields(key))).Error.Code)
	assert.Equal(t, http.StatusNotFound, getDownloadStatus(other.Admin, key))
}

func TestElevenPhotosAreInvalid(t *testing.T) {
	crew := newCrew(t)
	keys := slices.Repeat([]string{crew.Worker.MustUploadMedia("jpg")}, 11)

	assert.Equal(t, "photoKeys", crew.Worker.Save("deviation", crew.NewDeviation("hazard").With(buildPhotoFields(keys...))).Error.Field)
}
