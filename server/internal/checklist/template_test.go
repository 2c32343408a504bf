package checklist_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

func saveTemplate(company *apitest.Company) object {
	return company.Supervisor.MustSave("checklistTemplate", apitest.NewChecklistTemplate())
}

func TestInvalidTemplateIsRefusedWithTheField(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for expectedField, change := range map[string]object{
		"name":         {"name": " "},
		"items":        {"items": []object{}},
		"items.0.text": {"items": []object{{"id": "rails", "text": "\t"}}},
		"items.1.id":   {"items": []object{{"id": "rails", "text": "Guard rails"}, {"id": "rails", "text": "Deck"}}},
	} {
		result := company.Supervisor.Save("checklistTemplate", apitest.NewChecklistTemplate().With(change))

		assert.Equal(t, http.StatusUnprocessableEntity, result.Status)
		assert.Equal(t, expectedField, result.Error.Field)
	}
}

func TestTemplateKeepsItsKind(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	template := company.Supervisor.MustSave("checklistTemplate", saveTemplate(company).With(object{"kind": "machineDaily"}))

	assert.Equal(t, "checklist", template["kind"])
}
