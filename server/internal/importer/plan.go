package importer

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"feltvern.no/server/internal/apischema"
	"feltvern.no/server/internal/apperror"
)

// rowWrite applies the values of row to base, which is the stored record or else the defaults with a new id.
type rowWrite struct {
	row  *Row
	base fields
}

func (w rowWrite) buildPayload() fields {
	payload := maps.Clone(w.base)
	maps.Copy(payload, w.row.Values)
	return payload
}

func (w rowWrite) isInvalid() bool {
	return w.row.Outcome == outcomeInvalid
}

// planWrites sets the outcome of every row, and returns the writes of those that change a record.
func planWrites(db *gorm.DB, companyID string, layout *layout, rows []*Row) ([]rowWrite, error) {
	storedRecords, err := layout.findRecords(db.Where("company_id = ? AND NOT deleted", companyID))
	if err != nil {
		return nil, fmt.Errorf("read %s records: %w", layout.entity, err)
	}
	writes := listWrites(layout, rows, storedRecords)
	for _, write := range writes {
		if refusal, isRefused := apperror.As(apischema.Validate(apischema.GetEntitySchema(layout.entity), write.buildPayload())); isRefused {
			write.row.addError(refusal)
		}
	}
	writes = slices.DeleteFunc(writes, rowWrite.isInvalid)
	if layout.markConflicts != nil {
		err = layout.markConflicts(db, storedRecords, writes)
	}
	return slices.DeleteFunc(writes, rowWrite.isInvalid), err
}

// listWrites orders the writes so that an update frees a unique value before a new record takes it,
// and so that the server assigns no value that a later row holds.
func listWrites(layout *layout, rows []*Row, storedRecords []fields) []rowWrite {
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
				updates = append(updates, rowWrite{row, stored})
			}
			continue
		}
		row.Outcome = outcomeCreated
		write := rowWrite{row, maps.Clone(layout.defaults)}
		write.base["id"] = uuid.NewString()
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
