package importer

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"feltvern.no/server/internal/recordsync"
)

// batchSize bounds the rows that are retried one at a time when the database refuses one of them.
const batchSize = 100

type rowWrite struct {
	row     *Row
	payload fields
}

// storeRows writes the valid rows and sets their outcomes.
func storeRows(tx *recordsync.Tx, layout *layout, rows []*Row) error {
	storedRecords, err := layout.listStored(tx)
	if err != nil {
		return fmt.Errorf("read %s records: %w", layout.entity, err)
	}
	for writes := range slices.Chunk(planWrites(layout, rows, storedRecords), batchSize) {
		payloads := make([]fields, len(writes))
		for index, write := range writes {
			payloads[index] = write.payload
		}
		refusals, err := tx.ApplyPayloads(layout.entity, payloads...)
		if err != nil {
			return err
		}
		for index, refusal := range refusals {
			if refusal != nil {
				writes[index].row.addError(refusal)
			}
		}
	}
	return nil
}

// planWrites orders the writes so that an update frees a unique value before a new record takes it,
// and so that the server assigns no value that a later row holds.
func planWrites(layout *layout, rows []*Row, storedRecords []fields) []rowWrite {
	storedByKey := map[string]fields{}
	for _, record := range storedRecords {
		storedByKey[layout.getKey(record)] = record
	}
	var updates, completeCreates, incompleteCreates []rowWrite
	for _, row := range rows {
		if row.Outcome == outcomeInvalid {
			continue
		}
		if stored, isStored := storedByKey[layout.getKey(row.Values)]; isStored {
			row.Outcome, row.PreviousValues = outcomeUnchanged, getReplacedValues(stored, row.Values)
			if len(row.PreviousValues) > 0 {
				row.Outcome = outcomeUpdated
				updates = append(updates, rowWrite{row, mergeFields(stored, row.Values)})
			}
			continue
		}
		row.Outcome = outcomeCreated
		write := rowWrite{row, mergeFields(fields{"id": uuid.NewString()}, layout.defaults, row.Values)}
		if row.Values[layout.assignedField] != nil {
			completeCreates = append(completeCreates, write)
		} else {
			incompleteCreates = append(incompleteCreates, write)
		}
	}
	return slices.Concat(updates, completeCreates, incompleteCreates)
}

func getReplacedValues(stored, values fields) fields {
	replaced := fields{}
	for field, value := range values {
		if stored[field] != value {
			replaced[field] = stored[field]
		}
	}
	return replaced
}

func mergeFields(records ...fields) fields {
	merged := fields{}
	for _, record := range records {
		maps.Copy(merged, record)
	}
	return merged
}

func listStoredRecords[T any](tx *recordsync.Tx) (records []fields, err error) {
	var stored []T
	if err := tx.QueryRecords().Find(&stored).Error; err != nil {
		return nil, err
	}
	encoded, err := json.Marshal(stored)
	if err != nil {
		return nil, err
	}
	err = json.Unmarshal(encoded, &records)
	return records, err
}
