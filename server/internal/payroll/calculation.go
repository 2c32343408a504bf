package payroll

import (
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

// changedUsersQuery selects the users whose approved records have changed after a data version.
const changedUsersQuery = `
	SELECT DISTINCT user_id FROM (
		SELECT company_id, date, user_id, sync_version FROM time_entries WHERE status = 'approved'
		UNION ALL SELECT company_id, date, user_id, sync_version FROM trips WHERE status = 'approved'
		UNION ALL SELECT company_id, date, user_id, sync_version FROM time_bank_adjustments WHERE kind = 'payout'
		UNION ALL SELECT company_id, date, user_id, replaced_version FROM replaced_approved_rows
	) changes WHERE company_id = ? AND date BETWEEN ? AND ? AND sync_version > ?`

// calculation answers one resolved request.
type calculation struct {
	db        *gorm.DB
	companyID string
	request   Request
	numbers   externalNumbers
	// exports are those recorded by the request's data version, oldest first, without their snapshots.
	exports []Export
}

func newCalculation(db *gorm.DB, companyID string, request Request) (*calculation, error) {
	request, err := resolveRequest(db, companyID, request)
	if err != nil {
		return nil, err
	}
	isLost, err := recordsync.IsVersionLost(db, companyID, request.DataVersion)
	if err != nil {
		return nil, err
	}
	if isLost {
		return nil, apperror.NewConflict("data_version_lost", "dataVersion", "dataVersion %d was lost in a restore", request.DataVersion)
	}
	var exports []Export
	err = db.Omit("snapshot").Where("company_id = ? AND NOT deleted AND sync_version <= ?", companyID, request.DataVersion).
		Order("sync_version").Find(&exports).Error
	if err != nil {
		return nil, fmt.Errorf("read exports of company %s: %w", companyID, err)
	}
	numbers, err := readExternalNumbers(db, companyID)
	return &calculation{db: db, companyID: companyID, request: request, numbers: numbers, exports: exports}, err
}

// listComparableExports keeps hour formats and wage formats apart. An hour file lacks most kinds
// of pay and is often shared only to be read, so it must not keep anything out of a wage file.
func (c *calculation) listComparableExports() []Export {
	return slices.DeleteFunc(slices.Clone(c.exports), func(export Export) bool {
		return export.hasWageTypes() != c.request.hasWageTypes()
	})
}

// readRequestedItems returns the items that the file consists of.
func (c *calculation) readRequestedItems() (sums[item], error) {
	if c.request.Scope == scopeAll {
		return c.readApprovedItems(c.request.Period)
	}
	items := sums[item]{}
	for _, dates := range splitPeriod(c.request.Period, c.listComparableExports()) {
		unexportedItems, err := c.readUnexportedItems(dates)
		if err != nil {
			return nil, err
		}
		maps.Copy(items, unexportedItems)
	}
	return items, nil
}

// readUnexportedItems returns the items of a segment less those that have been exported.
func (c *calculation) readUnexportedItems(dates segment) (sums[item], error) {
	if dates.exportedVersion == 0 {
		return c.readApprovedItems(dates.Period)
	}
	// changedUsersQuery misses changes to records that only a snapshot holds as approved, so userIDs then stays nil.
	var userIDs []string
	if len(c.listLostExports(dates.Period, dates.exportedVersion)) == 0 {
		// A change earlier in the first week can alter the overtime supplement within the segment.
		if err := c.db.Raw(changedUsersQuery, c.companyID, getMonday(dates.From), dates.To, dates.exportedVersion).Scan(&userIDs).Error; err != nil {
			return nil, fmt.Errorf("find changes after version %d: %w", dates.exportedVersion, err)
		}
		if len(userIDs) == 0 {
			return sums[item]{}, nil
		}
	}
	items, err := c.readPayableItems(dates.Period, c.request.DataVersion, userIDs)
	if err != nil {
		return nil, err
	}
	exportedItems, err := c.readPayableItems(dates.Period, dates.exportedVersion, userIDs)
	items.subtractSums(exportedItems)
	return items, err
}

func (c *calculation) readApprovedItems(period Period) (sums[item], error) {
	records, err := c.newSnapshot(period, c.request.DataVersion, nil).readRecords()
	return c.convertToFileItems(records, period), err
}

// readPayableItems returns one side of a difference.
func (c *calculation) readPayableItems(period Period, version int64, userIDs []string) (sums[item], error) {
	items := sums[item]{}
	for _, dates := range splitPeriod(period, c.listLostExports(period, version)) {
		records, err := c.readPayableRecords(dates, version, userIDs)
		if err != nil {
			return nil, err
		}
		maps.Copy(items, c.convertToFileItems(records, dates.Period))
	}
	return items, nil
}

func (c *calculation) newSnapshot(period Period, version int64, userIDs []string) snapshot {
	return snapshot{db: c.db, companyID: c.companyID, period: period, version: version, userIDs: userIDs}
}

func (c *calculation) convertToFileItems(records []payRecord, period Period) sums[item] {
	items := convertToItems(records, period)
	if !c.request.hasWageTypes() {
		removeUnworkedItems(items)
	}
	return items
}
