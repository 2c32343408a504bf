package site

import (
	"cmp"
	"fmt"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

// CheckIn is a period that a user or a guest spends on a site. It is open while OutAt is nil.
type CheckIn struct {
	recordsync.Metadata
	ServerTiming
	SiteID  string        `json:"siteId"`
	UserID  *string       `json:"userId,omitempty"`
	GuestID *string       `json:"guestId,omitempty"`
	Date    calendar.Date `json:"date"`
	InAt    time.Time     `json:"inAt"`
	OutAt   *time.Time    `json:"outAt,omitempty"`
	Method  string        `json:"method"`
	Lat     *float64      `json:"lat,omitempty"`
	Lng     *float64      `json:"lng,omitempty"`
	// RegisteredByID is the supervisor who checked in another person.
	RegisteredByID *string `json:"registeredById,omitempty"`
	// QRToken is only read from a payload, and never stored.
	QRToken string `json:"qrToken,omitempty" gorm:"-"`
}

type checkInWrite = recordsync.Write[CheckIn]

// GetEntityName implements recordsync.Record.
func (*CheckIn) GetEntityName() string { return "checkIn" }

// belongsTo reports whether the check-in is actor's own. A payload that names nobody is.
func (c *CheckIn) belongsTo(actor access.Actor) bool {
	return c.GuestID == nil && (c.UserID == nil || *c.UserID == actor.UserID)
}

func (c *CheckIn) hasPosition() bool {
	return c.Lat != nil && c.Lng != nil
}

func newCheckInEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[CheckIn]{
		Read: recordsync.ReadAccess{
			Role:              access.Supervisor,
			Condition:         "user_id = @userID",
			DateColumn:        "date",
			RetainedCondition: "out_at IS NULL",
		},
		WriteRole:  access.Worker,
		Authorize:  authorizeCheckIn,
		Apply:      applyCheckIn,
		BeforeSave: closeOverlappingCheckIns,
	})
}

func authorizeCheckIn(tx *recordsync.Tx, write *checkInWrite) error {
	if !write.IsDelete() && cmp.Or(write.Current, write.Payload).belongsTo(tx.Actor) {
		return nil
	}
	return tx.Actor.RequireRole(access.Supervisor)
}

func applyCheckIn(tx *recordsync.Tx, write *checkInWrite) error {
	next, payload := write.Next, write.Payload
	if write.IsCreate() {
		if err := applyArrival(tx, next, payload); err != nil {
			return err
		}
		next.IsFutureDated, next.EstimatedInAt = next.InAt.After(tx.Now.Add(maxClockSkew)), write.LimitInstant(&next.InAt)
	}
	// A scan does not wait for a fix, so the position may arrive in a later write.
	if next.belongsTo(tx.Actor) && !next.hasPosition() && payload.hasPosition() {
		next.Lat, next.Lng = payload.Lat, payload.Lng
	}
	next.OutAt = cmp.Or(payload.OutAt, next.OutAt)
	if next.OutAt != nil && next.OutAt.Before(next.InAt) {
		return apperror.NewInvalid("out_before_in", "outAt", "outAt %s is before inAt %s",
			next.OutAt.Format(time.RFC3339), next.InAt.Format(time.RFC3339))
	}
	return nil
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
