package main

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func TestMetricsAreOffByDefault(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startReplica()

	server.sendSignal(syscall.SIGTERM)
	server.waitForExitCode()

	assert.False(t, server.hasListener("metrics"))
}

func TestMetrics(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t, "METRICS_ADDRESS=127.0.0.1:0")
	server := deployment.startReplica()
	company := deployment.createCompany(server)
	company.Worker.Get("/records/user/" + company.Worker.UserID + "/revisions")
	company.Worker.Get("/" + company.Worker.UserID)
	openIdleSocket(t, server, company.Worker)
	scraper := apitest.NewRemoteServer(t, server.waitForAddress("metrics"), "").NewAnonymousClient()

	metrics := scraper.Get("/metrics").Body.String()

	t.Run("count requests by route and status", func(t *testing.T) {
		assert.Contains(t, metrics, `feltvern_http_request_duration_seconds_count{route="POST /users",status="201"} 2`+"\n")
	})
	t.Run("count live connections", func(t *testing.T) {
		assert.Contains(t, metrics, `feltvern_http_requests_in_flight{route="GET /live"} 1`+"\n")
	})
	t.Run("describe the connection pool", func(t *testing.T) {
		assert.Contains(t, metrics, `go_sql_wait_duration_seconds_total{db_name="feltvern"}`)
	})
	t.Run("contain no id from a path", func(t *testing.T) {
		assert.NotContains(t, metrics, company.Worker.UserID)
	})
	t.Run("are not served at the address of the API", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, company.Admin.Get("/metrics").Code)
	})
}
