package payroll

import (
	"time"

	"feltvern.no/server/internal/timesheet"
	"feltvern.no/server/internal/trip"
)

// payRecord holds the fields that decide the pay of a time entry, a trip or a payout.
// Its JSON form is stored in exports, so a field cannot be renamed.
type payRecord struct {
	Source
	SyncVersion    int64       `json:"-"`
	ProjectID      string      `json:"projectId,omitempty"`
	Kind           string      `json:"kind,omitempty"`
	StartAt        time.Time   `json:"start,omitzero"`
	DurationMin    int         `json:"durationMin,omitempty"`
	OvertimeMin    int         `json:"overtimeMin,omitempty"`
	AllowanceLines []trip.Line `json:"allowanceLines,omitempty" gorm:"serializer:json"`
	AmountMin      int         `json:"amountMin,omitempty"`
}

// convertToItems returns the items of period. The time entries in records must be in order of start.
func convertToItems(records []payRecord, period Period) sums[item] {
	items := sums[item]{}
	countersByUserID := map[string]statutoryOvertimeCounter{}
	for _, record := range records {
		supplementMin := 0
		if record.Kind == timesheet.KindWork {
			counter := countersByUserID[record.UserID]
			supplementMin = counter.addWork(record.Date, record.DurationMin)
			countersByUserID[record.UserID] = counter
		}
		if period.contains(record.Date) {
			record.addItems(items, supplementMin)
		}
	}
	return items
}

func (r payRecord) addItems(items sums[item], supplementMin int) {
	addMinutes := func(kind string, minutes int) {
		items.addPay(item{Source: r.Source, projectID: r.ProjectID, kind: kind}, Pay{Quantity: Quantity(minutes)})
	}
	switch {
	case r.Entity == "trip":
		r.addTripItems(items)
	case r.Entity == "timeBankAdjustment":
		addMinutes(kindBankPayout, -r.AmountMin)
	case r.Kind == timesheet.KindWork:
		addMinutes(kindOrdinaryHours, r.DurationMin-r.OvertimeMin)
		addMinutes(kindBankedHours, r.OvertimeMin)
		addMinutes(kindOvertimeSupplement, supplementMin)
	default:
		addMinutes(r.Kind, r.DurationMin)
	}
}

func (r payRecord) addTripItems(items sums[item]) {
	for _, line := range r.AllowanceLines {
		// A payroll system would pay a line without a rate at its own rate for the wage type.
		if line.Rate == 0 {
			continue
		}
		items.addPay(item{Source: r.Source, projectID: r.ProjectID, kind: line.Kind, rate: line.Rate},
			Pay{Quantity: convertToQuantity(line.Quantity), Amount: line.Amount})
	}
}
