package timesheet

import (
	"cmp"
	"fmt"
	"slices"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/postgres"
	"feltvern.no/server/internal/recordsync"
	"feltvern.no/server/internal/review"
)

type userDay struct {
	userID string
	date   calendar.Date
}

func getUserDay(entry *TimeEntry) userDay {
	return userDay{entry.UserID, entry.Date}
}

// RecalculateUsers creates the time bank of a new user, and applies a changed contract to the
// entries from its start on.
func RecalculateUsers(tx *recordsync.Tx, writes []*recordsync.Write[company.User]) error {
	var userIDs []string
	var newBanks []*TimeBank
	for _, write := range writes {
		userID := write.Next.ID
		userIDs = append(userIDs, userID)
		if write.IsCreate() {
			newBanks = append(newBanks, &TimeBank{Metadata: recordsync.Metadata{ID: userID}, UserID: userID, UpdatedAt: tx.Now})
		}
	}
	if err := recordsync.SaveRecords(tx, newBanks...); err != nil {
		return err
	}
	var entries []*TimeEntry
	firstDate := company.GetEarliestContractStart(tx, writes)
	if err := tx.QueryRecords().Where("user_id IN ? AND date >= ?", userIDs, firstDate).Find(&entries).Error; err != nil {
		return fmt.Errorf("read entries under the current contract: %w", err)
	}
	return recalculateDays(tx, userIDs, entries, nil)
}

// entriesOfDaysQuery reads each day with one index lookup; OFFSET keeps the subquery from being
// flattened into a join. The company is compared last, since all of its entries of a date are many.
const entriesOfDaysQuery = `
	SELECT entries.* FROM (SELECT DISTINCT * FROM unnest(?::uuid[], ?::date[]) AS written (user_id, date)) days,
		LATERAL (SELECT * FROM time_entries WHERE user_id = days.user_id AND date = days.date OFFSET 0) entries
	WHERE company_id = ? AND NOT deleted`

// recalculateWrittenDays recalculates every day that writes add an entry to or remove one from.
func recalculateWrittenDays(tx *recordsync.Tx, writes []*entryWrite) error {
	var userIDs, dates []string
	for _, write := range writes {
		for _, entry := range []*TimeEntry{write.Current, write.Next} {
			if entry != nil {
				userIDs, dates = append(userIDs, entry.UserID), append(dates, string(entry.Date))
			}
		}
	}
	query := tx.DB.Raw(entriesOfDaysQuery, postgres.NewArray(userIDs), postgres.NewArray(dates), tx.Actor.CompanyID)
	entries, err := postgres.ScanRows[TimeEntry](query)
	if err != nil {
		return fmt.Errorf("read entries of the written days: %w", err)
	}
	return recalculateDays(tx, listDistinct(userIDs), entries, writes)
}

// recalculateDays takes storedEntries, which cover whole days, and the writes about to be saved on
// those days. It sets the overtime of the writes, and saves the other entries and the banks that change.
func recalculateDays(tx *recordsync.Tx, userIDs []string, storedEntries []*TimeEntry, writes []*entryWrite) error {
	usersByID, err := findUsers(tx, userIDs)
	if err != nil {
		return err
	}
	approvedOvertimeByID := map[string]*int{}
	entriesByID := map[string]*TimeEntry{}
	bankedMinutesByUserID := map[string]int{}
	for _, entry := range storedEntries {
		bankedMinutesByUserID[entry.UserID] -= entry.getBankedMinutes()
		entriesByID[entry.ID] = entry
		if entry.Status == review.Approved {
			approvedOvertimeByID[entry.ID] = new(entry.OvertimeMin)
		}
	}
	isWritten := map[string]bool{}
	for _, write := range writes {
		entriesByID[write.Next.ID], isWritten[write.Next.ID] = write.Next, true
		if write.Next.Status != review.Approved {
			delete(approvedOvertimeByID, write.Next.ID)
		}
	}

	var changedEntries []*TimeEntry
	for day, entries := range groupByDay(entriesByID) {
		dayEntries := make([]DayEntry, len(entries))
		for index, entry := range entries {
			if entry.Kind == KindWork {
				dayEntries[index] = DayEntry{WorkedMin: entry.DurationMin, ApprovedOvertimeMin: approvedOvertimeByID[entry.ID]}
			}
		}
		for index, overtimeMin := range AssignOvertime(dayEntries, usersByID[day.userID].GetContractMinutes(day.date)) {
			entry := entries[index]
			if entry.OvertimeMin != overtimeMin && !isWritten[entry.ID] {
				changedEntries = append(changedEntries, entry)
			}
			entry.OvertimeMin = overtimeMin
			bankedMinutesByUserID[entry.UserID] += entry.getBankedMinutes()
		}
	}
	if err := recordsync.SaveRecords(tx, changedEntries...); err != nil {
		return err
	}
	return addToBanks(tx, bankedMinutesByUserID)
}

// groupByDay returns the entries that are not deleted, each day's in order of start.
func groupByDay(entriesByID map[string]*TimeEntry) map[userDay][]*TimeEntry {
	entriesByDay := map[userDay][]*TimeEntry{}
	for _, entry := range entriesByID {
		if !entry.Deleted {
			entriesByDay[getUserDay(entry)] = append(entriesByDay[getUserDay(entry)], entry)
		}
	}
	for _, entries := range entriesByDay {
		slices.SortFunc(entries, func(first, second *TimeEntry) int { return first.Start.Compare(second.Start) })
	}
	return entriesByDay
}

func findUsers(tx *recordsync.Tx, userIDs []string) (map[string]*company.User, error) {
	users, err := recordsync.FindRecords[company.User](tx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("read contracts: %w", err)
	}
	usersByID := map[string]*company.User{}
	for _, user := range users {
		usersByID[user.ID] = user
	}
	for _, userID := range userIDs {
		if usersByID[userID] == nil {
			return nil, recordsync.NewUnknownReferenceError("userId", userID)
		}
	}
	return usersByID, nil
}

func listDistinct[T cmp.Ordered](values []T) []T {
	return slices.Compact(slices.Sorted(slices.Values(values)))
}
