// Package certificate holds the certificates of people and machines.
package certificate

import "feltvern.no/server/internal/recordsync"

// NewEntities returns the package's entities in pull order.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{newCertificateEntity()}
}
