package timesheet

import (
	"fmt"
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

const changedBalancesQuery = `
	SELECT users.id, users.id AS user_id, entries.minutes + adjustments.minutes AS balance_min
	FROM users
	LEFT JOIN time_banks USING (company_id, id)
	CROSS JOIN LATERAL (
		SELECT coalesce(sum(CASE kind WHEN 'timeOff' THEN -duration_min ELSE overtime_min END), 0) AS minutes
		FROM time_entries WHERE user_id = users.id AND NOT deleted
	) entries
	CROSS JOIN LATERAL (
		SELECT coalesce(sum(amount_min), 0) AS minutes
		FROM time_bank_adjustments WHERE user_id = users.id AND NOT deleted
	) adjustments
	WHERE users.id IN ? AND time_banks.balance_min IS DISTINCT FROM entries.minutes + adjustments.minutes`

// recalculateBanks saves the time bank of each given user whose balance has changed.
func recalculateBanks(tx *recordsync.Tx, userIDs []string) error {
	var banks []*TimeBank
	if err := tx.DB.Raw(changedBalancesQuery, userIDs).Scan(&banks).Error; err != nil {
		return fmt.Errorf("calculate time bank balances: %w", err)
	}
	for _, bank := range banks {
		bank.UpdatedAt = tx.Now
	}
	return recordsync.SaveRecords(tx, banks...)
}
