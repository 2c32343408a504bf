package checklist_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

var (
	railsAnswer = object{"itemId": "rails", "text": "Guard rails", "isCritical": true, "value": "ok"}
	deckAnswer  = object{"itemId": "deck", "text": "Deck", "isCritical": false, "value": "na"}
)

// newSignedRun returns the payload of a valid submitted run by the company's worker.
func newSignedRun(company *apitest.Company, template object) object {
	return object{
		"templateId": template.ID(), "templateName": template["name"], "answers": []object{railsAnswer, deckAnswer},
		"signatureKey": company.Worker.MustUploadMedia("png"), "status": "submitted",
	}
}

func TestIncompleteRunCannotBeSubmitted(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	run := newSignedRun(company, saveTemplate(company))
	for _, testCase := range []struct {
		change                      object
		expectedCode, expectedField string
	}{
		{object{"answers": []object{railsAnswer, deckAnswer.With(object{"value": nil})}}, "answer_required", "answers.1.value"},
		{object{"answers": []object{}}, "answer_required", "answers.0.value"},
		{object{"answers": []object{railsAnswer.With(object{"value": "notOk"})}}, "answer_comment_required", "answers.0.comment"},
		{object{"answers": []object{railsAnswer.With(object{"value": "notOk", "comment": " \u00a0\n"})}}, "answer_comment_required", "answers.0.comment"},
		{object{"answers": []object{railsAnswer, railsAnswer}}, "invalid_value", "answers.1.itemId"},
		{object{"signatureKey": ""}, "signature_required", "signatureKey"},
		{object{"signatureKey": apitest.NewMediaKey("png")}, "unknown_media", ""},
	} {
		result := company.Worker.Save("checklistRun", run.With(testCase.change))

		assert.Equal(t, http.StatusUnprocessableEntity, result.Status)
		assert.Equal(t, testCase.expectedCode, result.Error.Code)
		assert.Equal(t, testCase.expectedField, result.Error.Field)
	}
}

func TestDraftMayBeIncomplete(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	result := company.Worker.Save("checklistRun", object{
		"templateId": saveTemplate(company).ID(), "status": "draft", "signatureKey": "", "submittedAt": nil,
		"answers": []object{railsAnswer.With(object{"value": "notOk"}), deckAnswer.With(object{"value": nil})},
	})

	assert.Equal(t, http.StatusOK, result.Status)
}

func TestSubmittedRunIsLockedForEveryRole(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	run := company.Worker.MustSave("checklistRun", newSignedRun(company, saveTemplate(company)))

	for _, client := range []*apitest.Client{company.Worker, company.Supervisor, company.Admin} {
		assert.Equal(t, http.StatusConflict, client.Save("checklistRun", run.With(object{"status": "draft"})).Status)
		assert.Equal(t, http.StatusConflict, client.Delete("checklistRun", run).Status)
	}
}

func TestOnlyTheAuthorWritesADraft(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	draft := company.Worker.MustSave("checklistRun", object{"templateId": saveTemplate(company).ID(), "status": "draft"})

	assert.Equal(t, http.StatusForbidden, company.Admin.Save("checklistRun", draft).Status)
	assert.Equal(t, http.StatusForbidden, company.Admin.Delete("checklistRun", draft).Status)
}

func TestRunBelongsToTheCaller(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	run := company.Worker.MustSave("checklistRun", newSignedRun(company, saveTemplate(company)).With(object{"userId": company.Admin.UserID}))

	assert.Equal(t, company.Worker.UserID, run["userId"])
}

func TestSubmittedAtIsCappedAtThePresent(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	payload := newSignedRun(company, saveTemplate(company)).With(object{"submittedAt": company.Now().AddDate(1, 0, 0)})

	run := company.Worker.MustSave("checklistRun", payload)

	assert.Equal(t, company.Now().Format(time.RFC3339), run["submittedAt"])
}

func TestSignedRunReplacesALaterDraftFromAnotherDevice(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	template := saveTemplate(company)
	draft := company.Worker.MustSave("checklistRun", object{"templateId": template.ID(), "status": "draft"})
	signedItem := company.Worker.NewItem("checklistRun", draft.With(newSignedRun(company, template)))
	company.AdvanceClock(time.Minute)
	company.LogIn(company.Worker.Email).MustSave("checklistRun", draft)

	assert.Equal(t, "submitted", company.Worker.Push(signedItem)[0].Record["status"])
}

func TestColleagueReadsThePhotosAndSignatureOfARun(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	photoKey := company.Worker.MustUploadMedia("jpg")
	answers := []object{railsAnswer.With(object{"photoKeys": []string{photoKey}})}
	run := company.Worker.MustSave("checklistRun", newSignedRun(company, saveTemplate(company)).With(object{"answers": answers}))
	colleague := company.AddUser("worker")

	assert.Equal(t, http.StatusOK, colleague.Get("/media/"+photoKey).Code)
	assert.Equal(t, http.StatusOK, colleague.Get("/media/"+run["signatureKey"].(string)).Code)
}

func TestRunCannotUseAnotherCompanysTemplate(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	result := company.Worker.Save("checklistRun", newSignedRun(company, saveTemplate(company.AddCompany())))

	assert.Equal(t, "unknown_reference", result.Error.Code)
}
