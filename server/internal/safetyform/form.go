package safetyform

import (
	"slices"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

const (
	kindSJA         = "sja"
	kindSafetyRound = "safetyRound"
	kindHSEMeeting  = "hseMeeting"
	statusFinal     = "final"
)

// Form is a safe job analysis, a safety round or a meeting.
type Form struct {
	recordsync.Metadata
	Content
	Participants
	// UserID is the author.
	UserID            string            `json:"userId"`
	CreatedAt         time.Time         `json:"createdAt"`
	Kind              string            `json:"kind"`
	ContentRevisionID string            `json:"contentRevisionId"`
	Signatures        []InlineSignature `json:"signatures" gorm:"serializer:json"`
	Status            string            `json:"status"`
	FinalizedAt       *time.Time        `json:"finalizedAt,omitempty"`
	FinalizedByID     *string           `json:"finalizedById,omitempty"`
	FinalSignatureIDs []string          `json:"finalSignatureIds,omitempty" gorm:"serializer:json"`
}

type formWrite = recordsync.Write[Form]

// GetEntityName implements recordsync.Record.
func (*Form) GetEntityName() string { return "safetyForm" }

// TableName implements schema.Tabler.
func (*Form) TableName() string { return "safety_forms" }

// ListMediaKeys implements recordsync.MediaReferrer. Each signature references its own key.
func (f *Form) ListMediaKeys() []string {
	var keys []string
	for _, finding := range f.Findings {
		keys = append(keys, finding.PhotoKeys...)
	}
	return keys
}

func (f *Form) authorizeEditor(actor access.Actor) error {
	if f.UserID == actor.UserID || slices.Contains(f.ParticipantIDs, actor.UserID) || actor.HasRole(access.Supervisor) {
		return nil
	}
	return apperror.NewForbidden("the caller is not the author or a participant of safetyForm %s, or a supervisor", f.ID)
}

func newFormEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Form]{
		Read:            recordsync.ReadAccess{Role: access.Worker, HasLargeRecords: true},
		WriteRole:       access.Worker,
		CheckLock:       checkFormLock,
		Authorize:       authorizeForm,
		ResolveConflict: resolveFormConflict,
		Apply:           applyForm,
	})
}

func checkFormLock(_ access.Actor, current *Form) error {
	if current.Status == statusFinal {
		return apperror.NewConflict("record_locked", "status", "safetyForm %s is final", current.ID)
	}
	return nil
}

func authorizeForm(tx *recordsync.Tx, write *formWrite) error {
	if !write.IsCreate() {
		return write.Current.authorizeEditor(tx.Actor)
	}
	if write.Payload.Kind == kindSafetyRound || write.Payload.Kind == kindHSEMeeting {
		return tx.Actor.RequireRole(access.Supervisor)
	}
	return nil
}

func resolveFormConflict(write *formWrite) recordsync.Resolution {
	if !write.IsDelete() && write.Payload.Status == statusFinal {
		return recordsync.RefuseWrite
	}
	return recordsync.LastWriteWins
}

func applyForm(tx *recordsync.Tx, write *formWrite) error {
	next, payload := write.Next, write.Payload
	if write.IsCreate() {
		next.UserID, next.Kind = tx.Actor.UserID, payload.Kind
		next.CreatedAt = write.LimitInstant(&payload.CreatedAt)
	}
	next.Status = payload.Status
	next.Content = normalizeContent(payload.Content)
	next.Participants = normalizeParticipants(payload.Participants)
	if err := validateFindingIDs(next.Findings); err != nil {
		return err
	}
	if err := validateParticipants(tx, next.Participants); err != nil {
		return err
	}
	if err := assignContentRevision(tx, write); err != nil {
		return err
	}
	if err := storeInlineSignatures(tx, write); err != nil {
		return err
	}
	signatures, err := listCurrentSignatures(tx, next)
	if err != nil {
		return err
	}
	next.Signatures = convertToInlineSignatures(signatures)
	if next.Status == statusFinal {
		return finalizeForm(tx, write, signatures)
	}
	return nil
}
