package payroll

import (
	"fmt"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

// Export records that the file of a request was shared.
type Export struct {
	recordsync.Metadata
	Request
	UserID     string    `json:"userId"`
	ExportedAt time.Time `json:"exportedAt"`
	// Snapshot is the result of encodeSnapshot, which a phone sends back after a restore.
	Snapshot []byte `json:"snapshot,omitempty"`
	// IsVersionLost is set if a restore has lost DataVersion.
	IsVersionLost bool `json:"-"`
}

// GetEntityName implements recordsync.Record.
func (*Export) GetEntityName() string { return "payrollExport" }

// TableName implements GORM's schema.Tabler.
func (*Export) TableName() string { return "payroll_exports" }

func newExportEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Export]{
		Read:      recordsync.ReadAccess{Role: access.Admin},
		WriteRole: access.Admin,
		Authorize: authorizeExport,
		Apply:     applyExport,
	})
}

func applyExport(tx *recordsync.Tx, write *recordsync.Write[Export]) (err error) {
	export := write.Next
	export.UserID, export.ExportedAt = tx.Actor.UserID, write.ModifiedAt
	if export.Request, err = resolveRequest(tx.DB, tx.Actor.CompanyID, write.Payload.Request); err != nil {
		return err
	}
	if export.IsVersionLost, err = recordsync.IsVersionLost(tx.DB, tx.Actor.CompanyID, export.DataVersion); err != nil {
		return err
	}
	export.Snapshot, err = resolveSnapshot(tx, export, write.Payload.Snapshot)
	return err
}

func authorizeExport(tx *recordsync.Tx, write *recordsync.Write[Export]) error {
	switch {
	case write.IsCreate():
		return nil
	case write.IsDelete():
		return requireNoDependentExport(tx, write.Current)
	}
	return apperror.NewConflict("record_locked", "", "export %s is immutable", write.Current.ID)
}

// requireNoDependentExport protects an export whose content a later one left out. Without the
// earlier record, that content would still count as exported, through the later one.
func requireNoDependentExport(tx *recordsync.Tx, export *Export) error {
	var laterExports []Export
	if err := tx.QueryRecords().Where("scope = ? AND data_version >= ?", scopeUnexported, export.Version).Find(&laterExports).Error; err != nil {
		return fmt.Errorf("read exports after %s: %w", export.ID, err)
	}
	for _, later := range laterExports {
		if later.overlaps(export.Period) && later.hasWageTypes() == export.hasWageTypes() {
			return apperror.NewConflict("export_has_successor", "", "export %s leaves out the content of export %s", later.ID, export.ID)
		}
	}
	return nil
}
