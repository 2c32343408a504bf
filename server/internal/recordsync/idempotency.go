package recordsync

import (
	"fmt"

	"feltvern.no/server/internal/postgres"
)

type mutationResult struct {
	UserID   string `gorm:"primaryKey"`
	ID       string `gorm:"primaryKey"`
	Entity   string
	RecordID string
	Outcome
}

// applyOnce applies the mutations whose id the server has not seen, and stores their outcomes.
// Every other mutation receives the stored outcome and changes nothing.
func (tx *Tx) applyOnce(mutations []*mutation) error {
	resultsByID, err := tx.findMutationResults(mutations)
	if err != nil {
		return err
	}
	var newMutations []*mutation
	var newResults []*mutationResult
	for _, item := range mutations {
		if resultsByID[item.id] == nil {
			result := &mutationResult{UserID: tx.Actor.UserID, ID: item.id, Entity: item.entityName, RecordID: item.recordID}
			resultsByID[item.id] = result
			newMutations, newResults = append(newMutations, item), append(newResults, result)
		}
	}
	if err := tx.applyInBatches(newMutations); err != nil {
		return err
	}
	for _, item := range newMutations {
		resultsByID[item.id].Outcome = item.outcome
	}
	for _, item := range mutations {
		result := resultsByID[item.id]
		item.entityName, item.recordID, item.outcome = result.Entity, result.RecordID, result.Outcome
	}
	if err := insertRows(tx.DB, newResults); err != nil {
		return fmt.Errorf("store mutation results: %w", err)
	}
	return nil
}

func (tx *Tx) findMutationResults(mutations []*mutation) (map[string]*mutationResult, error) {
	ids := make([]string, len(mutations))
	for index, item := range mutations {
		ids[index] = item.id
	}
	query := tx.DB.Model(&mutationResult{}).Where("user_id = ?", tx.Actor.UserID)
	results, err := postgres.ScanRows[mutationResult](postgres.QueryByIDs(query, ids))
	if err != nil {
		return nil, fmt.Errorf("read mutation results: %w", err)
	}
	resultsByID := make(map[string]*mutationResult, len(mutations))
	for _, result := range results {
		if err := tx.redactReplacedRecord(result); err != nil {
			return nil, err
		}
		resultsByID[result.ID] = result
	}
	return resultsByID, nil
}

// redactReplacedRecord applies the actor's present access to a stored result.
func (tx *Tx) redactReplacedRecord(result *mutationResult) error {
	entity, ok := tx.engine.findEntity(result.Entity)
	if !ok || result.Replaced == nil {
		return nil
	}
	isReadable, err := hasRows(newReadableQuery(tx.DB, entity, tx.Actor).Where("id = ?", result.RecordID))
	if err != nil || !isReadable {
		result.Replaced = nil
		return err
	}
	result.Replaced, err = entity.redactJSON(result.Replaced, tx.Actor)
	return err
}
