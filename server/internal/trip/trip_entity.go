package trip

import (
	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
	"feltvern.no/server/internal/review"
)

type tripWrite = recordsync.Write[Trip]

var errRatesNotSet = apperror.NewInvalid("rates_not_set", "date", "Rates for year not set")

func newTripEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Trip]{
		Read:      review.ReadAccess,
		WriteRole: access.Worker,
		CheckLock: func(actor access.Actor, current *Trip) error {
			return current.CheckLock(actor)
		},
		Authorize: func(tx *recordsync.Tx, write *tripWrite) error {
			return write.Next.Authorize(tx.Actor, getRequestedState(write))
		},
		ResolveConflict: func(write *tripWrite) recordsync.Resolution {
			return write.Current.ResolveConflict(getRequestedState(write))
		},
		Apply: applyTrip,
		ConstraintErrors: map[string]*apperror.Error{
			"trips_no_per_diem_overlap": apperror.NewConflict("trip_overlap", "startTime",
				"startTime and endTime overlap another trip of the user that earns per diem"),
		},
	})
}

func getRequestedState(write *tripWrite) review.State {
	if write.IsDelete() {
		return review.State{}
	}
	return write.Payload.State
}

func applyTrip(tx *recordsync.Tx, write *tripWrite) error {
	next := write.Next
	if err := next.ApplyTransition(tx.Actor, write.Payload.State); err != nil {
		return err
	}
	if next.CanEditContent(tx.Actor) {
		next.setContent(write.Payload.Content)
	}
	if err := validateContent(next.Content); err != nil {
		return err
	}
	rates, err := selectRates(tx, write)
	if err != nil {
		return err
	}
	if rates == nil && next.Status != review.Draft {
		return errRatesNotSet
	}
	next.setRates(rates)
	return nil
}

// selectRates keeps the rates with which a trip was approved, also when an administrator corrects it.
func selectRates(tx *recordsync.Tx, write *tripWrite) (*Rates, error) {
	current, next := write.Current, write.Next
	staysApproved := !write.IsCreate() && current.Status == review.Approved && next.Status == review.Approved
	if staysApproved && current.getYear() == next.getYear() {
		return current.Rates, nil
	}
	return findRates(tx, next.getYear())
}
