package timesheet

import (
	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
	"feltvern.no/server/internal/review"
)

type entryWrite = recordsync.Write[TimeEntry]

// NewEntities returns the sync definitions of TimeEntry, TimeBank and TimeBankAdjustment.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{newEntryEntity(), newBankEntity(), newAdjustmentEntity()}
}

func newEntryEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[TimeEntry]{
		Read:      review.ReadAccess,
		WriteRole: access.Worker,
		CheckLock: func(actor access.Actor, current *TimeEntry) error {
			return current.CheckLock(actor)
		},
		Authorize: func(tx *recordsync.Tx, write *entryWrite) error {
			return write.Next.Authorize(tx.Actor, getRequestedState(write))
		},
		ResolveConflict: resolveEntryConflict,
		Apply:           applyEntry,
		BeforeSave:      recalculateWrittenDays,
		ConstraintErrors: map[string]*apperror.Error{
			"time_entries_one_running": apperror.NewConflict("already_running", "status", "the user already has a running entry"),
			"time_entries_no_overlap":  apperror.NewConflict("entry_overlap", "start", "start and end overlap another entry of the user"),
		},
		Batched: true,
	})
}

func getRequestedState(write *entryWrite) review.State {
	if write.IsDelete() {
		return review.State{}
	}
	return write.Payload.State
}

func resolveEntryConflict(write *entryWrite) recordsync.Resolution {
	requested := getRequestedState(write)
	isRunning := write.Current.Status == statusRunning
	isClockOut := isRunning && requested.Status == review.Draft
	undoesClockOut := !isRunning && requested.Status == statusRunning
	switch {
	case isClockOut:
		return recordsync.ForceWrite
	case undoesClockOut:
		return recordsync.RefuseWrite
	}
	return write.Current.ResolveConflict(requested)
}

func applyEntry(tx *recordsync.Tx, write *entryWrite) error {
	if err := write.Next.ApplyTransition(tx.Actor, write.Payload.State); err != nil {
		return err
	}
	if write.Next.CanEditContent(tx.Actor) {
		write.Next.setContent(write.Payload.EntryContent)
	}
	return validateEntry(write.Next)
}
