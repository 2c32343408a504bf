package recordsync

import (
	"math"

	"feltvern.no/server/internal/apperror"
)

// ApplyPayload writes a record through its entity's definition, like a push item that is never
// concurrent. A refusal is returned as an *apperror.Error and leaves the transaction usable.
func (tx *Tx) ApplyPayload(entityName, recordID string, payload map[string]any) error {
	payload["id"] = recordID
	refusals, err := tx.ApplyPayloads(entityName, payload)
	if err == nil && refusals[0] != nil {
		return refusals[0]
	}
	return err
}

// ApplyPayloads is ApplyPayload for several payloads, each with its id.
// It returns the refusal of each, which is nil if the record was stored.
func (tx *Tx) ApplyPayloads(entityName string, payloads ...map[string]any) ([]*apperror.Error, error) {
	mutations := make([]*mutation, len(payloads))
	for index, payload := range payloads {
		mutations[index] = &mutation{
			entityName: entityName, recordID: payload["id"].(string), op: opUpdate, payload: payload,
			modifiedAt: tx.Now, baseVersion: math.MaxInt64,
		}
	}
	if err := tx.applyInBatches(mutations); err != nil {
		return nil, err
	}
	refusals := make([]*apperror.Error, len(mutations))
	for index, item := range mutations {
		refusals[index] = item.outcome.Error
	}
	return refusals, nil
}

// applyInBatches applies mutations in order and sets the outcome of each.
func (tx *Tx) applyInBatches(mutations []*mutation) error {
	for len(mutations) > 0 {
		first := mutations[0]
		entity, ok := tx.engine.findEntity(first.entityName)
		if !ok {
			first.outcome = newRefusal(apperror.NewInvalid("invalid_value", "entity", "entity %q is unknown", first.entityName))
			mutations = mutations[1:]
			continue
		}
		batchLength := getBatchLength(entity, mutations)
		if err := tx.applyBatch(entity, mutations[:batchLength]); err != nil {
			return err
		}
		mutations = mutations[batchLength:]
	}
	return nil
}

// getBatchLength counts the leading mutations that write distinct records of entity.
func getBatchLength(entity Entity, mutations []*mutation) int {
	if !entity.isBatched() {
		return 1
	}
	recordIDs := map[string]bool{}
	for _, item := range mutations {
		if item.entityName != entity.Name() || recordIDs[item.recordID] {
			break
		}
		recordIDs[item.recordID] = true
	}
	return len(recordIDs)
}

// applyBatch applies batch as a whole. If any of it is refused, it is rolled back
// and applied one mutation at a time, so that only the offending ones fail.
func (tx *Tx) applyBatch(entity Entity, batch []*mutation) error {
	err := tx.runInSavepoint(func() error { return entity.applyMutations(tx, batch) })
	refusal, isRefused := apperror.As(err)
	if !isRefused {
		return err
	}
	if len(batch) == 1 {
		batch[0].outcome = newRefusal(refusal)
		return nil
	}
	for _, item := range batch {
		if err := tx.applyBatch(entity, []*mutation{item}); err != nil {
			return err
		}
	}
	return nil
}
