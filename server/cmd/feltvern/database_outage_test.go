package main

import (
	"io"
	"net"
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

// databaseProxy forwards TCP connections to PostgreSQL. To a replica, stopping it is a database shutdown.
type databaseProxy struct {
	mutex       sync.Mutex
	isStopped   bool
	connections []net.Conn
}

func (p *databaseProxy) setStopped(isStopped bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.Close()
	}
	p.isStopped, p.connections = isStopped, nil
}

func (p *databaseProxy) forwardConnection(client net.Conn, databaseAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isStopped {
		client.Close()
		return
	}
	database, err := net.Dial("tcp", databaseAddress)
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client)
	go copyAndClose(client, database)
	go copyAndClose(database, client)
}

func copyAndClose(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(destination, source)
}

func startProxiedReplica(t *testing.T, deployment *deployment) (replica, *databaseProxy) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	databaseURL, err := url.Parse(deployment.databaseURL)
	require.NoError(t, err)
	proxy, proxyURL := &databaseProxy{}, *databaseURL
	proxyURL.Host = listener.Addr().String()
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.forwardConnection(client, databaseURL.Host)
		}
	}()
	return deployment.startReplica("DATABASE_URL=" + proxyURL.String()), proxy
}

// A status below 500 would make a phone fail its item or end its session.
func TestRequestsDuringADatabaseOutageAreRetryable(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	server, proxy := startProxiedReplica(t, deployment)
	company := deployment.createCompany(server)
	worker := company.Worker

	proxy.setStopped(true)

	assert.Equal(t, http.StatusServiceUnavailable, worker.Get("/healthz").Code)
	assert.Equal(t, http.StatusInternalServerError, worker.SendPush(newEntryItem(company)).Code)
	assert.Equal(t, http.StatusInternalServerError, worker.PutMedia(apitest.NewMediaKey("jpg"), apitest.NewMediaContent("jpg")).Code)
	assert.Equal(t, http.StatusInternalServerError,
		worker.SendJSON(http.MethodPost, "/auth/refresh", apitest.Object{"refreshToken": worker.RefreshToken}).Code)
}

func TestRetryStoresAPushThatADatabaseRestartInterrupted(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	server, proxy := startProxiedReplica(t, deployment)
	company := deployment.createCompany(server)
	item := newEntryItem(company)
	lock, status := startBlockedPush(company, item)
	proxy.setStopped(true)
	require.Equal(t, http.StatusInternalServerError, <-status)
	lock.Release()

	proxy.setStopped(false)

	apitest.WaitUntil(t, func() bool { return company.Worker.SendPush(item).Code == http.StatusOK })
	assert.Len(t, company.Worker.PullRecords("timeEntry"), 1)
}

func TestLiveUpdatesResumeAfterADatabaseRestart(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	company := deployment.createCompany(deployment.startReplica())
	server, proxy := startProxiedReplica(t, deployment)
	socket := openIdleSocket(t, server, company.Supervisor)
	proxy.setStopped(true)
	proxy.setStopped(false)
	require.Equal(t, "changes", socket.ReadSignal(), "the signal for commits made during the outage")

	company.Worker.Push(newEntryItem(company))

	assert.Equal(t, "changes", socket.ReadSignal())
}
