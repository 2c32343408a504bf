package main

import (
	"bytes"
	"crypto/rand"
	"io"
	"net/http"
	"os"
	"slices"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/media/mediatest"
)

func TestCommitOnOneReplicaSignalsAConnectionOnAnother(t *testing.T) {
	t.Parallel()
	company, _, second := startTwoReplicas(t)
	socket := openIdleSocket(t, second, company.Supervisor)

	company.Worker.Push(newEntryItem(company))

	assert.Equal(t, "changes", socket.ReadSignal())
}

func TestLogoutOnOneReplicaEndsTheSessionOnAnother(t *testing.T) {
	t.Parallel()
	company, _, second := startTwoReplicas(t)
	worker := company.Worker.ForServer(second.Server)
	worker.Pull("")

	company.Worker.SendJSON(http.MethodPost, "/auth/logout", apitest.Object{"refreshToken": worker.RefreshToken})

	assert.Equal(t, http.StatusUnauthorized, worker.Get("/sync").Code)
}

func TestParallelGuessesOnTwoReplicasShareOneLimit(t *testing.T) {
	t.Parallel()
	company, first, second := startTwoReplicas(t)
	guess := apitest.Object{"email": company.Worker.Email, "password": "incorrect"}
	statuses := make([]int, 16)

	var requests sync.WaitGroup
	for index, server := range slices.Repeat([]replica{first, second}, len(statuses)/2) {
		requests.Go(func() {
			statuses[index] = server.NewAnonymousClient().SendJSON(http.MethodPost, "/auth/login", guess).Code
		})
	}
	requests.Wait()

	expected := append(slices.Repeat([]int{http.StatusUnauthorized}, 10), slices.Repeat([]int{http.StatusTooManyRequests}, 6)...)
	assert.ElementsMatch(t, expected, statuses)
}

// getS3Environment returns the TEST_S3_ variables without their prefix, or else starts a simulated store.
func getS3Environment(t *testing.T) (environment []string) {
	for _, variable := range os.Environ() {
		if strings.HasPrefix(variable, "TEST_S3_") {
			environment = append(environment, strings.TrimPrefix(variable, "TEST_"))
		}
	}
	if len(environment) > 0 {
		return environment
	}
	store := mediatest.StartS3Server(t)
	return []string{"S3_ENDPOINT=" + store.Endpoint, "S3_BUCKET=" + store.Bucket, "S3_REGION=" + store.Region}
}

func TestS3FileOutlivesTheReplicaThatReceivedIt(t *testing.T) {
	t.Parallel()
	company, first, second := startTwoReplicas(t, getS3Environment(t)...)
	// Without a Content-Length, a file of this size is uploaded in two parts.
	content := append(apitest.NewMediaContent("pdf"), strings.Repeat(rand.Text(), 250_000)...)
	bodiesByKey := map[string]io.Reader{
		apitest.NewMediaKey("pdf"): bytes.NewReader(content),
		apitest.NewMediaKey("pdf"): io.NopCloser(bytes.NewReader(content)),
	}
	for key, body := range bodiesByKey {
		require.Equal(t, http.StatusOK, company.Worker.SendRequest(http.MethodPut, "/media/"+key, "", body).Code)
	}

	first.sendSignal(os.Kill)

	for key := range bodiesByKey {
		downloaded := company.Worker.ForServer(second.Server).Get("/media/" + key).Body.Bytes()
		assert.True(t, bytes.Equal(content, downloaded), "downloaded %d bytes that differ from the upload", len(downloaded))
	}
}

// startBlockedPush returns once the push has written its record, and cannot commit until lock is released.
func startBlockedPush(company *apitest.Company, item apitest.Object) (lock *apitest.TableLock, status <-chan int) {
	lock, statuses := company.LockTable("mutation_results"), make(chan int, 1)
	go func() { statuses <- company.Worker.SendPush(item).Code }()
	lock.WaitForBlockedStatement()
	return lock, statuses
}

func TestRetryStoresAPushOnceAfterItsReplicaWasKilled(t *testing.T) {
	t.Parallel()
	company, first, second := startTwoReplicas(t)
	item, worker := newEntryItem(company), company.Worker.ForServer(second.Server)
	lock, status := startBlockedPush(company, item)
	first.sendSignal(os.Kill)
	require.Equal(t, http.StatusBadGateway, <-status)
	lock.Release()

	record := worker.Push(item)[0].Record

	assert.Equal(t, []apitest.Object{record}, worker.PullRecords("timeEntry"))
	assert.Len(t, worker.Get("/records/timeEntry/" + record.ID() + "/revisions").GetObject()["revisions"], 1)
}

func TestAcknowledgedPushIsReplayedByAnotherReplica(t *testing.T) {
	t.Parallel()
	company, first, second := startTwoReplicas(t)
	item := newEntryItem(company)
	results := company.Worker.Push(item)

	first.sendSignal(os.Kill)

	assert.Equal(t, results, company.Worker.ForServer(second.Server).Push(item))
}

func TestTerminatedReplicaFinishesItsRequests(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	server := deployment.startReplica()
	company := deployment.createCompany(server)
	lock, status := startBlockedPush(company, newEntryItem(company))

	server.sendSignal(syscall.SIGTERM)
	apitest.WaitUntil(t, func() bool { return company.Worker.Get("/healthz").Code == http.StatusBadGateway })
	lock.Release()

	assert.Equal(t, http.StatusOK, <-status)
	assert.Zero(t, server.waitForExitCode())
}
