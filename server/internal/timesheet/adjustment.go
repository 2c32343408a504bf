package timesheet

import (
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

// kindPayout is the kind of adjustment that payroll pays.
const kindPayout = "payout"

// TimeBankAdjustment is an administrator's change to a time bank. It is never edited or deleted.
type TimeBankAdjustment struct {
	recordsync.Metadata
	UserID    string        `json:"userId"`
	Kind      string        `json:"kind"`
	Date      calendar.Date `json:"date"`
	AmountMin int           `json:"amountMin"`
	Reason    string        `json:"reason"`
}

// GetEntityName implements recordsync.Record.
func (*TimeBankAdjustment) GetEntityName() string { return "timeBankAdjustment" }

func newAdjustmentEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[TimeBankAdjustment]{
		Read:        bankReadAccess,
		WriteRole:   access.Admin,
		IsImmutable: true,
		Apply:       applyAdjustment,
		AfterSave: func(tx *recordsync.Tx, writes []*recordsync.Write[TimeBankAdjustment]) error {
			minutesByUserID := map[string]int{}
			for _, write := range writes {
				minutesByUserID[write.Next.UserID] += write.Next.AmountMin
			}
			return addToBanks(tx, minutesByUserID)
		},
	})
}

func applyAdjustment(_ *recordsync.Tx, write *recordsync.Write[TimeBankAdjustment]) error {
	next, payload := write.Next, write.Payload
	if payload.Kind == kindPayout && payload.AmountMin >= 0 {
		return apperror.NewInvalid("invalid_value", "amountMin", "amountMin is %d, expected a negative value for a payout", payload.AmountMin)
	}
	next.UserID, next.Kind, next.Date = payload.UserID, payload.Kind, payload.Date
	next.AmountMin, next.Reason = payload.AmountMin, strings.TrimSpace(payload.Reason)
	return nil
}
