package certificate

import (
	"slices"
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

// Certificate is a person's course or licence, or a machine's approval. It is valid through ExpiresOn.
type Certificate struct {
	recordsync.Metadata
	UserID          *string       `json:"userId,omitempty"`
	MachineID       *string       `json:"machineId,omitempty"`
	Name            string        `json:"name"`
	Issuer          string        `json:"issuer"`
	Number          string        `json:"number"`
	IssuedOn        calendar.Date `json:"issuedOn"`
	ExpiresOn       calendar.Date `json:"expiresOn,omitempty"`
	PhotoKey        string        `json:"photoKey,omitempty"`
	OperatorClasses []string      `json:"operatorClasses" gorm:"serializer:json"`
	IsInspection    bool          `json:"isInspection"`
}

type certificateWrite = recordsync.Write[Certificate]

// GetEntityName implements recordsync.Record.
func (*Certificate) GetEntityName() string { return "certificate" }

// ListMediaKeys implements recordsync.MediaReferrer.
func (c *Certificate) ListMediaKeys() []string { return []string{c.PhotoKey} }

// isHeldBy treats a payload without a holder as the caller's own.
func (c *Certificate) isHeldBy(actor access.Actor) bool {
	return c.MachineID == nil && (c.UserID == nil || *c.UserID == actor.UserID)
}

func newCertificateEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Certificate]{
		Read:      recordsync.ReadAccess{Role: access.Supervisor, Condition: "machine_id IS NOT NULL OR user_id = @userID"},
		WriteRole: access.Worker,
		Authorize: authorizeCertificate,
		Apply:     applyCertificate,
		ConstraintErrors: map[string]*apperror.Error{
			"certificates_one_holder":        apperror.NewInvalid("invalid_value", "userId", "userId and machineId are both set, expected one"),
			"certificates_expiry":            apperror.NewInvalid("expiry_before_issue", "expiresOn", "expiresOn is before issuedOn"),
			"certificates_inspection_expiry": apperror.NewInvalid("required", "expiresOn", "expiresOn is required when isInspection is true"),
		},
	})
}

func authorizeCertificate(tx *recordsync.Tx, write *certificateWrite) error {
	certificate := write.Current
	if write.IsCreate() {
		certificate = write.Payload
	}
	if certificate.isHeldBy(tx.Actor) {
		return nil
	}
	return tx.Actor.RequireRole(access.Supervisor)
}

func applyCertificate(tx *recordsync.Tx, write *certificateWrite) error {
	next, payload := write.Next, write.Payload
	if write.IsCreate() {
		next.UserID, next.MachineID = payload.UserID, payload.MachineID
		if payload.isHeldBy(tx.Actor) {
			next.UserID = &tx.Actor.UserID
		}
	}
	next.Name, next.Issuer, next.Number = strings.TrimSpace(payload.Name), strings.TrimSpace(payload.Issuer), strings.TrimSpace(payload.Number)
	next.IssuedOn, next.ExpiresOn, next.PhotoKey = payload.IssuedOn, payload.ExpiresOn, payload.PhotoKey
	next.IsInspection = next.MachineID != nil && payload.IsInspection
	next.OperatorClasses = []string{}
	for _, operatorClass := range payload.OperatorClasses {
		if next.UserID != nil && !slices.Contains(next.OperatorClasses, operatorClass) {
			next.OperatorClasses = append(next.OperatorClasses, operatorClass)
		}
	}
	return nil
}
