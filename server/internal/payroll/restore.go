package payroll

import (
	"fmt"
	"maps"
	"slices"

	"feltvern.no/server/internal/apperror"
)

var errSnapshotMissing = apperror.NewConflict("export_snapshot_missing", "scope",
	"scope unexported is unavailable: an export of the period has a lost dataVersion and no snapshot")

// resolutionsQuery selects the records that existed at a data version, and whether each had been
// approved, rejected or deleted since the lost version.
const resolutionsQuery = `
	SELECT record_id, bool_or((record->>'version')::bigint > @lostVersion
		AND (op = 'delete' OR record->>'status' = 'approved' OR record->>'rejectReason' IS NOT NULL)) AS is_resolved
	FROM record_revisions
	WHERE company_id = @companyID AND record_id IN @recordIDs AND NOT superseded AND (record->>'version')::bigint <= @version
	GROUP BY record_id`

// listLostExports returns the comparable exports that overlap period and were built from a lost version, at most maxVersion.
func (c *calculation) listLostExports(period Period, maxVersion int64) []Export {
	return slices.DeleteFunc(c.listComparableExports(), func(export Export) bool {
		return !export.IsVersionLost || export.DataVersion > maxVersion || !export.overlaps(period)
	})
}

// readPayableRecords returns the records that a difference counts at version, given the lost version
// at which dates were last exported, if any. The snapshot of that export replaces the backup's
// records, and each record in it counts as exported until it is approved, rejected or deleted.
func (c *calculation) readPayableRecords(dates segment, version int64, userIDs []string) ([]payRecord, error) {
	approvedRecords, err := c.newSnapshot(dates.Period, version, userIDs).readRecords()
	if err != nil || dates.exportedVersion == 0 {
		return approvedRecords, err
	}
	exportedByID, err := c.readExportedRecords(dates)
	if err != nil {
		return nil, err
	}
	isResolvedByID, err := c.readResolutions(slices.Collect(maps.Keys(exportedByID)), dates.exportedVersion, version)
	if err != nil {
		return nil, err
	}
	var records []payRecord
	hasNewRecordByDay := map[Source]bool{}
	for _, record := range approvedRecords {
		// A recalculation by the server has no revision.
		isResolvedByID[record.RecordID] = record.SyncVersion > dates.exportedVersion
		if !isResolvedByID[record.RecordID] {
			continue
		}
		records = append(records, record)
		if _, isExported := exportedByID[record.RecordID]; !isExported {
			hasNewRecordByDay[record.getDayKey()] = true
		}
	}
	for id, record := range exportedByID {
		isResolved, isStored := isResolvedByID[id]
		isReentered := !isStored && hasNewRecordByDay[record.getDayKey()]
		if !isResolved && !isReentered {
			records = append(records, record)
		}
	}
	slices.SortFunc(records, func(first, second payRecord) int { return first.StartAt.Compare(second.StartAt) })
	return records, nil
}

// getDayKey returns what a record has in common with a copy that is entered again under a new id.
func (s Source) getDayKey() Source {
	return Source{Entity: s.Entity, UserID: s.UserID, Date: s.Date}
}

// readExportedRecords returns the records in the snapshots of a segment's exports, by id.
func (c *calculation) readExportedRecords(dates segment) (map[string]payRecord, error) {
	recordsByID := map[string]payRecord{}
	for _, export := range c.listLostExports(dates.Period, dates.exportedVersion) {
		if export.DataVersion != dates.exportedVersion {
			continue
		}
		if err := c.db.Select("snapshot").Take(&export).Error; err != nil {
			return nil, fmt.Errorf("read snapshot of export %s: %w", export.ID, err)
		}
		if len(export.Snapshot) == 0 {
			return nil, errSnapshotMissing
		}
		records, err := decodeSnapshot(export.Snapshot)
		if err != nil {
			return nil, fmt.Errorf("decode snapshot of export %s: %w", export.ID, err)
		}
		for _, record := range records {
			recordsByID[record.RecordID] = record
		}
	}
	return recordsByID, nil
}

// readResolutions returns the result of resolutionsQuery by record id.
func (c *calculation) readResolutions(recordIDs []string, lostVersion, version int64) (map[string]bool, error) {
	const idsPerQuery = 10_000
	isResolvedByID := map[string]bool{}
	for batch := range slices.Chunk(recordIDs, idsPerQuery) {
		var rows []struct {
			RecordID   string
			IsResolved bool
		}
		parameters := map[string]any{"companyID": c.companyID, "recordIDs": batch, "lostVersion": lostVersion, "version": version}
		if err := c.db.Raw(resolutionsQuery, parameters).Scan(&rows).Error; err != nil {
			return nil, fmt.Errorf("read revisions after version %d: %w", lostVersion, err)
		}
		for _, row := range rows {
			isResolvedByID[row.RecordID] = row.IsResolved
		}
	}
	return isResolvedByID, nil
}
