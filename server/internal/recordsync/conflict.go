package recordsync

import (
	"encoding/json"
	"net/http"

	"feltvern.no/server/internal/apperror"
)

// resolveConcurrentWrite decides a write whose author has not seen write.Current.
func (e *typedEntity[T, R]) resolveConcurrentWrite(tx *Tx, write *Write[T]) (Outcome, error) {
	resolution := LastWriteWins
	if e.ResolveConflict != nil {
		resolution = e.ResolveConflict(write)
	}
	stored := R(write.Current).GetMetadata()
	switch {
	case resolution == RefuseWrite:
		return Outcome{}, apperror.NewConflict("concurrent_change", "baseVersion",
			"%s %s was changed by another user or device after baseVersion", e.name, stored.ID)
	case stored.Writer == tx.writer:
		// An earlier item of this device already overwrote the other write, and a device's items arrive in order.
		return Outcome{Status: http.StatusOK}, nil
	case resolution == LastWriteWins && write.ModifiedAt.Before(stored.ModifiedAt):
		return Outcome{Status: http.StatusOK, Superseded: true}, nil
	case stored.Deleted:
		return Outcome{Status: http.StatusOK}, nil
	}
	replaced := *write.Current
	e.redactRecord(tx.Actor, &replaced)
	encoded, err := json.Marshal(&replaced)
	return Outcome{Status: http.StatusOK, Replaced: encoded}, err
}
