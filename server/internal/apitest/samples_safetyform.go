package apitest

var safetyFormSamples = []Sample{
	{Entity: "safetyForm", Change: Object{"notes": "Edited"}, NewPayload: func(company *Company) Object {
		return company.NewSafetyForm(company.Worker)
	}},
	{Entity: "safetyFormSignature", IsPermanent: true, NewPayload: func(company *Company) Object {
		return company.Admin.NewSignature(company.Admin.MustSave("safetyForm", company.NewSafetyForm(company.Admin)))
	}},
}

// NewSafetyForm returns the payload of a complete draft SJA with the given participants.
func (c *Company) NewSafetyForm(participants ...*Client) Object {
	participantIDs := []string{}
	for _, participant := range participants {
		participantIDs = append(participantIDs, participant.UserID)
	}
	return Object{
		"kind": "sja", "projectId": c.ProjectID, "date": "2026-06-15", "participantIds": participantIDs, "status": "draft",
		"steps": []Object{{"task": "Dig trench", "hazard": "Collapse", "probability": 4, "consequence": 5, "measures": "Trench box"}},
	}
}

// NewSignature uploads an image and returns the payload of the user's signature on form.
func (c *Client) NewSignature(form Object) Object {
	return Object{
		"safetyFormId": form.ID(), "contentRevisionId": form["contentRevisionId"], "userId": c.UserID, "key": c.MustUploadMedia("png"),
	}
}
