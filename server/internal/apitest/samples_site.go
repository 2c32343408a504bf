package apitest

var siteSamples = []Sample{
	{Entity: "site", Change: Object{"name": "School, north gate"}, NewPayload: (*Company).NewSite},
	{Entity: "guest", Change: Object{"employer": "Holm Elektro AS"}, NewPayload: func(*Company) Object {
		return Object{"name": "Per Holm"}
	}},
	{Entity: "checkIn", NewPayload: func(company *Company) Object {
		return Object{"siteId": company.AddSite().ID(), "inAt": company.Now(), "method": "manual"}
	}},
	{Entity: "rollCall", IsPermanent: true, NewPayload: (*Company).NewRollCall},
}

// NewSite returns the payload of a site at 63° N, 10° E with the default radius.
func (c *Company) NewSite() Object {
	return Object{"projectId": c.ProjectID, "name": "School", "lat": 63.0, "lng": 10.0}
}

// AddSite creates a site and returns it as a supervisor reads it.
func (c *Company) AddSite() Object {
	c.t.Helper()
	return c.Supervisor.MustSave("site", c.NewSite())
}

// NewRollCall returns the payload of a roll call on a new site, in which the worker is missing.
func (c *Company) NewRollCall() Object {
	return Object{
		"siteId": c.AddSite().ID(), "startedAt": c.Now(), "finishedAt": c.Now(),
		"people": []Object{{"id": c.Worker.UserID, "name": "worker"}},
	}
}
