package safetyform_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func TestSignaturesFromThreePhonesAllCount(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	participants := []*apitest.Client{company.Worker, company.Supervisor, company.Admin}
	form := company.Worker.MustSave(formEntity, company.NewSafetyForm(participants...))

	for _, participant := range participants {
		participant.MustSave(signatureEntity, participant.NewSignature(form))
	}

	assert.Len(t, company.Worker.MustSave(formEntity, form.With(finalStatus))["signatures"], 3)
}

func TestExternalParticipantSignsOnAnEditorsPhone(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	external := newExternalParticipant()
	form := company.Worker.MustSave(formEntity, company.NewSafetyForm().With(object{"externalParticipants": []object{external}}))

	signature := company.Worker.MustSave(signatureEntity,
		company.Worker.NewSignature(form).With(object{"userId": nil, "externalParticipantId": external.ID()}))

	assert.Subset(t, signature, object{"signerName": "Per Holm", "collectedById": company.Worker.UserID})
}

func TestEmployeeSignsOnAnEditorsPhone(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.Worker.MustSave(formEntity, company.NewSafetyForm(company.Supervisor))

	signature := company.Worker.MustSave(signatureEntity, company.Worker.NewSignature(form).With(object{"userId": company.Supervisor.UserID}))

	assert.Subset(t, signature, object{"signerName": "supervisor", "collectedById": company.Worker.UserID})
}

func TestWorkerWhoCannotEditTheFormCannotCollectASignature(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.Admin.MustSave(formEntity, company.NewSafetyForm(company.Admin))

	result := company.Worker.Save(signatureEntity, company.Worker.NewSignature(form).With(object{"userId": company.Admin.UserID}))

	assert.Equal(t, http.StatusForbidden, result.Status)
}

func TestInvalidSignatureIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.Worker.MustSave(formEntity, company.NewSafetyForm(company.Worker))
	changesByCode := map[string]object{
		"not_participant":   {"userId": company.Admin.UserID},
		"invalid_value":     {"userId": nil},
		"unknown_reference": {"safetyFormId": uuid.NewString()},
		"unknown_media":     {"key": apitest.NewMediaKey("png")},
		"required":          {"key": nil},
	}
	for expectedCode, changes := range changesByCode {
		assert.Equal(t, expectedCode, company.Worker.Save(signatureEntity, company.Worker.NewSignature(form).With(changes)).Error.Code)
	}
}

func TestSignatureCannotBeEditedOrDeleted(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	createSignedForm(company)
	signature := company.Admin.PullRecords(signatureEntity)[0]

	assert.Equal(t, http.StatusConflict, company.Admin.Save(signatureEntity, signature).Status)
	assert.Equal(t, http.StatusConflict, company.Admin.Delete(signatureEntity, signature).Status)
}

func TestSignatureThatArrivesAfterFinalizingIsAccepted(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	offlineWorker := company.AddUser("worker")
	form := company.Worker.MustSave(formEntity, createSignedForm(company).With(object{
		"participantIds": []string{company.Worker.UserID, offlineWorker.UserID}, "absentIds": []string{offlineWorker.UserID}, "status": "final",
	}))

	offlineWorker.MustSave(signatureEntity, offlineWorker.NewSignature(form))

	assert.Len(t, company.Worker.PullRecord(formEntity, form.ID())["signatures"], 2)
}

func TestSignatureThatArrivesAfterAnEditIsKeptAsOutdated(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.Supervisor.MustSave(formEntity, company.NewSafetyForm(company.Worker))
	company.Supervisor.MustSave(formEntity, form.With(object{"notes": "Edited"}))

	signature := company.Worker.MustSave(signatureEntity, company.Worker.NewSignature(form))

	assert.Equal(t, form["contentRevisionId"], signature["contentRevisionId"])
	assert.Empty(t, company.Worker.PullRecord(formEntity, form.ID())["signatures"])
}

func TestSigningTimeIsNeverInTheFuture(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.Worker.MustSave(formEntity, company.NewSafetyForm(company.Worker))

	signature := company.Worker.MustSave(signatureEntity, company.Worker.NewSignature(form).With(object{"signedAt": "2030-01-01T00:00:00Z"}))

	assert.Equal(t, "2026-06-15T10:00:00Z", signature["signedAt"])
}
