package safetyform

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"feltvern.no/server/internal/recordsync"
)

// contentRevision binds a revision id to the content that it was first pushed with. Clients choose
// the ids, so without it a reused id would make a signature count for content that nobody signed.
type contentRevision struct {
	CompanyID    string `gorm:"primaryKey"`
	SafetyFormID string `gorm:"primaryKey"`
	ID           string `gorm:"primaryKey"`
	Digest       string
}

// TableName implements schema.Tabler.
func (*contentRevision) TableName() string { return "safety_form_content_revisions" }

func calculateDigest(content Content) (string, error) {
	encoded, err := json.Marshal(content)
	return fmt.Sprintf("%x", sha256.Sum256(encoded)), err
}

// findRevisionDigest returns the digest that revisionID is bound to, or "" if it is unused.
func findRevisionDigest(tx *recordsync.Tx, formID, revisionID string) (string, error) {
	if revisionID == "" {
		return "", nil
	}
	var revision contentRevision
	err := tx.DB.Where("company_id = ? AND safety_form_id = ? AND id = ?", tx.Actor.CompanyID, formID, revisionID).Find(&revision).Error
	if err != nil {
		return "", fmt.Errorf("read content revision %s: %w", revisionID, err)
	}
	return revision.Digest, nil
}

// assignContentRevision sets the ContentRevisionID of write.Next, whose content is normalized.
func assignContentRevision(tx *recordsync.Tx, write *formWrite) error {
	digest, err := calculateDigest(write.Next.Content)
	if err != nil {
		return err
	}
	revisionID, err := bindRevisionID(tx, write.Next.ID, write.Payload.ContentRevisionID, digest)
	if err != nil {
		return err
	}
	storedDigest, err := findRevisionDigest(tx, write.Next.ID, write.Next.ContentRevisionID)
	if digest != storedDigest {
		write.Next.ContentRevisionID = revisionID
	}
	return err
}

// bindRevisionID binds requestedID to digest and returns it.
// If requestedID is empty or bound to another digest, it binds a new id instead.
func bindRevisionID(tx *recordsync.Tx, formID, requestedID, digest string) (string, error) {
	boundDigest, err := findRevisionDigest(tx, formID, requestedID)
	if err != nil {
		return "", err
	}
	revision := &contentRevision{CompanyID: tx.Actor.CompanyID, SafetyFormID: formID, ID: requestedID, Digest: digest}
	if requestedID == "" || (boundDigest != "" && boundDigest != digest) {
		revision.ID = uuid.NewString()
	}
	return revision.ID, tx.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(revision).Error
}

// resolveSignedRevisionID returns the form's revision id if requestedID is empty or stands for
// the same content, as it does when two phones made the same edit. Otherwise it returns requestedID.
func resolveSignedRevisionID(tx *recordsync.Tx, form *Form, requestedID string) (string, error) {
	signedDigest, err := findRevisionDigest(tx, form.ID, requestedID)
	if err != nil {
		return "", err
	}
	currentDigest, err := findRevisionDigest(tx, form.ID, form.ContentRevisionID)
	if requestedID == "" || signedDigest == currentDigest {
		return form.ContentRevisionID, err
	}
	return requestedID, err
}
