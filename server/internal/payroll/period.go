package payroll

import (
	"slices"

	"feltvern.no/server/internal/calendar"
)

// Period is the dates From through To.
type Period struct {
	From calendar.Date `json:"from" gorm:"column:first_date"`
	To   calendar.Date `json:"to" gorm:"column:last_date"`
}

var allDates = Period{From: "0001-01-01", To: "9999-12-31"}

func (p Period) contains(date calendar.Date) bool {
	return p.From <= date && date <= p.To
}

func (p Period) overlaps(other Period) bool {
	return p.From <= other.To && other.From <= p.To
}

// segment is a run of dates that were last exported at the same data version, or never if that is 0.
type segment struct {
	Period
	exportedVersion int64
}

// splitPeriod divides period into the fewest segments, in order of date.
func splitPeriod(period Period, exports []Export) (segments []segment) {
	boundaries := []calendar.Date{period.From}
	for _, export := range exports {
		boundaries = append(boundaries, export.From)
		if export.To < period.To {
			boundaries = append(boundaries, export.To.AddDays(1))
		}
	}
	boundaries = slices.DeleteFunc(boundaries, func(date calendar.Date) bool { return !period.contains(date) })
	slices.Sort(boundaries)

	current := segment{period, getExportedVersion(period.From, exports)}
	for _, date := range boundaries {
		if version := getExportedVersion(date, exports); version != current.exportedVersion {
			current.To = date.AddDays(-1)
			segments = append(segments, current)
			current = segment{Period{From: date, To: period.To}, version}
		}
	}
	return append(segments, current)
}

func getExportedVersion(date calendar.Date, exports []Export) (version int64) {
	for _, export := range exports {
		if export.contains(date) {
			version = max(version, export.DataVersion)
		}
	}
	return version
}

// findSkippedPeriod returns the unexported dates between an earlier export and firstDate, or nil.
func findSkippedPeriod(firstDate calendar.Date, exports []Export) *Period {
	segments := splitPeriod(Period{From: allDates.From, To: firstDate.AddDays(-1)}, exports)
	if last := segments[len(segments)-1]; len(segments) > 1 && last.exportedVersion == 0 {
		return &last.Period
	}
	return nil
}

func getMonday(date calendar.Date) calendar.Date {
	daysSinceMonday := (int(date.ToTime().Weekday()) + 6) % 7
	return date.AddDays(-daysSinceMonday)
}
