package checklist_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

var templateEdit = object{"name": "Renamed", "items": []object{{"id": "rails", "text": "Reworded"}, {"id": "ties", "text": "Ties"}}}

func getFirstAnswer(run object) any {
	return run["answers"].([]any)[0]
}

func TestEditingATemplateLeavesASignedRunUnchanged(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	template := saveTemplate(company)
	run := company.Worker.MustSave("checklistRun", newSignedRun(company, template))

	company.Supervisor.MustSave("checklistTemplate", template.With(templateEdit))

	assert.Equal(t, run, company.Worker.PullRecord("checklistRun", run.ID()))
}

func TestRunThatArrivesAfterATemplateEditKeepsItsOwnCopy(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	template := saveTemplate(company)
	company.Supervisor.MustSave("checklistTemplate", template.With(templateEdit))

	run := company.Worker.MustSave("checklistRun", newSignedRun(company, template))

	assert.Equal(t, "Scaffolding", run["templateName"])
	assert.Len(t, run["answers"], 2)
	assert.Subset(t, getFirstAnswer(run), railsAnswer)
}

func TestRunOfADeletedTemplateIsAccepted(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	template := saveTemplate(company)
	company.Supervisor.Delete("checklistTemplate", template)

	assert.Equal(t, "submitted", company.Worker.MustSave("checklistRun", newSignedRun(company, template))["status"])
}

func TestRunWithoutACopyReceivesOneFromTheTemplate(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	answers := []object{{"itemId": "rails", "value": "ok", "comment": nil}, {"itemId": "deck", "value": "ok"}}

	run := company.Worker.MustSave("checklistRun", newSignedRun(company, saveTemplate(company)).With(object{"templateName": nil, "answers": answers}))

	assert.Subset(t, run, object{"templateName": "Scaffolding", "kind": "checklist"})
	assert.Subset(t, getFirstAnswer(run), railsAnswer)
}

func TestRunWithoutACopyMustAnswerEveryItemOfTheTemplate(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	answers := []object{{"itemId": "rails", "value": "ok"}}

	result := company.Worker.Save("checklistRun", newSignedRun(company, saveTemplate(company)).With(object{"answers": answers}))

	assert.Equal(t, "answer_required", result.Error.Code)
}
