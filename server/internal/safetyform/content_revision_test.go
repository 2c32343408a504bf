package safetyform_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func TestContentEditUnderTheSameRevisionIDOutdatesSignatures(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	changes := object{
		"projectId":    company.Admin.MustSave("project", object{"number": "200", "name": "Quay", "status": "active"}).ID(),
		"date":         "2026-06-16",
		"title":        "Trench",
		"locationText": "North gate",
		"steps":        []object{{"task": "Blast", "hazard": "Fly rock", "probability": 1, "consequence": 5}},
		"findings":     []object{{"id": uuid.NewString(), "description": "Loose rail"}},
		"agenda":       []object{{"topic": "Access"}},
		"notes":        "Edited",
	}
	for field, value := range changes {
		form := createSignedForm(company)

		edited := company.Worker.MustSave(formEntity, form.With(object{field: value}))

		assert.NotEqual(t, form["contentRevisionId"], edited["contentRevisionId"], field)
		assert.Equal(t, "signatures_missing", company.Worker.Save(formEntity, edited.With(finalStatus)).Error.Code, field)
	}
	assert.Len(t, company.Worker.PullRecords(signatureEntity), len(changes))
}

func TestEditingAndFinalizingInOneWriteIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	result := company.Worker.Save(formEntity, createSignedForm(company).With(object{"notes": "Edited", "status": "final"}))

	assert.Equal(t, "signatures_missing", result.Error.Code)
}

func TestParticipantChangeKeepsTheRevisionWhateverIDIsSent(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := createSignedForm(company)

	for _, sentID := range []any{form["contentRevisionId"], nil, uuid.NewString()} {
		edited := company.Worker.MustSave(formEntity, form.With(object{
			"contentRevisionId": sentID, "externalParticipants": []object{newExternalParticipant()},
			"participantIds": []string{company.Worker.UserID, company.Admin.UserID}, "absentIds": []string{company.Admin.UserID},
		}))

		assert.Equal(t, form["contentRevisionId"], edited["contentRevisionId"])
		assert.Len(t, edited["signatures"], 1)
	}
}

func TestClientsNewRevisionIDIsKept(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	changes := object{"notes": "Edited", "contentRevisionId": uuid.NewString()}

	assert.Subset(t, company.Worker.MustSave(formEntity, createSignedForm(company).With(changes)), changes)
}

func TestEarlierRevisionIDCannotBeReusedForOtherContent(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := createSignedForm(company)
	company.Worker.MustSave(formEntity, form.With(object{"notes": "Second", "contentRevisionId": uuid.NewString()}))

	edited := company.Worker.MustSave(formEntity, form.With(object{"notes": "Third"}))

	assert.NotEqual(t, form["contentRevisionId"], edited["contentRevisionId"])
	assert.Empty(t, edited["signatures"])
}

func TestRestoringAnEarlierRevisionRestoresItsSignatures(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := createSignedForm(company)
	company.Worker.MustSave(formEntity, form.With(object{"notes": "Second"}))

	assert.Len(t, company.Worker.MustSave(formEntity, form)["signatures"], 1)
}

func TestSignatureCountsIfTwoPhonesMadeTheSameEdit(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.Worker.MustSave(formEntity, company.NewSafetyForm(company.Worker))
	firstEdit := form.With(object{"date": "2026-06-16", "contentRevisionId": uuid.NewString()})
	secondEdit := firstEdit.With(object{"contentRevisionId": uuid.NewString()})
	company.Supervisor.MustSave(formEntity, firstEdit)
	company.Worker.MustSave(formEntity, secondEdit)

	signature := company.Worker.MustSave(signatureEntity, company.Worker.NewSignature(secondEdit))

	assert.Equal(t, firstEdit["contentRevisionId"], signature["contentRevisionId"])
}
