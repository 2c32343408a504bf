package main

import (
	"net/http"
	"os/exec"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

func newUnmigratedDeployment(t *testing.T, environment ...string) *deployment {
	t.Helper()
	deployment := newDeployment(t, environment...)
	connection, err := pgx.Connect(t.Context(), deployment.databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	return deployment
}

func TestBinaryMigratesAndServesOutsideTheCheckout(t *testing.T) {
	t.Parallel()
	deployment := newUnmigratedDeployment(t, "TZ=America/New_York")
	company := deployment.createCompany(deployment.startReplica())

	entry := company.Worker.MustSave("timeEntry", apitest.Object{"projectId": company.ProjectID, "start": "2026-05-04T22:30:00Z", "status": "running"})

	assert.Equal(t, "2026-05-05", entry["date"])
}

func TestBinaryEmbedsTheTimeZoneDatabase(t *testing.T) {
	t.Parallel()

	packages, err := exec.Command("go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, strings.Fields(string(packages)), "time/tzdata")
}

func TestReplicasStartTogetherOnAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	deployment := newUnmigratedDeployment(t)

	processes := []*process{startProcess(t, deployment.environment), startProcess(t, deployment.environment)}

	for _, started := range processes {
		server := apitest.NewRemoteServer(t, started.waitForAddress("api"), deployment.databaseURL)
		assert.Equal(t, http.StatusOK, server.NewAnonymousClient().Get("/healthz").Code)
	}
}
