package apitest

var checklistSamples = []Sample{
	{Entity: "checklistTemplate", Change: Object{"name": "Mobile scaffolding"}, NewPayload: func(*Company) Object {
		return NewChecklistTemplate()
	}},
	{Entity: "checklistRun", Change: Object{"templateName": "Mobile scaffolding"}, NewPayload: func(company *Company) Object {
		template := company.Supervisor.MustSave("checklistTemplate", NewChecklistTemplate())
		return Object{"templateId": template.ID(), "projectId": company.ProjectID, "status": "draft"}
	}},
}

// NewChecklistTemplate returns the payload of a template with the items "rails", which is critical, and "deck".
func NewChecklistTemplate() Object {
	return Object{"name": "Scaffolding", "kind": "checklist", "items": []Object{
		{"id": "rails", "text": "Guard rails", "isCritical": true},
		{"id": "deck", "text": "Deck"},
	}}
}
