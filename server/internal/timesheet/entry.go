// Package timesheet defines time entries, overtime and the time bank.
package timesheet

import (
	"cmp"
	"time"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
	"feltvern.no/server/internal/review"
)

// The kinds of time entry.
const (
	KindWork      = "work"
	KindTimeOff   = "timeOff"
	KindVacation  = "vacation"
	KindSickLeave = "sickLeave"
)

const (
	statusRunning      = "running"
	maxDurationMinutes = 24 * 60
)

// TimeEntry is a period of work or absence.
type TimeEntry struct {
	recordsync.Metadata
	review.State
	EntryContent
	Date        calendar.Date `json:"date"`
	OvertimeMin int           `json:"overtimeMin"`
	// DurationMin is the elapsed time less the break, and 0 while the entry is running.
	DurationMin int `json:"-"`
}

// EntryContent holds the fields that the owner and administrators write.
type EntryContent struct {
	Kind           string     `json:"kind"`
	ProjectID      *string    `json:"projectId,omitempty"`
	JobID          *string    `json:"jobId,omitempty"`
	Start          time.Time  `json:"start" gorm:"column:start_at"`
	End            *time.Time `json:"end,omitempty" gorm:"column:end_at"`
	BreakMin       int        `json:"breakMin"`
	BreakStartedAt *time.Time `json:"breakStartedAt,omitempty"`
	Note           string     `json:"note"`
	StartLat       *float64   `json:"startLat,omitempty"`
	StartLng       *float64   `json:"startLng,omitempty"`
}

// GetEntityName implements recordsync.Record.
func (*TimeEntry) GetEntityName() string { return "timeEntry" }

// setContent stores content with its times truncated to the minute, and derives Date and DurationMin.
func (e *TimeEntry) setContent(content EntryContent) {
	e.EntryContent = content
	e.Kind = cmp.Or(content.Kind, KindWork)
	e.Start = content.Start.UTC().Truncate(time.Minute)
	e.Date = calendar.GetDate(e.Start)
	e.DurationMin = 0
	if content.End != nil {
		end := content.End.UTC().Truncate(time.Minute)
		e.End, e.BreakStartedAt = &end, nil
		e.DurationMin = int(end.Sub(e.Start).Minutes()) - e.BreakMin
	}
}

func validateEntry(entry *TimeEntry) error {
	if entry.ProjectID == nil && (entry.Kind == KindWork || entry.JobID != nil) {
		return apperror.NewInvalid("required", "projectId", "projectId is required when kind is work or jobId is set")
	}
	if entry.Status == statusRunning {
		if entry.End != nil || entry.Kind != KindWork {
			return apperror.NewInvalid("invalid_value", "status", "status running requires kind work and no end")
		}
		return nil
	}
	elapsedMinutes := entry.DurationMin + entry.BreakMin
	switch {
	case entry.End == nil:
		return apperror.NewInvalid("required", "end", "end is required when status is %s", entry.Status)
	case elapsedMinutes <= 0:
		return apperror.NewInvalid("end_before_start", "end", "end %s is not after start %s",
			entry.End.Format(time.RFC3339), entry.Start.Format(time.RFC3339))
	case elapsedMinutes > maxDurationMinutes:
		return apperror.NewInvalid("entry_too_long", "end", "end is %d minutes after start, expected at most %d",
			elapsedMinutes, maxDurationMinutes)
	case entry.DurationMin <= 0:
		return apperror.NewInvalid("break_too_long", "breakMin", "breakMin is %d, expected less than %d", entry.BreakMin, elapsedMinutes)
	}
	return nil
}
