package timesheet

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/recordsync"
)

var bankReadAccess = recordsync.ReadAccess{Role: access.Supervisor, Condition: "user_id = @userID"}

// TimeBank is a user's overtime, less time off, plus adjustments. Its ID equals its UserID.
type TimeBank struct {
	recordsync.Metadata
	UserID     string    `json:"userId"`
	BalanceMin int       `json:"balanceMin"`
	UpdatedAt  time.Time `json:"updatedAt" gorm:"autoUpdateTime:false"`
}

// GetEntityName implements recordsync.Record.
func (*TimeBank) GetEntityName() string { return "timeBank" }

func newBankEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[TimeBank]{Read: bankReadAccess})
}

// getBankedMinutes returns what the entry adds to its owner's balance.
func (e *TimeEntry) getBankedMinutes() int {
	if e.Kind == KindTimeOff {
		return -e.DurationMin
	}
	return e.OvertimeMin
}

// addToBanks changes the balances, so that a write does not sum its owner's whole history.
func addToBanks(tx *recordsync.Tx, minutesByUserID map[string]int) error {
	maps.DeleteFunc(minutesByUserID, func(_ string, minutes int) bool { return minutes == 0 })
	if len(minutesByUserID) == 0 {
		return nil
	}
	userIDs := slices.Sorted(maps.Keys(minutesByUserID))
	banks, err := recordsync.FindRecords[TimeBank](tx, userIDs)
	if err != nil {
		return fmt.Errorf("read time banks: %w", err)
	}
	if len(banks) != len(userIDs) {
		return fmt.Errorf("found %d time banks for %d users", len(banks), len(userIDs))
	}
	for _, bank := range banks {
		bank.BalanceMin += minutesByUserID[bank.UserID]
		bank.UpdatedAt = tx.Now
	}
	return recordsync.SaveRecords(tx, banks...)
}
