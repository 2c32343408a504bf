package timesheet

import (
	"cmp"
	"fmt"
	"slices"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/company"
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
// entries from today on.
func RecalculateUsers(tx *recordsync.Tx, writes []*recordsync.Write[company.User]) error {
	var userIDs []string
	for _, write := range writes {
		userIDs = append(userIDs, write.Next.ID)
	}
	var entries []*TimeEntry
	if err := tx.QueryRecords().Where("user_id IN ? AND date >= ?", userIDs, calendar.GetDate(tx.Now)).Find(&entries).Error; err != nil {
		return fmt.Errorf("read entries under the current contract: %w", err)
	}
	if err := recalculateOvertime(tx, userIDs, entries, nil); err != nil {
		return err
	}
	return recalculateBanks(tx, userIDs)
}

// recalculateWrittenDays recalculates every day that writes add an entry to or remove one from.
func recalculateWrittenDays(tx *recordsync.Tx, writes []*entryWrite) error {
	var dates []calendar.Date
	for _, write := range writes {
		dates = append(dates, write.Next.Date)
		if !write.IsCreate() {
			dates = append(dates, write.Current.Date)
		}
	}
	userIDs := listOwnerIDs(writes)
	var entries []*TimeEntry
	if err := tx.QueryRecords().Where("user_id IN ? AND date IN ?", userIDs, listDistinct(dates)).Find(&entries).Error; err != nil {
		return fmt.Errorf("read entries of the written days: %w", err)
	}
	return recalculateOvertime(tx, userIDs, entries, writes)
}

// recalculateOvertime takes storedEntries, which cover whole days, and the writes about to be saved
// on those days. It sets the overtime of the writes and saves the other entries whose overtime changes.
func recalculateOvertime(tx *recordsync.Tx, userIDs []string, storedEntries []*TimeEntry, writes []*entryWrite) error {
	usersByID, err := findUsers(tx, userIDs)
	if err != nil {
		return err
	}
	approvedOvertimeByID := map[string]*int{}
	entriesByID := map[string]*TimeEntry{}
	for _, entry := range storedEntries {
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
		}
	}
	return recordsync.SaveRecords(tx, changedEntries...)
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
	var users []*company.User
	if err := tx.QueryRecords().Where("id IN ?", userIDs).Find(&users).Error; err != nil {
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
