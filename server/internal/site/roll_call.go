package site

import (
	"strings"
	"time"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/recordsync"
)

// RollCall is the result of an evacuation count. It is never edited or deleted.
type RollCall struct {
	recordsync.Metadata
	SiteID     string           `json:"siteId"`
	UserID     string           `json:"userId"`
	StartedAt  time.Time        `json:"startedAt"`
	FinishedAt time.Time        `json:"finishedAt"`
	Note       string           `json:"note"`
	People     []RollCallPerson `json:"people" gorm:"serializer:json"`
}

// RollCallPerson is a copy of a person's details, so that later edits do not change the result.
type RollCallPerson struct {
	ID       string `json:"id"`
	Name     string `json:"name"`
	Phone    string `json:"phone,omitempty"`
	Employer string `json:"employer,omitempty"`
	// InAt is nil for a person who was not checked in.
	InAt *time.Time `json:"inAt,omitempty"`
	// AccountedAt is nil for a person who is missing.
	AccountedAt *time.Time `json:"accountedAt,omitempty"`
}

// GetEntityName implements recordsync.Record.
func (*RollCall) GetEntityName() string { return "rollCall" }

func newRollCallEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[RollCall]{
		Read:        recordsync.ReadAccess{Role: access.Supervisor, HasLargeRecords: true},
		WriteRole:   access.Supervisor,
		IsImmutable: true,
		Apply:       applyRollCall,
	})
}

func applyRollCall(tx *recordsync.Tx, write *recordsync.Write[RollCall]) error {
	next, payload := write.Next, write.Payload
	next.SiteID, next.UserID = payload.SiteID, tx.Actor.UserID
	next.StartedAt, next.FinishedAt = payload.StartedAt, payload.FinishedAt
	next.Note, next.People = strings.TrimSpace(payload.Note), payload.People
	return nil
}
