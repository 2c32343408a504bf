package timesheet

import "slices"

// dayEntry is what the overtime rule needs to know about one entry of a day.
type dayEntry struct {
	WorkedMin int
	// ApprovedOvertimeMin is the overtime with which the entry was approved, or nil if it is unapproved.
	ApprovedOvertimeMin *int
}

// assignOvertime returns the overtime of each of a day's entries, which are in order of start.
// The sum is the work beyond contractMin, and the latest entries carry it. Approved entries
// keep their overtime as far as the unapproved ones can take the difference.
func assignOvertime(entries []dayEntry, contractMin int) []int {
	overtime := make([]int, len(entries))
	workedMin, assignedMin := 0, 0
	for index, entry := range entries {
		workedMin += entry.WorkedMin
		if entry.ApprovedOvertimeMin != nil {
			overtime[index] = min(*entry.ApprovedOvertimeMin, entry.WorkedMin)
			assignedMin += overtime[index]
		}
	}
	totalMin := max(workedMin-contractMin, 0)

	for index := range entries {
		removedMin := min(overtime[index], max(assignedMin-totalMin, 0))
		overtime[index] -= removedMin
		assignedMin -= removedMin
	}
	for _, isApproved := range []bool{false, true} {
		for index, entry := range slices.Backward(entries) {
			if (entry.ApprovedOvertimeMin != nil) == isApproved {
				addedMin := min(entry.WorkedMin-overtime[index], totalMin-assignedMin)
				overtime[index] += addedMin
				assignedMin += addedMin
			}
		}
	}
	return overtime
}
