package timesheet

import (
	"fmt"
	"slices"

	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/postgres"
	"feltvern.no/server/internal/recordsync"
)

// RecalculateUsers creates the time bank of a new user, and applies a changed contract to the
// entries from its start on.
func RecalculateUsers(tx *recordsync.Tx, writes []*recordsync.Write[company.User]) error {
	var userIDs []string
	var users []*company.User
	var newBanks []*TimeBank
	for _, write := range writes {
		userID := write.Next.ID
		userIDs, users = append(userIDs, userID), append(users, write.Next)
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
	days := newDaySet(users, entries)
	for day := range days.entriesByDay {
		days.recalculateDay(day, nil)
	}
	return days.saveChanges(tx)
}

// entriesOfDaysQuery reads each day with one index lookup; OFFSET keeps the subquery from being
// flattened into a join. The company is compared last, since all of its entries of a date are many.
const entriesOfDaysQuery = `
	SELECT entries.* FROM (SELECT DISTINCT * FROM unnest(?::uuid[], ?::date[]) AS written (user_id, date)) days,
		LATERAL (SELECT * FROM time_entries WHERE user_id = days.user_id AND date = days.date OFFSET 0) entries
	WHERE company_id = ? AND NOT deleted`

// recalculateWrittenDays sets the overtime of writes, and saves the other entries and the banks that
// change. It applies one write at a time, because an approval fixes the overtime that an entry has
// at that point.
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
	users, err := findUsers(tx, slices.Compact(slices.Sorted(slices.Values(userIDs))))
	if err != nil {
		return err
	}
	days := newDaySet(users, entries)
	for _, write := range writes {
		days.applyWrite(write)
	}
	for _, write := range writes {
		// recordsync stores these.
		delete(days.changedEntriesByID, write.Next.ID)
	}
	return days.saveChanges(tx)
}

func findUsers(tx *recordsync.Tx, userIDs []string) ([]*company.User, error) {
	users, err := recordsync.FindRecords[company.User](tx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("read contracts: %w", err)
	}
	for _, userID := range userIDs {
		if !slices.ContainsFunc(users, func(user *company.User) bool { return user.ID == userID }) {
			return nil, recordsync.NewUnknownReferenceError("userId", userID)
		}
	}
	return users, nil
}
