package recordsync

import (
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
)

// Definition is what an entity supplies to the mechanism. Read and WriteRole are required.
// The hooks are optional and run in the order of the fields. An *apperror.Error from a hook
// refuses the item and rolls back its effects; any other error fails the request.
type Definition[T any] struct {
	Read ReadAccess
	// Redact clears the fields that actor may not read.
	Redact func(actor access.Actor, record *T)

	// WriteRole is the lowest role that may write. If it is empty, only the server writes.
	WriteRole access.Role
	// IsImmutable refuses every edit and delete of a stored record.
	IsImmutable bool
	// CheckLock refuses any write to a locked record. It runs before the payload is validated.
	CheckLock func(actor access.Actor, current *T) error
	// Authorize refuses a write or delete that depends on ownership or status.
	Authorize func(tx *Tx, write *Write[T]) error
	// ResolveConflict decides a concurrent write or delete. The default is LastWriteWins.
	ResolveConflict func(write *Write[T]) Resolution
	// Apply copies the fields that the actor may write from write.Payload to write.Next,
	// validates them and computes derived fields. It does not run for a delete.
	Apply func(tx *Tx, write *Write[T]) error
	// BeforeSave and AfterSave run around the statement that stores writes, deletes included.
	BeforeSave func(tx *Tx, writes []*Write[T]) error
	AfterSave  func(tx *Tx, writes []*Write[T]) error

	// ConstraintErrors maps the names of database constraints to the errors that they stand for.
	ConstraintErrors map[string]*apperror.Error
	// Batched stores consecutive items in one statement. Set it only if Authorize and Apply
	// write nothing and do not read the entity's own table.
	Batched bool
}

// ReadAccess says who reads an entity's records. Conditions are SQL over the entity's table,
// in which @userID is the reader's id.
type ReadAccess struct {
	// Role is the lowest role that reads every record.
	Role access.Role
	// Condition selects the records that a lower role reads.
	Condition string
	// RevokedCondition selects the records that a lower role could read earlier.
	// Those that Condition no longer selects are pulled as deleted.
	RevokedCondition string
	// DateColumn, if set, limits a first pull to the retention period and the records that
	// RetainedCondition selects. ListRecords serves the others.
	DateColumn        string
	RetainedCondition string
	// OwnerColumn, if set, lets ListRecords select the records of one user.
	OwnerColumn string
	// HasLargeRecords lowers the number of records in a page, to bound the memory of a pull.
	HasLargeRecords bool
}

// Write is one pushed change to one record.
type Write[T any] struct {
	// Current is the stored record, which may be a tombstone, or nil if there is none.
	Current *T
	// Payload is the client's record, valid against its schema, or nil for a delete.
	Payload *T
	// Next is the record to store. It starts as a shallow copy of Current, or empty.
	Next *T
	// ModifiedAt is when the user made the change, on the server's clock.
	ModifiedAt time.Time
}

// IsCreate reports whether the record has never been stored.
func (w *Write[T]) IsCreate() bool {
	return w.Current == nil
}

// IsDelete reports whether the write deletes Current.
func (w *Write[T]) IsDelete() bool {
	return w.Payload == nil
}

// LimitInstant returns an instant of the payload, or ModifiedAt if that instant is absent or later.
func (w *Write[T]) LimitInstant(instant *time.Time) time.Time {
	if instant == nil || instant.IsZero() || instant.After(w.ModifiedAt) {
		return w.ModifiedAt
	}
	return instant.UTC()
}

// Resolution is the outcome of a concurrent write.
type Resolution int

const (
	// LastWriteWins keeps the write with the later ModifiedAt.
	LastWriteWins Resolution = iota
	// RefuseWrite returns 409, so that nobody signs off content that they have not seen.
	RefuseWrite
	// ForceWrite applies the write whatever its ModifiedAt.
	ForceWrite
)
