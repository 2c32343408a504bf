package site

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"feltvern.no/server/internal/postgres"
	"feltvern.no/server/internal/recordsync"
)

// closeOverlappingCheckIns ends each check-in no later than the person's next one begins,
// whatever the order in which the two reach the server.
func closeOverlappingCheckIns(tx *recordsync.Tx, writes []*checkInWrite) error {
	for _, write := range writes {
		if write.IsDelete() {
			continue
		}
		if err := closeAtNextCheckIn(tx, write.Next); err != nil {
			return err
		}
		if !write.IsCreate() && !write.Current.Deleted {
			continue
		}
		if err := closePreviousCheckIns(tx, write.Next); err != nil {
			return err
		}
		if err := closeFutureDatedCheckIn(tx, write.Next); err != nil {
			return err
		}
	}
	return nil
}

func closeAtNextCheckIn(tx *recordsync.Tx, checkIn *CheckIn) error {
	next, err := postgres.FindFirst[CheckIn](queryOrderedCheckIns(tx, checkIn).Where("in_at > ?", checkIn.InAt).Order("in_at"))
	if next != nil && checkIn.endsAfter(next.InAt) {
		checkIn.OutAt = &next.InAt
	}
	return err
}

func closePreviousCheckIns(tx *recordsync.Tx, checkIn *CheckIn) error {
	var previousCheckIns []*CheckIn
	err := queryOrderedCheckIns(tx, checkIn).
		Where("in_at <= ? AND (out_at IS NULL OR out_at > ?)", checkIn.InAt, checkIn.InAt).Find(&previousCheckIns).Error
	if err != nil {
		return fmt.Errorf("read overlapping check-ins: %w", err)
	}
	for _, previous := range previousCheckIns {
		previous.OutAt = &checkIn.InAt
	}
	return recordsync.SaveRecords(tx, previousCheckIns...)
}

// closeFutureDatedCheckIn resolves an inversion between checkIn and the person's open check-in.
// The future-dated one of the two ends at its own InAt, which is its earliest valid OutAt.
func closeFutureDatedCheckIn(tx *recordsync.Tx, checkIn *CheckIn) error {
	open, err := postgres.FindFirst[CheckIn](queryOtherCheckIns(tx, checkIn).Where("out_at IS NULL AND ?", checkIn.buildInversionCondition()))
	if open == nil {
		return err
	}
	if open.IsFutureDated {
		open.OutAt = &open.InAt
		return recordsync.SaveRecords(tx, open)
	}
	if checkIn.OutAt == nil {
		checkIn.OutAt = &checkIn.InAt
	}
	return nil
}

func (c *CheckIn) endsAfter(instant time.Time) bool {
	return c.OutAt == nil || c.OutAt.After(instant)
}

// queryOtherCheckIns selects the other check-ins of the same person.
func queryOtherCheckIns(tx *recordsync.Tx, checkIn *CheckIn) *gorm.DB {
	return tx.QueryRecords().Where(&CheckIn{UserID: checkIn.UserID, GuestID: checkIn.GuestID}).Where("id <> ?", checkIn.ID)
}

// queryOrderedCheckIns selects the person's other check-ins whose order relative to checkIn is that of InAt.
func queryOrderedCheckIns(tx *recordsync.Tx, checkIn *CheckIn) *gorm.DB {
	return queryOtherCheckIns(tx, checkIn).Where("NOT ?", checkIn.buildInversionCondition())
}
