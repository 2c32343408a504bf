package httpapi_test

import (
	"testing"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

// caller is a signed-in user. The records under test belong to worker, and colleague is another worker.
type caller string

const (
	worker     caller = "worker"
	colleague  caller = "colleague"
	supervisor caller = "supervisor"
	admin      caller = "admin"
	// foreignAdmin is the administrator of another company.
	foreignAdmin caller = "foreignAdmin"
)

var allCallers = []caller{worker, colleague, supervisor, admin, foreignAdmin}

type fixture struct {
	*apitest.Company
	clients map[caller]*apitest.Client
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	return addFixture(apitest.NewServer(t))
}

func addFixture(server *apitest.Server) *fixture {
	company := server.AddCompany()
	return &fixture{Company: company, clients: map[caller]*apitest.Client{
		worker: company.Worker, colleague: company.AddUser("worker"), supervisor: company.Supervisor,
		admin: company.Admin, foreignAdmin: server.AddCompany().Admin,
	}}
}

// listCallers returns the callers for whose client isIncluded returns true.
func (f *fixture) listCallers(isIncluded func(client *apitest.Client) bool) (callers []caller) {
	for _, candidate := range allCallers {
		if isIncluded(f.clients[candidate]) {
			callers = append(callers, candidate)
		}
	}
	return callers
}

func getSample(entity string) apitest.Sample {
	for _, sample := range apitest.ListSamples() {
		if sample.Entity == entity {
			return sample
		}
	}
	panic("apitest has no sample of entity " + entity)
}

func listPushableSamples() (samples []apitest.Sample) {
	for _, sample := range apitest.ListSamples() {
		if sample.NewPayload != nil {
			samples = append(samples, sample)
		}
	}
	return samples
}
