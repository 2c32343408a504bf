package safetyform

import (
	"fmt"
	"slices"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/recordsync"
)

// Signature is one participant's signature on one revision of a form's content. It is a record
// of its own so that participants who sign offline do not overwrite one another.
type Signature struct {
	recordsync.Metadata
	SafetyFormID          string    `json:"safetyFormId"`
	ContentRevisionID     string    `json:"contentRevisionId"`
	UserID                *string   `json:"userId,omitempty"`
	ExternalParticipantID *string   `json:"externalParticipantId,omitempty"`
	Key                   string    `json:"key"`
	SignedAt              time.Time `json:"signedAt"`
	SignerName            string    `json:"signerName"`
	// CollectedByID is the user on whose phone the participant signed.
	CollectedByID string `json:"collectedById"`
}

type signatureWrite = recordsync.Write[Signature]

// GetEntityName implements recordsync.Record.
func (*Signature) GetEntityName() string { return "safetyFormSignature" }

// TableName implements schema.Tabler.
func (*Signature) TableName() string { return "safety_form_signatures" }

// ListMediaKeys implements recordsync.MediaReferrer.
func (s *Signature) ListMediaKeys() []string { return []string{s.Key} }

func (s *Signature) getSignerID() string {
	if s.UserID != nil {
		return *s.UserID
	}
	return *s.ExternalParticipantID
}

func newSignatureEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Signature]{
		Read:        recordsync.ReadAccess{Role: access.Worker},
		WriteRole:   access.Worker,
		IsImmutable: true,
		Apply:       applySignature,
		AfterSave: func(tx *recordsync.Tx, writes []*signatureWrite) error {
			for _, write := range writes {
				if err := refreshInlineSignatures(tx, write.Next.SafetyFormID); err != nil {
					return err
				}
			}
			return nil
		},
	})
}

// applySignature accepts a final form: the participant may have signed offline before it was finalized.
func applySignature(tx *recordsync.Tx, write *signatureWrite) error {
	next, payload := write.Next, write.Payload
	form, err := recordsync.FindReferencedRecord[Form](tx, "safetyFormId", payload.SafetyFormID)
	if err != nil {
		return err
	}
	if err := form.authorizeEditor(tx.Actor); err != nil {
		return err
	}
	if (payload.UserID == nil) == (payload.ExternalParticipantID == nil) {
		return apperror.NewInvalid("invalid_value", "userId", "expected exactly one of userId and externalParticipantId")
	}
	next.UserID, next.ExternalParticipantID, next.Key = payload.UserID, payload.ExternalParticipantID, payload.Key
	next.SignedAt = write.LimitInstant(&payload.SignedAt)
	if next.ContentRevisionID, err = resolveSignedRevisionID(tx, form, payload.ContentRevisionID); err != nil {
		return err
	}
	return attachSignature(tx, next, form)
}

// attachSignature checks that the signer takes part in form, and sets the fields that the server derives.
func attachSignature(tx *recordsync.Tx, signature *Signature, form *Form) error {
	signature.SafetyFormID, signature.CollectedByID = form.ID, tx.Actor.UserID
	signerID := signature.getSignerID()
	if signature.UserID != nil && slices.Contains(form.ParticipantIDs, signerID) {
		return tx.QueryRecords().Model(&company.User{}).Where("id = ?", signerID).Pluck("name", &signature.SignerName).Error
	}
	for _, external := range form.ExternalParticipants {
		if signature.ExternalParticipantID != nil && external.ID == signerID {
			signature.SignerName = external.Name
			return nil
		}
	}
	return apperror.NewInvalid("not_participant", "", "signer %s is not a participant of safetyForm %s", signerID, form.ID)
}

func listSignatures(tx *recordsync.Tx, formID string) ([]*Signature, error) {
	var signatures []*Signature
	if err := tx.QueryRecords().Where("safety_form_id = ?", formID).Order("sync_version").Find(&signatures).Error; err != nil {
		return nil, fmt.Errorf("read signatures of safetyForm %s: %w", formID, err)
	}
	return signatures, nil
}

// listCurrentSignatures returns each participant's first signature on the current content of form.
func listCurrentSignatures(tx *recordsync.Tx, form *Form) ([]*Signature, error) {
	signatures, err := listSignatures(tx, form.ID)
	var currentSignatures []*Signature
	for _, participantID := range form.listIDs() {
		index := slices.IndexFunc(signatures, func(signature *Signature) bool {
			return signature.getSignerID() == participantID && signature.ContentRevisionID == form.ContentRevisionID
		})
		if index >= 0 {
			currentSignatures = append(currentSignatures, signatures[index])
		}
	}
	return currentSignatures, err
}
