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
		Apply: func(tx *recordsync.Tx, write *recordsync.Write[Export]) (err error) {
			write.Next.UserID, write.Next.ExportedAt = tx.Actor.UserID, write.ModifiedAt
			write.Next.Request, err = resolveRequest(tx.DB, tx.Actor.CompanyID, write.Payload.Request)
			return err
		},
	})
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
