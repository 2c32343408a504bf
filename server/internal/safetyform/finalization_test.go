package safetyform_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func TestFinalizingValidatesTheSteps(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	step := object{"task": "Dig trench", "hazard": "Collapse", "probability": 3, "consequence": 4}
	cases := map[string]struct {
		steps        []object
		expectedCode string
	}{
		"score 12 without measures": {[]object{step}, ""},
		"score 15 without measures": {[]object{step.With(object{"consequence": 5})}, "measure_required"},
		"score 20 with whitespace":  {[]object{step.With(object{"probability": 5, "measures": " \n\u00a0"})}, "measure_required"},
		"no hazard":                 {[]object{step.With(object{"hazard": " "})}, "step_incomplete"},
		"no rating":                 {[]object{step.With(object{"probability": nil})}, "step_incomplete"},
		"no steps":                  {nil, "steps_required"},
	}
	for name, testCase := range cases {
		form := company.Worker.MustSave(formEntity, company.NewSafetyForm(company.Worker).With(object{"steps": testCase.steps}))
		company.Worker.MustSave(signatureEntity, company.Worker.NewSignature(form))

		result := company.Worker.Save(formEntity, form.With(finalStatus))

		assert.Equal(t, testCase.expectedCode, result.Error.Code, name)
	}
}

func TestFinalizingRequiresEveryEmployeeToSign(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := createSignedForm(company).With(object{"participantIds": []string{company.Worker.UserID, company.Admin.UserID}})

	assert.Equal(t, "signatures_missing", company.Worker.Save(formEntity, form.With(finalStatus)).Error.Code)
}

func TestFinalizingRequiresEveryExternalParticipantToSign(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := createSignedForm(company).With(object{"externalParticipants": []object{newExternalParticipant()}})

	assert.Equal(t, "signatures_missing", company.Worker.Save(formEntity, form.With(finalStatus)).Error.Code)
}

func TestAbsentParticipantNeedNotSign(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	external := newExternalParticipant()
	form := createSignedForm(company).With(object{"externalParticipants": []object{external}, "absentIds": []string{external.ID()}})

	finalForm := company.Worker.MustSave(formEntity, form.With(finalStatus))

	assert.Subset(t, finalForm, object{"status": "final", "finalizedById": company.Worker.UserID, "finalizedAt": "2026-06-15T10:00:00Z"})
}

func TestFinalizingIsRefusedIfEveryoneIsAbsent(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.NewSafetyForm(company.Worker).With(object{"absentIds": []string{company.Worker.UserID}})

	assert.Equal(t, "everyone_absent", company.Worker.Save(formEntity, form.With(finalStatus)).Error.Code)
}

func TestFinalFormRefusesAnAdministratorsEditAndDelete(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.Worker.MustSave(formEntity, createSignedForm(company).With(finalStatus))

	assert.Equal(t, http.StatusConflict, company.Admin.Save(formEntity, form.With(object{"status": "draft"})).Status)
	assert.Equal(t, http.StatusConflict, company.Admin.Delete(formEntity, form).Status)
}

func TestConcurrentFinalizationIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := createSignedForm(company)
	company.Supervisor.MustSave(formEntity, form.With(object{"notes": "Gas pipe at 2 m"}))

	result := company.Worker.Save(formEntity, form.With(finalStatus))

	assert.Equal(t, "concurrent_change", result.Error.Code)
	assert.Subset(t, result.Record, object{"status": "draft", "notes": "Gas pipe at 2 m"})
}

func TestAnotherPhonesSignatureDoesNotMakeFinalizingConcurrent(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.Supervisor.MustSave(formEntity, company.NewSafetyForm(company.Worker))
	signature := company.Worker.MustSave(signatureEntity, company.Worker.NewSignature(form))

	finalForm := company.Supervisor.MustSave(formEntity, form.With(finalStatus))

	assert.Equal(t, []any{signature.ID()}, finalForm["finalSignatureIds"])
}
