package payroll

import (
	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
	"feltvern.no/server/internal/timesheet"
	"feltvern.no/server/internal/trip"
)

const (
	kindOrdinaryHours      = "ordinaryHours"
	kindOvertimeSupplement = "overtimeSupplement"
	kindBankPayout         = "bankPayout"
	// kindBankedHours has no wage type: those hours are paid as time off or as a payout.
	kindBankedHours = "bankedHours"
)

// wageKinds lists the kinds of pay in the order of a file.
var wageKinds = []string{
	kindOrdinaryHours, kindOvertimeSupplement, timesheet.KindTimeOff, kindBankPayout, timesheet.KindVacation, timesheet.KindSickLeave,
	trip.KindMileage, trip.KindPassenger, trip.KindTrailer, trip.KindForestRoad,
	trip.KindDayTrip6To12h, trip.KindDayTripOver12h, trip.KindHotel, trip.KindWithoutCooking, trip.KindWithCooking,
}

// WageType is the payroll system's number for one kind of pay.
type WageType struct {
	recordsync.Metadata
	Kind   string `json:"kind"`
	Number string `json:"number"`
}

// GetEntityName implements recordsync.Record.
func (*WageType) GetEntityName() string { return "wageType" }

func newWageTypeEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[WageType]{
		Read:      recordsync.ReadAccess{Role: access.Admin},
		WriteRole: access.Admin,
		Apply: func(_ *recordsync.Tx, write *recordsync.Write[WageType]) error {
			write.Next.Kind, write.Next.Number = write.Payload.Kind, write.Payload.Number
			return nil
		},
		ConstraintErrors: map[string]*apperror.Error{
			"wage_types_unique_kind": apperror.NewConflict("wage_kind_taken", "kind", "kind belongs to another wage type"),
		},
	})
}
