// Package datasheet reads the label information from safety data sheets.
package datasheet

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"time"

	"golang.org/x/sync/semaphore"
)

const maxWorkerCount = 1

// Extractor reads each data sheet in a child process. PDFium needs more memory than the rest
// of the server, and a process returns all of it on exit and can be killed at any point.
type Extractor struct {
	workerSlots   *semaphore.Weighted
	queueTimeout  time.Duration
	workerTimeout time.Duration
}

// NewExtractor returns an extractor that starts the running executable with WorkerCommand.
func NewExtractor() *Extractor {
	return &Extractor{workerSlots: semaphore.NewWeighted(maxWorkerCount), queueTimeout: 20 * time.Second, workerTimeout: 30 * time.Second}
}

// ExtractLabel returns the label of the PDF in content, or a refusal that names the cause.
func (e *Extractor) ExtractLabel(ctx context.Context, content io.Reader) (Label, error) {
	queueContext, cancel := context.WithTimeout(ctx, e.queueTimeout)
	defer cancel()
	if err := e.workerSlots.Acquire(queueContext, 1); err != nil {
		return Label{}, errBusy
	}
	defer e.workerSlots.Release(1)

	output, err := e.runWorkerProcess(ctx, content)
	if err != nil {
		return Label{}, err
	}
	var result workerResult
	if err := json.Unmarshal(output, &result); err != nil {
		return Label{}, fmt.Errorf("decode the output of %s: %w", WorkerCommand, err)
	}
	if result.Error != nil {
		return Label{}, newRefusal(result.Error.Code, result.Error.Message)
	}
	return result.Label, nil
}

func (e *Extractor) runWorkerProcess(ctx context.Context, content io.Reader) ([]byte, error) {
	executable, err := os.Executable()
	if err != nil {
		return nil, fmt.Errorf("locate the executable: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, e.workerTimeout)
	defer cancel()
	var stderr bytes.Buffer
	command := exec.CommandContext(ctx, executable, WorkerCommand)
	// An empty environment keeps the server's secrets from the worker.
	command.Env, command.Stdin, command.Stderr = []string{}, content, &stderr
	output, err := command.Output()
	if ctx.Err() != nil {
		return nil, errTooComplex
	}
	if err != nil {
		return nil, fmt.Errorf("run %s: %w: %s", WorkerCommand, err, &stderr)
	}
	return output, nil
}
