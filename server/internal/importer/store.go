package importer

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apischema"
	"feltvern.no/server/internal/recordsync"
)

// batchSize is the number of rows in a transaction. It bounds the time for which
// an import holds the company's write lock, which every clock-in waits for.
const batchSize = 100

func (s *Service) storeWrites(ctx context.Context, actor access.Actor, layout *layout, writes []rowWrite) error {
	for batch := range slices.Chunk(writes, batchSize) {
		err := s.engine.RunTransaction(ctx, actor, func(tx *recordsync.Tx) error { return storeBatch(tx, layout, batch) })
		if err != nil {
			return fmt.Errorf("import %s records from row %d: %w", layout.entity, batch[0].row.RowNumber, err)
		}
	}
	return nil
}

// storeBatch reads the records again under the lock, so that it keeps an edit made since the plan.
func storeBatch(tx *recordsync.Tx, layout *layout, writes []rowWrite) error {
	ids := make([]any, len(writes))
	for index, write := range writes {
		ids[index] = write.base["id"]
	}
	currentRecords, err := layout.findRecords(tx.QueryRecords().Where("id IN ?", ids))
	if err != nil {
		return err
	}
	for _, record := range currentRecords {
		writes[slices.Index(ids, record["id"])].base = record
	}
	payloads := make([]fields, len(writes))
	for index, write := range writes {
		payloads[index] = write.buildPayload()
	}
	refusals, err := tx.ApplyPayloads(layout.entity, payloads...)
	for index, refusal := range refusals {
		if refusal != nil {
			writes[index].row.addError(refusal)
		}
	}
	return err
}

func findRecords[T any](query *gorm.DB) (records []fields, err error) {
	var stored []T
	if err := query.Find(&stored).Error; err != nil {
		return nil, err
	}
	err = apischema.ConvertValue(stored, &records)
	return records, err
}
