package payroll

import (
	"cmp"
	"errors"
	"maps"
	"slices"
)

const maxListedChangeCount = 200

// ChangedPeriod is a run of exported dates whose pay has changed since.
type ChangedPeriod struct {
	Period      Period   `json:"period"`
	ChangeCount int      `json:"changeCount"`
	Changes     []Change `json:"changes"`
}

// Change is the difference between a record's pay now and as it was exported.
// The difference is zero for a record that has only moved to another project.
type Change struct {
	Source
	Difference Totals `json:"difference"`
}

func (c *calculation) listChangedPeriods() ([]ChangedPeriod, error) {
	changedPeriods := []ChangedPeriod{}
	for _, dates := range splitPeriod(allDates, c.listComparableExports()) {
		if dates.exportedVersion == 0 {
			continue
		}
		items, err := c.readUnexportedItems(dates)
		// The changes of these dates are unknown, which must not block the export of other dates.
		if errors.Is(err, errSnapshotMissing) {
			continue
		}
		if err != nil {
			return nil, err
		}
		// Changes that cancel out, such as an entry moved to the next day, leave nothing to export.
		if len(c.buildFile(items).rows) > 0 {
			changedPeriods = append(changedPeriods, newChangedPeriod(dates.Period, items))
		}
	}
	return changedPeriods, nil
}

func newChangedPeriod(period Period, items sums[item]) ChangedPeriod {
	groups := groupItems(items, func(key item) Source { return key.Source })
	sources := slices.SortedFunc(maps.Keys(groups), func(first, second Source) int {
		return cmp.Or(cmp.Compare(first.Date, second.Date), cmp.Compare(first.UserID, second.UserID), cmp.Compare(first.RecordID, second.RecordID))
	})
	changed := ChangedPeriod{Period: period, ChangeCount: len(sources)}
	for _, source := range sources[:min(len(sources), maxListedChangeCount)] {
		changed.Changes = append(changed.Changes, Change{source, newTotals(groups[source])})
	}
	return changed
}
