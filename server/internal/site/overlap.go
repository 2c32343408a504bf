package site

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"feltvern.no/server/internal/recordsync"
)

// closeOverlappingStays ends each stay no later than the person's next one begins,
// whatever the order in which the two reach the server.
func closeOverlappingStays(tx *recordsync.Tx, writes []*checkInWrite) error {
	for _, write := range writes {
		if write.IsDelete() {
			continue
		}
		if err := closeAtNextStay(tx, write.Next); err != nil {
			return err
		}
		if write.IsCreate() || write.Current.Deleted {
			if err := closePreviousStay(tx, write.Next); err != nil {
				return err
			}
		}
	}
	return nil
}

func closeAtNextStay(tx *recordsync.Tx, checkIn *CheckIn) error {
	next, err := findFirstStay(queryOtherStays(tx, checkIn).Where("in_at > ?", checkIn.InAt).Order("in_at"))
	if next != nil && checkIn.endsAfter(next.InAt) {
		checkIn.OutAt = &next.InAt
	}
	return err
}

func closePreviousStay(tx *recordsync.Tx, checkIn *CheckIn) error {
	previous, err := findFirstStay(queryOtherStays(tx, checkIn).
		Where("in_at <= ?", checkIn.InAt).Order("in_at DESC, out_at DESC NULLS FIRST"))
	if previous == nil || !previous.endsAfter(checkIn.InAt) {
		return err
	}
	previous.OutAt = &checkIn.InAt
	return recordsync.SaveRecords(tx, previous)
}

func (c *CheckIn) endsAfter(instant time.Time) bool {
	return c.OutAt == nil || c.OutAt.After(instant)
}

// queryOtherStays selects the other check-ins of the same person.
func queryOtherStays(tx *recordsync.Tx, checkIn *CheckIn) *gorm.DB {
	return tx.QueryRecords().Where(&CheckIn{UserID: checkIn.UserID, GuestID: checkIn.GuestID}).Where("id <> ?", checkIn.ID)
}

func findFirstStay(query *gorm.DB) (*CheckIn, error) {
	var checkIns []*CheckIn
	if err := query.Limit(1).Find(&checkIns).Error; err != nil {
		return nil, fmt.Errorf("read adjacent check-in: %w", err)
	}
	if len(checkIns) == 0 {
		return nil, nil
	}
	return checkIns[0], nil
}
