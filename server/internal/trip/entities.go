// Package trip holds work trips and their allowance rates.
package trip

import "feltvern.no/server/internal/recordsync"

// NewEntities returns the package's entities in pull order.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{newRateTableEntity(), newTripEntity()}
}
