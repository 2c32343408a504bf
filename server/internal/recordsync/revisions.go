package recordsync

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
)

// RecordRevision is one client write in the change history of a record.
type RecordRevision struct {
	CompanyID  string          `json:"-"`
	Entity     string          `json:"-"`
	RecordID   string          `json:"-"`
	UserID     string          `json:"userId"`
	Op         string          `json:"op"`
	Superseded bool            `json:"superseded"`
	ModifiedAt time.Time       `json:"modifiedAt"`
	ReceivedAt time.Time       `json:"receivedAt"`
	Record     json.RawMessage `json:"record"`
}

// ListRevisions returns the history of a record that actor may read, oldest first.
func (e *Engine) ListRevisions(ctx context.Context, actor access.Actor, entityName, recordID string) ([]RecordRevision, error) {
	entity, ok := e.findEntity(entityName)
	if !ok {
		return nil, apperror.NewNotFound("entity %q is unknown", entityName)
	}
	db := e.db.WithContext(ctx)
	isReadable, err := hasRows(newReadableQuery(db, entity, actor).Where("id = ?", recordID))
	if err != nil {
		return nil, fmt.Errorf("check access to %s %s: %w", entityName, recordID, err)
	}
	if !isReadable {
		return nil, apperror.NewNotFound("%s %s does not exist", entityName, recordID)
	}
	var revisions []RecordRevision
	err = db.Where(&RecordRevision{CompanyID: actor.CompanyID, Entity: entityName, RecordID: recordID}).
		Order("sequence_number").Find(&revisions).Error
	if err != nil {
		return nil, fmt.Errorf("read revisions of %s %s: %w", entityName, recordID, err)
	}
	for index, revision := range revisions {
		if revisions[index].Record, err = entity.redactJSON(revision.Record, actor); err != nil {
			return nil, err
		}
	}
	return revisions, nil
}

func (e *typedEntity[T, R]) appendRevisions(tx *Tx, appliedWrites, supersededWrites []*Write[T]) error {
	var revisions []RecordRevision
	for index, write := range slices.Concat(appliedWrites, supersededWrites) {
		record, err := json.Marshal(write.Next)
		if err != nil {
			return fmt.Errorf("encode %s revision: %w", e.name, err)
		}
		revisions = append(revisions, RecordRevision{
			CompanyID:  tx.Actor.CompanyID,
			Entity:     e.name,
			RecordID:   R(write.Next).GetMetadata().ID,
			UserID:     tx.Actor.UserID,
			Op:         getOperation(write),
			Superseded: index >= len(appliedWrites),
			ModifiedAt: write.ModifiedAt,
			ReceivedAt: tx.Now,
			Record:     record,
		})
	}
	return insertRows(tx.DB, revisions)
}

func getOperation[T any](write *Write[T]) string {
	switch {
	case write.IsDelete():
		return opDelete
	case write.IsCreate():
		return opCreate
	}
	return opUpdate
}
