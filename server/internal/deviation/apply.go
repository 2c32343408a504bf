package deviation

import (
	"cmp"
	"fmt"
	"strings"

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
		applyReport(write)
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
	next.CreatedAt = write.LimitInstant(&write.Payload.CreatedAt)
	next.OccurredAt = next.CreatedAt
	// The transaction holds the company's lock, so no other writer can take the same number.
	err := tx.QueryRecords().Model(&Deviation{}).Select("coalesce(max(number), 0) + 1").Scan(&next.Number).Error
	if err != nil {
		return fmt.Errorf("read next deviation number: %w", err)
	}
	return nil
}

func applyReport(write *deviationWrite) {
	next, report := write.Next, write.Payload.Report
	next.Title, next.Description = strings.TrimSpace(report.Title), strings.TrimSpace(report.Description)
	next.ImmediateAction, next.LocationText = strings.TrimSpace(report.ImmediateAction), strings.TrimSpace(report.LocationText)
	next.Lat, next.Lng, next.MachineID = report.Lat, report.Lng, report.MachineID
	next.PhotoKeys = append([]string{}, report.PhotoKeys...)
	if !report.OccurredAt.IsZero() {
		next.OccurredAt = write.LimitInstant(&report.OccurredAt)
	}
}

func (d *Deviation) setClassification(classification Classification) {
	d.Classification = Classification{Type: classification.Type, ProjectID: classification.ProjectID}
	if !d.IsIncident() {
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
			next.ClosedAt = new(write.LimitInstant(payload.ClosedAt))
		}
	}
	return nil
}
