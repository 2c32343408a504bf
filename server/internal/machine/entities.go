// Package machine holds machines and their maintenance.
package machine

import "feltvern.no/server/internal/recordsync"

// NewEntities returns the package's entities in pull order.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{newMachineEntity(), newMaintenanceEntity()}
}
