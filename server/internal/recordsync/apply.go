package recordsync

import (
	"fmt"
	"net/http"

	"feltvern.no/server/internal/apischema"
	"feltvern.no/server/internal/apperror"
)

// applyMutations applies mutations of distinct records, and stops at the first refusal.
func (e *typedEntity[T, R]) applyMutations(tx *Tx, mutations []*mutation) error {
	if !tx.Actor.HasRole(e.WriteRole) {
		return apperror.NewForbidden("role %q may not write %s records", tx.Actor.Role, e.name)
	}
	currentByID, err := e.findStoredRecords(tx, mutations)
	if err != nil {
		return err
	}
	var appliedWrites, supersededWrites []*Write[T]
	for _, item := range mutations {
		item.outcome = Outcome{Status: http.StatusOK}
		current := currentByID[item.recordID]
		if item.op == opDelete && (current == nil || R(current).GetMetadata().Deleted) {
			continue
		}
		write, err := e.prepareWrite(tx, item, current)
		if err != nil {
			return err
		}
		if item.outcome.Superseded {
			supersededWrites = append(supersededWrites, write)
		} else {
			appliedWrites = append(appliedWrites, write)
		}
	}
	if err := e.saveWrites(tx, appliedWrites); err != nil {
		return convertConstraintError(err, e.ConstraintErrors)
	}
	return e.appendRevisions(tx, appliedWrites, supersededWrites)
}

func (e *typedEntity[T, R]) findStoredRecords(tx *Tx, mutations []*mutation) (map[string]*T, error) {
	ids := make([]string, len(mutations))
	for index, item := range mutations {
		ids[index] = item.recordID
	}
	records, err := FindRecords[T](tx, ids)
	if err != nil {
		return nil, fmt.Errorf("read stored %s records: %w", e.name, err)
	}
	recordsByID := make(map[string]*T, len(records))
	for _, record := range records {
		recordsByID[R(record).GetMetadata().ID] = record
	}
	return recordsByID, nil
}

// prepareWrite runs the hooks that decide one mutation. It does not store the record.
func (e *typedEntity[T, R]) prepareWrite(tx *Tx, item *mutation, current *T) (*Write[T], error) {
	if current != nil && e.IsImmutable {
		return nil, apperror.NewConflict("record_locked", "", "%s %s is immutable", e.name, item.recordID)
	}
	if current != nil && e.CheckLock != nil {
		if err := e.CheckLock(tx.Actor, current); err != nil {
			return nil, err
		}
	}
	write, err := e.newWrite(tx, item, current)
	if err != nil {
		return nil, err
	}
	if e.Authorize != nil {
		if err := e.Authorize(tx, write); err != nil {
			return nil, err
		}
	}
	if current != nil && R(current).GetMetadata().isConcurrent(tx.writer, item.baseVersion) {
		if item.outcome, err = e.resolveConcurrentWrite(tx, write); err != nil {
			return nil, err
		}
	}
	if !write.IsDelete() && e.Apply != nil {
		if err := e.Apply(tx, write); err != nil {
			return nil, err
		}
	}
	return write, tx.AuthorizeMediaKeys(R(write.Next))
}

func (e *typedEntity[T, R]) newWrite(tx *Tx, item *mutation, current *T) (*Write[T], error) {
	write := &Write[T]{Current: current, Next: new(T), ModifiedAt: item.modifiedAt}
	if current != nil {
		*write.Next = *current
	}
	metadata := R(write.Next).GetMetadata()
	metadata.CompanyID, metadata.ID = tx.Actor.CompanyID, item.recordID
	metadata.Deleted, metadata.ModifiedAt = item.op == opDelete, item.modifiedAt
	if metadata.Deleted {
		return write, nil
	}
	write.Payload = new(T)
	return write, apischema.Decode(e.schema, item.payload, write.Payload)
}

func (e *typedEntity[T, R]) saveWrites(tx *Tx, writes []*Write[T]) error {
	if len(writes) == 0 {
		return nil
	}
	if e.BeforeSave != nil {
		if err := e.BeforeSave(tx, writes); err != nil {
			return err
		}
	}
	records := make([]R, len(writes))
	for index, write := range writes {
		records[index] = write.Next
		tx.assignVersion(records[index])
		records[index].GetMetadata().setWriter(tx.writer)
	}
	if err := upsertRecords(tx, records); err != nil {
		return fmt.Errorf("store %s records: %w", e.name, err)
	}
	if e.AfterSave != nil {
		return e.AfterSave(tx, writes)
	}
	return nil
}
