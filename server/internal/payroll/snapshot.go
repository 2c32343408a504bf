package payroll

import (
	"fmt"

	"gorm.io/gorm"

	"feltvern.no/server/internal/calendar"
)

// approvedRowsQuery selects the rows of one table that were approved at a data version.
const approvedRowsQuery = `
	SELECT * FROM %[1]s
	WHERE company_id = @companyID AND date BETWEEN @from AND @to AND sync_version <= @version
		AND status = 'approved' AND NOT deleted
	UNION ALL
	SELECT previous.* FROM replaced_approved_rows replaced, jsonb_populate_record(NULL::%[1]s, replaced.content) previous
	WHERE replaced.company_id = @companyID AND replaced.date BETWEEN @from AND @to AND replaced.sync_version <= @version
		AND replaced.replaced_version > @version AND replaced.table_name = '%[1]s'`

// snapshot is a company's approved records of one period, as they were at a data version.
// Versions commit in order, so its content never changes and reading it needs no transaction.
type snapshot struct {
	db        *gorm.DB
	companyID string
	period    Period
	version   int64
	// userIDs, unless nil, limits the snapshot to those users.
	userIDs []string
}

func (s snapshot) readRecords() (records []payRecord, err error) {
	for _, query := range []*gorm.DB{s.queryEntries(), s.queryTrips(), s.queryPayouts()} {
		var rows []payRecord
		if err := query.Find(&rows).Error; err != nil {
			return nil, fmt.Errorf("read pay from %s to %s at version %d: %w", s.period.From, s.period.To, s.version, err)
		}
		records = append(records, rows...)
	}
	return records, nil
}

// queryEntries selects from the Monday of the first week, since the days before the period count
// towards that week's 40 hours.
func (s snapshot) queryEntries() *gorm.DB {
	return s.queryApprovedRows("time_entries", getMonday(s.period.From)).
		Select("'timeEntry' AS entity, id AS record_id, sync_version, user_id, date, project_id, kind, start_at, duration_min, overtime_min").
		Order("start_at")
}

func (s snapshot) queryTrips() *gorm.DB {
	return s.queryApprovedRows("trips", s.period.From).
		Select("'trip' AS entity, id AS record_id, sync_version, user_id, date, project_id, allowance_lines")
}

// queryPayouts needs no replaced rows, since adjustments are immutable.
func (s snapshot) queryPayouts() *gorm.DB {
	return s.limitToUsers(s.db.Table("time_bank_adjustments")).
		Select("'timeBankAdjustment' AS entity, id AS record_id, sync_version, user_id, date, amount_min").
		Where("company_id = ? AND kind = 'payout' AND sync_version <= ?", s.companyID, s.version).
		Where("date BETWEEN ? AND ?", s.period.From, s.period.To)
}

func (s snapshot) queryApprovedRows(table string, firstDate calendar.Date) *gorm.DB {
	rows := s.db.Raw(fmt.Sprintf(approvedRowsQuery, table),
		map[string]any{"companyID": s.companyID, "from": firstDate, "to": s.period.To, "version": s.version})
	return s.limitToUsers(s.db.Table("(?) AS approved", rows))
}

func (s snapshot) limitToUsers(query *gorm.DB) *gorm.DB {
	if s.userIDs == nil {
		return query
	}
	return query.Where("user_id IN ?", s.userIDs)
}
