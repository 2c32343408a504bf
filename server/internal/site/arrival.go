package site

import (
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

const (
	methodQR     = "qr"
	methodGPS    = "gps"
	methodManual = "manual"
)

// applyArrival sets the fields of a new check-in that never change: who, where, when and how.
func applyArrival(tx *recordsync.Tx, next, payload *CheckIn) error {
	if payload.UserID != nil && payload.GuestID != nil {
		return apperror.NewInvalid("invalid_value", "guestId", "userId and guestId are both set, expected at most one")
	}
	site, err := recordsync.FindReferencedRecord[Site](tx, "siteId", payload.SiteID)
	if err != nil {
		return err
	}
	next.SiteID, next.InAt, next.Date = site.ID, payload.InAt, calendar.GetDate(payload.InAt)
	if !payload.belongsTo(tx.Actor) {
		next.UserID, next.GuestID = payload.UserID, payload.GuestID
		next.Method, next.RegisteredByID = methodManual, &tx.Actor.UserID
		return nil
	}
	next.UserID = &tx.Actor.UserID
	next.Method, err = verifyMethod(site, payload)
	return err
}

// verifyMethod returns the method to store. A wrong or replaced token is not refused,
// so that the person stays on the evacuation list.
func verifyMethod(site *Site, payload *CheckIn) (string, error) {
	switch {
	case payload.Method == methodGPS:
		return methodGPS, verifyPosition(site, payload)
	case payload.Method == methodQR && site.hasToken(payload.QRToken):
		return methodQR, nil
	}
	return methodManual, nil
}

func verifyPosition(site *Site, payload *CheckIn) error {
	if !payload.hasPosition() {
		return apperror.NewInvalid("required", "lat", "lat and lng are required when method is gps")
	}
	if distanceM := site.getDistanceM(*payload.Lat, *payload.Lng); distanceM > site.RadiusM {
		return apperror.NewInvalid("outside_radius", "lat", "lat and lng are %d m from site %s, expected at most %d m",
			distanceM, site.ID, site.RadiusM)
	}
	return nil
}
