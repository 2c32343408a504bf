package datasheet

import (
	"context"
	"log"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// TestMain lets the test binary serve as the worker process.
func TestMain(m *testing.M) {
	if !slices.Contains(os.Args, WorkerCommand) {
		os.Exit(m.Run())
	}
	if err := RunWorker(context.Background(), os.Stdin, os.Stdout); err != nil {
		log.Fatal(err)
	}
}

func TestWorkerIsKilledAtItsTimeout(t *testing.T) {
	t.Parallel()
	extractor := NewExtractor()
	extractor.workerTimeout = time.Millisecond

	_, err := extractor.ExtractLabel(t.Context(), strings.NewReader("%PDF-1.4"))

	assert.ErrorIs(t, err, errTooComplex)
}

func TestKilledWorkerReleasesItsSlot(t *testing.T) {
	t.Parallel()
	extractor := NewExtractor()
	extractor.workerTimeout = time.Millisecond

	_, _ = extractor.ExtractLabel(t.Context(), strings.NewReader("%PDF-1.4"))

	assert.True(t, extractor.workerSlots.TryAcquire(maxWorkerCount))
}

func TestRequestIsRefusedWhileEveryWorkerIsBusy(t *testing.T) {
	t.Parallel()
	extractor := NewExtractor()
	extractor.queueTimeout = time.Millisecond
	require.True(t, extractor.workerSlots.TryAcquire(maxWorkerCount))

	_, err := extractor.ExtractLabel(t.Context(), strings.NewReader("%PDF-1.4"))

	assert.ErrorIs(t, err, errBusy)
}
