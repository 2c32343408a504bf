// Package site holds sites and who is on them.
package site

import "feltvern.no/server/internal/recordsync"

// NewEntities returns the package's entities in pull order.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{newSiteEntity(), newGuestEntity(), newCheckInEntity(), newRollCallEntity()}
}
