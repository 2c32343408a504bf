package machine

import (
	"cmp"
	"math"
	"strings"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/money"
	"feltvern.no/server/internal/recordsync"
)

const (
	kindService = "service"
	kindRelease = "release"
)

// Maintenance is a service, a repair, or a supervisor's release of a machine that was out of service.
type Maintenance struct {
	recordsync.Metadata
	MachineID        string        `json:"machineId"`
	UserID           string        `json:"userId"`
	Kind             string        `json:"kind"`
	Date             calendar.Date `json:"date"`
	Description      string        `json:"description"`
	HoursAt          *float64      `json:"hoursAt,omitempty"`
	Cost             *float64      `json:"cost,omitempty"`
	NextServiceHours *float64      `json:"nextServiceHours,omitempty"`
	NextServiceOn    calendar.Date `json:"nextServiceOn,omitempty"`
	// ReleasedRunIDs names the failed checks that the supervisor saw, so that one synced later still stops the machine.
	ReleasedRunIDs []string  `json:"releasedRunIds,omitempty" gorm:"column:released_run_ids;serializer:json"`
	CreatedAt      time.Time `json:"createdAt"`
}

type maintenanceWrite = recordsync.Write[Maintenance]

// GetEntityName implements recordsync.Record.
func (*Maintenance) GetEntityName() string { return "maintenance" }

func newMaintenanceEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Maintenance]{
		Read:      recordsync.ReadAccess{Role: access.Worker},
		WriteRole: access.Worker,
		CheckLock: checkReleaseLock,
		Authorize: authorizeMaintenance,
		Apply:     applyMaintenance,
		ConstraintErrors: map[string]*apperror.Error{
			"maintenances_next_service_hours": apperror.NewInvalid("next_service_too_early", "nextServiceHours", "nextServiceHours is not above hoursAt"),
			"maintenances_next_service_on":    apperror.NewInvalid("next_service_too_early", "nextServiceOn", "nextServiceOn is not after date"),
		},
	})
}

func checkReleaseLock(_ access.Actor, current *Maintenance) error {
	if current.Kind == kindRelease {
		return apperror.NewConflict("record_locked", "", "maintenance %s is a release, which is immutable", current.ID)
	}
	return nil
}

func authorizeMaintenance(tx *recordsync.Tx, write *maintenanceWrite) error {
	if !write.IsCreate() && write.Current.UserID != tx.Actor.UserID {
		return apperror.NewForbidden("maintenance %s has another author", write.Current.ID)
	}
	if !write.IsDelete() && write.Payload.Kind == kindRelease {
		return tx.Actor.RequireRole(access.Supervisor)
	}
	return nil
}

func applyMaintenance(tx *recordsync.Tx, write *maintenanceWrite) error {
	next, payload := write.Next, write.Payload
	if write.IsCreate() {
		next.MachineID, next.UserID, next.CreatedAt = payload.MachineID, tx.Actor.UserID, write.ModifiedAt
	}
	next.Kind, next.Date = cmp.Or(payload.Kind, kindService), payload.Date
	next.Description, next.HoursAt, next.Cost = strings.TrimSpace(payload.Description), payload.HoursAt, roundCost(payload.Cost)
	next.NextServiceHours, next.NextServiceOn = nil, ""
	switch next.Kind {
	case kindService:
		next.NextServiceHours, next.NextServiceOn = payload.NextServiceHours, payload.NextServiceOn
	case kindRelease:
		if len(payload.ReleasedRunIDs) == 0 {
			return apperror.NewInvalid("required", "releasedRunIds", "releasedRunIds is required when kind is release")
		}
		next.ReleasedRunIDs = payload.ReleasedRunIDs
	}
	return nil
}

func roundCost(kroner *float64) *float64 {
	if kroner == nil {
		return nil
	}
	return new(math.Round(*kroner*float64(money.Krone)) / float64(money.Krone))
}
