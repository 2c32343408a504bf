package machine

import (
	"cmp"
	"strings"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/recordsync"
)

const statusActive = "active"

// Machine is a machine, vehicle or tool in the company's register.
type Machine struct {
	recordsync.Metadata
	Name   string `json:"name"`
	Serial string `json:"serial"`
	Type   string `json:"type"`
	// HoursMeter is a supervisor's reading at HoursMeterAt. Checks and maintenance hold the other readings.
	HoursMeter         float64    `json:"hoursMeter"`
	HoursMeterAt       *time.Time `json:"hoursMeterAt,omitempty"`
	PhotoKey           string     `json:"photoKey,omitempty"`
	Status             string     `json:"status"`
	ResponsibleUserID  *string    `json:"responsibleUserId,omitempty"`
	OperatorClass      string     `json:"operatorClass,omitempty"`
	RequiresInspection bool       `json:"requiresInspection"`
	DailyTemplateID    *string    `json:"dailyTemplateId,omitempty"`
	WeeklyTemplateID   *string    `json:"weeklyTemplateId,omitempty"`
	MonthlyTemplateID  *string    `json:"monthlyTemplateId,omitempty"`
	CreatedAt          time.Time  `json:"createdAt"`
}

type machineWrite = recordsync.Write[Machine]

// GetEntityName implements recordsync.Record.
func (*Machine) GetEntityName() string { return "machine" }

// ListMediaKeys implements recordsync.MediaReferrer.
func (m *Machine) ListMediaKeys() []string { return []string{m.PhotoKey} }

func newMachineEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Machine]{
		Read:      recordsync.ReadAccess{Role: access.Worker},
		WriteRole: access.Worker,
		Authorize: authorizeMachine,
		Apply:     applyMachine,
	})
}

func authorizeMachine(tx *recordsync.Tx, write *machineWrite) error {
	if write.IsCreate() || write.IsDelete() || write.Current.Deleted {
		return tx.Actor.RequireRole(access.Supervisor)
	}
	return nil
}

func applyMachine(tx *recordsync.Tx, write *machineWrite) error {
	next, payload := write.Next, write.Payload
	next.ResponsibleUserID = payload.ResponsibleUserID
	if !tx.Actor.HasRole(access.Supervisor) {
		return nil
	}
	if write.IsCreate() {
		next.CreatedAt = write.ModifiedAt
	}
	next.Name, next.Serial, next.Type = strings.TrimSpace(payload.Name), strings.TrimSpace(payload.Serial), strings.TrimSpace(payload.Type)
	next.PhotoKey, next.Status = payload.PhotoKey, cmp.Or(payload.Status, statusActive)
	next.OperatorClass, next.RequiresInspection = payload.OperatorClass, payload.RequiresInspection
	next.DailyTemplateID, next.WeeklyTemplateID = payload.DailyTemplateID, payload.WeeklyTemplateID
	next.MonthlyTemplateID = payload.MonthlyTemplateID
	next.HoursMeter, next.HoursMeterAt = payload.HoursMeter, getReadingTime(write)
	return validateTemplateKinds(tx, next)
}

// getReadingTime never returns a time after the write: such a reading would hide those of later checks.
func getReadingTime(write *machineWrite) *time.Time {
	stored, requested := write.Next.HoursMeterAt, write.Payload.HoursMeterAt
	hasNewTime := requested != nil && (stored == nil || !requested.Equal(*stored))
	switch {
	case hasNewTime:
		return new(write.LimitInstant(requested))
	case write.Payload.HoursMeter != write.Next.HoursMeter:
		return &write.ModifiedAt
	}
	return stored
}
