package safetyform

import (
	"fmt"
	"slices"
	"strings"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/recordsync"
)

// Participants says who takes part in a form. Changing it outdates no signature.
type Participants struct {
	ParticipantIDs       []string              `json:"participantIds" gorm:"serializer:json"`
	ExternalParticipants []ExternalParticipant `json:"externalParticipants" gorm:"serializer:json"`
	// AbsentIDs holds ids of both employees and external participants.
	AbsentIDs []string `json:"absentIds" gorm:"serializer:json"`
}

// ExternalParticipant is a participant without an account in the company.
type ExternalParticipant struct {
	ID       string `json:"id"`
	Name     string `json:"name"`
	Employer string `json:"employer"`
}

// listIDs returns the ids of the employees, then those of the external participants.
func (p Participants) listIDs() []string {
	ids := slices.Clone(p.ParticipantIDs)
	for _, external := range p.ExternalParticipants {
		ids = append(ids, external.ID)
	}
	return ids
}

// normalizeParticipants removes repeated employees, and absent ids that are not a participant's.
func normalizeParticipants(participants Participants) Participants {
	normalized := Participants{ParticipantIDs: []string{}, ExternalParticipants: []ExternalParticipant{}, AbsentIDs: []string{}}
	for _, userID := range participants.ParticipantIDs {
		if !slices.Contains(normalized.ParticipantIDs, userID) {
			normalized.ParticipantIDs = append(normalized.ParticipantIDs, userID)
		}
	}
	for _, external := range participants.ExternalParticipants {
		external.Name, external.Employer = strings.TrimSpace(external.Name), strings.TrimSpace(external.Employer)
		normalized.ExternalParticipants = append(normalized.ExternalParticipants, external)
	}
	for _, id := range normalized.listIDs() {
		if slices.Contains(participants.AbsentIDs, id) {
			normalized.AbsentIDs = append(normalized.AbsentIDs, id)
		}
	}
	return normalized
}

func validateParticipants(tx *recordsync.Tx, participants Participants) error {
	ids := participants.listIDs()
	if distinctIDs := slices.Compact(slices.Sorted(slices.Values(ids))); len(distinctIDs) != len(ids) {
		return apperror.NewInvalid("invalid_value", "externalParticipants", "externalParticipants repeats the id of a participant")
	}
	var knownUserIDs []string
	err := tx.QueryRecords().Model(&company.User{}).Where("id IN ?", participants.ParticipantIDs).Pluck("id", &knownUserIDs).Error
	if err != nil {
		return fmt.Errorf("read participants: %w", err)
	}
	for _, userID := range participants.ParticipantIDs {
		if !slices.Contains(knownUserIDs, userID) {
			return recordsync.NewUnknownReferenceError("participantIds", userID)
		}
	}
	return nil
}
