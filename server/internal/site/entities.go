// Package site holds sites and who is on them.
package site

import (
	"fmt"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

// NewEntities returns the package's entities in pull order.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{newSiteEntity(), newGuestEntity(), newCheckInEntity(), newRollCallEntity()}
}

// requireNoCheckIns refuses to delete the site or guest that filter names, if a crew list shows it.
func requireNoCheckIns(tx *recordsync.Tx, filter *CheckIn) error {
	var checkInCount int64
	if err := tx.QueryRecords().Model(&CheckIn{}).Where(filter).Count(&checkInCount).Error; err != nil {
		return fmt.Errorf("count check-ins: %w", err)
	}
	if checkInCount > 0 {
		return apperror.NewConflict("has_check_ins", "", "%d check-ins refer to the record, expected none for a delete", checkInCount)
	}
	return nil
}
