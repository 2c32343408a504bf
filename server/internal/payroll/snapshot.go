package payroll

import (
	"fmt"

	"gorm.io/gorm"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/timesheet"
	"feltvern.no/server/internal/trip"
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

func (s snapshot) readItems() (sums[item], error) {
	items := sums[item]{}
	for _, addItems := range []func(sums[item]) error{s.addEntryItems, s.addTripItems, s.addPayoutItems} {
		if err := addItems(items); err != nil {
			return nil, fmt.Errorf("read pay from %s to %s at version %d: %w", s.period.From, s.period.To, s.version, err)
		}
	}
	return items, nil
}

// addEntryItems reads from the Monday of the first week, since the days before the period count
// towards that week's 40 hours.
func (s snapshot) addEntryItems(items sums[item]) error {
	var entries []struct {
		Source
		ProjectID, Kind          string
		DurationMin, OvertimeMin int
	}
	err := s.queryApprovedRows("time_entries", getMonday(s.period.From)).
		Select("'timeEntry' AS entity, id AS record_id, user_id, date, project_id, kind, duration_min, overtime_min").
		Order("start_at").Find(&entries).Error
	countersByUserID := map[string]statutoryOvertimeCounter{}
	for _, entry := range entries {
		addMinutes := func(kind string, minutes int) {
			if s.period.contains(entry.Date) {
				items.addPay(item{Source: entry.Source, projectID: entry.ProjectID, kind: kind}, Pay{Quantity: Quantity(minutes)})
			}
		}
		if entry.Kind != timesheet.KindWork {
			addMinutes(entry.Kind, entry.DurationMin)
			continue
		}
		counter := countersByUserID[entry.UserID]
		addMinutes(kindOrdinaryHours, entry.DurationMin-entry.OvertimeMin)
		addMinutes(kindBankedHours, entry.OvertimeMin)
		addMinutes(kindOvertimeSupplement, counter.addWork(entry.Date, entry.DurationMin))
		countersByUserID[entry.UserID] = counter
	}
	return err
}

func (s snapshot) addTripItems(items sums[item]) error {
	var trips []struct {
		Source
		ProjectID      string
		AllowanceLines []trip.Line `gorm:"serializer:json"`
	}
	err := s.queryApprovedRows("trips", s.period.From).
		Select("'trip' AS entity, id AS record_id, user_id, date, project_id, allowance_lines").Find(&trips).Error
	for _, row := range trips {
		for _, line := range row.AllowanceLines {
			// A payroll system would pay a line without a rate at its own rate for the wage type.
			if line.Rate == 0 {
				continue
			}
			items.addPay(item{Source: row.Source, projectID: row.ProjectID, kind: line.Kind, rate: line.Rate},
				Pay{Quantity: convertToQuantity(line.Quantity), Amount: line.Amount})
		}
	}
	return err
}

// addPayoutItems needs no replaced rows, since adjustments are immutable.
func (s snapshot) addPayoutItems(items sums[item]) error {
	var payouts []struct {
		Source
		AmountMin int
	}
	err := s.limitToUsers(s.db.Table("time_bank_adjustments")).
		Select("'timeBankAdjustment' AS entity, id AS record_id, user_id, date, amount_min").
		Where("company_id = ? AND kind = 'payout' AND sync_version <= ?", s.companyID, s.version).
		Where("date BETWEEN ? AND ?", s.period.From, s.period.To).Find(&payouts).Error
	for _, payout := range payouts {
		items.addPay(item{Source: payout.Source, kind: kindBankPayout}, Pay{Quantity: Quantity(-payout.AmountMin)})
	}
	return err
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
