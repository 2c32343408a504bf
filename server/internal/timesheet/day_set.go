package timesheet

import (
	"maps"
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

// daySet holds whole days of entries in memory, and collects what their recalculation changes.
type daySet struct {
	usersByID          map[string]*company.User
	entriesByDay       map[userDay][]*TimeEntry
	changedEntriesByID map[string]*TimeEntry
	// balanceChangesByUserID starts at minus what the stored entries contribute to each bank.
	balanceChangesByUserID map[string]int
}

func newDaySet(users []*company.User, storedEntries []*TimeEntry) *daySet {
	days := &daySet{
		usersByID:              map[string]*company.User{},
		entriesByDay:           map[userDay][]*TimeEntry{},
		changedEntriesByID:     map[string]*TimeEntry{},
		balanceChangesByUserID: map[string]int{},
	}
	for _, user := range users {
		days.usersByID[user.ID] = user
	}
	for _, entry := range storedEntries {
		days.addEntry(entry)
		days.balanceChangesByUserID[entry.UserID] -= entry.getBankedMinutes()
	}
	return days
}

func (s *daySet) addEntry(entry *TimeEntry) {
	day := getUserDay(entry)
	s.entriesByDay[day] = append(s.entriesByDay[day], entry)
}

// removeEntry returns the set's copy of entry, whose overtime an earlier write may have changed.
func (s *daySet) removeEntry(entry *TimeEntry) *TimeEntry {
	day := getUserDay(entry)
	entries := s.entriesByDay[day]
	index := slices.IndexFunc(entries, func(other *TimeEntry) bool { return other.ID == entry.ID })
	removed := entries[index]
	s.entriesByDay[day] = slices.Delete(entries, index, index+1)
	return removed
}

// applyWrite replaces write.Current with write.Next, and recalculates the days of both.
func (s *daySet) applyWrite(write *entryWrite) {
	current, next := write.Current, write.Next
	isStored := !write.IsCreate() && !current.Deleted
	if isStored {
		next.OvertimeMin = s.removeEntry(current).OvertimeMin
	}
	if !next.Deleted {
		s.addEntry(next)
	}
	if isStored && current.Status == review.Approved {
		s.recalculateDay(getUserDay(next), nil)
	} else {
		s.recalculateDay(getUserDay(next), next)
	}
	if isStored && current.Date != next.Date {
		s.recalculateDay(getUserDay(current), nil)
	}
}

// recalculateDay treats previouslyUnapproved, which may be nil, as unapproved whatever its status.
func (s *daySet) recalculateDay(day userDay, previouslyUnapproved *TimeEntry) {
	entries := s.entriesByDay[day]
	slices.SortFunc(entries, func(first, second *TimeEntry) int { return first.Start.Compare(second.Start) })
	dayEntries := make([]dayEntry, len(entries))
	for index, entry := range entries {
		if entry.Kind == KindWork {
			dayEntries[index].WorkedMin = entry.DurationMin
		}
		if entry.Status == review.Approved && entry != previouslyUnapproved {
			dayEntries[index].ApprovedOvertimeMin = &entry.OvertimeMin
		}
	}
	for index, overtimeMin := range assignOvertime(dayEntries, s.usersByID[day.userID].GetContractMinutes(day.date)) {
		if entry := entries[index]; entry.OvertimeMin != overtimeMin {
			entry.OvertimeMin, s.changedEntriesByID[entry.ID] = overtimeMin, entry
		}
	}
}

// saveChanges stores the changed entries and the banks. It is called once.
func (s *daySet) saveChanges(tx *recordsync.Tx) error {
	if err := recordsync.SaveRecords(tx, slices.Collect(maps.Values(s.changedEntriesByID))...); err != nil {
		return err
	}
	for day, entries := range s.entriesByDay {
		for _, entry := range entries {
			s.balanceChangesByUserID[day.userID] += entry.getBankedMinutes()
		}
	}
	return addToBanks(tx, s.balanceChangesByUserID)
}
