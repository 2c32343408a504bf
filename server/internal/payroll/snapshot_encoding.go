package payroll

import (
	"bytes"
	"cmp"
	"compress/gzip"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"
)

const (
	// maxSnapshotBytes is the maxLength of PayrollExport.snapshot before base64. It fits in one push.
	maxSnapshotBytes     = 1_500_000
	maxSnapshotJSONBytes = 16 << 20
)

// encodeSnapshot returns records as gzipped JSON lines, or nil if they exceed a size limit.
func encodeSnapshot(records []payRecord) ([]byte, error) {
	var lines, compressed bytes.Buffer
	encoder := json.NewEncoder(&lines)
	// Adjacent records of one user compress better.
	compareUserIDs := func(first, second payRecord) int { return cmp.Compare(first.UserID, second.UserID) }
	for _, record := range slices.SortedStableFunc(slices.Values(records), compareUserIDs) {
		if err := encoder.Encode(record); err != nil {
			return nil, fmt.Errorf("encode %s %s: %w", record.Entity, record.RecordID, err)
		}
		if lines.Len() > maxSnapshotJSONBytes {
			return nil, nil
		}
	}
	writer := gzip.NewWriter(&compressed)
	_, writeErr := lines.WriteTo(writer)
	if err := errors.Join(writeErr, writer.Close()); err != nil {
		return nil, fmt.Errorf("compress snapshot: %w", err)
	}
	if compressed.Len() > maxSnapshotBytes {
		return nil, nil
	}
	return compressed.Bytes(), nil
}

func decodeSnapshot(encoded []byte) (records []payRecord, err error) {
	reader, err := gzip.NewReader(bytes.NewReader(encoded))
	if err != nil {
		return nil, err
	}
	lines, err := io.ReadAll(io.LimitReader(reader, maxSnapshotJSONBytes+1))
	if err != nil {
		return nil, err
	}
	if len(lines) > maxSnapshotJSONBytes {
		return nil, fmt.Errorf("decompressed size exceeds %d bytes", maxSnapshotJSONBytes)
	}
	for line := range bytes.Lines(lines) {
		var record payRecord
		if err := json.Unmarshal(line, &record); err != nil {
			return nil, err
		}
		if err := uuid.Validate(record.RecordID); err != nil {
			return nil, fmt.Errorf("recordId: %w", err)
		}
		records = append(records, record)
	}
	return records, nil
}
