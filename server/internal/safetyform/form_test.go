package safetyform_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

const (
	formEntity      = "safetyForm"
	signatureEntity = "safetyFormSignature"
)

var finalStatus = object{"status": "final"}

// createSignedForm returns a draft SJA that its only participant, the worker, has signed.
func createSignedForm(company *apitest.Company) object {
	form := company.Worker.MustSave(formEntity, company.NewSafetyForm(company.Worker))
	company.Worker.MustSave(signatureEntity, company.Worker.NewSignature(form))
	return company.Worker.PullRecord(formEntity, form.ID())
}

func newExternalParticipant() object {
	return object{"id": uuid.NewString(), "name": "Per Holm", "employer": "Holm Elektro"}
}

func TestWorkerCreatesOnlySJAsAndStartupMeetings(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	expectedStatuses := map[string]int{
		"sja": http.StatusOK, "startupMeeting": http.StatusOK, "safetyRound": http.StatusForbidden, "hseMeeting": http.StatusForbidden,
	}
	for kind, expectedStatus := range expectedStatuses {
		result := company.Worker.Save(formEntity, company.NewSafetyForm(company.Admin, company.Supervisor).With(object{"kind": kind}))

		assert.Equal(t, expectedStatus, result.Status, kind)
	}
}

func TestKindAndAuthorNeverChange(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.Worker.MustSave(formEntity, company.NewSafetyForm())

	edited := company.Worker.MustSave(formEntity, form.With(object{"kind": "safetyRound", "userId": company.Admin.UserID}))

	assert.Subset(t, edited, object{"kind": "sja", "userId": company.Worker.UserID})
}

func TestAuthorParticipantAndSupervisorEdit(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	participant := company.AddUser("worker")
	form := company.Worker.MustSave(formEntity, company.NewSafetyForm(participant))

	for _, editor := range []*apitest.Client{company.Worker, participant, company.Supervisor} {
		form = editor.MustSave(formEntity, form.With(object{"notes": editor.Email}))

		assert.Equal(t, editor.Email, form["notes"])
	}
}

func TestWorkerCannotAddThemselvesAsAParticipant(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.Supervisor.MustSave(formEntity, company.NewSafetyForm(company.Supervisor))

	result := company.Worker.Save(formEntity, form.With(object{"participantIds": []string{company.Worker.UserID}}))

	assert.Equal(t, http.StatusForbidden, result.Status)
}

func TestRepeatedParticipantIsStoredOnce(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	form := company.Worker.MustSave(formEntity, company.NewSafetyForm(company.Worker, company.Worker))

	assert.Equal(t, []any{company.Worker.UserID}, form["participantIds"])
}

func TestInvalidFormIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	finding := object{"id": uuid.NewString(), "description": "Loose rail"}
	changesByField := map[string]object{
		"participantIds":              {"participantIds": []string{company.AddCompany().Worker.UserID}},
		"externalParticipants":        {"externalParticipants": []object{newExternalParticipant().With(object{"id": company.Worker.UserID})}},
		"externalParticipants.0.name": {"externalParticipants": []object{newExternalParticipant().With(object{"name": " "})}},
		"steps.0.probability":         {"steps": []object{{"probability": 6}}},
		"findings.1.id":               {"findings": []object{finding, finding}},
		"agenda.0.topic":              {"agenda": []object{{"topic": "\n", "minutes": "Agreed"}}},
	}
	for field, changes := range changesByField {
		result := company.Worker.Save(formEntity, company.NewSafetyForm(company.Worker).With(changes))

		assert.Equal(t, http.StatusUnprocessableEntity, result.Status, field)
		assert.Equal(t, field, result.Error.Field)
	}
}

func TestUnknownProjectRefusesOnlyItsItem(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	result := company.Worker.Save(formEntity, company.NewSafetyForm().With(object{"projectId": uuid.NewString()}))

	assert.Equal(t, "unknown_reference", result.Error.Code)
}

func TestEveryoneReadsThePhotosOfAFinding(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	key := company.Supervisor.MustUploadMedia("jpg")
	finding := object{"id": uuid.NewString(), "description": "Loose rail", "photoKeys": []string{key}}

	company.Supervisor.MustSave(formEntity, company.NewSafetyForm().With(object{"kind": "safetyRound", "findings": []object{finding}}))

	assert.Equal(t, http.StatusOK, company.Worker.Get("/media/"+key).Code)
}
