package checklist

import (
	"time"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

// Run is a checklist or machine check that one user fills in and signs.
type Run struct {
	recordsync.Metadata
	UserID       string     `json:"userId"`
	TemplateID   string     `json:"templateId"`
	TemplateName string     `json:"templateName"`
	Kind         string     `json:"kind"`
	ProjectID    *string    `json:"projectId,omitempty"`
	MachineID    *string    `json:"machineId,omitempty"`
	HoursMeter   *float64   `json:"hoursMeter,omitempty"`
	Answers      []Answer   `json:"answers" gorm:"serializer:json"`
	SignatureKey string     `json:"signatureKey"`
	Status       string     `json:"status"`
	SubmittedAt  *time.Time `json:"submittedAt,omitempty"`
	// Date is that of SubmittedAt in Europe/Oslo, or of a draft's last write.
	Date            calendar.Date `json:"-"`
	HasFailedAnswer bool          `json:"-"`
}

// GetEntityName implements recordsync.Record.
func (*Run) GetEntityName() string { return "checklistRun" }

// TableName implements GORM's schema.Tabler.
func (*Run) TableName() string { return "checklist_runs" }

// ListMediaKeys implements recordsync.MediaReferrer.
func (r *Run) ListMediaKeys() []string {
	keys := []string{r.SignatureKey}
	for _, answer := range r.Answers {
		keys = append(keys, answer.PhotoKeys...)
	}
	return keys
}

func (r *Run) isSubmitted() bool { return r.Status == "submitted" }
