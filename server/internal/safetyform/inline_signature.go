package safetyform

import (
	"slices"

	"github.com/google/uuid"

	"feltvern.no/server/internal/recordsync"
)

// InlineSignature is an employee's Signature as it appears in a form's signatures field,
// for API clients that read and write only forms.
type InlineSignature struct {
	UserID string `json:"userId"`
	Key    string `json:"key"`
}

func convertToInlineSignatures(signatures []*Signature) []InlineSignature {
	inlineSignatures := []InlineSignature{}
	for _, signature := range signatures {
		if signature.UserID != nil {
			inlineSignatures = append(inlineSignatures, InlineSignature{UserID: *signature.UserID, Key: signature.Key})
		}
	}
	return inlineSignatures
}

// storeInlineSignatures creates a Signature for each new element of the payload's signatures.
// A stored one is skipped, so pushing it back with edited content does not renew it.
func storeInlineSignatures(tx *recordsync.Tx, write *formWrite) error {
	form := write.Next
	storedSignatures, err := listSignatures(tx, form.ID)
	if err != nil {
		return err
	}
	knownSignatures := convertToInlineSignatures(storedSignatures)
	for _, inline := range write.Payload.Signatures {
		if slices.Contains(knownSignatures, inline) {
			continue
		}
		knownSignatures = append(knownSignatures, inline)
		signature := &Signature{
			Metadata: recordsync.Metadata{ID: uuid.NewString(), ModifiedAt: write.ModifiedAt},
			UserID:   &inline.UserID, Key: inline.Key, ContentRevisionID: form.ContentRevisionID, SignedAt: write.ModifiedAt,
		}
		if err := attachSignature(tx, signature, form); err != nil {
			return err
		}
		if err := tx.AuthorizeMediaKeys(signature); err != nil {
			return err
		}
		if err := recordsync.SaveRecords(tx, signature); err != nil {
			return err
		}
	}
	// The signatures are kept even if the write of the form is superseded.
	return refreshInlineSignatures(tx, form.ID)
}

// refreshInlineSignatures derives the signatures field of a form again, if the form is stored.
func refreshInlineSignatures(tx *recordsync.Tx, formID string) error {
	form, err := recordsync.FindRecord[Form](tx, formID)
	if form == nil || err != nil {
		return err
	}
	signatures, err := listCurrentSignatures(tx, form)
	if err != nil {
		return err
	}
	inlineSignatures := convertToInlineSignatures(signatures)
	if slices.Equal(form.Signatures, inlineSignatures) {
		return nil
	}
	form.Signatures = inlineSignatures
	return recordsync.SaveRecords(tx, form)
}
