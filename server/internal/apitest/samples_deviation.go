package apitest

var deviationSamples = []Sample{
	{Entity: "deviation", Change: Object{"title": "Loose guard rail, level 2"}, IsPermanent: true, NewPayload: func(company *Company) Object {
		return company.NewDeviation("hazard")
	}},
	{Entity: "deviationEvent", IsPermanent: true, NewPayload: func(company *Company) Object {
		deviation := company.Worker.MustSave("deviation", company.NewDeviation("hazard"))
		return Object{"deviationId": deviation.ID(), "kind": "comment", "text": "Cordoned off"}
	}},
}

// NewDeviation returns the payload of an open deviation. deviationType is hazard, nearMiss or incident.
func (c *Company) NewDeviation(deviationType string) Object {
	return Object{"type": deviationType, "title": "Loose guard rail", "projectId": c.ProjectID, "status": "open"}
}
