package recordsync

import (
	"context"
	"slices"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/postgres"
)

// MaxPushItemCount is the largest number of items in one push.
const MaxPushItemCount = 500

// PushRequest is a batch of outbox items. Items are untyped so that a malformed one fails alone.
type PushRequest struct {
	DeviceID string    `json:"deviceId" binding:"required,max=100,printascii"`
	SentAt   time.Time `json:"sentAt" binding:"required"`
	Items    []any     `json:"items" binding:"required"`
	// Since is the client's cursor, if it has one. An invalidated cursor refuses the whole request.
	Since string `json:"since" binding:"max=1000"`
}

// Result is the answer to one push item.
type Result struct {
	ID string `json:"id"`
	Outcome
	// Record is the server's current copy, if the caller may read it.
	Record Record `json:"record,omitempty"`

	mutation *mutation
}

// Push applies the items of request in order, in one transaction, and returns one result for each.
func (e *Engine) Push(ctx context.Context, actor access.Actor, request PushRequest) ([]Result, error) {
	if len(request.Items) > MaxPushItemCount {
		return nil, apperror.NewTooLarge("items has %d elements, expected at most %d", len(request.Items), MaxPushItemCount)
	}
	results, mutations, err := parseItems(request, e.now().UTC())
	if err != nil {
		return nil, err
	}
	err = e.RunTransaction(ctx, actor, func(tx *Tx) error {
		if _, err := decodeCursor(request.Since, actor, tx.counter); err != nil {
			return err
		}
		tx.writer = actor.UserID + "/" + request.DeviceID
		tx.clearLostBaseVersions(mutations)
		return tx.applyOnce(mutations)
	})
	if err != nil {
		return nil, err
	}
	// This read follows the commit, so that the next writer does not wait for it.
	records, err := e.findCurrentRecords(ctx, actor, mutations)
	if err != nil {
		return nil, err
	}
	for index, result := range results {
		if applied := result.mutation; applied != nil {
			results[index].Outcome = applied.outcome
			results[index].Record = records[recordKey{applied.entityName, applied.recordID}]
		}
	}
	return results, nil
}

// parseItems returns a result for every item, already refused for a malformed one,
// and the mutations of the others.
func parseItems(request PushRequest, now time.Time) ([]Result, []*mutation, error) {
	results := make([]Result, len(request.Items))
	var mutations []*mutation
	for index, value := range request.Items {
		item, _ := value.(map[string]any)
		results[index].ID, _ = item["id"].(string)
		parsed, err := parseMutation(item, request.SentAt, now)
		if refusal, ok := apperror.As(err); ok {
			results[index].Outcome = newRefusal(refusal)
			continue
		}
		if err != nil {
			return nil, nil, err
		}
		results[index].mutation = parsed
		mutations = append(mutations, parsed)
	}
	return results, mutations, nil
}

type recordKey struct {
	entityName string
	id         string
}

func (e *Engine) findCurrentRecords(ctx context.Context, actor access.Actor, mutations []*mutation) (map[recordKey]Record, error) {
	idsByEntity := map[string][]string{}
	for _, item := range mutations {
		idsByEntity[item.entityName] = append(idsByEntity[item.entityName], item.recordID)
	}
	recordsByKey := map[recordKey]Record{}
	for entityName, ids := range idsByEntity {
		entity, ok := e.findEntity(entityName)
		if !ok {
			continue
		}
		slices.Sort(ids)
		query := postgres.QueryByIDs(entity.newQuery(e.db.WithContext(ctx), actor.CompanyID), slices.Compact(ids)).Where("NOT deleted")
		records, err := entity.findRecords(limitToReadable(query, entity.getReadAccess(), actor), actor)
		if err != nil {
			return nil, err
		}
		for _, record := range records {
			recordsByKey[recordKey{entityName, record.GetMetadata().ID}] = record
		}
	}
	return recordsByKey, nil
}
