package deviation

import (
	"time"

	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/recordsync"
)

const (
	typeIncident     = "incident"
	injuryNone       = "none"
	statusOpen       = "open"
	statusInProgress = "inProgress"
	statusClosed     = "closed"
)

// Deviation is a reported hazard, near miss or incident, and its handling.
type Deviation struct {
	recordsync.Metadata
	Number    int       `json:"number"`
	UserID    string    `json:"userId"`
	CreatedAt time.Time `json:"createdAt"`
	Source
	Report
	Classification

	AssigneeID *string `json:"assigneeId,omitempty"`
	// AssignedByID is the user who last changed AssigneeID.
	AssignedByID     *string       `json:"assignedById,omitempty"`
	DueOn            calendar.Date `json:"dueOn,omitempty"`
	CorrectiveAction string        `json:"correctiveAction,omitempty"`
	Status           string        `json:"status"`
	ClosedAt         *time.Time    `json:"closedAt,omitempty"`
	// WasPublic is set once the deviation has had a type that everyone may read.
	WasPublic bool `json:"-"`
}

// Source is the checklist item or finding that a deviation was created from. It never changes.
type Source struct {
	ChecklistRunID *string `json:"checklistRunId,omitempty"`
	SafetyFormID   *string `json:"safetyFormId,omitempty"`
	SourceItemID   string  `json:"sourceItemId,omitempty"`
}

// Report holds the fields that only the reporter writes.
type Report struct {
	Title           string    `json:"title"`
	Description     string    `json:"description"`
	ImmediateAction string    `json:"immediateAction"`
	LocationText    string    `json:"locationText"`
	Lat             *float64  `json:"lat,omitempty"`
	Lng             *float64  `json:"lng,omitempty"`
	PhotoKeys       []string  `json:"photoKeys" gorm:"serializer:json"`
	OccurredAt      time.Time `json:"occurredAt"`
	MachineID       *string   `json:"machineId,omitempty"`
}

// Classification holds the fields that the reporter writes and a supervisor may correct.
type Classification struct {
	Type          string  `json:"type"`
	Injury        string  `json:"injury,omitempty"`
	InjuryDetails string  `json:"injuryDetails,omitempty"`
	ProjectID     *string `json:"projectId,omitempty"`
}

// GetEntityName implements recordsync.Record.
func (*Deviation) GetEntityName() string { return "deviation" }

// ListMediaKeys implements recordsync.MediaReferrer.
func (d *Deviation) ListMediaKeys() []string { return d.PhotoKeys }

// IsIncident reports whether the deviation has the confidential type.
func (d *Deviation) IsIncident() bool {
	return d.Type == typeIncident
}

// getAssigneeID returns the empty string if the deviation is unassigned.
func (d *Deviation) getAssigneeID() string {
	if d.AssigneeID == nil {
		return ""
	}
	return *d.AssigneeID
}
