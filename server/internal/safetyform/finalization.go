package safetyform

import (
	"fmt"
	"slices"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

const minHighRiskScore = 15

// finalizeForm checks that write.Next is complete. signatures are those on its current content.
func finalizeForm(tx *recordsync.Tx, write *formWrite, signatures []*Signature) error {
	form := write.Next
	if err := validateMeasures(form.Steps); err != nil {
		return err
	}
	if form.Kind == kindSJA {
		if err := validateAnalysis(form.Steps); err != nil {
			return err
		}
	}
	if err := validateAttendance(form.Participants, signatures); err != nil {
		return err
	}
	form.FinalizedAt = new(write.LimitInstant(write.Payload.FinalizedAt))
	form.FinalizedByID = new(tx.Actor.UserID)
	for _, signature := range signatures {
		form.FinalSignatureIDs = append(form.FinalSignatureIDs, signature.ID)
	}
	return nil
}

func validateMeasures(steps []Step) error {
	for index, step := range steps {
		if step.Probability*step.Consequence >= minHighRiskScore && step.Measures == "" {
			return apperror.NewInvalid("measure_required", fmt.Sprintf("steps.%d.measures", index), "Measure required")
		}
	}
	return nil
}

func validateAnalysis(steps []Step) error {
	if len(steps) == 0 {
		return apperror.NewInvalid("steps_required", "steps", "steps is empty, expected at least one in a final sja")
	}
	for index, step := range steps {
		if step.Task == "" || step.Hazard == "" || step.Probability == 0 || step.Consequence == 0 {
			return apperror.NewInvalid("step_incomplete", fmt.Sprintf("steps.%d", index),
				"task, hazard, probability and consequence are required in a final sja")
		}
	}
	return nil
}

func validateAttendance(participants Participants, signatures []*Signature) error {
	participantIDs := participants.listIDs()
	for _, id := range participantIDs {
		hasSigned := slices.ContainsFunc(signatures, func(signature *Signature) bool { return signature.getSignerID() == id })
		if !hasSigned && !slices.Contains(participants.AbsentIDs, id) {
			return apperror.NewInvalid("signatures_missing", "signatures",
				"participant %s has not signed the current content and is not in absentIds", id)
		}
	}
	if len(participantIDs) > 0 && len(signatures) == 0 {
		return apperror.NewInvalid("everyone_absent", "signatures", "every participant is in absentIds, expected at least one signature")
	}
	return nil
}
