package payroll

import (
	"fmt"

	"feltvern.no/server/internal/calendar"
)

// UnapprovedWork is what a file leaves out for one employee.
type UnapprovedWork struct {
	UserID         string        `json:"userId"`
	FirstDate      calendar.Date `json:"firstDate"`
	SubmittedHours Quantity      `json:"submittedHours"`
	DraftHours     Quantity      `json:"draftHours"`
	IsClockedIn    bool          `json:"isClockedIn"`
	TripCount      int           `json:"tripCount"`
}

const unapprovedWorkQuery = `
	SELECT user_id, min(date) AS first_date,
		coalesce(sum(duration_min) FILTER (WHERE status = 'submitted'), 0) AS submitted_hours,
		coalesce(sum(duration_min) FILTER (WHERE status = 'draft'), 0) AS draft_hours,
		bool_or(status = 'running') AS is_clocked_in,
		count(*) FILTER (WHERE kind = 'trip') AS trip_count
	FROM (
		SELECT company_id, deleted, user_id, date, status, kind, duration_min FROM time_entries
		UNION ALL SELECT company_id, deleted, user_id, date, status, 'trip', 0 FROM trips
	) records
	WHERE company_id = ? AND date BETWEEN ? AND ? AND NOT deleted AND status <> 'approved' AND (kind = 'work' OR ?)
	GROUP BY user_id ORDER BY user_id`

func (c *calculation) listUnapprovedWork() ([]UnapprovedWork, error) {
	work := []UnapprovedWork{}
	err := c.db.Raw(unapprovedWorkQuery, c.companyID, c.request.From, c.request.To, c.request.hasWageTypes()).Scan(&work).Error
	if err != nil {
		return nil, fmt.Errorf("read unapproved work from %s to %s: %w", c.request.From, c.request.To, err)
	}
	return work, nil
}
