package deviation

import (
	"cmp"
	"strings"
	"time"

	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

const (
	kindComment          = "comment"
	kindStatus           = "status"
	kindAssignee         = "assignee"
	kindCorrectiveAction = "correctiveAction"
)

// Event is one entry in the timeline of a deviation. It is never edited or deleted.
type Event struct {
	recordsync.Metadata
	DeviationID string    `json:"deviationId"`
	UserID      string    `json:"userId"`
	Kind        string    `json:"kind"`
	CreatedAt   time.Time `json:"createdAt"`
	// Text is the comment, or the new corrective action.
	Text       string   `json:"text"`
	PhotoKeys  []string `json:"photoKeys" gorm:"serializer:json"`
	Status     string   `json:"status,omitempty"`
	AssigneeID *string  `json:"assigneeId,omitempty"`
	// IsConfidential keeps the readers of an incident, whatever type the deviation has later.
	IsConfidential bool `json:"isConfidential"`
}

// GetEntityName implements recordsync.Record.
func (*Event) GetEntityName() string { return "deviationEvent" }

// TableName implements GORM's schema.Tabler.
func (*Event) TableName() string { return "deviation_events" }

// ListMediaKeys implements recordsync.MediaReferrer.
func (e *Event) ListMediaKeys() []string { return e.PhotoKeys }

func applyComment(tx *recordsync.Tx, write *eventWrite) error {
	next, payload := write.Next, write.Payload
	if cmp.Or(payload.Kind, kindComment) != kindComment {
		return apperror.NewForbidden("kind is %q; a client may only write kind comment", payload.Kind)
	}
	deviation, err := recordsync.FindReferencedRecord[Deviation](tx, "deviationId", payload.DeviationID)
	if err != nil {
		return err
	}
	if !deviation.isReadableBy(tx.Actor) {
		return apperror.NewForbidden("the caller may not read deviationId %s", deviation.ID)
	}
	next.DeviationID, next.UserID, next.Kind = deviation.ID, tx.Actor.UserID, kindComment
	next.CreatedAt = write.LimitInstant(&payload.CreatedAt)
	next.Text, next.PhotoKeys = strings.TrimSpace(payload.Text), append([]string{}, payload.PhotoKeys...)
	// The payload's flag covers a comment that was written offline, before the type changed.
	next.IsConfidential = deviation.IsIncident() || payload.IsConfidential
	if next.Text == "" && len(next.PhotoKeys) == 0 {
		return apperror.NewInvalid("empty_comment", "text", "text is blank and photoKeys is empty, expected either")
	}
	return nil
}
