package datasheet

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"runtime/debug"

	"feltvern.no/server/internal/apperror"
)

// WorkerCommand is the subcommand under which the executable must call RunWorker.
const WorkerCommand = "read-data-sheet"

const workerSoftMemoryLimitBytes = 192 << 20

type workerResult struct {
	Label Label           `json:"label,omitzero"`
	Error *apperror.Error `json:"error,omitempty"`
}

// RunWorker reads a PDF from input, and writes its label or a refusal to output as JSON.
// It sets the memory limit of the process.
func RunWorker(ctx context.Context, input io.Reader, output io.Writer) error {
	debug.SetMemoryLimit(workerSoftMemoryLimitBytes)
	label, err := readLabel(ctx, input)
	refusal, isRefusal := apperror.As(err)
	if err != nil && !isRefusal {
		return err
	}
	return json.NewEncoder(output).Encode(workerResult{Label: label, Error: refusal})
}

func readLabel(ctx context.Context, input io.Reader) (Label, error) {
	content, err := io.ReadAll(input)
	if err != nil {
		return Label{}, fmt.Errorf("read the PDF: %w", err)
	}
	pages, err := readPages(ctx, content)
	if err != nil {
		return Label{}, err
	}
	return parseLabel(pages)
}
