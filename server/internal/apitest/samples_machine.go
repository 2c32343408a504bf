package apitest

var machineSamples = []Sample{
	{Entity: "machine", Change: Object{"name": "Volvo EC250"}, NewPayload: func(*Company) Object {
		return newMachinePayload()
	}},
	{Entity: "maintenance", Change: Object{"description": "Oil and filters"}, NewPayload: func(company *Company) Object {
		return company.NewMaintenance()
	}},
}

func newMachinePayload() Object {
	return Object{"name": "Volvo EC220", "serial": "310422", "type": "excavator", "hoursMeter": 4218}
}

// AddMachine saves a machine as the supervisor and returns the server's copy.
func (c *Company) AddMachine() Object {
	c.t.Helper()
	return c.Supervisor.MustSave("machine", newMachinePayload())
}

// NewMaintenance returns the payload of a service on a new machine.
func (c *Company) NewMaintenance() Object {
	c.t.Helper()
	return Object{"machineId": c.AddMachine().ID(), "date": "2026-06-01", "description": "Oil change", "hoursAt": 4000, "cost": 12450.5}
}
