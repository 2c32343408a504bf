package deviation

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

func applyDeviation(tx *recordsync.Tx, write *deviationWrite) error {
	if write.IsCreate() {
		if err := initializeDeviation(tx, write); err != nil {
			return err
		}
	}
	next, payload := write.Next, write.Payload
	isSupervisor := tx.Actor.HasRole(access.Supervisor)
	canEditReport := next.UserID == tx.Actor.UserID && next.Status == statusOpen
	isAssignedByOther := next.AssignedByID != nil && *next.AssignedByID != tx.Actor.UserID

	if canEditReport {
		next.setReport(payload.Report, write.ModifiedAt)
	}
	if isSupervisor || canEditReport {
		next.setClassification(payload.Classification)
	}
	if isSupervisor || (canEditReport && !isAssignedByOther) {
		if payload.getAssigneeID() != next.getAssigneeID() {
			next.AssigneeID, next.AssignedByID = payload.AssigneeID, new(tx.Actor.UserID)
		}
	}
	if isSupervisor {
		next.DueOn, next.CorrectiveAction = payload.DueOn, strings.TrimSpace(payload.CorrectiveAction)
	}
	return applyStatus(write)
}

func initializeDeviation(tx *recordsync.Tx, write *deviationWrite) error {
	next := write.Next
	next.UserID, next.Status, next.Source = tx.Actor.UserID, statusOpen, write.Payload.Source
	next.CreatedAt = limitInstant(write.Payload.CreatedAt, write.ModifiedAt)
	next.OccurredAt = next.CreatedAt
	// The transaction holds the company's lock, so no other writer can take the same number.
	err := tx.QueryRecords().Model(&Deviation{}).Select("coalesce(max(number), 0) + 1").Scan(&next.Number).Error
	if err != nil {
		return fmt.Errorf("read next deviation number: %w", err)
	}
	return nil
}

func (d *Deviation) setReport(report Report, modifiedAt time.Time) {
	d.Title, d.Description = strings.TrimSpace(report.Title), strings.TrimSpace(report.Description)
	d.ImmediateAction, d.LocationText = strings.TrimSpace(report.ImmediateAction), strings.TrimSpace(report.LocationText)
	d.Lat, d.Lng, d.MachineID = report.Lat, report.Lng, report.MachineID
	d.PhotoKeys = append([]string{}, report.PhotoKeys...)
	if !report.OccurredAt.IsZero() {
		d.OccurredAt = limitInstant(report.OccurredAt, modifiedAt)
	}
}

func (d *Deviation) setClassification(classification Classification) {
	d.Classification = Classification{Type: classification.Type, ProjectID: classification.ProjectID}
	if !d.isIncident() {
		d.WasPublic = true
		return
	}
	d.Injury = classification.Injury
	if d.Injury != injuryNone {
		d.InjuryDetails = strings.TrimSpace(classification.InjuryDetails)
	}
}

func applyStatus(write *deviationWrite) error {
	next, payload := write.Next, write.Payload
	next.Status = cmp.Or(payload.Status, next.Status)
	switch {
	case next.Status != statusClosed:
		next.ClosedAt = nil
	case next.CorrectiveAction == "":
		return apperror.NewInvalid("corrective_action_required", "correctiveAction", "correctiveAction is required when status is closed")
	case next.ClosedAt == nil:
		next.ClosedAt = new(write.ModifiedAt)
		if payload.ClosedAt != nil && payload.ClosedAt.After(next.CreatedAt) {
			next.ClosedAt = new(limitInstant(*payload.ClosedAt, write.ModifiedAt))
		}
	}
	return nil
}

// limitInstant returns a client's instant, or latest if it is absent or the client's clock is ahead.
func limitInstant(instant, latest time.Time) time.Time {
	if instant.IsZero() || instant.After(latest) {
		return latest
	}
	return instant.UTC()
}
