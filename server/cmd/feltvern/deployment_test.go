package main

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/postgres/postgrestest"
)

// deployment is the database and the settings that replicas share.
type deployment struct {
	t           *testing.T
	databaseURL string
	environment []string
}

func newDeployment(t *testing.T, environment ...string) *deployment {
	databaseURL := postgrestest.CreateDatabase(t)
	return &deployment{t: t, databaseURL: databaseURL, environment: append(environment,
		"DATABASE_URL="+databaseURL, "JWT_SECRET="+uuid.NewString(), "LISTEN_ADDRESS=127.0.0.1:0")}
}

type replica struct {
	*process
	*apitest.Server
	// name is the application_name of the replica's database sessions.
	name string
}

// startReplica returns once the process listens. Variables in environment override the deployment's.
func (d *deployment) startReplica(environment ...string) replica {
	d.t.Helper()
	name := uuid.NewString()
	started := startProcess(d.t, slices.Concat(d.environment, environment, []string{"PGAPPNAME=" + name}))
	return replica{started, apitest.NewRemoteServer(d.t, started.waitForAddress("api"), d.databaseURL), name}
}

// createCompany runs the create-company command, and signs the company's users in on server.
func (d *deployment) createCompany(server replica) *apitest.Company {
	d.t.Helper()
	email := apitest.NewEmail()
	command := newCommand(d.t, d.environment,
		"create-company", "--name", "Test AS", "--org-number", "981566378", "--admin-name", "admin", "--admin-email", email)
	command.Stdin = strings.NewReader(apitest.Password + "\n")
	output, err := command.CombinedOutput()
	require.NoError(d.t, err, string(output))
	return server.PopulateCompany(email)
}

// startTwoReplicas returns a company whose clients send their requests to first.
func startTwoReplicas(t *testing.T, environment ...string) (company *apitest.Company, first, second replica) {
	t.Helper()
	deployment := newDeployment(t, environment...)
	first, second = deployment.startReplica(), deployment.startReplica()
	return deployment.createCompany(first), first, second
}

// openIdleSocket returns a live connection that has read the signal with which every connection starts.
func openIdleSocket(t *testing.T, server replica, client *apitest.Client) apitest.Socket {
	t.Helper()
	server.WaitForSessions(fmt.Sprintf("application_name = '%s' AND state = 'idle' AND query LIKE 'LISTEN%%'", server.name), 1)
	socket := client.OpenSocket(server.waitForAddress("api"))
	require.Equal(t, "changes", socket.ReadSignal())
	return socket
}

func newEntryItem(company *apitest.Company) apitest.Object {
	return company.Worker.NewItem("timeEntry", company.NewTimeEntry("2026-05-04 07:00", 8*time.Hour))
}
