package checklist

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

type runWrite = recordsync.Write[Run]

// A first pull omits an old run only if it is a passed machine check that does not hold the
// machine's latest reading. The out-of-service state and the hours meter are derived from the others.
const retainedRunCondition = `machine_id IS NULL OR status = 'draft' OR has_failed_answer
	OR (hours_meter IS NOT NULL AND NOT EXISTS (
		SELECT FROM checklist_runs AS later
		WHERE later.company_id = checklist_runs.company_id AND later.machine_id = checklist_runs.machine_id
			AND later.submitted_at > checklist_runs.submitted_at AND later.hours_meter IS NOT NULL))`

func newRunEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Run]{
		Read:            recordsync.ReadAccess{Role: access.Worker, DateColumn: "date", RetainedCondition: retainedRunCondition, HasLargeRecords: true},
		WriteRole:       access.Worker,
		CheckLock:       checkRunLock,
		Authorize:       authorizeRun,
		ResolveConflict: resolveRunConflict,
		Apply:           applyRun,
	})
}

func checkRunLock(_ access.Actor, current *Run) error {
	if current.isSubmitted() {
		return apperror.NewConflict("record_locked", "status", "status is submitted; checklist run %s is immutable", current.ID)
	}
	return nil
}

func authorizeRun(tx *recordsync.Tx, write *runWrite) error {
	if !write.IsCreate() && write.Current.UserID != tx.Actor.UserID {
		return apperror.NewForbidden("userId is %s, expected the caller's id", write.Current.UserID)
	}
	return nil
}

// resolveRunConflict never lets a draft from another device supersede a signed run.
func resolveRunConflict(write *runWrite) recordsync.Resolution {
	if !write.IsDelete() && write.Payload.isSubmitted() {
		return recordsync.ForceWrite
	}
	return recordsync.LastWriteWins
}

func applyRun(tx *recordsync.Tx, write *runWrite) error {
	next, payload := write.Next, write.Payload
	template, err := recordsync.FindReferencedRecord[Template](tx, "templateId", payload.TemplateID)
	if err != nil {
		return err
	}
	next.UserID, next.TemplateID, next.Status = tx.Actor.UserID, template.ID, payload.Status
	next.TemplateName = cmp.Or(strings.TrimSpace(payload.TemplateName), template.Name)
	next.Kind = cmp.Or(payload.Kind, template.Kind)
	next.ProjectID, next.MachineID, next.HoursMeter = payload.ProjectID, payload.MachineID, nil
	if payload.MachineID != nil {
		next.HoursMeter = payload.HoursMeter
	}
	next.Answers = completeAnswers(payload.Answers, template.Items)
	next.HasFailedAnswer = slices.ContainsFunc(next.Answers, Answer.isFailed)
	next.Date = calendar.GetDate(write.ModifiedAt)
	if err := validateAnswers(next.Answers, next.isSubmitted()); err != nil {
		return err
	}
	if next.isSubmitted() {
		return applySignature(write, tx.Now)
	}
	return nil
}

func applySignature(write *runWrite, now time.Time) error {
	next, payload := write.Next, write.Payload
	if payload.SignatureKey == "" {
		return apperror.NewInvalid("signature_required", "signatureKey", "signatureKey is required when status is submitted")
	}
	// A failed check dated in the future would keep its machine out of service after a release.
	submittedAt := cmp.Or(payload.SubmittedAt, &write.ModifiedAt).UTC()
	if submittedAt.After(now) {
		submittedAt = now
	}
	next.SignatureKey, next.SubmittedAt, next.Date = payload.SignatureKey, &submittedAt, calendar.GetDate(submittedAt)
	return nil
}
